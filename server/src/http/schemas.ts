import { z } from '@hono/zod-openapi';

export const uuidSchema = z.guid().toLowerCase();

/** The id of a chapter or an Olympiad, such as `math-7-1-8` or `sof-imo`. */
export const contentIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** `abort` keeps refinements from running on an invalid date. */
export const calendarDateSchema = z.iso.date({ abort: true });

export const instantSchema = z.iso.datetime({ offset: true });

export const idParamsSchema = z.object({ id: uuidSchema });

export const childQuerySchema = z.object({ childId: uuidSchema });

// PostgreSQL rejects NUL and unpaired surrogates. Tab and line breaks are allowed.
const INVALID_TEXT_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Text that a user typed, in any script: trimmed, not empty, and safe to store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => !INVALID_TEXT_CHARACTER.test(text),
      'must not contain control characters or unpaired surrogates',
    );
}
