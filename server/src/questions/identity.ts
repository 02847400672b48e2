import { createHash } from 'node:crypto';
import type { Item } from './item.js';
import { listTokens } from './normalize.js';

const PUNCTUATION_TERM_PATTERN =
  /punctuat|commas?\b|apostrophe|quotation|full stop|(?:question|exclamation) mark|विराम/i;
const SENTENCE_END_PATTERN = /^[.?!:।]$/;

/**
 * Lists the lower-case tokens of `text`, without the punctuation of its own prose.
 * Punctuation is kept inside a quotation, and throughout a text about punctuation.
 */
export function listSignificantTokens(text: string): string[] {
  const tokens = listTokens(text.toLowerCase());
  if (PUNCTUATION_TERM_PATTERN.test(text)) {
    return tokens;
  }
  if (SENTENCE_END_PATTERN.test(tokens.at(-1) ?? '')) {
    tokens.pop();
  }
  let isQuoted = false;
  return tokens.flatMap((token, index) => {
    if (token === "'") {
      // An unpaired mark is an apostrophe, as in "the boys' bags".
      isQuoted = !isQuoted && tokens.includes("'", index + 1);
      return [];
    }
    return (isQuoted ? token : token.replaceAll(',', '')) || [];
  });
}

/** With a figure in the stem, other wrong options do not make a new question. */
export function listIdentifyingSvgs(item: Item): string[] {
  const { figure, optionFigures = [], correctIndex } = item;
  const figures = figure
    ? [figure, ...optionFigures.slice(correctIndex, correctIndex + 1)]
    : optionFigures;
  return figures.map(({ svg }) => svg).sort();
}

/**
 * Hashes the normalised stem with the passage and the figures. A child is served
 * each hash once. After changing it, set `has_stale_hash` in a migration.
 */
export function computeIdentityHash(item: Item): string {
  const parts = [
    listSignificantTokens(item.stem),
    listSignificantTokens(item.passage ?? ''),
    listIdentifyingSvgs(item),
  ];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}
