import { extractNumbers } from '../../../src/questions/normalize.js';
import { OPTION_LETTERS } from '../../../src/questions/item.js';
import { containsPhrase } from '../text.js';
import {
  joinParagraphs,
  nameOption,
  prefixEach,
  type Context,
} from './context.js';
import type { Intent } from './intent.js';
import { searchTexts } from './relevance.js';

const LETTER_GUESS_PATTERN =
  /(?:^|\b(?:it|is|option|answer|think) )([a-d])\W*$/i;

function findMistake(option: string, { input }: Context) {
  return input.answerKey.commonMistakes.find(mistake =>
    containsPhrase(mistake, option),
  );
}

function findWrongChoice({ input, answer }: Context): string | undefined {
  const choice = input.childChoice && input.question.options[input.childChoice];
  return choice && choice !== answer ? choice : undefined;
}

/** Finds the option that the message names by its letter, its text or its number. */
function findGuessedOption({ input, message }: Context): string | undefined {
  const text = message.trim().replace(/-(?=\d)(?<!\w-)/g, '−');
  const { options } = input.question;
  const letter = LETTER_GUESS_PATTERN.exec(text)?.[1]?.toUpperCase();
  const getNumbers = (value: string) =>
    `${value.includes('−') ? '−' : ''}${extractNumbers(value).join(' ')}`;
  const longestFirst = Object.values(options).sort(
    (first, second) => second.length - first.length,
  );
  const [guessedLetter] = OPTION_LETTERS.filter(value => value === letter);
  return (
    longestFirst.find(option =>
      containsPhrase(text, option.replace(/^(?:an?|the) /i, '')),
    ) ??
    (guessedLetter && options[guessedLetter]) ??
    longestFirst.find(
      option => /\d/.test(text) && getNumbers(option) === getNumbers(text),
    )
  );
}

function listGuessReplies(context: Context): string[] {
  const { phrases, answer, steps } = context;
  const guess = findGuessedOption(context);
  const lastStepsFirst = steps.toReversed();
  if (guess === answer) {
    return prefixEach(
      phrases.confirmGuess(nameOption(context.input, answer)),
      lastStepsFirst,
    );
  }
  const mistake = guess && findMistake(guess, context);
  return prefixEach(phrases.correctGuess(nameOption(context.input, answer)), [
    ...(mistake ? [mistake] : []),
    ...lastStepsFirst,
  ]);
}

function describeWrongChoice(choice: string, context: Context): string {
  const { phrases, steps } = context;
  const isIntermediate =
    /^\d/.test(choice) &&
    steps.slice(0, -1).some(step => step.endsWith(` ${choice}.`));
  return [
    phrases.describeChoice(nameOption(context.input, choice)),
    findMistake(choice, context) ?? (isIntermediate && phrases.stoppedEarly),
  ]
    .filter(Boolean)
    .join(' ');
}

function listMistakeReplies(context: Context): string[] {
  const { phrases, input, steps } = context;
  const choice = findWrongChoice(context);
  return choice
    ? steps.map(step =>
        joinParagraphs(
          describeWrongChoice(choice, context),
          `${phrases.compareWorking} ${step}`,
        ),
      )
    : prefixEach(phrases.warning, input.answerKey.commonMistakes);
}

function listReasons(context: Context): string[] {
  const { phrases, steps, message, ideas } = context;
  const [idea] = ideas;
  return [...searchTexts(steps, message), ...steps].map(step =>
    joinParagraphs(
      `${phrases.reason} ${step}`,
      idea && `${phrases.idea} ${idea}`,
    ),
  );
}

export function writeFirstExplanation(context: Context): string {
  const { phrases, input, answer } = context;
  const wrongChoice = findWrongChoice(context);
  const opening = input.childChoice ? phrases.correctChoice : phrases.noChoice;
  return joinParagraphs(
    wrongChoice ? describeWrongChoice(wrongChoice, context) : opening,
    input.answerKey.solution,
    phrases.conclude(nameOption(context.input, answer)),
  );
}

/** Returns the replies that suit `intent` once the child has answered, best first. */
export function listExplanations(intent: Intent, context: Context): string[] {
  const { phrases, input, message, steps } = context;
  const answer = nameOption(context.input, context.answer);
  const examples = prefixEach(phrases.example, context.examples);
  const elimination = joinParagraphs(
    phrases.elimination,
    input.answerKey.commonMistakes.map(mistake => `- ${mistake}`).join('\n'),
    phrases.conclude(answer),
  );
  const repliesByIntent: Partial<Record<Intent, string[]>> = {
    guess: listGuessReplies(context),
    other: findGuessedOption(context) ? listGuessReplies(context) : [],
    answer_request: steps
      .map(step => joinParagraphs(step, phrases.conclude(answer)))
      .reverse(),
    translation: prefixEach(phrases.noTranslation(answer), steps.toReversed()),
    mistake: listMistakeReplies(context),
    simpler: steps.map(step =>
      joinParagraphs(phrases.simpler, step, phrases.simplerClosing),
    ),
    another_way: [elimination, ...examples],
    example: examples,
    shortcut: [...prefixEach(phrases.tip, context.tips), elimination],
    why: listReasons(context),
    definition: [
      ...prefixEach(phrases.definition, searchTexts(context.passages, message)),
      phrases.noDefinition,
    ],
  };
  return [
    ...(repliesByIntent[intent] ?? []),
    ...prefixEach(phrases.idea, context.ideas.slice(0, 3)),
    ...prefixEach(phrases.warning, context.warnings),
    ...prefixEach(phrases.reason, steps),
    elimination,
  ];
}
