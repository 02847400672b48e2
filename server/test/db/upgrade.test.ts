import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { prepareDatabase } from '../../src/prepare-database.js';
import { computeIdentityHash } from '../../src/questions/identity.js';
import { signIn } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { readChildData, startPractice } from '../support/sessions.js';

const readFixture = name =>
  readFile(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

const released = JSON.parse(await readFixture('responses-1.0.0.json'));
const app = await createTestApp();
await app.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
await app.pool.query(await readFixture('database-1.0.0.sql'));
// The statement by which the 1.0.0 docs told an operator to disable a generated question.
const { rows: disabledQuestions } = await app.pool.query(
  `UPDATE questions SET disabled_at = now(), disabled_reason = 'reported'
   WHERE id = (SELECT id FROM questions WHERE olympiad_id IS NOT NULL
     AND id NOT IN (SELECT question_id FROM revision_items) LIMIT 1)
   RETURNING id`,
);
await prepareDatabase(app.databaseUrl, app.logger);
const parent = await signIn(app, released.email);

const readSession = async ({ id }) =>
  (await parent.get(`/sessions/${id}`)).body;

const hashStem = ({ stem }) => computeIdentityHash({ stem });

describe.each(released.children)(
  'child %$ of a database written by 1.0.0',
  child => {
    const family = { parent, child };

    test('keeps the progress', async () => {
      const progress = await readChildData(family, '/progress');
      const badges = progress.badges.slice(0, child.progress.badges.length);
      expect({ ...progress, badges }).toMatchObject(child.progress);
    });

    test('gains the default exams and minutes', async () => {
      const children = (await parent.get('/children')).body;
      expect(children.find(({ id }) => id === child.id)).toMatchObject({
        otherExams: [],
        dailyMinutes: 20,
      });
    });

    test('keeps the weekly report', async () => {
      expect(
        await readChildData(family, '/reports', { week: '2027-01-04' }),
      ).toMatchObject(child.report);
    });

    test('keeps every session, with its options and attempts', async () => {
      expect(await readChildData(family, '/sessions')).toMatchObject(
        child.summaries,
      );
      expect(await Promise.all(child.sessions.map(readSession))).toMatchObject(
        child.sessions,
      );
    });

    test('keeps the revision', async () => {
      expect((await readChildData(family, '/revision')).dueCounts).toEqual(
        child.dueCounts,
      );
    });

    test('is served no question that was seen before', async () => {
      const oldSessions = await Promise.all(child.sessions.map(readSession));
      const seenStems = oldSessions.flatMap(({ questions }) =>
        questions.map(hashStem),
      );
      const servedStems = [];
      for (let index = 0; index < 4; index++) {
        const session = await startPractice(family, {
          chapterId: released.chapterId,
        });
        servedStems.push(...session.questions.map(hashStem));
      }
      expect(servedStems).not.toEqual([]);
      expect(servedStems.filter(stem => seenStems.includes(stem))).toEqual([]);
    });
  },
);

test('the answers of 1.0.0 gain accuracy by topic', async () => {
  const { rows } = await app.pool.query('SELECT topics FROM chapter_progress');
  expect(rows).not.toContainEqual({ topics: null });
  expect(rows.flatMap(({ topics }) => topics)).not.toEqual([]);
});

test('a tutor thread of 1.0.0 keeps its turns', async () => {
  const response = await parent.post('/tutor/threads', released.threadRequest);
  expect(response.body).toMatchObject(released.thread);
});

test('a timed test of 1.0.0 gains its time limit', async () => {
  const [timedTest] = released.children[1].sessions;
  expect((await readSession(timedTest)).timeLimitSec).toBe(1500);
});

test('two seen questions that differed only in typography share one hash', async () => {
  const { rows } = await app.pool.query(
    `SELECT DISTINCT seen.identity_hash FROM seen_questions seen
     JOIN questions ON questions.id = question_id WHERE stem LIKE '%tastes sour?'`,
  );
  expect(rows).toHaveLength(1);
});

test('a question that the operator disabled in 1.0.0 is withdrawn, not held back', async () => {
  const { rows } = await app.pool.query(
    'SELECT disabled_reason FROM questions WHERE id = $1',
    [disabledQuestions[0].id],
  );
  expect(rows).toEqual([{ disabled_reason: 'withdrawn' }]);
});
