import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  payload_too_large: 413,
  unauthorized: 401,
  not_found: 404,
  internal_error: 500,
  service_unavailable: 503,
  invalid_code: 400,
  code_expired: 400,
  code_replaced: 400,
  too_many_code_attempts: 429,
  rate_limited: 429,
  mail_unavailable: 503,
  invalid_google_token: 400,
  email_code_required: 409,
  child_limit_reached: 409,
  exam_limit_reached: 409,
  duplicate_exam: 409,
  only_exam: 409,
  questions_exhausted: 409,
  generation_failed: 503,
  generation_limit_reached: 429,
  model_unavailable: 503,
  tutor_turn_limit_reached: 429,
  tutor_daily_limit_reached: 429,
} as const satisfies Record<string, ContentfulStatusCode>;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .openapi('ErrorCode');

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      field: z.string().optional(),
      retryAfterSec: z.int().optional(),
    }),
  })
  .openapi('ApiError');

interface ErrorDetails {
  /** Dotted path of the invalid input, such as `attempts.0.timeSec`. */
  field?: string;
  retryAfterSec?: number;
}

/** A failure that is reported to the client. `code` determines the HTTP status. */
export class ApiError extends Error {
  readonly details: ErrorDetails;

  /** `cause` is logged, and never sent to the client. */
  constructor(
    readonly code: ErrorCode,
    message: string,
    { cause, ...details }: ErrorDetails & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.details = details;
  }

  get status(): ContentfulStatusCode {
    return STATUS_BY_ERROR_CODE[this.code];
  }

  toJSON(): z.infer<typeof apiErrorSchema> {
    return {
      error: { code: this.code, message: this.message, ...this.details },
    };
  }
}

export function createFieldError(field: string, reason: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${reason}`, { field });
}

/** Also the answer for another account's resource, so that its existence is not disclosed. */
export function createNotFoundError(
  resourceName: string,
  id: string,
): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}
