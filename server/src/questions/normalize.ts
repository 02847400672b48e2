const TOKEN_PATTERN =
  /\p{Nd}+(?:[.,/]\p{Nd}+)*|[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*|_+|\S/gu;

/**
 * Splits `text` into numbers, words and single symbols. Typography is removed:
 * bold, zero-width characters, spacing, the length of a blank, and the variants
 * of quotation marks and dashes. Case, signs and vowel marks are kept.
 */
export function listTokens(text: string): string[] {
  const plainText = text
    .replace(/\p{Cf}|\*\*/gu, '')
    .normalize('NFC')
    .replace(/[‘’“”"]/g, "'")
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/_+/g, '_');
  return plainText.match(TOKEN_PATTERN) ?? [];
}

/** Equal for two texts that differ only in typography; see `listTokens`. */
export function normalizeText(text: string): string {
  return listTokens(text).join(' ');
}
