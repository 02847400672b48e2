import { listIdentifyingSvgs, listSignificantTokens } from './identity.js';
import { getCorrectOption, type Item } from './item.js';
import { computeSimilarity, listWords } from './normalize.js';

const SIGNED_NUMBER_PATTERN =
  /(?:(?<![\p{L}\p{N})])[-−])?\p{Nd}+(?:[.,/]\p{Nd}+)*/gu;
const CALCULATION_FORMATS = ['direct', 'word_problem'];
/** Their options are codes such as "Only I", which unrelated questions share. */
const CODED_FORMATS = ['statements', 'assertion_reason', 'matching'];

const MIN_SHARED_OPTION_COUNT = 3;
const MIN_STEM_SIMILARITY = { codedOptions: 0.8, otherOptions: 0.15 };

/** What the comparisons need of an item, computed once. */
function describeItem(item: Item) {
  const normalize = (text: string) =>
    ` ${listSignificantTokens(text).join(' ')} `;
  const key = normalize(getCorrectOption(item));
  return {
    format: item.format,
    context: [
      normalize(item.passage ?? ''),
      ...listIdentifyingSvgs(item),
    ].join(),
    stem: normalize(item.stem),
    words: listWords(item.stem),
    numbers: (item.stem.match(SIGNED_NUMBER_PATTERN) ?? [])
      .map(number => number.replace('−', '-').replaceAll(',', ''))
      .sort()
      .join(),
    options: item.options.map(normalize),
    key,
    hasCodedOptions: CODED_FORMATS.includes(item.format),
  };
}

type Description = ReturnType<typeof describeItem>;

function isSameCalculation(first: Description, second: Description): boolean {
  return (
    first.numbers !== '' &&
    [first, second].every(({ format }) => CALCULATION_FORMATS.includes(format))
  );
}

function hasSameChoice(first: Description, second: Description): boolean {
  const similarity = computeSimilarity(first.words, second.words);
  if (first.hasCodedOptions || second.hasCodedOptions) {
    return similarity >= MIN_STEM_SIMILARITY.codedOptions;
  }
  const sharedOptions = first.options.filter(option =>
    second.options.includes(option),
  );
  return (
    sharedOptions.length >= MIN_SHARED_OPTION_COUNT &&
    similarity >= MIN_STEM_SIMILARITY.otherOptions
  );
}

function isRewording(first: Description, second: Description): boolean {
  return (
    first.key === second.key &&
    first.numbers === second.numbers &&
    (isSameCalculation(first, second) || hasSameChoice(first, second))
  );
}

/** Whether `whole` asks `part` as one of its parts. */
function isEmbedded(part: Description, whole: Description): boolean {
  return whole.stem.includes(part.stem) && whole.key.includes(part.key);
}

function isDuplicate(first: Description, second: Description): boolean {
  return (
    first.context === second.context &&
    (first.stem === second.stem ||
      isRewording(first, second) ||
      isEmbedded(first, second) ||
      isEmbedded(second, first))
  );
}

/** Keeps the items that repeat neither one of `pooledItems` nor an earlier item. */
export function removeDuplicates(items: Item[], pooledItems: Item[]): Item[] {
  const known = pooledItems.map(describeItem);
  return items.filter(item => {
    const description = describeItem(item);
    const isNew = !known.some(other => isDuplicate(other, description));
    known.push(description);
    return isNew;
  });
}
