import { listArcPoints, ORIGIN, type Point } from '../../figures/geometry.js';
import { drawSideLabel } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { createFit, drawDimension } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { formatNumber, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const FORESHORTENING = 0.28;

interface Cylinder {
  radius: number;
  height: number;
  circumference: number;
  baseArea: number;
}

function renderCylinder({ radius, height }: Cylinder): RenderedFigure {
  const [halfWidth, depth] = createFit(
    [ORIGIN, [2 * radius, height]],
    170,
    135,
  )([radius, height]);
  const listRimPoints = (y: number, start: number, sweep: number) =>
    listArcPoints(ORIGIN, halfWidth, start, sweep).map(([x, dy]): Point => [
      x,
      y + dy * FORESHORTENING,
    ]);
  const rulerY = -halfWidth * FORESHORTENING - 10;
  return renderFigure(
    [
      drawPolygon(
        [[-halfWidth, 0], ...listRimPoints(depth, 180, 180), [halfWidth, 0]],
        { fill: PALETTE.fill },
      ),
      drawLine(listRimPoints(depth, 0, 180), {
        isDashed: true,
        strokeWidth: 1.5,
      }),
      drawPolygon(listRimPoints(0, 0, 360), { fill: PALETTE.lightFill }),
      drawDimension(
        [-halfWidth, rulerY],
        [halfWidth, rulerY],
        `${2 * radius} cm`,
      ),
      drawSideLabel([halfWidth, 0], [halfWidth, depth], `${height} cm`),
    ],
    `A cylinder ${2 * radius} cm across and ${height} cm high.`,
  );
}

// What is the area of a label round the tin? Of the whole tin?
function askForSurface(
  { radius, height, circumference, baseArea }: Cylinder,
  context: TemplateContext,
): Draft {
  const isWhole = context.difficulty === 'hard';
  const curved = circumference * height;
  const key = curved + (isWhole ? 2 * baseArea : 0);
  return {
    stem: isWhole
      ? 'What is the **total surface area** of this closed drum?'
      : 'A label covers the curved surface of this drum exactly. What is the **area** of the label?',
    choices: chooseMeasures(context, key, 'cm²', [
      [curved, 'That leaves out the two ends.'],
      [
        curved + baseArea,
        `That counts one end, but ${isWhole ? 'a closed drum has two' : 'the label covers neither'}.`,
      ],
      [curved + 2 * baseArea, 'The label does not cover the two ends.'],
      [
        2 * curved + (isWhole ? 8 * baseArea : 0),
        `${2 * radius} cm is the diameter, not the radius.`,
      ],
      [key - curved / 2, 'The distance round the drum is 2πr, not πr.'],
      [baseArea * height, 'That number is the volume.'],
      [
        key - curved + 2 * radius * height,
        'The curved surface is as long as the circumference, not the diameter.',
      ],
      [baseArea, 'That is the area of one end.'],
      [key + curved, 'The curved surface is counted only once.'],
    ]),
    steps: [
      `The radius is ${radius} cm, so the circumference is 2 × 22/7 × ${radius} = ${circumference} cm.`,
      isWhole
        ? `The curved surface is ${circumference} × ${height} = ${formatNumber(curved)} cm², and each end is 22/7 × ${radius}² = ${formatNumber(baseArea)} cm². The total is **${formatNumber(key)} cm²**.`
        : `The label unrolls into a rectangle of ${circumference} × ${height} = **${formatNumber(key)} cm²**.`,
    ],
  };
}

// What is the volume?
function askForVolume(
  { radius, height, circumference, baseArea }: Cylinder,
  context: TemplateContext,
): Draft {
  const key = baseArea * height;
  return {
    stem: 'What is the **volume** of this drum?',
    choices: chooseMeasures(context, key, 'cm³', [
      [4 * key, `${2 * radius} cm is the diameter, not the radius.`],
      [2 * key, 'The area of the base is πr², not 2πr².'],
      [
        (22 * radius * height ** 2) / 7,
        'It is the radius that is squared, not the height.',
      ],
      [
        circumference * height,
        'That number is the area of the curved surface.',
      ],
      [
        baseArea,
        'That number is the area of the base. Multiply it by the height.',
      ],
      [radius ** 2 * height, 'That leaves out π.'],
    ]),
    steps: [
      `The radius is ${radius} cm, so the base is 22/7 × ${radius}² = ${formatNumber(baseArea)} cm².`,
      `The volume is ${formatNumber(baseArea)} × ${height} = **${formatNumber(key)} cm³**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const radius = 7 * pickInteger(1, 3, random);
  const height = pickOne(
    listIntegers(radius + 1, 3 * radius + 4).filter(
      value => radius === 7 || value % 5 === 0,
    ),
    random,
  );
  const cylinder = {
    radius,
    height,
    circumference: (44 * radius) / 7,
    baseArea: (22 * radius ** 2) / 7,
  };
  const draft = (difficulty === 'medium' ? askForVolume : askForSurface)(
    cylinder,
    context,
  );
  return (
    draft.choices && {
      ...draft,
      stem: `${draft.stem} (Take π = 22/7.)`,
      figure: renderCylinder(cylinder),
    }
  );
}

export const cylinderMeasures: Template = {
  id: 'cylinder-measures',
  format: 'word_problem',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-surface-volume': 'cylinder-surface' },
  buildDraft,
};
