import {
  createTranslation,
  movePoint,
  ORIGIN,
} from '../../figures/geometry.js';
import { drawSideLabel } from '../../figures/marks.js';
import { createFit, drawEdgeLabels } from '../../figures/polygons.js';
import { drawPolyhedron, listWalls } from '../../figures/polyhedra.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { formatNumber } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Cuboid {
  length: number;
  breadth: number;
  height: number;
  volume: number;
  baseArea: number;
  wallArea: number;
}

/** An oblique projection, which draws the breadth at half its length. */
function renderCuboid(
  { length, breadth, height }: Cuboid,
  isHeightKnown: boolean,
): RenderedFigure {
  const [dx, dy] = movePoint(ORIGIN, 40, breadth / 2);
  const fit = createFit(
    [
      [0, 0],
      [length + dx, height - dy],
    ],
    185,
    140,
  );
  const [backLeft, backRight, frontRight] = [
    fit([dx, dy]),
    fit([length + dx, dy]),
    fit([length, 0]),
  ];
  const base = [backLeft, backRight, frontRight, ORIGIN];
  const top = base.map(createTranslation(...fit([0, -height])));
  const heightText = isHeightKnown ? `${height} cm` : 'h';
  return renderFigure(
    [
      drawPolyhedron([base.toReversed(), top, ...listWalls(top, base)]),
      drawEdgeLabels(base, ['', `${breadth} cm`, `${length} cm`]),
      drawSideLabel(ORIGIN, getEntry(top, 3), heightText),
    ],
    `A cuboid of length ${length} cm, breadth ${breadth} cm and height ${heightText}.`,
  );
}

// What is the volume?
function askForVolume(
  { length, breadth, height, volume, baseArea, wallArea }: Cuboid,
  context: TemplateContext,
): Draft {
  return {
    stem: 'What is the **volume** of this cuboid?',
    choices: chooseMeasures(context, volume, 'cm³', [
      [2 * baseArea + wallArea, 'That number is the surface area.'],
      [
        baseArea,
        'That number is the area of the base. Multiply it by the height.',
      ],
      [
        length + breadth + height,
        'Multiply the three lengths; do not add them.',
      ],
      [
        2 * volume,
        'The factor 2 belongs to the surface area, not to the volume.',
      ],
      [length ** 3, 'Only a cube has the same length in all three directions.'],
      [
        baseArea * length,
        'That uses the length twice and leaves out the height.',
      ],
    ]),
    steps: [
      `The base has an area of ${length} × ${breadth} = ${baseArea} cm².`,
      `The volume is ${baseArea} × ${height} = **${formatNumber(volume)} cm³**.`,
    ],
  };
}

// What is the surface area? How much card makes an open box of known volume?
function askForSurface(
  { length, breadth, height, volume, baseArea, wallArea }: Cuboid,
  context: TemplateContext,
): Draft {
  const isOpen = context.difficulty === 'hard';
  const key = wallArea + (isOpen ? 1 : 2) * baseArea;
  return {
    stem: isOpen
      ? `This box has **no lid** and holds ${formatNumber(volume)} cm³. What area of card makes its base and four walls?`
      : 'What is the **total surface area** of this closed box?',
    choices: chooseMeasures(context, key, 'cm²', [
      [wallArea, 'That is the area of the four walls alone.'],
      [wallArea + baseArea, 'That leaves out the lid.'],
      [wallArea + 2 * baseArea, 'That counts a lid, and this box has none.'],
      [wallArea / 2 + baseArea, 'That counts only three faces.'],
      [volume, 'That number is the volume.'],
      [6 * baseArea, 'The faces of a cuboid are not all the same size.'],
      [key + wallArea, 'That counts each wall twice.'],
    ]),
    steps: [
      ...(isOpen
        ? [
            `h = ${formatNumber(volume)} ÷ (${length} × ${breadth}) = ${height} cm.`,
          ]
        : []),
      `The four walls have an area of 2 × (${length} + ${breadth}) × ${height} = ${wallArea} cm².`,
      `With the base${isOpen ? '' : ' and the lid'}, that is ${wallArea} + ${isOpen ? '' : '2 × '}${baseArea} = **${key} cm²**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [length, breadth, height] = [
    pickInteger(8, 14, random),
    pickInteger(4, 7, random),
    pickInteger(4, 9, random),
  ];
  const baseArea = length * breadth;
  const cuboid = {
    length,
    breadth,
    height,
    baseArea,
    volume: baseArea * height,
    wallArea: 2 * (length + breadth) * height,
  };
  const draft = (difficulty === 'easy' ? askForVolume : askForSurface)(
    cuboid,
    context,
  );
  return (
    draft.choices && {
      ...draft,
      figure: renderCuboid(cuboid, difficulty !== 'hard'),
    }
  );
}

export const cuboidMeasures: Template = {
  id: 'cuboid-measures',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-surface-volume': 'cuboid-surface' },
  buildDraft,
};
