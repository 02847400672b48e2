import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { storeContent } from '../../src/content/load-content.js';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { buildContent, SAMPLE_FIGURE } from '../support/content.js';
import { buildItem } from '../support/items.js';
import {
  buildAttempts,
  readChildData,
  recordAttempts,
  startPractice,
  startRevision,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

/** A new chapter whose one seed a child has answered. `changeSeed` loads another version of it. */
async function answerSeed(answers) {
  const { content, chapter, notes } = buildContent();
  chapter.id = `math-${randomUUID()}`;
  content.notesByChapterId.set(chapter.id, notes);
  const changeSeed = changes => {
    content.seedsByChapterId.set(chapter.id, [buildItem(changes)]);
    return storeContent(app.pool, content);
  };
  await changeSeed({});
  const family = await createFamily(app);
  const session = await startPractice(family, { chapterId: chapter.id });
  await submitSession(family, session, buildAttempts(session, answers));
  return { family, session, chapterId: chapter.id, changeSeed };
}

const listRevisionItems = async family =>
  (await readChildData(family, '/revision')).items;

test.each([
  [{ wrong: 1 }, { xp: 10, correctCount: 1, revisionCount: 0 }],
  [{ correct: 1 }, { xp: 2, correctCount: 0, revisionCount: 1 }],
])('a corrected key grades %j again', async (answers, expected) => {
  const { family, changeSeed } = await answerSeed(answers);
  await changeSeed({ correctIndex: 2 });
  const [summary] = await readChildData(family, '/sessions');
  expect({
    xp: (await readChildData(family, '/progress')).xp,
    correctCount: summary.correctCount,
    revisionCount: (await listRevisionItems(family)).length,
  }).toEqual(expected);
});

test('a seed is served with its topic, passage, figures and mistake options', async () => {
  const { chapterId, changeSeed } = await answerSeed({ correct: 1 });
  const fields = {
    topicId: 'tables',
    passage: 'A text.',
    figure: SAMPLE_FIGURE,
    optionFigures: Array(4).fill(SAMPLE_FIGURE),
    solutionFigure: SAMPLE_FIGURE,
    mistakeOptionIndexes: [0],
  };
  await changeSeed(fields);
  const session = await startPractice(await createFamily(app), { chapterId });
  expect(session.questions).toMatchObject([
    { ...fields, source: 'seed', templateId: null },
  ]);
});

describe.each([
  ['other options', { options: ['12', '16', '40', '65'], correctIndex: 0 }],
  [
    'a figure and a new stem',
    { stem: 'What is 15% of the number shown?', figure: SAMPLE_FIGURE },
  ],
])('a seed that gets %s', (_name, changes) => {
  test('leaves the past result as the child saw it', async () => {
    const { family, session, changeSeed } = await answerSeed({ wrong: 1 });
    const readResult = async () =>
      (await family.parent.get(`/sessions/${session.id}`)).body;
    const result = await readResult();
    await changeSeed(changes);
    expect(await readResult()).toEqual(result);
  });

  test('gives its topic to the old version, if that has none', async () => {
    const { family, session, changeSeed } = await answerSeed({ wrong: 1 });
    await changeSeed({ ...changes, topicId: 'tables' });
    const { body } = await family.parent.get(`/sessions/${session.id}`);
    expect(body.questions).toMatchObject([{ topicId: 'tables' }]);
  });

  test('stays seen', async () => {
    const { family, chapterId, changeSeed } = await answerSeed({ correct: 1 });
    await changeSeed(changes);
    expect((await startPractice(family, { chapterId })).questions).toEqual([]);
  });

  test('is revised in its latest version, on the same schedule', async () => {
    const { family, changeSeed } = await answerSeed({ wrong: 1 });
    await changeSeed({ options: ['1', '12', '3', '4'] });
    await changeSeed(changes);
    const items = await listRevisionItems(family);
    expect(items).toMatchObject([{ dueDate: '2027-01-11', question: changes }]);

    const revision = await startRevision(family, [items[0].question]);
    await recordAttempts(
      family,
      revision,
      buildAttempts(revision, { correct: 1, at: '2027-01-11T15:30' }),
    );
    expect(await listRevisionItems(family)).toMatchObject([
      { dueDate: '2027-01-17' },
    ]);
  });
});
