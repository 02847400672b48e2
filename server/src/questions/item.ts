import { z } from 'zod';
import { difficultySchema, questionFormatSchema } from '../catalog/schemas.js';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

export const MAX_LENGTHS = {
  stem: 1200,
  option: 160,
  solution: 1500,
  commonMistake: 400,
};

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_LETTERS.length - 1);

function createItemTextSchema(maxLength: number) {
  return z.string().normalize('NFC').trim().min(1).max(maxLength);
}

/** A question before it is stored: an entry of a seed file, or model output. */
export const itemSchema = z.object({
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

/** Keys the options by the letters that the Player shows beside them. */
export function labelOptions(item: Pick<Item, 'options'>) {
  return Object.fromEntries(
    OPTION_LETTERS.map((letter, index) => [letter, getOption(item, index)]),
  );
}
