import { z } from '@hono/zod-openapi';
import { subjectSchema } from '../catalog/schemas.js';
import { calendarDateSchema, contentIdSchema } from '../http/schemas.js';
import { dailyActivitySchema, streakSchema } from '../progress/schemas.js';

const scoreFields = { attempted: z.int(), correct: z.int() };

export const weeklyReportSchema = z
  .object({
    weekStart: calendarDateSchema,
    days: z.array(dailyActivitySchema).describe('Monday to Sunday'),
    totalSeconds: z.int(),
    ...scoreFields,
    subjects: z.array(z.object({ subject: subjectSchema, ...scoreFields })),
    weakChapters: z.array(
      z.object({ chapterId: contentIdSchema, ...scoreFields }),
    ),
    previousWeek: z.object({ totalSeconds: z.int(), ...scoreFields }),
    streak: streakSchema,
  })
  .openapi('WeeklyReport');

export type WeeklyReport = z.infer<typeof weeklyReportSchema>;
