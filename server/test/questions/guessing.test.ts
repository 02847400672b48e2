import { expect, test } from 'vitest';
import { createSeededRandom } from '../../dev/sample-template.js';
import { checkGuessing } from '../../src/content/seed-standards.js';
import {
  buildMatchingOptions,
  buildTruthOptions,
} from '../../src/questions/balanced-options.js';
import { scoreGuessingStrategies } from '../../src/questions/guessing.js';
import { pickBoolean, shuffleArray } from '../../src/random.js';

function getPercent(strategy, items) {
  return scoreGuessingStrategies(items).find(
    score => score.strategy === strategy,
  ).percent;
}

function buildSamples(buildOptions) {
  const random = createSeededRandom(1);
  return Array.from({ length: 400 }, () => buildOptions(random));
}

test.each([
  ['most shared parts', ['a, b, z', 'a, b, c', 'a, y, c', 'x, b, c']],
  ['the longest option', ['a', 'a long option', 'b', 'c']],
  ['the second smallest number', ['−3', '1/2', '0.75', '1,000']],
  ['option B', ['a', 'b', 'c', 'd']],
  ['always "Only II"', ['Only I', 'Only II', 'Both', 'Neither']],
])(
  'the strategy "%s" finds the key of guessable options',
  (strategy, options) => {
    expect(getPercent(strategy, [{ options, correctIndex: 1 }])).toBe(100);
  },
);

test.each([
  [['1', '10', '11', '30'], 50],
  [['1', '10', '20', '21'], 0],
  [['0.1', '0.2', '0.3', '0.4'], 25],
  [['1', '10', '11', 'None'], 25],
])(
  'with the options %j and correctIndex 1, the closest pair scores %i%%',
  (options, expectedPercent) => {
    expect(
      getPercent('one of the two closest numbers', [
        { options, correctIndex: 1 },
      ]),
    ).toBe(expectedPercent);
  },
);

test('a strategy that cannot tell the options apart scores 25%', () => {
  expect(
    getPercent('a middle number', [
      { options: ['a', 'b', 'c', 'd'], correctIndex: 0 },
    ]),
  ).toBe(25);
});

test('the content check names a group that a strategy beats', () => {
  const seeds = buildSamples(() => ({
    options: ['a', 'b', 'c', 'd'],
    correctIndex: 2,
  }));
  expect(checkGuessing([['matching', seeds]])).toContain(
    'matching: choosing option C scores 100.0%, expected at most 35%',
  );
});

test('the key of matching options lists the matched numbers', () => {
  const keys = buildSamples(random =>
    buildMatchingOptions([3, 1, 4, 2], random),
  ).map(({ options, correctIndex }) => options[correctIndex]);
  expect(new Set(keys)).toEqual(new Set(['P-3, Q-1, R-4, S-2']));
});

test.each([
  [
    'matching',
    random => buildMatchingOptions(shuffleArray([1, 2, 3, 4], random), random),
  ],
  [
    'true or false',
    random =>
      buildTruthOptions(
        [1, 2, 3].map(() => pickBoolean(random)),
        random,
      ),
  ],
])('no option is the consensus of %s options', (_, buildOptions) => {
  expect(getPercent('most shared parts', buildSamples(buildOptions))).toBe(25);
});
