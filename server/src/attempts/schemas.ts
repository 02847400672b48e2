import { z } from '@hono/zod-openapi';
import {
  calendarDateSchema,
  instantSchema,
  uuidSchema,
} from '../http/schemas.js';
import { optionIndexSchema } from '../questions/item.js';
import { rules } from '../rules.js';

const MAX_ATTEMPTS_PER_REQUEST = 100;
const MAX_DURATION_SEC = rules.session.abandonAfterHours * 3600;

export const attemptSchema = z
  .object({
    id: uuidSchema,
    questionId: uuidSchema,
    chosenIndex: optionIndexSchema.nullable(),
    timeSec: z.int().min(0).max(rules.session.maxSecondsPerVisit),
    answeredAt: instantSchema,
    localDate: calendarDateSchema,
  })
  .openapi('Attempt');

const attemptListSchema = z.array(attemptSchema).max(MAX_ATTEMPTS_PER_REQUEST);

export const attemptBatchSchema = z
  .object({ attempts: attemptListSchema })
  .openapi('AttemptBatch');

export const submissionSchema = z
  .object({
    attempts: attemptListSchema,
    submittedAt: instantSchema,
    durationSec: z.int().min(0).max(MAX_DURATION_SEC),
  })
  .openapi('Submission');

export type Attempt = z.infer<typeof attemptSchema>;
export type Submission = z.infer<typeof submissionSchema>;
