import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber, sumNumbers } from '../numbers.js';
import { explainRoman, formatRoman } from './roman-numerals.js';

const buildMillions: PartBuilder = ({ random }) => {
  const crores = pickInteger(2, 40, random);
  const right = formatNumber(crores * 10);
  return {
    subject: `The number of millions in ${crores} crore`,
    right,
    wrong: formatNumber(crores * 100),
    working: `A crore is 10 million, so there are ${right}.`,
    mistake: 'A crore is 100 lakh, but only 10 million.',
  };
};

const buildThousands: PartBuilder = ({ random }) => {
  const lakhs = pickInteger(2, 40, random);
  const right = formatNumber(lakhs * 100);
  return {
    subject: `The number of thousands in ${lakhs} lakh`,
    right,
    wrong: formatNumber(lakhs * 10),
    working: `A lakh is 100 thousand, so there are ${right}.`,
    mistake: 'A lakh is 100 thousand, not 10 thousand.',
  };
};

const buildRounding: PartBuilder = ({ random }) => {
  const rounded = 1000 * pickInteger(21, 98, random);
  const excess = pickInteger(450, 499, random);
  return {
    subject: `${formatNumber(rounded + excess)} to the nearest thousand`,
    right: formatNumber(rounded),
    wrong: formatNumber(rounded + 1000),
    working: `${excess} is less than 500, so round down to ${formatNumber(rounded)}.`,
    mistake:
      'Round in one step. Rounding to the nearest hundred first can give a different result.',
  };
};

const buildQuickProduct: PartBuilder = ({ random }) => {
  const [factor, partner] = pickOne(
    [
      [25, 4],
      [125, 8],
    ] as const,
    random,
  );
  const count = pickInteger(6, 24, random);
  const product = count * partner * factor;
  return {
    subject: `The value of ${count * partner} × ${factor}`,
    right: formatNumber(product),
    wrong: formatNumber(factor === 25 ? product * 10 : product / 10),
    working: `${count} × ${partner} × ${factor} = ${count} × ${formatNumber(partner * factor)} = ${formatNumber(product)}.`,
    mistake: `${partner} × ${factor} is ${formatNumber(partner * factor)}: count its zeros.`,
  };
};

const buildRoman: PartBuilder = ({ random }) => {
  const value =
    100 * pickInteger(1, 8, random) +
    pickOne([60, 70], random) +
    pickInteger(1, 9, random);
  return {
    subject: `The Roman numeral ${formatRoman(value)}`,
    right: formatNumber(value),
    wrong: formatNumber(value - 20),
    working: explainRoman(value),
    mistake: 'An X after an L is added, not subtracted.',
  };
};

const buildSexagesimal: PartBuilder = ({ random }) => {
  const [sixties, ones] = [
    pickInteger(2, 9, random),
    pickInteger(11, 59, random),
  ];
  const right = formatNumber(sixties * 60 + ones);
  return {
    subject: `The base-60 number with the digits ${sixties} and then ${ones}`,
    right,
    wrong: formatNumber(sixties * 100 + ones),
    working: `${sixties} × 60 + ${ones} = ${right}.`,
    mistake:
      'In base 60, the second place from the right is worth 60, not 100.',
  };
};

const buildEgyptian: PartBuilder = ({ random }) => {
  const digits = [
    pickInteger(2, 6, random),
    pickInteger(2, 6, random),
    pickInteger(2, 9, random),
  ];
  const count = sumNumbers(digits);
  return {
    subject: `The number of Egyptian symbols needed for ${digits.join('')}`,
    right: formatNumber(count),
    wrong: '3',
    working: `Each hundred, ten and one needs its own symbol: ${digits.join(' + ')} = ${count}.`,
    mistake:
      'Egyptian numerals have no place value, so each symbol is repeated.',
  };
};

const buildLandmark: PartBuilder = ({ random }) => {
  const base = pickInteger(3, 9, random);
  const right = formatNumber(base ** 3);
  return {
    subject: `The base-${base} landmark number that follows ${base ** 2}`,
    right,
    wrong: formatNumber(base ** 4),
    working: `${base ** 2} × ${base} = ${right}.`,
    mistake: `Each landmark number is ${base} times the last, not its square.`,
  };
};

export const numeralAchievers = [
  ...composeAchievers(
    {
      id: 'large-numbers',
      topicIdsByChapterId: {
        'math-6-large-numbers': 'place-value',
        'math-7-1-1': 'lakh-crore',
      },
    },
    [buildMillions, buildThousands, buildRounding, buildQuickProduct],
  ),
  ...composeAchievers(
    {
      id: 'number-systems',
      topicIdsByChapterId: { 'math-8-1-3': 'history-number' },
    },
    [buildRoman, buildSexagesimal, buildEgyptian, buildLandmark],
  ),
];
