import { computePictureKey } from '../figures/picture-key.js';
import { getEntry } from '../get-entry.js';
import {
  computeWordingChance,
  isKeyInClosestPair,
} from '../questions/guessing.js';
import { pickSeveral, type Random } from '../random.js';
import { formatNumber } from './numbers.js';
import type {
  Choices,
  Distractor,
  Option,
  TemplateContext,
} from './template.js';

const DISTRACTOR_COUNT = 3;
const NEAR_MISS_STEP_COUNTS = [1, 2, 3, 4];
const CLOSEST_PAIR_ACCEPTANCE_RATE = 0.15;

function getOptionKey(option: Option): string {
  return typeof option === 'string' ? option : computePictureKey(option.svg);
}

/** Equal for values that `formatNumber` rounds to the same text. */
function getNumberKey(value: number): number {
  return Math.round(value * 1e6);
}

/** Drops each distractor that looks the same as `key` or as an earlier distractor. */
function removeRepeats<Value>(
  key: Value,
  distractors: readonly Distractor<Value>[],
  getKey: (value: Value) => string | number,
) {
  const keys = [key, ...distractors.map(([value]) => value)].map(getKey);
  return distractors.filter(
    (_, index) => keys.indexOf(getEntry(keys, index + 1)) === index + 1,
  );
}

export function listOptions({ key, distractors }: Choices): Option[] {
  return [key, ...distractors.map(([option]) => option)];
}

/**
 * Rejects most samples whose key stands out by its length or its shared digits. It keeps
 * a few, because some templates have no other sample for a `keyRank`.
 */
export function rejectGuessableChoices(
  { random }: TemplateContext,
  choices: Choices | null,
): Choices | null {
  if (!choices) {
    return null;
  }
  const options = listOptions(choices).map(getOptionKey);
  const advantage =
    options.length * computeWordingChance({ options, correctIndex: 0 });
  return random() < 1 / advantage ** 2 ? choices : null;
}

/** True for most samples whose key is one of the two closest numbers. Rejecting all would give the key away too. */
export function shouldRejectClosestPairKey(
  choices: Choices,
  random: Random,
): boolean {
  const options = listOptions(choices).map(getOptionKey);
  return (
    isKeyInClosestPair({ options, correctIndex: 0 }) &&
    random() >= CLOSEST_PAIR_ACCEPTANCE_RATE
  );
}

/** Picks three distinct distractors at random. */
export function chooseOptions(
  { random }: TemplateContext,
  key: Option,
  candidates: readonly Distractor[],
): Choices | null {
  const distractors = pickSeveral(
    removeRepeats(key, candidates, getOptionKey),
    DISTRACTOR_COUNT,
    random,
  );
  return distractors.length === DISTRACTOR_COUNT ? { key, distractors } : null;
}

/**
 * Shows the options in the order of `sequence`, which must contain them all. The
 * caller must make the key equally likely at each position.
 */
export function orderChoices(
  choices: Choices | null,
  sequence: readonly Option[],
): Choices | null {
  if (!choices) {
    return null;
  }
  const options = listOptions(choices);
  return {
    ...choices,
    orderedOptions: sequence.filter(option => options.includes(option)),
  };
}

interface NumberOptions {
  format?: (value: number) => string;
  /** Which values a child could take for an answer. By default, positive integers. */
  isPlausible?: (value: number) => boolean;
  /**
   * Fills a side of the key that has too few candidates with values a few `step`s away.
   * It returns the check that such a value fails.
   */
  explainNearMiss?: (value: number) => string;
  step?: number;
}

/** Whether `value` is positive and has at most three decimal places. */
export function isShortDecimal(value: number): boolean {
  return (
    value > 1e-6 && Math.abs(value * 1000 - Math.round(value * 1000)) < 1e-6
  );
}

export function isPositiveInteger(value: number): boolean {
  return Number.isInteger(value) && value > 0;
}

/** Returns an `isPlausible` for the integers that are at most `factor` times larger or smaller than `key`. */
export function createFactorLimit(
  key: number,
  factor: number,
): (value: number) => boolean {
  return value =>
    Number.isInteger(value) && value >= key / factor && value <= key * factor;
}

