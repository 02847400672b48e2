import { createRoute } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { createRouter, errorResponses } from '../http/router.js';
import { requestAccountDeletion } from './service.js';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'deleteAccountData',
    method: 'delete',
    path: '/account/data',
    responses: {
      204: { description: 'Every token is revoked and erasure is scheduled' },
      ...errorResponses,
    },
  }),
  async context => {
    await requestAccountDeletion(
      context.var.dependencies,
      context.var.accountId,
    );
    return context.body(null, 204);
  },
);
