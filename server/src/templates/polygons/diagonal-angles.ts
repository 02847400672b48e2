import {
  createScaling,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { drawLabelBeside } from '../../figures/marks.js';
import {
  drawAngleValue,
  drawVertexLabels,
  intersectLines,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, type Random } from '../../random.js';
import { chooseAngles, pickPointNames } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** Draws a quadrilateral whose diagonals bisect each other at the origin. */
function drawWithDiagonals(first: Point, second: Point, names: string) {
  const [third, fourth] = [createScaling(-1)(first), createScaling(-1)(second)];
  const vertices = [first, second, third, fourth];
  return {
    third,
    fourth,
    outline: [
      drawPolygon(vertices),
      drawLine([first, third]),
      drawLine([second, fourth]),
      drawVertexLabels(vertices, names),
    ],
  };
}

function pickRhombus(random: Random) {
  const { a, b, c, d } = pickPointNames(random);
  const half = pickInteger(26, 42, random);
  const left: Point = [-118, 0];
  const bottom = intersectLines(left, -half, ORIGIN, 90);
  const {
    third: right,
    fourth: top,
    outline,
  } = drawWithDiagonals(left, bottom, a + b + c + d);
  return { a, b, c, d, half, left, bottom, right, top, outline };
}

// One diagonal of a rhombus makes 35° with a side. What angle does the other make with it?
function askForOtherDiagonal(context: TemplateContext): Draft {
  const { a, b, c, d, half, left, bottom, right, top, outline } = pickRhombus(
    context.random,
  );
  const key = 90 - half;
  return {
    stem: `${a}${b}${c}${d} is a rhombus. What is the value of **x**?`,
    figure: renderFigure(
      [
        drawAngleValue([bottom, left, right], half),
        drawAngleValue([left, bottom, top], 'x'),
        outline,
      ],
      `A rhombus with both diagonals. Angle ${b}${a}${c} is ${half}° and angle ${a}${b}${d} is x.`,
    ),
    choices: chooseAngles(context, key, [
      [
        half,
        'The diagonals of a rhombus need not be equal, so these two angles need not be.',
      ],
      [45, 'A diagonal makes 45° with a side only in a square.'],
      [
        180 - half,
        'The right angle between the diagonals has to be taken away too.',
      ],
      [2 * key, 'That is the whole corner, which the diagonal halves.'],
      [key / 2, 'That halves the corner twice.'],
      [90, '90° is the angle between the diagonals.'],
    ]),
    steps: [
      'The diagonals of a rhombus cross at 90°.',
      `x = 180° − 90° − ${half}° = **${key}°**.`,
    ],
  };
}

// In a rhombus, ∠ADB is 20° more than ∠ACB. Find ∠ACB.
function askFromDifference(context: TemplateContext): Draft {
  const { a, b, c, d, half, left, bottom, right, outline } = pickRhombus(
    context.random,
  );
  const gap = 90 - 2 * half;
  return {
    stem: `In rhombus ${a}${b}${c}${d}, ∠${a}${d}${b} is ${gap}° more than **x**. What is the value of x?`,
    figure: renderFigure(
      [drawAngleValue([left, right, bottom], 'x'), outline],
      `A rhombus with both diagonals. Angle ${a}${c}${b} is x.`,
    ),
    choices: chooseAngles(context, half, [
      [90 - half, `That is ∠${a}${d}${b}.`],
      [2 * half, `That is 2x, the whole corner at ${c}.`],
      [45 + half, 'The two angles add up to 90°, not to 180°.'],
      [45 - gap, `Subtract the ${gap}° before you halve.`],
      [half / 2, 'That halves the corner twice.'],
      [gap, `${gap}° is the difference between the two angles.`],
      [45, 'A diagonal makes 45° with a side only in a square.'],
    ]),
    steps: [
      `∠${d}${a}${c} = x, as they are alternate angles.`,
      `The diagonals cross at 90°, so ∠${d}${a}${c} + ∠${a}${d}${b} = 90°.`,
      `x + x + ${gap}° = 90°, so x = **${half}°**.`,
    ],
  };
}

// A diagonal of a rectangle makes 32° with a side. Find the angle between the diagonals.
function askInRectangle(context: TemplateContext): Draft {
  const { a, b, c, d } = pickPointNames(context.random);
  const given = pickInteger(23, 39, context.random);
  const [left, right] = [
    movePoint(ORIGIN, 180 + given, 130),
    movePoint(ORIGIN, -given, 130),
  ];
  const { third, outline } = drawWithDiagonals(left, right, a + b + c + d);
  const key = 2 * given;
  return {
    stem: `${a}${b}${c}${d} is a rectangle. What is the value of **x**?`,
    figure: renderFigure(
      [
        drawAngleValue([right, left, third], given),
        drawAngleValue([right, ORIGIN, third], 'x'),
        outline,
        drawLabelBeside([0, -6], 90, 'O'),
      ],
      `A rectangle whose diagonals cross at O. Angle ${b}${a}${c} is ${given}° and angle ${b}O${c} is x.`,
    ),
    choices: chooseAngles(context, key, [
      [90, 'The diagonals of a rectangle cross at 90° only if it is a square.'],
      [180 - key, `That is ∠${a}O${b}, beside x.`],
      [180 - given, `Triangle ${a}O${b} has two angles of ${given}°.`],
      [90 - given, `That is ∠O${b}${c}.`],
      [given, `x equals both base angles of triangle ${a}O${b} together.`],
      [45, 'The diagonals of a rectangle do not in general make 45°.'],
    ]),
    steps: [
      `The diagonals of a rectangle are equal and bisect each other, so O${a} = O${b} and ∠O${b}${a} = ${given}°.`,
      `x is an exterior angle of triangle ${a}O${b}, so x = ${given}° + ${given}° = **${key}°**.`,
    ],
  };
}

export const diagonalAngles: Template = {
  id: 'diagonal-angles',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-8-1-4': 'properties-diagonals' },
  ...dispatchByDifficulty({
    easy: askForOtherDiagonal,
    medium: askInRectangle,
    hard: askFromDifference,
  }),
};
