import { REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawCircle, drawLine, drawRectangle } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const [ROD_PITCH, ROD_HEIGHT, BEAD_RADIUS] = [50, 104, 7];

function renderFrame(digits: number[]) {
  const rods = digits.map((digit, index) => [
    drawLine(
      [
        [index * ROD_PITCH, 0],
        [index * ROD_PITCH, -ROD_HEIGHT],
      ],
      { stroke: PALETTE.guide },
    ),
    listIntegers(1, digit).map(level =>
      drawCircle(
        [index * ROD_PITCH, -(2 * level - 1) * BEAD_RADIUS - 1],
        BEAD_RADIUS,
        REGION_STYLES.given,
      ),
    ),
  ]);
  return renderFigure(
    [
      rods,
      drawRectangle([-ROD_PITCH / 2, 0], digits.length * ROD_PITCH, 10, {
        fill: PALETTE.soil,
        stroke: PALETTE.soilLine,
      }),
    ],
    `A counting frame has ${digits.length} rods. From the left, the numbers of beads are ${formatList(digits)}.`,
  );
}

function readDigits(digits: number[], base: number): number {
  return digits.reduce((value, digit) => value * base + digit, 0);
}

// In base 5, the rods hold 2, 0 and 3 beads. Which number is that?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const base = pickInteger(4, 7, random);
  const lowerDigits = Array.from(
    { length: difficulty === 'easy' ? 2 : 3 },
    () => pickInteger(0, base - 1, random),
  );
  const digits = [pickInteger(1, base - 1, random), ...lowerDigits];
  const placeValues = digits.map(
    (_, index) => base ** (digits.length - 1 - index),
  );
  const key = readDigits(digits, base);
  return {
    stem: `This counting frame works in base ${base}. A bead on the right-hand rod is worth 1, and a bead on any other rod is worth ${base} beads of the rod to its right. Which number does the frame show, in our usual base 10?`,
    figure: renderFrame(digits),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          readDigits(digits, 10),
          `That reads the rods in base 10, not base ${base}.`,
        ],
        [
          readDigits(digits.toReversed(), base),
          'The rod worth 1 is on the right, not on the left.',
        ],
        [key * base, `The right-hand rod is worth 1, not ${base}.`],
        [
          readDigits(
            digits.filter(digit => digit > 0),
            base,
          ),
          'An empty rod still holds its place, as a zero does.',
        ],
        [
          digits.reduce(
            (sum, digit, index) =>
              sum + digit * Math.max(1, base * (digits.length - 1 - index)),
            0,
          ),
          `The rods are worth powers of ${base}, not multiples of ${base}.`,
        ],
      ],
      {
        step: base,
        explainNearMiss: value =>
          `In base ${base}, the digits of ${formatNumber(value)} are ${Math.abs(value).toString(base)}.`,
      },
    ),
    steps: [
      `From the left, a bead is worth ${formatList(placeValues)}.`,
      `${digits.map((digit, index) => `${digit} × ${getEntry(placeValues, index)}`).join(' + ')} = **${formatNumber(key)}**.`,
    ],
  };
}

export const countingFrame: Template = {
  id: 'counting-frame',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-1-3': 'idea-base' },
  buildDraft,
};
