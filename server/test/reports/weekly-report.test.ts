import { expect, test } from 'vitest';
import { addChild, createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { describeFieldError } from '../support/errors.js';
import {
  buildAttempts,
  CHAPTER_ID,
  completePractice,
  OTHER_CHAPTER_ID,
  readChildData,
  startTest,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

function readReport(family, week = '2027-01-04') {
  return readChildData(family, '/reports', { week });
}

function listMinutes(report) {
  return report.days.map(day => day.seconds / 60);
}

test('a week runs from Monday to Sunday', async () => {
  const family = await createFamily(app);
  await completePractice(family, CHAPTER_ID, {
    correct: 3,
    wrong: 1,
    timeSec: 180,
    at: '2027-01-03T23:00',
  });
  await completePractice(family, OTHER_CHAPTER_ID, {
    correct: 2,
    timeSec: 240,
    at: '2027-01-04T00:30',
  });

  const earlier = await readReport(family, '2026-12-28');
  const later = await readReport(family, '2027-01-04');

  expect(listMinutes(earlier)).toEqual([0, 0, 0, 0, 0, 0, 12]);
  expect(listMinutes(later)).toEqual([8, 0, 0, 0, 0, 0, 0]);
  expect(later).toMatchObject({
    totalSeconds: 480,
    attempted: 2,
    correct: 2,
    previousWeek: { totalSeconds: 720, attempted: 4, correct: 3 },
    streak: { length: 2, best: 2, expiresOn: '2027-01-06' },
  });
});

test('weak chapters are the 3 least accurate of those with at least 5 attempts', async () => {
  const family = await createFamily(app);
  await completePractice(family, 'math-7-1-1', { wrong: 4 });
  await completePractice(family, 'math-7-1-2', { correct: 9, wrong: 1 });
  await completePractice(family, 'math-7-1-3', { correct: 3, wrong: 2 });
  await completePractice(family, 'math-7-1-4', { correct: 6, wrong: 4 });
  await completePractice(family, 'science-7-1-2', { correct: 1, wrong: 4 });

  expect(await readReport(family)).toMatchObject({
    weakChapters: [
      { chapterId: 'science-7-1-2', attempted: 5, correct: 1 },
      { chapterId: 'math-7-1-4', attempted: 10, correct: 6 },
      { chapterId: 'math-7-1-3', attempted: 5, correct: 3 },
    ],
    subjects: [
      { subject: 'math', attempted: 29, correct: 18 },
      { subject: 'science', attempted: 5, correct: 1 },
    ],
  });
});

test("a test's unanswered questions lower the accuracy", async () => {
  const family = await createFamily(app);
  const session = await startTest(family);

  await submitSession(
    family,
    session,
    buildAttempts(session, { correct: 4, unanswered: 21 }),
  );

  expect(await readReport(family)).toMatchObject({ attempted: 25, correct: 4 });
});

test('a child without practice has seven empty days, whatever the sibling did', async () => {
  const family = await createFamily(app);
  await completePractice(family, CHAPTER_ID, { correct: 10 });

  const report = await readReport({
    parent: family.parent,
    child: await addChild(app, family.parent),
  });

  expect(report).toMatchObject({
    attempted: 0,
    subjects: [],
    weakChapters: [],
  });
  expect(listMinutes(report)).toEqual(Array(7).fill(0));
});

test.each(['2027-01-03', '2027-01-18', '0001-01-01'])(
  'the week %s is refused',
  async week => {
    const { parent, child } = await createFamily(app);

    expect(
      await parent.get(`/reports?childId=${child.id}&week=${week}`),
    ).toMatchObject(describeFieldError('week'));
  },
);
