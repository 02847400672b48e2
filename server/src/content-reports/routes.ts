import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import {
  createRouter,
  describeJsonBody,
  errorResponses,
} from '../http/router.js';
import { uuidSchema } from '../http/schemas.js';
import { reportContent } from './service.js';

const reportReasonSchema = z
  .enum(['wrong_answer', 'unclear', 'off_syllabus', 'inappropriate'])
  .openapi('ReportReason');

const contentReportSchema = z
  .object({
    id: uuidSchema,
    childId: uuidSchema,
    questionId: uuidSchema,
    tutorTurnId: uuidSchema.nullable(),
    reason: reportReasonSchema,
  })
  .openapi('ContentReport');

export const contentReportRoutes = createRouter();

contentReportRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'reportContent',
    method: 'post',
    path: '/content-reports',
    request: { body: describeJsonBody(contentReportSchema) },
    responses: {
      204: { description: 'The report is stored' },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    await reportContent(dependencies, accountId, context.req.valid('json'));
    return context.body(null, 204);
  },
);
