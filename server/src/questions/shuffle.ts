import { shuffleArray, type Random } from '../random.js';
import { getCorrectOption, type Item } from './item.js';

/** An option that speaks of the others, such as "All the above" or "दोनों". */
const TRAILING_OPTION_PATTERN =
  /^(?:(?:none|all|both|neither|either|any)(?: of)?(?: the)?(?: these| them| above)?|(?:(?:उपरोक्त|उपर्युक्त|इनमें|इन|ये)(?: में)?(?: से)? )?(?:सभी|दोनों|कोई(?: भी)? नहीं))[.।]?$/i;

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
