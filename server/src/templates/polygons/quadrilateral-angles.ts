import {
  getDistance,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { drawLabelBeside } from '../../figures/marks.js';
import {
  drawAngleValue,
  drawVertexLabels,
  intersectLines,
  locateTriangle,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, type Random } from '../../random.js';
import { chooseConvexAngles } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const MIN_SIDE = 85;

/** A is at the bottom left, and the letters run anticlockwise. Null if a side is too short to label. */
function pickQuadrilateral(random: Random) {
  const [atA, atB, atD] = [
    2 * pickInteger(30, 52, random),
    2 * pickInteger(30, 52, random),
    2 * pickInteger(40, 62, random),
  ];
  const atC = 360 - atA - atB - atD;
  const [a, b]: [Point, Point] = [ORIGIN, [200, 0]];
  const d = movePoint(a, atA, 125);
  const c = intersectLines(b, 180 - atB, d, atA + atD - 180);
  const isLegible =
    atC > 55 &&
    atC < 135 &&
    c[1] > -190 &&
    c[1] < -MIN_SIDE &&
    getDistance(c, d) > MIN_SIDE;
  const outline = [
    drawPolygon([a, b, c, d]),
    drawVertexLabels([a, b, c, d], 'ABCD'),
  ];
  return isLegible ? { atA, atB, atC, atD, a, b, c, d, outline } : null;
}

// Three angles of a quadrilateral are known. Find the fourth.
function askForFourthAngle(context: TemplateContext): Draft | null {
  const quadrilateral = pickQuadrilateral(context.random);
  if (!quadrilateral) {
    return null;
  }
  const { atA, atB, atC, atD, a, b, c, d, outline } = quadrilateral;
  return {
    stem: 'What is the value of **x** in quadrilateral ABCD?',
    figure: renderFigure(
      [
        drawAngleValue([d, a, b], atA),
        drawAngleValue([a, b, c], atB),
        drawAngleValue([c, d, a], atD),
        drawAngleValue([b, c, d], 'x'),
        outline,
      ],
      `Quadrilateral ABCD, with angle A ${atA}°, angle B ${atB}°, angle D ${atD}° and angle C marked x.`,
    ),
    choices: chooseConvexAngles(context, atC, [
      [
        180 - atC,
        'The four angles add up to 360°, so take the sum of the three from 360°.',
      ],
      [
        atA,
        'Opposite angles are equal in a parallelogram, but not in every quadrilateral.',
      ],
      [
        180 - atB,
        'Neighbouring angles add up to 180° only between parallel sides.',
      ],
      [
        180 - atD,
        'Neighbouring angles add up to 180° only between parallel sides.',
      ],
      [atC + atD, '∠D has to be taken away too.'],
    ]),
    steps: [
      'The angles of a quadrilateral add up to 360°.',
      `x = 360° − ${atA}° − ${atB}° − ${atD}° = **${atC}°**.`,
    ],
  };
}

// In a parallelogram, ∠B = 110° and ∠DAC = 40°. Find ∠ACD.
function askInParallelogram(context: TemplateContext): Draft {
  const [key, given] = [
    pickInteger(24, 38, context.random),
    pickInteger(32, 48, context.random),
  ];
  const atB = 180 - key - given;
  const [c, b, a] = locateTriangle(key, atB, 240);
  const d: Point = [c[0] - b[0], c[1]];
  return {
    stem: 'ABCD is a parallelogram. What is the value of **x**?',
    figure: renderFigure(
      [
        drawAngleValue([a, b, c], atB),
        drawAngleValue([d, a, c], given),
        drawAngleValue([a, c, d], 'x'),
        drawPolygon([a, b, c, d]),
        drawLine([a, c]),
        drawVertexLabels([a, b, c, d], 'ABCD'),
      ],
      `Parallelogram ABCD with diagonal AC. Angle B is ${atB}°, angle DAC is ${given}° and angle ACD is x.`,
    ),
    choices: chooseConvexAngles(context, key, [
      [given, 'The alternate angle of ∠DAC is ∠ACB, not ∠ACD.'],
      [180 - atB, 'That is the whole of ∠BCD.'],
      [
        (180 - atB) / 2,
        'A diagonal bisects the corners of a rhombus, but not of every parallelogram.',
      ],
      [
        atB - given,
        '∠D is opposite ∠B, so it equals it; they do not add up to 180°.',
      ],
      [atB - 90, 'There is no right angle here, so 90° plays no part.'],
      [key / 2, 'Triangle ACD has only one angle at C, so do not halve it.'],
      [
        Math.abs(180 - atB - 2 * given),
        `The ${given}° angle is taken away only once.`,
      ],
    ]),
    steps: [
      `Opposite angles of a parallelogram are equal, so ∠D = ${atB}°.`,
      `In triangle ACD, x = 180° − ${atB}° − ${given}° = **${key}°**.`,
    ],
  };
}

// The bisectors of ∠A and ∠B meet at O, and ∠C and ∠D are known. Find ∠AOB.
function askBetweenBisectors(context: TemplateContext): Draft | null {
  const quadrilateral = pickQuadrilateral(context.random);
  if (!quadrilateral) {
    return null;
  }
  const { atA, atB, atC, atD, a, b, c, d, outline } = quadrilateral;
  const o = intersectLines(a, atA / 2, b, 180 - atB / 2);
  const key = (atC + atD) / 2;
  return {
    stem: 'AO and BO bisect ∠A and ∠B of quadrilateral ABCD. What is the value of **x**?',
    figure: renderFigure(
      [
        drawAngleValue([b, c, d], atC),
        drawAngleValue([c, d, a], atD),
        drawAngleValue([a, o, b], 'x'),
        outline,
        drawLine([a, o, b]),
        drawLabelBeside(o, 90, 'O'),
      ],
      `Quadrilateral ABCD with O inside it. Angle C is ${atC}°, angle D is ${atD}° and angle AOB is x.`,
    ),
    choices: chooseConvexAngles(context, key, [
      [180 - key, 'That is ∠OAB + ∠OBA. Take it from 180°.'],
      [atA + atB, 'That is ∠A + ∠B.'],
      [180 - atA - atB, 'Triangle AOB has only half of ∠A and half of ∠B.'],
      [90, 'The bisectors meet at 90° only if AD is parallel to BC.'],
      [atC + atD, 'That is ∠C + ∠D, which is twice x.'],
      [atC, 'x depends on ∠D as well as on ∠C.'],
      [atD, 'x depends on ∠C as well as on ∠D.'],
      [key / 2, 'The angles at A and B are halved, but the angle at O is not.'],
    ]),
    steps: [
      `∠A + ∠B = 360° − ${atC}° − ${atD}° = ${atA + atB}°, so their halves add up to ${180 - key}°.`,
      `In triangle AOB, x = 180° − ${180 - key}° = **${key}°**.`,
    ],
  };
}

export const quadrilateralAngles: Template = {
  id: 'quadrilateral-angles',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-8-1-4': 'angle-sum' },
  ...dispatchByDifficulty({
    easy: askForFourthAngle,
    medium: askInParallelogram,
    hard: askBetweenBisectors,
  }),
};
