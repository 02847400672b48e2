import { getCorrectOption, type Item } from './item.js';

/** A source of uniform numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

/** An option that speaks of the others, such as "All the above" or "दोनों". */
const TRAILING_OPTION_PATTERN =
  /^(?:(?:none|all|both|neither|either|any)(?: of)?(?: the)?(?: these| them| above)?|(?:(?:उपरोक्त|उपर्युक्त|इनमें|इन|ये)(?: में)?(?: से)? )?(?:सभी|दोनों|कोई(?: भी)? नहीं))[.।]?$/i;

export function shuffleArray<T>(values: readonly T[], random: Random): T[] {
  return values
    .map(value => ({ value, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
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
  const options = [
    ...shuffleArray(
      item.options.filter(option => !isTrailing(option)),
      random,
    ),
    ...item.options.filter(isTrailing),
  ];
  return {
    ...item,
    options,
    correctIndex: options.indexOf(getCorrectOption(item)),
  };
}
