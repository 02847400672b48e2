import { containsDevanagari } from '../../src/questions/item.js';
import type { Passage } from './notes.js';
import type { Fact } from './sources.js';
import { BLANK, containsPhrase, listWords, removeBold } from './text.js';
import type { Wording } from './wording.js';

const BOLD_PATTERN = /(?<=^(?:[^*]*\*\*[^*]+\*\*)*[^*]*\*\*)[^*]+(?=\*\*)/g;
const TERM_PATTERN = /^[\p{L}\p{M}\d][\p{L}\p{M}\d '’-]{2,29}$/u;
const MAX_PASSAGE_LENGTH = 220;
const MIN_WORD_COUNT = 7;
const MIN_FACT_COUNT = 8;

interface Term {
  text: string;
  passage: Passage;
  /** Terms of one category can replace each other without breaking the grammar. */
  category: string;
}

function getCategory(term: string, sentence: string): string {
  const prefix = sentence.slice(0, sentence.indexOf(`**${term}**`));
  const hasArticle = /\b(?:an?|the) $/i.test(prefix);
  const isPlural = /[^sui]s$/.test(term);
  if (/\d/.test(term)) {
    return 'number';
  }
  if (/^[A-Z]/.test(term)) {
    const isName = prefix !== '' || / [A-Z]/.test(term);
    return isName
      ? `name_${hasArticle ? 'with' : 'without'}_article`
      : `sentence_start_${isPlural ? 'plural' : 'singular'}`;
  }
  if (isPlural) {
    return 'plural';
  }
  if (hasArticle) {
    return 'countable';
  }
  const endsClause = /^(?:[.,:;]|$)/.test(
    sentence.slice(`${prefix}**${term}**`.length),
  );
  // Elsewhere in an English clause, the term could be any part of speech.
  return endsClause || containsDevanagari(term)
    ? 'predicate'
    : `unique_${term}`;
}

function listTerms(passages: Passage[]): Term[] {
  return passages.flatMap(passage =>
    (passage.sentence.match(BOLD_PATTERN) ?? [])
      .filter(text => TERM_PATTERN.test(text))
      .map(text => ({
        text,
        passage,
        category: getCategory(text, passage.sentence),
      })),
  );
}

/** Returns terms of the same category, nearest first: those are the easiest to confuse. */
function listAlternatives(term: Term, terms: Term[]): Term[] {
  const getDistance = (other: Term) =>
    Math.abs(terms.indexOf(other) - terms.indexOf(term));
  return terms
    .filter(
      (other, index) =>
        other.category === term.category &&
        other.passage.text.length <= MAX_PASSAGE_LENGTH &&
        !containsPhrase(term.passage.text, other.text) &&
        !containsPhrase(other.passage.sentence, term.text) &&
        terms.findIndex(
          ({ text }) => text.toLowerCase() === other.text.toLowerCase(),
        ) === index,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
}

function toFact(term: Term, terms: Term[], wording: Wording): Fact | null {
  const { text: answer, passage } = term;
  const question = removeBold(passage.text.replace(`**${answer}**`, BLANK));
  const alternatives = listAlternatives(term, terms).slice(0, 3);
  const isUsable =
    passage.isSelfContained &&
    question.length <= MAX_PASSAGE_LENGTH &&
    listWords(question).length >= MIN_WORD_COUNT &&
    !question.startsWith(`${BLANK}:`) &&
    !containsPhrase(question, answer) &&
    alternatives.length > 0;
  if (!isUsable) {
    return null;
  }
  return {
    question,
    answer,
    explanation: question.replace(BLANK, `**${answer}**`),
    distractors: alternatives.map(other => ({
      option: other.text,
      mistake: wording.describeConfusedTerm(
        other.text,
        removeBold(other.passage.text),
      ),
    })),
  };
}

function listFacts(terms: Term[], wording: Wording): Fact[] {
  const facts = terms.flatMap(term => toFact(term, terms, wording) ?? []);
  // Two blanks from one passage would give each other away.
  return facts.filter(
    (fact, index) =>
      !facts
        .slice(0, index)
        .some(({ explanation }) =>
          removeBold(fact.explanation).includes(removeBold(explanation)),
        ),
  );
}

/** Puts in bold the first of `terms` that a sentence without bold uses. */
function markTerm(passage: Passage, terms: Term[]): Passage {
  const { sentence, text } = passage;
  const pattern = terms
    .map(term => new RegExp(`(?<= )${term.text}(?=[ ,.।])`, 'i'))
    .find(candidate => candidate.test(sentence));
  if (!pattern || sentence.includes('**')) {
    return passage;
  }
  const markedSentence = sentence.replace(pattern, '**$&**');
  return {
    ...passage,
    sentence: markedSentence,
    text: text.slice(0, -sentence.length) + markedSentence,
  };
}

/** Turns each sentence of the notes that has a bold term into a sentence with a blank. */
export function extractTermFacts(
  passages: Passage[],
  wording: Wording,
): Fact[] {
  const terms = listTerms(passages);
  const allUses = listTerms(passages.map(passage => markTerm(passage, terms)));
  // Each list gives more facts than the one before, with less plausible distractors.
  const factLists = [
    terms,
    allUses.map(term =>
      /^[A-Z\d]/.test(term.text) ? term : { ...term, category: 'common_word' },
    ),
    allUses.map(term => ({ ...term, category: 'any' })),
  ].map(candidates => listFacts(candidates, wording));
  const isEnough = (facts: Fact[]) =>
    facts.filter(fact => fact.distractors.length === 3).length >=
    MIN_FACT_COUNT;
  return factLists.find(isEnough) ?? factLists.at(-1) ?? [];
}

/** Hides the "a" or "an" that would point to one option. */
export function formatBlank(question: string): string {
  return question.replace(/\b(a)n? (?=___)/i, '$1/an ');
}

export function fillBlank(question: string, term: string): string {
  const suffix = /^[aeiou]/i.test(term) ? 'n' : '';
  return question
    .replace(/\b(a)n? (?=___)/i, `$1${suffix} `)
    .replace(BLANK, term);
}
