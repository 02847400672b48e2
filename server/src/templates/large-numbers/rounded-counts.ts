import { pickBoolean, pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const UNITS = [
  { name: 'thousand', size: 1000 },
  { name: 'ten thousand', size: 10_000 },
  { name: 'lakh', size: 100_000 },
];
const CROWDS = [
  'pilgrims at a mela',
  'voters in a district',
  'passengers on a metro line',
  'visitors to a book fair',
];

function roundTo(value: number, size: number): number {
  return Math.round(value / size) * size;
}

// There were 4,36,812 pilgrims. What is that to the nearest ten thousand?
function askForRounded(context: TemplateContext): Draft {
  const { random } = context;
  const { name, size } = pickOne(UNITS, random);
  const count = pickInteger(11 * size, 60 * size, random);
  const key = roundTo(count, size);
  const digit = Math.floor((count % size) / (size / 10));
  const direction = digit < 5 ? 'down' : 'up';
  return {
    stem: `There were ${formatNumber(count)} ${pickOne(CROWDS, random)}. A newspaper rounds this to the nearest ${name}. Which number does it print?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          digit < 5 ? key + size : key - size,
          `The deciding digit is ${digit}, so round ${direction}.`,
        ],
        [
          roundTo(count, size / 10),
          `That keeps one place too many for the nearest ${name}.`,
        ],
        [
          roundTo(count, size * 10),
          `That keeps one place too few for the nearest ${name}.`,
        ],
      ],
      {
        step: size,
        explainNearMiss: value =>
          `${formatNumber(value)} is more than half of ${formatNumber(size)} away from the count.`,
      },
    ),
    steps: [
      `The digit just right of the ${name}s place is ${digit}, so round ${direction}.`,
      `The newspaper prints **${formatNumber(key)}**.`,
    ],
  };
}

// To the nearest thousand, there were 45,000 pilgrims. At most how many were there?
function askForBound(context: TemplateContext): Draft {
  const { random } = context;
  const { name, size } = pickOne(UNITS, random);
  const rounded = size * pickInteger(11, 60, random);
  const [least, greatest] = [rounded - size / 2, rounded + size / 2 - 1];
  const isGreatest = pickBoolean(random);
  const [key, word] = isGreatest ? [greatest, 'greatest'] : [least, 'least'];
  const candidates = isGreatest
    ? [
        rounded + 1,
        rounded + size / 20 - 1,
        greatest - size / 10,
        greatest - 1,
        greatest + 1,
        greatest + size / 10,
        rounded + size - 1,
      ]
    : [
        rounded - size + 1,
        least - size / 10,
        least - 1,
        least + 1,
        least + size / 10,
        rounded - size / 20,
        rounded - 1,
      ];
  return {
    stem: `Rounded to the nearest ${name}, there were ${formatNumber(rounded)} ${pickOne(CROWDS, random)}. What is the **${word}** that the exact number could be?`,
    choices: rejectGuessableChoices(
      context,
      chooseNumbers(
        context,
        key,
        candidates.map(value => [
          value,
          roundTo(value, size) === rounded
            ? `${formatNumber(value)} does round to ${formatNumber(rounded)}, but it is not the ${word} such number.`
            : `${formatNumber(value)} rounds to ${formatNumber(roundTo(value, size))}.`,
        ]),
      ),
    ),
    steps: [
      `The halfway points on either side are ${formatNumber(least)} and ${formatNumber(greatest + 1)}, and a halfway point rounds up.`,
      `So the ${word} possible number is **${formatNumber(key)}**.`,
    ],
  };
}

export const roundedCounts: Template = {
  id: 'rounded-counts',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: {
    'math-6-large-numbers': 'rounding',
    'math-7-1-1': 'rounding-approximation',
  },
  ...dispatchByDifficulty({ easy: askForRounded, medium: askForBound }),
};
