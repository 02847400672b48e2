import { z } from '@hono/zod-openapi';
import { classLevelSchema } from '../catalog/schemas.js';
import {
  calendarDateSchema,
  contentIdSchema,
  createTextSchema,
  instantSchema,
  uuidSchema,
} from '../http/schemas.js';
import { rules } from '../rules.js';

const { maxNameLength } = rules.child;
/** One letter with its combining marks, or one emoji, can take this many UTF-16 code units. */
const MAX_CODE_UNITS_PER_LETTER = 12;

/** Combining marks, such as Devanagari vowel signs, belong to the letter before them. */
function countLetters(name: string): number {
  return name.match(/\P{M}/gu)?.length ?? 0;
}

/** Hangul fillers are letters that draw nothing, so they are removed first. */
function hasVisibleCharacter(name: string): boolean {
  return /[\p{L}\p{N}\p{Emoji_Presentation}]/u.test(
    name.replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
  );
}

const nameSchema = createTextSchema(maxNameLength * MAX_CODE_UNITS_PER_LETTER)
  .overwrite(name => name.replace(/\s+/g, ' '))
  .refine(hasVisibleCharacter, 'must have a letter, a digit or an emoji')
  .refine(
    name => countLetters(name) <= maxNameLength,
    `must have at most ${maxNameLength} characters`,
  );

const profileSchema = z.object({
  name: nameSchema,
  classLevel: classLevelSchema,
  targetOlympiadId: contentIdSchema,
  examDate: calendarDateSchema,
});

const dailyMinutesSchema = z
  .int()
  .min(rules.dailyMinutes.min)
  .max(rules.dailyMinutes.max);

const examSchema = z
  .object({ olympiadId: contentIdSchema, examDate: calendarDateSchema })
  .openapi('Exam');

export const childSchema = z
  .object({
    id: uuidSchema,
    ...profileSchema.shape,
    otherExams: z
      .array(examSchema)
      .describe('The exams besides the target, by date'),
    dailyMinutes: dailyMinutesSchema,
    createdAt: instantSchema,
  })
  .openapi('Child');

export const newChildSchema = z
  .object({
    id: uuidSchema,
    ...profileSchema.shape,
    localDate: calendarDateSchema,
  })
  .openapi('NewChild');

export const childUpdateSchema = z
  .object({
    ...profileSchema.partial().shape,
    dailyMinutes: dailyMinutesSchema.optional(),
    localDate: calendarDateSchema,
  })
  .openapi('ChildUpdate');

export const examParamsSchema = z.object({
  id: uuidSchema,
  olympiadId: contentIdSchema,
});

export const examUpdateSchema = z
  .object({ examDate: calendarDateSchema, localDate: calendarDateSchema })
  .openapi('ExamUpdate');

export type Exam = z.infer<typeof examSchema>;
export type ExamUpdate = z.infer<typeof examUpdateSchema>;
export type NewChild = z.infer<typeof newChildSchema>;
export type ChildUpdate = z.infer<typeof childUpdateSchema>;
