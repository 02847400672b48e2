import { pickInteger, pickOne, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber, sumNumbers } from '../numbers.js';

function pickRatio(random: Random) {
  const [low, high] = pickOne(
    [
      [2, 3],
      [3, 4],
      [2, 5],
      [3, 5],
      [4, 7],
    ] as const,
    random,
  );
  return { low, high, factor: pickInteger(5, 9, random) };
}

const buildFourthTerm: PartBuilder = ({ random }) => {
  const { low, high, factor } = pickRatio(random);
  const right = formatNumber(high * factor);
  return {
    subject: `The value of x in ${low} : ${high} = ${low * factor} : x`,
    right,
    wrong: formatNumber(low * factor + high - low),
    working: `${low} × ${factor} = ${low * factor}, so x = ${high} × ${factor} = ${right}.`,
    mistake:
      'Both terms are multiplied by the same number. Adding the same number changes the ratio.',
  };
};

const buildSmallerShare: PartBuilder = ({ random }) => {
  const { low, high, factor } = pickRatio(random);
  const total = (low + high) * factor;
  const right = formatNumber(low * factor);
  return {
    subject: `The smaller share of ${total} in the ratio ${low} : ${high}`,
    right,
    wrong: formatNumber(high * factor),
    working: `One part is ${total} ÷ ${low + high} = ${factor}, and ${low} × ${factor} = ${right}.`,
    mistake: `${high * factor} is the larger share.`,
  };
};

const buildUnitRatio: PartBuilder = ({ random }) => {
  const [grams, kilograms] = [
    pickOne([20, 25, 50, 100], random),
    pickInteger(2, 6, random),
  ];
  const right = (kilograms * 1000) / grams;
  return {
    subject: `The value of n when ${grams} g : ${kilograms} kg = 1 : n`,
    right: formatNumber(right),
    wrong: formatNumber(right / 10),
    working: `${kilograms} kg is ${kilograms * 1000} g, and ${kilograms * 1000} ÷ ${grams} = ${right}.`,
    mistake: 'A kilogram is 1,000 g, not 100 g.',
  };
};

const buildClubSize: PartBuilder = ({ random }) => {
  const { low, high, factor } = pickRatio(random);
  const right = formatNumber((low + high) * factor);
  return {
    subject: `The size of a club with ${low * factor} boys and a boy-to-girl ratio of ${low} : ${high}`,
    right,
    wrong: formatNumber((low + high) * low * factor),
    working: `One part is ${factor}, and ${low + high} × ${factor} = ${right}.`,
    mistake: `The ${low * factor} boys are ${low} parts, not one.`,
  };
};

const buildLargestAngle: PartBuilder = ({ random }) => {
  const terms = pickOne(
    [
      [2, 3, 4],
      [3, 4, 5],
      [1, 3, 5],
      [2, 3, 5],
      [3, 5, 7],
      [5, 6, 7],
      [2, 3, 7],
    ],
    random,
  );
  const partCount = sumNumbers(terms);
  const right = (180 * Math.max(...terms)) / partCount;
  return {
    subject: `The number of degrees in the largest angle of a triangle with angles in the ratio ${terms.join(' : ')}`,
    right: formatNumber(right),
    wrong: formatNumber(2 * right),
    working: `One part is 180° ÷ ${partCount} = ${180 / partCount}°, so the largest angle is ${right}°.`,
    mistake: 'The angles of a triangle add up to 180°, not 360°.',
  };
};

const buildInverseTerm: PartBuilder = ({ random }) => {
  const { low, high, factor } = pickRatio(random);
  const hours = low * high;
  const right = formatNumber(high * high);
  return {
    subject: `The number of hours that ${low * factor} pumps need for a job that takes ${high * factor} pumps ${hours} hours`,
    right,
    wrong: formatNumber(low * low),
    working: `${high * factor} × ${hours} ÷ ${low * factor} = ${right} hours.`,
    mistake: 'Fewer pumps need more time, so the proportion is inverse.',
  };
};

export const ratioAchievers = [
  ...composeAchievers(
    {
      id: 'ratios',
      topicIdsByChapterId: {
        'math-6-ratio': 'proportion',
        'math-8-1-7': 'ratios',
      },
    },
    [buildFourthTerm, buildSmallerShare, buildUnitRatio, buildClubSize],
  ),
  ...composeAchievers(
    {
      id: 'proportions',
      topicIdsByChapterId: { 'math-8-2-3': 'inverse-proportion' },
    },
    [buildLargestAngle, buildInverseTerm, buildUnitRatio, buildClubSize],
  ),
];
