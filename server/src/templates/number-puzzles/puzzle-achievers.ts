import { pickInteger, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

/** Returns three different digits from 1 to 9. */
function pickDigits(random: Random) {
  const low = pickInteger(1, 4, random);
  const middle = pickInteger(low + 1, 7, random);
  return { low, middle, high: pickInteger(middle + 1, 9, random) };
}

const buildKaprekarStep: PartBuilder = ({ random }) => {
  const { low, middle, high } = pickDigits(random);
  const [greatest, least] = [
    100 * high + 10 * middle + low,
    100 * low + 10 * middle + high,
  ];
  const right = formatNumber(greatest - least);
  return {
    subject: `The gap between the greatest and least numbers that use the digits ${middle}, ${high} and ${low} once each`,
    right,
    wrong: formatNumber(101 * (high - low)),
    working: `${greatest} − ${least} = ${right}.`,
    mistake:
      'The ones column needs regrouping. Do not just take the smaller digit from the larger.',
  };
};

const buildReverseSum: PartBuilder = ({ random }) => {
  const { middle, high } = pickDigits(random);
  const [number, reverse] = [10 * middle + high, 10 * high + middle];
  const right = formatNumber(number + reverse);
  return {
    subject: `The sum of ${number} and its reverse`,
    right,
    wrong: formatNumber(2 * number),
    working: `${number} + ${reverse} = ${right}.`,
    mistake: `The reverse of ${number} is ${reverse}.`,
  };
};

const buildCollatz: PartBuilder = ({ random }) => {
  const odd = 2 * pickInteger(7, 24, random) + 1;
  const right = formatNumber(3 * odd + 1);
  return {
    subject: `The term two steps after ${2 * odd} by the Collatz rule (halve an even number; triple an odd one and add 1)`,
    right,
    wrong: formatNumber(3 * odd),
    working: `${2 * odd} → ${odd} → ${right}.`,
    mistake: 'After tripling an odd number, add 1.',
  };
};

const buildLeastWithDigitSum: PartBuilder = ({ random }) => {
  const digit = pickInteger(2, 8, random);
  return {
    subject: `The least number with the digit sum ${18 + digit}`,
    right: `${digit}99`,
    wrong: `99${digit}`,
    working: `Use as few digits as possible, with the smallest first: ${digit}99.`,
    mistake: 'The least number has its smallest digit first.',
  };
};

const buildDigitalRoot: PartBuilder = ({ random }) => {
  const root = pickInteger(2, 8, random);
  const number = 9 * pickInteger(500, 999, random) + root;
  return {
    subject: `The digital root of ${number}`,
    right: formatNumber(root),
    wrong: formatNumber(9 - root),
    working: `Adding the digits again and again gives ${root}.`,
    mistake:
      'That is what must be added to reach a multiple of 9, not the digital root.',
  };
};

const buildAddendForEleven: PartBuilder = ({ random }) => {
  const remainder = pickInteger(2, 9, random);
  const number = 11 * pickInteger(100, 900, random) + remainder;
  const right = formatNumber(11 - remainder);
  return {
    subject: `The least number to add to ${number} for a multiple of 11`,
    right,
    wrong: formatNumber(remainder),
    working: `${number} leaves the remainder ${remainder}, and 11 − ${remainder} = ${right}.`,
    mistake: `${remainder} is what would be subtracted, not added.`,
  };
};

const buildRemainderOfSum: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickInteger(4, 6, random),
    pickInteger(4, 6, random),
  ];
  const sum = first + second;
  const right = formatNumber(sum - 7);
  return {
    subject: `The remainder, on division by 7, of the sum of two numbers that leave ${first} and ${second}`,
    right,
    wrong: formatNumber(Math.abs(first - second)),
    working: `${first} + ${second} = ${sum}, which leaves ${right}.`,
    mistake:
      'The remainders are added, not subtracted, and then 7 is taken away.',
  };
};

const buildConsecutive: PartBuilder = ({ random }) => {
  const middle = pickInteger(12, 40, random);
  const right = formatNumber(middle - 2);
  return {
    subject: `The least of five consecutive numbers that add up to ${5 * middle}`,
    right,
    wrong: formatNumber(middle),
    working: `The middle one is ${5 * middle} ÷ 5 = ${middle}, so the least is ${right}.`,
    mistake: `${middle} is the middle number.`,
  };
};

const buildCalendarBlock: PartBuilder = ({ random }) => {
  const date = pickInteger(10, 22, random);
  return {
    subject: `The first date of a 2 × 2 calendar block that adds up to ${4 * date + 16}`,
    right: formatNumber(date),
    wrong: formatNumber(date + 4),
    working: `x + (x + 1) + (x + 7) + (x + 8) = ${4 * date + 16}, so x = ${date}.`,
    mistake:
      'A quarter of the sum is the mean of the dates, not the first one.',
  };
};

export const puzzleAchievers = [
  ...composeAchievers(
    { id: 'digit-play', topicIdsByChapterId: { 'math-6-1-3': 'digit-sums' } },
    [buildKaprekarStep, buildReverseSum, buildCollatz, buildLeastWithDigitSum],
  ),
  ...composeAchievers(
    {
      id: 'remainders',
      topicIdsByChapterId: { 'math-8-1-5': 'reasoning-about' },
    },
    [
      buildDigitalRoot,
      buildAddendForEleven,
      buildRemainderOfSum,
      buildConsecutive,
    ],
  ),
  ...composeAchievers(
    {
      id: 'number-tricks',
      topicIdsByChapterId: { 'math-8-2-6': 'calendar-grid' },
    },
    [
      buildCalendarBlock,
      buildConsecutive,
      buildReverseSum,
      buildKaprekarStep,
      buildRemainderOfSum,
    ],
  ),
];
