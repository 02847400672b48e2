import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import {
  buildAttempts,
  CHAPTER_ID,
  completePractice,
  readChildData,
  recordAttempts,
  startPractice,
  startRevision,
  startTest,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

async function readSession({ parent }, session) {
  return (await parent.get(`/sessions/${session.id}`)).body;
}

test('a session is read back with the same questions and its attempts', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  const attempts = buildAttempts(session, { correct: 2, wrong: 1 });

  await recordAttempts(family, session, attempts);

  expect(await readSession(family, session)).toEqual({
    ...session,
    attempts,
  });
});

test('a timed test that ran out with 4 answers scores 21 as wrong, once', async () => {
  const family = await createFamily(app);
  const session = await startTest(family);
  const attempts = buildAttempts(session, {
    correct: 4,
    unanswered: 21,
    at: '2027-01-10T16:01',
    timeSec: 0,
  });
  const deadline = {
    submittedAt: '2027-01-10T10:55:00.000Z',
    durationSec: 1500,
  };

  await Promise.all([
    submitSession(family, session, attempts, deadline),
    submitSession(family, session, attempts, deadline),
  ]);

  expect(await readChildData(family, '/sessions')).toMatchObject([
    { ...deadline, questionCount: 25, correctCount: 4 },
  ]);
  expect(await readChildData(family, '/progress')).toMatchObject({
    xp: 40,
    recentDays: [{ questionCount: 4, countsForStreak: false }],
  });
  expect((await readChildData(family, '/revision')).items).toHaveLength(21);
});

test('of several submissions the earliest is stored', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);

  for (const minute of [20, 10, 30]) {
    await submitSession(family, session, [], {
      submittedAt: `2027-01-10T10:${minute}:00Z`,
      durationSec: minute * 60,
    });
  }

  expect(await readSession(family, session)).toMatchObject({
    status: 'submitted',
    submittedAt: '2027-01-10T10:10:00.000Z',
    durationSec: 600,
  });
});

test('leaving a practice early scores it out of 10, and adds nothing to revision', async () => {
  const family = await createFamily(app);

  await completePractice(family, CHAPTER_ID, { correct: 3 });

  expect(await readChildData(family, '/sessions')).toMatchObject([
    { questionCount: 10, correctCount: 3 },
  ]);
  expect((await readChildData(family, '/revision')).items).toEqual([]);
});

test('a session older than 24 hours is abandoned', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  app.clock.advance(24, 'hour');
  expect((await readSession(family, session)).status).toBe('active');
  app.clock.advance(1, 'second');
  expect((await readSession(family, session)).status).toBe('abandoned');
});

test('an abandoned session still accepts a late sync', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  app.clock.advance(2, 'day');

  await submitSession(family, session, buildAttempts(session, { correct: 10 }));

  expect((await readSession(family, session)).status).toBe('submitted');
  expect((await readChildData(family, '/progress')).recentDays).toMatchObject([
    { date: '2027-01-10', questionCount: 10 },
  ]);
});

test('the list holds submitted sessions with an attempt, latest first', async () => {
  const family = await createFamily(app);
  const later = await completePractice(family, 'math-7-1-1', {
    correct: 1,
    at: '2027-01-09T10:00',
  });
  const earlier = await completePractice(family, 'math-7-1-2', {
    wrong: 1,
    at: '2027-01-08T10:00',
  });
  await completePractice(family, 'math-7-1-3', {});
  const open = await startPractice(family);
  await recordAttempts(family, open, buildAttempts(open, { correct: 1 }));

  expect(await readChildData(family, '/sessions')).toMatchObject([
    { id: later.id },
    { id: earlier.id },
  ]);
});

test('the list keeps the latest 50 sessions of each kind', async () => {
  const family = await createFamily(app);
  const practice = await completePractice(family, CHAPTER_ID, {
    wrong: 1,
    at: '2027-01-08T10:00',
  });
  const revisionIds = [];
  for (let minute = 0; minute <= 50; minute++) {
    const revision = await startRevision(family, practice.questions);
    const at = `2027-01-09T10:${String(minute).padStart(2, '0')}`;
    await submitSession(
      family,
      revision,
      buildAttempts(revision, { correct: 1, at }),
    );
    revisionIds.unshift(revision.id);
  }

  const summaries = await readChildData(family, '/sessions');

  expect(summaries.map(({ id }) => id)).toEqual([
    ...revisionIds.slice(0, 50),
    practice.id,
  ]);
});
