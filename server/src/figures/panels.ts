import { createScaling, createTranslation } from './geometry.js';
import { PALETTE } from './palette.js';
import {
  drawLabel,
  drawRectangle,
  transformDrawing,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

/** A panel is a square centred on the origin, so turning or reflecting its content keeps it inside. */
export const PANEL_SIZE = 100;

const GRID_WIDTH = 290;
const MAX_GRID_SCALE = 0.8;
const PANEL_GAP = 6;

function drawFrame(style: ShapeStyle): Drawing {
  return drawRectangle(
    [-PANEL_SIZE / 2, -PANEL_SIZE / 2],
    PANEL_SIZE,
    PANEL_SIZE,
    style,
  );
}

export function drawPanel(content: Drawing): Drawing {
  return [content, drawFrame({})];
}

export function drawUnknownPanel(): Drawing {
  return [
    drawFrame({
      fill: PALETTE.unknownTint,
      stroke: PALETTE.unknownLine,
      isDashed: true,
    }),
    drawLabel([0, 0], '?', { fontSize: 24 }),
  ];
}

export function drawSolutionPanel(content: Drawing): Drawing {
  return [content, drawFrame({ stroke: PALETTE.solution, strokeWidth: 3 })];
}

/** Lays panels out in rows, scaled to fit the width of a figure. */
export function arrangePanels(
  panels: Drawing[],
  columnCount = panels.length,
): Drawing {
  const pitch = PANEL_SIZE + PANEL_GAP;
  const scale = Math.min(MAX_GRID_SCALE, GRID_WIDTH / (columnCount * pitch));
  return panels.map((panel, index) =>
    transformDrawing(
      panel,
      createTranslation(
        (index % columnCount) * pitch,
        Math.floor(index / columnCount) * pitch,
      ),
      createScaling(scale),
    ),
  );
}
