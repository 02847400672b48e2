import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { applyPercentChange, formatPercent } from './percent.js';

const buildRemainder: PartBuilder = ({ random }) => {
  const [spentPercent, total] = [
    pickOne([15, 20, 30, 35, 40, 45, 55, 65, 70], random),
    100 * pickInteger(2, 9, random),
  ];
  const spent = (total * spentPercent) / 100;
  return {
    subject: `The percentage left after spending ₹${spent} out of ₹${total}`,
    right: `${100 - spentPercent}%`,
    wrong: `${spentPercent}%`,
    working: `₹${total - spent} is left, and ${total - spent} ÷ ${total} × 100 = ${100 - spentPercent}%.`,
    mistake: `${spentPercent}% is the part spent, not the part left.`,
  };
};

const buildIncrease: PartBuilder = ({ random }) => {
  const [start, percent] = [
    20 * pickInteger(2, 12, random),
    pickOne([25, 60, 100, 150], random),
  ];
  const end = applyPercentChange(start, percent);
  return {
    subject: `The percentage rise from ${start} to ${end}`,
    right: `${percent}%`,
    wrong: formatPercent((100 * percent) / (100 + percent)),
    working: `${end - start} ÷ ${start} × 100 = ${percent}%.`,
    mistake:
      'A change is a percentage of the starting value, not of the new one.',
  };
};

const buildTwoFalls: PartBuilder = ({ random }) => {
  const [first, second] = [
    10 * pickInteger(1, 4, random),
    10 * pickInteger(1, 4, random),
  ];
  const end = applyPercentChange(100 - first, -second);
  return {
    subject: `The single fall equal to a fall of ${first}% and then of ${second}%`,
    right: `${100 - end}%`,
    wrong: `${first + second}%`,
    working: `100 becomes ${100 - first} and then ${end}, a fall of ${100 - end}%.`,
    mistake:
      'The second fall is on the lowered value, so the percentages cannot be added.',
  };
};

const buildUnitPercent: PartBuilder = ({ random }) => {
  const [percent, kilograms] = [
    pickInteger(2, 9, random),
    pickInteger(2, 5, random),
  ];
  const grams = percent * kilograms * 10;
  return {
    subject: `${grams} g as a percentage of ${kilograms} kg`,
    right: `${percent}%`,
    wrong: `${percent * 10}%`,
    working: `${grams} ÷ ${kilograms * 1000} × 100 = ${percent}%.`,
    mistake: 'A kilogram is 1,000 g, not 100 g.',
  };
};

export const percentageAchievers = composeAchievers(
  {
    id: 'percentages',
    topicIdsByChapterId: {
      'math-7-comparing-quantities': 'percentage-change',
      'math-8-2-1': 'percentage-increase',
    },
  },
  [buildRemainder, buildIncrease, buildTwoFalls, buildUnitPercent],
);
