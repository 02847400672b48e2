import type { Random } from '../../random.js';
import {
  buildMatchingOptions,
  buildTruthOptions,
  MATCHING_ROW_LABELS,
  type BalancedOptions,
} from '../balanced-options.js';
import { hasListOptions, isKeyConsensus } from '../guessing.js';
import { getCorrectOption, type Item } from '../item.js';
import type { ItemPlan } from './batch-plan.js';

const TRUTH_ROW_PATTERN = /^[TF](?:, ?[TF])+$/;

export type GuessingReason = 'unplanned_answer' | 'guessable_options';

type GuessingResult =
  { isValid: true; item: Item } | { isValid: false; reason: GuessingReason };

/** Returns null unless `key` pairs each of the rows P to S with its own number. */
function parseMatchedNumbers(key: string): number[] | null {
  const numbers = MATCHING_ROW_LABELS.map(label =>
    Number(new RegExp(`\\b${label}\\W{1,4}([1-4])\\b`).exec(key)?.[1]),
  );
  return numbers.toSorted().join() === '1,2,3,4' ? numbers : null;
}

function buildOptionsFromKey(
  item: Item,
  random: Random,
): BalancedOptions | null {
  const key = getCorrectOption(item);
  if (TRUTH_ROW_PATTERN.test(key)) {
    return buildTruthOptions(
      key.split(',').map(value => value.trim() === 'T'),
      random,
    );
  }
  const matchedNumbers = item.format === 'matching' && parseMatchedNumbers(key);
  return matchedNumbers ? buildMatchingOptions(matchedNumbers, random) : null;
}

/** Leaves out the common mistakes that cite an option which is no longer there. */
function replaceOptions(item: Item, balanced: BalancedOptions): Item {
  const removedOptions = item.options.filter(
    option => !balanced.options.includes(option),
  );
  return {
    ...item,
    ...balanced,
    commonMistakes: item.commonMistakes.filter(
      mistake => !removedOptions.some(option => mistake.includes(option)),
    ),
  };
}

/**
 * Keeps a model's item from being answered by its options alone. Matching options
 * and true/false rows are rebuilt around the key; other lists cannot be, and are dropped.
 */
export function applyGuessingLimit(
  item: Item,
  plan: ItemPlan | undefined,
  random: Random,
): GuessingResult {
  const balanced = buildOptionsFromKey(item, random);
  const result = balanced ? replaceOptions(item, balanced) : item;
  const plannedOption =
    plan?.format === item.format ? plan.correctOption : undefined;
  if (
    plannedOption !== undefined &&
    getCorrectOption(result) !== plannedOption
  ) {
    return { isValid: false, reason: 'unplanned_answer' };
  }
  return result.commonMistakes.length === 0 ||
    (hasListOptions(result) &&
      item.format !== 'assertion_reason' &&
      isKeyConsensus(result))
    ? { isValid: false, reason: 'guessable_options' }
    : { isValid: true, item: result };
}
