import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatPower } from '../expressions.js';
import { formatNumber } from '../numbers.js';

const buildPower: PartBuilder = ({ random }) => {
  const [base, exponent] = pickOne(
    [
      [2, 5],
      [2, 6],
      [3, 4],
      [4, 3],
      [5, 3],
      [6, 3],
    ] as const,
    random,
  );
  const right = formatNumber(base ** exponent);
  return {
    subject: `The value of ${formatPower(base, exponent)}`,
    right,
    wrong: formatNumber(base * exponent),
    working: `${Array.from({ length: exponent }, () => base).join(' × ')} = ${right}.`,
    mistake: 'The exponent counts the factors. It does not multiply the base.',
  };
};

const buildZeroExponent: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickInteger(2, 9, random),
    pickInteger(4, 9, random),
  ];
  const right = formatNumber(1 + second ** 2);
  return {
    subject: `The value of ${formatPower(first, 0)} + ${second}²`,
    right,
    wrong: formatNumber(second ** 2),
    working: `1 + ${second ** 2} = ${right}.`,
    mistake: `${formatPower(first, 0)} is 1, not 0.`,
  };
};

const buildSumOfSquares: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickInteger(3, 5, random),
    pickInteger(6, 8, random),
  ];
  const right = formatNumber(first ** 2 + second ** 2);
  return {
    subject: `The value of ${first}² + ${second}²`,
    right,
    wrong: formatNumber((first + second) ** 2),
    working: `${first ** 2} + ${second ** 2} = ${right}.`,
    mistake: 'The bases of a sum of powers cannot be added.',
  };
};

const buildStandardForm: PartBuilder = ({ random }) => {
  const [tenths, exponent] = [
    10 * pickInteger(1, 9, random) + pickInteger(1, 9, random),
    pickInteger(4, 7, random),
  ];
  return {
    subject: `The exponent n in ${formatNumber(tenths * 10 ** (exponent - 1))} = ${tenths / 10} × 10ⁿ`,
    right: formatNumber(exponent),
    wrong: formatNumber(exponent + 1),
    working: `The point moves ${exponent} places, so n = ${exponent}.`,
    mistake: 'Count the places that the point moves, not the digits.',
  };
};

const buildNegativeExponent: PartBuilder = ({ random }) => {
  const [base, exponent] = [
    pickInteger(3, 6, random),
    pickInteger(2, 3, random),
  ];
  return {
    subject: `The value of ${formatPower(base, -exponent)}`,
    right: `1/${base ** exponent}`,
    wrong: pickOne([`−1/${base ** exponent}`, `−${base ** exponent}`], random),
    working: `1 ÷ ${formatPower(base, exponent)} = 1/${base ** exponent}.`,
    mistake: 'A negative exponent gives a reciprocal, not a negative number.',
  };
};

const buildSquareRoot: PartBuilder = ({ random }) => {
  const tens = pickInteger(2, 9, random);
  const [ones, otherOnes] = pickOne(
    [
      [2, 8],
      [8, 2],
      [3, 7],
      [7, 3],
    ] as const,
    random,
  );
  const [root, other] = [10 * tens + ones, 10 * tens + otherOnes];
  return {
    subject: `The square root of ${root ** 2}`,
    right: formatNumber(root),
    wrong: formatNumber(other),
    working: `${root} × ${root} = ${root ** 2}.`,
    mistake: `${other}² ends in the same digit, but it is ${other ** 2}.`,
  };
};

const buildCubeRoot: PartBuilder = ({ random }) => {
  const root = 10 * pickInteger(1, 3, random) + pickOne([2, 3, 7, 8], random);
  const other = root - (root % 10) + (root ** 3 % 10);
  return {
    subject: `The cube root of ${formatNumber(root ** 3)}`,
    right: formatNumber(root),
    wrong: formatNumber(other),
    working: `${root}³ = ${formatNumber(root ** 3)}.`,
    mistake: `A cube that ends in ${root ** 3 % 10} has a root that ends in ${root % 10}.`,
  };
};

const buildSquareGap: PartBuilder = ({ random }) => {
  const side = pickInteger(11, 40, random);
  const right = formatNumber(2 * side);
  return {
    subject: `The count of whole numbers strictly between ${side}² and ${side + 1}²`,
    right,
    wrong: formatNumber(2 * side + 1),
    working: `The squares differ by ${2 * side + 1}, so ${right} numbers lie between them.`,
    mistake: 'The difference counts one of the squares as well.',
  };
};

const buildSquareDifference: PartBuilder = ({ random }) => {
  const side = pickInteger(21, 45, random);
  const right = formatNumber(2 * side + 1);
  return {
    subject: `The value of ${side + 1}² − ${side}²`,
    right,
    wrong: formatNumber(2 * side - 1),
    working: `${side + 1} + ${side} = ${right}.`,
    mistake: `${2 * side - 1} is the odd number that leads up to ${side}², not on from it.`,
  };
};

export const powerAchievers = [
  ...composeAchievers(
    { id: 'powers', topicIdsByChapterId: { 'math-7-exponents': 'evaluating' } },
    [buildPower, buildZeroExponent, buildSumOfSquares, buildStandardForm],
  ),
  ...composeAchievers(
    {
      id: 'integer-exponents',
      topicIdsByChapterId: { 'math-8-1-2': 'zero-negative' },
    },
    [
      buildNegativeExponent,
      buildZeroExponent,
      buildSumOfSquares,
      buildStandardForm,
      buildPower,
    ],
  ),
  ...composeAchievers(
    { id: 'roots', topicIdsByChapterId: { 'math-8-1-1': 'perfect-squares' } },
    [buildSquareRoot, buildCubeRoot, buildSquareGap, buildSquareDifference],
  ),
];
