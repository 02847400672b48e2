import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { pickName } from '../names.js';
import { createUnitFormat, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

const formatYears = createUnitFormat('years');

function pickFamily({ random }: TemplateContext) {
  const [age, multiple] = [
    pickInteger(6, 15, random),
    pickInteger(3, 6, random),
  ];
  const [name, parent] = [
    pickName(random),
    pickOne(['mother', 'father', 'aunt', 'uncle'], random),
  ];
  const gap = age * (multiple - 1);
  return {
    age,
    multiple,
    name,
    parent,
    isRealistic: gap >= 22 && gap <= 42,
    opening: `${name}'s ${parent} is ${multiple} times as old as ${name}.`,
    definition: `Let ${name}'s age be x, so the ${parent}'s is ${multiple}x.`,
  };
}

// A mother is 4 times as old as Sana. Their ages add up to 45 now, or will to 55 in 5 years.
function askFromSum(context: TemplateContext): Draft | null {
  const { age, multiple, name, isRealistic, opening, definition } =
    pickFamily(context);
  if (!isRealistic) {
    return null;
  }
  const years =
    context.difficulty === 'easy' ? 0 : pickInteger(2, 8, context.random);
  const computeSum = (childAge: number) =>
    (multiple + 1) * childAge + 2 * years;
  const sum = computeSum(age);
  return {
    stem: `${opening} ${years > 0 ? `In ${years} years, their ages will` : 'Their ages'} add up to ${sum}. How old is ${name} now?`,
    choices: chooseNumbers(
      context,
      age,
      [
        [
          (sum - 2 * years) / multiple,
          `The two ages make ${multiple + 1}x, not ${multiple}x.`,
        ],
        [
          (sum - years) / (multiple + 1),
          `Both of them grow ${years} years older.`,
        ],
        [age + years, `That is ${name}'s age in ${years} years.`],
      ],
      {
        format: formatYears,
        explainNearMiss: value =>
          `That would make the sum ${formatNumber(computeSum(value))}.`,
      },
    ),
    steps: [
      definition,
      `Then ${formatPolynomial([multiple + 1, 2 * years])} = ${sum}.`,
      `x = ${(multiple + 1) * age} ÷ ${multiple + 1} = ${age}, so ${name} is **${age} years** old.`,
    ],
  };
}

// A mother is 4 times as old as Sana, and in 5 years will be 3 times as old. How old is Sana?
function askFromLaterMultiple(context: TemplateContext): Draft | null {
  const { age, multiple, name, parent, isRealistic, opening, definition } =
    pickFamily(context);
  const later = pickInteger(2, multiple - 1, context.random);
  const years = (age * (multiple - later)) / (later - 1);
  if (!isRealistic || !Number.isInteger(years) || years > 24) {
    return null;
  }
  return {
    stem: `${opening} In ${years} years, the ${parent} will be only ${formatTimes(later)} as old as ${name}. How old is ${name} now?`,
    choices: chooseNumbers(
      context,
      age,
      [
        [age + years, `That is ${name}'s age in ${years} years.`],
        [
          (later * years) / (multiple - later),
          `Both of them grow ${years} years older.`,
        ],
      ],
      {
        format: formatYears,
        explainNearMiss: value =>
          `Then their ages would become ${formatNumber(multiple * value + years)} and ${formatNumber(value + years)}.`,
      },
    ),
    steps: [
      definition,
      `Then ${multiple}x + ${years} = ${later}(x + ${years}).`,
      `That gives ${formatPolynomial([multiple - later, 0])} = ${(later - 1) * years}, so ${name} is **${age} years** old.`,
    ],
  };
}

export const familyAges: Template = {
  id: 'family-ages',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-2-7': 'forming-equations',
    'math-8-linear-equations': 'numbers-ages',
  },
  ...dispatchByDifficulty({
    easy: askFromSum,
    medium: askFromSum,
    hard: askFromLaterMultiple,
  }),
};
