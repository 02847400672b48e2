import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
  listGeneratedQuestions,
  listIds,
  ONE_PRACTICE,
} from '../support/question-pool.js';
import { startPractice, startTest } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

const SET = { easy: 2, medium: 2, hard: 1 };

const addSet = (chapterId, passage, counts = SET) =>
  addQuestions(app, chapterId, counts, { format: 'passage', passage });

const countByDifficulty = ({ questions }) =>
  ['easy', 'medium', 'hard'].map(
    level => questions.filter(({ difficulty }) => difficulty === level).length,
  );

test('a practice serves each set whole, in order and in consecutive slots', async () => {
  const chapterId = await addEmptyChapter(app, 'english');
  await addQuestions(app, chapterId, ONE_PRACTICE);
  const sets = [
    await addSet(chapterId, 'One.'),
    await addSet(chapterId, 'Two.'),
  ];
  const ids = listIds(
    await startPractice(await createFamily(app), { chapterId }),
  );
  expect([ids.slice(0, 5), ids.slice(5)]).toEqual(expect.arrayContaining(sets));
});

test('a test of several chapters keeps a set together, and keeps its mix', async () => {
  const chapterIds = [
    await addEmptyChapter(app, 'english'),
    await addEmptyChapter(app, 'english'),
  ];
  for (const chapterId of chapterIds) {
    await addQuestions(app, chapterId, { easy: 6, medium: 6, hard: 3 });
  }
  const setIds = await addSet(chapterIds[0], 'One.');
  const session = await startTest(await createFamily(app), { chapterIds });
  expect(listIds(session).join()).toContain(setIds.join());
  expect(countByDifficulty(session)).toEqual([10, 10, 5]);
});

test('a set that does not fit gives single questions only when there is nothing else', async () => {
  const chapterId = await addEmptyChapter(app, 'english');
  const singleIds = await addQuestions(app, chapterId, { hard: 2 });
  await addSet(chapterId, 'One.', { hard: 5 });
  const family = await createFamily(app);
  const first = await startPractice(family, { chapterId });
  expect(listIds(first).sort()).toEqual(singleIds.sort());
  expect((await startPractice(family, { chapterId })).questions).toHaveLength(
    2,
  );
});

/** Has the model answer its first request, which is for easy questions, with `passage`. */
async function generateWithPassage(passage) {
  const chapterId = await addEmptyChapter(app, 'english');
  await addSet(chapterId, 'One.');
  await addQuestions(app, chapterId, { medium: 6, hard: 3 });
  model.script('generation', ({ input }) => ({
    ...model.createOutput('generation', input),
    passage,
  }));
  await startPractice(await createFamily(app), { chapterId });
  await app.runJobs();
  return listGeneratedQuestions(app, chapterId);
}

test('the model writes a set for a chapter whose seeds have one', async () => {
  const passage = 'word '.repeat(250).trim();
  const questions = await generateWithPassage(passage);
  expect(model.listInputs('generation')[0].passageSet).toMatchObject({
    minWordCount: 200,
  });
  expect(model.listInputs('verification')[0].questions[0].passage).toBe(
    passage,
  );
  expect(questions.map(question => question.passage)).toEqual(
    Array(5).fill(passage),
  );
});

test('a set with too short a passage is dropped', async () => {
  const questions = await generateWithPassage('Too short.');
  expect(questions.map(question => question.passage)).not.toContain(
    'Too short.',
  );
});
