import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { ModelError } from '../../src/llm/language-model.js';
import {
  ASSERTION_REASON_OPTIONS,
  getCorrectOption,
} from '../../src/questions/item.js';
import { shuffleOptions } from '../../src/questions/shuffle.js';
import { buildItem, createRandom, ScriptedModel } from '../support/items.js';
import { runPipeline } from '../support/pipeline.js';

/** A model that writes `items`, and whose solver takes 12 for the answer to each. */
function createModelWriting(...items) {
  const model = new ScriptedModel();
  model.writeQuestion = () => ({ item: items.shift(), answer: '12' });
  return model;
}

function createModelReviewing(overrides) {
  return createModelWriting(buildItem()).script('verification', request => {
    const { options } = request.input.questions[0];
    const correctOptions = Object.keys(options).filter(
      letter => options[letter] === '12',
    );
    const review = {
      number: 1,
      working: '',
      correctOptions,
      isSelfContained: true,
      isFitForClass: true,
    };
    return { reviews: [{ ...review, ...overrides }] };
  });
}

describe('verification', () => {
  test.each([
    ['B', 'malformed'],
    [4, 'malformed'],
    [2, 'contradicted_key'],
  ])(
    '15%% of 80 with correctIndex %j is dropped as %s',
    async (correctIndex, reason) => {
      const model = createModelWriting(buildItem({ correctIndex }));
      expect(await runPipeline(model, {}, { count: 1 })).toEqual({
        items: [],
        dropReasons: [reason],
      });
    },
  );

  test('a wrong key that its own solution supports is dropped as key_disputed', async () => {
    const model = createModelWriting(
      buildItem({
        correctIndex: 2,
        solution: '1. Take the percentage.\n2. It is 15.',
      }),
    );
    expect((await runPipeline(model, {}, { count: 1 })).dropReasons).toEqual([
      'key_disputed',
    ]);
  });

  test('an item that the solver agrees with keeps its answer', async () => {
    const { items } = await runPipeline(
      createModelReviewing({}),
      {},
      { count: 1 },
    );
    expect(items.map(getCorrectOption)).toEqual(['12']);
  });

  test.each([
    [{ correctOptions: ['A', 'B', 'C', 'D'] }, 'several_correct_options'],
    [{ correctOptions: [] }, 'key_disputed'],
    [{ isFitForClass: false }, 'unfit_for_class'],
    [{ isSelfContained: false }, 'not_self_contained'],
    [{ number: 2 }, 'not_reviewed'],
  ])('a review with %j drops the item as %s', async (review, reason) => {
    expect(
      await runPipeline(createModelReviewing(review), {}, { count: 1 }),
    ).toEqual({ items: [], dropReasons: [reason] });
  });

  test('the solver sees neither the key nor the solution', async () => {
    const model = createModelWriting(buildItem());
    await runPipeline(model, {}, { count: 1 });
    const [input] = model.listInputs('verification');
    expect(Object.keys(input.questions[0])).toEqual([
      'number',
      'stem',
      'options',
    ]);
    expect(JSON.stringify(input)).not.toContain('10%');
  });

  test.each([new ModelError('unavailable', 'HTTP 503'), 'They all look fine.'])(
    'nothing is returned when it fails with %s',
    async output => {
      const model = new ScriptedModel().script('verification', output);
      await expect(runPipeline(model)).rejects.toThrow(ModelError);
    },
  );
});

describe('validation', () => {
  test.each([String.raw`\frac{1}{2} \times 8`, String.raw`\sqrt{4} \div 2`])(
    'raw JSON holding %s costs only that item',
    async latex => {
      const model = createModelWriting(
        buildItem({ stem: 'Find LATEX.' }),
        buildItem(),
      );
      model.script('generation', request =>
        JSON.stringify(model.createOutput('generation', request.input)).replace(
          'LATEX',
          latex,
        ),
      );
      const { items, dropReasons } = await runPipeline(model, {}, { count: 2 });
      expect(items).toHaveLength(1);
      expect(dropReasons).toEqual(['unsupported_markup']);
    },
  );

  test('entries that are not objects are dropped without a verification call', async () => {
    const model = new ScriptedModel().script('generation', {
      items: [null, 'text', 7],
    });
    expect((await runPipeline(model)).dropReasons).toEqual(
      Array(3).fill('malformed'),
    );
    expect(model.listInputs('verification')).toEqual([]);
  });

  test('a repeat of the pool or of the same batch is dropped', async () => {
    const pooled = buildItem({ stem: 'What is 50% of 24?' });
    const model = createModelWriting(
      pooled,
      buildItem(),
      buildItem({ stem: 'Of 80, find 15%.' }),
    );
    const { items, dropReasons } = await runPipeline(
      model,
      {},
      { count: 3, pooledItems: [pooled] },
    );
    expect(items.map(item => item.stem)).toEqual(['What is 15% of 80?']);
    expect(dropReasons).toEqual(['duplicate', 'duplicate']);
  });
});

describe('shuffling', () => {
  test('200 items keyed at index 1 end with about a quarter of the keys at each index', async () => {
    expect(buildArithmeticQuestion(0).item.correctIndex).toBe(1);
    const { items } = await runPipeline(
      new ScriptedModel(),
      {},
      { count: 200 },
    );
    for (const index of [0, 1, 2, 3]) {
      const count = items.filter(item => item.correctIndex === index).length;
      expect(Math.abs(count - 50)).toBeLessThan(18);
    }
  });

  test('the key follows its option, and "None of these" stays last', () => {
    const options = ['8', 'None of these', '15', '20'];
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2e9 }),
        fc.nat(3),
        (seed, correctIndex) => {
          const item = shuffleOptions(
            buildItem({ options, correctIndex }),
            createRandom(seed),
          );
          expect(getCorrectOption(item)).toBe(options[correctIndex]);
          expect(item.options[3]).toBe('None of these');
        },
      ),
      { seed: 1 },
    );
  });

  test('assertion_reason keeps its standard order', () => {
    const item = buildItem({
      format: 'assertion_reason',
      options: ASSERTION_REASON_OPTIONS.English,
    });
    expect(shuffleOptions(item, createRandom())).toEqual(item);
  });
});
