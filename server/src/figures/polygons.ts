import { sumBy } from '../sum-by.js';
import {
  createScaling,
  getDirection,
  listArcPoints,
  listEdges,
  movePoint,
  ORIGIN,
  type Point,
  type Transform,
} from './geometry.js';
import { drawAngle, drawLabelBeside, drawSideLabel } from './marks.js';
import { PALETTE } from './palette.js';
import {
  drawLine,
  drawPolygon,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

/** Where the line through `first` in `firstDirection` meets the line through `second` in `secondDirection`. */
export function intersectLines(
  first: Point,
  firstDirection: number,
  second: Point,
  secondDirection: number,
): Point {
  const [dx, dy] = movePoint(ORIGIN, firstDirection, 1);
  const [ex, ey] = movePoint(ORIGIN, secondDirection, 1);
  const distance =
    ((second[0] - first[0]) * ey - (second[1] - first[1]) * ex) /
    (dx * ey - dy * ex);
  return movePoint(first, firstDirection, distance);
}

/** The largest scaling under which `points` span at most `width` by `height`. */
export function createFit(
  points: readonly Point[],
  width = 200,
  height = 150,
): Transform {
  const measureSpan = (values: number[]) =>
    Math.max(...values) - Math.min(...values);
  return createScaling(
    Math.min(
      width / measureSpan(points.map(([x]) => x)),
      height / measureSpan(points.map(([, y]) => y)),
    ),
  );
}

/** The apex, right and left vertices, clockwise, of a triangle on a level base. */
export function locateTriangle(
  leftAngle: number,
  rightAngle: number,
  width?: number,
  height?: number,
): [Point, Point, Point] {
  const right: Point = [1, 0];
  const apex = intersectLines(ORIGIN, leftAngle, right, 180 - rightAngle);
  const fit = createFit([apex, right, ORIGIN], width, height);
  return [fit(apex), fit(right), ORIGIN];
}

/** Writes one letter of `names` outside each vertex of a convex polygon. */
export function drawVertexLabels(
  vertices: readonly Point[],
  names: string,
): Drawing {
  const center: Point = [
    sumBy(vertices, ([x]) => x) / vertices.length,
    sumBy(vertices, ([, y]) => y) / vertices.length,
  ];
  return vertices.map((vertex, index) =>
    drawLabelBeside(vertex, getDirection(center, vertex), names.charAt(index)),
  );
}

/** Labels the edges of a clockwise polygon in order. An empty text leaves its edge bare. */
export function drawEdgeLabels(
  vertices: readonly Point[],
  texts: readonly string[],
): Drawing {
  return listEdges(vertices).map(([from, to], index) => {
    const text = texts[index];
    return text ? drawSideLabel(from, to, text) : [];
  });
}

/** Marks an angle with its size in degrees, or with an expression in x as the unknown. */
export function drawAngleValue(
  points: readonly [Point, Point, Point],
  value: number | string,
): Drawing {
  return typeof value === 'number'
    ? drawAngle(points, `${value}°`)
    : drawAngle(points, value, 'unknown');
}

/** A positive `sweep` runs anticlockwise. */
export function drawSector(
  center: Point,
  radius: number,
  startDirection: number,
  sweep: number,
  style: ShapeStyle,
): Drawing {
  return drawPolygon(
    [center, ...listArcPoints(center, radius, startDirection, sweep)],
    style,
  );
}

/** A measuring line with a tick at each end, labelled on the left of a walk from `from` to `to`. */
export function drawDimension(from: Point, to: Point, text: string): Drawing {
  const across = getDirection(from, to) + 90;
  const style = { stroke: PALETTE.secondaryInk, strokeWidth: 1 };
  return [
    drawLine([from, to], style),
    [from, to].map(end =>
      drawLine([movePoint(end, across, 4), movePoint(end, across, -4)], style),
    ),
    drawSideLabel(from, to, text),
  ];
}
