import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

type Calculation = (
  first: number,
  second: number,
) => {
  subject: string;
  rewritten: string;
  right: number;
  wrong: number;
  mistake: string;
};

/** @param calculate Receives two digits from 2 to 9. */
function createPart(calculate: Calculation): PartBuilder {
  return ({ random }) => {
    const { subject, rewritten, right, wrong, mistake } = calculate(
      pickInteger(2, 9, random),
      pickInteger(2, 9, random),
    );
    return {
      subject,
      right: formatNumber(right),
      wrong: formatNumber(wrong),
      working: `${rewritten} = ${formatNumber(right)}.`,
      mistake,
    };
  };
}

const buildSum = createPart((first, second) => ({
  subject: `The value of 0.${first} + 0.${second}5`,
  rewritten: `0.${first}0 + 0.${second}5`,
  right: first / 10 + second / 10 + 0.05,
  wrong: first / 100 + second / 10 + 0.05,
  mistake: 'Line up the decimal points, not the last digits.',
}));

const buildDifference = createPart((first, second) => ({
  subject: `The value of ${first} − 0.0${second}`,
  rewritten: `${first}.00 − 0.0${second}`,
  right: first - second / 100,
  wrong: first + second / 100,
  mistake: `Write ${first} as ${first}.00 and regroup. The ${second} cannot just be brought down.`,
}));

const buildTenths = createPart((first, second) => ({
  subject: `The decimal for ${first}${second} tenths`,
  rewritten: `${first}${second} tenths = ${first} + ${second}/10`,
  right: first + second / 10,
  wrong: first / 10 + second / 100,
  mistake:
    'Ten tenths make one whole, so more than ten tenths are more than 1.',
}));

const buildFraction = createPart((first, second) => ({
  subject: `The value of ${first} + ${second}/100`,
  rewritten: `${first} ones and ${second} hundredths`,
  right: first + second / 100,
  wrong: first + second / 10,
  mistake:
    'Hundredths go in the second place, so the tenths place needs a zero.',
}));

const buildProduct = createPart((first, second) => ({
  subject: `The value of 0.${first} × 0.${second}`,
  rewritten: `${first * second}/100`,
  right: (first * second) / 100,
  wrong: (first * second) / 10,
  mistake: 'Tenths times tenths give hundredths.',
}));

const buildQuotient = createPart((first, second) => ({
  subject: `The value of ${formatNumber((first * second) / 10)} ÷ 0.0${second}`,
  rewritten: `${first * second * 10} ÷ ${second}`,
  right: first * 10,
  wrong: first / 10,
  mistake: 'Move the point by the same number of places in both numbers.',
}));

const buildScaling = createPart((first, second) => ({
  subject: `The value of ${first}${second} ÷ 100`,
  rewritten: `${first}${second} hundredths`,
  right: first / 10 + second / 100,
  wrong: first / 100 + second / 1000,
  mistake: 'Dividing by 100 moves the point two places, not three.',
}));

const buildWholeDivision = createPart((first, second) => ({
  subject: `The value of ${formatNumber(first * (1 + second / 100))} ÷ ${first}`,
  rewritten: `${first * (100 + second)} hundredths ÷ ${first}`,
  right: 1 + second / 100,
  wrong: 1 + second / 10,
  mistake: 'The quotient needs a zero in the tenths place.',
}));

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
