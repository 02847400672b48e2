import { z } from '@hono/zod-openapi';
import { contentIdSchema } from '../http/schemas.js';

export const subjectSchema = z
  .enum(['math', 'science', 'english', 'hindi', 'sst', 'gk', 'reasoning'])
  .openapi('Subject');

export const classLevelSchema = z
  .union([z.literal(6), z.literal(7), z.literal(8)])
  .openapi('ClassLevel');

export const difficultySchema = z
  .enum(['easy', 'medium', 'hard'])
  .openapi('Difficulty');

export const percentageSchema = z.int().min(0).max(100);

export const mixSchema = z
  .object({
    easy: percentageSchema,
    medium: percentageSchema,
    hard: percentageSchema,
  })
  .refine(
    ({ easy, medium, hard }) => easy + medium + hard === 100,
    'must sum to 100',
  )
  .openapi('Mix');

export const questionFormatSchema = z
  .enum([
    'direct',
    'word_problem',
    'statements',
    'assertion_reason',
    'matching',
    'fill_in_blank',
    'odd_one_out',
    'passage',
    'data_table',
  ])
  .openapi('QuestionFormat');

const textSchema = z.string().min(1);
/** Null where the organiser publishes no number. */
const nullableNumberSchema = z.number().positive().nullable();

const paperPatternSchema = z.strictObject({
  classes: z.array(classLevelSchema).min(1),
  questionCount: nullableNumberSchema,
  durationMinutes: nullableNumberSchema,
  totalMarks: nullableNumberSchema,
  negativeMarking: z.boolean().nullable(),
  sections: z.array(
    z.strictObject({
      name: textSchema,
      questionCount: nullableNumberSchema,
      marksPerQuestion: nullableNumberSchema,
    }),
  ),
});

const styleProfileSchema = z.strictObject({
  description: textSchema,
  guidance: textSchema,
  formatWeights: z
    .partialRecord(questionFormatSchema, z.int().positive())
    .refine(
      weights => Object.values(weights).reduce((a, b) => a + b, 0) === 100,
      'must sum to 100',
    ),
});

export const olympiadSchema = z.strictObject({
  id: contentIdSchema,
  body: z.strictObject({
    id: contentIdSchema,
    name: textSchema,
    shortName: textSchema,
  }),
  code: textSchema,
  name: textSchema,
  shortName: textSchema,
  formerCode: textSchema.nullable(),
  formerName: textSchema.nullable(),
  subject: subjectSchema,
  coveredSubjects: z.array(subjectSchema).min(1),
  classes: z.array(classLevelSchema).min(1),
  paperPattern: z.array(paperPatternSchema).min(1).nullable(),
  styleProfile: styleProfileSchema,
});

const topicSchema = z.strictObject({ id: contentIdSchema, name: textSchema });

export const chapterSchema = z.strictObject({
  id: contentIdSchema,
  subject: subjectSchema,
  classLevel: classLevelSchema,
  bookTitle: textSchema.nullable(),
  partNumber: z.int().positive().nullable(),
  ncertNo: z.int().positive().nullable(),
  title: textSchema,
  skillFocus: textSchema.nullable(),
  /** The subject matter in plain words, where the title does not name it. */
  plainTopic: textSchema.nullable(),
  /** Search terms that neither the title nor a topic contains. */
  keywords: z.array(textSchema),
  /** Examined in this class, but absent from its NCERT book. */
  isBeyondBook: z.boolean(),
  /** Every question is a figure, so templates write them all. */
  isNonVerbal: z.boolean(),
  topics: z.array(topicSchema),
});

export const notesFigureSchema = z
  .object({
    blockIndex: z
      .int()
      .describe('The figure stands before this entry of markdownBlocks'),
    svg: z.string(),
    description: z.string(),
    caption: z.string(),
  })
  .openapi('NotesFigure');

export type Subject = z.infer<typeof subjectSchema>;
export type Difficulty = z.infer<typeof difficultySchema>;
export type Mix = z.infer<typeof mixSchema>;
export type QuestionFormat = z.infer<typeof questionFormatSchema>;
export type StyleProfile = z.infer<typeof styleProfileSchema>;
export type Olympiad = z.infer<typeof olympiadSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Topic = z.infer<typeof topicSchema>;
type NotesFigure = z.infer<typeof notesFigureSchema>;

export interface Notes {
  summary: string;
  markdownBlocks: string[];
  figures: NotesFigure[];
}

export const SUBJECT_NAMES: Record<Subject, string> = {
  math: 'Mathematics',
  science: 'Science',
  english: 'English',
  hindi: 'Hindi',
  sst: 'Social Science',
  gk: 'General Knowledge',
  reasoning: 'Logical Reasoning',
};
