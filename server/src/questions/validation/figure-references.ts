import type { Item } from '../item.js';

const VISUAL =
  '(?:figure|diagram|picture|illustration|graph|map)(?! of speech)';

// The bare nouns are ordinary school words ("a 4-figure number", "a plane mirror
// image", "the scale of a map"), so each pattern needs a word that points at one.
const FIGURE_PATTERNS = [
  `\\bthe (?:given|above|adjoining|adjacent|accompanying) (?:${VISUAL}|image)\\b`,
  `\\b(?:in|from|study|observe|see|at|to) the following (?:${VISUAL}|image)\\b`,
  `\\b(?:${VISUAL}|image)s? (?:(?:given|shown|drawn) (?:above|below|here|alongside)|shown)\\b(?! (?:on|in|by)\\b)`,
  `\\b(?:the|this) (?:${VISUAL}|image) (?:above|below)(?=[,.:?]| shows?\\b)`,
  `\\b(?:shown|marked|labelled|shaded) in the ${VISUAL}(?=[,.:?]| above| below)`,
  `(?:^|[.?] )(?:in|from|see|study|observe|look at|refer to) the ${VISUAL}(?=[,.:]| and\\b| above| below| carefully)`,
  `\\bfig\\. ?\\d`,
  '(?:दिए गए|दिये गये|उपर्युक्त|ऊपर बने|नीचे बने) (?:चित्र|मानचित्र|आरेख)(?![\\p{L}\\p{M}])',
].map(source => new RegExp(source, 'imu'));

/** A passage or a quoted sentence may mention a picture without depending on one. */
function removeQuotations(text: string): string {
  return text.replace(/^>.*$|‘[^\n]*’|“[^”]*”|"[^"]*"/gm, '');
}

/** Finds a reference to a figure that the item does not have. */
export function findFigureReference(item: Item): string | null {
  if (item.figure ?? item.optionFigures) {
    return null;
  }
  const stem = removeQuotations(item.stem);
  return (
    FIGURE_PATTERNS.map(pattern => pattern.exec(stem)?.[0]).find(Boolean) ??
    null
  );
}
