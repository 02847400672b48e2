import { PALETTE } from './palette.js';
import {
  drawLine,
  drawRectangle,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

export type Cell = readonly [column: number, row: number];

export function listCells(columnCount: number, rowCount: number): Cell[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => [
    index % columnCount,
    Math.floor(index / columnCount),
  ]);
}

export function hasCell(cells: readonly Cell[], [column, row]: Cell): boolean {
  return cells.some(cell => cell[0] === column && cell[1] === row);
}

/** "row 1 column 3; row 2 column 1", counted from 1 at the top left. */
export function describeCells(cells: readonly Cell[]): string {
  return cells
    .map(([column, row]) => `row ${row + 1} column ${column + 1}`)
    .join('; ');
}

export function drawCells(
  cells: readonly Cell[],
  size: number,
  style: ShapeStyle,
): Drawing {
  return cells.map(([column, row]) =>
    drawRectangle([column * size, row * size], size, size, style),
  );
}

/** Draws squared paper with its top left corner at the origin. */
export function drawGridLines(
  columnCount: number,
  rowCount: number,
  size: number,
  strokeWidth = 1,
): Drawing {
  const style = { stroke: PALETTE.guide, strokeWidth };
  return [
    Array.from({ length: columnCount + 1 }, (_, column) =>
      drawLine(
        [
          [column * size, 0],
          [column * size, rowCount * size],
        ],
        style,
      ),
    ),
    Array.from({ length: rowCount + 1 }, (_, row) =>
      drawLine(
        [
          [0, row * size],
          [columnCount * size, row * size],
        ],
        style,
      ),
    ),
  ];
}
