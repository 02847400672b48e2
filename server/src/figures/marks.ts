import {
  getDirection,
  interpolatePoint,
  listArcPoints,
  movePoint,
  normalizeAngle,
  type Point,
} from './geometry.js';
import { estimateTextWidth } from './layout.js';
import { PALETTE } from './palette.js';
import {
  drawArrowhead,
  drawLabel,
  drawLine,
  drawPolygon,
  type Drawing,
  type Label,
  type LabelStyle,
  type ShapeStyle,
} from './shapes.js';

/** What the question gives, what it asks for, and what the solution adds. */
export type Role = 'given' | 'unknown' | 'solution';

export const REGION_STYLES: Record<Role, ShapeStyle> = {
  given: { fill: PALETTE.tint, stroke: PALETTE.primary, strokeWidth: 1.5 },
  unknown: {
    fill: PALETTE.unknown,
    stroke: PALETTE.unknownLine,
    strokeWidth: 1.5,
  },
  solution: {
    fill: PALETTE.solutionTint,
    stroke: PALETTE.solution,
    strokeWidth: 1.5,
  },
};
export const SOLUTION_LINE: ShapeStyle = {
  stroke: PALETTE.solution,
  isDashed: true,
};
export const SOLUTION_LABEL: LabelStyle = { color: PALETTE.solutionInk };

const ANGLE_RADIUS = 17;
const RIGHT_ANGLE_SIZE = 10;
const LABEL_GAP = 4;
const LABEL_HALF_HEIGHT = 8;

/** How far the box of `text` reaches from its centre in `direction`. */
function measureLabelReach(text: string, direction: number): number {
  const [dx, dy] = movePoint([0, 0], direction, 1);
  return (
    (Math.abs(dx) * estimateTextWidth(text)) / 2 +
    Math.abs(dy) * LABEL_HALF_HEIGHT
  );
}

/** Places `text` just clear of `point`, on its side towards `direction`. */
export function drawLabelBeside(
  point: Point,
  direction: number,
  text: string,
  style?: LabelStyle,
): Label {
  const distance = LABEL_GAP + measureLabelReach(text, direction);
  return drawLabel(movePoint(point, direction, distance), text, style);
}

/** Labels the middle of a side, on the left of a walk from `from` to `to`: outside a clockwise polygon. */
export function drawSideLabel(
  from: Point,
  to: Point,
  text: string,
  style?: LabelStyle,
): Label {
  return drawLabelBeside(
    interpolatePoint(from, to, 0.5),
    getDirection(from, to) + 90,
    text,
    style,
  );
}

/** Shades and labels the angle of under 180° at `vertex`. Draw it before its arms. */
export function drawAngle(
  [from, vertex, to]: readonly [Point, Point, Point],
  text: string,
  role: Role = 'given',
): Drawing {
  const start = getDirection(vertex, from);
  const sweep = normalizeAngle(getDirection(vertex, to) - start + 180) - 180;
  const bisector = start + sweep / 2;
  const armClearance = Math.max(
    ...[start, start + sweep].map(
      arm => measureLabelReach(text, arm + 90) + LABEL_GAP,
    ),
  );
  const distance = Math.max(
    ANGLE_RADIUS + LABEL_GAP + measureLabelReach(text, bisector),
    armClearance / Math.sin((Math.abs(sweep) * Math.PI) / 360),
  );
  return [
    drawPolygon(
      [vertex, ...listArcPoints(vertex, ANGLE_RADIUS, start, sweep)],
      REGION_STYLES[role],
    ),
    drawLabel(
      movePoint(vertex, bisector, distance),
      text,
      role === 'solution' ? SOLUTION_LABEL : {},
    ),
  ];
}

export function drawRightAngle([from, vertex, to]: readonly [
  Point,
  Point,
  Point,
]): Drawing {
  const first = movePoint(vertex, getDirection(vertex, from), RIGHT_ANGLE_SIZE);
  const second = movePoint(vertex, getDirection(vertex, to), RIGHT_ANGLE_SIZE);
  const corner = movePoint(first, getDirection(vertex, to), RIGHT_ANGLE_SIZE);
  return drawLine([first, corner, second], { strokeWidth: 1.5 });
}

/** The arrowhead that marks a line as parallel to another. */
export function drawParallelMark(from: Point, to: Point, ratio = 0.5): Drawing {
  return drawArrowhead(
    interpolatePoint(from, to, ratio),
    getDirection(from, to),
  );
}

/** The ticks that mark a side as equal to another. */
export function drawEqualSideMark(
  from: Point,
  to: Point,
  tickCount = 1,
): Drawing {
  const direction = getDirection(from, to);
  return Array.from({ length: tickCount }, (_, index) => {
    const center = movePoint(
      interpolatePoint(from, to, 0.5),
      direction,
      (index - (tickCount - 1) / 2) * 5,
    );
    return drawLine(
      [
        movePoint(center, direction + 90, 5),
        movePoint(center, direction - 90, 5),
      ],
      { strokeWidth: 1.5 },
    );
  });
}
