import { sumBy } from '../sum-by.js';
import { getCorrectOption, OPTION_LETTERS, type Item } from './item.js';

type Choices = Pick<Item, 'options' | 'correctIndex'>;

/** Scores each option without the stem. The strategy picks any option with the top score. */
type Strategy = (options: string[]) => number[];

/** A random guess scores 25%. */
export const MAX_GUESSING_PERCENT = 35;

const DISTANCE_DECIMAL_PLACES = 6;

const NUMBER_PATTERN =
  /^[^\p{L}\d]*?([-−]?)₹?(\d[\d,]*(?:\.\d+)?)(?:\/(\d+))?/u;

/** Returns NaN unless `option` starts with a number or a fraction. */
function parseLeadingNumber(option: string): number {
  const [, sign, digits, denominator] = NUMBER_PATTERN.exec(option) ?? [];
  const magnitude =
    Number(digits?.replaceAll(',', '')) / Number(denominator ?? 1);
  return sign ? -magnitude : magnitude;
}

function listWords(option: string): string[] {
  return option.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** "T, F" has the parts "0:T" and "1:F". */
export function listParts(option: string): string[] {
  return option.split(/[,;] | → /).map((part, index) => `${index}:${part}`);
}

function countShared(listAttributes: (option: string) => string[]): Strategy {
  return options => {
    const sets = options.map(option => new Set(listAttributes(option)));
    return sets.map(own =>
      sumBy(sets, other =>
        other === own ? 0 : [...own].filter(value => other.has(value)).length,
      ),
    );
  };
}

function preferRanks(...ranks: number[]): Strategy {
  return options => {
    const values = options.map(parseLeadingNumber);
    const isNumeric = !values.some(Number.isNaN);
    return values.map(value => {
      const rank = values.filter(other => other < value).length;
      return Number(isNumeric && ranks.includes(rank));
    });
  };
}

/** Scores each number by its distance to the nearest other one, so the closest pair ties for the top. */
const preferClosestPair: Strategy = options => {
  const values = options.map(parseLeadingNumber);
  if (values.some(Number.isNaN)) {
    return values.map(() => 0);
  }
  return values.map((value, index) => {
    const distance = Math.min(
      ...values.toSpliced(index, 1).map(other => Math.abs(other - value)),
    );
    // Rounding makes equal decimal distances tie despite floating-point error.
    return -Number(distance.toFixed(DISTANCE_DECIMAL_PLACES));
  });
};

function invertStrategy(strategy: Strategy): Strategy {
  return options => strategy(options).map(score => -score);
}

const measureLengths: Strategy = options => options.map(({ length }) => length);

const WORDING_STRATEGIES: Record<string, Strategy> = {
  'most shared words': countShared(listWords),
  'fewest shared words': invertStrategy(countShared(listWords)),
  'the longest option': measureLengths,
  'the shortest option': invertStrategy(measureLengths),
};

const STRATEGIES: Record<string, Strategy> = {
  'most shared parts': countShared(listParts),
  'fewest shared parts': invertStrategy(countShared(listParts)),
  ...WORDING_STRATEGIES,
  'the smallest number': preferRanks(0),
  'the second smallest number': preferRanks(1),
  'the second largest number': preferRanks(2),
  'the largest number': preferRanks(3),
  'a middle number': preferRanks(1, 2),
  'one of the two closest numbers': preferClosestPair,
  ...Object.fromEntries(
    OPTION_LETTERS.map((letter, position): [string, Strategy] => [
      `option ${letter}`,
      options => options.map((_, index) => Number(index === position)),
    ]),
  ),
};

function computeSuccessChance(strategy: Strategy, item: Choices): number {
  const scores = strategy(item.options);
  const topScore = Math.max(...scores);
  return scores[item.correctIndex] === topScore
    ? 1 / scores.filter(score => score === topScore).length
    : 0;
}

/** "Always choose this text", for each key that at least a tenth of `items` have. */
function listFixedTextStrategies(items: Choices[]): [string, Strategy][] {
  const keys = items.map(getCorrectOption);
  return [...new Set(keys)]
    .filter(
      key => keys.filter(other => other === key).length >= keys.length / 10,
    )
    .map(key => [
      `always "${key}"`,
      options => options.map(option => Number(option === key)),
    ]);
}

export function hasListOptions({ options }: Choices): boolean {
  return options.every(option => listParts(option).length > 1);
}

/** Whether the option that shares most parts with the others is too likely to be the key. */
export function isKeyConsensus(item: Choices): boolean {
  return (
    100 * computeSuccessChance(countShared(listParts), item) >
    MAX_GUESSING_PERCENT
  );
}

/** The best chance, from 0.25 to 1, of finding the key from the options' lengths or shared words. */
export function computeWordingChance(item: Choices): number {
  return Math.max(
    1 / item.options.length,
    ...Object.values(WORDING_STRATEGIES).map(strategy =>
      computeSuccessChance(strategy, item),
    ),
  );
}

/** Whether the key is one of two numbers that are closer to each other than any other options are. */
export function isKeyInClosestPair(item: Choices): boolean {
  return computeSuccessChance(preferClosestPair, item) === 1 / 2;
}

interface GuessingScore {
  strategy: string;
  percent: number;
}

/** Scores each strategy that never reads the question on `items`. Returns the best first. */
export function scoreGuessingStrategies(items: Choices[]): GuessingScore[] {
  return [...Object.entries(STRATEGIES), ...listFixedTextStrategies(items)]
    .map(([name, strategy]) => ({
      strategy: name,
      percent:
        (100 * sumBy(items, item => computeSuccessChance(strategy, item))) /
        items.length,
    }))
    .sort((first, second) => second.percent - first.percent);
}
