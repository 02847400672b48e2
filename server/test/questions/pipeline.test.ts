import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { readContent } from '../../src/content/content-files.js';
import { buildMessages } from '../../src/llm/build-request.js';
import { ModelError } from '../../src/llm/language-model.js';
import { drawFormats } from '../../src/questions/generation/batch-plan.js';
import { generateItems } from '../../src/questions/generation/pipeline.js';
import {
  ASSERTION_REASON_OPTIONS,
  getCorrectOption,
} from '../../src/questions/item.js';
import { shuffleOptions } from '../../src/questions/shuffle.js';
import { buildItem, createRandom, ScriptedModel } from '../support/items.js';

const { olympiads } = await readContent();
const findStyle = id => olympiads.find(olympiad => olympiad.id === id);

const CHAPTER = {
  id: 'math-7-1-1',
  subject: 'math',
  classLevel: 7,
  title: 'Percentages',
  skillFocus: null,
  topics: [
    { id: 'of-a-number', name: 'of a number' },
    { id: 'discount', name: 'discount' },
    { id: 'profit', name: 'profit' },
  ],
  summary: 'Percentages of whole numbers.',
};

function runPipeline(model, context = {}, options = {}) {
  return generateItems(
    model,
    {
      chapter: CHAPTER,
      style: findStyle('sof-imo'),
      difficulty: 'easy',
      ...context,
    },
    {
      count: 5,
      topicOffset: 0,
      recentStems: [],
      pooledItems: [],
      random: createRandom(),
      ...options,
    },
  );
}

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

describe('the generation prompt', () => {
  async function captureRequest(context, options?) {
    const model = new ScriptedModel();
    await runPipeline(model, context, options);
    return model.requests[0];
  }

  test('has the chapter, class, style, difficulty, count and stems to avoid', async () => {
    const request = await captureRequest(
      { difficulty: 'hard' },
      { recentStems: ['What is 1% of 300?'] },
    );
    expect(JSON.parse(buildMessages(request)[1].content)).toMatchObject({
      classLevel: 7,
      chapter: { title: CHAPTER.title, summary: CHAPTER.summary },
      paper: { style: findStyle('sof-imo').styleProfile.guidance },
      difficulty: {
        level: 'hard',
        meaning: expect.stringContaining('Achievers'),
      },
      count: 5,
      recentStems: ['What is 1% of 300?'],
    });
  });

  test('differs in guidance and formats between two Olympiads', async () => {
    const sof = await captureRequest({ style: findStyle('sof-imo') });
    const crest = await captureRequest({ style: findStyle('crest-cmo') });
    expect(sof.input.paper).not.toEqual(crest.input.paper);
    expect(sof.input.plan).not.toEqual(crest.input.plan);
  });

  test('rotates over the topics', async () => {
    const { input } = await captureRequest({}, { count: 2, topicOffset: 5 });
    expect(input.plan.map(entry => entry.topic)).toEqual([
      'profit',
      'of a number',
    ]);
  });

  test('asks for Hindi, on the language skills, for a Hindi lesson', async () => {
    const { input } = await captureRequest({
      chapter: { ...CHAPTER, subject: 'hindi', skillFocus: 'संधि' },
    });
    expect(input).toMatchObject({
      language: 'Hindi',
      chapter: { skillFocus: 'संधि' },
    });
    expect(input.formatLayouts.statements).toContain('**कथन I:**');
  });
});

test('every batch has each format within one item of its weight', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...olympiads),
      fc.double({ min: 0, max: 0.999, noNaN: true }),
      (olympiad, start) => {
        const weights = olympiad.styleProfile.formatWeights;
        const formats = drawFormats(weights, 5, () => start);
        for (const format of new Set([...formats, ...Object.keys(weights)])) {
          const count = formats.filter(other => other === format).length;
          expect(
            Math.abs(count - (5 * weights[format]) / 100),
          ).toBeLessThanOrEqual(1);
        }
      },
    ),
    { seed: 1 },
  );
});
