import type { Item } from '../item.js';

const LABEL = String.raw`(?:\((?:[A-Da-d1-4]|[कखगघ])\)|\b[A-Da-d]\b)`;
const LABEL_PATTERN = new RegExp(LABEL, 'g');

const LETTER_REFERENCE_PATTERN =
  /(?:\b[Oo]ptions?|\b[Cc]hoices?|विकल्प|[Cc]orrect option(?: is|:)) (?:\((?:[A-Da-d1-4]|[कखगघ])\)|[A-D]\b)/;
const POSITION_REFERENCE_PATTERN =
  /\b(?:first|second|third|fourth|last) option\b|\boption [1-4](?=[.,]?(?: is\b|$))|(?:पहला|दूसरा|तीसरा|चौथा|अंतिम) विकल्प/im;
const LABEL_VERDICT_PATTERN = new RegExp(
  [
    String.raw`(?:\b[Aa]nswer|\bAns\.?|उत्तर)(?: is| है)?(?::| [-–])? (${LABEL})(?: है)?(?:[.।]|$| \(|(?<=\)) )`,
    `(${LABEL}) (?:is (?:the )?(?:correct|right|answer)|सही (?:उत्तर )?है)`,
  ].join('|'),
  'gm',
);
const COMBINATION_PATTERN = new RegExp(
  `^(?:(?:both|only|either|neither|केवल|दोनों) )?${LABEL}(?:, ${LABEL})*,? (?:and|&|or|nor|और|तथा|एवं|या) ${LABEL}(?: (?:only|both|दोनों))?(?: (?:are correct|are true|सही हैं))?[.।]?$`,
  'i',
);
const PRECEDING_OPTIONS_PATTERN = /^(?:both|either|neither) of the above\.?$/i;
/** The lookahead excludes the first of several initials, as in "A. R. Rahman". */
const LEADING_LABEL_PATTERN =
  /^(?:\(?(?:[A-Da-d1-4]|[कखगघ])\)|(?:[A-Da-d1-4]|[कखगघ])(?::|\.(?! [A-Z]\.)))(?= )/;

/** Whether `text` has `label` in the same form, or in parentheses. */
function hasLabel(text: string, label: string): boolean {
  const labels: string[] = text.match(LABEL_PATTERN) ?? [];
  return labels.includes(label) || labels.includes(`(${label})`);
}

/** "Both A and B" is legitimate where the question itself names an A and a B. */
function findCombination({ options }: Item, question: string) {
  const isAboutLetters = /vitamin|blood group|letter|विटामिन/i.test(question);
  const hasUndefinedLabel = (option: string) =>
    option.match(LABEL_PATTERN)?.some(label => !hasLabel(question, label));
  return options.find(
    option =>
      PRECEDING_OPTIONS_PATTERN.test(option) ||
      (COMBINATION_PATTERN.test(option) &&
        !isAboutLetters &&
        hasUndefinedLabel(option)),
  );
}

function findLeadingLabels({ options }: Item, question: string) {
  const labels = options.flatMap(
    option => LEADING_LABEL_PATTERN.exec(option) ?? [],
  );
  const isLabelled =
    new Set(labels).size === options.length &&
    !labels.every(label => hasLabel(question, label));
  return isLabelled ? labels.join(' ') : undefined;
}

/** "Answer: B" is legitimate where B is a name in the options, or "(b)" a part of the question. */
function findLabelVerdict(item: Item, question: string, explanation: string) {
  const options = item.options.join('\n');
  return [...explanation.matchAll(LABEL_VERDICT_PATTERN)].find(match => {
    const label = match[1] ?? match[2] ?? '';
    const isPartOfQuestion = label !== 'A' && hasLabel(question, label);
    return !isPartOfQuestion && !hasLabel(options, label.replace(/[()]/g, ''));
  })?.[0];
}

/** Finds text that would become false once the options are shuffled. */
export function findOptionReference(item: Item): string | null {
  const question = [item.passage, item.stem, item.figure?.description].join(
    '\n',
  );
  const explanation = [item.solution, ...item.commonMistakes]
    .join('\n')
    .replaceAll('**', '');
  const text = [item.stem, ...item.options, explanation].join('\n');
  // A word problem may have "options" of its own, such as two ways to pay.
  const hasOwnOptions = /\boptions\b/.test(item.stem);
  return (
    findCombination(item, question) ??
    findLeadingLabels(item, question) ??
    findLabelVerdict(item, question, explanation) ??
    LETTER_REFERENCE_PATTERN.exec(text)?.[0] ??
    (hasOwnOptions ? null : POSITION_REFERENCE_PATTERN.exec(text)?.[0]) ??
    null
  );
}
