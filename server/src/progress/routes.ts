import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { childScoped } from '../children/middleware.js';
import { getIndiaDate, getMonthEnd } from '../dates.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { childQuerySchema, contentIdSchema } from '../http/schemas.js';
import { listDailyActivity } from './queries.js';
import {
  activityVisitSchema,
  dailyActivitySchema,
  notesReadSchema,
  progressSchema,
} from './schemas.js';
import { getProgress, markNotesRead, recordVisit } from './service.js';

const monthSchema = z
  .string()
  .regex(
    /^20\d\d-(0[1-9]|1[0-2])$/,
    'must be YYYY-MM, from 2000-01 to 2099-12',
  );

export const progressRoutes = createRouter();

progressRoutes.openapi(
  createRoute({
    ...childScoped,
    operationId: 'getProgress',
    method: 'get',
    path: '/progress',
    request: { query: childQuerySchema },
    responses: {
      200: describeJsonResponse(
        progressSchema,
        "The child's XP, streak, chapters and badges",
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, child } = context.var;
    const today = getIndiaDate(dependencies.clock.now());
    return context.json(
      await getProgress(dependencies.pool, child.id, today),
      200,
    );
  },
);

progressRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'markNotesRead',
    method: 'post',
    path: '/chapters/{id}/read',
    request: {
      params: z.object({ id: contentIdSchema }),
      body: describeJsonBody(notesReadSchema),
    },
    responses: {
      204: { description: 'The notes are marked as read' },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    await markNotesRead(
      dependencies,
      accountId,
      context.req.valid('json').childId,
      context.req.valid('param').id,
    );
    return context.body(null, 204);
  },
);

progressRoutes.openapi(
  createRoute({
    ...childScoped,
    operationId: 'listActivity',
    method: 'get',
    path: '/activity',
    request: { query: childQuerySchema.extend({ month: monthSchema }) },
    responses: {
      200: describeJsonResponse(
        z.array(dailyActivitySchema),
        "The month's days with activity, oldest first",
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, child } = context.var;
    const from = `${context.req.valid('query').month}-01`;
    return context.json(
      await listDailyActivity(dependencies.pool, child.id, {
        from,
        to: getMonthEnd(from),
      }),
      200,
    );
  },
);

progressRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'recordActivity',
    method: 'post',
    path: '/activity',
    request: { body: describeJsonBody(activityVisitSchema) },
    responses: {
      204: { description: 'The visit is counted; a repeated id is ignored' },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    await recordVisit(dependencies, accountId, context.req.valid('json'));
    return context.body(null, 204);
  },
);
