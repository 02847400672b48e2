import type { Point } from '../figures/geometry.js';
import {
  describeMotif,
  drawMotif,
  POINTED_GLYPHS,
  type Motif,
} from '../figures/motif.js';
import { drawPanel, PANEL_SIZE } from '../figures/panels.js';
import { renderFigure, type RenderedFigure } from '../figures/render.js';
import { pickBoolean, pickOne, pickSeveral, shuffleArray } from '../random.js';
import { listIntegers } from './numbers.js';
import type { TemplateContext } from './template.js';

const GRID_SPAN = 0.94 * PANEL_SIZE;

/** The centres of the cells of a square grid that fills a panel. */
export function listCellCenters(gridSize: number): Point[] {
  const offsets = listIntegers(0, gridSize - 1).map(
    index => ((index - (gridSize - 1) / 2) * GRID_SPAN) / gridSize,
  );
  return offsets.flatMap(y => offsets.map((x): Point => [x, y]));
}

/** "row 1 column 4" */
export function describeCell([x, y]: Point, gridSize: number): string {
  const toNumber = (offset: number) =>
    Math.round((offset * gridSize) / GRID_SPAN + (gridSize + 1) / 2);
  return `row ${toNumber(y)} column ${toNumber(x)}`;
}

/** Puts up to five different glyphs in cells of a grid. Slanting ones appear above Class 6 and above easy. */
export function pickMotif(
  { classLevel, difficulty, random }: TemplateContext,
  gridSize: number,
  elementCount: number,
  cells = pickSeveral(listCellCenters(gridSize), elementCount, random),
): Motif {
  const directions = listIntegers(
    0,
    315,
    classLevel > 6 && difficulty !== 'easy' ? 45 : 90,
  );
  const glyphs = shuffleArray(POINTED_GLYPHS, random);
  return cells.map((position, index) => ({
    glyph: glyphs[index] ?? 'circle',
    position,
    direction: pickOne(directions, random),
    radius: (0.42 * GRID_SPAN) / gridSize,
    isShaded: pickBoolean(random),
  }));
}

/** Turns the element at `index` to `direction`. */
export function setDirection(
  motif: Motif,
  index: number,
  direction: number,
): Motif {
  return motif.map((element, other) =>
    other === index ? { ...element, direction } : element,
  );
}

export function renderMotif(motif: Motif): RenderedFigure {
  return renderFigure(drawPanel(drawMotif(motif)), describeMotif(motif));
}
