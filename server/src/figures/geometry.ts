import { getEntry } from '../get-entry.js';

/** SVG coordinates: y grows downwards. */
export type Point = readonly [x: number, y: number];

export type Transform = (point: Point) => Point;

export const ORIGIN: Point = [0, 0];

const RADIANS_PER_DEGREE = Math.PI / 180;
const ARC_STEP_DEGREES = 7.5;

/** A direction is in degrees, anticlockwise on screen, with 0 to the right and 90 upwards. */
export function movePoint(
  [x, y]: Point,
  direction: number,
  distance: number,
): Point {
  const radians = direction * RADIANS_PER_DEGREE;
  return [x + distance * Math.cos(radians), y - distance * Math.sin(radians)];
}

export function getDirection(from: Point, to: Point): number {
  return Math.atan2(from[1] - to[1], to[0] - from[0]) / RADIANS_PER_DEGREE;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** A `ratio` of 0.5 gives the midpoint. */
export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

/** Returns the equivalent of `degrees` in [0, 360). */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** A positive `sweep` runs anticlockwise. */
export function listArcPoints(
  center: Point,
  radius: number,
  startDirection: number,
  sweep: number,
): Point[] {
  const stepCount = Math.max(1, Math.ceil(Math.abs(sweep) / ARC_STEP_DEGREES));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    movePoint(center, startDirection + (sweep * step) / stepCount, radius),
  );
}

/** The first vertex is at the top. */
export function listRegularPolygonPoints(
  center: Point,
  radius: number,
  sideCount: number,
): Point[] {
  return Array.from({ length: sideCount }, (_, index) =>
    movePoint(center, 90 + (360 * index) / sideCount, radius),
  );
}

/** Pairs each point with the next. */
export function listSegments(points: readonly Point[]): [Point, Point][] {
  return points.slice(1).map((end, index) => [getEntry(points, index), end]);
}

/** Pairs each vertex with the next, and the last with the first. */
export function listEdges(vertices: readonly Point[]): [Point, Point][] {
  return listSegments([...vertices, ...vertices.slice(0, 1)]);
}

export function isInsidePolygon(
  [x, y]: Point,
  vertices: readonly Point[],
): boolean {
  const crossings = listEdges(vertices).filter(
    ([[x1, y1], [x2, y2]]) =>
      y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1),
  );
  return crossings.length % 2 === 1;
}

export function createTranslation(dx: number, dy: number): Transform {
  return ([x, y]) => [x + dx, y + dy];
}

/** Scales about the origin. */
export function createScaling(factor: number): Transform {
  return ([x, y]) => [x * factor, y * factor];
}

/** Turns anticlockwise about the origin. */
export function createRotation(degrees: number): Transform {
  return point =>
    movePoint(
      ORIGIN,
      getDirection(ORIGIN, point) + degrees,
      getDistance(ORIGIN, point),
    );
}

/** Reflects in the line through the origin that has `axisDirection`: 90 swaps left and right. */
export function createReflection(axisDirection: number): Transform {
  return point =>
    movePoint(
      ORIGIN,
      2 * axisDirection - getDirection(ORIGIN, point),
      getDistance(ORIGIN, point),
    );
}
