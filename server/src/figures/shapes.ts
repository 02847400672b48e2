import {
  getDirection,
  getDistance,
  movePoint,
  type Point,
  type Transform,
} from './geometry.js';
import { PALETTE, type Color } from './palette.js';

/** By default, an ink outline of width 2 with no fill. */
export interface ShapeStyle {
  stroke?: Color | 'none';
  strokeWidth?: number;
  fill?: Color;
  fillOpacity?: number;
  isDashed?: boolean;
}

/** By default, bold ink of size 14, centred on the label's position. */
export interface LabelStyle {
  color?: Color;
  fontSize?: number;
  isLight?: boolean;
  anchor?: 'start' | 'end';
  /** Reads upwards, as beside a vertical axis. */
  isVertical?: boolean;
}

export interface Path {
  kind: 'polyline' | 'polygon';
  points: readonly Point[];
  style: ShapeStyle;
}

export interface Circle {
  kind: 'circle';
  center: Point;
  radius: number;
  style: ShapeStyle;
}

export interface Label {
  kind: 'label';
  position: Point;
  text: string;
  style: LabelStyle;
}

export type Shape = Path | Circle | Label;

/** Shapes in painting order, nested in any way. Labels are painted last. */
export type Drawing = Shape | readonly Drawing[];

const ARROWHEAD = { length: 8, spread: 30 };

export function listShapes(drawing: Drawing, shapes: Shape[] = []): Shape[] {
  if ('kind' in drawing) {
    shapes.push(drawing);
  } else {
    drawing.forEach(part => listShapes(part, shapes));
  }
  return shapes;
}

export function drawLine(
  points: readonly Point[],
  style: ShapeStyle = {},
): Path {
  return { kind: 'polyline', points, style };
}

export function drawPolygon(
  points: readonly Point[],
  style: ShapeStyle = {},
): Path {
  return { kind: 'polygon', points, style };
}

export function drawRectangle(
  [left, top]: Point,
  width: number,
  height: number,
  style: ShapeStyle = {},
): Path {
  const [right, bottom] = [left + width, top + height];
  return drawPolygon(
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
    style,
  );
}

export function drawCircle(
  center: Point,
  radius: number,
  style: ShapeStyle = {},
): Circle {
  return { kind: 'circle', center, radius, style };
}

export function drawDot(
  center: Point,
  radius = 3,
  fill: Color = PALETTE.ink,
): Circle {
  return drawCircle(center, radius, { fill, stroke: 'none' });
}

export function drawLabel(
  position: Point,
  text: string | number,
  style: LabelStyle = {},
): Label {
  return { kind: 'label', position, text: String(text), style };
}

export function drawArrowhead(
  tip: Point,
  direction: number,
  style: ShapeStyle = {},
): Path {
  const { length, spread } = ARROWHEAD;
  return drawLine(
    [
      movePoint(tip, direction + spread, -length),
      tip,
      movePoint(tip, direction - spread, -length),
    ],
    { ...style, isDashed: false },
  );
}

export function drawArrow(
  from: Point,
  to: Point,
  style: ShapeStyle = {},
): Drawing {
  return [
    drawLine([from, to], style),
    drawArrowhead(to, getDirection(from, to), style),
  ];
}

function transformShape(shape: Shape, transform: Transform): Shape {
  switch (shape.kind) {
    case 'label':
      return drawLabel(transform(shape.position), shape.text, shape.style);
    case 'circle': {
      const center = transform(shape.center);
      const rimPoint = transform(movePoint(shape.center, 0, shape.radius));
      return drawCircle(center, getDistance(center, rimPoint), shape.style);
    }
    default:
      return {
        kind: shape.kind,
        points: shape.points.map(transform),
        style: shape.style,
      };
  }
}

/** Applies `transforms` in order. Labels move, but stay upright and keep their size. */
export function transformDrawing(
  drawing: Drawing,
  ...transforms: Transform[]
): Shape[] {
  const applyAll: Transform = point =>
    transforms.reduce((moved, transform) => transform(moved), point);
  return listShapes(drawing).map(shape => transformShape(shape, applyAll));
}
