import { createRoute } from '@hono/zod-openapi';
import { childScoped } from '../children/middleware.js';
import { getIndiaDate, getWeekStart } from '../dates.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createFieldError } from '../http/errors.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { calendarDateSchema, childQuerySchema } from '../http/schemas.js';
import { weeklyReportSchema } from './schemas.js';
import { getWeeklyReport } from './service.js';

const EARLIEST_WEEK = '2000-01-03';

const weekSchema = calendarDateSchema
  .refine(date => date >= EARLIEST_WEEK, `must not be before ${EARLIEST_WEEK}`)
  .refine(date => getWeekStart(date) === date, 'must be a Monday');

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    ...childScoped,
    operationId: 'getWeeklyReport',
    method: 'get',
    path: '/reports',
    request: { query: childQuerySchema.extend({ week: weekSchema }) },
    responses: {
      200: describeJsonResponse(
        weeklyReportSchema,
        "The child's report for that week",
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { pool, clock } = context.var.dependencies;
    const { week } = context.req.valid('query');
    if (week > new DeviceDateRange(clock.now()).latest) {
      throw createFieldError('week', 'must not be after the current week');
    }
    const today = getIndiaDate(clock.now());
    return context.json(
      await getWeeklyReport(pool, context.var.child.id, week, today),
      200,
    );
  },
);
