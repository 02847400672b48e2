import { computeModulo } from '../numbers.js';
import { formatCount } from '../wording.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A is 1. Positions beyond Z start again at A. */
export function getLetter(position: number): string {
  return ALPHABET.charAt(computeModulo(position - 1, ALPHABET.length));
}

export function getPosition(letter: string): number {
  return ALPHABET.indexOf(letter) + 1;
}

/** "3 places forward" */
export function describeShift(shift: number): string {
  return `${formatCount(Math.abs(shift), 'place')} ${shift > 0 ? 'forward' : 'back'}`;
}
