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

export function formatNumber(value: number): string {
  return value.toLocaleString('en-IN');
}

export function formatPercent(part: number, total: number): string {
  return `${total === 0 ? 0 : Math.round((100 * part) / total)}%`;
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function getInitial(name: string): string {
  return ([...name.trim()][0] ?? '').toUpperCase();
}

/** Keeps the digits of `text`, converting Devanagari digits to ASCII. */
export function extractDigits(text: string): string {
  return text
    .replace(/[०-९]/g, digit => String('०१२३४५६७८९'.indexOf(digit)))
    .replace(/\D/g, '');
}

function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[.'’]/g, '')
    .split(/[\s,:;()?!&–-]+/)
    .filter(Boolean);
}

/** True when every word of `query` starts some word of `fields`, in any order and case. */
export function matchesSearch(
  query: string,
  fields: (string | null)[],
): boolean {
  const fieldWords = splitSearchWords(fields.join(' '));
  return splitSearchWords(query).every(queryWord =>
    fieldWords.some(word => word.startsWith(queryWord)),
  );
}

/** A one-line preview of Markdown text, without tables, passages or bold markers. */
export function toPlainPreview(markdown: string): string {
  return markdown
    .split('\n')
    .filter(line => !/^\s*[|>]/.test(line))
    .join(' ')
    .replace(/\*\*(.+?)\*\*/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}
