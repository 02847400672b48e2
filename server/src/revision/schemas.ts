import { z } from '@hono/zod-openapi';
import { subjectSchema } from '../catalog/schemas.js';
import { calendarDateSchema } from '../http/schemas.js';
import { questionSchema } from '../questions/schemas.js';

const revisionItemSchema = z
  .object({
    dueDate: calendarDateSchema,
    intervalDays: z.int(),
    question: questionSchema,
  })
  .openapi('RevisionItem');

export const revisionSchema = z
  .object({
    items: z.array(revisionItemSchema),
    dueCounts: z.array(
      z.object({
        dueDate: calendarDateSchema,
        subject: subjectSchema,
        count: z.int(),
      }),
    ),
  })
  .openapi('Revision');

export type Revision = z.infer<typeof revisionSchema>;
