import { interpolatePoint, ORIGIN } from '../../figures/geometry.js';
import {
  drawLabelBeside,
  drawRightAngle,
  drawSideLabel,
} from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { createFit } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, type Random } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { chooseMeasures } from '../measures.js';
import { formatCentimetres, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SLANT_MISTAKE =
  'The slanting side is not the height. The height meets the base at a right angle.';

/** The left side rises by `height` over `run`, and is `slant` long. A `top` of 0 makes a triangle. */
interface Outline {
  base: number;
  top: number;
  run: number;
  height: number;
  slant: number;
}

function pickOutline(random: Random): Omit<Outline, 'top'> {
  const factor = pickInteger(1, 5, random);
  const [run, height, slant] = [3 * factor, 4 * factor, 5 * factor];
  return {
    run,
    height,
    slant,
    base: pickInteger(7 * factor, 10 * factor, random),
  };
}

function renderOutline(
  { base, top, run, height, slant }: Outline,
  name: string,
): RenderedFigure {
  const fit = createFit([ORIGIN, [Math.max(base, run + top), height]], 250);
  const [apex, foot, right] = [
    fit([run, -height]),
    fit([run, 0]),
    fit([base, 0]),
  ];
  const topRight = fit([run + top, -height]);
  const hasTopLabel = top > 0 && top !== base;
  return renderFigure(
    [
      drawPolygon([ORIGIN, apex, ...(top > 0 ? [topRight] : []), right], {
        fill: PALETTE.tint,
      }),
      drawLine([apex, foot], { isDashed: true }),
      drawRightAngle([apex, foot, ORIGIN]),
      drawSideLabel(ORIGIN, apex, `${slant} cm`),
      drawLabelBeside(
        interpolatePoint(apex, foot, top > 0 ? 0.5 : 0.65),
        0,
        `${height} cm`,
      ),
      drawSideLabel(right, ORIGIN, `${base} cm`),
      hasTopLabel ? drawSideLabel(apex, topRight, `${top} cm`) : [],
    ],
    `A ${name} with a base of ${base} cm, ${hasTopLabel ? `a top of ${top} cm, ` : ''}a slanting side of ${slant} cm and a height of ${height} cm.`,
  );
}

// What is the area of this parallelogram, triangle or trapezium?
function askForArea(
  outline: Outline,
  name: string,
  formula: string,
  context: TemplateContext,
): Draft | null {
  const { base, top, height, slant } = outline;
  const meanWidth = (base + top) / 2;
  const key = meanWidth * height;
  const isHalved = top !== base;
  const choices = chooseMeasures(context, key, 'cm²', [
    [meanWidth * slant, SLANT_MISTAKE],
    [
      2 * key,
      isHalved
        ? `That leaves out the half in the area of a ${name}.`
        : 'The factor 2 belongs to the perimeter, not to the area.',
    ],
    [2 * meanWidth * slant, SLANT_MISTAKE],
    [
      key / 2,
      isHalved
        ? 'That halves twice.'
        : 'The half belongs to a triangle, not to a parallelogram.',
    ],
    [
      (slant * height) / (top === 0 ? 2 : 1),
      `The height of ${height} cm belongs to the base of ${base} cm, not to the slanting side.`,
    ],
    [base + height + slant, 'Adding lengths does not give an area.'],
  ]);
  return (
    choices && {
      stem: `What is the **area** of this ${name}?`,
      figure: renderOutline(outline, name),
      choices,
      steps: [
        `The height is the ${height} cm at a right angle to the base. The slanting side is not needed.`,
        `The area is ${formula} × ${height} = **${key} cm²**.`,
      ],
    }
  );
}

function askForParallelogram(context: TemplateContext): Draft | null {
  const outline = pickOutline(context.random);
  return askForArea(
    { ...outline, top: outline.base },
    'parallelogram',
    String(outline.base),
    context,
  );
}

function askForTriangleOrTrapezium(context: TemplateContext): Draft | null {
  const outline = pickOutline(context.random);
  const { base, run } = outline;
  const top = pickInteger(run, base - run - 1, context.random);
  return context.classLevel === 8
    ? askForArea(
        { ...outline, top },
        'trapezium',
        `1/2 × (${base} + ${top})`,
        context,
      )
    : askForArea({ ...outline, top: 0 }, 'triangle', `1/2 × ${base}`, context);
}

// How far apart are the slanting sides of this parallelogram?
function askForSecondHeight(context: TemplateContext): Draft | null {
  const outline = pickOutline(context.random);
  const { base, height, slant } = outline;
  const area = base * height;
  const key = area / slant;

  const choices = rejectGuessableChoices(
    context,
    chooseNumbers(
      context,
      key,
      [
        [base, 'The base is not at a right angle to the slanting sides.'],
        [height, 'That is the distance between the other two sides.'],
        [
          2 * key,
          'The area of a parallelogram has no half in it, so do not double.',
        ],
        [key / 2, 'The half belongs to a triangle, not to a parallelogram.'],
        [(base * slant) / height, SLANT_MISTAKE],
        [slant, 'That is the length of a slanting side.'],
      ],
      {
        format: formatCentimetres,
        isPlausible: value =>
          formatNumber(10 * value) === formatNumber(Math.round(10 * value)),
      },
    ),
  );
  return (
    choices && {
      stem: 'What is the perpendicular distance between the two **slanting** sides of this parallelogram?',
      figure: renderOutline({ ...outline, top: base }, 'parallelogram'),
      choices,
      steps: [
        `The area is ${base} × ${height} = ${area} cm².`,
        `With a slanting side as the base, the area is the same, so the distance is ${area} ÷ ${slant} = **${formatCentimetres(key)}**.`,
      ],
    }
  );
}

export const baseAndHeight: Template = {
  id: 'base-and-height',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: {
    'math-7-perimeter-area': 'parallelogram',
    'math-8-2-7': 'parallelogram',
  },
  ...dispatchByDifficulty({
    easy: askForParallelogram,
    medium: askForTriangleOrTrapezium,
    hard: askForSecondHeight,
  }),
};
