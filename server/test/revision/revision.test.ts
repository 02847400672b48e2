import { expect, test } from 'vitest';
import { excludeFromRevision } from '../../src/revision/queries.js';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import {
  buildAttempt,
  CHAPTER_ID,
  completePractice,
  readChildData,
  recordAttempts,
  startPractice,
  startRevision,
} from '../support/sessions.js';

const app = await createTestApp();

async function reviseQuestion(family, question, answer) {
  await recordAttempts(family, await startRevision(family, [question]), [
    buildAttempt(question, answer),
  ]);
}

test('a wrong answer is due tomorrow, and a correct answer then is due 6 days later', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, CHAPTER_ID, {
    correct: 1,
    wrong: 1,
  });
  const question = questions[1];
  expect(await readChildData(family, '/revision')).toEqual({
    items: [{ dueDate: '2027-01-11', intervalDays: 1, question }],
    dueCounts: [{ dueDate: '2027-01-11', subject: 'math', count: 1 }],
  });

  await reviseQuestion(family, question, { at: '2027-01-11T09:00' });

  expect((await readChildData(family, '/revision')).items).toEqual([
    { dueDate: '2027-01-17', intervalDays: 6, question },
  ]);
});

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  "a practice's correct answer advances the schedule of an earlier wrong answer that arrives %s",
  async (_name, order) => {
    const family = await createFamily(app);
    const practice = await startPractice(family);
    const [question] = practice.questions;
    const deliveries = [
      () =>
        reviseQuestion(family, question, {
          result: 'wrong',
          at: '2027-01-08T09:00',
        }),
      () =>
        recordAttempts(family, practice, [
          buildAttempt(question, { at: '2027-01-09T09:00' }),
        ]),
    ];

    for (const index of order) {
      await deliveries[index]();
    }

    expect((await readChildData(family, '/revision')).items).toMatchObject([
      { dueDate: '2027-01-15', intervalDays: 6 },
    ]);
  },
);

test("a wrong answer at 00:30 in India is due the day after the device's date, not the UTC date", async () => {
  const family = await createFamily(app);

  await completePractice(family, CHAPTER_ID, {
    wrong: 1,
    at: '2027-01-11T00:30',
  });

  expect((await readChildData(family, '/revision')).items).toMatchObject([
    { dueDate: '2027-01-12' },
  ]);
});

test('each subject gives its 40 earliest items, and the counts cover all', async () => {
  const family = await createFamily(app);
  for (const day of [5, 4, 3, 2, 1]) {
    await completePractice(family, `math-7-1-${day}`, {
      wrong: 10,
      at: `2027-01-0${day}T10:00`,
    });
  }
  await completePractice(family, 'science-7-1-2', {
    wrong: 2,
    at: '2027-01-09T10:00',
  });

  const { items, dueCounts } = await readChildData(family, '/revision');

  expect(items.map(item => item.dueDate)).toEqual([
    ...[2, 3, 4, 5].flatMap(day => Array(10).fill(`2027-01-0${day}`)),
    '2027-01-10',
    '2027-01-10',
  ]);
  expect(dueCounts.map(({ count }) => count)).toEqual([10, 10, 10, 10, 10, 2]);
});

test('an excluded question stays out of revision when a wrong answer syncs later', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, CHAPTER_ID, {
    wrong: 1,
  });

  await excludeFromRevision(app.pool, family.child.id, questions[0].id);
  await reviseQuestion(family, questions[0], {
    result: 'wrong',
    at: '2027-01-11T09:00',
  });

  expect(await readChildData(family, '/revision')).toEqual({
    items: [],
    dueCounts: [],
  });
});

test('a disabled question leaves revision', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, 'math-7-2-7', {
    wrong: 1,
  });

  await app.pool.query(
    'UPDATE questions SET disabled_at = now() WHERE id = $1',
    [questions[0].id],
  );

  expect(await readChildData(family, '/revision')).toEqual({
    items: [],
    dueCounts: [],
  });
});
