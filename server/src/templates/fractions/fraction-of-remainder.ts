import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, isPositiveInteger } from '../choices.js';
import { formatFraction, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { pickFraction } from './proper-fractions.js';

const SETTINGS = [
  {
    owner: 'A fruit seller',
    items: 'mangoes',
    verb: 'sold',
    first: 'in the morning',
    second: 'in the evening',
  },
  {
    owner: 'A school library',
    items: 'new books',
    verb: 'lent',
    first: 'on Monday',
    second: 'on Tuesday',
  },
  {
    owner: 'A sweet shop',
    items: 'laddoos',
    verb: 'sold',
    first: 'before noon',
    second: 'after noon',
  },
  {
    owner: 'A nursery',
    items: 'saplings',
    verb: 'gave away',
    first: 'in June',
    second: 'in July',
  },
];

function pickStory({ random }: TemplateContext) {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const unit = first.bottom * second.bottom;
  const total = unit * pickInteger(3, 12, random);
  const rest = total - (total / first.bottom) * first.top;
  const left = rest - (rest / second.bottom) * second.top;
  return {
    setting: pickOne(SETTINGS, random),
    first,
    second,
    total,
    rest,
    left,
    unit,
  };
}

/** Multiplies without the rounding error of `fraction.value`. */
function takeFraction(
  amount: number,
  { top, bottom }: ReturnType<typeof pickFraction>,
): number {
  return (amount * top) / bottom;
}

// A seller sold 3/4 of 120 mangoes. How many were left?
function askForRest(context: TemplateContext): Draft {
  const { setting, first, total, rest } = pickStory(context);
  const part = total / first.bottom;
  return {
    stem: `${setting.owner} had ${total} ${setting.items}, and ${setting.verb} ${first.text} of them. How many were left?`,
    choices: chooseNumbers(
      context,
      rest,
      [
        [
          total - rest,
          `${total - rest} is the number that went, not the number left.`,
        ],
        [part, `${part} is only 1/${first.bottom} of the ${setting.items}.`],
        [
          total - part,
          `That takes away 1/${first.bottom} of them, not ${first.text}.`,
        ],
        [
          total - total / first.top,
          'Divide by the denominator, and multiply by the numerator.',
        ],
        [
          total - first.top,
          `That takes away ${first.top} ${setting.items}, not ${first.text} of them.`,
        ],
        [
          total - first.top * first.bottom,
          `${first.text} of a number is not ${first.top} × ${first.bottom}. Divide ${total} by ${first.bottom} first.`,
        ],
        [
          first.bottom - first.top,
          `That counts the parts left, and each part has ${part} ${setting.items}.`,
        ],
      ],
      {
        isPlausible: value => isPositiveInteger(value) && value < total,
        step: first.bottom,
        explainNearMiss: value =>
          `Then ${formatNumber(total - value)} would have gone, which is not ${first.text} of ${total}.`,
      },
    ),
    steps: [
      `${first.text} of ${total} is ${total - rest}.`,
      `${total} − ${total - rest} = **${rest}** were left.`,
    ],
  };
}

// A seller sold 1/4 of 120 mangoes, and then 2/3 of the rest. How many were left?
function askForSecondRest(context: TemplateContext): Draft {
  const { setting, first, second, total, rest, left } = pickStory(context);
  return {
    stem: `${setting.owner} had ${total} ${setting.items}, and ${setting.verb} ${first.text} of them ${setting.first} and ${second.text} of the rest ${setting.second}. How many were left?`,
    choices: chooseNumbers(
      context,
      left,
      [
        [rest, `${rest} were left before any went ${setting.second}.`],
        [
          rest - left,
          `${rest - left} is the number that went ${setting.second}.`,
        ],
        [
          rest - takeFraction(total, second),
          `The ${second.text} is a fraction of the remaining ${rest}, not of all ${total}.`,
        ],
        [total - left, `${total - left} is the number that went in all.`],
        [
          total - takeFraction(total, second),
          `That leaves out the ${first.text} that went ${setting.first}.`,
        ],
        [
          takeFraction(total - rest, second),
          'Work with the fractions that stay, not the fractions that go.',
        ],
        [
          rest / second.bottom,
          `That is only 1/${second.bottom} of the remaining ${rest}.`,
        ],
        [
          total / first.bottom / second.bottom,
          'That divides by both denominators, but leaves out the numerators.',
        ],
        [
          rest - rest / second.bottom,
          `That takes away 1/${second.bottom} of the rest, not ${second.text}.`,
        ],
      ],
      {
        step: second.bottom - second.top,
        explainNearMiss: value =>
          `${formatNumber(value)} is not ${formatFraction(1 - second.value)} of the ${rest} that remained at first.`,
      },
    ),
    steps: [
      `${first.text} of ${total} is ${total - rest}, which leaves ${rest}.`,
      `${second.text} of ${rest} is ${rest - left}, which leaves **${left}**.`,
    ],
  };
}

// A seller sold 1/4 of the mangoes, and then 2/3 of the rest. 30 were left. How many were there?
function askForWhole(context: TemplateContext): Draft {
  const { setting, first, second, total, rest, left, unit } =
    pickStory(context);
  const fractionLeft = formatFraction(left / total);
  return {
    stem: `${setting.owner} ${setting.verb} ${first.text} of a stock of ${setting.items} ${setting.first}, and ${second.text} of the rest ${setting.second}. Then ${left} were left. How many were there at first?`,
    choices: chooseNumbers(
      context,
      total,
      [
        [rest, `${rest} is the stock after the first ${first.text} had gone.`],
        [
          total - left,
          `${total - left} went, and the ${left} that were left must be added.`,
        ],
        [
          (left * unit) / (first.top * second.top),
          'Work with the fractions that stay, not the fractions that go.',
        ],
        [
          (left * first.bottom) / (first.bottom - first.top),
          `That undoes the ${first.text}, but not the ${second.text}.`,
        ],
        [
          (left * unit) /
            (unit - first.top * second.bottom - second.top * first.bottom),
          `The ${second.text} is a fraction of the rest, not of the whole stock.`,
        ],
        [
          Math.round(left * (1 + first.value) * (1 + second.value)),
          `The fractions that went are of the larger stocks before, not of the ${left} left.`,
        ],
        [
          left * unit,
          `That takes the ${left} for 1/${unit} of the stock, but they are ${fractionLeft} of it.`,
        ],
        [
          total + left,
          `The ${left} that were left are already part of the stock, so do not add them again.`,
        ],
      ],
      {
        step: unit,
        explainNearMiss: value =>
          `A stock of ${formatNumber(value)} would leave ${formatNumber((value * left) / total)}, not ${left}.`,
      },
    ),
    steps: [
      `The fraction left is ${formatFraction(1 - first.value)} × ${formatFraction(1 - second.value)} = ${fractionLeft}.`,
      `So the stock was ${left} ÷ ${fractionLeft} = **${total}**.`,
    ],
  };
}

export const fractionOfRemainder: Template = {
  id: 'fraction-of-remainder',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-1-8': 'fraction-word',
    'math-8-rational-numbers': 'word-problems',
  },
  ...dispatchByDifficulty({
    easy: askForRest,
    medium: askForSecondRest,
    hard: askForWhole,
  }),
};
