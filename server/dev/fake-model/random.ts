import type { Random } from '../../src/random.js';

/** Both bounds are inclusive. */
export function pickInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickValue<T>(values: readonly T[], random: Random): T {
  return values[pickInteger(0, values.length - 1, random)] as T;
}
