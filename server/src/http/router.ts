import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { AppEnv } from './context.js';
import { apiErrorSchema, createFieldError } from './errors.js';

/** Creates a feature's router. Input that fails its schema gets a 400 that names the field. */
export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      const issue = result.success ? undefined : result.error.issues[0];
      if (issue) {
        throw createFieldError(issue.path.join('.') || 'body', issue.message);
      }
    },
  });
}

/** Without `required`, a request that has no body would skip validation. */
export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

export const errorResponses = {
  '4XX': describeJsonResponse(apiErrorSchema, 'The request was refused'),
  '5XX': describeJsonResponse(
    apiErrorSchema,
    'The request failed and can be retried',
  ),
};
