import { computePictureKey } from '../figures/picture-key.js';
import { getEntry } from '../get-entry.js';
import { computeWordingChance } from '../questions/guessing.js';
import { pickSeveral, shuffleArray } from '../random.js';
import { formatNumber } from './numbers.js';
import type {
  Choices,
  Distractor,
  Option,
  TemplateContext,
} from './template.js';

const DISTRACTOR_COUNT = 3;
const NEAR_MISS_OFFSETS = [-4, -3, -2, -1, 1, 2, 3, 4];

function getOptionKey(option: Option): string {
  return typeof option === 'string' ? option : computePictureKey(option.svg);
}

/** Drops each distractor that looks the same as `key` or as an earlier distractor. */
function removeRepeats<Value>(
  key: Value,
  distractors: readonly Distractor<Value>[],
  getKey: (value: Value) => string,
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

/**
 * Picks three distractors that give `key` the rank `keyRank`. Some samples of each
 * difficulty must therefore offer three candidates below the key, and some three above.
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
  const keepPlausible = (distractors: readonly Distractor<number>[]) =>
    distractors.filter(
      ([value]) => Number.isFinite(value) && isPlausible(value),
    );
  const named = shuffleArray(
    removeRepeats(key, keepPlausible(candidates), format),
    random,
  );
  const nearMisses = explainNearMiss
    ? shuffleArray(NEAR_MISS_OFFSETS, random)
        .map(offset => key + offset * step)
        .map((value): Distractor<number> => [value, explainNearMiss(value)])
    : [];
  const distinct = removeRepeats(
    key,
    [...named, ...keepPlausible(nearMisses)],
    format,
  );
  const distractors = [
    ...distinct.filter(([value]) => value < key).slice(0, keyRank),
    ...distinct
      .filter(([value]) => value > key)
      .slice(0, DISTRACTOR_COUNT - keyRank),
  ];
  return isPlausible(key) && distractors.length === DISTRACTOR_COUNT
    ? {
        key: format(key),
        distractors: distractors.map(([value, mistake]) => [
          format(value),
          mistake,
        ]),
      }
    : null;
}

export interface GridAttribute<Value> {
  right: Value;
  wrong: Value;
  mistake: string;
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
  return chooseOptions(context, buildOption(first.right, second.right), [
    [buildOption(first.wrong, second.right), first.mistake],
    [buildOption(first.right, second.wrong), second.mistake],
    [
      buildOption(first.wrong, second.wrong),
      'That option makes both of the other mistakes at once.',
    ],
  ]);
}
