import { listIntegers } from '../numbers.js';

/** In increasing order, with repeats. */
export function listPrimeFactors(value: number): number[] {
  const prime = listIntegers(2, Math.sqrt(value)).find(
    divisor => value % divisor === 0,
  );
  return prime ? [prime, ...listPrimeFactors(value / prime)] : [value];
}

/** "12 = 2 × 2 × 3" */
export function formatFactorisation(value: number): string {
  return `${value} = ${listPrimeFactors(value).join(' × ')}`;
}
