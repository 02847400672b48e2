import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

type Calculation = (
  first: number,
  second: number,
  third: number,
) => {
  expression: string;
  rewritten: string;
  right: number;
  wrong: number;
  mistake: string;
};

/** @param calculate Receives a number from 11 to 30, and two from 2 to 9. */
function createPart(calculate: Calculation): PartBuilder {
  return ({ random }) => {
    const { expression, rewritten, right, wrong, mistake } = calculate(
      pickInteger(11, 30, random),
      pickInteger(2, 9, random),
      pickInteger(2, 9, random),
    );
    return {
      subject: `The value of ${expression}`,
      right: formatNumber(right),
      wrong: formatNumber(wrong),
      working: `${rewritten} = ${formatNumber(right)}.`,
      mistake,
    };
  };
}

const buildNegativeSum = createPart((first, second) => ({
  expression: `(−${first}) + (−${second})`,
  rewritten: `−(${first} + ${second})`,
  right: -first - second,
  wrong: first + second,
  mistake: 'The sum of two negative numbers is negative.',
}));

const buildDoubleNegative = createPart((first, second) => ({
  expression: `(−${first}) − (−${second})`,
  rewritten: `−${first} + ${second}`,
  right: second - first,
  wrong: -first - second,
  mistake: `Subtracting −${second} is the same as adding ${second}.`,
}));

const buildMixedDifference = createPart((first, second) => ({
  expression: `${second} − (−${first})`,
  rewritten: `${second} + ${first}`,
  right: first + second,
  wrong: -first - second,
  mistake: `Subtracting −${first} is the same as adding ${first}.`,
}));

const buildRemovedBracket = createPart((first, second, third) => ({
  expression: `${first + 10} − (${second + third} − ${third})`,
  rewritten: `${first + 10} − ${second}`,
  right: first + 10 - second,
  wrong: first + 10 - second - 2 * third,
  mistake:
    'A minus sign before a bracket changes the sign of every term inside it.',
}));

const buildDistribution = createPart((first, second, third) => ({
  expression: `${second} × (${first} − ${third})`,
  rewritten: `${second} × ${first - third}`,
  right: second * (first - third),
  wrong: second * first - third,
  mistake: `${second} multiplies both terms of the bracket.`,
}));

const buildPrecedence = createPart((first, second, third) => ({
  expression: `${first} + ${second} × ${third}`,
  rewritten: `${first} + ${second * third}`,
  right: first + second * third,
  wrong: (first + second) * third,
  mistake: 'Multiply before you add.',
}));

const buildDivisionFirst = createPart((first, second, third) => ({
  expression: `${first * second} − ${second * third} ÷ ${second}`,
  rewritten: `${first * second} − ${third}`,
  right: first * second - third,
  wrong: first - third,
  mistake: 'Divide before you subtract.',
}));

const buildTripleProduct = createPart((_, second, third) => ({
  expression: `(−${second}) × (−${third}) × (−2)`,
  rewritten: `${second * third} × (−2)`,
  right: -2 * second * third,
  wrong: 2 * second * third,
  mistake: 'A product of three negative numbers is negative.',
}));

const buildNegativeQuotient = createPart((first, second) => ({
  expression: `(−${first * second}) ÷ (−${second})`,
  rewritten: `${first * second} ÷ ${second}`,
  right: first,
  wrong: -first,
  mistake: 'The quotient of two negative numbers is positive.',
}));

const buildNegativeDistribution = createPart((first, second, third) => ({
  expression: `(−${second}) × (${third} − ${first})`,
  rewritten: `(−${second}) × (−${first - third})`,
  right: second * (first - third),
  wrong: -second * (first + third),
  mistake: `(−${second}) × (−${first}) is positive.`,
}));

const buildSubtractedProduct = createPart((first, second, third) => ({
  expression: `(−${first}) − ${second} × (−${third})`,
  rewritten: `−${first} + ${second * third}`,
  right: second * third - first,
  wrong: (first + second) * third,
  mistake: 'Multiply before you subtract.',
}));

const buildCrossingZero = createPart((first, second) => ({
  expression: `${second} − ${first}`,
  rewritten: `−(${first} − ${second})`,
  right: second - first,
  wrong: first - second,
  mistake: 'Taking a larger number from a smaller one goes below zero.',
}));

export const integerAchievers = [
  ...composeAchievers(
    {
      id: 'integer-sums',
      topicIdsByChapterId: { 'math-6-1-10': 'adding-subtracting' },
    },
    [
      buildNegativeSum,
      buildDoubleNegative,
      buildMixedDifference,
      buildCrossingZero,
      buildRemovedBracket,
    ],
  ),
  ...composeAchievers(
    {
      id: 'arithmetic-expressions',
      topicIdsByChapterId: { 'math-7-1-2': 'evaluating-expressions' },
    },
    [
      buildRemovedBracket,
      buildDistribution,
      buildPrecedence,
      buildDivisionFirst,
    ],
  ),
  ...composeAchievers(
    {
      id: 'integer-products',
      topicIdsByChapterId: { 'math-7-2-2': 'sign-rules' },
    },
    [
      buildTripleProduct,
      buildNegativeQuotient,
      buildNegativeDistribution,
      buildSubtractedProduct,
      buildNegativeSum,
    ],
  ),
];
