import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import {
  MAX_GUESSING_PERCENT,
  scoreGuessingStrategies,
} from '../../src/questions/guessing.js';
import { pickInteger } from '../../src/random.js';
import { composeAchievers } from '../../src/templates/composers.js';

/** Its wrong value is longer than the right one in a fifth of the samples, and never shorter. */
function buildBiasedPart({ random }) {
  const number = pickInteger(100, 499, random);
  return {
    subject: `The double of ${number}`,
    right: `${2 * number}`,
    wrong: `${number % 5 === 0 ? 20 * number : pickInteger(200, 999, random)}`,
    working: `2 × ${number} = ${2 * number}.`,
    mistake: 'Multiply by 2.',
  };
}

const [, biasedBlanks, matching] = composeAchievers(
  { id: 'doubles', topicIdsByChapterId: { 'math-6-1-1': 'doubles' } },
  Array(4).fill(buildBiasedPart),
);

const [claims, blanks] = composeAchievers(
  { id: 'thousands', topicIdsByChapterId: { 'math-6-1-1': 'topic' } },
  [1, 2, 3, 4].map(number => () => ({
    subject: `The value of ${number} thousand`,
    right: `${number},000`,
    wrong: `${number}00`,
    working: `${number} × 1,000 = ${number},000.`,
    mistake: `That is ${number} hundred.`,
  })),
);

test.each([claims, blanks])(
  'each distractor of $id has a mistake of its own',
  template => {
    for (const { commonMistakes } of sampleTemplate(template, 20)) {
      expect(new Set(commonMistakes).size).toBe(3);
    }
  },
);

test('values that contain commas are separated by semicolons', () => {
  const [{ options }] = sampleTemplate(blanks, 1);
  expect(options.map(option => option.split('; ').length)).toEqual([
    3, 3, 3, 3,
  ]);
});

test('the mistake of a matching option names exactly the rows that it swaps', () => {
  for (const sample of sampleTemplate(matching, 20)) {
    const { options, correctIndex, mistakeOptionIndexes } = sample;
    const swappedRows = mistakeOptionIndexes.map(index =>
      options[index]
        .split(', ')
        .filter(pair => !options[correctIndex].includes(pair))
        .map(pair => pair[0]),
    );
    expect(
      sample.commonMistakes.map(text => text.match(/\b[P-S]\b/g)?.toSorted()),
    ).toEqual(swappedRows);
  }
});

test('blanks cannot be guessed although wrong values tend to be longer', () => {
  const [best] = scoreGuessingStrategies(sampleTemplate(biasedBlanks, 600));
  expect(best.percent).toBeLessThan(MAX_GUESSING_PERCENT);
});
