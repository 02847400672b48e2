import { pickOne, type Random } from '../../random.js';

const PROPER_FRACTIONS = [
  [2, 3],
  [3, 4],
  [2, 5],
  [3, 5],
  [4, 5],
  [5, 6],
  [2, 7],
  [3, 8],
  [5, 8],
  [4, 9],
] as const;

export function pickFraction(random: Random) {
  const [top, bottom] = pickOne(PROPER_FRACTIONS, random);
  return { top, bottom, value: top / bottom, text: `${top}/${bottom}` };
}
