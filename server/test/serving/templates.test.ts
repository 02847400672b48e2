import { expect, test } from 'vitest';
import { withTransaction } from '../../src/db/query.js';
import { createServingContext } from '../../src/serving/context.js';
import { fillSlots } from '../../src/serving/service.js';
import { listQuestions } from '../../src/questions/queries.js';
import { createFamily } from '../support/accounts.js';
import { describeError } from '../support/errors.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
  ONE_PRACTICE,
  requestBatch,
} from '../support/question-pool.js';
import {
  buildAttempts,
  readChildData,
  recordAttempts,
  startPractice,
} from '../support/sessions.js';
import { buildTemplate } from '../support/templates.js';

const templates = [];
const { app, model } = await createPoolTestApp({ templates });

/** A child, and a chapter whose templates are `t0`, `t1`, ... with one entry of `overrides` each. */
async function createChapter(overrides) {
  const chapterId = await addEmptyChapter(app);
  templates.push(
    ...overrides.map((entry, index) =>
      buildTemplate(`t${index}`, chapterId, entry),
    ),
  );
  const family = await createFamily(app);
  const practise = () => startPractice(family, { chapterId });
  return { family, chapterId, practise };
}

const listTemplateIds = ({ questions }) =>
  questions.flatMap(question => question.templateId ?? []);

test('a template question is stored, graded and revised like any other', async () => {
  const { family, practise } = await createChapter([{}]);
  const session = await practise();
  await recordAttempts(family, session, buildAttempts(session, { wrong: 1 }));
  expect((await readChildData(family, '/revision')).items).toMatchObject([
    {
      question: {
        id: session.questions[0].id,
        source: 'template',
        templateId: 't0',
        topicId: 'tables',
      },
    },
  ]);
});

test('beside enough seeds, templates fill half of a practice, each once', async () => {
  const { chapterId, practise } = await createChapter(Array(8).fill({}));
  await addQuestions(app, chapterId, ONE_PRACTICE);
  const templateIds = listTemplateIds(await practise());
  expect(templateIds).toHaveLength(5);
  expect(new Set(templateIds).size).toBe(5);
});

test('slots that only a template can fill count towards that half', async () => {
  const { chapterId, practise } = await createChapter(Array(8).fill({}));
  await addQuestions(app, chapterId, { easy: 4, medium: 2 });
  expect(listTemplateIds(await practise())).toHaveLength(5);
});

test('with nothing else, templates fill a practice, least recently served first', async () => {
  const { practise } = await createChapter(Array(20).fill({}));
  const templateIds = [
    ...listTemplateIds(await practise()),
    ...listTemplateIds(await practise()),
  ];
  expect(new Set(templateIds).size).toBe(20);
});

test('an exhausted template is skipped, and repeats nothing', async () => {
  const { practise } = await createChapter([{ questionCount: 1 }, {}]);
  const sessions = [await practise(), await practise()];
  const stems = sessions.flatMap(({ questions }) =>
    questions.map(({ stem }) => stem),
  );
  expect(new Set(stems).size).toBe(20);
  expect(
    sessions.flatMap(listTemplateIds).filter(id => id === 't0'),
  ).toHaveLength(3);
});

test('a template that throws is skipped', async () => {
  const { practise } = await createChapter([{ buildDraft: () => null }, {}]);
  expect(listTemplateIds(await practise())).toEqual(Array(10).fill('t1'));
});

test('a non-verbal chapter is never sent to the model, even when it is exhausted', async () => {
  const { family, chapterId, practise } = await createChapter([
    { questionCount: 1 },
  ]);
  await app.pool.query(
    'UPDATE chapters SET is_non_verbal = true WHERE id = $1',
    [chapterId],
  );
  const response = await requestBatch(family, await practise());
  await app.runJobs();
  expect(response).toMatchObject(describeError(503, 'generation_failed'));
  expect(model.requests).toEqual([]);
});

test('a slot that prefers a topic gets the seed of that topic, and no template', async () => {
  const { family, chapterId } = await createChapter(Array(4).fill({}));
  await addQuestions(app, chapterId, { easy: 5 });
  await addQuestions(app, chapterId, { easy: 1 }, { topicId: 'areas' });
  const slot = { chapterId, difficulty: 'easy', questionId: null };
  const preferences = { topicId: 'areas' };
  const [, { questionId }] = await withTransaction(app.pool, async client => {
    const context = await createServingContext(app.dependencies, client, {
      childId: family.child.id,
      accountId: family.parent.account.id,
      olympiadIds: ['sof-imo'],
      chapterIds: [chapterId],
    });
    return fillSlots(context, [slot, { ...slot, preferences }], {
      canMoveSlots: false,
      maxMismatchCount: 0,
    });
  });
  expect(await listQuestions(app.pool, [questionId])).toMatchObject([
    { topicId: 'areas', source: 'seed' },
  ]);
});
