import { OPTION_LETTERS } from '../../../src/questions/item.js';
import { leaksAnswerLiterally } from '../../../src/tutor/answer-leak.js';
import { numberSteps } from '../steps.js';
import { containsPhrase, removeBold, splitSentences } from '../text.js';
import { joinParagraphs, prefixEach, type Context } from './context.js';
import type { Intent } from './intent.js';
import { searchTexts } from './relevance.js';

const FIRST_PART_PATTERN =
  /(?<=^\*\*(?:\S+ I:|\S+ \(A\):|\(i\))\*\* ).+|(?<=^\| P\. )[^|]+(?= \|)/m;

const GIVEN_NUMBER_PATTERN = /(?<!Class |[\d.,/])[−₹]?\d+(?:[ .,/:]\d+)*[%°]?/g;

function isSafeHint(text: string, { input }: Context): boolean {
  return !leaksAnswerLiterally(text, {
    stem: input.question.stem,
    options: OPTION_LETTERS.map(letter => input.question.options[letter]),
    correctIndex: OPTION_LETTERS.indexOf(input.answerKey.correctOption),
  });
}

/** Also rejects a note that names the answer, or that the solution quotes. */
function filterNotes(texts: string[], context: Context): string[] {
  return texts.filter(
    text =>
      isSafeHint(text, context) &&
      !containsPhrase(text, context.answer) &&
      !splitSentences(text).some(sentence =>
        containsPhrase(context.input.answerKey.solution, sentence),
      ),
  );
}

function isCalculation({ input: { question } }: Context): boolean {
  const options = Object.values(question.options);
  return (
    !question.stem.includes('\n') &&
    /\d/.test(question.stem) &&
    options.every(option => /\d/.test(option)) &&
    !options.every(option => containsPhrase(question.stem, option))
  );
}

/** Only a calculation has steps that stop short of the answer. */
function listEarlySteps(context: Context): string[] {
  return isCalculation(context)
    ? context.steps.slice(0, -1).filter(step => isSafeHint(step, context))
    : [];
}

function describeStart(context: Context): string {
  const { phrases, input } = context;
  const { stem } = input.question;
  const firstPart = FIRST_PART_PATTERN.exec(stem)?.[0];
  if (firstPart) {
    return phrases.startWithPart(firstPart);
  }
  const numbers = stem.match(GIVEN_NUMBER_PATTERN) ?? [];
  const isWordProblem =
    isCalculation(context) && splitSentences(stem).length > 1;
  if (isWordProblem && numbers.length === 2) {
    return phrases.startWithNumbers(numbers);
  }
  const lastLine = stem.split('\n').findLast(line => /^[^|>]/.test(line));
  return phrases.startWithQuestion(removeBold(lastLine ?? stem));
}

function listClues(context: Context): string[] {
  const notes = [...context.ideas.slice(0, 4), ...context.tips];
  return [
    ...listEarlySteps(context),
    ...filterNotes(notes, context).map(context.phrases.recall),
  ];
}

export function writeFirstHint(context: Context): string {
  const { phrases, input, heading } = context;
  const steps = [
    describeStart(context),
    ...listClues(context).slice(0, 1),
    phrases.hintClosing,
  ];
  return joinParagraphs(
    phrases.openHint(input.chapter),
    numberSteps(steps),
    heading && filterNotes([phrases.reread(heading)], context)[0],
  );
}

/** Returns the replies that suit `intent` before the child has answered, best first. */
export function listHints(intent: Intent, context: Context): string[] {
  const { phrases, input, message, answer } = context;
  const wrongOption = Object.values(input.question.options).find(
    option => option !== answer,
  );
  const clues = [...listClues(context), phrases.ruleOut(String(wrongOption))];
  const unusedClues = clues.filter(
    clue => !input.history.some(({ text }) => text.includes(clue)),
  );
  const nextClues = unusedClues.length > 0 ? unusedClues : clues;
  const notes = filterNotes(searchTexts(context.passages, message), context);
  const hintsByIntent: Partial<Record<Intent, string[]>> = {
    answer_request: prefixEach(phrases.refusal, nextClues),
    guess: prefixEach(phrases.guessRefusal, nextClues),
    translation: prefixEach(phrases.noHintTranslation, nextClues),
    simpler: prefixEach(phrases.simpler, nextClues),
    another_way: [phrases.workBackwards],
    example: prefixEach(
      phrases.example,
      filterNotes(context.examples, context),
    ),
    shortcut: prefixEach(phrases.tip, filterNotes(context.tips, context)),
    why: prefixEach(phrases.idea, notes),
    definition: prefixEach(phrases.definition, notes),
  };
  return [
    ...(hintsByIntent[intent] ?? []),
    ...nextClues,
    phrases.workBackwards,
    phrases.refusal,
  ].filter(hint => isSafeHint(hint, context));
}
