import { createMiddleware } from 'hono/factory';
import { authenticated, type AuthenticatedEnv } from '../auth/middleware.js';
import { createFieldError } from '../http/errors.js';
import { uuidSchema } from '../http/schemas.js';
import { getOwnedChild } from './access.js';
import type { ChildRow } from './queries.js';

interface ChildEnv {
  Variables: AuthenticatedEnv['Variables'] & { child: ChildRow };
}

const requireChild = createMiddleware<ChildEnv>(async (context, next) => {
  const pathId = context.req.param('id');
  const childId = uuidSchema.safeParse(pathId ?? context.req.query('childId'));
  if (!childId.success) {
    throw createFieldError(pathId ? 'id' : 'childId', 'must be a UUID');
  }
  const { dependencies, accountId } = context.var;
  context.set(
    'child',
    await getOwnedChild(dependencies.pool, accountId, childId.data),
  );
  await next();
});

/**
 * Spread into a route that reads one child's data, to get `context.var.child`.
 * The path's `id` or the query's `childId` must name a child of the account.
 * A write uses `lockOwnedChild` in its transaction instead.
 */
export const childScoped = {
  ...authenticated,
  middleware: [authenticated.middleware, requireChild] as [
    typeof authenticated.middleware,
    typeof requireChild,
  ],
};
