import { pickInteger, shuffleArray, type Random } from '../random.js';

export interface BalancedOptions {
  options: string[];
  correctIndex: number;
}

interface OptionPart {
  right: string;
  wrong: string;
}

export const MATCHING_ROW_LABELS = ['P', 'Q', 'R', 'S'] as const;

/** The three ways to make a part wrong in exactly two of the three distractors. */
const WRONG_PATTERNS = [
  [false, true, true, false],
  [false, true, false, true],
  [false, false, true, true],
];

function assembleOptions(
  parts: OptionPart[],
  patternIndexes: number[],
  random: Random,
): BalancedOptions {
  const order = shuffleArray([0, 1, 2, 3], random);
  // After a comma, "50" and "1,100" would read as one number.
  const separator = parts.some(({ right, wrong }) =>
    (right + wrong).includes(','),
  )
    ? '; '
    : ', ';
  const options = order.map(optionIndex =>
    parts
      .map(({ right, wrong }, partIndex) =>
        WRONG_PATTERNS[patternIndexes[partIndex] ?? 0]?.[optionIndex]
          ? wrong
          : right,
      )
      .join(separator),
  );
  return { options, correctIndex: order.indexOf(0) };
}

/**
 * Builds four lists from two or more parts. Each part is right in
 * two options and wrong in two, so comparing the options says nothing about the key.
 */
export function buildListOptions(
  parts: OptionPart[],
  random: Random,
): BalancedOptions {
  const patternIndexes = parts.map((_, index) => index % WRONG_PATTERNS.length);
  return assembleOptions(parts, shuffleArray(patternIndexes, random), random);
}

/** Builds options such as "T, F, T" for a row of claims. */
export function buildTruthOptions(
  truths: boolean[],
  random: Random,
): BalancedOptions {
  return buildListOptions(
    truths.map(isTrue =>
      isTrue ? { right: 'T', wrong: 'F' } : { right: 'F', wrong: 'T' },
    ),
    random,
  );
}

/**
 * Builds options such as "P-3, Q-1, R-4, S-2". The rows form two pairs, and each
 * pair's numbers are swapped in two of the options.
 * @param matchedNumbers The number, 1 to 4, that each of the rows P to S matches.
 */
export function buildMatchingOptions(
  matchedNumbers: number[],
  random: Random,
): BalancedOptions {
  // XOR with 1, 2 or 3 gives the three ways to divide four rows into pairs.
  const coupling = pickInteger(1, 3, random);
  const parts = MATCHING_ROW_LABELS.map((label, row) => ({
    right: `${label}-${String(matchedNumbers[row])}`,
    wrong: `${label}-${String(matchedNumbers[row ^ coupling])}`,
  }));
  const patternIndexes = parts.map((_, row) =>
    row === 0 || row === coupling ? 0 : 1,
  );
  return assembleOptions(parts, patternIndexes, random);
}
