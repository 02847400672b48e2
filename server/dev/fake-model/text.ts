export const BLANK = '_____';

export function removeBold(text: string): string {
  return text.replaceAll('**', '');
}

/** Keeps the full stop of an abbreviation such as "p.m.". */
export function removeFullStop(text: string): string {
  return text.replace(/(?<!\.\p{L})[.।]$/u, '');
}

/** Does not split after an initial or a title, or inside a quotation. */
export function splitSentences(text: string): string[] {
  return text.split(
    /(?<=[.?!।](?:\*\*)?)(?<!\b(?:[A-Z]|Dr|Mr|Mrs|St)\.)\s+(?![^‘]*’(?!\p{L}))/u,
  );
}

export function listWords(text: string): string[] {
  return (
    text.toLowerCase().match(/−?\d+(?:[.,/]\d+)*|[\p{L}\p{M}]+|[<>=+×÷]/gu) ??
    []
  );
}

/** Matches whole words and numbers, and ignores case and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${listWords(text).join(' ')} `.includes(
    ` ${listWords(phrase).join(' ')} `,
  );
}

export function formatTable(header: string[], rows: string[][]): string {
  return [header, header.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}
