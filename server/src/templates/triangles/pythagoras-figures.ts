import { ORIGIN } from '../../figures/geometry.js';
import {
  drawRightAngle,
  drawSideLabel,
  REGION_STYLES,
} from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { createFit, drawEdgeLabels } from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawLine,
  drawPolygon,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  explainHeight,
  explainHypotenuse,
  listWrongHeights,
  listWrongHypotenuses,
  pickTriple,
} from './triples.js';

const SHAPE_STYLE: ShapeStyle = { fill: PALETTE.lightFill };

// The shorter sides are 6 cm and 8 cm. Find the hypotenuse.
function askForHypotenuse(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const { base, height, hypotenuse } = triple;
  const fit = createFit([ORIGIN, [base, height]]);
  const [top, right] = [fit([0, -height]), fit([base, 0])];
  const vertices = [top, right, ORIGIN];
  return {
    stem: 'What is the length **x**?',
    figure: renderFigure(
      [
        drawPolygon(vertices, SHAPE_STYLE),
        drawRightAngle([top, ORIGIN, right]),
        drawEdgeLabels(vertices, ['x', `${base} cm`, `${height} cm`]),
      ],
      `A triangle with sides of ${base} cm and ${height} cm at a right angle. The third side is x.`,
    ),
    choices: chooseMeasures(
      context,
      hypotenuse,
      'cm',
      listWrongHypotenuses(triple),
    ),
    steps: [
      'x is opposite the right angle, so it is the hypotenuse.',
      `${explainHypotenuse(triple)} **${hypotenuse} cm**.`,
    ],
  };
}

// An isosceles triangle has sides of 13 cm, 13 cm and 10 cm. Find its height.
function askForAltitude(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const { base, height, hypotenuse } = triple;
  const fit = createFit([ORIGIN, [2 * base, height]], 220);
  const [apex, right] = [fit([0, -height]), fit([base, 0])];
  const vertices = [apex, right, fit([-base, 0])];
  const side = `${hypotenuse} cm`;
  return {
    stem: 'What is the height **x** of this isosceles triangle?',
    figure: renderFigure(
      [
        drawPolygon(vertices, SHAPE_STYLE),
        drawLine([apex, ORIGIN], { isDashed: true }),
        drawRightAngle([apex, ORIGIN, right]),
        drawEdgeLabels(vertices, [side, `${2 * base} cm`, side]),
        drawSideLabel(apex, ORIGIN, 'x'),
      ],
      `A triangle with two sides of ${side} on a base of ${2 * base} cm. Its height is x.`,
    ),
    choices: chooseMeasures(context, height, 'cm', listWrongHeights(triple)),
    steps: [
      `The height halves the base, making a right triangle with a side of ${base} cm and a hypotenuse of ${side}.`,
      `${explainHeight(triple)} **${height} cm**.`,
    ],
  };
}

// A right trapezium has parallel sides of 7 cm and 12 cm, 12 cm apart. Find its slanting side.
function askForSlant(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const { base, height, hypotenuse } = triple;
  const top = pickInteger(
    Math.ceil(hypotenuse / 2),
    hypotenuse,
    context.random,
  );
  const fit = createFit([ORIGIN, [top + base, height]]);
  const [topLeft, topRight, right, foot] = [
    fit([0, -height]),
    fit([top, -height]),
    fit([top + base, 0]),
    fit([top, 0]),
  ];
  const vertices = [topLeft, topRight, right, ORIGIN];
  const drawing = [
    drawPolygon(vertices, SHAPE_STYLE),
    drawRightAngle([topLeft, ORIGIN, right]),
    drawRightAngle([ORIGIN, topLeft, topRight]),
    drawEdgeLabels(vertices, [
      `${top} cm`,
      'x',
      `${top + base} cm`,
      `${height} cm`,
    ]),
  ];
  return {
    stem: 'What is the length **x**?',
    figure: renderFigure(
      drawing,
      `A quadrilateral with a top of ${top} cm and a base of ${top + base} cm, both at right angles to its left side of ${height} cm. Its right side is x.`,
    ),
    choices: chooseMeasures(context, hypotenuse, 'cm', [
      [
        Math.round(Math.hypot(top + base, height)),
        `That uses the whole base. The right triangle has only ${base} cm of it.`,
      ],
      ...listWrongHypotenuses(triple),
    ]),
    steps: [
      `Drop a perpendicular to the base. It cuts off a right triangle with sides of ${height} cm and ${top + base} − ${top} = ${base} cm.`,
      `${explainHypotenuse(triple)} **${hypotenuse} cm**.`,
    ],
    solutionFigure: renderFigure(
      [
        drawing,
        drawPolygon([topRight, right, foot], REGION_STYLES.solution),
        drawRightAngle([topRight, foot, right]),
      ],
      'A perpendicular from the top right corner cuts off a right triangle.',
    ),
  };
}

export const pythagorasFigures: Template = {
  id: 'pythagoras-figures',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: {
    'math-7-pythagoras': 'diagonals',
    'math-8-2-2': 'pythagoras-theorem',
  },
  ...dispatchByDifficulty({
    easy: askForHypotenuse,
    medium: askForAltitude,
    hard: askForSlant,
  }),
};
