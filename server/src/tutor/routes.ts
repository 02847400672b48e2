import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import {
  createTextSchema,
  instantSchema,
  uuidSchema,
} from '../http/schemas.js';
import { optionIndexSchema } from '../questions/item.js';
import { rules } from '../rules.js';
import { openThread, sendMessage } from './service.js';

const tutorTurnSchema = z
  .object({
    id: uuidSchema,
    role: z.enum(['student', 'tutor']),
    text: z.string(),
    at: instantSchema,
  })
  .openapi('TutorTurn');

const tutorThreadSchema = z
  .object({
    id: uuidSchema,
    questionId: uuidSchema,
    turns: z.array(tutorTurnSchema),
    remainingMessageCount: z.int(),
  })
  .openapi('TutorThread');

/** Sent by the device, because its attempt may not have synced yet. */
const answerStateShape = {
  chosenIndex: optionIndexSchema.nullable(),
  isLeftBlank: z.boolean().optional().openapi({
    description:
      'True for a question that was unanswered when its test was submitted',
  }),
};

const tutorThreadRequestSchema = z
  .object({
    childId: uuidSchema,
    questionId: uuidSchema,
    ...answerStateShape,
  })
  .openapi('TutorThreadRequest');

const tutorMessageSchema = z
  .object({
    id: uuidSchema,
    threadId: uuidSchema,
    message: createTextSchema(rules.tutor.maxMessageLength),
    ...answerStateShape,
  })
  .openapi('TutorMessage');

const responses = {
  200: describeJsonResponse(
    tutorThreadSchema,
    'The thread. Until the child answers, turns from after an earlier answer are left out',
  ),
  ...errorResponses,
};

export const tutorRoutes = createRouter();

tutorRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'openTutorThread',
    method: 'post',
    path: '/tutor/threads',
    request: { body: describeJsonBody(tutorThreadRequestSchema) },
    responses,
  }),
  async context => {
    const { dependencies, logger, accountId } = context.var;
    const thread = await openThread(
      { ...dependencies, logger },
      accountId,
      context.req.valid('json'),
    );
    return context.json(thread, 200);
  },
);

tutorRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'sendTutorMessage',
    method: 'post',
    path: '/tutor',
    request: { body: describeJsonBody(tutorMessageSchema) },
    responses,
  }),
  async context => {
    const { dependencies, logger, accountId } = context.var;
    const thread = await sendMessage(
      { ...dependencies, logger },
      accountId,
      context.req.valid('json'),
    );
    return context.json(thread, 200);
  },
);
