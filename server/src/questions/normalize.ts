const NUMBER_PATTERN = /\p{Nd}+(?:[.,/]\p{Nd}+)*/gu;
const TOKEN_PATTERN =
  /\p{Nd}+(?:(?:,\p{Nd}{2,3})*,\p{Nd}{3}(?!\p{Nd}))?(?:\.\p{Nd}+)*|[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*|_+|\S/gu;

/**
 * Removes bold and zero-width characters, and unifies blanks, white space, quotation
 * marks and dashes. Case, signs and vowel marks are kept.
 */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/\p{Cf}|\*\*/gu, '')
    .normalize('NFC')
    .replace(/[‘’“”"]/g, "'")
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/_+/g, '_')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits `text` into normalised numbers, words and single symbols. */
export function listTokens(text: string): string[] {
  return normalizeCharacters(text).match(TOKEN_PATTERN) ?? [];
}

/** Equal for two texts that differ only in typography or spacing. */
export function normalizeText(text: string): string {
  return listTokens(text).join(' ');
}

/** Returns the numbers in `text`, without digit group separators. */
export function extractNumbers(text: string): string[] {
  return (text.match(NUMBER_PATTERN) ?? []).map(number =>
    number.replaceAll(',', ''),
  );
}

/** Returns the distinct words and numbers of `text`, in lower case. */
export function listWords(text: string): Set<string> {
  const tokens = listTokens(text.toLowerCase());
  return new Set(tokens.filter(token => /[\p{L}\p{N}]/u.test(token)));
}

/** The Jaccard index: 1 for equal sets, and 0 for disjoint or empty ones. */
export function computeSimilarity(
  first: Set<string>,
  second: Set<string>,
): number {
  const sharedCount = [...first].filter(word => second.has(word)).length;
  return sharedCount / Math.max(1, first.size + second.size - sharedCount);
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter(word => /[\p{L}\p{N}]/u.test(word)).length;
}
