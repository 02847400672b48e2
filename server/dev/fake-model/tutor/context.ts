import { OPTION_LETTERS } from '../../../src/questions/item.js';
import { extractNumbers } from '../../../src/questions/normalize.js';
import type { TutorInput } from '../inputs.js';
import type { ParsedNotes } from '../notes.js';
import { splitSteps } from '../steps.js';
import { removeFullStop } from '../text.js';
import { PHRASES } from './phrases.js';
import { searchTexts, sortByRelevance } from './relevance.js';

/** Drops each text that contains an earlier one, or is part of one. */
function removeOverlaps(texts: string[]): string[] {
  return texts.filter(
    (text, index) =>
      !texts
        .slice(0, index)
        .some(earlier => earlier.includes(text) || text.includes(earlier)),
  );
}

/** The child does not see a picture's description, so replies name it by its letter. */
export function nameOption({ question }: TutorInput, option: string): string {
  const letter = OPTION_LETTERS.find(key => question.options[key] === option);
  return question.optionsArePictures && letter
    ? `picture ${letter}`
    : removeFullStop(option);
}

/** Collects what replies are made of, with the notes sorted by relevance to the question. */
export function buildContext(input: TutorInput, notes: ParsedNotes) {
  const { question, answerKey } = input;
  const query = `${question.stem} ${answerKey.solution}`;
  const passages = notes.passages
    .filter(({ isSelfContained }) => isSelfContained)
    .map(({ text }) => text);
  // Sentences with worked numbers match by accident, and belong to other problems.
  const rules = passages.filter(text => extractNumbers(text).length < 2);
  const matches = searchTexts(rules, query.replace(/\d/g, ''));
  const recapHeading = notes.passages.at(-1)?.heading;
  const recap = notes.passages
    .filter(({ heading }) => heading === recapHeading)
    .map(({ text }) => text);
  return {
    input,
    phrases: PHRASES[input.language],
    message: input.childMessage ?? '',
    answer: question.options[answerKey.correctOption],
    steps: splitSteps(answerKey.solution),
    passages,
    ideas: removeOverlaps([...matches, ...recap]),
    heading: notes.passages.find(
      ({ text, heading }) => text === matches[0] && heading !== recapHeading,
    )?.heading,
    examples: sortByRelevance(notes.examples, query),
    tips: sortByRelevance(notes.tips, query),
    warnings: sortByRelevance(notes.warnings, query),
  };
}

export type Context = ReturnType<typeof buildContext>;

export function joinParagraphs(...paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Returns one reply for each of `texts`. */
export function prefixEach(opening: string, texts: string[]): string[] {
  return texts.map(text => joinParagraphs(opening, text));
}
