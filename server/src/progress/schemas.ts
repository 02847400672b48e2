import { z } from '@hono/zod-openapi';
import { mockPaperSchema } from '../catalog/blueprints.js';
import {
  calendarDateSchema,
  contentIdSchema,
  instantSchema,
  uuidSchema,
} from '../http/schemas.js';
import { rules } from '../rules.js';

export const streakSchema = z
  .object({
    length: z.int().describe('Days in the latest run'),
    best: z.int(),
    expiresOn: calendarDateSchema
      .nullable()
      .describe('The first date on which the latest run is no longer current'),
  })
  .openapi('Streak');

export const dailyActivitySchema = z
  .object({
    date: calendarDateSchema,
    seconds: z.int(),
    questionCount: z.int(),
    countsForStreak: z.boolean(),
  })
  .openapi('DailyActivity');

const chapterStatusSchema = z
  .enum(['not_started', 'in_progress', 'ready'])
  .openapi('ChapterStatus');

const topicProgressSchema = z
  .object({
    topicId: contentIdSchema,
    attemptCount: z.int(),
    correctCount: z.int(),
  })
  .openapi('TopicProgress');

const mockResultSchema = z
  .object({
    sessionId: uuidSchema,
    ...mockPaperSchema.shape,
    submittedAt: instantSchema,
    marks: z.number(),
    totalMarks: z.number(),
  })
  .openapi('MockResult');

export const MAX_MOCK_RESULT_COUNT = 100;

const chapterProgressSchema = z
  .object({
    chapterId: contentIdSchema,
    notesRead: z.boolean(),
    attempted: z.int(),
    correct: z.int(),
    recentAttempted: z.int(),
    recentCorrect: z.int(),
    recentResults: z
      .array(z.boolean())
      .describe('Whether each recent attempt was correct, oldest first'),
    status: chapterStatusSchema,
    correctAnswersToReady: z.int(),
    lastAttemptAt: instantSchema.nullable(),
    topics: z
      .array(topicProgressSchema)
      .describe(
        `Over the chapter's latest ${rules.topicAccuracy.recentAttemptCount} attempts`,
      ),
  })
  .openapi('ChapterProgress');

const badgeCodeSchema = z
  .enum([
    'first_practice',
    'first_test',
    'streak_3',
    'streak_7',
    'streak_30',
    'first_chapter_ready',
    'chapters_ready_5',
    'correct_100',
    'correct_500',
    'perfect_test',
    'revised_50',
    'subjects_5',
    'first_mock',
    'mocks_5',
    'mock_personal_best',
    'mock_80_percent',
  ])
  .openapi('BadgeCode');

const badgeSchema = z
  .object({
    code: badgeCodeSchema,
    earnedAt: instantSchema.nullable(),
    progress: z.int(),
    target: z.int(),
  })
  .openapi('Badge');

export const progressSchema = z
  .object({
    xp: z.int(),
    level: z.int(),
    streak: streakSchema,
    recentDays: z
      .array(dailyActivitySchema)
      .describe('The latest 7 days with activity, oldest first'),
    chapters: z.array(chapterProgressSchema),
    mocks: z
      .array(mockResultSchema)
      .describe(
        `The latest ${MAX_MOCK_RESULT_COUNT} submitted mocks, oldest first`,
      ),
    badges: z.array(badgeSchema),
  })
  .openapi('Progress');

export const notesReadSchema = z
  .object({ childId: uuidSchema })
  .openapi('NotesRead');

export const activityVisitSchema = z
  .object({
    id: uuidSchema,
    childId: uuidSchema,
    kind: z.enum(['notes', 'tutor', 'solution']),
    seconds: z.int().min(0).max(rules.session.maxSecondsPerVisit),
    localDate: calendarDateSchema,
  })
  .openapi('ActivityVisit');

export type Streak = z.infer<typeof streakSchema>;
export type DailyActivity = z.infer<typeof dailyActivitySchema>;
export type ChapterStatus = z.infer<typeof chapterStatusSchema>;
export type ChapterProgress = z.infer<typeof chapterProgressSchema>;
export type TopicProgress = z.infer<typeof topicProgressSchema>;
export type MockResult = z.infer<typeof mockResultSchema>;
export type BadgeCode = z.infer<typeof badgeCodeSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type ActivityVisit = z.infer<typeof activityVisitSchema>;
