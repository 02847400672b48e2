import { pickInteger, pickOne, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

function pickOperands(random: Random) {
  return {
    first: pickInteger(11, 30, random),
    second: pickInteger(2, 9, random),
    third: pickInteger(2, 9, random),
  };
}

const buildNegativeSum: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  const right = formatNumber(-first - second);
  return {
    subject: `The value of (−${first}) + (−${second})`,
    right,
    wrong: formatNumber(first + second),
    working: `−(${first} + ${second}) = ${right}.`,
    mistake: 'The sum of two negative numbers is negative.',
  };
};

const buildDoubleNegative: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  const right = formatNumber(second - first);
  return {
    subject: `The value of (−${first}) − (−${second})`,
    right,
    wrong: formatNumber(-first - second),
    working: `−${first} + ${second} = ${right}.`,
    mistake: `Subtracting −${second} is the same as adding ${second}.`,
  };
};

const buildMixedDifference: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  const right = formatNumber(first + second);
  return {
    subject: `The value of ${second} − (−${first})`,
    right,
    wrong: formatNumber(-first - second),
    working: `${second} + ${first} = ${right}.`,
    mistake: `Subtracting −${first} is the same as adding ${first}.`,
  };
};

const buildRemovedBracket: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const sign = pickOne([-1, 1], random);
  const bracket = second + third + sign * third;
  const right = formatNumber(first + 20 - bracket);
  return {
    subject: `The value of ${first + 20} − (${second + third} ${sign > 0 ? '+' : '−'} ${third})`,
    right,
    wrong: formatNumber(first + 20 - bracket + 2 * sign * third),
    working: `${first + 20} − ${bracket} = ${right}.`,
    mistake:
      'A minus sign before a bracket changes the sign of every term inside it.',
  };
};

const buildDistribution: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const right = formatNumber(second * (first - third));
  return {
    subject: `The value of ${second} × (${first} − ${third})`,
    right,
    wrong: formatNumber(second * first - third),
    working: `${second} × ${first - third} = ${right}.`,
    mistake: `${second} multiplies both terms of the bracket.`,
  };
};

const buildPrecedence: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const right = formatNumber(first + second * third);
  return {
    subject: `The value of ${first} + ${second} × ${third}`,
    right,
    wrong: formatNumber((first + second) * third),
    working: `${first} + ${second * third} = ${right}.`,
    mistake: 'Multiply before you add.',
  };
};

const buildDivisionFirst: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const right = formatNumber(first * second - third);
  return {
    subject: `The value of ${first * second} − ${second * third} ÷ ${second}`,
    right,
    wrong: formatNumber(first - third),
    working: `${first * second} − ${third} = ${right}.`,
    mistake: 'Divide before you subtract.',
  };
};

const buildTripleProduct: PartBuilder = ({ random }) => {
  const { second, third } = pickOperands(random);
  const right = formatNumber(-2 * second * third);
  return {
    subject: `The value of (−${second}) × (−${third}) × (−2)`,
    right,
    wrong: formatNumber(2 * second * third),
    working: `${second * third} × (−2) = ${right}.`,
    mistake: 'A product of three negative numbers is negative.',
  };
};

const buildNegativeQuotient: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  const right = formatNumber(first);
  return {
    subject: `The value of (−${first * second}) ÷ (−${second})`,
    right,
    wrong: formatNumber(-first),
    working: `${first * second} ÷ ${second} = ${right}.`,
    mistake: 'The quotient of two negative numbers is positive.',
  };
};

const buildNegativeDistribution: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const right = formatNumber(second * (first - third));
  return {
    subject: `The value of (−${second}) × (${third} − ${first})`,
    right,
    wrong: formatNumber(-second * (first + third)),
    working: `(−${second}) × (−${first - third}) = ${right}.`,
    mistake: `(−${second}) × (−${first}) is positive.`,
  };
};

const buildSubtractedProduct: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  const right = formatNumber(second * third - first);
  return {
    subject: `The value of (−${first}) − ${second} × (−${third})`,
    right,
    wrong: formatNumber((first + second) * third),
    working: `−${first} + ${second * third} = ${right}.`,
    mistake: 'Multiply before you subtract.',
  };
};

const buildCrossingZero: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  const right = formatNumber(second - first);
  return {
    subject: `The value of ${second} − ${first}`,
    right,
    wrong: formatNumber(first - second),
    working: `−(${first} − ${second}) = ${right}.`,
    mistake: 'Taking a larger number from a smaller one goes below zero.',
  };
};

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
