import { readFileSync } from 'node:fs';
import { z } from 'zod';

const countSchema = z.int().positive();

const shareSchema = z.int().nonnegative();
const mixSchema = z.object({
  easy: shareSchema,
  medium: shareSchema,
  hard: shareSchema,
});

const rulesSchema = z.object({
  child: z.object({
    maxCount: countSchema,
    maxNameLength: countSchema,
    maxExamDaysAhead: countSchema,
    maxOtherExamCount: countSchema,
  }),
  dailyMinutes: z.object({
    default: countSchema,
    min: countSchema,
    max: countSchema,
  }),
  signIn: z.object({
    codeLength: countSchema,
    codeLifetimeMinutes: countSchema,
    codeRetentionHours: countSchema,
  }),
  privacyNoticeVersion: countSchema,
  session: z.object({
    practiceQuestionCount: countSchema,
    testQuestionCounts: z.array(countSchema),
    maxRevisionQuestionCount: countSchema,
    batchSize: countSchema,
    defaultMix: mixSchema,
    mixByLevel: z.object({
      warm_up: mixSchema,
      exam: mixSchema,
      achievers: mixSchema,
    }),
    questionsPerMistake: countSchema,
    maxSourceSessionCount: countSchema,
    secondsPerTimedQuestion: countSchema,
    maxSecondsPerVisit: countSchema,
    abandonAfterHours: countSchema,
  }),
  xp: z.object({
    correctAnswer: countSchema,
    wrongAnswer: countSchema,
    perLevel: countSchema,
  }),
  streakDay: z.object({
    minSeconds: countSchema,
    minQuestionCount: countSchema,
  }),
  chapterReady: z.object({
    minAttemptCount: countSchema,
    minAccuracy: z.number().positive().lt(1),
  }),
  topicAccuracy: z.object({ recentAttemptCount: countSchema }),
  weakChapter: z.object({ minAttemptCount: countSchema }),
  tutor: z.object({
    maxMessageCount: countSchema,
    maxMessageLength: countSchema,
  }),
});

const rulesUrl = new URL('../../content/rules.json', import.meta.url);

/** The numbers that the app and the server share. */
export const rules = rulesSchema.parse(
  JSON.parse(readFileSync(rulesUrl, 'utf8')),
);
