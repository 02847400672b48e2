export function containsDevanagari(text: string): boolean {
  return /[\u0900-\u097F]/.test(text);
}

/** For example "1 day" or "1,200 days". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-IN');
}

export function toPercent(part: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * part) / total);
}

export function formatPercent(part: number, total: number): string {
  return `${toPercent(part, total)}%`;
}

/** Counts as the server counts a name: a combining mark, such as a vowel sign, belongs to its letter. */
export function countCharacters(text: string): number {
  return text.match(/\P{M}/gu)?.length ?? 0;
}

/** False for text made only of spaces, punctuation and characters that draw nothing. */
export function hasVisibleCharacter(text: string): boolean {
  return /[\p{L}\p{N}\p{Emoji_Presentation}]/u.test(
    text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
  );
}

export function getInitial(name: string): string {
  return ([...name.trim()][0] ?? '').toUpperCase();
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String('०१२३४५६७८९'.indexOf(digit)));
}

/** Keeps the digits of `text`, converting Devanagari digits to ASCII. */
export function extractDigits(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[.'’]/g, '')
    .split(/[\s,:;()?!&–-]+/)
    .filter(Boolean);
}

/**
 * True when every word of `query` starts some word of `fields`, in any order and case.
 * Spacing may differ: "hummingbird" finds "Humming Bird", and "silver zone" finds "SilverZone".
 */
export function matchesSearch(
  query: string,
  fields: (string | null)[],
): boolean {
  const fieldWords = splitSearchWords(fields.join(' '));
  const joinedWords = fieldWords.map(
    (word, index) => word + (fieldWords[index + 1] ?? ''),
  );
  const hasPrefix = (prefix: string) =>
    joinedWords.some(word => word.startsWith(prefix));
  return splitSearchWords(query).every(
    (word, index, words) =>
      hasPrefix(word) || hasPrefix((words[index - 1] ?? '') + word),
  );
}

/** True when the `**` at `index` follows a digit, or joins an operand to a digit as in `x**2`. */
export function isExponentOperator(text: string, index: number): boolean {
  const previous = text.charAt(index - 1);
  return (
    /\d/.test(previous) ||
    (/[a-z)]/i.test(previous) && /\d/.test(text.charAt(index + 2)))
  );
}

/** A one-line preview of Markdown text, without tables, passages or bold markers. */
export function toPlainPreview(markdown: string): string {
  const text = markdown
    .split('\n')
    .filter(line => !/^\s*[|>]/.test(line))
    .join(' ')
    .replace(/\*\*(.+?)\*\*/g, (pair, content, index, line) =>
      isExponentOperator(line, index) ? pair : content,
    )
    .replace(/\s+/g, ' ')
    .trim();
  return joinExpressions(text);
}

/** Uses no-break spaces inside "3 2/5", "1/4 kg" and "5 × 30", which a line break would make hard to read. */
export function joinExpressions(text: string): string {
  return text
    .replace(/(\d) (?=\d+\/\d)/g, '$1\u00A0')
    .replace(/(\d\/\d+) (?=([ckm]?m|k?g|m?L|h)\b)/g, '$1\u00A0')
    .replace(/ ([×÷]) /g, '\u00A0$1\u00A0');
}

/** Cuts `text` at the last space within `maxLength` characters, and appends an ellipsis. */
function truncateWords(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  return `${text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength)}…`;
}

/** Truncates `text` to what wraps into `lineCount` lines of `lineLength` characters. */
export function truncateLines(
  text: string,
  lineLength: number,
  lineCount: number,
): string {
  const nextLineIndex = text.lastIndexOf(' ', lineLength) + 1;
  if (lineCount === 1 || text.length <= lineLength || nextLineIndex === 0) {
    return truncateWords(text, lineLength);
  }
  return (
    text.slice(0, nextLineIndex) +
    truncateLines(text.slice(nextLineIndex), lineLength, lineCount - 1)
  );
}
