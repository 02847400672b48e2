import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { AppEnv } from '../http/context.js';
import { ApiError } from '../http/errors.js';
import { authenticateToken } from './tokens.js';

export interface AuthenticatedEnv {
  Variables: AppEnv['Variables'] & { accountId: string; token: string };
}

export function getBearerToken(context: Context): string | undefined {
  return /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
}

const requireAccount = createMiddleware<AuthenticatedEnv>(
  async (context, next) => {
    const { pool, clock } = context.var.dependencies;
    const token = getBearerToken(context);
    const accountId =
      token && (await authenticateToken(pool, token, clock.now()));
    if (!token || !accountId) {
      throw new ApiError(
        'unauthorized',
        'Authorization header has no valid bearer token',
      );
    }
    context.set('accountId', accountId);
    context.set('token', token);
    await next();
  },
);

/** Spread into a route to require a bearer token and to get `context.var.accountId`. */
export const authenticated = {
  middleware: requireAccount,
  security: [{ bearerAuth: [] }],
};
