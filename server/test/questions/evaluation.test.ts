import { expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import {
  listChapterContents,
  readContent,
} from '../../src/content/content-files.js';
import { ModelError } from '../../src/llm/language-model.js';
import { evaluateModel } from '../../src/questions/evaluation/evaluate-model.js';
import { formatEvaluation } from '../../src/questions/evaluation/format-evaluation.js';
import { buildItem, createRandom, ScriptedModel } from '../support/items.js';

const content = await readContent();
const chapter = {
  ...listChapterContents(content).find(({ id }) => id === 'math-7-1-8'),
  seeds: [
    buildItem(),
    buildItem({ stem: 'What is 10% of 80?', correctIndex: 0 }),
  ],
};

const runEvaluation = model =>
  evaluateModel(
    model,
    { chapters: [chapter], olympiads: content.olympiads },
    createRandom(),
  );

test('it reports agreement with the seed keys, drops by reason, and tokens', async () => {
  const review = {
    working: '',
    correctOptions: ['B'],
    isSelfContained: true,
    isFitForClass: true,
  };
  const model = new ScriptedModel().script('verification', {
    reviews: [1, 2].map(number => ({ ...review, number })),
  });
  let index = 0;
  model.writeQuestion = () => {
    const { item, answer } = buildArithmeticQuestion(index++);
    return { answer, item: { ...item, correctIndex: index === 1 ? 0 : 1 } };
  };
  const usage = { inputTokenCount: 900, outputTokenCount: 300 };
  const meteredModel = {
    complete: async request => ({ ...(await model.complete(request)), usage }),
  };

  const report = formatEvaluation(await runEvaluation(meteredModel));

  expect(report).toContain('verified: 1 (50%)');
  expect(report).toContain('math-7-1-8, key_disputed: What is 10% of 80?');
  expect(report).toContain(
    'Items generated: 5\n  kept: 4 (80%)\n  key_disputed: 1 (20%)',
  );
  expect(report).toMatch(/verification: 2 calls, .* 900 in and 300 out/);
});

test('it counts failed calls and goes on', async () => {
  const model = new ScriptedModel();
  model.fault = 'unavailable';
  expect(formatEvaluation(await runEvaluation(model))).toContain(
    'unavailable: 2 (100%)',
  );
});

test('it stops when the settings are wrong', async () => {
  const error = new ModelError('request_rejected', 'HTTP 401');
  await expect(
    runEvaluation(new ScriptedModel().script('generation', error)),
  ).rejects.toBe(error);
});
