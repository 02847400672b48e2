import { REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawLabel,
  drawLine,
  drawPolygon,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { formatNumber, listIntegers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const [PAN_OFFSET, PAN_WIDTH, BOX_SIZE, BOXES_PER_ROW] = [76, 136, 26, 3];
const WEIGHT_WIDTH = 50;

interface Pan {
  boxCount: number;
  /** In kilograms. */
  weight: number;
}

function drawPan({ boxCount, weight }: Pan, centerX: number): Drawing {
  const left = centerX - PAN_WIDTH / 2;
  const weightLeft =
    boxCount > 0
      ? left + PAN_WIDTH - WEIGHT_WIDTH - 2
      : centerX - WEIGHT_WIDTH / 2;
  const boxes = listIntegers(0, boxCount - 1).map(index => {
    const [x, y] = [
      left + 2 + (index % BOXES_PER_ROW) * BOX_SIZE,
      -BOX_SIZE * (1 + Math.floor(index / BOXES_PER_ROW)),
    ];
    return [
      drawRectangle([x, y], BOX_SIZE, BOX_SIZE, REGION_STYLES.unknown),
      drawLabel([x + BOX_SIZE / 2, y + BOX_SIZE / 2 - 1], 'x'),
    ];
  });
  return [
    boxes,
    drawCircle([weightLeft + WEIGHT_WIDTH / 2, -36], 6, {
      stroke: PALETTE.primary,
    }),
    drawRectangle([weightLeft, -32], WEIGHT_WIDTH, 32, REGION_STYLES.given),
    drawLabel([weightLeft + WEIGHT_WIDTH / 2, -16], `${weight} kg`),
    drawLine(
      [
        [left, 0],
        [left + PAN_WIDTH, 0],
      ],
      { strokeWidth: 3 },
    ),
  ];
}

function describePan({ boxCount, weight }: Pan): string {
  const boxes =
    boxCount === 1
      ? 'one box marked x and '
      : `${boxCount} boxes marked x and `;
  return `${boxCount > 0 ? boxes : ''}a weight of ${weight} kg`;
}

function renderBalance(left: Pan, right: Pan) {
  return renderFigure(
    [
      drawPan(left, -PAN_OFFSET),
      drawPan(right, PAN_OFFSET),
      drawLine(
        [
          [-PAN_OFFSET, 0],
          [-PAN_OFFSET, 16],
          [PAN_OFFSET, 16],
          [PAN_OFFSET, 0],
        ],
        { strokeWidth: 3 },
      ),
      drawPolygon(
        [
          [0, 16],
          [20, 48],
          [-20, 48],
        ],
        { fill: PALETTE.fill },
      ),
    ],
    `A level balance. The left pan holds ${describePan(left)}. The right pan holds ${describePan(right)}.`,
  );
}

// 5 boxes and 4 kg balance 2 boxes and 22 kg. What does a box weigh?
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const key = pickInteger(3, 12, random);
  const hasBoxesOnBothSides =
    classLevel === 8 || (classLevel === 7 && difficulty === 'medium');
  const extraCount = pickInteger(2, difficulty === 'easy' ? 2 : 4, random);
  const sharedCount = hasBoxesOnBothSides ? pickInteger(1, 2, random) : 0;
  const left = {
    boxCount: sharedCount + extraCount,
    weight: pickInteger(2, 15, random),
  };
  const right = {
    boxCount: sharedCount,
    weight: left.weight + extraCount * key,
  };
  const writeSide = ({ boxCount, weight }: Pan) =>
    formatPolynomial([boxCount, weight]);
  return {
    stem: 'The balance is level, and each box weighs x kg. What is **x**?',
    figure: renderBalance(left, right),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          extraCount * key,
          `${extraCount * key} kg is the weight of ${extraCount} boxes.`,
        ],
        [
          (right.weight + left.weight) / extraCount,
          `The ${left.weight} kg is taken off both pans, not added to the right one.`,
        ],
        [
          right.weight / extraCount,
          `The ${left.weight} kg has to come off both pans before you divide.`,
        ],
        [
          (extraCount * key) / left.boxCount,
          'The boxes on the right pan cancel as many on the left.',
        ],
        [
          (extraCount * key) / (left.boxCount + sharedCount),
          'The boxes on the right pan are taken off both pans, not added to the left one.',
        ],
        [
          right.weight / extraCount - left.weight,
          `Take the ${left.weight} kg off before you divide, not after.`,
        ],
        [
          (extraCount * key) / (extraCount + 1),
          `The ${left.weight} kg weight is not one of the boxes, so divide by ${extraCount}.`,
        ],
        [
          extraCount * key - extraCount,
          `${extraCount}x means ${extraCount} × x, so divide by ${extraCount}; do not subtract it.`,
        ],
        [left.weight, 'A box need not weigh the same as the weight beside it.'],
        [
          key / 2,
          'Each pan holds the whole of its side of the equation, so do not halve it.',
        ],
      ],
      {
        explainNearMiss: value =>
          `Then the left pan would hold ${formatNumber(left.boxCount * value + left.weight)} kg, and the right ${formatNumber(sharedCount * value + right.weight)} kg.`,
      },
    ),
    steps: [
      `The pans are equal, so ${writeSide(left)} = ${writeSide(right)}.`,
      `Take ${formatPolynomial([sharedCount, left.weight])} from both sides: ${extraCount}x = ${extraCount * key}.`,
      `x = ${extraCount * key} ÷ ${extraCount} = **${key}**.`,
    ],
  };
}

export const balanceScale: Template = {
  id: 'balance-scale',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-6-algebra': 'equations',
    'math-7-2-7': 'balance-model',
    'math-8-linear-equations': 'both-sides',
  },
  buildDraft,
};
