import { expect, test } from 'vitest';
import { deleteExpiredUsage } from '../../src/jobs/delete-expired-usage.js';
import { enqueueJob } from '../../src/db/job-queue.js';
import { createTestApp } from '../support/app.js';
import { startWaitingSession } from '../support/question-pool.js';
import { createThread } from '../tutor/fixtures.js';

const app = await createTestApp();

async function listBatchStatuses(chapterId) {
  const { rows } = await app.pool.query(
    "SELECT status FROM generation_batches WHERE chapter_id = $1 AND difficulty = 'easy'",
    [chapterId],
  );
  return rows.map(row => row.status);
}

async function countUsageRows({ parent }) {
  const { rowCount } = await app.pool.query(
    'SELECT FROM tutor_daily_usage WHERE account_id = $1',
    [parent.account.id],
  );
  return rowCount;
}

async function runJobAfter(dayCount) {
  app.clock.advance(dayCount, 'day');
  await enqueueJob(app.pool, 'delete_expired_usage');
  await app.runJobs();
}

test('tutor usage is kept for 7 days, then deleted', async () => {
  const { family } = await createThread(app);

  await runJobAfter(7);
  expect(await countUsageRows(family)).toBe(1);
  await runJobAfter(1);
  expect(await countUsageRows(family)).toBe(0);
});

test('a finished batch is kept for 7 days, then deleted', async () => {
  const { chapterId } = await startWaitingSession(app);
  await app.runJobs();

  await runJobAfter(7);
  expect(await listBatchStatuses(chapterId)).not.toEqual([]);
  await runJobAfter(1);
  expect(await listBatchStatuses(chapterId)).toEqual([]);
});

test('a pending batch is kept at any age', async () => {
  const { chapterId } = await startWaitingSession(app);
  app.clock.advance(30, 'day');

  await deleteExpiredUsage(app.pool, app.clock.now());

  expect(await listBatchStatuses(chapterId)).toEqual(['pending']);
});
