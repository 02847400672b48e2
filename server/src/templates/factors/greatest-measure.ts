import { pickOne, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  createUnitFormat,
  formatList,
  listIntegers,
  sumNumbers,
} from '../numbers.js';
import {
  dispatchByDifficulty,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatFactorisation } from './primes.js';

const SETTINGS = [
  {
    describe: (sizes: string) =>
      `Ropes of lengths ${sizes} m are cut into equal pieces, with nothing left over.`,
    greatest: 'What is the greatest possible length of a piece?',
    fewest: 'What is the least possible number of pieces?',
    unit: 'm',
  },
  {
    describe: (sizes: string) =>
      `Sacks of ${sizes} kg of different grains are packed, unmixed, into bags of equal weight, with nothing left over.`,
    greatest: 'What is the greatest weight that a bag can hold?',
    fewest: 'What is the least possible number of bags?',
    unit: 'kg',
  },
  {
    describe: (sizes: string) =>
      `Drums of ${sizes} L of different oils are poured, unmixed, into full cans of one size, with nothing left over.`,
    greatest: 'What is the largest possible size of a can?',
    fewest: 'What is the least possible number of cans?',
    unit: 'L',
  },
];
/** No two share a factor. */
const MULTIPLIERS = [3, 4, 5, 7, 11];
const MEASURES = [6, 8, 12, 14, 15, 16, 18, 20, 24];

function pickSizes({ difficulty, random }: TemplateContext) {
  const multipliers = pickSeveral(
    MULTIPLIERS,
    difficulty === 'easy' ? 2 : 3,
    random,
  ).sort((first, second) => first - second);
  const hcf = pickOne(MEASURES, random);
  const sizes = multipliers.map(multiplier => multiplier * hcf);
  return {
    setting: pickOne(SETTINGS, random),
    sizes,
    hcf,
  };
}

// Ropes of 36 and 48 m are cut into equal pieces. How long can a piece be?
function askForMeasure(context: TemplateContext): Draft {
  const { setting, sizes, hcf } = pickSizes(context);
  const format = createUnitFormat(setting.unit);
  const divisors = listIntegers(2, Math.max(...sizes)).filter(value =>
    sizes.some(size => size % value === 0),
  );
  return {
    stem: `${setting.describe(formatList(sizes))} ${setting.greatest}`,
    choices: chooseNumbers(
      context,
      hcf,
      divisors.map(value => {
        const undivided = sizes.find(size => size % value !== 0);
        return [
          value,
          undivided
            ? `${value} does not divide ${undivided}, so some would be left over.`
            : `${value} is a common factor, but not the highest.`,
        ];
      }),
      { format },
    ),
    steps: [
      `The size must divide every amount: ${formatList(sizes.map(formatFactorisation))}.`,
      `The shared prime factors give the HCF, **${format(hcf)}**.`,
    ],
  };
}

// Ropes of 36, 48 and 60 m are cut into equal pieces. What is the least number of pieces?
function askForPieceCount(context: TemplateContext): Draft {
  const { setting, sizes, hcf } = pickSizes(context);
  const counts = sizes.map(size => size / hcf);
  const key = sumNumbers(counts);
  return {
    stem: `${setting.describe(formatList(sizes))} ${setting.fewest}`,
    choices: chooseNumbers(context, key, [
      [hcf, `${hcf} is the size of each, not how many there are.`],
      ...counts.map((count): Distractor<number> => [
        key - count,
        `That leaves out the ${count * hcf} ${setting.unit}.`,
      ]),
      ...[2, 3, 4]
        .filter(factor => hcf % factor === 0)
        .map((factor): Distractor<number> => [
          key * factor,
          `That uses a size of ${hcf / factor} ${setting.unit}, which is not the highest common factor.`,
        ]),
    ]),
    steps: [
      `The number is least when the size is greatest. The HCF of ${formatList(sizes)} is ${hcf}.`,
      `Dividing each amount by ${hcf} gives ${counts.join(' + ')} = **${key}**.`,
    ],
  };
}

export const greatestMeasure: Template = {
  id: 'greatest-measure',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-6-hcf-lcm': 'word-problems',
    'math-7-2-3': 'hcf',
  },
  ...dispatchByDifficulty({
    easy: askForMeasure,
    medium: askForMeasure,
    hard: askForPieceCount,
  }),
};
