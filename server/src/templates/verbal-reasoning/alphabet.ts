const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A is 1. Positions beyond Z start again at A. */
export function getLetter(position: number): string {
  return ALPHABET.charAt((((position - 1) % 26) + 26) % 26);
}

export function getPosition(letter: string): number {
  return ALPHABET.indexOf(letter) + 1;
}

/** "3 places forward" */
export function describeShift(shift: number): string {
  return `${Math.abs(shift)} ${Math.abs(shift) === 1 ? 'place' : 'places'} ${shift > 0 ? 'forward' : 'back'}`;
}
