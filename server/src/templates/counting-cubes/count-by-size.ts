import {
  createScaling,
  createTranslation,
  type Point,
} from '../../figures/geometry.js';
import { measureShapes } from '../../figures/layout.js';
import { SOLUTION_LABEL } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawLabel,
  drawPolygon,
  listShapes,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { chooseNumbers } from '../choices.js';
import { sumNumbers } from '../numbers.js';
import type { Distractor, Draft, TemplateContext } from '../template.js';

interface CountingPuzzle {
  /** What is counted, in the plural. */
  noun: string;
  drawing: Drawing;
  description: string;
  /** The vertices of each shape that counts. */
  shapes: Point[][];
  /** Equal for congruent shapes, and larger for larger ones. */
  getSize: (shape: Point[]) => number;
}

const MAX_SIZE_COUNT = 6;
const THUMBNAIL = { size: 78, pitchX: 94, pitchY: 108, columnCount: 3 };

/** Shades one shape of each size in a small copy of the figure, above their number. */
function drawTally(drawing: Drawing, groups: Point[][][]): Drawing {
  const { left, top, right, bottom } = measureShapes(listShapes(drawing));
  const { size, pitchX, pitchY, columnCount } = THUMBNAIL;
  const scale = size / Math.max(right - left, bottom - top);
  return groups.map((group, index) => {
    const highlight = drawPolygon(getEntry(group, 0), {
      fill: PALETTE.leaf,
      stroke: 'none',
    });
    const thumbnail = transformDrawing(
      [highlight, drawing],
      createTranslation(-left, -top),
      createScaling(scale),
    );
    const label = drawLabel(
      [((right - left) * scale) / 2, (bottom - top) * scale + 13],
      group.length,
      SOLUTION_LABEL,
    );
    return transformDrawing(
      [thumbnail, label],
      createTranslation(
        (index % columnCount) * pitchX,
        Math.floor(index / columnCount) * pitchY,
      ),
    );
  });
}

function listMiscounts(
  counts: number[],
  key: number,
  noun: string,
): Distractor<number>[] {
  return [
    [getEntry(counts, 0), `That counts only the smallest ${noun}.`],
    ...counts
      .slice(1)
      .map((count): Distractor<number> => [
        key - count,
        `That misses ${count} of the larger ${noun}. Count one size at a time.`,
      ]),
    ...[1, 2, 4].map((count): Distractor<number> => [
      key + count,
      `That counts ${count} too many. Check that no shape is counted twice.`,
    ]),
  ];
}

export function askForShapeCount(
  { noun, drawing, description, shapes, getSize }: CountingPuzzle,
  context: TemplateContext,
): Draft | null {
  const sizes = [...new Set(shapes.map(getSize))].sort(
    (first, second) => first - second,
  );
  if (sizes.length < 2 || sizes.length > MAX_SIZE_COUNT) {
    return null;
  }
  const groups = sizes.map(size =>
    shapes.filter(shape => getSize(shape) === size),
  );
  const counts = groups.map(group => group.length);
  const key = sumNumbers(counts);
  return {
    stem: `How many **${noun}** are there in this figure?`,
    figure: renderFigure(drawing, description),
    choices: chooseNumbers(context, key, listMiscounts(counts, key, noun)),
    steps: [
      `Count the ${noun} one size at a time, from the smallest up. Each small picture shades one, and says how many have its size.`,
      `${counts.join(' + ')} = **${key}**.`,
    ],
    solutionFigure: renderFigure(
      drawTally(drawing, groups),
      `One shape of each size, shaded. Their numbers are ${counts.join(', ')}.`,
    ),
  };
}
