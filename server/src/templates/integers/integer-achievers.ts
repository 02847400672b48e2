import { pickInteger, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { buildNumberPart } from '../numeric-parts.js';

function pickOperands(random: Random) {
  return {
    first: pickInteger(11, 30, random),
    second: pickInteger(2, 9, random),
    third: pickInteger(2, 9, random),
  };
}

const buildNegativeSum: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${first}) + (−${second})`,
    `−(${first} + ${second})`,
    -first - second,
    [first + second, 'The sum of two negative numbers is negative.'],
  );
};

const buildDoubleNegative: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${first}) − (−${second})`,
    `−${first} + ${second}`,
    second - first,
    [
      -first - second,
      `Subtracting −${second} is the same as adding ${second}.`,
    ],
  );
};

const buildMixedDifference: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  return buildNumberPart(
    `The value of ${second} − (−${first})`,
    `${second} + ${first}`,
    first + second,
    [-first - second, `Subtracting −${first} is the same as adding ${first}.`],
  );
};

const buildRemovedBracket: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of ${first + 10} − (${second + third} − ${third})`,
    `${first + 10} − ${second}`,
    first + 10 - second,
    [
      first + 10 - second - 2 * third,
      'A minus sign before a bracket changes the sign of every term inside it.',
    ],
  );
};

const buildDistribution: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of ${second} × (${first} − ${third})`,
    `${second} × ${first - third}`,
    second * (first - third),
    [second * first - third, `${second} multiplies both terms of the bracket.`],
  );
};

const buildPrecedence: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of ${first} + ${second} × ${third}`,
    `${first} + ${second * third}`,
    first + second * third,
    [(first + second) * third, 'Multiply before you add.'],
  );
};

const buildDivisionFirst: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of ${first * second} − ${second * third} ÷ ${second}`,
    `${first * second} − ${third}`,
    first * second - third,
    [first - third, 'Divide before you subtract.'],
  );
};

const buildTripleProduct: PartBuilder = ({ random }) => {
  const { second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${second}) × (−${third}) × (−2)`,
    `${second * third} × (−2)`,
    -2 * second * third,
    [2 * second * third, 'A product of three negative numbers is negative.'],
  );
};

const buildNegativeQuotient: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${first * second}) ÷ (−${second})`,
    `${first * second} ÷ ${second}`,
    first,
    [-first, 'The quotient of two negative numbers is positive.'],
  );
};

const buildNegativeDistribution: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${second}) × (${third} − ${first})`,
    `(−${second}) × (−${first - third})`,
    second * (first - third),
    [-second * (first + third), `(−${second}) × (−${first}) is positive.`],
  );
};

const buildSubtractedProduct: PartBuilder = ({ random }) => {
  const { first, second, third } = pickOperands(random);
  return buildNumberPart(
    `The value of (−${first}) − ${second} × (−${third})`,
    `−${first} + ${second * third}`,
    second * third - first,
    [(first + second) * third, 'Multiply before you subtract.'],
  );
};

const buildCrossingZero: PartBuilder = ({ random }) => {
  const { first, second } = pickOperands(random);
  return buildNumberPart(
    `The value of ${second} − ${first}`,
    `−(${first} − ${second})`,
    second - first,
    [
      first - second,
      'Taking a larger number from a smaller one goes below zero.',
    ],
  );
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
