import { readFileSync } from 'node:fs';
import { z } from 'zod';

const count = z.int().positive();

const rulesSchema = z.object({
  child: z.object({
    maxCount: count,
    maxNameLength: count,
    maxExamDaysAhead: count,
  }),
  signIn: z.object({
    codeLength: count,
    codeLifetimeMinutes: count,
    codeRetentionHours: count,
  }),
  privacyNoticeVersion: count,
  session: z.object({
    practiceQuestionCount: count,
    testQuestionCounts: z.array(count),
    maxRevisionQuestionCount: count,
    batchSize: count,
    defaultMix: z.object({ easy: count, medium: count, hard: count }),
    secondsPerTimedQuestion: count,
    maxSecondsPerVisit: count,
    abandonAfterHours: count,
  }),
  xp: z.object({ correctAnswer: count, wrongAnswer: count, perLevel: count }),
  streakDay: z.object({ minSeconds: count, minQuestionCount: count }),
  chapterReady: z.object({
    minAttemptCount: count,
    minAccuracy: z.number().positive().lt(1),
  }),
  weakChapter: z.object({ minAttemptCount: count }),
  tutor: z.object({ maxMessageCount: count, maxMessageLength: count }),
});

const rulesUrl = new URL('../../content/rules.json', import.meta.url);

/** The numbers that the app and the server share. */
export const rules = rulesSchema.parse(
  JSON.parse(readFileSync(rulesUrl, 'utf8')),
);
