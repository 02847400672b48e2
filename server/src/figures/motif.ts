import { describeDirection, describePosition } from './compass.js';
import {
  createRotation,
  createScaling,
  createTranslation,
  getDirection,
  listArcPoints,
  movePoint,
  ORIGIN,
  type Point,
  type Transform,
} from './geometry.js';
import { PALETTE } from './palette.js';
import {
  drawCircle,
  drawPolygon,
  transformDrawing,
  type Drawing,
} from './shapes.js';

/** Each points right, fits a circle of radius 1, and is its own mirror image about that direction. */
const GLYPH_OUTLINES = {
  arrow: [
    [-0.95, -0.26],
    [0.1, -0.26],
    [0.1, -0.68],
    [1, 0],
    [0.1, 0.68],
    [0.1, 0.26],
    [-0.95, 0.26],
  ],
  triangle: [
    [-0.8, -0.55],
    [1, 0],
    [-0.8, 0.55],
  ],
  dart: [
    [-0.75, -0.7],
    [1, 0],
    [-0.75, 0.7],
    [-0.25, 0],
  ],
  dome: listArcPoints([-0.4, 0], 0.92, -90, 180).filter(
    (_, index) => index % 3 === 0,
  ),
  'T-shape': [
    [-0.95, -0.22],
    [0.3, -0.22],
    [0.3, -0.7],
    [0.75, -0.7],
    [0.75, 0.7],
    [0.3, 0.7],
    [0.3, 0.22],
    [-0.95, 0.22],
  ],
} satisfies Record<string, Point[]>;

const CIRCLE_RADIUS = 0.7;

export type PointedGlyph = keyof typeof GLYPH_OUTLINES;

export const POINTED_GLYPHS = Object.keys(GLYPH_OUTLINES) as PointedGlyph[];

export interface MotifElement {
  glyph: PointedGlyph | 'circle';
  position: Point;
  direction: number;
  radius: number;
  isShaded: boolean;
}

/** The content of a panel in a non-verbal question. */
export type Motif = readonly MotifElement[];

function drawElement({
  glyph,
  position,
  direction,
  radius,
  isShaded,
}: MotifElement): Drawing {
  const style = { fill: isShaded ? PALETTE.ink : PALETTE.white };
  return glyph === 'circle'
    ? drawCircle(position, CIRCLE_RADIUS * radius, style)
    : transformDrawing(
        drawPolygon(GLYPH_OUTLINES[glyph], style),
        createScaling(radius),
        createRotation(direction),
        createTranslation(...position),
      );
}

export function drawMotif(motif: Motif): Drawing {
  return motif.map(drawElement);
}

function transformDirection(direction: number, transform: Transform): number {
  return Math.round(
    getDirection(ORIGIN, transform(movePoint(ORIGIN, direction, 1))),
  );
}

/** Both transforms turn or reflect about the origin. One moves the elements, the other turns each. */
export function transformMotif(
  motif: Motif,
  transform: Transform,
  directionTransform = transform,
): Motif {
  return motif.map(element => ({
    ...element,
    position: transform(element.position),
    direction: transformDirection(element.direction, directionTransform),
  }));
}

/** "black arrow" */
export function describeGlyph({ glyph, isShaded }: MotifElement): string {
  return `${isShaded ? 'black' : 'white'} ${glyph}`;
}

export function describeMotif(
  motif: Motif,
  describePoint = (point: Point) => `the ${describePosition(point)}`,
): string {
  return motif
    .map(element => {
      const heading =
        element.glyph === 'circle'
          ? ''
          : ` pointing ${describeDirection(element.direction)}`;
      return `${describeGlyph(element)} at ${describePoint(element.position)}${heading}`;
    })
    .join(', ');
}
