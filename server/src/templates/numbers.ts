import Fraction from 'fraction.js';
import { sumBy } from '../sum-by.js';

const NUMBER_FORMAT = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 6,
  signDisplay: 'negative',
});
const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Indian digit grouping and a true minus sign: "−1,25,000.5". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value).replace('-', '−');
}

/** In lowest terms: "−3/4", "7/2" or "3". */
export function formatFraction(value: number): string {
  return new Fraction(value).simplify(1e-9).toFraction().replace('-', '−');
}

export function formatDegrees(value: number): string {
  return `${formatNumber(value)}°`;
}

export function formatRupees(value: number): string {
  return `₹${formatNumber(value)}`;
}

export function createUnitFormat(unit: string): (value: number) => string {
  return value => `${formatNumber(value)} ${unit}`;
}

export const formatCentimetres = createUnitFormat('cm');

/** "2, 3 and 5" */
export function formatList(values: readonly (string | number)[]): string {
  return LIST_FORMAT.format(values.map(String));
}

/** Both bounds are included. */
export function listIntegers(min: number, max: number, step = 1): number[] {
  return Array.from(
    { length: Math.floor((max - min) / step) + 1 },
    (_, index) => min + index * step,
  );
}

export function sumNumbers(values: readonly number[]): number {
  return sumBy(values, value => value);
}

/** Unlike `%`, never negative. */
export function computeModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

export function computeHcf(first: number, second: number): number {
  return second === 0 ? first : computeHcf(second, first % second);
}

export function computeLcm(first: number, second: number): number {
  return (first * second) / computeHcf(first, second);
}

const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

/** "21st" */
export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)] ?? 'th'}`;
}
