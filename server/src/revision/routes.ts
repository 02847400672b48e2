import { createRoute } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { getOwnedChild } from '../children/access.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { childQuerySchema } from '../http/schemas.js';
import { getRevision } from './queries.js';
import { revisionSchema } from './schemas.js';

export const revisionRoutes = createRouter();

revisionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'getRevision',
    method: 'get',
    path: '/revision',
    request: { query: childQuerySchema },
    responses: {
      200: describeJsonResponse(
        revisionSchema,
        'The earliest due items of each subject, and counts over all items',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { pool } = context.var.dependencies;
    const child = await getOwnedChild(
      pool,
      context.var.accountId,
      context.req.valid('query').childId,
    );
    return context.json(await getRevision(pool, child.id), 200);
  },
);
