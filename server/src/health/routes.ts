import { createRoute, z } from '@hono/zod-openapi';
import { executeStatement } from '../db/query.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';

const healthSchema = z.object({ status: z.enum(['ok']) }).openapi('Health');

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    responses: {
      200: describeJsonResponse(healthSchema, 'The process is running'),
      ...errorResponses,
    },
  }),
  context => context.json({ status: 'ok' } as const, 200),
);

healthRoutes.openapi(
  createRoute({
    operationId: 'getReadiness',
    method: 'get',
    path: '/ready',
    responses: {
      200: describeJsonResponse(healthSchema, 'The database answers'),
      ...errorResponses,
    },
  }),
  async context => {
    await executeStatement(context.var.dependencies.pool, 'SELECT 1');
    return context.json({ status: 'ok' } as const, 200);
  },
);
