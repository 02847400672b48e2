import { getCentroid, readPicture } from './picture.js';

const TOLERANCE = 0.012;

/** The eight symmetries of a square, on points relative to its centre. */
export const FLIP_SIDEWAYS = ([x, y]) => [-x, y];
export const FLIP_UPSIDE_DOWN = ([x, y]) => [x, -y];
export const ROTATIONS = [
  point => point,
  ([x, y]) => [y, -x],
  ([x, y]) => [-x, -y],
  ([x, y]) => [-y, x],
];
export const SYMMETRIES = [
  ...ROTATIONS,
  ...ROTATIONS.map(rotate => point => rotate(FLIP_SIDEWAYS(point))),
];

export function measureSpan(points, axis) {
  const values = points.map(point => point[axis]);
  return Math.max(...values) - Math.min(...values);
}

export function mapPoints(shapes, transform) {
  return shapes.map(shape => ({
    ...shape,
    points: shape.points.map(transform),
  }));
}

function isSquare({ points }) {
  const xs = new Set(points.map(([x]) => x));
  return (
    points.length === 4 &&
    xs.size === 2 &&
    Math.abs(measureSpan(points, 0) - measureSpan(points, 1)) < 0.3
  );
}

/**
 * Splits a figure at its largest squares. Returns the shapes of each, in a frame of
 * side 1 about the origin. A circle becomes a shape of one point.
 */
export function readPanels(figure) {
  const { lines, polygons, circles } = readPicture(figure);
  const squares = polygons.filter(isSquare);
  const size = Math.max(...squares.map(({ points }) => measureSpan(points, 0)));
  const frames = squares.filter(
    ({ points }) => measureSpan(points, 0) > size - 1,
  );
  const shapes = [
    ...polygons,
    ...lines,
    ...circles.map(circle => ({ ...circle, points: [circle.center] })),
  ].filter(shape => !frames.includes(shape));
  return frames.map(frame => {
    const [x, y] = getCentroid(frame.points);
    return mapPoints(shapes, point => [
      (point[0] - x) / size,
      (point[1] - y) / size,
    ]).filter(({ points }) =>
      getCentroid(points).every(offset => Math.abs(offset) < 0.5),
    );
  });
}

export function isSameShape(first, second) {
  return (
    first.fill === second.fill &&
    first.points.length === second.points.length &&
    first.points.every(([x, y]) =>
      second.points.some(
        point => Math.hypot(point[0] - x, point[1] - y) < TOLERANCE,
      ),
    )
  );
}

export function isSamePicture(first, second) {
  const isWithin = (part, whole) =>
    part.every(shape => whole.some(other => isSameShape(shape, other)));
  return isWithin(first, second) && isWithin(second, first);
}
