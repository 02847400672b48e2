import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

const buildSquareNearHundred: PartBuilder = ({ random }) => {
  const offset = pickInteger(2, 9, random);
  const right = formatNumber((100 + offset) ** 2);
  return {
    subject: `The value of ${100 + offset}²`,
    right,
    wrong: formatNumber(10_000 + offset ** 2),
    working: `10,000 + ${formatNumber(200 * offset)} + ${offset ** 2} = ${right}.`,
    mistake: '(a + b)² has the middle term 2ab.',
  };
};

const buildProductNearRound: PartBuilder = ({ random }) => {
  const [round, offset] = [
    10 * pickInteger(4, 9, random),
    pickInteger(2, 6, random),
  ];
  const right = formatNumber(round ** 2 - offset ** 2);
  return {
    subject: `The value of ${round + offset} × ${round - offset}`,
    right,
    wrong: formatNumber(round ** 2 + offset ** 2),
    working: `${round}² − ${offset}² = ${right}.`,
    mistake: '(a + b)(a − b) is a² − b², not a² + b².',
  };
};

const buildMiddleCoefficient: PartBuilder = ({ random }) => {
  const [slope, constant] = [
    pickInteger(2, 5, random),
    pickInteger(5, 9, random),
  ];
  const right = formatNumber(2 * slope * constant);
  return {
    subject: `The coefficient of x in (${slope}x + ${constant})²`,
    right,
    wrong: formatNumber(slope * constant),
    working: `2 × ${slope} × ${constant} = ${right}.`,
    mistake: 'The middle term is 2ab, not ab.',
  };
};

const buildTimesNinetyNine: PartBuilder = ({ random }) => {
  const factor = pickInteger(23, 89, random);
  const right = formatNumber(99 * factor);
  return {
    subject: `The value of ${factor} × 99`,
    right,
    wrong: formatNumber(100 * factor - 1),
    working: `${formatNumber(100 * factor)} − ${factor} = ${right}.`,
    mistake: `In ${factor} × (100 − 1), the 1 is multiplied by ${factor} too.`,
  };
};

const buildSquaresQuotient: PartBuilder = ({ random }) => {
  const root = pickInteger(3, 9, random);
  return {
    subject: `The value of (x² − ${root ** 2}) ÷ (x + ${root})`,
    right: `x − ${root}`,
    wrong: `x + ${root}`,
    working: `x² − ${root ** 2} = (x + ${root})(x − ${root}), which leaves x − ${root}.`,
    mistake: 'A difference of squares has one factor with each sign.',
  };
};

const buildMonomialQuotient: PartBuilder = ({ random }) => {
  const [slope, factor] = [
    pickInteger(2, 5, random),
    pickInteger(2, 7, random),
  ];
  return {
    subject: `The value of (${slope * factor}x² + ${factor}x) ÷ (${factor}x)`,
    right: `${slope}x + 1`,
    wrong: `${slope}x + ${factor}`,
    working: `The dividend is ${factor}x(${slope}x + 1), which leaves ${slope}x + 1.`,
    mistake: `${factor}x divided by itself is 1.`,
  };
};

const buildPerfectSquareQuotient: PartBuilder = ({ random }) => {
  const root = pickInteger(2, 9, random);
  return {
    subject: `The value of (x² − ${2 * root}x + ${root ** 2}) ÷ (x − ${root})`,
    right: `x − ${root}`,
    wrong: `x + ${root}`,
    working: `The dividend is (x − ${root})², which leaves x − ${root}.`,
    mistake:
      'A negative middle term comes from (a − b)², whose factors are the same.',
  };
};

const buildTrinomialQuotient: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickInteger(2, 4, random),
    pickInteger(2, 5, random),
  ];
  return {
    subject: `The value of (x² + ${first + second}x + ${first * second}) ÷ (x + ${first})`,
    right: `x + ${second}`,
    wrong: `x + ${first + second}`,
    working: `The dividend is (x + ${first})(x + ${second}), which leaves x + ${second}.`,
    mistake: `${first + second} is the sum of the numbers in both factors.`,
  };
};

export const identityAchievers = [
  ...composeAchievers(
    {
      id: 'identities',
      topicIdsByChapterId: { 'math-8-1-6': 'fast-multiplication' },
    },
    [
      buildSquareNearHundred,
      buildProductNearRound,
      buildMiddleCoefficient,
      buildTimesNinetyNine,
    ],
  ),
  ...composeAchievers(
    {
      id: 'polynomial-quotients',
      topicIdsByChapterId: { 'math-8-factorisation': 'division' },
    },
    [
      buildSquaresQuotient,
      buildMonomialQuotient,
      buildPerfectSquareQuotient,
      buildTrinomialQuotient,
    ],
  ),
];
