import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawLabel, drawLine } from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { sumNumbers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const COLUMN_PITCH = 28;
const ROW_PITCH = 30;

function renderAddition(rows: [string, string, string]) {
  const digits = rows.map((row, rowIndex) =>
    Array.from(row, (character, index) =>
      drawLabel(
        [
          (index - row.length + 1) * COLUMN_PITCH,
          rowIndex * ROW_PITCH + (rowIndex === 2 ? 8 : 0),
        ],
        character,
        {
          fontSize: 20,
          color: /\d/.test(character) ? PALETTE.ink : PALETTE.primary,
        },
      ),
    ),
  );
  return renderFigure(
    [
      digits,
      drawLabel([-3 * COLUMN_PITCH, ROW_PITCH], '+', { fontSize: 20 }),
      drawLine([
        [-3.5 * COLUMN_PITCH, 49],
        [COLUMN_PITCH / 2, 49],
      ]),
    ],
    `A column addition: ${rows[0]} plus ${rows[1]} equals ${rows[2]}.`,
  );
}

// 3P7 + 25Q = 623. What is P + Q? With 3P7 + R5Q, what is P + Q + R?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [p, q, r] = [
    pickInteger(2, 8, random),
    pickInteger(2, 9, random),
    pickInteger(1, 4, random),
  ];
  const [hundreds, tens, ones] = [
    pickInteger(1, 4, random),
    pickInteger(1, 9, random),
    pickInteger(3, 9, random),
  ];
  const hasThirdLetter = difficulty === 'medium';
  if (
    new Set([p, q, r]).size < 3 ||
    ones + q < 10 ||
    (hasThirdLetter && p + tens < 9)
  ) {
    return null;
  }
  const total = 100 * (hundreds + r) + 10 * (p + tens) + ones + q;
  const [expression, digits] = hasThirdLetter
    ? ['P + Q + R', [p, q, r]]
    : ['P + Q', [p, q]];
  const key = sumNumbers(digits);
  const [onesDigit, tensDigit] = [(ones + q) % 10, (p + tens + 1) % 10];
  return {
    stem: `Each letter in this addition stands for a digit. What is **${expression}**?`,
    figure: renderAddition([
      `${hundreds}P${ones}`,
      `${hasThirdLetter ? 'R' : r}${tens}Q`,
      String(total),
    ]),
    solutionFigure: renderAddition([
      `${hundreds}${p}${ones}`,
      `${r}${tens}${q}`,
      String(total),
    ]),
    choices: chooseNumbers(context, key, [
      [key + 1, 'That forgets a 1 that is carried to the next column.'],
      [
        key - q + ones - onesDigit,
        `The ones column adds up to ${ones + q}, so Q is not ${ones} − ${onesDigit}.`,
      ],
      [
        key + 2,
        'A carried 1 is part of the total of its column, so it is taken away, not added.',
      ],
      [key - 1, 'Nothing is carried into the ones column.'],
      [
        key - p - q + tensDigit + onesDigit,
        'That copies digits of the total, without taking away the known digits above them.',
      ],
      [
        key + ones,
        `${ones + q} is the total of the ones column, and the ${ones} has to be taken from it.`,
      ],
      [key - q, 'That leaves out Q.'],
      [key - p, 'That leaves out P.'],
      [
        key - 2,
        'Take only one carried 1 from the tens column, and none from the ones column.',
      ],
    ]),
    steps: [
      `In the ones column, ${ones} + Q ends in ${onesDigit}, so Q = ${q} and 1 is carried.`,
      `In the tens column, P + ${tens} + 1 ends in ${tensDigit}, so P = ${p}.`,
      ...(hasThirdLetter
        ? [
            `With the carry, ${hundreds} + R + 1 = ${hundreds + r + 1}, so R = ${r}.`,
          ]
        : []),
      `${expression} = ${digits.join(' + ')} = **${key}**.`,
    ],
  };
}

export const cryptarithm: Template = {
  id: 'cryptarithm',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-7-1-6': 'cryptarithms',
    'math-8-1-5': 'cryptarithms',
  },
  buildDraft,
};
