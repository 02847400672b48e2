import { movePoint } from '../../figures/geometry.js';
import { drawLabelBeside } from '../../figures/marks.js';
import {
  drawAngleValue,
  intersectLines,
  locateTriangle,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, type Random } from '../../random.js';
import { rejectGuessableChoices } from '../choices.js';
import { chooseConvexAngles } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** The angles at A (the apex), B (on the left) and C. */
function pickTriangle(random: Random) {
  const [atB, atC] = [
    2 * pickInteger(16, 38, random),
    2 * pickInteger(16, 38, random),
  ];
  const [a, c, b] = locateTriangle(atB, atC, 190);
  const outline = [
    drawPolygon([a, c, b]),
    drawLabelBeside(a, 90, 'A'),
    drawLabelBeside(b, 270, 'B'),
    drawLabelBeside(c, 270, 'C'),
  ];
  return { atA: 180 - atB - atC, atB, atC, a, b, c, outline };
}

// ∠B = 50° and ∠C = 64°. Find ∠A.
function askForThirdAngle(context: TemplateContext): Draft | null {
  const { atA, atB, atC, a, b, c, outline } = pickTriangle(context.random);
  const choices = rejectGuessableChoices(
    context,
    chooseConvexAngles(context, atA, [
      [atB + atC, 'That is the sum of the known angles. Take it from 180°.'],
      [180 - atB, `The ${atC}° angle has to be taken away too.`],
      [atA + 10, 'Check the subtraction: that is 10° too large.'],
      [atB, 'Two angles are equal only if the sides opposite them are.'],
      [
        Math.abs(atB - atC),
        'The third angle is not the difference of the other two.',
      ],
      [90 - atB, 'Two angles add up to 90° only in a right triangle.'],
      [atC, 'Two angles are equal only if the sides opposite them are.'],
    ]),
  );
  return (
    choices && {
      stem: 'What is the value of **x** in triangle ABC?',
      figure: renderFigure(
        [
          drawAngleValue([a, b, c], atB),
          drawAngleValue([a, c, b], atC),
          drawAngleValue([b, a, c], 'x'),
          outline,
        ],
        `Triangle ABC, with angle B ${atB}°, angle C ${atC}° and angle A marked x.`,
      ),
      choices,
      steps: [
        'The angles of a triangle add up to 180°.',
        `x = 180° − ${atB}° − ${atC}° = **${atA}°**.`,
      ],
    }
  );
}

// ∠B = 50° and the exterior angle at C is 116°. Find ∠A.
function askFromExterior(context: TemplateContext): Draft | null {
  const { atA, atB, atC, a, b, c, outline } = pickTriangle(context.random);
  const [d, exterior] = [movePoint(c, 0, 65), 180 - atC];
  const choices = rejectGuessableChoices(
    context,
    chooseConvexAngles(context, atA, [
      [atC, `${atC}° is ∠ACB, the neighbour of the exterior angle.`],
      [
        180 - exterior - atB,
        `${exterior}° is outside the triangle, so it is not one of its three angles.`,
      ],
      [exterior + atB, `Subtract ∠B from the exterior angle; do not add it.`],
      [exterior, 'The exterior angle equals both opposite angles together.'],
      [180 - atB, '∠ACB has to be taken away too.'],
      [atA + 10, 'Check the subtraction: that is 10° too large.'],
      [exterior / 2, 'The two opposite angles need not be equal.'],
      [atB, 'Two angles are equal only if the sides opposite them are.'],
    ]),
  );
  return (
    choices && {
      stem: 'Side BC is extended to D. What is the value of **x**?',
      figure: renderFigure(
        [
          drawAngleValue([a, b, c], atB),
          drawAngleValue([a, c, d], exterior),
          drawAngleValue([b, a, c], 'x'),
          outline,
          drawLine([c, d]),
          drawLabelBeside(d, 270, 'D'),
        ],
        `Triangle ABC with BC extended to D. Angle B is ${atB}°, angle ACD is ${exterior}° and angle A is x.`,
      ),
      choices,
      steps: [
        'An exterior angle equals the sum of the two opposite interior angles.',
        `x = ${exterior}° − ${atB}° = **${atA}°**.`,
      ],
    }
  );
}

// ∠B = 50°, ∠C = 64° and AD bisects ∠A. Find ∠ADC.
function askAtBisector(context: TemplateContext): Draft | null {
  const { atA, atB, atC, a, b, c, outline } = pickTriangle(context.random);
  const key = atB + atA / 2;
  const d = intersectLines(a, key, b, 0);
  const choices = rejectGuessableChoices(
    context,
    chooseConvexAngles(context, key, [
      [180 - key, `${180 - key}° is ∠ADB, on the other side of AD.`],
      [90, 'An angle bisector need not be perpendicular to the opposite side.'],
      [atA, `${atA}° is ∠BAC.`],
      [atA / 2, `${atA / 2}° is ∠BAD.`],
      [atA + atB, 'Only half of ∠BAC lies in triangle ABD.'],
      [
        atB + atC,
        'x is an exterior angle of triangle ABD, not of triangle ABC.',
      ],
      [180 - atA / 2, '∠C has to be taken away too.'],
    ]),
  );
  return (
    choices && {
      stem: 'AD bisects ∠BAC. What is the value of **x**?',
      figure: renderFigure(
        [
          drawAngleValue([a, b, c], atB),
          drawAngleValue([a, c, b], atC),
          drawAngleValue([a, d, c], 'x'),
          outline,
          drawLine([a, d]),
          drawLabelBeside(d, 270, 'D'),
        ],
        `Triangle ABC with D on BC. Angle B is ${atB}°, angle C is ${atC}° and angle ADC is x.`,
      ),
      choices,
      steps: [
        `∠BAC = 180° − ${atB}° − ${atC}° = ${atA}°, so ∠BAD = ${atA / 2}°.`,
        `x is an exterior angle of triangle ABD, so x = ${atB}° + ${atA / 2}° = **${key}°**.`,
      ],
    }
  );
}

export const triangleAngles: Template = {
  id: 'triangle-angles',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-7-1-7': 'angle-sum' },
  ...dispatchByDifficulty({
    easy: askForThirdAngle,
    medium: askFromExterior,
    hard: askAtBisector,
  }),
};
