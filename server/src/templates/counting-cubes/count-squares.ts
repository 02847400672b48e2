import type { Point } from '../../figures/geometry.js';
import { drawLine, drawRectangle } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { askForShapeCount } from './count-by-size.js';

const CELL_SIZE = 34;
const GRIDS = {
  easy: { columnCount: 4, minHeight: 1, maxHeight: 3 },
  medium: { columnCount: 5, minHeight: 2, maxHeight: 4 },
  hard: { columnCount: 6, minHeight: 3, maxHeight: 5 },
};

function toPoint(column: number, level: number): Point {
  return [column * CELL_SIZE, -level * CELL_SIZE];
}

function listSquares(heights: number[]): Point[][] {
  return listIntegers(1, Math.max(...heights)).flatMap(side =>
    listIntegers(0, heights.length - side).flatMap(column => {
      const lowestHeight = Math.min(...heights.slice(column, column + side));
      return listIntegers(side, lowestHeight).map(level => [
        ...drawRectangle(
          toPoint(column, level),
          side * CELL_SIZE,
          side * CELL_SIZE,
        ).points,
      ]);
    }),
  );
}

function drawColumns(heights: number[]) {
  return heights.map((height, column) => {
    // One zigzag draws all the rungs of a column, which keeps the SVG small.
    const rungs = listIntegers(0, height).flatMap(level =>
      (level % 2 === 0 ? [column, column + 1] : [column + 1, column]).map(end =>
        toPoint(end, level),
      ),
    );
    return [
      drawRectangle(toPoint(column, height), CELL_SIZE, height * CELL_SIZE),
      drawLine(rungs),
    ];
  });
}

// Columns of 2, 3, 3 and 1 squares stand side by side. How many squares are there?
function buildDraft(context: TemplateContext): Draft | null {
  const { columnCount, minHeight, maxHeight } = GRIDS[context.difficulty];
  const heights = Array.from({ length: columnCount }, () =>
    pickInteger(minHeight, maxHeight, context.random),
  );
  return askForShapeCount(
    {
      noun: 'squares',
      drawing: drawColumns(heights),
      description: `Columns of small squares stand side by side on one line. From the left, their heights in squares are ${formatList(heights)}.`,
      shapes: listSquares(heights),
      getSize: square => getEntry(square, 1)[0] - getEntry(square, 0)[0],
    },
    context,
  );
}

export const countSquares: Template = {
  id: 'count-squares',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'counting-cubes',
    'counting-figures',
  ),
  buildDraft,
};
