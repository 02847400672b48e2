import { expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { createFamily } from '../support/accounts.js';
import { createRandom } from '../support/items.js';
import {
  addEmptyChapter,
  completeSession,
  createPoolTestApp,
  requestBatch,
} from '../support/question-pool.js';
import { startPractice, startTest } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

const createFamilies = count =>
  Promise.all(Array.from({ length: count }, () => createFamily(app)));

async function countPendingBatches() {
  const { rowCount } = await app.pool.query(
    "SELECT FROM generation_batches WHERE status = 'pending'",
  );
  return rowCount;
}

async function countModelCalls(childCount) {
  const families = await createFamilies(childCount);
  const chapterId = await addEmptyChapter(app);
  model.requests = [];
  const sessions = await Promise.all(
    families.map(async family =>
      completeSession(family, await startPractice(family, { chapterId })),
    ),
  );
  expect(sessions.map(session => session.questions.length)).toEqual(
    Array(childCount).fill(10),
  );
  await expect.poll(countPendingBatches, { timeout: 20_000 }).toBe(0);
  return model.requests.length;
}

test.each([0, 300])(
  '50 children on one empty chapter cause at most twice the calls of one, at %i ms a call',
  async latencyMs => {
    model.latencyMs = latencyMs;
    await app.startWorker();
    const singleChildCallCount = await countModelCalls(1);
    expect(await countModelCalls(50)).toBeLessThanOrEqual(
      2 * singleChildCallCount,
    );
  },
);

test('tests that list the same chapters in different orders start at once', async () => {
  const chapterIds = await Promise.all(
    [1, 2, 3, 4].map(() => addEmptyChapter(app)),
  );
  const families = await createFamilies(16);
  await Promise.all(
    families.map((family, index) =>
      startTest(family, {
        chapterIds: index % 2 ? chapterIds : chapterIds.toReversed(),
      }),
    ),
  );
  expect(await countPendingBatches()).toBe(12);
});

/** A third of its items are repeats, rewordings, malformed or wrongly keyed. */
function createUnreliableWriter(random) {
  let nextIndex = 0;
  const buildDuplicate = () =>
    buildArithmeticQuestion(Math.floor(random() * nextIndex));
  const overrideItem = ({ item, answer }, changes) => ({
    answer,
    item: { ...item, ...changes },
  });
  const faults = [
    buildDuplicate,
    () => {
      const question = buildDuplicate();
      return overrideItem(question, {
        stem: question.item.stem.replace('What is', 'How much is'),
      });
    },
    () =>
      overrideItem(buildArithmeticQuestion(nextIndex++), { correctIndex: 2 }),
    () =>
      overrideItem(buildArithmeticQuestion(nextIndex++), { correctIndex: 0 }),
    () =>
      overrideItem(buildArithmeticQuestion(nextIndex++), { correctIndex: 4 }),
    () =>
      overrideItem(buildArithmeticQuestion(nextIndex++), {
        options: ['1', '1', '2', '3'],
      }),
  ];
  return () =>
    random() < 1 / 3
      ? faults[Math.floor(random() * faults.length)]()
      : buildArithmeticQuestion(nextIndex++);
}

test('500 questions from an unreliable model have no repeat and no wrong key', async () => {
  model.writeQuestion = createUnreliableWriter(createRandom());
  await app.startWorker();
  const family = await createFamily(app);
  const chapterId = await addEmptyChapter(app);
  const questions = [];
  for (let index = 0; index < 50; index++) {
    let session = await startPractice(family, { chapterId });
    while (session.pendingBatches.length > 0) {
      const { status, body } = await requestBatch(family, session);
      expect([200, 503]).toContain(status);
      session = status === 200 ? body : session;
    }
    questions.push(...session.questions);
  }

  const factors = questions.map(({ stem }) => Number(/× (\d+)/.exec(stem)[1]));
  expect(questions).toHaveLength(500);
  expect(new Set(factors).size).toBe(500);
  expect(
    questions.map(({ options, correctIndex }) => Number(options[correctIndex])),
  ).toEqual(factors.map(factor => 7 * factor));
});
