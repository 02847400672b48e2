import { normalizeAngle } from '../../figures/geometry.js';
import { getEntry } from '../../get-entry.js';

const BEARING_NAMES = [
  'east',
  'north-east',
  'north',
  'north-west',
  'west',
  'south-west',
  'south',
  'south-east',
];

/** `direction` is a multiple of 45, anticlockwise from east. */
export function describeBearing(direction: number): string {
  return getEntry(BEARING_NAMES, normalizeAngle(direction) / 45);
}
