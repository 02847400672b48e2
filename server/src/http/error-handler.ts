import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { DatabaseUnavailableError } from '../db/query.js';
import type { AppEnv } from './context.js';
import { ApiError } from './errors.js';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('service_unavailable', error.message);
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(
      'invalid_request',
      'Content-Type must be application/json',
    );
  }
  // Hono throws this for malformed JSON.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Turns every thrown error into the one JSON error shape. */
export const handleError: ErrorHandler<AppEnv> = (error, context) => {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    context.var.logger.error({ err: error }, 'request failed');
  }
  if (apiError.details.retryAfterSec !== undefined) {
    context.header('Retry-After', String(apiError.details.retryAfterSec));
  }
  return context.json(apiError.toJSON(), apiError.status);
};