/**
 * Picks three distractors that give `key` the rank `keyRank`, and shows the options in
 * ascending order. Some samples of each difficulty must therefore offer three
 * candidates below the key, and some three above.
 */
export function chooseNumbers(
  { random, keyRank }: TemplateContext,
  key: number,
  candidates: readonly Distractor<number>[],
  {
    format = formatNumber,
    isPlausible = isPositiveInteger,
    explainNearMiss,
    step = 1,
  }: NumberOptions = {},
): Choices | null {
  const namedDistractors = removeRepeats(
    key,
    candidates.filter(
      ([value]) => Number.isFinite(value) && isPlausible(value),
    ),
    getNumberKey,
  );
  const pickSide = (sign: number, count: number) => {
    const side = namedDistractors.filter(
      ([value]) => Math.sign(value - key) === sign,
    );
    if (side.length >= count || !explainNearMiss) {
      return pickSeveral(side, count, random);
    }
    const usedKeys = side.map(([value]) => getNumberKey(value));
    const nearMisses = NEAR_MISS_STEP_COUNTS.map(
      stepCount => key + sign * stepCount * step,
    ).filter(
      value => !usedKeys.includes(getNumberKey(value)) && isPlausible(value),
    );
    return [
      ...side,
      ...pickSeveral(nearMisses, count - side.length, random).map(
        (value): Distractor<number> => [value, explainNearMiss(value)],
      ),
    ];
  };
  const pickedDistractors = [
    ...pickSide(-1, keyRank),
    ...pickSide(1, DISTRACTOR_COUNT - keyRank),
  ];
  if (!isPlausible(key) || pickedDistractors.length < DISTRACTOR_COUNT) {
    return null;
  }
  const keyText = format(key);
  const distractors = pickedDistractors
    .sort(([first], [second]) => first - second)
    .map(([value, mistake]): Distractor => [format(value), mistake]);
  return {
    key: keyText,
    distractors,
    orderedOptions: distractors
      .map(([option]) => option)
      .toSpliced(keyRank, 0, keyText),
  };
}

export interface GridAttribute<Value> {
  right: Value;
  wrong: Value;
  mistake: string;
}

function listGridDistractors<First, Second, Value>(
  first: GridAttribute<First>,
  second: GridAttribute<Second>,
  combine: (first: First, second: Second) => Value,
): Distractor<Value>[] {
  return [
    [combine(first.wrong, second.right), first.mistake],
    [combine(first.right, second.wrong), second.mistake],
    [
      combine(first.wrong, second.wrong),
      'That option makes both of the other mistakes at once.',
    ],
  ];
}

/**
 * Varies two attributes in a 2 × 2 grid. Each value then occurs in two options, so
 * the key is not the option that shares most with the others.
 */
export function chooseGrid<First, Second>(
  context: TemplateContext,
  first: GridAttribute<First>,
  second: GridAttribute<Second>,
  buildOption: (first: First, second: Second) => Option,
): Choices | null {
  return chooseOptions(
    context,
    buildOption(first.right, second.right),
    listGridDistractors(first, second, buildOption),
  );
}

/** `chooseGrid` for options that are numbers. It rejects a grid whose key has not the rank `keyRank`. */
export function chooseNumberGrid(
  context: TemplateContext,
  first: GridAttribute<number>,
  second: GridAttribute<number>,
  combine: (first: number, second: number) => number,
  options?: NumberOptions,
): Choices | null {
  return chooseNumbers(
    context,
    combine(first.right, second.right),
    listGridDistractors(first, second, combine),
    options,
  );
}

/**
 * Returns the signs of two errors that give the key of a `chooseNumberGrid` the rank
 * `keyRank`, provided that the first error is the larger.
 */
export function getGridErrorSigns({
  keyRank,
}: TemplateContext): [number, number] {
  return [keyRank < 2 ? 1 : -1, keyRank % 2 === 0 ? 1 : -1];
}
