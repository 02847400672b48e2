import {
  getDirection,
  getDistance,
  interpolatePoint,
  movePoint,
  type Point,
} from './geometry.js';
import { drawLine, type Drawing } from './shapes.js';

const HATCH = { spacing: 10, length: 11 };

/** The hatched back of the mirror is on the left of a walk from `from` to `to`. */
export function drawMirror(from: Point, to: Point): Drawing {
  const hatchCount = Math.floor(getDistance(from, to) / HATCH.spacing);
  const hatches = Array.from({ length: hatchCount }, (_, index) => {
    const start = interpolatePoint(from, to, (index + 1) / hatchCount);
    return drawLine(
      [start, movePoint(start, getDirection(from, to) + 135, HATCH.length)],
      { strokeWidth: 1 },
    );
  });
  return [drawLine([from, to]), hatches];
}
