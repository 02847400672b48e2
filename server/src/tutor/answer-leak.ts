import { extractNumbers, normalizeCharacters } from '../questions/normalize.js';
import {
  getCorrectOption,
  OPTION_LETTERS,
  type Item,
} from '../questions/item.js';
import { convertNumbersToDigits } from './number-words.js';

type Question = Pick<Item, 'stem' | 'options' | 'correctIndex'>;

const WORD_PATTERN = /\p{Nd}+(?:[.,/]\p{Nd}+)*|[\p{L}\p{M}]+|[^\s\p{P}−]/gu;
const STEP_NUMBER_PATTERN = /^\d+\. |\bstep \d+/gim;
const SENTENCE_END_PATTERN = /(?<=[.!?।])\s+/;
const VERDICT_PATTERN =
  /\b(?:answer is|is (?:the )?(?:correct|right|answer|odd one)|(?:correct|right) (?:option|choice|one) is)\b|उत्तर है|सही (?:उत्तर|विकल्प|है)/i;
const STATEMENT_VERDICT_PATTERN =
  /(?<!(?:[Ww]hether|[Ii]f) (?:[Ss]tatement )?)\b(?:I{1,3}|[AR]|[Bb]oth statements) (?:is|are) (?:true|false|correct|incorrect|wrong)\b|\bI{1,3} (?:सही|गलत|सत्य|असत्य) है(?! या)/;
const MATCHING_PAIR_PATTERN = /\b[P-S] ?(?:[-–→]|matches|goes with) ?[1-4]\b/;

const RECOMMENDATION_PATTERN =
  /\b(?:choose|pick|select|tap|go (?:with|for))\b|चुन/i;
/** By option index. Figure options are laid out in a 2 × 2 grid. */
const POSITION_PATTERNS = [
  ['first', '(?:top|upper)[- ]left', 'पहल[ाीे]'],
  ['second', '(?:top|upper)[- ]right', 'दूसर[ाीे]'],
  ['third', '(?:bottom|lower)[- ]left', 'तीसर[ाीे]'],
  ['(?:fourth|last)', '(?:bottom|lower)[- ]right', '(?:चौथ[ाीे]|अंतिम)'],
].map(
  ([ordinal, corner, hindiOrdinal], index) =>
    new RegExp(
      [
        `\\b(?:${ordinal}|${corner}) (?:option|choice|figure|picture|one)\\b`,
        `\\b(?:figure|picture|one) (?:at|in|on) the ${corner}`,
        `\\b(?:figure|picture) \\(?${OPTION_LETTERS[index]}\\b`,
        `${hindiOrdinal} (?:विकल्प|चित्र|आकृति)`,
      ].join('|'),
      'i',
    ),
);

// Small counts ("2 steps", "the last 1") occur in most hints, whatever the answer.
const COMMON_WORD_PATTERN = /^(?:\d|\p{L}[\p{L}\p{M}]{0,2})$/u;

/** Joins the words of `text` so that `includes` matches only whole words and numbers. */
function toWordSequence(text: string): string {
  const words =
    convertNumbersToDigits(normalizeCharacters(text))
      .toLowerCase()
      .match(WORD_PATTERN) ?? [];
  return ` ${words.join(' ').replaceAll(',', '')} `;
}

function containsPhrase(text: string, phrase: string): boolean {
  return toWordSequence(text).includes(toWordSequence(phrase));
}

/** "45 L" is given away by "45" alone, unless the options differ only in their units. */
function getAnswerPhrase(question: Question): string {
  const answer = getCorrectOption(question);
  const [number, ...otherNumbers] = extractNumbers(answer);
  const isIdentifiedByNumber =
    number !== undefined &&
    otherNumbers.length === 0 &&
    question.options.filter(option => extractNumbers(option).includes(number))
      .length === 1;
  return isIdentifiedByNumber ? number : answer;
}

function listStatements(hint: string): string[] {
  return hint
    .split(SENTENCE_END_PATTERN)
    .filter(sentence => !sentence.endsWith('?'));
}

/** A lower-case letter counts only where it cannot be the article "a" or a variable. */
function leaksLetter(hint: string, { correctIndex }: Question): boolean {
  const letter = OPTION_LETTERS[correctIndex] ?? '';
  const lowerCaseLetter = letter.toLowerCase();
  const label = `(?:\\(?\\b${letter}\\b\\)?|\\([${lowerCaseLetter}${'कखगघ'.charAt(correctIndex)}]\\))`;
  return new RegExp(
    [
      `(?:[Oo]ption|OPTION|[Cc]hoice|[Aa]nswer(?: is|:)|[Cc]hoose|[Pp]ick|[Gg]o (?:with|for)|विकल्प|उत्तर) ${label}`,
      `(?:[Oo]ption|[Cc]hoice|[Gg]o (?:with|for)) ${lowerCaseLetter}(?: is\\b|[.,!]|$)`,
      `${label} (?:is (?:the )?(?:correct|right|answer)\\b(?![- ]angle)|सही (?:उत्तर )?है)`,
    ].join('|'),
  ).test(hint);
}

/** "The second figure" may be one of the stem's, so it needs a verdict or a recommendation. */
function leaksPosition(hint: string, { correctIndex }: Question): boolean {
  return listStatements(hint).some(
    sentence =>
      POSITION_PATTERNS[correctIndex]?.test(sentence) &&
      (VERDICT_PATTERN.test(sentence) || RECOMMENDATION_PATTERN.test(sentence)),
  );
}

function leaksOptionText(hint: string, question: Question): boolean {
  const phrase = getAnswerPhrase(question);
  const isAmbiguous =
    containsPhrase(question.stem, phrase) ||
    COMMON_WORD_PATTERN.test(phrase) ||
    question.options.every(option => containsPhrase(hint, option));
  if (!isAmbiguous) {
    return containsPhrase(hint, phrase);
  }
  return listStatements(hint).some(
    sentence =>
      containsPhrase(sentence, phrase) &&
      (VERDICT_PATTERN.test(sentence) ||
        containsPhrase(sentence, `= ${phrase}`)),
  );
}

/**
 * Catches a hint that gives the answer away literally. Paraphrases are left to
 * the model's review of the hint.
 */
export function leaksAnswerLiterally(
  hint: string,
  question: Question,
): boolean {
  const text = hint.replaceAll('**', '').replace(STEP_NUMBER_PATTERN, '');
  return (
    leaksLetter(text, question) ||
    leaksPosition(text, question) ||
    STATEMENT_VERDICT_PATTERN.test(text) ||
    MATCHING_PAIR_PATTERN.test(text) ||
    leaksOptionText(text, question)
  );
}
