import { z } from 'zod';
import { difficultySchema, questionFormatSchema } from '../catalog/schemas.js';
import type { Figure } from '../figures/figure.js';
import { countWords } from './normalize.js';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

export const MAX_LENGTHS = {
  stem: 1200,
  option: 160,
  solution: 1500,
  commonMistake: 400,
  passage: 2600,
  description: 900,
};

export const PASSAGE_SET = {
  questionCount: 5,
  minWordCount: 200,
  maxWordCount: 350,
};

export function hasPassageLength(passage: string): boolean {
  const wordCount = countWords(passage);
  return (
    wordCount >= PASSAGE_SET.minWordCount &&
    wordCount <= PASSAGE_SET.maxWordCount
  );
}

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_LETTERS.length - 1);

function createItemTextSchema(maxLength: number) {
  return z.string().normalize('NFC').trim().min(1).max(maxLength);
}

/** The fields that a model writes. It has no figure, because SVG never comes from a model. */
export const textItemSchema = z.object({
  difficulty: difficultySchema,
  format: questionFormatSchema,
  stem: createItemTextSchema(MAX_LENGTHS.stem),
  options: z
    .array(createItemTextSchema(MAX_LENGTHS.option))
    .length(OPTION_LETTERS.length),
  correctIndex: optionIndexSchema,
  solution: createItemTextSchema(MAX_LENGTHS.solution),
  commonMistakes: z
    .array(createItemTextSchema(MAX_LENGTHS.commonMistake))
    .min(1)
    .max(3),
});

const descriptionSchema = createItemTextSchema(MAX_LENGTHS.description);

const figureSchema = z.object({
  svg: z.string(),
  description: descriptionSchema,
});

/** A question before it is stored: a seed, a template's output or a model's. */
export const itemSchema = textItemSchema
  .extend({
    /** With `optionFigures`, their descriptions. */
    options: z.array(descriptionSchema).length(OPTION_LETTERS.length),
    topicId: z.string().optional(),
    /** Shared by the questions of a set. */
    passage: createItemTextSchema(MAX_LENGTHS.passage).optional(),
    figure: figureSchema.optional(),
    optionFigures: z
      .array(figureSchema)
      .length(OPTION_LETTERS.length)
      .optional(),
    solutionFigure: figureSchema.optional(),
    /** For each common mistake, the option that it leads to, if known. */
    mistakeOptionIndexes: z.array(optionIndexSchema.nullable()).optional(),
  })
  .refine(
    ({ options, optionFigures }) =>
      optionFigures !== undefined ||
      options.every(option => option.length <= MAX_LENGTHS.option),
    {
      path: ['options'],
      error: `must each have at most ${MAX_LENGTHS.option} characters`,
    },
  )
  .refine(
    ({ mistakeOptionIndexes: indexes, commonMistakes, correctIndex }) =>
      indexes === undefined ||
      (indexes.length === commonMistakes.length &&
        !indexes.includes(correctIndex)),
    {
      path: ['mistakeOptionIndexes'],
      error: 'must name a wrong option, or null, for each common mistake',
    },
  );

export type Item = z.infer<typeof itemSchema>;

export type Language = 'English' | 'Hindi';

/** The fixed options of `assertion_reason`, in the order that papers print them. */
export const ASSERTION_REASON_OPTIONS: Record<Language, string[]> = {
  English: [
    'Both A and R are true, and R explains A',
    'Both A and R are true, but R does not explain A',
    'A is true, but R is false',
    'A is false, but R is true',
  ],
  Hindi: [
    'A और R दोनों सही हैं, और R, A की सही व्याख्या है',
    'A और R दोनों सही हैं, पर R, A की सही व्याख्या नहीं है',
    'A सही है, पर R गलत है',
    'A गलत है, पर R सही है',
  ],
};

export function getLanguage(subject: string): Language {
  return subject === 'hindi' ? 'Hindi' : 'English';
}

export function containsDevanagari(text: string): boolean {
  return /\p{Script=Devanagari}/u.test(text);
}

function getOption(item: Pick<Item, 'options'>, index: number): string {
  const option = item.options[index];
  if (option === undefined) {
    throw new RangeError(`Option index ${index} is out of range`);
  }
  return option;
}

export function getCorrectOption(
  item: Pick<Item, 'options' | 'correctIndex'>,
): string {
  return getOption(item, item.correctIndex);
}

export function listFigures({
  figure,
  optionFigures = [],
  solutionFigure,
}: Item): Figure[] {
  return [figure, ...optionFigures, solutionFigure].filter(
    entry => entry !== undefined,
  );
}

/** Whether the item has an Achievers shape: a row of claims, matched results or several blanks. */
export function isSeveralPart({
  format,
  stem,
}: Pick<Item, 'format' | 'stem'>): boolean {
  const blankCount = stem.match(/_{3,}/g)?.length ?? 0;
  return ['statements', 'matching'].includes(format) || blankCount > 1;
}

/** Keys the options by the letters that the Player shows beside them. */
export function labelOptions(item: Pick<Item, 'options'>) {
  return Object.fromEntries(
    OPTION_LETTERS.map((letter, index) => [letter, getOption(item, index)]),
  );
}
