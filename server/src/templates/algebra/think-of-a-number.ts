import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { pickName } from '../names.js';
import { formatNumber } from '../numbers.js';
import type {
  Distractor,
  Draft,
  Template,
  TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

// Multiply a number by 3, add 12, double it and take away the number. The result is 59.
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [key, factor, addend, multiplier] = [
    pickInteger(5, 19, random),
    pickInteger(2, 5, random),
    pickInteger(3, 12, random),
    pickInteger(2, 4, random),
  ];
  const takesOriginal = difficulty === 'medium';
  const [slope, constant] = [
    factor * multiplier - Number(takesOriginal),
    addend * multiplier,
  ];
  const result = slope * key + constant;
  const ending = takesOriginal
    ? `, multiplies the sum by ${multiplier}, and takes away the original number`
    : `, and multiplies the sum by ${multiplier}`;
  // Steps that use the original number twice cannot be undone one by one.
  const variantDistractors: Distractor<number>[] = takesOriginal
    ? [
        [
          Math.round((slope * key) / (factor * multiplier)),
          'The original number is taken away, which leaves one x fewer.',
        ],
        [
          Math.round((slope * key) / (factor * multiplier + 1)),
          'The original number is taken away, not added.',
        ],
        [
          Math.round(result / slope) - constant,
          `Take the ${constant} off before you divide by ${slope}, not after.`,
        ],
      ]
    : [
        [
          Math.round(result / slope) - addend,
          `Undo the steps in reverse order: the ${addend} comes off before you divide by ${factor}.`,
        ],
        [
          Math.round((result / factor - addend) / multiplier),
          'Undo the last step first, not the first step.',
        ],
      ];
  return {
    stem: `${pickName(random)} thinks of a number, multiplies it by ${factor}, adds ${addend}${ending}. The result is ${result}. What was the number?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          Math.round((result - addend) / slope),
          `The ${addend} is multiplied by ${multiplier} too.`,
        ],
        [
          Math.round((result + constant) / slope),
          `To undo adding ${constant}, subtract it.`,
        ],
        [factor * key, `That is ${formatTimes(factor)} the number.`],
        [
          slope * key,
          `That is ${slope}x, which has still to be divided by ${slope}.`,
        ],
        [
          Math.round(
            (slope * key) / (factor + multiplier - Number(takesOriginal)),
          ),
          `Multiplying by ${factor} and then by ${multiplier} multiplies by ${factor * multiplier}, not by ${factor + multiplier}.`,
        ],
        ...variantDistractors,
      ],
      {
        explainNearMiss: value =>
          `Starting from ${formatNumber(value)} gives ${formatNumber(slope * value + constant)}.`,
      },
    ),
    steps: [
      `Starting from x, the steps give ${multiplier}(${factor}x + ${addend})${takesOriginal ? ' − x' : ''} = ${slope}x + ${constant}.`,
      `So ${slope}x = ${result} − ${constant} = ${slope * key}, and x = **${key}**.`,
    ],
  };
}

export const thinkOfANumber: Template = {
  id: 'think-of-a-number',
  format: 'direct',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-7-2-7': 'solving-systematically',
    'math-8-2-6': 'think-number',
  },
  buildDraft,
};
