import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { pickName } from '../names.js';
import { computeLcm, formatFraction, formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';
import { pickFraction } from './proper-fractions.js';

const WHOLES = [
  { whole: 'a novel', verb: 'reads', rest: 'is still to be read' },
  { whole: 'a wall', verb: 'paints', rest: 'is still to be painted' },
  { whole: 'a jigsaw puzzle', verb: 'finishes', rest: 'is still to be done' },
];
const SUPPLIES = [
  { material: 'ribbon', unit: 'm', pieces: 'bows' },
  { material: 'lemonade', unit: 'L', pieces: 'jugs' },
  { material: 'cloth', unit: 'm', pieces: 'flags' },
  { material: 'halwa', unit: 'kg', pieces: 'boxes' },
];
const SMALL_FRACTIONS = [
  [1, 2],
  [1, 3],
  [1, 4],
  [1, 5],
  [2, 5],
  [1, 6],
  [2, 7],
  [1, 8],
  [3, 8],
  [2, 9],
  [3, 10],
  [5, 12],
] as const;

// Meera reads 1/3 of a novel, and then 2/5 of it. What fraction is read, or left?
function askForSum(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [[firstTop, firstBottom], [secondTop, secondBottom]] = [
    pickOne(SMALL_FRACTIONS, random),
    pickOne(SMALL_FRACTIONS, random),
  ];
  const denominator = computeLcm(firstBottom, secondBottom);
  if (firstBottom === secondBottom || denominator > 40) {
    return null;
  }
  const { whole, verb, rest } = pickOne(WHOLES, random);
  const [first, second] = [firstTop / firstBottom, secondTop / secondBottom];
  const isRestAsked = difficulty === 'medium';
  const toAnswer = (sum: number) => (isRestAsked ? 1 - sum : sum);
  const key = toAnswer(first + second);
  // A key seldom cancels, so beside options such as 1/3 it would stand out as the longest.
  const keyLength = formatFraction(key).length;
  const isPlausible = (value: number) =>
    value > 1e-6 && value < 0.999 && formatFraction(value).length === keyLength;
  const sumText = formatFraction(first + second);
  const addition = `${formatNumber(first * denominator)}/${denominator} + ${formatNumber(second * denominator)}/${denominator}`;
  const choices = rejectGuessableChoices(
    context,
    chooseNumbers(
      context,
      key,
      [
        [
          toAnswer((firstTop + secondTop) / (firstBottom + secondBottom)),
          'Denominators are never added. Use a common denominator.',
        ],
        [
          toAnswer(first * second),
          'Both are fractions of the same whole, so they are added, not multiplied.',
        ],
        [
          toAnswer((firstTop + secondTop) / denominator),
          'When a denominator is multiplied, its numerator must be multiplied too.',
        ],
        [
          toAnswer(Math.abs(first - second)),
          'The two parts are added, not subtracted.',
        ],
        [
          toAnswer(first + secondTop / denominator),
          `The numerator of ${secondTop}/${secondBottom} changes with its denominator.`,
        ],
        [
          toAnswer(firstTop / denominator + second),
          `The numerator of ${firstTop}/${firstBottom} changes with its denominator.`,
        ],
        [
          toAnswer(
            (firstTop + secondTop) / Math.max(firstBottom, secondBottom),
          ),
          'The larger denominator cannot simply be kept. Rewrite both fractions first.',
        ],
        [
          toAnswer(
            (firstTop + secondTop) / Math.min(firstBottom, secondBottom),
          ),
          'The smaller denominator cannot simply be kept. Rewrite both fractions first.',
        ],
        [
          toAnswer(
            (firstTop * firstBottom + secondTop * secondBottom) /
              (firstBottom * secondBottom),
          ),
          'Multiply each numerator by the other denominator, not by its own.',
        ],
        [
          toAnswer((first + second) / 2),
          'The common denominator stays as it is. Only the numerators are added.',
        ],
        [
          toAnswer(first + second * (1 - first)),
          `The ${secondTop}/${secondBottom} is of the whole, not of what was left on Saturday.`,
        ],
        [
          toAnswer((firstTop + secondTop) / (firstBottom * secondBottom)),
          'When the denominators are multiplied, each numerator must be multiplied too.',
        ],
        [
          toAnswer(1 - first - second),
          isRestAsked
            ? 'That is the part which is done.'
            : 'That is the part which is left.',
        ],
      ],
      {
        format: formatFraction,
        isPlausible,
        step: 1 / denominator,
        explainNearMiss: value =>
          `That is ${formatNumber(value * denominator)}/${denominator}. Check each numerator after changing the denominators to ${denominator}.`,
      },
    ),
  );
  return (
    choices && {
      stem: `${pickName(random)} ${verb} ${firstTop}/${firstBottom} of ${whole} on Saturday, and another ${secondTop}/${secondBottom} of it on Sunday. What fraction of it ${isRestAsked ? rest : 'is that in all'}?`,
      choices,
      steps: [
        `The lowest common denominator of the two fractions is ${denominator}.`,
        isRestAsked
          ? `${addition} = ${sumText} is done, which leaves **${formatFraction(key)}**.`
          : `${addition} = **${sumText}**.`,
      ],
    }
  );
}

// Each bow needs 3/4 m. How many can be made from 7 1/2 m, or from what is left of it?
function askForPieceCount(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const { material, unit, pieces } = pickOne(SUPPLIES, random);
  const { top, bottom, text } = pickFraction(random);
  const count = pickInteger(6, 24, random);
  const kept = difficulty === 'easy' ? 0 : pickInteger(2, 4, random);
  const [used, total] = [(count * top) / bottom, (count * top) / bottom + kept];
  const totalText =
    total % 1 === 0
      ? String(total)
      : `${Math.floor(total)} ${formatFraction(total % 1)}`;
  const sharing =
    kept > 0
      ? `keeps ${kept} ${unit}, and uses the rest`
      : 'and uses all of it';
  return {
    stem: `${pickName(random)} has ${totalText} ${unit} of ${material}, ${sharing} for ${pieces} that take ${text} ${unit} each. How many ${pieces} is that?`,
    choices: chooseNumbers(
      context,
      count,
      [
        [
          Math.floor((count * top ** 2) / bottom ** 2),
          `To divide by ${text}, multiply by ${bottom}/${top}.`,
        ],
        [
          count * top,
          `That is the number of parts of size 1/${bottom}, and each takes ${top} of them.`,
        ],
        [
          Math.floor(count + (kept * bottom) / top),
          `The ${kept} ${unit} that is kept has to be taken away first.`,
        ],
        [
          Math.floor(used),
          `Each takes only ${text} ${unit}, so 1 ${unit} is enough for more than one.`,
        ],
        [
          Math.floor(count / bottom),
          `That divides by ${top}, but does not multiply by ${bottom}.`,
        ],
        [
          Math.floor((Math.floor(used) * bottom) / top),
          `That uses only the whole ${Math.floor(used)} ${unit}, and leaves out the fraction.`,
        ],
        [
          Math.floor((count * top) / (bottom - top)),
          `Each takes ${text} ${unit}, not the ${bottom - top}/${bottom} ${unit} that it leaves of 1 ${unit}.`,
        ],
        [
          Math.floor(total) * bottom,
          `That counts parts of size 1/${bottom} in ${Math.floor(total)} ${unit}, but each takes ${top} such parts.`,
        ],
      ],
      {
        explainNearMiss: value =>
          `That many would take ${formatFraction((value * top) / bottom)} ${unit}, not ${formatFraction(used)} ${unit}.`,
      },
    ),
    steps: [
      `The amount used is ${kept > 0 ? `${totalText} − ${kept} = ` : ''}${formatFraction(used)} ${unit}.`,
      `Dividing by ${text} is multiplying by ${bottom}/${top}: ${formatFraction(used)} × ${bottom}/${top} = **${count}**.`,
    ],
  };
}

export const fractionSumStory: Template = {
  id: 'fraction-sum-story',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-6-1-7': 'adding-subtracting' },
  buildDraft: askForSum,
};

export const fractionalPieces: Template = {
  id: 'fractional-pieces',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-7-1-8': 'dividing-fractions' },
  buildDraft: askForPieceCount,
};
