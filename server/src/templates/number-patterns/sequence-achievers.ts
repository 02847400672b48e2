import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

const VIRAHANKA_NUMBERS = [13, 21, 34, 55, 89, 144, 233];

const buildOddSum: PartBuilder = ({ random }) => {
  const count = pickInteger(10, 15, random);
  const right = formatNumber(count ** 2);
  return {
    subject: `The sum of the odd numbers from 1 to ${2 * count - 1}`,
    right,
    wrong: formatNumber((2 * count - 1) ** 2),
    working: `There are ${count} of them, and ${count} × ${count} = ${right}.`,
    mistake: 'Square the number of terms, not the last term.',
  };
};

const buildTriangular: PartBuilder = ({ random }) => {
  const count = pickInteger(15, 30, random);
  const right = (count * (count + 1)) / 2;
  return {
    subject: `The triangular number with ${count} rows`,
    right: formatNumber(right),
    wrong: formatNumber(right - count),
    working: `${count} × ${count + 1} ÷ 2 = ${right}.`,
    mistake: `That stops at row ${count - 1}.`,
  };
};

const buildVirahanka: PartBuilder = ({ random }) => {
  const index = pickInteger(1, VIRAHANKA_NUMBERS.length - 1, random);
  const first = getEntry(VIRAHANKA_NUMBERS, index - 1);
  const second = getEntry(VIRAHANKA_NUMBERS, index);
  const right = formatNumber(first + second);
  return {
    subject: `The Virahanka number after ${first} and ${second}`,
    right,
    wrong: formatNumber(2 * second - first),
    working: `${first} + ${second} = ${right}.`,
    mistake:
      'Each term is the sum of the two before it. The gap is not constant.',
  };
};

const buildPowerSum: PartBuilder = ({ random }) => {
  const last = 2 ** pickInteger(4, 8, random);
  const right = formatNumber(2 * last - 1);
  return {
    subject: `The sum of the powers of 2 from 1 to ${last}`,
    right,
    wrong: formatNumber(2 * last),
    working: `It is one less than the next power: ${2 * last} − 1 = ${right}.`,
    mistake: 'The sum falls one short of the next power of 2.',
  };
};

const buildOddNumber: PartBuilder = ({ random }) => {
  const position = pickInteger(24, 90, random);
  const right = formatNumber(2 * position - 1);
  return {
    subject: `The odd number in position ${position} of 1, 3, 5, …`,
    right,
    wrong: formatNumber(2 * position + 1),
    working: `2 × ${position} − 1 = ${right}.`,
    mistake:
      'Each odd number is one less than the even number in the same position.',
  };
};

const buildMagicSum: PartBuilder = ({ random }) => {
  const least = pickInteger(3, 25, random);
  const right = formatNumber(3 * (least + 4));
  return {
    subject: `The magic sum of a square of the nine numbers from ${least} to ${least + 8}`,
    right,
    wrong: formatNumber(2 * (least + 4)),
    working: `The centre is ${least + 4}, and 3 × ${least + 4} = ${right}.`,
    mistake: 'That adds the two ends of a line, but not its centre.',
  };
};

export const sequenceAchievers = [
  ...composeAchievers(
    {
      id: 'sequences',
      topicIdsByChapterId: { 'math-6-1-1': 'number-sequences' },
    },
    [buildOddSum, buildTriangular, buildVirahanka, buildPowerSum],
  ),
  ...composeAchievers(
    {
      id: 'number-play',
      topicIdsByChapterId: { 'math-7-1-6': 'virahanka-fibonacci' },
    },
    [buildOddSum, buildOddNumber, buildVirahanka, buildMagicSum],
  ),
];
