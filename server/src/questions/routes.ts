import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { difficultySchema } from '../catalog/schemas.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { contentIdSchema, uuidSchema } from '../http/schemas.js';
import { rules } from '../rules.js';
import { sessionSchema } from '../sessions/schemas.js';
import { getSession } from '../sessions/service.js';
import { deliverPendingBatch } from './service.js';

const generationRequestSchema = z
  .object({
    sessionId: uuidSchema,
    chapterId: contentIdSchema,
    difficulty: difficultySchema,
    count: z.int().min(1).max(rules.session.batchSize),
  })
  .openapi('GenerationRequest');

export const questionRoutes = createRouter();

questionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'generateQuestions',
    method: 'post',
    path: '/questions/generate',
    request: { body: describeJsonBody(generationRequestSchema) },
    responses: {
      200: describeJsonResponse(
        sessionSchema,
        'The session. Call again while the batch is still in pendingBatches',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const request = context.req.valid('json');
    await deliverPendingBatch(dependencies, accountId, request);
    const { pool, clock } = dependencies;
    return context.json(
      await getSession(pool, accountId, request.sessionId, clock.now()),
      200,
    );
  },
);
