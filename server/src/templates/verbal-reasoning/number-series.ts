import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Series {
  terms: number[];
  rule: string;
}

const TERM_COUNT = 7;

function listTerms(
  first: number,
  getNext: (term: number, index: number) => number,
  count = TERM_COUNT,
): number[] {
  const terms = [first];
  while (terms.length < count) {
    terms.push(getNext(getEntry(terms, terms.length - 1), terms.length - 1));
  }
  return terms;
}

// 4, 11, 18, 25, ...
function buildArithmeticSeries(random: Random): Series {
  const gap = pickInteger(4, 15, random);
  return {
    terms: listTerms(pickInteger(2, 40, random), term => term + gap),
    rule: `Each term is ${gap} more than the one before.`,
  };
}

// 3, 5, 10, 18, 29, ...
function buildGrowingSeries(random: Random): Series {
  const [gap, growth] = [pickInteger(1, 7, random), pickInteger(2, 5, random)];
  return {
    terms: listTerms(
      pickInteger(1, 20, random),
      (term, index) => term + gap + growth * index,
    ),
    rule: `The gaps are ${formatList(listIntegers(0, 2).map(index => gap + growth * index))}, and go on growing by ${growth}.`,
  };
}

// 3, 7, 15, 31, ...
function buildMultiplyingSeries(random: Random): Series {
  const [factor, addend] = [
    pickOne([2, 2, 3], random),
    pickOne([-2, -1, 1, 2, 3, 4], random),
  ];
  return {
    terms: listTerms(
      pickInteger(3, 9, random),
      term => term * factor + addend,
      factor === 2 ? TERM_COUNT : 5,
    ),
    rule: `Each term is multiplied by ${factor}, and then ${Math.abs(addend)} is ${addend > 0 ? 'added' : 'taken away'}.`,
  };
}

// 5, 60, 9, 54, 13, 48, ...
function buildInterleavedSeries(random: Random): Series {
  const [rise, fall] = [pickInteger(3, 9, random), pickInteger(3, 9, random)];
  const rising = listTerms(pickInteger(2, 15, random), term => term + rise, 4);
  const falling = listTerms(
    pickInteger(50, 90, random),
    term => term - fall,
    4,
  );
  return {
    terms: rising.flatMap((term, index) => [term, getEntry(falling, index)]),
    rule: `Two series take turns: one rises by ${rise} from ${getEntry(rising, 0)}, and the other falls by ${fall} from ${getEntry(falling, 0)}.`,
  };
}

// 9, 28, 65, 126, ...
function buildCubeSeries(random: Random): Series {
  const [start, addend] = [
    pickInteger(2, 5, random),
    pickOne([-3, -2, -1, 1, 2, 3, 4, 5], random),
  ];
  return {
    terms: listIntegers(start, start + TERM_COUNT - 1).map(
      base => base ** 3 + addend,
    ),
    rule: `The terms are the cubes of ${start}, ${start + 1}, ${start + 2} and so on, each ${addend > 0 ? 'plus' : 'minus'} ${Math.abs(addend)}.`,
  };
}

/** Classes 6, 7 and 8 start at the first, second and third entry, and each difficulty moves one further. */
const SERIES_BUILDERS = [
  buildArithmeticSeries,
  buildGrowingSeries,
  buildMultiplyingSeries,
  buildInterleavedSeries,
  buildCubeSeries,
];

function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const { terms, rule } = getEntry(
    SERIES_BUILDERS,
    classLevel - 6 + ALL_DIFFICULTIES.indexOf(difficulty),
  )(random);
  const missingIndex =
    terms.length - pickOne(terms.length < TERM_COUNT ? [1] : [1, 2], random);
  const [older, previous, key] = [
    getEntry(terms, missingIndex - 2),
    getEntry(terms, missingIndex - 1),
    getEntry(terms, missingIndex),
  ];
  const distractors: Distractor<number>[] = [
    [
      2 * previous - older,
      `That repeats the gap between ${older} and ${previous}, but the gaps change.`,
    ],
    [
      previous + older,
      `That adds ${older} and ${previous}. Test a rule on every term before you use it.`,
    ],
    [
      2 * previous,
      `That only doubles ${previous}. Test a rule on every term before you use it.`,
    ],
    ...[-10, 10].map(
      offset =>
        [
          key + offset,
          'That has the right units digit, but a slip in carrying the tens.',
        ] as const,
    ),
    ...[-2, -1, 1, 2].map(
      offset =>
        [
          key + offset,
          `That misjudges the step by ${Math.abs(offset)}. Write the gaps under the terms.`,
        ] as const,
    ),
  ];
  return {
    stem: `Find the missing term.\n\n${terms.map((term, index) => (index === missingIndex ? '_____' : String(term))).join(', ')}`,
    choices: chooseNumbers(context, key, distractors),
    steps: [rule, `So the missing term is **${formatNumber(key)}**.`],
  };
}

export const numberSeries: Template = {
  id: 'number-series',
  format: 'fill_in_blank',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-series': 'missing-terms',
    'reasoning-7-series': 'multiply-add',
    'reasoning-8-series': 'series-near',
  },
  buildDraft,
};
