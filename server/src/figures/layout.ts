import { MIN_FONT_SIZE } from './figure.js';
import {
  interpolatePoint,
  isInsidePolygon,
  listArcPoints,
  listEdges,
  listSegments,
  type Point,
} from './geometry.js';
import type { Circle, Label, Path, Shape } from './shapes.js';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Upper bounds for Nunito ExtraBold, in ems. The first match counts. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!iIjl]/, 0.31],
  [/[°²³()/tfr-]/, 0.44],
  [/[MWmw%]/, 1.1],
  [/[A-Z]/, 0.8],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;
const LABEL_HALF_HEIGHT = 0.48;
const LABEL_CLEARANCE = 1.5;

function getBoundingBox(points: readonly Point[]): Box {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const point of points) {
    box.left = Math.min(box.left, point[0]);
    box.right = Math.max(box.right, point[0]);
    box.top = Math.min(box.top, point[1]);
    box.bottom = Math.max(box.bottom, point[1]);
  }
  return box;
}

export function estimateTextWidth(
  text: string,
  fontSize = MIN_FONT_SIZE,
): number {
  return Array.from(text).reduce(
    (width, character) =>
      width +
      fontSize *
        (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
          DEFAULT_CHARACTER_WIDTH),
    0,
  );
}

function getLabelBox({ position: [x, y], text, style }: Label): Box {
  const fontSize = style.fontSize ?? MIN_FONT_SIZE;
  const width = estimateTextWidth(text, fontSize);
  const start =
    { start: 0, middle: -width / 2, end: -width }[style.anchor ?? 'middle'] -
    LABEL_CLEARANCE;
  const end = start + width + 2 * LABEL_CLEARANCE;
  const halfHeight = fontSize * LABEL_HALF_HEIGHT + LABEL_CLEARANCE;
  return style.isVertical
    ? {
        left: x - halfHeight,
        top: y - end,
        right: x + halfHeight,
        bottom: y - start,
      }
    : {
        left: x + start,
        top: y - halfHeight,
        right: x + end,
        bottom: y + halfHeight,
      };
}

function listVertices(shape: Path | Circle): readonly Point[] {
  return shape.kind === 'circle'
    ? listArcPoints(shape.center, shape.radius, 0, 360)
    : shape.points;
}

function getShapeBox(shape: Shape): Box {
  switch (shape.kind) {
    case 'label':
      return getLabelBox(shape);
    case 'circle': {
      const {
        center: [x, y],
        radius,
      } = shape;
      return {
        left: x - radius,
        top: y - radius,
        right: x + radius,
        bottom: y + radius,
      };
    }
    default:
      return getBoundingBox(shape.points);
  }
}

export function measureShapes(shapes: Shape[]): Box {
  const boxes = shapes.map(getShapeBox);
  return getBoundingBox([
    ...boxes.map(({ left, top }): Point => [left, top]),
    ...boxes.map(({ right, bottom }): Point => [right, bottom]),
  ]);
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the middle of the part of a segment that lies in `box`, by Liang-Barsky clipping. */
function clipSegment([from, to]: [Point, Point], box: Box): Point | null {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const [left, right] = [(box.left - from[0]) / dx, (box.right - from[0]) / dx];
  const [top, bottom] = [(box.top - from[1]) / dy, (box.bottom - from[1]) / dy];
  const entry = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const exit = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return entry < exit ? interpolatePoint(from, to, (entry + exit) / 2) : null;
}

function isCovered(point: Point, laterShapes: (Path | Circle)[]): boolean {
  return laterShapes.some(
    shape =>
      shape.style.fill &&
      !shape.style.fillOpacity &&
      isInsidePolygon(point, listVertices(shape)),
  );
}

function hasVisibleLineIn(box: Box, outlines: (Path | Circle)[]): boolean {
  return outlines.some((shape, index) => {
    const listSides = shape.kind === 'polygon' ? listEdges : listSegments;
    return (
      shape.style.stroke !== 'none' &&
      listSides(listVertices(shape)).some(side => {
        const point = clipSegment(side, box);
        return point && !isCovered(point, outlines.slice(index + 1));
      })
    );
  });
}

/** Returns the first label that touches a visible line or another label. */
export function findCollidingLabel(shapes: Shape[]): Label | undefined {
  const labels = shapes.filter(shape => shape.kind === 'label');
  if (labels.length === 0) {
    return undefined;
  }
  const placedShapes = shapes.map(shape => ({
    shape,
    box: getShapeBox(shape),
  }));
  return labels.find(label => {
    const labelBox = getLabelBox(label);
    const neighbours = placedShapes
      .filter(
        ({ shape, box }) => shape !== label && areOverlapping(box, labelBox),
      )
      .map(({ shape }) => shape);
    return (
      !neighbours.every(shape => shape.kind !== 'label') ||
      hasVisibleLineIn(labelBox, neighbours)
    );
  });
}
