import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteExam, saveExam } from './exam-service.js';
import { listChildren } from './queries.js';
import {
  childSchema,
  childUpdateSchema,
  examParamsSchema,
  examUpdateSchema,
  newChildSchema,
} from './schemas.js';
import { createChild, deleteChild, updateChild } from './service.js';

export const childRoutes = createRouter();

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'listChildren',
    method: 'get',
    path: '/children',
    responses: {
      200: describeJsonResponse(
        z.array(childSchema),
        "The account's children, oldest profile first",
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    return context.json(await listChildren(dependencies.pool, accountId), 200);
  },
);

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'createChild',
    method: 'post',
    path: '/children',
    request: { body: describeJsonBody(newChildSchema) },
    responses: {
      200: describeJsonResponse(
        childSchema,
        'The child; a repeated id updates the stored one',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    return context.json(
      await createChild(dependencies, accountId, context.req.valid('json')),
      200,
    );
  },
);

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'updateChild',
    method: 'patch',
    path: '/children/{id}',
    request: {
      params: idParamsSchema,
      body: describeJsonBody(childUpdateSchema),
    },
    responses: {
      200: describeJsonResponse(childSchema, 'The updated child'),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await updateChild(dependencies, accountId, id, context.req.valid('json')),
      200,
    );
  },
);

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'deleteChild',
    method: 'delete',
    path: '/children/{id}',
    request: { params: idParamsSchema },
    responses: {
      204: {
        description:
          "The child and all of the child's records are erased, by this request or an earlier one",
      },
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    await deleteChild(dependencies, accountId, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'saveExam',
    method: 'put',
    path: '/children/{id}/exams/{olympiadId}',
    request: {
      params: examParamsSchema,
      body: describeJsonBody(examUpdateSchema),
    },
    responses: {
      200: describeJsonResponse(
        childSchema,
        'The child, with the exam added or its date moved',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const { id: childId, olympiadId } = context.req.valid('param');
    return context.json(
      await saveExam(
        dependencies,
        { accountId, childId, olympiadId },
        context.req.valid('json'),
      ),
      200,
    );
  },
);

childRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'deleteExam',
    method: 'delete',
    path: '/children/{id}/exams/{olympiadId}',
    request: { params: examParamsSchema },
    responses: {
      200: describeJsonResponse(
        childSchema,
        'The child without the exam; the nearest other one replaces a removed target',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies, accountId } = context.var;
    const { id: childId, olympiadId } = context.req.valid('param');
    return context.json(
      await deleteExam(dependencies, { accountId, childId, olympiadId }),
      200,
    );
  },
);
