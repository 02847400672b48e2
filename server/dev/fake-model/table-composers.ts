import { shuffleArray, type Random } from '../../src/random.js';
import { buildQuestion } from './build-question.js';
import type { WrittenQuestion } from './inputs.js';
import type { Pair, PairTable } from './sources.js';
import { formatTable } from './text.js';
import type { Wording } from './wording.js';

const ROW_LABELS = ['P', 'Q', 'R', 'S'];

function swapEntries(values: number[], first: number, second: number) {
  return values
    .with(first, Number(values[second]))
    .with(second, Number(values[first]));
}

function formatPairing(rowNumbers: number[]): string {
  return rowNumbers
    .map((rowNumber, index) => `${String(ROW_LABELS[index])}-${rowNumber}`)
    .join(', ');
}

export function composeMatching(
  table: PairTable,
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const pairs = shuffleArray(table.pairs, random).slice(0, ROW_LABELS.length);
  const leftCells = pairs.map(([left]) => left);
  const rightCells = shuffleArray(pairs, random).map(([, right]) => right);
  const rowNumbers = pairs.map(([, right]) => rightCells.indexOf(right) + 1);
  const rows = leftCells.map((left, index) => [
    `${String(ROW_LABELS[index])}. ${left}`,
    `${index + 1}. ${String(rightCells[index])}`,
  ]);
  const lastIndex = pairs.length - 1;
  const firstSwap = swapEntries(rowNumbers, 0, 1);
  const [[firstLeft, firstRight], [secondLeft, secondRight]] = pairs as [
    Pair,
    Pair,
  ];
  return buildQuestion({
    format: 'matching',
    stem: `${wording.askMatching(firstLeft, secondLeft)}\n\n${formatTable(table.header, rows)}`,
    answer: formatPairing(rowNumbers),
    distractors: [
      firstSwap,
      swapEntries(rowNumbers, lastIndex - 1, lastIndex),
      swapEntries(firstSwap, lastIndex - 1, lastIndex),
    ].map(formatPairing),
    steps: pairs.map(
      (pair, index) =>
        `**${String(ROW_LABELS[index])}-${String(rowNumbers[index])}:** ${wording.describePair(...pair)}`,
    ),
    commonMistakes: [
      wording.describeWrongPair(secondRight, secondLeft, firstLeft),
      wording.describeWrongPair(firstRight, firstLeft, secondLeft),
    ],
  });
}

/** `table` must have at least four pairs. */
export function composeLookup(
  table: PairTable,
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const [[left, right], ...otherPairs] = shuffleArray(table.pairs, random) as [
    Pair,
    ...Pair[],
  ];
  return buildQuestion({
    format: 'data_table',
    stem: `${wording.askLookup(left)}\n\n${formatTable(table.header, [[left, '?']])}`,
    answer: right,
    distractors: otherPairs.map(([, otherRight]) => otherRight),
    steps: [
      wording.recallTable(table.heading),
      wording.describePair(left, right),
    ],
    commonMistakes: otherPairs
      .slice(0, 3)
      .map(([otherLeft, otherRight]) =>
        wording.describeWrongPair(otherRight, otherLeft, left),
      ),
  });
}
