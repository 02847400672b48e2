import { z } from '@hono/zod-openapi';
import { attemptSchema } from '../attempts/schemas.js';
import { mockPaperSchema, stageSchema } from '../catalog/blueprints.js';
import { difficultySchema, mixSchema } from '../catalog/schemas.js';
import { contentIdSchema, instantSchema, uuidSchema } from '../http/schemas.js';
import { questionSchema } from '../questions/schemas.js';
import { rules } from '../rules.js';

const { testQuestionCounts, maxRevisionQuestionCount, maxSourceSessionCount } =
  rules.session;

const levelSchema = z
  .enum(['warm_up', 'exam', 'achievers'])
  .openapi('PracticeLevel', { description: 'exam by default' });

function createIdListSchema(idSchema: z.ZodType<string>, maxLength: number) {
  return z
    .array(idSchema)
    .min(1)
    .max(maxLength)
    .refine(
      ids => new Set(ids).size === ids.length,
      'must not contain duplicates',
    );
}

const newSessionFields = {
  id: uuidSchema,
  childId: uuidSchema,
  startedAt: instantSchema,
};

export const newSessionSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...newSessionFields,
      kind: z.literal('practice'),
      chapterId: contentIdSchema,
      level: levelSchema.optional(),
    }),
    z
      .object({
        ...newSessionFields,
        kind: z.literal('test'),
        chapterIds: createIdListSchema(
          contentIdSchema,
          Math.max(...testQuestionCounts),
        ),
        count: z
          .int()
          .refine(
            count => testQuestionCounts.includes(count),
            `must be ${testQuestionCounts.join(' or ')}`,
          ),
        mix: mixSchema,
        timed: z.boolean(),
      })
      .refine(({ chapterIds, count }) => chapterIds.length <= count, {
        path: ['chapterIds'],
        error: 'must not have more entries than count',
      }),
    z.object({
      ...newSessionFields,
      kind: z.literal('revision'),
      questionIds: createIdListSchema(uuidSchema, maxRevisionQuestionCount),
    }),
    z.object({
      ...newSessionFields,
      kind: z.literal('mock'),
      olympiadId: contentIdSchema,
      stage: stageSchema.optional(),
    }),
    z.object({
      ...newSessionFields,
      kind: z.literal('mistakes'),
      sourceSessionIds: createIdListSchema(
        uuidSchema,
        maxSourceSessionCount,
      ).describe('The sessions whose wrong answers are practised'),
    }),
  ])
  .openapi('NewSession');

const sessionKindSchema = z
  .enum(['practice', 'test', 'revision', 'mock', 'mistakes'])
  .openapi('SessionKind');

const kindFields = {
  kind: sessionKindSchema,
  level: z
    .union([levelSchema, z.null()])
    .describe('Null except for a practice'),
  mock: z
    .union([mockPaperSchema.openapi('MockPaper'), z.null()])
    .describe('Null except for a mock'),
};

const pendingBatchSchema = z
  .object({
    chapterId: contentIdSchema,
    difficulty: difficultySchema,
    count: z.int(),
  })
  .openapi('PendingBatch');

export const generationRequestSchema = z
  .object({
    sessionId: uuidSchema,
    chapterId: contentIdSchema,
    difficulty: difficultySchema,
    count: z.int().min(1).max(rules.session.batchSize),
  })
  .openapi('GenerationRequest');

const slotSchema = z
  .object({
    chapterId: contentIdSchema,
    difficulty: difficultySchema,
    questionId: uuidSchema.nullable().describe('Null until it is delivered'),
  })
  .openapi('Slot');

const sectionSchema = z
  .object({
    name: z.string(),
    questionCount: z.int(),
    marksPerQuestion: z.number(),
  })
  .openapi('Section');

export const sessionSchema = z
  .object({
    id: uuidSchema,
    childId: uuidSchema,
    ...kindFields,
    chapterIds: z.array(contentIdSchema),
    count: z.int(),
    timed: z.boolean(),
    timeLimitSec: z.int().nullable(),
    slots: z.array(slotSchema).describe('In the order of the paper'),
    sections: z
      .array(sectionSchema)
      .describe('Consecutive runs of slots; empty if the session has none'),
    status: z.enum(['generating', 'active', 'submitted', 'abandoned']),
    styleOlympiadId: contentIdSchema.nullable(),
    startedAt: instantSchema,
    submittedAt: instantSchema.nullable(),
    durationSec: z.int(),
    questions: z.array(questionSchema),
    pendingBatches: z.array(pendingBatchSchema),
    attempts: z.array(attemptSchema),
  })
  .openapi('Session');

export const sessionSummarySchema = z
  .object({
    id: uuidSchema,
    ...kindFields,
    chapterIds: z.array(contentIdSchema),
    timed: z.boolean(),
    submittedAt: instantSchema,
    durationSec: z.int(),
    questionCount: z
      .int()
      .describe('The delivered questions, skipped ones included'),
    correctCount: z.int(),
  })
  .openapi('SessionSummary');

export type GenerationRequest = z.infer<typeof generationRequestSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type PracticeLevel = z.infer<typeof levelSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
export type SessionKind = z.infer<typeof sessionKindSchema>;
export type PendingBatch = z.infer<typeof pendingBatchSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
