import { parseCronItems } from 'graphile-worker';
import { beforeEach, expect, test, vi } from 'vitest';
import { enqueueJob } from '../../src/db/job-queue.js';
import { cronItems } from '../../src/jobs/tasks.js';
import { buildWeeklyReports } from '../../src/reports/job.js';
import { addChild, createFamily, signIn } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import {
  CHAPTER_ID,
  completePractice,
  parseIndiaTime,
  readChildData,
} from '../support/sessions.js';

const app = await createTestApp();

const MONDAY_MORNING = '2027-01-11T08:00';

beforeEach(() =>
  app.pool.query('DELETE FROM accounts; DELETE FROM weekly_report_runs'),
);

async function runJobAt(time) {
  app.clock.set(parseIndiaTime(time));
  await enqueueJob(app.pool, 'build_weekly_reports');
  await app.runJobs();
}

async function listNotifiedWeeks(parent) {
  return (await parent.get('/notifications')).body.map(
    notification => notification.weekStart,
  );
}

async function countRows(table) {
  return (await app.pool.query(`SELECT FROM ${table}`)).rowCount;
}

function insertFamilies(count) {
  return app.pool.query(
    `WITH account AS (
       INSERT INTO accounts (email, privacy_notice_version, privacy_notice_accepted_at, created_at)
       SELECT number || '@example.com', 1, $2, $2 FROM generate_series(1, $1) AS number RETURNING id
     )
     INSERT INTO children (id, account_id, name, class_level, target_olympiad_id, exam_date, created_at)
     SELECT gen_random_uuid(), id, 'Aanya', 7, 'sof-imo', '2027-02-01', $2 FROM account`,
    [count, app.clock.now()],
  );
}

test('the schedule includes Monday at 08:00 in India', () => {
  const item = parseCronItems(cronItems).find(
    ({ task }) => task === 'build_weekly_reports',
  );

  expect(item.match({ min: 30, hour: 2, date: 11, month: 1, dow: 1 })).toBe(
    true,
  );
});

test('the report is announced at 08:00 on Monday, and not before', async () => {
  const { parent } = await createFamily(app);

  await runJobAt('2027-01-11T07:59');
  expect(await listNotifiedWeeks(parent)).toEqual([]);
  await runJobAt(MONDAY_MORNING);

  expect((await parent.get('/notifications')).body).toEqual([
    {
      id: expect.any(String),
      kind: 'weekly_report',
      weekStart: '2027-01-04',
      createdAt: '2027-01-11T02:30:00.000Z',
      readAt: null,
    },
  ]);
});

test('two children get a report each, and their account one notification', async () => {
  const family = await createFamily(app);
  await addChild(app, family.parent);
  await completePractice(family, CHAPTER_ID, { correct: 6, wrong: 4 });

  await runJobAt(MONDAY_MORNING);
  await runJobAt('2027-01-11T08:15');

  expect(
    (
      await app.pool.query(
        'SELECT * FROM weekly_reports ORDER BY attempt_count',
      )
    ).rows,
  ).toMatchObject([
    { attempt_count: 0, streak_length: 0 },
    {
      child_id: family.child.id,
      week_start: '2027-01-04',
      total_seconds: 100,
      attempt_count: 10,
      correct_count: 6,
      weak_chapter_ids: [CHAPTER_ID],
      streak_length: 1,
    },
  ]);
  expect(await listNotifiedWeeks(family.parent)).toEqual(['2027-01-04']);
});

test('an account that had no child during the week is not notified', async () => {
  const childless = await signIn(app);
  app.clock.set(parseIndiaTime('2027-01-11T00:01'));
  const { parent } = await createFamily(app);

  await runJobAt(MONDAY_MORNING);

  expect([
    await listNotifiedWeeks(childless),
    await listNotifiedWeeks(parent),
  ]).toEqual([[], []]);
});

test('after three weeks of downtime every missed week is reported', async () => {
  const { parent } = await createFamily(app);
  await runJobAt(MONDAY_MORNING);

  await runJobAt('2027-02-03T14:00');

  expect(await listNotifiedWeeks(parent)).toEqual([
    '2027-01-25',
    '2027-01-18',
    '2027-01-11',
    '2027-01-04',
  ]);
});

test('several workers that run the job at once report each account exactly once', async () => {
  await insertFamilies(250);
  app.clock.set(parseIndiaTime(MONDAY_MORNING));
  await Promise.all([
    app.startWorker({ concurrency: 2 }),
    app.startWorker({ concurrency: 2 }),
  ]);

  await Promise.all(
    Array.from({ length: 4 }, () =>
      enqueueJob(app.pool, 'build_weekly_reports'),
    ),
  );

  await vi.waitUntil(
    async () => (await countRows('graphile_worker.jobs')) === 0,
    { timeout: 50_000, interval: 200 },
  );
  expect([
    await countRows('weekly_reports'),
    await countRows('notifications'),
  ]).toEqual([250, 250]);
});

test('an interrupted run is completed by the next', async () => {
  await insertFamilies(5);
  const controller = new AbortController();
  let readCount = 0;
  // The job reads the clock once at the start, and once per account.
  const clock = {
    now() {
      if (++readCount === 3) {
        controller.abort();
      }
      return parseIndiaTime(MONDAY_MORNING);
    },
  };
  await expect(
    buildWeeklyReports({ ...app.dependencies, clock }, controller.signal),
  ).rejects.toThrow('aborted');
  expect(await countRows('notifications')).toBe(2);

  await runJobAt(MONDAY_MORNING);

  expect([
    await countRows('weekly_reports'),
    await countRows('notifications'),
  ]).toEqual([5, 5]);
});

test('a sync after the job shows in the report', async () => {
  const family = await createFamily(app);
  await runJobAt(MONDAY_MORNING);

  await completePractice(family, CHAPTER_ID, {
    correct: 10,
    at: '2027-01-10T20:00',
  });

  expect(
    (await readChildData(family, '/reports', { week: '2027-01-04' })).attempted,
  ).toBe(10);
});

test('a notification keeps the time at which it was first read', async () => {
  const { parent } = await createFamily(app);
  await runJobAt(MONDAY_MORNING);
  const [{ id }] = (await parent.get('/notifications')).body;

  await parent.post(`/notifications/${id}/read`);
  app.clock.advance(1, 'hour');
  expect((await parent.post(`/notifications/${id}/read`)).status).toBe(204);

  expect((await parent.get('/notifications')).body).toMatchObject([
    { readAt: '2027-01-11T02:30:00.000Z' },
  ]);
});
