import { Hono } from 'hono';
import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { childRoutes } from './children/routes.js';
import { contentReportRoutes } from './content-reports/routes.js';
import type { AppDependencies } from './dependencies.js';
import { healthRoutes } from './health/routes.js';
import { limitBodySize } from './http/body-limit.js';
import { createContextMiddleware, type AppEnv } from './http/context.js';
import { handleError } from './http/error-handler.js';
import { ApiError } from './http/errors.js';
import { preventCaching } from './http/prevent-caching.js';
import { createRouter } from './http/router.js';
import { notificationRoutes } from './notifications/routes.js';
import { progressRoutes } from './progress/routes.js';
import { reportRoutes } from './reports/routes.js';
import { revisionRoutes } from './revision/routes.js';
import { sessionRoutes } from './sessions/routes.js';
import { tutorRoutes } from './tutor/routes.js';

const routes = createRouter();
routes.route('/', healthRoutes);
routes.route('/', authRoutes);
routes.route('/', accountRoutes);
routes.route('/', childRoutes);
routes.route('/', catalogRoutes);
routes.route('/', sessionRoutes);
routes.route('/', tutorRoutes);
routes.route('/', contentReportRoutes);
routes.route('/', progressRoutes);
routes.route('/', revisionRoutes);
routes.route('/', reportRoutes);
routes.route('/', notificationRoutes);
routes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});

export function createOpenApiDocument() {
  return routes.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Padak API', version: '2.0.0' },
  });
}

export function createApp(dependencies: AppDependencies) {
  return new Hono<AppEnv>()
    .use(createContextMiddleware(dependencies))
    .use(preventCaching)
    .use(limitBodySize)
    .route('/', routes)
    .notFound(context =>
      handleError(
        new ApiError('not_found', 'No route matches the method and path'),
        context,
      ),
    )
    .onError(handleError);
}
