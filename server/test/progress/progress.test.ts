import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { sendVisit } from '../support/activity.js';
import { createTestApp, TODAY } from '../support/app.js';
import { describeError, describeFieldError } from '../support/errors.js';
import {
  buildAttempts,
  CHAPTER_ID,
  completePractice,
  OTHER_CHAPTER_ID,
  readChildData,
  recordAttempts,
  startRevision,
} from '../support/sessions.js';

const app = await createTestApp();

describe('XP and streak', () => {
  test('a new child has no progress', async () => {
    expect(
      await readChildData(await createFamily(app), '/progress'),
    ).toMatchObject({
      xp: 0,
      level: 1,
      streak: { length: 0, best: 0, expiresOn: null },
      recentDays: [],
      chapters: [],
    });
  });

  test('answers at 23:00 and at 00:30 in India, on one UTC date, make a streak of 2', async () => {
    const family = await createFamily(app);

    await completePractice(family, CHAPTER_ID, {
      correct: 10,
      at: '2027-01-10T23:00',
    });
    await completePractice(family, OTHER_CHAPTER_ID, {
      correct: 10,
      at: '2027-01-11T00:30',
    });

    expect((await readChildData(family, '/progress')).streak).toEqual({
      length: 2,
      best: 2,
      expiresOn: '2027-01-13',
    });
  });

  test('a phone that syncs after the tablet repairs the streak', async () => {
    const family = await createFamily(app);

    await completePractice(family, OTHER_CHAPTER_ID, {
      correct: 5,
      wrong: 5,
      at: '2027-01-09T18:00',
    });
    await completePractice(family, CHAPTER_ID, {
      correct: 7,
      wrong: 3,
      at: '2027-01-08T18:00',
    });

    expect(await readChildData(family, '/progress')).toMatchObject({
      xp: 136,
      streak: { length: 2 },
      recentDays: [
        { date: '2027-01-08', questionCount: 10 },
        { date: '2027-01-09', questionCount: 10 },
      ],
    });
  });

  test('after a 3-day streak and a missed day, the streak is 1', async () => {
    const family = await createFamily(app);

    for (const day of [5, 6, 7, 9]) {
      await sendVisit(family, { localDate: `2027-01-0${day}` });
    }

    expect((await readChildData(family, '/progress')).streak).toMatchObject({
      length: 1,
      best: 3,
    });
  });

  test('one answer in 20 seconds does not make a streak day', async () => {
    const family = await createFamily(app);

    await completePractice(family, CHAPTER_ID, { correct: 1, timeSec: 20 });

    expect(await readChildData(family, '/progress')).toMatchObject({
      streak: { length: 0 },
      recentDays: [
        { date: TODAY, seconds: 20, questionCount: 1, countsForStreak: false },
      ],
    });
  });
});

describe('activity', () => {
  test('time in questions, notes and the tutor adds up to a streak day', async () => {
    const family = await createFamily(app);

    await completePractice(family, CHAPTER_ID, { correct: 2, timeSec: 50 });
    await sendVisit(family, { kind: 'notes', seconds: 150 });
    await sendVisit(family, { kind: 'tutor', seconds: 50 });

    expect(
      await readChildData(family, '/activity', { month: '2027-01' }),
    ).toEqual([
      { date: TODAY, seconds: 300, questionCount: 2, countsForStreak: true },
    ]);
  });

  test('time on a solution counts towards the day', async () => {
    const family = await createFamily(app);

    await sendVisit(family, { kind: 'solution', seconds: 50 });

    expect((await readChildData(family, '/progress')).recentDays).toMatchObject(
      [{ seconds: 50 }],
    );
  });

  test('a visit sent twice at once counts once', async () => {
    const family = await createFamily(app);
    const id = randomUUID();

    expect(
      await Promise.all([sendVisit(family, { id }), sendVisit(family, { id })]),
    ).toMatchObject([{ status: 204 }, { status: 204 }]);

    expect((await readChildData(family, '/progress')).recentDays).toMatchObject(
      [{ seconds: 300 }],
    );
  });

  test.each([
    ['seconds', 601],
    ['localDate', '2030-01-10'],
  ])('a visit with %s = %s is refused', async (field, value) => {
    expect(
      await sendVisit(await createFamily(app), { [field]: value }),
    ).toMatchObject(describeFieldError(field));
  });

  test('a month holds its first and last day, and no other month', async () => {
    const family = await createFamily(app);
    for (const localDate of [
      '2026-11-30',
      '2026-12-01',
      '2026-12-31',
      '2027-01-01',
    ]) {
      await sendVisit(family, { localDate });
    }

    expect(
      await readChildData(family, '/activity', { month: '2026-12' }),
    ).toMatchObject([{ date: '2026-12-01' }, { date: '2026-12-31' }]);
  });
});

describe('chapters', () => {
  test('reading the notes sets notesRead and does not start the chapter', async () => {
    const family = await createFamily(app);

    await family.parent.post(`/chapters/${CHAPTER_ID}/read`, {
      childId: family.child.id,
    });

    expect((await readChildData(family, '/progress')).chapters).toMatchObject([
      {
        chapterId: CHAPTER_ID,
        notesRead: true,
        status: 'not_started',
        correctAnswersToReady: 20,
        lastAttemptAt: null,
      },
    ]);
  });

  test('attempts and notesRead do not overwrite each other', async () => {
    const family = await createFamily(app);
    const markRead = () =>
      family.parent.post(`/chapters/${CHAPTER_ID}/read`, {
        childId: family.child.id,
      });

    await markRead();
    await completePractice(family, CHAPTER_ID, { correct: 1 });
    const { chapters } = await readChildData(family, '/progress');
    await markRead();

    expect(chapters).toMatchObject([
      { notesRead: true, status: 'in_progress' },
    ]);
    expect((await readChildData(family, '/progress')).chapters).toEqual(
      chapters,
    );
  });

  test('the notes of an unknown chapter cannot be marked as read', async () => {
    const { parent, child } = await createFamily(app);

    expect(
      await parent.post('/chapters/math-9-1-1/read', { childId: child.id }),
    ).toMatchObject(describeError(404, 'not_found'));
  });

  test('revision attempts count towards ready', async () => {
    const family = await createFamily(app);
    const { questions } = await completePractice(family, CHAPTER_ID, {
      correct: 5,
      wrong: 5,
      at: '2027-01-09T10:00',
    });
    const revision = await startRevision(family, questions);

    await recordAttempts(
      family,
      revision,
      buildAttempts(revision, { correct: 10, at: '2027-01-10T10:00' }),
    );

    expect((await readChildData(family, '/progress')).chapters).toEqual([
      {
        topics: expect.any(Array),
        chapterId: CHAPTER_ID,
        notesRead: false,
        attempted: 20,
        correct: 15,
        recentAttempted: 20,
        recentCorrect: 15,
        recentResults: Array.from(
          { length: 20 },
          (_, index) => index < 5 || index >= 10,
        ),
        status: 'ready',
        correctAnswersToReady: 0,
        lastAttemptAt: '2027-01-10T04:30:09.000Z',
      },
    ]);
  });
});

test('answers from a clock that is two days fast do not end the current streak', async () => {
  const family = await createFamily(app);
  for (const day of ['06', '07', '08', '09', '10']) {
    await sendVisit(family, { seconds: 300, localDate: `2027-01-${day}` });
  }
  await completePractice(family, CHAPTER_ID, {
    correct: 10,
    at: '2027-01-12T15:30',
  });
  expect((await readChildData(family, '/progress')).streak.length).toBe(5);
});
