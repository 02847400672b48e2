import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { addEmptyChapter, addQuestions } from '../support/question-pool.js';
import {
  buildAttempt,
  parseIndiaTime,
  readChildData,
  recordAttempts,
  startRevision,
  startTest,
} from '../support/sessions.js';

const app = await createTestApp();

// Exactly the questions of one test, so that every child gets the same ones.
const chapterIds = [await addEmptyChapter(app), await addEmptyChapter(app)];
const questionIds = [
  ...(await addQuestions(app, chapterIds[0], { easy: 5, medium: 5, hard: 3 })),
  ...(await addQuestions(app, chapterIds[1], { easy: 5, medium: 5, hard: 2 })),
];

const FIRST_ANSWER_TIME = parseIndiaTime('2027-01-04T09:00').getTime();
const HOUR_MS = 3_600_000;
const REVISED_QUESTION_COUNT = 20;

/** Few distinct hours, so that attempts share timestamps; mostly correct, so that chapters become ready. */
const answers = fc.record({
  result: fc.oneof(
    { arbitrary: fc.constant('correct'), weight: 4 },
    { arbitrary: fc.constant('wrong'), weight: 1 },
  ),
  hour: fc.nat(150),
  timeSec: fc.nat(90),
  id: fc.noBias(fc.uuid()),
});

/** Each slot of three sessions has an answer, and sometimes a later one from a second device. */
const histories = fc.array(fc.tuple(answers, fc.option(answers, { freq: 2 })), {
  minLength: 65,
  maxLength: 65,
});

/** Gives a new child a test and two revisions of it, with the questions in one order for all children. */
async function createFixture() {
  const family = await createFamily(app);
  const testSession = await startTest(family, { chapterIds });
  testSession.questions.sort(
    (a, b) => questionIds.indexOf(a.id) - questionIds.indexOf(b.id),
  );
  const revised = testSession.questions.slice(0, REVISED_QUESTION_COUNT);
  const sessions = [
    testSession,
    await startRevision(family, revised),
    await startRevision(family, revised),
  ];
  return {
    family,
    slots: sessions.flatMap(session =>
      session.questions.map(question => ({ session, question })),
    ),
  };
}

function buildDeliveries({ slots }, history) {
  return history.flatMap(([answer, laterAnswer], index) => {
    const { session, question } = slots[index];
    const buildDelivery = ({ id, result, timeSec }, hour) => ({
      session,
      attempt: {
        ...buildAttempt(question, {
          result,
          timeSec,
          at: new Date(FIRST_ANSWER_TIME + hour * HOUR_MS),
        }),
        id,
      },
    });
    const first = buildDelivery(answer, answer.hour);
    return laterAnswer
      ? [
          first,
          buildDelivery(laterAnswer, answer.hour + 1 + (laterAnswer.hour % 24)),
        ]
      : [first];
  });
}

async function readDerivedState({ family }) {
  return {
    progress: await readChildData(family, '/progress'),
    revision: await readChildData(family, '/revision'),
    activity: await readChildData(family, '/activity', { month: '2027-01' }),
    report: await readChildData(family, '/reports', { week: '2027-01-04' }),
  };
}

async function deliverInTimeOrder(history) {
  const fixture = await createFixture();
  const getSortKey = ({ attempt }) => `${attempt.answeredAt} ${attempt.id}`;
  const deliveries = buildDeliveries(fixture, history).sort((a, b) =>
    getSortKey(a) < getSortKey(b) ? -1 : 1,
  );
  for (const { session, attempt } of deliveries) {
    await recordAttempts(fixture.family, session, [attempt]);
  }
  return readDerivedState(fixture);
}

/** Shuffles the attempts with some duplicates, and sends them as concurrent requests of mixed size. */
async function deliverInRandomOrder(history, draw) {
  const fixture = await createFixture();
  const deliveries = buildDeliveries(fixture, history);
  const repeated = [
    ...deliveries,
    ...draw(fc.subarray, deliveries, { maxLength: 20 }),
  ];
  const queue = draw(fc.shuffledSubarray, repeated, {
    minLength: repeated.length,
  }).slice();
  while (queue.length > 0) {
    const group = queue.splice(0, draw(fc.integer, { min: 1, max: 6 }));
    const sessions = [...new Set(group.map(({ session }) => session))];
    await Promise.all(
      sessions.map(session =>
        recordAttempts(
          fixture.family,
          session,
          group
            .filter(delivery => delivery.session === session)
            .map(({ attempt }) => attempt),
        ),
      ),
    );
  }
  return readDerivedState(fixture);
}

test('attempts delivered in any order, with duplicates, end in the same XP, streak, chapter status and revision dates', async () => {
  const statuses = new Set();

  await fc.assert(
    fc.asyncProperty(histories, fc.gen(), async (history, draw) => {
      const expected = await deliverInTimeOrder(history);

      expect(await deliverInRandomOrder(history, draw)).toEqual(expected);
      expected.progress.chapters.forEach(chapter =>
        statuses.add(chapter.status),
      );
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );

  expect(statuses).toEqual(new Set(['in_progress', 'ready']));
});
