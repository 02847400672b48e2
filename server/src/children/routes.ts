import { createRoute, z } from '@hono/zod-openapi';
import { authenticated } from '../auth/middleware.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { idParamsSchema } from '../http/schemas.js';
import { listChildren } from './queries.js';
import { childSchema, childUpdateSchema, newChildSchema } from './schemas.js';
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
