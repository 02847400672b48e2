import {
  listArcPoints,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { PANEL_SIZE } from '../../figures/panels.js';
import {
  drawArrowhead,
  drawLine,
  drawPolygon,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { listIntegers } from '../numbers.js';

/** What remains of a square sheet after folds through its centre: a range of directions. */
export interface Sector {
  start: number;
  width: number;
}

export interface Fold {
  before: Sector;
  after: Sector;
  /** The direction of the crease from the centre. */
  crease: number;
}

export const WHOLE_SHEET: Sector = { start: 0, width: 360 };
const ARROW = { radius: 27, halfSweep: 36 };

/** `direction` is a multiple of 45. */
function getEdgePoint(direction: number): Point {
  return movePoint(
    ORIGIN,
    direction,
    (PANEL_SIZE / 2) * (direction % 90 === 0 ? 1 : Math.SQRT2),
  );
}

function listSectorPoints({ start, width }: Sector): Point[] {
  const corners = listIntegers(start, start + width, 45).filter(
    direction => direction % 90 !== 0,
  );
  return width === 360
    ? corners.map(getEdgePoint)
    : [
        ORIGIN,
        ...[...new Set([start, ...corners, start + width])].map(getEdgePoint),
      ];
}

/** Halves the sheet `count` times. The last sector starts at `start`, a multiple of 45. */
export function listFolds(start: number, count: number): Fold[] {
  return listIntegers(1, count).map(number => {
    const width = 360 / 2 ** number;
    return {
      before: number === 1 ? WHOLE_SHEET : { start, width: 2 * width },
      after: { start, width },
      crease: start + width,
    };
  });
}

const CREASE_NAMES = [
  'the horizontal line',
  'the rising diagonal',
  'the vertical line',
  'the falling diagonal',
];

export function describeCrease({ crease }: Fold): string {
  return getEntry(CREASE_NAMES, (crease / 45) % 4);
}

/** Draws the paper that remains, inside the dashed outline of the whole sheet. */
export function drawSector(sector: Sector): Drawing {
  const paper = drawPolygon(listSectorPoints(sector), { fill: PALETTE.tint });
  const outline = drawPolygon(listSectorPoints(WHOLE_SHEET), {
    stroke: PALETTE.guide,
    strokeWidth: 1.5,
    isDashed: true,
  });
  return sector.width === 360 ? paper : [outline, paper];
}

export function drawCrease({ before, crease }: Fold): Drawing {
  return drawLine(
    [
      before.width === 360 ? getEdgePoint(crease + 180) : ORIGIN,
      getEdgePoint(crease),
    ],
    { isDashed: true },
  );
}

export function drawFold(fold: Fold): Drawing {
  const { radius, halfSweep } = ARROW;
  const end = fold.crease - halfSweep;
  const style = { stroke: PALETTE.primary };
  return [
    drawSector(fold.before),
    drawCrease(fold),
    drawLine(
      listArcPoints(ORIGIN, radius, fold.crease + halfSweep, -2 * halfSweep),
      style,
    ),
    drawArrowhead(movePoint(ORIGIN, end, radius), end - 82, style),
  ];
}
