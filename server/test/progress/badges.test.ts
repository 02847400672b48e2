import { expect, test } from 'vitest';
import { addDays } from '../../src/dates.js';
import { createFamily } from '../support/accounts.js';
import { sendVisit } from '../support/activity.js';
import { createTestApp } from '../support/app.js';
import { addEmptyChapter, addQuestions } from '../support/question-pool.js';
import {
  buildAttempts,
  CHAPTER_ID,
  completePractice,
  readChildData,
  recordAttempts,
  startRevision,
  startTest,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

async function readBadges(family) {
  const { badges } = await readChildData(family, '/progress');
  return Object.fromEntries(badges.map(badge => [badge.code, badge]));
}

async function listEarnedCodes(family) {
  return Object.values(await readBadges(family))
    .filter(badge => badge.earnedAt)
    .map(badge => badge.code);
}

async function completeRevision(family, questions, answers) {
  const session = await startRevision(family, questions);
  const attempts = buildAttempts(session, answers);
  await recordAttempts(family, session, attempts);
  return attempts;
}

test('a new child has 16 locked badges', async () => {
  const badges = Object.values(await readBadges(await createFamily(app)));

  expect(badges).toMatchObject(Array(16).fill({ earnedAt: null, progress: 0 }));
});

test('a practice earns first_practice only if it has an answer', async () => {
  const family = await createFamily(app);
  await completePractice(family, 'math-7-1-1', {});
  expect(await listEarnedCodes(family)).toEqual([]);

  await completePractice(family, CHAPTER_ID, { wrong: 1 });

  expect(await listEarnedCodes(family)).toEqual(['first_practice']);
});

test.each([
  [{ correct: 25 }, ['first_test', 'perfect_test']],
  [{ correct: 24, unanswered: 1 }, ['first_test']],
  [{ correct: 5 }, ['first_test']],
])('a test of 25 with %j earns %j', async (answers, expected) => {
  const family = await createFamily(app);
  const session = await startTest(family);

  await submitSession(family, session, buildAttempts(session, answers));

  expect(await listEarnedCodes(family)).toEqual(expected);
});

test('streak badges are dated at the deciding day, and remain after the streak ends', async () => {
  const family = await createFamily(app);
  for (const offset of [0, 1, 2, 3, 4, 5, 6, 7, 20]) {
    await sendVisit(family, { localDate: addDays('2026-12-01', offset) });
  }

  expect(await readBadges(family)).toMatchObject({
    streak_3: { earnedAt: '2026-12-02T18:30:00.000Z', progress: 3 },
    streak_7: { earnedAt: '2026-12-06T18:30:00.000Z', progress: 7 },
    streak_30: { earnedAt: null, progress: 8, target: 30 },
  });
});

test('first_chapter_ready stays when the chapter falls back', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, CHAPTER_ID, {
    correct: 10,
    at: '2027-01-07T10:00',
  });
  const attempts = await completeRevision(family, questions, {
    correct: 10,
    at: '2027-01-08T10:00',
  });

  await completeRevision(family, questions, {
    wrong: 10,
    at: '2027-01-09T10:00',
  });

  expect((await readChildData(family, '/progress')).chapters).toMatchObject([
    { status: 'in_progress' },
  ]);
  expect(await readBadges(family)).toMatchObject({
    first_chapter_ready: { earnedAt: attempts.at(-1).answeredAt },
    chapters_ready_5: { earnedAt: null, progress: 1 },
  });
});

test('counting badges are dated at the deciding answer, whichever arrived last', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, CHAPTER_ID, {
    correct: 10,
    at: '2026-12-31T10:00',
  });

  for (let day = 9; day >= 1; day--) {
    await completeRevision(family, questions, {
      correct: 10,
      at: `2027-01-0${day}T10:00`,
    });
  }

  expect(await readBadges(family)).toMatchObject({
    revised_50: { earnedAt: '2027-01-05T04:30:09.000Z', progress: 50 },
    correct_100: { earnedAt: '2027-01-09T04:30:09.000Z', progress: 100 },
    correct_500: { earnedAt: null, progress: 100 },
  });
});

test('subjects_5 counts subjects, not chapters', async () => {
  const family = await createFamily(app);
  const { rows } = await app.pool.query(
    "SELECT min(id) AS id FROM chapters WHERE subject <> 'math' GROUP BY subject LIMIT 4",
  );
  const [lastChapterId, ...otherChapterIds] = rows.map(row => row.id);
  for (const chapterId of ['math-7-1-1', 'math-7-1-2', ...otherChapterIds]) {
    await completePractice(family, chapterId, {
      wrong: 1,
      at: '2027-01-09T10:00',
    });
  }
  expect((await readBadges(family)).subjects_5).toMatchObject({
    earnedAt: null,
    progress: 4,
  });

  await completePractice(family, lastChapterId, {
    wrong: 1,
    at: '2027-01-10T10:00',
  });

  expect((await readBadges(family)).subjects_5.earnedAt).toBe(
    '2027-01-10T04:30:00.000Z',
  );
});

test.each([
  ['one request', 0],
  ['two requests', 20],
])(
  'a timed test of 20 right and 10 blank, sent in %s, never makes its chapter ready',
  async (_name, firstRequestCount) => {
    const family = await createFamily(app);
    const chapterId = await addEmptyChapter(app);
    await addQuestions(app, chapterId, { easy: 12, medium: 12, hard: 6 });
    const session = await startTest(family, {
      chapterIds: [chapterId],
      count: 30,
    });
    const attempts = buildAttempts(session, { correct: 20, unanswered: 10 });
    await recordAttempts(family, session, attempts.slice(0, firstRequestCount));
    await submitSession(family, session, attempts);
    expect(await listEarnedCodes(family)).not.toContain('first_chapter_ready');
  },
);
