import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { pickTwoNames } from '../names.js';
import { formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RATIOS = [
  [2, 3],
  [2, 5],
  [3, 4],
  [3, 5],
  [4, 5],
  [3, 7],
  [4, 7],
  [5, 7],
  [5, 8],
] as const;
const SUMS = [
  'the profit of a fair stall',
  'a quiz prize',
  'their festival gift money',
  'the cost of a cricket kit',
];

function pickSharing({ random }: TemplateContext) {
  const [low, high] = pickOne(RATIOS, random);
  const [firstName, secondName] = pickTwoNames(random);
  return {
    low,
    high,
    firstName,
    secondName,
    part: 10 * pickInteger(3, 15, random),
    opening: `${firstName} and ${secondName} share ${pickOne(SUMS, random)} in the ratio ${low} : ${high}.`,
  };
}

// ₹400 is shared in the ratio 3 : 5. What is the first share?
function askForShare(context: TemplateContext): Draft {
  const { low, high, firstName, secondName, part, opening } =
    pickSharing(context);
  const total = (low + high) * part;
  return {
    stem: `${opening} The whole amount is ${formatRupees(total)}. What is ${firstName}'s share?`,
    choices: chooseNumbers(
      context,
      low * part,
      [
        [high * part, `That is ${secondName}'s share.`],
        [part, `That is one part, and ${firstName} has ${low}.`],
        [
          (total * low) / high,
          `${firstName} has ${low} parts out of ${low + high}, not out of ${high}.`,
        ],
        [total / 2, 'The shares are not equal.'],
        [(high - low) * part, 'That is the difference between the shares.'],
      ],
      {
        format: formatRupees,
        step: 5 * low,
        explainNearMiss: value =>
          `That leaves ${formatRupees(total - value)} for ${secondName}, which is not in the ratio ${low} : ${high}.`,
      },
    ),
    steps: [
      `There are ${low} + ${high} = ${low + high} parts, so one part is ${formatRupees(total)} ÷ ${low + high} = ₹${part}.`,
      `${firstName}'s share is ${low} × ₹${part} = **${formatRupees(low * part)}**.`,
    ],
  };
}

// Two shares are in the ratio 3 : 5, and differ by ₹100. What is the whole amount?
function askForTotal(context: TemplateContext): Draft {
  const { low, high, firstName, secondName, part, opening } =
    pickSharing(context);
  const [gap, total] = [(high - low) * part, (low + high) * part];
  return {
    stem: `${opening} ${secondName}'s share is ${formatRupees(gap)} more than ${firstName}'s. What is the whole amount?`,
    choices: chooseNumbers(
      context,
      total,
      [
        [high * part, `That is only ${secondName}'s share.`],
        [low * part, `That is only ${firstName}'s share.`],
        [
          gap * (low + high),
          `${formatRupees(gap)} is ${high - low} parts, not one.`,
        ],
        [
          low * high * part,
          'The terms of the ratio are added to count the parts, not multiplied.',
        ],
      ],
      {
        format: formatRupees,
        step: 10 * (low + high),
        explainNearMiss: value =>
          `The shares of that amount would differ by ${formatRupees((value * gap) / total)}.`,
      },
    ),
    steps: [
      `The difference is ${high} − ${low} of the parts, so one part is ₹${part}.`,
      `The whole is ${low + high} parts: ${low + high} × ₹${part} = **${formatRupees(total)}**.`,
    ],
  };
}

// Two shares are in the ratio 3 : 5. Handing over ₹50 would make them equal. What is the larger?
function askAfterTransfer(context: TemplateContext): Draft {
  const { low, high, firstName, secondName, part, opening } =
    pickSharing(context);
  const transfer = ((high - low) * part) / 2;
  return {
    stem: `${opening} If ₹${transfer} of ${secondName}'s share went to ${firstName}, the shares would be equal. What is ${secondName}'s share?`,
    choices: chooseNumbers(
      context,
      high * part,
      [
        [
          (high * part) / 2,
          `Moving ₹${transfer} closes a gap of ₹${2 * transfer}, since one share falls as the other rises.`,
        ],
        [low * part, `That is ${firstName}'s share.`],
        [(low + high) * part, 'That is the whole amount.'],
        [high * part - transfer, 'That is the share after the move.'],
      ],
      {
        format: formatRupees,
        step: 10 * high,
        explainNearMiss: value =>
          `Then the shares would differ by ${formatRupees((value * (high - low)) / high)}, not by ₹${2 * transfer}.`,
      },
    ),
    steps: [
      `The shares differ by 2 × ₹${transfer} = ₹${2 * transfer}.`,
      `That is ${high} − ${low} of the parts, so one part is ₹${part}.`,
      `${secondName}'s share is ${high} × ₹${part} = **${formatRupees(high * part)}**.`,
    ],
  };
}

export const shareInRatio: Template = {
  id: 'share-in-ratio',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-6-ratio': 'sharing',
    'math-7-comparing-quantities': 'ratio',
    'math-8-1-7': 'sharing-ratio',
  },
  ...dispatchByDifficulty({
    easy: askForShare,
    medium: askForTotal,
    hard: askAfterTransfer,
  }),
};
