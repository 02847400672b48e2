/** In increasing order, with repeats. */
export function listPrimeFactors(value: number): number[] {
  for (let divisor = 2; divisor ** 2 <= value; divisor++) {
    if (value % divisor === 0) {
      return [divisor, ...listPrimeFactors(value / divisor)];
    }
  }
  return [value];
}

/** "12 = 2 × 2 × 3" */
export function formatFactorisation(value: number): string {
  return `${value} = ${listPrimeFactors(value).join(' × ')}`;
}
