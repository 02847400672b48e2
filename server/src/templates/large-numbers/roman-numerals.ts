import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseNumberGrid, getGridErrorSigns } from '../choices.js';
import {
  dispatchByDifficulty,
  type Choices,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const ROMAN_PLACES = [
  ['', 'M', 'MM', 'MMM'],
  ['', 'C', 'CC', 'CCC', 'CD', 'D', 'DC', 'DCC', 'DCCC', 'CM'],
  ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'],
  ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'],
];

/** @param value From 1 to 3999. */
export function formatRoman(value: number): string {
  const digits = String(value).padStart(ROMAN_PLACES.length, '0');
  return ROMAN_PLACES.map(
    (symbols, index) => symbols[Number(digits[index])],
  ).join('');
}

/** 1946 gives 1000, 900, 40 and 6. */
function listPlaceValues(value: number): number[] {
  return [1000, 100, 10, 1]
    .map(placeValue => (Math.floor(value / placeValue) % 10) * placeValue)
    .filter(part => part > 0);
}

export function explainRoman(value: number): string {
  return `${formatRoman(value)} is ${listPlaceValues(value).map(formatRoman).join(' + ')} = ${value}.`;
}

/** The errors, in units of its place value, that a reader makes in the numeral for `digit`. */
function listDigitErrors(
  digit: number,
  placeValue: number,
): Distractor<number>[] {
  const formatDigit = (count: number) => formatRoman(count * placeValue);
  const [numeral, one, five, ten] = [
    formatDigit(digit),
    formatDigit(1),
    formatDigit(5),
    formatDigit(10),
  ];
  const repeatCount = digit % 5;
  const errorsByCondition: [boolean, ...Distractor<number>][] = [
    [
      repeatCount === 4,
      2,
      `In ${numeral}, the smaller symbol comes first, so it is subtracted.`,
    ],
    [repeatCount === 4, 1, `That skips the ${one} of ${numeral}.`],
    [
      digit > 5 && digit < 9,
      -2 * repeatCount,
      `In ${numeral}, the larger symbol comes first, so the rest is added.`,
    ],
    [
      repeatCount === 2 || repeatCount === 3,
      -1,
      `Each ${one} of ${numeral} counts, and there are ${repeatCount}.`,
    ],
    [
      digit >= 4 && digit < 9,
      5,
      `${five} stands for ${5 * placeValue}, not for ${10 * placeValue}.`,
    ],
    [
      digit >= 5 && digit < 9,
      -4,
      `${five} stands for ${5 * placeValue}, not for ${placeValue}.`,
    ],
    [
      digit === 9,
      -5,
      `${ten} stands for ${10 * placeValue}, not for ${5 * placeValue}.`,
    ],
  ];
  return errorsByCondition.flatMap(([isPossible, ...error]) =>
    isPossible ? [error] : [],
  );
}

/** The errors in reading the digit at `placeValue` of the numeral for `value`. */
function listMisreadings(
  value: number,
  placeValue: number,
): Distractor<number>[] {
  return listDigitErrors(Math.floor(value / placeValue) % 10, placeValue).map(
    ([error, mistake]) => [error * placeValue, mistake],
  );
}

/** `listMisreadings` for an `operand` that is added with `sign`. Each mistake names it, because both operands may have the same symbol. */
function listOperandMisreadings(
  operand: number,
  placeValue: number,
  sign: number,
): Distractor<number>[] {
  return listMisreadings(operand, placeValue).map(([error, mistake]) => [
    sign * error,
    `That misreads ${formatRoman(operand)}. ${mistake}`,
  ]);
}

/** Misreads the tens, the ones or both, so that the key is not the consensus of the options' digits. */
function chooseMisreadings(
  context: TemplateContext,
  key: number,
  listErrors: (placeValue: number) => Distractor<number>[],
  format: (value: number) => string,
): Choices | null {
  const pickError = (placeValue: number, sign: number) => {
    const errors = listErrors(placeValue).filter(
      ([error]) => Math.sign(error) === sign,
    );
    const [picked] = pickSeveral(errors, 1, context.random);
    return picked && { right: 0, wrong: picked[0], mistake: picked[1] };
  };
  const [tensSign, onesSign] = getGridErrorSigns(context);
  const [tens, ones] = [pickError(10, tensSign), pickError(1, onesSign)];
  return tens && ones
    ? chooseNumberGrid(
        context,
        tens,
        ones,
        (first, second) => key + first + second,
        { format },
      )
    : null;
}

// A clock tower bears the year MCMXLVI. Which year is that?
function askForYear(context: TemplateContext): Draft {
  const { random } = context;
  const year = pickInteger(1810, 1969, random);
  return {
    stem: `The year in which ${pickOne(['a clock tower', 'a railway station', 'a town hall', 'a college'], random)} was built is carved on it as ${formatRoman(year)}. Which year is that?`,
    choices: chooseMisreadings(
      context,
      year,
      placeValue => listMisreadings(year, placeValue),
      String,
    ),
    steps: [
      `Split the numeral by place: ${listPlaceValues(year).map(formatRoman).join(', ')}.`,
      `${listPlaceValues(year).join(' + ')} = **${year}**.`,
    ],
  };
}

// What is CDXLIV − XCVI?
function askForDifference(context: TemplateContext): Draft {
  const { random } = context;
  const [larger, smaller] = [
    pickInteger(340, 999, random),
    pickInteger(41, 199, random),
  ];
  const key = larger - smaller;
  return {
    stem: `What is ${formatRoman(larger)} − ${formatRoman(smaller)}, in Roman numerals?`,
    choices: chooseMisreadings(
      context,
      key,
      placeValue => [
        ...listOperandMisreadings(larger, placeValue, 1),
        ...listOperandMisreadings(smaller, placeValue, -1),
      ],
      formatRoman,
    ),
    steps: [
      `${formatRoman(larger)} is ${larger}, and ${formatRoman(smaller)} is ${smaller}.`,
      `${larger} − ${smaller} = ${key}, which is **${formatRoman(key)}**.`,
    ],
  };
}

export const romanNumerals: Template = {
  id: 'roman-numerals',
  format: 'direct',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-6-large-numbers': 'roman-numerals',
    'math-8-1-3': 'roman-numerals',
  },
  ...dispatchByDifficulty({ easy: askForYear, medium: askForDifference }),
};
