import { getEntry } from '../get-entry.js';
import {
  getDirection,
  getDistance,
  normalizeAngle,
  ORIGIN,
  type Point,
} from './geometry.js';

const DIRECTION_NAMES = [
  'right',
  'up and right',
  'up',
  'up and left',
  'left',
  'down and left',
  'down',
  'down and right',
];
const POSITION_NAMES = [
  'right',
  'top right',
  'top',
  'top left',
  'left',
  'bottom left',
  'bottom',
  'bottom right',
];

function toEighth(direction: number): number {
  return Math.round(normalizeAngle(direction) / 45) % 8;
}

/** Names the nearest of the eight compass directions: "up and left". */
export function describeDirection(direction: number): string {
  return getEntry(DIRECTION_NAMES, toEighth(direction));
}

/** Names the part of a panel that holds `point`: "top left" or "centre". */
export function describePosition(point: Point): string {
  return getDistance(ORIGIN, point) < 1
    ? 'centre'
    : getEntry(POSITION_NAMES, toEighth(getDirection(ORIGIN, point)));
}
