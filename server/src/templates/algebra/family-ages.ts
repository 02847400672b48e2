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

const [MIN_AGE_GAP, MAX_AGE_GAP] = [22, 42];

const formatYears = createUnitFormat('years');

function isChildAge(value: number): boolean {
  return Number.isInteger(value) && value > 1 && value < 30;
}

function pickFamily({ random }: TemplateContext) {
  const age = pickInteger(5, 17, random);
  const multiple =
    1 +
    pickInteger(
      Math.ceil(MIN_AGE_GAP / age),
      Math.floor(MAX_AGE_GAP / age),
      random,
    );
  const [name, parent] = [
    pickName(random),
    pickOne(['mother', 'father', 'aunt', 'uncle'], random),
  ];
  return {
    age,
    multiple,
    name,
    parent,
    opening: `${name}'s ${parent} is ${multiple} times as old as ${name}.`,
    definition: `Let ${name}'s age be x, so the ${parent}'s is ${multiple}x.`,
  };
}

// A mother is 4 times as old as Sana. Their ages add up to 45 now, or will to 55 in 5 years.
function askFromSum(context: TemplateContext): Draft {
  const { age, multiple, name, parent, opening, definition } =
    pickFamily(context);
  const years =
    context.difficulty === 'easy' ? 0 : pickInteger(2, 8, context.random);
  const computeSum = (childAge: number) =>
    (multiple + 1) * childAge + 2 * years;
  const sum = computeSum(age);
  const presentSum = sum - 2 * years;
  return {
    stem: `${opening} ${years > 0 ? `In ${years} years, their ages will` : 'Their ages'} add up to ${sum}. How old is ${name} now?`,
    choices: chooseNumbers(
      context,
      age,
      [
        [
          Math.round(presentSum / multiple),
          `The two ages make ${multiple + 1}x, not ${multiple}x.`,
        ],
        [
          (sum - years) / (multiple + 1),
          `Both of them grow ${years} years older.`,
        ],
        [age + years, `That is ${name}'s age in ${years} years.`],
        [
          Math.round(sum / (multiple + 1)),
          `The ages add up to ${sum} only in ${years} years, so take ${2 * years} off first.`,
        ],
        [
          age - years,
          `Once ${2 * years} is taken off the sum, x is the present age. Do not take the years off again.`,
        ],
        [
          Math.round(presentSum / (multiple - 1)),
          `The ages are added, so they make ${multiple + 1}x, not ${multiple - 1}x.`,
        ],
        [
          (presentSum - multiple) / 2,
          `The ${parent} is ${multiple} times as old, not ${multiple} years older.`,
        ],
        [
          Math.round(presentSum / (multiple + 2)),
          `‘${multiple} times as old’ is ${multiple}x, not x + ${multiple}x.`,
        ],
        [
          Math.round(presentSum / 2 / multiple),
          'The ages are not equal, so do not halve their sum first.',
        ],
      ],
      {
        format: formatYears,
        isPlausible: isChildAge,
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
  const { age, multiple, name, parent, opening, definition } =
    pickFamily(context);
  const later = pickInteger(2, multiple - 1, context.random);
  const years = (age * (multiple - later)) / (later - 1);
  if (!Number.isInteger(years) || years > 24) {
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
        [
          (later - 1) * years,
          `That is ${multiple - later}x, which has still to be divided by ${multiple - later}.`,
        ],
        [
          ((later + 1) * years) / (multiple - later),
          `The ${years} on the left is subtracted from both sides, not added.`,
        ],
        [
          Math.round(((later - 1) * years) / (multiple - 1)),
          `${later} multiplies the x in the bracket too.`,
        ],
        [
          Math.round(((later - 1) * years) / (multiple + later)),
          `${later}x is subtracted from both sides, not added to the left.`,
        ],
        [years, `${years} is the number of years that pass, not an age.`],
      ],
      {
        format: formatYears,
        isPlausible: isChildAge,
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
