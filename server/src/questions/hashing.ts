import { createHash } from 'node:crypto';
import { getCorrectOption, type Item } from './item.js';

const NUMBER_PATTERN = /\p{Nd}+(?:[.,/]\p{Nd}+)*/gu;

export interface ItemHashes {
  /** Covers the stem and the sorted options. */
  hash: string;
  stemHash: string;
  /** Equal for two wordings of one calculation; null for any other kind of item. */
  rewordingHash: string | null;
}

/** Signs, digits, punctuation, vowel marks and case carry meaning, so they are kept. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the numbers in `text`, without digit group separators. */
export function extractNumbers(text: string): string[] {
  return (text.match(NUMBER_PATTERN) ?? []).map(number =>
    number.replaceAll(',', ''),
  );
}

function hashParts(parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

function computeRewordingHash(item: Item): string | null {
  const numbers = extractNumbers(item.stem).sort();
  const isCalculation =
    numbers.length > 0 && ['direct', 'word_problem'].includes(item.format);
  return isCalculation
    ? hashParts([normalizeText(getCorrectOption(item)), ...numbers])
    : null;
}

export function computeHashes(item: Item): ItemHashes {
  const stem = normalizeText(item.stem).toLowerCase();
  return {
    hash: hashParts([stem, ...item.options.map(normalizeText).sort()]),
    stemHash: hashParts([stem]),
    rewordingHash: computeRewordingHash(item),
  };
}

/** Whether two items have the same stem, or are wordings of one calculation. */
export function isDuplicate(first: ItemHashes, second: ItemHashes): boolean {
  return (
    first.stemHash === second.stemHash ||
    (first.rewordingHash !== null &&
      first.rewordingHash === second.rewordingHash)
  );
}
