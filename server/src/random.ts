/** A source of uniform numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

export function shuffleArray<T>(values: readonly T[], random: Random): T[] {
  return values
    .map(value => ({ value, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
}

/** Both bounds are included. */
export function pickInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickBoolean(random: Random): boolean {
  return random() < 0.5;
}

/** @throws RangeError if `values` is empty. */
export function pickOne<T>(values: readonly T[], random: Random): T {
  const value = values[pickInteger(0, values.length - 1, random)];
  if (value === undefined) {
    throw new RangeError('values must not be empty');
  }
  return value;
}

/** Picks without replacement. */
export function pickSeveral<T>(
  values: readonly T[],
  count: number,
  random: Random,
): T[] {
  return shuffleArray(values, random).slice(0, count);
}
