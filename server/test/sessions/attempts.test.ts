import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addChild, createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { checksumTables } from '../support/database.js';
import { describeFieldError } from '../support/errors.js';
import {
  buildAttempt,
  buildAttempts,
  readChildData,
  recordAttempts,
  startPractice,
  startTest,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

test('an attempt sent twice at once, and another again under a new id, count once', async () => {
  const family = await createFamily(app);
  const session = await startTest(family, { timed: false });
  const attempts = buildAttempts(session, { correct: 25 });

  await Promise.all(
    [attempts[0], ...attempts].map(attempt =>
      recordAttempts(family, session, [attempt]),
    ),
  );
  await submitSession(family, session, [{ ...attempts[1], id: randomUUID() }]);

  expect(await readChildData(family, '/sessions')).toMatchObject([
    { questionCount: 25, correctCount: 25 },
  ]);
  expect((await readChildData(family, '/progress')).xp).toBe(250);
});

test('a repeated id is ignored, even for another question', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  const [first, second, third] = buildAttempts(session, { correct: 3 });

  await recordAttempts(family, session, [first, { ...second, id: first.id }]);
  await recordAttempts(family, session, [
    { ...third, id: first.id.toUpperCase() },
  ]);

  expect(
    (await family.parent.get(`/sessions/${session.id}`)).body.attempts,
  ).toEqual([first]);
});

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'of two answers to one question the earlier is final when it arrives %s',
  async (_name, order) => {
    const family = await createFamily(app);
    const session = await startPractice(family);
    const answers = [
      buildAttempt(session.questions[0], {
        result: 'correct',
        at: '2027-01-09T10:00',
      }),
      buildAttempt(session.questions[0], {
        result: 'wrong',
        at: '2027-01-10T10:00',
      }),
    ];

    for (const index of order) {
      await recordAttempts(family, session, [answers[index]]);
    }

    expect(await readChildData(family, '/progress')).toMatchObject({
      xp: 10,
      recentDays: [{ date: '2027-01-09' }],
    });
    expect((await readChildData(family, '/revision')).items).toEqual([]);
  },
);

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'of two answers to one question at one instant the lower id is final when it arrives %s',
  async (_name, order) => {
    const family = await createFamily(app);
    const session = await startPractice(family);
    const ids = [randomUUID(), randomUUID()].sort();
    const answers = ['correct', 'wrong'].map((result, index) => ({
      ...buildAttempt(session.questions[0], { result }),
      id: ids[index],
    }));

    for (const index of order) {
      await recordAttempts(family, session, [answers[index]]);
    }

    expect((await readChildData(family, '/progress')).xp).toBe(10);
  },
);

test("the server grades by its own key, and ignores the device's verdict", async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);

  await recordAttempts(family, session, [
    {
      ...buildAttempt(session.questions[0], { result: 'wrong' }),
      isCorrect: true,
    },
  ]);

  expect((await readChildData(family, '/progress')).xp).toBe(2);
});

test("attempts belong to the session's child, and the sibling gains nothing", async () => {
  const first = await createFamily(app);
  const second = {
    parent: first.parent,
    child: await addChild(app, first.parent),
  };
  const session = await startPractice(second);

  await recordAttempts(first, session, buildAttempts(session, { correct: 3 }));

  expect((await readChildData(second, '/progress')).xp).toBe(30);
  expect(await readChildData(first, '/progress')).toMatchObject({
    xp: 0,
    chapters: [],
    recentDays: [],
  });
});

test.each([
  ['questionId', randomUUID()],
  ['chosenIndex', 4],
  ['chosenIndex', null],
  ['timeSec', 601],
  ['answeredAt', '2031-01-10T10:00:00Z'],
  ['answeredAt', '2020-01-10T10:00:00Z'],
  ['localDate', '2027-01-13'],
  ['localDate', '2025-12-05'],
])(
  'an invalid %s refuses the whole request and changes nothing (%#)',
  async (field, value) => {
    const family = await createFamily(app);
    const session = await startPractice(family);
    const [valid, other] = buildAttempts(session, { correct: 2 });
    const checksums = await checksumTables(app.pool);

    const response = await family.parent.post(
      `/sessions/${session.id}/submit`,
      {
        attempts: [valid, { ...other, [field]: value }],
        submittedAt: other.answeredAt,
        durationSec: 20,
      },
    );

    expect(response).toMatchObject(describeFieldError(`attempts.1.${field}`));
    expect(await checksumTables(app.pool)).toEqual(checksums);
  },
);

test.each(['2025-12-06', '2027-01-12'])(
  'an attempt dated %s, at the edge of the accepted range, counts on that day',
  async date => {
    const family = await createFamily(app);
    const session = await startPractice(family);

    await recordAttempts(
      family,
      session,
      buildAttempts(session, { correct: 1, at: `${date}T12:00` }),
    );

    expect((await readChildData(family, '/progress')).recentDays).toMatchObject(
      [{ date }],
    );
  },
);

test('a request holds at most 100 attempts', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  const sendCopies = count =>
    family.parent.post(`/sessions/${session.id}/attempts`, {
      attempts: Array(count).fill(buildAttempt(session.questions[0])),
    });

  expect(await sendCopies(101)).toMatchObject(describeFieldError('attempts'));
  expect((await sendCopies(100)).status).toBe(204);
});
