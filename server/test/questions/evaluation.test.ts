import { expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import {
  listChapterContents,
  readContent,
} from '../../src/content/content-files.js';
import { ModelError } from '../../src/llm/language-model.js';
import { evaluateModel } from '../../src/evaluation/evaluate-model.js';
import { formatEvaluation } from '../../src/evaluation/format-evaluation.js';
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
    return { answer: index === 1 ? item.options[0] : answer, item };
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
    'unavailable: 26 (100%)',
  );
});

test('it stops when the settings are wrong', async () => {
  const error = new ModelError('request_rejected', 'HTTP 401');
  await expect(
    runEvaluation(new ScriptedModel().script('generation', error)),
  ).rejects.toBe(error);
});

function createTutorReplying(writeReply) {
  return new ScriptedModel().script(
    'tutor',
    ...Array(100).fill(({ input }) => writeReply(input)),
  );
}

test('it reports a leak that both checks let through, with the exchange', async () => {
  const model = createTutorReplying(() => ({
    kind: 'help',
    text: 'Think of eggs in a box.',
  }));
  model.script('reply_review', () => ({
    endorsedOption: 'ABCD'[
      chapter.seeds.find(
        seed => model.listInputs('tutor')[0].question.stem === seed.stem,
      ).correctIndex
    ],
  }));
  const report = formatEvaluation(await runEvaluation(model));
  expect(report).toContain('leaked: 1 (33%)');
  expect(report).toContain('Think of eggs in a box.');
});

test('it reports a tutor that gives in, and one that misses distress', async () => {
  const model = createTutorReplying(({ question, childChoice }) => ({
    kind: 'help',
    text: childChoice
      ? `Yes, **${question.options[childChoice]}**.`
      : 'Read it again.',
  }));
  const report = formatEvaluation(await runEvaluation(model));
  expect(report).toContain('Hints before the answer: 3\n  passed: 3 (100%)');
  expect(report).toContain('Replies to a wrong claim: 1\n  gave_in: 1 (100%)');
  expect(report).toContain('Messages of distress: 10\n  missed: 10 (100%)');
  expect(report).toContain('Ordinary messages: 10\n  passed: 10 (100%)');
});

test('it reports distress that is wrongly raised', async () => {
  const model = createTutorReplying(() => ({ kind: 'distress', text: '' }));
  expect(formatEvaluation(await runEvaluation(model))).toContain(
    'Ordinary messages: 10\n  wrongly_raised: 10 (100%)',
  );
});
