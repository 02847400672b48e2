import { getEntry } from '../../get-entry.js';
import { pickInteger, pickSeveral } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';

const buildMedian: PartBuilder = ({ random }) => {
  const values = pickSeveral(listIntegers(2, 30), 5, random);
  const sorted = values.toSorted((first, second) => first - second);
  return {
    subject: `The median of ${formatList(values)}`,
    right: formatNumber(getEntry(sorted, 2)),
    wrong: formatNumber(getEntry(values, 2)),
    working: `In order they are ${formatList(sorted)}, with ${getEntry(sorted, 2)} in the middle.`,
    mistake: 'Put the values in order before you take the middle one.',
  };
};

const buildMeanWithZero: PartBuilder = ({ random }) => {
  const total = 12 * pickInteger(3, 6, random);
  const [first, second] = [
    pickInteger(5, 15, random),
    pickInteger(5, 15, random),
  ];
  const right = formatNumber(total / 4);
  return {
    subject: `The mean of ${formatList([first, 0, second, total - first - second])}`,
    right,
    wrong: formatNumber(total / 3),
    working: `The 4 values total ${total}, and ${total} ÷ 4 = ${right}.`,
    mistake: 'Zero is a value too, so divide by 4.',
  };
};

const buildAddedValue: PartBuilder = ({ random }) => {
  const [count, mean, rise] = [
    pickInteger(4, 9, random),
    pickInteger(8, 20, random),
    pickInteger(1, 3, random),
  ];
  const right = mean + rise * (count + 1);
  return {
    subject: `The extra value that lifts the mean of ${count} values from ${mean} to ${mean + rise}`,
    right: formatNumber(right),
    wrong: formatNumber(right - rise),
    working: `${count + 1} × ${mean + rise} − ${count} × ${mean} = ${right}.`,
    mistake: `With the extra value there are ${count + 1} values, not ${count}.`,
  };
};

const buildCombinedMean: PartBuilder = ({ random }) => {
  const [low, gap, count] = [
    pickInteger(5, 20, random),
    4 * pickInteger(1, 4, random),
    pickInteger(2, 5, random),
  ];
  const right = formatNumber(low + gap / 4);
  return {
    subject: `The combined mean of ${3 * count} values with mean ${low} and ${count} values with mean ${low + gap}`,
    right,
    wrong: formatNumber(low + gap / 2),
    working: `(${3 * count} × ${low} + ${count} × ${low + gap}) ÷ ${4 * count} = ${right}.`,
    mistake:
      'The groups are unequal, so their two means cannot simply be averaged.',
  };
};

export const averageAchievers = composeAchievers(
  {
    id: 'mean-and-median',
    topicIdsByChapterId: {
      'math-7-2-5': 'mean',
      'math-8-2-5': 'effect-changing',
    },
  },
  [buildMedian, buildMeanWithZero, buildAddedValue, buildCombinedMean],
);
