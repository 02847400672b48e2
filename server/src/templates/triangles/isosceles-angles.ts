import { listSegments, movePoint } from '../../figures/geometry.js';
import { drawEqualSideMark, drawLabelBeside } from '../../figures/marks.js';
import {
  drawAngleValue,
  drawVertexLabels,
  intersectLines,
  locateTriangle,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, type Random } from '../../random.js';
import { rejectGuessableChoices } from '../choices.js';
import { chooseAngles, pickPointNames } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const APEX_MISTAKE = 'The equal angles are the two opposite the equal sides.';

function pickIsosceles(random: Random) {
  const base = pickInteger(36, 72, random);
  const [a, c, b] = locateTriangle(base, base, 190);
  const outline = [
    drawPolygon([a, c, b]),
    drawEqualSideMark(a, b),
    drawEqualSideMark(a, c),
    drawLabelBeside(a, 90, 'A'),
    drawLabelBeside(b, 270, 'B'),
    drawLabelBeside(c, 270, 'C'),
  ];
  return { base, apex: 180 - 2 * base, a, b, c, outline };
}

// AB = AC and ∠A = 50°. Find ∠C.
function askForBaseAngle(context: TemplateContext): Draft | null {
  const { base, apex, a, b, c, outline } = pickIsosceles(context.random);
  const choices = rejectGuessableChoices(
    context,
    chooseAngles(context, base, [
      [apex, APEX_MISTAKE],
      [180 - 2 * apex, APEX_MISTAKE],
      [2 * base, `${2 * base}° is shared by the two base angles.`],
      [apex / 2, `Take ${apex}° from 180° before you halve.`],
      [
        90 - apex,
        `Take the ${apex}° from 180° and then halve, not the other way round.`,
      ],
      [60, 'Every angle is 60° only if all three sides are equal.'],
      [90 + base, 'The angles of a triangle add up to 180°, not to 360°.'],
    ]),
  );
  return (
    choices && {
      stem: 'AB = AC. What is the value of **x**?',
      figure: renderFigure(
        [
          drawAngleValue([b, a, c], apex),
          drawAngleValue([a, c, b], 'x'),
          outline,
        ],
        `Triangle ABC, with angle A ${apex}° and angle C marked x.`,
      ),
      choices,
      steps: [
        'Angles opposite equal sides are equal, so ∠B = ∠C = x.',
        `x = (180° − ${apex}°) ÷ 2 = **${base}°**.`,
      ],
    }
  );
}

// AB = AC and the exterior angle at C is 115°. Find ∠A.
function askForApex(context: TemplateContext): Draft | null {
  const { base, apex, a, b, c, outline } = pickIsosceles(context.random);
  const [d, exterior] = [movePoint(c, 0, 65), 180 - base];
  const choices = rejectGuessableChoices(
    context,
    chooseAngles(context, apex, [
      [base, `${base}° is each base angle.`],
      [exterior / 2, APEX_MISTAKE],
      [exterior, 'Both base angles have to be taken from 180°.'],
      [2 * base, 'That is the sum of the base angles. Take it from 180°.'],
      [apex / 2, 'There is only one angle at A, so do not halve it.'],
      [60, 'Every angle is 60° only if all three sides are equal.'],
    ]),
  );
  return (
    choices && {
      stem: 'AB = AC, and BC is extended to D. What is the value of **x**?',
      figure: renderFigure(
        [
          drawAngleValue([a, c, d], exterior),
          drawAngleValue([b, a, c], 'x'),
          outline,
          drawLine([c, d]),
          drawLabelBeside(d, 270, 'D'),
        ],
        `Triangle ABC with BC extended to D. Angle ACD is ${exterior}° and angle A is x.`,
      ),
      choices,
      steps: [
        `∠ACB = 180° − ${exterior}° = ${base}°, and ∠B is the same because AB = AC.`,
        `x = 180° − 2 × ${base}° = **${apex}°**.`,
      ],
    }
  );
}

// BD = AD = AC, with D on BC, and ∠B = 32°. Find ∠DAC.
function askAcrossTwoTriangles(context: TemplateContext): Draft | null {
  const { a, b, c, d } = pickPointNames(context.random);
  const given = pickInteger(24, 37, context.random);
  const key = 180 - 4 * given;
  const [apex, right, left] = locateTriangle(given, 2 * given, 250);
  const foot = intersectLines(apex, 2 * given, left, 0);
  const choices = rejectGuessableChoices(
    context,
    chooseAngles(context, key, [
      [given, `${given}° is ∠${b}${a}${d}.`],
      [2 * given, `${2 * given}° is each base angle of triangle ${a}${d}${c}.`],
      [180 - 2 * given, `${180 - 2 * given}° is ∠${a}${d}${b}.`],
      [180 - 3 * given, `That is the whole of ∠${b}${a}${c}.`],
      [90 - given, APEX_MISTAKE],
      [
        key / 2,
        `Triangle ${a}${d}${c} has only one angle at ${a}, so do not halve it.`,
      ],
    ]),
  );
  return (
    choices && {
      stem: `${b}${d} = ${a}${d} = ${a}${c}. What is the value of **x**?`,
      figure: renderFigure(
        [
          drawAngleValue([apex, left, right], given),
          drawAngleValue([foot, apex, right], 'x'),
          drawPolygon([apex, right, left]),
          drawLine([apex, foot]),
          listSegments([left, foot, apex, right]).map(([from, to]) =>
            drawEqualSideMark(from, to),
          ),
          drawVertexLabels([apex, right, left], a + c + b),
          drawLabelBeside(foot, 270, d),
        ],
        `Triangle ${a}${b}${c} with ${d} on ${b}${c}. Angle ${b} is ${given}° and angle ${d}${a}${c} is x.`,
      ),
      choices,
      steps: [
        `${b}${d} = ${a}${d}, so ∠${b}${a}${d} = ${given}°, and the exterior angle ${a}${d}${c} is ${2 * given}°.`,
        `${a}${d} = ${a}${c}, so ∠${c} = ${2 * given}° too.`,
        `x = 180° − 2 × ${2 * given}° = **${key}°**.`,
      ],
    }
  );
}

export const isoscelesAngles: Template = {
  id: 'isosceles-angles',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-7-2-1': 'angles-isosceles' },
  ...dispatchByDifficulty({
    easy: askForBaseAngle,
    medium: askForApex,
    hard: askAcrossTwoTriangles,
  }),
};
