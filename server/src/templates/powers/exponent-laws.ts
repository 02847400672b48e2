import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatOperand, formatPower } from '../expressions.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

function pickPowers({ random }: TemplateContext) {
  return {
    base: pickOne([2, 3, 5, 7], random),
    first: pickInteger(3, 6, random),
    second: pickInteger(2, 5, random),
    third: pickInteger(2, 7, random),
  };
}

// 3⁵ × 3⁴ ÷ 3² is which power of 3? In Class 8, the divisor has a negative exponent.
function askForExponent(context: TemplateContext): Draft {
  const { base, first, second, third } = pickPowers(context);
  const divisor = context.classLevel === 8 ? -third : Math.min(third, first);
  const key = first + second - divisor;
  return {
    stem: `${formatPower(base, first)} × ${formatPower(base, second)} ÷ ${formatPower(base, divisor)} = ${base}ⁿ. What is **n**?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          first * second - divisor,
          'When powers of one base are multiplied, the exponents are added, not multiplied.',
        ],
        [
          first + second + divisor,
          `Dividing subtracts the exponent ${formatNumber(divisor)}; it does not add it.`,
        ],
        [
          (first + second) / divisor,
          'When powers of one base are divided, the exponents are subtracted, not divided.',
        ],
        [first - second - divisor, 'Multiplying adds the exponents.'],
        [first + second, 'The division has still to be done.'],
        [
          first * second + divisor,
          'Add the exponents to multiply, and subtract them to divide.',
        ],
        [first - divisor, `That leaves out ${formatPower(base, second)}.`],
        [second - divisor, `That leaves out ${formatPower(base, first)}.`],
        [
          divisor - first - second,
          "Subtract the divisor's exponent from the sum, not the sum from it.",
        ],
      ],
      {
        isPlausible: value =>
          Number.isInteger(value) && (context.classLevel === 8 || value >= 0),
        explainNearMiss: value =>
          `Multiplying back by ${formatPower(base, divisor)} gives ${formatPower(base, value + divisor)}, not ${formatPower(base, first + second)}.`,
      },
    ),
    steps: [
      'Multiplying adds the exponents, and dividing subtracts them.',
      `n = ${first} + ${second} − ${formatOperand(divisor)} = **${key}**.`,
    ],
  };
}

// 9⁴ × 3ⁿ = (3³)⁵. What is n?
function askAcrossBases(context: TemplateContext): Draft {
  const { base, first, second, third } = pickPowers(context);
  const key = first * third - 2 * second;
  return {
    stem: `${formatPower(base ** 2, second)} × ${base}ⁿ = ${formatPower(`(${formatPower(base, first)})`, third)}. What is **n**?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          first * third - second,
          `${base ** 2} is ${formatPower(base, 2)}, so its exponent counts twice.`,
        ],
        [
          first + third - 2 * second,
          'In a power of a power, the exponents are multiplied, not added.',
        ],
        [
          first * third + 2 * second,
          `The exponent ${2 * second} is subtracted from the right side, not added.`,
        ],
        [
          (first * third) / (2 * second),
          'The exponents on the left are added, so subtract to find n.',
        ],
        [
          first * third,
          `That is the exponent of the right side, and ${formatPower(base ** 2, second)} has still to be divided out.`,
        ],
        [
          first * third - second - 2,
          `${formatPower(base ** 2, second)} is a power of a power, so its exponents 2 and ${second} are multiplied, not added.`,
        ],
        [
          first + third - second,
          `Write both sides as powers of ${base} first, multiplying the exponents of a power of a power.`,
        ],
        [
          first * third - 4 * second,
          `${base ** 2} is ${formatPower(base, 2)}, so double its exponent only once.`,
        ],
      ],
      {
        explainNearMiss: value =>
          `That makes the left side ${formatPower(base, value + 2 * second)}.`,
      },
    ),
    steps: [
      `${formatPower(base ** 2, second)} = ${formatPower(base, 2 * second)}, and the right side is ${formatPower(base, first * third)}.`,
      `So ${2 * second} + n = ${first * third}, and n = **${key}**.`,
    ],
  };
}

export const exponentLaws: Template = {
  id: 'exponent-laws',
  format: 'direct',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-exponents': 'laws',
    'math-8-1-2': 'laws-exponents',
  },
  ...dispatchByDifficulty({ easy: askForExponent, medium: askAcrossBases }),
};
