import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawLabel, drawLine } from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber } from '../numbers.js';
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

// 3A7 + 25B = 623. What is A + B, or A × B?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [a, b, ones, tens] = [
    pickInteger(2, 9, random),
    pickInteger(2, 9, random),
    pickInteger(3, 9, random),
    pickInteger(1, 9, random),
  ];
  if (a === b || ones + b < 10) {
    return null;
  }
  const [firstHundreds, secondHundreds] = [
    pickInteger(1, 4, random),
    pickInteger(1, 4, random),
  ];
  const total =
    100 * (firstHundreds + secondHundreds) + 10 * (a + tens) + ones + b;
  const isSum = difficulty === 'easy';
  const combine = (first: number, second: number) =>
    isSum ? first + second : first * second;
  const expression = isSum ? 'A + B' : 'A × B';
  const [onesDigit, tensDigit] = [(ones + b) % 10, (a + tens + 1) % 10];
  return {
    stem: `A and B stand for digits in this addition. What is **${expression}**?`,
    figure: renderAddition([
      `${firstHundreds}A${ones}`,
      `${secondHundreds}${tens}B`,
      String(total),
    ]),
    choices: chooseNumbers(
      context,
      combine(a, b),
      [
        [
          combine((a + 1) % 10, b),
          'That forgets the 1 carried from the ones column.',
        ],
        [
          combine(a, ones - onesDigit),
          `The ones column adds up to ${ones + b}, so B is not ${ones} − ${onesDigit}.`,
        ],
      ],
      {
        step: isSum ? 1 : b,
        explainNearMiss: value =>
          `B is ${b}, so that needs A = ${formatNumber(isSum ? value - b : value / b)}, which does not fit the tens column.`,
      },
    ),
    steps: [
      `In the ones column, ${ones} + B ends in ${onesDigit}, so B = ${b} and 1 is carried.`,
      `In the tens column, A + ${tens} + 1 ends in ${tensDigit}, so A = ${a}.`,
      `${expression} = **${combine(a, b)}**.`,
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
