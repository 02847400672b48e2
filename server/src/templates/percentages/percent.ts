import { formatNumber } from '../numbers.js';

export const formatPercent = (value: number) => `${formatNumber(value)}%`;

/** A negative `percent` gives a decrease. */
export function applyPercentChange(amount: number, percent: number): number {
  return (amount * (100 + percent)) / 100;
}
