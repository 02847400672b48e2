import { pickInteger, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

function pickDigits(random: Random) {
  return {
    first: pickInteger(2, 9, random),
    second: pickInteger(2, 9, random),
  };
}

const buildSum: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first / 10 + second / 10 + 0.05);
  return {
    subject: `The value of 0.${first} + 0.${second}5`,
    right,
    wrong: formatNumber(first / 100 + second / 10 + 0.05),
    working: `0.${first}0 + 0.${second}5 = ${right}.`,
    mistake: 'Line up the decimal points, not the last digits.',
  };
};

const buildDifference: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first - second / 100);
  return {
    subject: `The value of ${first} − 0.0${second}`,
    right,
    wrong: formatNumber(first + second / 100),
    working: `${first}.00 − 0.0${second} = ${right}.`,
    mistake: `Write ${first} as ${first}.00 and regroup. The ${second} cannot just be brought down.`,
  };
};

const buildTenths: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first + second / 10);
  return {
    subject: `The decimal for ${first}${second} tenths`,
    right,
    wrong: formatNumber(first / 10 + second / 100),
    working: `${first}${second} tenths = ${first} + ${second}/10 = ${right}.`,
    mistake:
      'Ten tenths make one whole, so more than ten tenths are more than 1.',
  };
};

const buildFraction: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first + second / 100);
  return {
    subject: `The value of ${first} + ${second}/100`,
    right,
    wrong: formatNumber(first + second / 10),
    working: `${first} ones and ${second} hundredths = ${right}.`,
    mistake:
      'Hundredths go in the second place, so the tenths place needs a zero.',
  };
};

const buildProduct: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber((first * second) / 100);
  return {
    subject: `The value of 0.${first} × 0.${second}`,
    right,
    wrong: formatNumber((first * second) / 10),
    working: `${first * second}/100 = ${right}.`,
    mistake: 'Tenths times tenths give hundredths.',
  };
};

const buildQuotient: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first * 10);
  return {
    subject: `The value of ${formatNumber((first * second) / 10)} ÷ 0.0${second}`,
    right,
    wrong: formatNumber(first / 10),
    working: `${first * second * 10} ÷ ${second} = ${right}.`,
    mistake: 'Move the point by the same number of places in both numbers.',
  };
};

const buildScaling: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(first / 10 + second / 100);
  return {
    subject: `The value of ${first}${second} ÷ 100`,
    right,
    wrong: formatNumber(first / 100 + second / 1000),
    working: `${first}${second} hundredths = ${right}.`,
    mistake: 'Dividing by 100 moves the point two places, not three.',
  };
};

const buildWholeDivision: PartBuilder = ({ random }) => {
  const { first, second } = pickDigits(random);
  const right = formatNumber(1 + second / 100);
  return {
    subject: `The value of ${formatNumber(first * (1 + second / 100))} ÷ ${first}`,
    right,
    wrong: formatNumber(1 + second / 10),
    working: `${first * (100 + second)} hundredths ÷ ${first} = ${right}.`,
    mistake: 'The quotient needs a zero in the tenths place.',
  };
};

export const decimalAchievers = [
  ...composeAchievers(
    {
      id: 'decimal-sums',
      topicIdsByChapterId: {
        'math-6-decimals': 'add-subtract',
        'math-7-1-3': 'adding-subtracting',
      },
    },
    [buildSum, buildDifference, buildTenths, buildFraction],
  ),
  ...composeAchievers(
    {
      id: 'decimal-products',
      topicIdsByChapterId: { 'math-7-2-4': 'multiplying-decimals' },
    },
    [buildProduct, buildQuotient, buildScaling, buildWholeDivision],
  ),
];
