import { shuffleArray, type Random } from '../random.js';
import type { Item } from './item.js';

/** An option that refers to the others, such as "All the above" or "दोनों". */
const TRAILING_OPTION_PATTERN =
  /^(?:(?:none|all|both|neither|either|any)(?: of)?(?: the)?(?: these| them| above| given)?(?: options)?(?: (?:is|are) (?:correct|true|right))?|(?:(?:उपरोक्त|उपर्युक्त|इनमें|इन|ये)(?: में)?(?: से)? )?(?:सभी|दोनों|कोई(?: भी)? नहीं))[.।]?$/i;

/** Puts the option at `oldIndexes[n]` in position n, with all that refers to it. */
export function reorderOptions(item: Item, oldIndexes: number[]): Item {
  const reorder = <T>(values: T[]) =>
    oldIndexes.flatMap(index => values.slice(index, index + 1));
  const { optionFigures, mistakeOptionIndexes } = item;
  return {
    ...item,
    options: reorder(item.options),
    correctIndex: oldIndexes.indexOf(item.correctIndex),
    ...(optionFigures && { optionFigures: reorder(optionFigures) }),
    ...(mistakeOptionIndexes && {
      mistakeOptionIndexes: mistakeOptionIndexes.map(index =>
        index === null ? null : oldIndexes.indexOf(index),
      ),
    }),
  };
}

/**
 * Removes the model's preference for certain answer positions. "None of these"
 * stays last, and `assertion_reason` keeps its standard order.
 */
export function shuffleOptions(item: Item, random: Random): Item {
  if (item.format === 'assertion_reason') {
    return item;
  }
  const isTrailing = (option: string) => TRAILING_OPTION_PATTERN.test(option);
  const entries = [...item.options.entries()];
  const oldIndexes = [
    ...shuffleArray(
      entries.filter(([, option]) => !isTrailing(option)),
      random,
    ),
    ...entries.filter(([, option]) => isTrailing(option)),
  ].map(([index]) => index);
  return reorderOptions(item, oldIndexes);
}
