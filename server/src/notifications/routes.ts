import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import { createNotFoundError } from '../http/errors.js';
import {
  createRouter,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import {
  calendarDateSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from '../http/schemas.js';
import { listNotifications, markNotificationRead } from './queries.js';

const notificationSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum(['weekly_report']),
    weekStart: calendarDateSchema,
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .openapi('Notification');

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    responses: {
      200: describeJsonResponse(
        z.array(notificationSchema),
        "The account's notifications, latest first",
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    return context.json(
      await listNotifications(dependencies.pool, accountId),
      200,
    );
  },
);

notificationRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/{id}/read',
    request: { params: idParamsSchema },
    responses: {
      204: { description: 'The notification is marked as read' },
      ...errorResponses,
    },
  }),
  async context => {
    const { pool, clock } = context.var.dependencies;
    const { id } = context.req.valid('param');
    if (
      !(await markNotificationRead(
        pool,
        context.var.accountId,
        id,
        clock.now(),
      ))
    ) {
      throw createNotFoundError('Notification', id);
    }
    return context.body(null, 204);
  },
);
