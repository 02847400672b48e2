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

const LETTER_REFERENCE_PATTERNS = [
  /\b(?:[Oo]ption|[Cc]hoice)s? (?:\([A-Da-d1-4]\)|[A-D]\b)/,
  /विकल्प (?:\((?:[A-Da-d]|[कखगघ])\)|[A-D]\b)/,
];
const POSITION_REFERENCE_PATTERN =
  /\b(?:first|second|third|fourth|last) option\b|\boption [1-4](?=[.,]?(?: is\b|$))|(?:पहला|दूसरा|तीसरा|चौथा|अंतिम) विकल्प/im;
const ANSWER_LETTER_PATTERN = /\banswer is \(?\**([A-D])\**\)?\.?$/m;
const LETTER_COMBINATION_PATTERN =
  /^(?:(?:both|only|either|neither) \(?[A-D]\)?|\([A-D]\))(?:,| and| or| nor) \(?[A-D]\)?(?: only)?$/i;
const OPTION_LABEL_PATTERN = /^(?:\([A-Da-d]\)|[A-Da-d]\)|[A-D]\.) /;

/** A passage or a quoted sentence may mention a picture without depending on one. */
function removeQuotations(text: string): string {
  return text.replace(/^>.*$|‘[^\n]*’|“[^”]*”|"[^"]*"/gm, '');
}

function findFirstMatch(patterns: RegExp[], text: string): string | null {
  return patterns.map(pattern => pattern.exec(text)?.[0]).find(Boolean) ?? null;
}

export function findFigureReference(item: Item): string | null {
  return findFirstMatch(FIGURE_PATTERNS, removeQuotations(item.stem));
}

/** "Both A and B" is legitimate where the stem itself names an A and a B. */
function combinesOtherOptions(option: string, stem: string): boolean {
  if (/^(?:both|either|neither) of the above$/i.test(option)) {
    return true;
  }
  const stemWords = new Set(stem.match(/\([A-D]\)|\w+/gi));
  const labels = option.match(/\([A-D]\)|\b[A-D]\b/gi) ?? [];
  return (
    LETTER_COMBINATION_PATTERN.test(option) &&
    !/vitamin|blood group|letter/i.test(stem) &&
    !labels.every(label => stemWords.has(label))
  );
}

/** Finds text that would become false once the options are shuffled. */
export function findOptionReference(item: Item): string | null {
  const { stem, options, solution, commonMistakes } = item;
  const explanation = [solution, ...commonMistakes].join('\n');

  const combination = options.find(option =>
    combinesOtherOptions(option, stem),
  );
  if (combination) {
    return combination;
  }
  const optionLabels = options.map(
    option => OPTION_LABEL_PATTERN.exec(option)?.[0],
  );
  if (optionLabels.every(Boolean) && new Set(optionLabels).size === 4) {
    return optionLabels.join('').trim();
  }
  const [phrase, letter] = ANSWER_LETTER_PATTERN.exec(explanation) ?? [];
  if (
    phrase &&
    !options.some(option => option.split(/\W/).includes(`${letter}`))
  ) {
    return phrase;
  }
  // A word problem may have "options" of its own, such as two ways to pay.
  const patterns = /\boptions\b/.test(stem)
    ? LETTER_REFERENCE_PATTERNS
    : [...LETTER_REFERENCE_PATTERNS, POSITION_REFERENCE_PATTERN];
  return findFirstMatch(patterns, [stem, ...options, explanation].join('\n'));
}
