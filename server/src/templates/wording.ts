import { formatNumber } from './numbers.js';

export function capitalize(text: string): string {
  return text.replace(/^./, letter => letter.toUpperCase());
}

/** "1 day" or "3 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
