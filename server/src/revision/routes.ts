import { createRoute } from '@hono/zod-openapi';
import { childScoped } from '../children/middleware.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { childQuerySchema } from '../http/schemas.js';
import { revisionSchema } from './schemas.js';
import { getRevision } from './service.js';

export const revisionRoutes = createRouter();

revisionRoutes.openapi(
  createRoute({
    ...childScoped,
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
    const { dependencies, child } = context.var;
    return context.json(await getRevision(dependencies.pool, child.id), 200);
  },
);
