import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { AppDependencies } from '../dependencies.js';
import type { Logger } from '../logger.js';

export interface AppEnv {
  Variables: {
    dependencies: AppDependencies;
    /** Adds the request id to every line. */
    logger: Logger;
  };
}

/** Fills the request context, and logs one line per request without any user input. */
export function createContextMiddleware(dependencies: AppDependencies) {
  return createMiddleware<AppEnv>(async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    const logger = dependencies.logger.child({ requestId });
    context.set('dependencies', dependencies);
    context.set('logger', logger);
    context.header('X-Request-Id', requestId);
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'request completed',
    );
  });
}
