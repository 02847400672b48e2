import type { Point } from './geometry.js';
import { REGION_STYLES } from './marks.js';
import { PALETTE } from './palette.js';
import {
  drawCircle,
  drawLabel,
  drawRectangle,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

/** A cell that holds a letter is an unknown, and one with no text is empty. */
function getCellStyle(text: string): ShapeStyle {
  if (/[a-z?]/i.test(text)) {
    return REGION_STYLES.unknown;
  }
  return {
    ...REGION_STYLES.given,
    fill: text ? PALETTE.lightFill : PALETTE.white,
  };
}

export function drawRoundCell(
  center: Point,
  text: string,
  radius = 19,
): Drawing {
  return [
    drawCircle(center, radius, getCellStyle(text)),
    drawLabel(center, text),
  ];
}

/** Centres each row under the one before, so that rows of growing length form a pyramid. */
export function drawCellRows(
  rows: string[][],
  cellWidth = 48,
  cellHeight = 38,
): Drawing {
  return rows.map((row, rowIndex) =>
    row.map((text, index) => {
      const [left, top] = [
        (index - row.length / 2) * cellWidth,
        rowIndex * cellHeight,
      ];
      return [
        drawRectangle([left, top], cellWidth, cellHeight, {
          ...getCellStyle(text),
          stroke: PALETTE.ink,
        }),
        text
          ? drawLabel([left + cellWidth / 2, top + cellHeight / 2], text, {
              fontSize: 16,
            })
          : [],
      ];
    }),
  );
}

export function describeCellRows(rows: string[][]): string {
  return rows
    .map(
      (row, index) =>
        `Row ${index + 1}: ${row.map(text => text || 'blank').join(', ')}.`,
    )
    .join(' ');
}
