import {
  buildMatchingOptions,
  MATCHING_ROW_LABELS,
} from '../../src/questions/balanced-options.js';
import { getCorrectOption } from '../../src/questions/item.js';
import { shuffleArray, type Random } from '../../src/random.js';
import { buildQuestion } from './build-question.js';
import type { WrittenQuestion } from './inputs.js';
import type { Fact, Pair, PairTable } from './sources.js';
import { BLANK, formatTable } from './text.js';
import type { Wording } from './wording.js';

/** `table` must have at least four pairs. */
export function composeMatching(
  table: PairTable,
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const pairs = shuffleArray(table.pairs, random).slice(
    0,
    MATCHING_ROW_LABELS.length,
  );
  const leftCells = pairs.map(([left]) => left);
  const rightCells = shuffleArray(pairs, random).map(([, right]) => right);
  const rowNumbers = pairs.map(([, right]) => rightCells.indexOf(right) + 1);
  const rows = leftCells.map((left, index) => [
    `${String(MATCHING_ROW_LABELS[index])}. ${left}`,
    `${index + 1}. ${String(rightCells[index])}`,
  ]);
  const choices = buildMatchingOptions(rowNumbers, random);
  const [[firstLeft, firstRight], [secondLeft, secondRight]] = pairs as [
    Pair,
    Pair,
  ];
  return buildQuestion({
    format: 'matching',
    stem: `${wording.askMatching(firstLeft, secondLeft)}\n\n${formatTable(table.header, rows)}`,
    answer: getCorrectOption(choices),
    distractors: choices.options.toSpliced(choices.correctIndex, 1),
    steps: pairs.map(
      (pair, index) =>
        `**${String(MATCHING_ROW_LABELS[index])}-${String(rowNumbers[index])}:** ${wording.describePair(...pair)}`,
    ),
    commonMistakes: [
      wording.describeWrongPair(secondRight, secondLeft, firstLeft),
      wording.describeWrongPair(firstRight, firstLeft, secondLeft),
    ],
  });
}

/** Writes one question for each pair. `table` must have at least four pairs. */
export function composeLookups(
  table: PairTable,
  wording: Wording,
): WrittenQuestion[] {
  return table.pairs.map(([left, right], index) => {
    const otherPairs = table.pairs.toSpliced(index, 1);
    return buildQuestion({
      format: 'data_table',
      stem: `${wording.askLookup(left)}\n\n${formatTable(table.header, [[left, '?']])}`,
      answer: right,
      distractors: otherPairs.map(([, otherRight]) => otherRight),
      steps: [
        wording.recallTable(table.heading),
        wording.describePair(left, right),
      ],
      commonMistakes: otherPairs.map(([otherLeft, otherRight]) =>
        wording.describeWrongPair(otherRight, otherLeft, left),
      ),
    });
  });
}

/** Turns each pair into a claim, for use as a statement. */
export function listPairFacts(table: PairTable, wording: Wording): Fact[] {
  return table.pairs.map(([left, right], index) => ({
    question: `${left} (${table.header[1]}): ${BLANK}`,
    answer: right,
    explanation: wording.describePair(left, right),
    distractors: table.pairs
      .toSpliced(index, 1)
      .map(([otherLeft, otherRight]) => ({
        option: otherRight,
        mistake: wording.describeWrongPair(otherRight, otherLeft, left),
      })),
  }));
}
