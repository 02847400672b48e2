import { z } from 'zod';
import type { ModelConfig } from './config.js';
import {
  ModelError,
  type ModelReply,
  type ModelRequest,
} from './language-model.js';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z
        .object({
          content: z.string().nullish(),
          refusal: z.string().nullish(),
        })
        .nullish(),
    }),
  ),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .nullish()
    .catch(null),
});

const errorBodySchema = z.object({
  error: z.object({
    type: z.string().nullish(),
    code: z.union([z.string(), z.number()]).nullish(),
  }),
});

const QUOTA_ERROR_NAMES = ['insufficient_quota', 'credit_balance_exhausted'];

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function buildJsonSchema(request: ModelRequest) {
  const schema = z.toJSONSchema(request.outputSchema);
  delete schema.$schema;
  return schema;
}

/** The schema is repeated in the prompt because some providers ignore `response_format`. */
export function buildMessages(request: ModelRequest) {
  const schema = JSON.stringify(buildJsonSchema(request));
  return [
    {
      role: 'system',
      content: `${request.instructions}\n\nReply with one JSON object and nothing else. Its schema:\n${schema}`,
    },
    { role: 'user', content: JSON.stringify(request.input, null, 1) },
  ];
}

/** `temperature` is omitted: several current models reject any value but their default. */
export function buildRequestBody(config: ModelConfig, request: ModelRequest) {
  const responseFormats = {
    json_schema: {
      type: 'json_schema',
      json_schema: {
        name: request.purpose,
        strict: true,
        schema: buildJsonSchema(request),
      },
    },
    json_object: { type: 'json_object' },
    none: undefined,
  };
  return {
    model: config.LLM_MODEL,
    messages: buildMessages(request),
    response_format: responseFormats[config.LLM_RESPONSE_FORMAT],
    [config.LLM_TOKEN_LIMIT_FIELD]: config.LLM_MAX_OUTPUT_TOKENS,
  };
}

export function parseCompletion(body: string): ModelReply {
  const completion = completionSchema.safeParse(parseJsonOrNull(body)).data;
  const choice = completion?.choices[0];
  if (choice?.finish_reason === 'length') {
    throw new ModelError(
      'truncated',
      'The reply reached LLM_MAX_OUTPUT_TOKENS',
    );
  }
  if (choice?.finish_reason === 'content_filter' || choice?.message?.refusal) {
    throw new ModelError('refused', 'The model refused or withheld its reply');
  }
  const text = choice?.message?.content;
  if (!text?.trim()) {
    throw new ModelError('malformed_reply', 'The response has no content');
  }
  const usage = completion?.usage;
  return {
    text,
    usage: usage
      ? {
          inputTokenCount: usage.prompt_tokens,
          outputTokenCount: usage.completion_tokens,
        }
      : null,
  };
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  const value = header ?? '0';
  const delayMs = /^[\d.]+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** Only the error's type and code are kept: its message may quote the prompt or the key. */
export function parseErrorResponse(response: Response, body: string) {
  const { status, headers } = response;
  // Some providers wrap the error object in an array.
  const [errorBody] = [parseJsonOrNull(body)].flat();
  const error = errorBodySchema.safeParse(errorBody).data?.error;
  const names = [error?.type, error?.code].filter(Boolean).map(String);
  const message = [`The model endpoint returned HTTP ${status}`, ...names].join(
    ', ',
  );

  if (status === 402 || names.some(name => QUOTA_ERROR_NAMES.includes(name))) {
    return new ModelError('quota_exhausted', message);
  }
  const retryAfterMs = parseRetryAfterMs(headers.get('retry-after'));
  if (status === 429) {
    return new ModelError('rate_limited', message, retryAfterMs);
  }
  return status >= 500 || status === 408
    ? new ModelError('unavailable', message, retryAfterMs)
    : new ModelError('request_rejected', message);
}
