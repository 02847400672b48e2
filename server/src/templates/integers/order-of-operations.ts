import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

// What is 60 − 4 × 7 + 5?
function askWithoutBrackets(context: TemplateContext): Draft {
  const { random } = context;
  const [first, factor, multiplier, last] = [
    pickInteger(50, 99, random),
    pickInteger(2, 5, random),
    pickInteger(3, 7, random),
    pickInteger(2, 6, random),
  ];
  const product = factor * multiplier;
  const key = first - product + last;
  return {
    stem: `What is the value of this expression?\n\n${first} − ${factor} × ${multiplier} + ${last}`,
    choices: chooseNumbers(context, key, [
      [
        (first - factor) * multiplier + last,
        'Multiplication comes before subtraction, so do not work from left to right.',
      ],
      [
        first - product - last,
        `The minus sign belongs only to ${factor} × ${multiplier}, so ${last} is added.`,
      ],
      [
        first - factor * (multiplier + last),
        `There is no bracket, so ${factor} multiplies only ${multiplier}.`,
      ],
      [first - product, `The last term, ${last}, has still to be added.`],
      [
        first + product + last,
        `The term ${factor} × ${multiplier} is subtracted, not added.`,
      ],
      [
        first - factor - multiplier + last,
        `${factor} and ${multiplier} are multiplied, not added.`,
      ],
    ]),
    steps: [
      `Multiply first: ${factor} × ${multiplier} = ${product}.`,
      `${first} − ${product} + ${last} = **${key}**.`,
    ],
  };
}

// Which number fills the blank in 90 − 4 × (_____ − 3) = 62?
function askForMissingNumber(context: TemplateContext): Draft {
  const { random } = context;
  const [first, factor, bracket, last] = [
    pickInteger(60, 99, random),
    pickInteger(2, 6, random),
    pickInteger(3, 9, random),
    pickInteger(2, 8, random),
  ];
  const result = first - factor * bracket;
  return {
    stem: `Which number fills the blank?\n\n${first} − ${factor} × (_____ − ${last}) = ${result}`,
    choices: chooseNumbers(
      context,
      bracket + last,
      [
        [bracket, `${bracket} is the value of the whole bracket.`],
        [bracket - last, `To undo subtracting ${last}, add it.`],
        [
          factor * bracket + last,
          `The bracket is multiplied by ${factor}, so divide by ${factor} first.`,
        ],
        [
          factor * bracket,
          `That is the whole term ${factor} × (…), not the blank.`,
        ],
        [
          bracket + last / factor,
          `${factor} multiplies the ${last} in the bracket too.`,
        ],
        [
          Math.round((first + result) / factor) + last,
          `The term is what takes ${first} down to ${result}, so subtract them; do not add.`,
        ],
        [
          last - bracket,
          `The ${last} is subtracted from the blank, not the blank from ${last}.`,
        ],
      ],
      {
        explainNearMiss: value =>
          `That makes the left side ${formatNumber(first - factor * (value - last))}.`,
      },
    ),
    steps: [
      `The term that is subtracted is ${first} − ${result} = ${factor * bracket}.`,
      `So the bracket is ${factor * bracket} ÷ ${factor} = ${bracket}.`,
      `The blank is ${bracket} + ${last} = **${bracket + last}**.`,
    ],
  };
}

export const orderOfOperations: Template = {
  id: 'order-of-operations',
  format: 'direct',
  hasFigure: false,
  topicIdsByChapterId: { 'math-7-1-2': 'order-operations' },
  ...dispatchByDifficulty({
    easy: askWithoutBrackets,
    medium: askForMissingNumber,
  }),
};
