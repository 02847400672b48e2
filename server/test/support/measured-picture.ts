import { expect } from 'vitest';
import { sumBy } from '../../src/sum-by.js';
import { sumNumbers } from '../../src/templates/numbers.js';
import { parseNumbers } from './oracle.js';
import {
  findNearest,
  getCentroid,
  measureAngle,
  readPicture,
} from './picture.js';

const ANGLE_TOLERANCE = 1.2;
const ANGLE_MARK_RADIUS = 17;

export function measureLength([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function listSides(points, isClosed = true) {
  return points
    .map((point, index) => [point, points[(index + 1) % points.length]])
    .slice(0, isClosed ? undefined : -1);
}

export function measurePerimeter(points) {
  return sumBy(listSides(points), side => measureLength(...side));
}

/** By the shoelace formula. */
export function measureArea(points) {
  return (
    Math.abs(
      sumBy(listSides(points), ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1),
    ) / 2
  );
}

/** Measures a polygon that is its centre followed by an arc. */
export function measureSector({ points }) {
  return measureAngle(points[1], points[0], points.at(-1));
}

/** Evaluates "40°", "x", "2x" or "3x − 10°". */
function evaluateLabel(text, x) {
  return sumBy(text.replace('− ', '+ −').split(' + '), term =>
    term.includes('x')
      ? (parseNumbers(term)[0] ?? 1) * x
      : parseNumbers(term)[0],
  );
}

/** An oracle: accepts the x for which every marked angle is drawn to its label. */
export function solveMarkedAngles({ figure }) {
  const { polygons, labels } = readPicture(figure);
  const marks = polygons.filter(
    ({ points }) =>
      Math.abs(measureLength(points[0], points[1]) - ANGLE_MARK_RADIUS) < 0.3,
  );
  const texts = labels
    .map(({ text }) => text)
    .filter(text => /[x°]/.test(text));
  expect(texts).toHaveLength(marks.length);
  return option =>
    marks.every(
      (mark, index) =>
        Math.abs(
          measureSector(mark) -
            evaluateLabel(texts[index], parseNumbers(option)[0]),
        ) < ANGLE_TOLERANCE,
    );
}

/**
 * Reads a figure that is drawn to scale, and asserts that all its lengths in cm agree.
 * `scale` is the drawn length of 1 cm, and `unknown` the length in cm of the side labelled x.
 */
export function readScaledPicture(figure) {
  const picture = readPicture(figure);
  const sides = [
    ...picture.polygons.flatMap(({ points }) => listSides(points)),
    ...picture.lines.flatMap(({ points }) => listSides(points, false)),
  ].filter(side => measureLength(...side) > 12);
  const measureSide = label =>
    measureLength(...findNearest(sides, label.position, getCentroid));
  const scales = picture.labels
    .filter(({ text }) => text.endsWith(' cm'))
    .map(label => measureSide(label) / parseNumbers(label.text)[0]);
  expect(
    Math.max(...scales) / Math.min(...scales),
    figure.description,
  ).toBeLessThan(1.01);
  const scale = sumNumbers(scales) / scales.length;
  const unknownLabel = picture.labels.find(({ text }) => text === 'x');
  return {
    ...picture,
    scale,
    unknown: unknownLabel && measureSide(unknownLabel) / scale,
  };
}
