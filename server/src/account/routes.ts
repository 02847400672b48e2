import { createRoute } from '@hono/zod-openapi';
import { createMiddleware } from 'hono/factory';
import { authenticated, getBearerToken } from '../auth/middleware.js';
import { hasDeletionReceipt } from '../deletions/receipts.js';
import type { AppEnv } from '../http/context.js';
import { createRouter, errorResponses } from '../http/router.js';
import { requestAccountDeletion } from './service.js';

/** The deletion revoked the token, so a retry after a lost response is answered before authentication. */
const acceptRepeatedDeletion = createMiddleware<AppEnv>(
  async (context, next) => {
    const token = getBearerToken(context);
    const isRepeated =
      token &&
      (await hasDeletionReceipt(context.var.dependencies.pool, { token }));
    return isRepeated ? context.body(null, 204) : next();
  },
);

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...authenticated,
    middleware: [acceptRepeatedDeletion, authenticated.middleware] as const,
    operationId: 'deleteAccountData',
    method: 'delete',
    path: '/account/data',
    responses: {
      204: {
        description:
          'Every token is revoked and erasure is scheduled, by this request or an earlier one with the same token',
      },
      ...errorResponses,
    },
  }),
  async context => {
    await requestAccountDeletion(
      context.var.dependencies,
      context.var.accountId,
      context.var.token,
    );
    return context.body(null, 204);
  },
);
