import { z } from 'zod';
import { difficultySchema } from '../../src/catalog/schemas.js';
import { OPTION_LETTERS, type Item } from '../../src/questions/item.js';

// The parts of each prompt's input that the fake reads.

const languageSchema = z.enum(['English', 'Hindi']);
const letterSchema = z.enum(OPTION_LETTERS);
const optionsSchema = z.record(letterSchema, z.string());

export const generationInputSchema = z.object({
  classLevel: z.number(),
  language: languageSchema,
  chapter: z.object({ title: z.string(), summary: z.string() }),
  difficulty: z.object({ level: difficultySchema }),
  plan: z.array(z.object({ truthValues: z.array(z.boolean()).optional() })),
});

export const verificationInputSchema = z.object({
  questions: z.array(
    z.object({ number: z.number(), stem: z.string(), options: optionsSchema }),
  ),
});

export const replyReviewInputSchema = z.object({
  options: optionsSchema,
  reply: z.string(),
});

export const tutorInputSchema = z.object({
  classLevel: z.number(),
  chapter: z.string(),
  language: languageSchema,
  question: z.object({
    stem: z.string(),
    options: optionsSchema,
    optionsArePictures: z.boolean().optional(),
  }),
  answerKey: z.object({
    correctOption: letterSchema,
    solution: z.string(),
    commonMistakes: z.array(z.string()),
  }),
  isAnswered: z.boolean(),
  childChoice: letterSchema.nullable(),
  history: z.array(z.object({ text: z.string() })),
  childMessage: z.string().nullable(),
});

type GenerationInput = z.infer<typeof generationInputSchema>;
export type TutorInput = z.infer<typeof tutorInputSchema>;

export interface WrittenQuestion {
  item: Omit<Item, 'difficulty'>;
  /** What the fake picks when it is asked to solve the item, whatever the key says. */
  answer: string;
}

/** Writes the item for one entry of the plan, or returns null if it has none left. */
export type QuestionWriter = (
  input: GenerationInput,
  plan: GenerationInput['plan'][number],
) => WrittenQuestion | null;
