import { getEntry } from '../../get-entry.js';
import {
  pickInteger,
  pickOne,
  pickSeveral,
  shuffleArray,
} from '../../random.js';
import { chooseNumbers, isPositiveInteger } from '../choices.js';
import { formatList, formatNumber, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const OPERATIONS = {
  '+': (first: number, second: number) => first + second,
  '−': (first: number, second: number) => first - second,
  '×': (first: number, second: number) => first * second,
  '÷': (first: number, second: number) => first / second,
};

type Sign = keyof typeof OPERATIONS;

const SIGNS = Object.keys(OPERATIONS) as Sign[];
const SIGN_COUNTS = { easy: 2, medium: 3, hard: 4 };

function evaluateFromLeft(numbers: number[], signs: Sign[]): number {
  return signs.reduce(
    (value, sign, index) =>
      OPERATIONS[sign](value, getEntry(numbers, index + 1)),
    getEntry(numbers, 0),
  );
}

/** Does the multiplications and divisions, and returns the signed terms that remain. */
function listTerms(numbers: number[], signs: Sign[]): number[] {
  return signs.reduce(
    (terms, sign, index) => {
      const number = getEntry(numbers, index + 1);
      return sign === '+' || sign === '−'
        ? [...terms, OPERATIONS[sign](0, number)]
        : terms.with(
            -1,
            OPERATIONS[sign](getEntry(terms, terms.length - 1), number),
          );
    },
    numbers.slice(0, 1),
  );
}

function evaluateExpression(numbers: number[], signs: Sign[]): number {
  return sumNumbers(listTerms(numbers, signs));
}

function formatExpression(numbers: number[], signs: Sign[]): string {
  return numbers
    .map((number, index) => `${number} ${signs[index] ?? ''}`)
    .join(' ')
    .trim();
}

// If + means × and × means −, what is 6 + 4 × 9?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const signs = pickSeveral(SIGNS, SIGN_COUNTS[difficulty], random);
  const disguises = shuffleArray(SIGNS, random).slice(0, signs.length);
  const numbers = [
    pickInteger(2, 9, random) * pickOne([2, 3, 4], random),
    ...signs.map(() => pickInteger(2, 9, random)),
  ];
  const terms = listTerms(numbers, signs);
  if (
    signs.some((sign, index) => sign === disguises[index]) ||
    !terms.every(Number.isInteger)
  ) {
    return null;
  }
  const key = evaluateExpression(numbers, signs);
  const distractors: Distractor<number>[] = [
    [
      evaluateExpression(numbers, disguises),
      'That uses the signs as they are printed, without changing them.',
    ],
    [
      evaluateFromLeft(numbers, signs),
      'That works from left to right, but × and ÷ come before + and −.',
    ],
    ...signs.flatMap((sign, index) =>
      SIGNS.filter(other => other !== sign).map((other): Distractor<number> => [
        evaluateExpression(numbers, signs.with(index, other)),
        `That does ${other} where the question has ${getEntry(disguises, index)}, which here means ${sign}.`,
      ]),
    ),
  ];
  // No-break spaces keep each sign on one line with its meaning.
  const meanings = signs.map(
    (sign, index) =>
      `‘${getEntry(disguises, index)}’\u00A0means\u00A0‘${sign}’`,
  );

  return {
    stem: `If ${formatList(meanings.sort())}, what is the value of this expression?\n\n**${formatExpression(numbers, disguises)}**`,
    choices: chooseNumbers(context, key, distractors, {
      isPlausible: value => isPositiveInteger(value) && value < 300,
    }),
    steps: [
      `With the real signs, it is ${formatExpression(numbers, signs)}.`,
      `Do × and ÷ first, and then + and −, to get **${formatNumber(key)}**.`,
    ],
  };
}

export const swappedSigns: Template = {
  id: 'swapped-signs',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-coding': 'swapped-mathematical',
    'reasoning-7-coding': 'interchanging-signs',
    'reasoning-8-coding': 'defined-operations',
  },
  buildDraft,
};
