import { pickInteger, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

function pickScale(random: Random) {
  const [step, count] = [
    2 * pickInteger(2, 5, random),
    pickInteger(10, 16, random),
  ];
  return { step, count, value: step * count };
}

const buildHalfSymbol: PartBuilder = ({ random }) => {
  const { step, count, value } = pickScale(random);
  const right = formatNumber(value + step / 2);
  return {
    subject: `The number shown by ${count} and a half symbols worth ${step} each`,
    right,
    wrong: formatNumber(value + 1),
    working: `${count} × ${step} + ${step / 2} = ${right}.`,
    mistake: `Half a symbol stands for ${step / 2}, not for 1.`,
  };
};

const buildBarHeight: PartBuilder = ({ random }) => {
  const { step, count, value } = pickScale(random);
  return {
    subject: `The height in cm of a bar for ${value} votes (${step} votes to 1 cm)`,
    right: formatNumber(count),
    wrong: formatNumber(value - step),
    working: `${value} ÷ ${step} = ${count}.`,
    mistake: `Divide ${value} by the scale; do not subtract the scale.`,
  };
};

const buildTally: PartBuilder = ({ random }) => {
  const [bundleCount, strokeCount] = [
    pickInteger(3, 9, random),
    pickInteger(2, 4, random),
  ];
  const right = formatNumber(5 * bundleCount + strokeCount);
  return {
    subject: `The count shown by ${bundleCount} tally bundles and ${strokeCount} single strokes`,
    right,
    wrong: formatNumber(4 * bundleCount + strokeCount),
    working: `${bundleCount} × 5 + ${strokeCount} = ${right}.`,
    mistake: 'The stroke across a bundle counts too, so a bundle is 5.',
  };
};

const buildRescaling: PartBuilder = ({ random }) => {
  const { step, count, value } = pickScale(random);
  return {
    subject: `The number of symbols worth ${step} each that replace ${2 * count} symbols worth ${step / 2} each`,
    right: formatNumber(count),
    wrong: formatNumber(4 * count),
    working: `${2 * count} × ${step / 2} = ${value}, and ${value} ÷ ${step} = ${count}.`,
    mistake: 'When a symbol stands for more, fewer symbols are needed.',
  };
};

export const scaleAchievers = composeAchievers(
  {
    id: 'chart-scales',
    topicIdsByChapterId: { 'math-6-1-4': 'choosing-scale' },
  },
  [buildHalfSymbol, buildBarHeight, buildTally, buildRescaling],
);
