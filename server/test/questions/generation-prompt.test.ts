import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMessages } from '../../src/llm/build-request.js';
import { drawFormats } from '../../src/questions/generation/batch-plan.js';
import { ScriptedModel } from '../support/items.js';
import {
  CHAPTER,
  findStyle,
  olympiads,
  runPipeline,
} from '../support/pipeline.js';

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
