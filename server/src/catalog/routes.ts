import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { createNotFoundError } from '../http/errors.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { contentIdSchema } from '../http/schemas.js';
import { findChapterNotes } from './queries.js';
import { notesFigureSchema } from './schemas.js';

const chapterNotesSchema = z
  .object({
    chapterId: z.string(),
    markdownBlocks: z.array(z.string()),
    figures: z.array(notesFigureSchema),
  })
  .openapi('ChapterNotes');

export const catalogRoutes = createRouter();

catalogRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'getChapterNotes',
    method: 'get',
    path: '/chapters/{id}',
    request: { params: z.object({ id: contentIdSchema }) },
    responses: {
      200: describeJsonResponse(chapterNotesSchema, 'The current notes'),
      ...errorResponses,
    },
  }),
  async context => {
    const { id } = context.req.valid('param');
    const notes = await findChapterNotes(context.var.dependencies.pool, id);
    if (!notes) {
      throw createNotFoundError('Chapter', id);
    }
    return context.json(notes, 200);
  },
);
