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
/** One character of an Indic script, or one emoji, can take this many UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 12;

const graphemeSegmenter = new Intl.Segmenter();

const nameSchema = createTextSchema(maxNameLength * MAX_CODE_UNITS_PER_GRAPHEME)
  .overwrite(name => name.replace(/\s+/g, ' '))
  .refine(
    name => [...graphemeSegmenter.segment(name)].length <= maxNameLength,
    {
      error: `must have at most ${maxNameLength} characters`,
      // Segmenting is slow on long text, which the length check has already refused.
      when: ({ issues }) => issues.length === 0,
    },
  );

const profileSchema = z.object({
  name: nameSchema,
  classLevel: classLevelSchema,
  targetOlympiadId: contentIdSchema,
  examDate: calendarDateSchema,
});

export const childSchema = z
  .object({ id: uuidSchema, ...profileSchema.shape, createdAt: instantSchema })
  .openapi('Child');

export const newChildSchema = z
  .object({
    id: uuidSchema,
    ...profileSchema.shape,
    localDate: calendarDateSchema,
  })
  .openapi('NewChild');

export const childUpdateSchema = z
  .object({ ...profileSchema.partial().shape, localDate: calendarDateSchema })
  .openapi('ChildUpdate');

export type NewChild = z.infer<typeof newChildSchema>;
export type ChildUpdate = z.infer<typeof childUpdateSchema>;
