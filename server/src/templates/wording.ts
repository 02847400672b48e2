import { formatNumber } from './numbers.js';

export function capitalize(text: string): string {
  return text.replace(/^./, letter => letter.toUpperCase());
}

/** "1 day" or "3 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "once", "twice" or "3 times" */
export function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${formatNumber(count)} times`;
}
