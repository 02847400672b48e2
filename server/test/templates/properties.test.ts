import { beforeAll, describe, expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { readChapters } from '../../src/content/content-files.js';
import { listSvgProblems } from '../../src/figures/svg-rules.js';
import { scoreGuessingStrategies } from '../../src/questions/guessing.js';
import { listFigures } from '../../src/questions/item.js';
import { validateItem } from '../../src/questions/validation/validate-item.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { parseNumbers } from '../support/oracle.js';

const SAMPLE_COUNT = 360;
/** A random guess scores 25%. */
const MAX_GUESSING_PERCENT = 32;
/** An off-by-one error is a real misconception, and it puts a distractor next to the key. */
const MAX_PERCENTS_BY_STRATEGY = { 'one of the two closest numbers': 35 };
/** The standard error of a score is 2.4 points at `SAMPLE_COUNT`, so a score near its limit is measured again. */
const RESAMPLING_MARGIN = 1;
const LARGE_SAMPLE_COUNT = 2400;
const MIN_DISTINCT_COUNT = 25;
const MAX_QUESTION_BYTES = 12_000;
const BROKEN_TEXT_PATTERN =
  /undefined|NaN|Infinity|\[object|\d\.\d{7}|(?<![\w)])-\d/;

/** "−3/4", "₹1,200", "12 cm²" or "Line 2" */
const QUANTITY_PATTERN = /^(?:[A-Z][a-z]+ |₹|−)?\d[\d,./]*(?:[°%]| [^\d\s]+)?$/;

const chapters = await readChapters();

function listScoresOverLimit(samples, margin = 0) {
  return scoreGuessingStrategies(samples).filter(
    ({ strategy, percent }) =>
      percent + margin >
      (MAX_PERCENTS_BY_STRATEGY[strategy] ?? MAX_GUESSING_PERCENT),
  );
}

describe.each(TEMPLATES)('$id', template => {
  let samples;
  beforeAll(() => {
    samples = sampleTemplate(template, SAMPLE_COUNT);
  });

  test('serves topics that exist', () => {
    const unknown = Object.entries(template.topicIdsByChapterId).filter(
      ([chapterId, topicId]) =>
        !chapters
          .find(({ id }) => id === chapterId)
          ?.topics.some(({ id }) => id === topicId),
    );
    expect(unknown).toEqual([]);
  });

  test('passes validation', () => {
    const results = samples.map(sample => ({
      stem: sample.stem,
      ...validateItem(sample, 'English'),
    }));
    expect(results.find(result => !result.isValid)).toBeUndefined();
  });

  test('prints no unformatted value', () => {
    const texts = samples.flatMap(sample => [
      sample.stem,
      sample.solution,
      ...sample.options,
      ...sample.commonMistakes,
      ...listFigures(sample).map(figure => figure.description),
    ]);
    expect(texts.find(text => BROKEN_TEXT_PATTERN.test(text))).toBeUndefined();
  });

  test('lists quantities in ascending order', () => {
    const unsorted = samples
      .map(({ options }) => options)
      .filter(options => options.every(option => QUANTITY_PATTERN.test(option)))
      .map(options => options.flatMap(parseNumbers))
      .find(values => values.some((value, index) => value < values[index - 1]));
    expect(unsorted).toBeUndefined();
  });

  test('draws allowed SVG only', () => {
    const figures = samples.slice(0, SAMPLE_COUNT / 4).flatMap(listFigures);
    expect(figures.flatMap(({ svg }) => listSvgProblems(svg))).toEqual([]);
  });

  test('has a figure exactly if it says so', () => {
    const flags = samples.map(sample =>
      Boolean(sample.figure ?? sample.optionFigures),
    );
    expect(new Set(flags)).toEqual(new Set([template.hasFigure]));
  });

  test(`stays under ${MAX_QUESTION_BYTES} bytes`, () => {
    const sizes = samples.map(sample =>
      Buffer.byteLength(JSON.stringify(sample)),
    );
    expect(Math.max(...sizes)).toBeLessThan(MAX_QUESTION_BYTES);
  });

  test.each(template.difficulties)('is varied when %s', difficulty => {
    const questions = samples
      .filter(sample => sample.difficulty === difficulty)
      .map(({ stem, figure, optionFigures, correctIndex }) =>
        [stem, figure?.svg, optionFigures?.[correctIndex].svg].join(),
      );
    expect(new Set(questions).size).toBeGreaterThanOrEqual(MIN_DISTINCT_COUNT);
  });

  test('cannot be guessed from its options', () => {
    const isNearLimit =
      listScoresOverLimit(samples, RESAMPLING_MARGIN).length > 0;
    expect(
      listScoresOverLimit(
        isNearLimit ? sampleTemplate(template, LARGE_SAMPLE_COUNT) : samples,
      ),
    ).toEqual([]);
  });
});
