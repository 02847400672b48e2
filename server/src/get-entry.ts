/** @throws RangeError if `values` has no entry at `index`. */
export function getEntry<T>(values: readonly T[], index: number): T {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(
      `index ${index} is out of range for length ${values.length}`,
    );
  }
  return value;
}
