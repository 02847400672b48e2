import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatPower } from '../expressions.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SETTINGS = [
  { items: 'lotus leaves', place: 'on a pond', period: 'week' },
  { items: 'bacteria', place: 'in a dish', period: 'hour' },
  { items: 'water hyacinths', place: 'on a lake', period: 'month' },
];

function pickGrowth({ random }: TemplateContext) {
  const setting = pickOne(SETTINGS, random);
  const [factor, verb, count] = pickOne(
    [
      [2, 'doubles', pickInteger(4, 9, random)],
      [3, 'triples', pickInteger(3, 6, random)],
    ] as const,
    random,
  );
  const start = pickInteger(3, 12, random);
  return {
    ...setting,
    factor,
    count,
    start,
    end: start * factor ** count,
    opening: `The number of ${setting.items} ${setting.place} ${verb} every ${setting.period}.`,
  };
}

// 5 leaves double every week. How many are there after 6 weeks?
function askForEnd(context: TemplateContext): Draft {
  const { period, factor, count, start, end, opening } = pickGrowth(context);
  return {
    stem: `${opening} There are ${start} now. How many will there be after ${count} ${period}s?`,
    choices: chooseNumbers(context, end, [
      [
        start * factor * count,
        `${formatPower(factor, count)} is repeated multiplication, not ${factor} × ${count}.`,
      ],
      [end / factor, `That is the number after ${count - 1} ${period}s.`],
      [end * factor, `That is the number after ${count + 1} ${period}s.`],
      [factor ** count, `That starts from 1, not from ${start}.`],
      [
        factor * start ** count,
        `It is ${factor}, not ${start}, that is raised to the power ${count}.`,
      ],
      [
        (start * (factor ** (count + 1) - 1)) / (factor - 1),
        `That adds up the numbers of all the ${period}s. Only the last is asked for.`,
      ],
    ]),
    steps: [
      `In ${count} ${period}s the number is multiplied by ${formatPower(factor, count)} = ${factor ** count}.`,
      `${start} × ${factor ** count} = **${formatNumber(end)}**.`,
    ],
  };
}

// 5 leaves double every week. After how many weeks are there 320?
function askForTime(context: TemplateContext): Draft {
  const { period, factor, count, start, end, opening } = pickGrowth(context);
  return {
    stem: `${opening} There are ${start} now. After how many ${period}s will there be ${formatNumber(end)}?`,
    choices: chooseNumbers(
      context,
      count,
      [
        [
          factor ** (count - 1),
          `${factor ** count} is a power of ${factor}. Dividing it by ${factor} does not give the exponent.`,
        ],
        [
          count + 1,
          'Count the steps of growth, not the starting number as well.',
        ],
        [
          count - 1,
          `The first step of growth, from ${start} to ${start * factor}, takes time too.`,
        ],
        [
          factor ** count,
          `That is how many times as large the number becomes, not the number of ${period}s.`,
        ],
        [
          (factor ** count - 1) / (factor - 1),
          `The number does not grow by the same ${start * (factor - 1)} every ${period}.`,
        ],
        [
          factor,
          `${factor} is the base of the power. The exponent counts the ${period}s.`,
        ],
      ],
      {
        explainNearMiss: value =>
          `By then there would be ${formatNumber(start * factor ** value)}.`,
      },
    ),
    steps: [
      `The number is multiplied by ${formatNumber(end)} ÷ ${start} = ${factor ** count}.`,
      `${factor ** count} = ${formatPower(factor, count)}, so it takes **${count}** ${period}s.`,
    ],
  };
}

export const repeatedGrowth: Template = {
  id: 'repeated-growth',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-exponents': 'evaluating',
    'math-8-1-2': 'exponential-growth',
  },
  ...dispatchByDifficulty({ easy: askForEnd, medium: askForTime }),
};
