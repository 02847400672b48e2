import { createRoute, z } from '@hono/zod-openapi';
import { attemptBatchSchema, submissionSchema } from '../attempts/schemas.js';
import { recordAttempts } from '../attempts/service.js';
import { authenticated } from '../auth/middleware.js';
import { childScoped } from '../children/middleware.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { childQuerySchema, idParamsSchema } from '../http/schemas.js';
import { deliverPendingBatch } from './delivery.js';
import { listSessionSummaries } from './queries.js';
import {
  generationRequestSchema,
  newSessionSchema,
  sessionSchema,
  sessionSummarySchema,
} from './schemas.js';
import {
  createSession,
  getSession,
  listOpenSessions,
  submitSession,
} from './service.js';

export const sessionRoutes = createRouter();

sessionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'createSession',
    method: 'post',
    path: '/sessions',
    request: { body: describeJsonBody(newSessionSchema) },
    responses: {
      200: describeJsonResponse(
        sessionSchema,
        'The session; a repeated id returns the stored one',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    return context.json(
      await createSession(dependencies, accountId, context.req.valid('json')),
      200,
    );
  },
);

sessionRoutes.openapi(
  createRoute({
    ...childScoped,
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    request: { query: childQuerySchema },
    responses: {
      200: describeJsonResponse(
        z.array(sessionSummarySchema),
        'The latest submitted sessions that have an attempt',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, child } = context.var;
    return context.json(
      await listSessionSummaries(dependencies.pool, child.id),
      200,
    );
  },
);

sessionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'getSession',
    method: 'get',
    path: '/sessions/{id}',
    request: { params: idParamsSchema },
    responses: {
      200: describeJsonResponse(
        sessionSchema,
        'The session with its questions and attempts',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { pool, clock } = context.var.dependencies;
    const { id } = context.req.valid('param');
    return context.json(
      await getSession(pool, context.var.accountId, id, clock.now()),
      200,
    );
  },
);

sessionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'recordAttempts',
    method: 'post',
    path: '/sessions/{id}/attempts',
    request: {
      params: idParamsSchema,
      body: describeJsonBody(attemptBatchSchema),
    },
    responses: {
      204: { description: 'The attempts are stored; repeats are ignored' },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const { id } = context.req.valid('param');
    await recordAttempts(
      dependencies,
      accountId,
      id,
      context.req.valid('json').attempts,
    );
    return context.body(null, 204);
  },
);

sessionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'submitSession',
    method: 'post',
    path: '/sessions/{id}/submit',
    request: {
      params: idParamsSchema,
      body: describeJsonBody(submissionSchema),
    },
    responses: {
      204: { description: 'The session is submitted; repeats are ignored' },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const { id } = context.req.valid('param');
    await submitSession(dependencies, accountId, id, context.req.valid('json'));
    return context.body(null, 204);
  },
);

sessionRoutes.openapi(
  createRoute({
    ...childScoped,
    operationId: 'listOpenSessions',
    method: 'get',
    path: '/children/{id}/open-sessions',
    request: { params: idParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.array(sessionSchema),
        'The sessions that are neither submitted nor abandoned, latest first',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { pool, clock } = context.var.dependencies;
    return context.json(
      await listOpenSessions(pool, context.var.child.id, clock.now()),
      200,
    );
  },
);

sessionRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'generateQuestions',
    method: 'post',
    path: '/questions/generate',
    request: { body: describeJsonBody(generationRequestSchema) },
    responses: {
      200: describeJsonResponse(
        sessionSchema,
        'The session, with every slot filled that can be. Call again while it has pendingBatches',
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
