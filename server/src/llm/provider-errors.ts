import { z } from 'zod';
import { ModelError, type ModelErrorKind } from './language-model.js';

export const providerErrorSchema = z
  .object({
    type: z.string().nullish(),
    code: z.union([z.string(), z.number()]).nullish(),
    /** OpenRouter lists here why its moderation flagged the input. */
    metadata: z.object({ reasons: z.unknown().optional() }).nullish(),
  })
  .catch({});

type ProviderError = z.infer<typeof providerErrorSchema>;

/** Error types and codes that say more than their HTTP status. */
const KINDS_BY_ERROR_NAME = new Map<string, ModelErrorKind>([
  ['insufficient_quota', 'quota_exhausted'],
  ['credit_balance_exhausted', 'quota_exhausted'],
  ['content_filter', 'refused'],
  ['content_policy_violation', 'refused'],
  ['invalid_prompt', 'refused'],
  ['json_validate_failed', 'malformed_reply'],
]);

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  const value = header ?? '0';
  const delayMs = /^[\d.]+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** An error inside a 200 response has its own status as its code, or counts as a 502. */
function getErrorStatus(response: Response, { code }: ProviderError): number {
  if (!response.ok) {
    return response.status;
  }
  return Number(code) >= 400 ? Number(code) : 502;
}

function classifyStatus(
  response: Response,
  error: ProviderError,
): ModelErrorKind {
  const status = getErrorStatus(response, error);
  if (status === 402) {
    // With Retry-After, the credit is only reserved by requests in flight.
    return response.headers.has('retry-after')
      ? 'rate_limited'
      : 'quota_exhausted';
  }
  if (status === 403 && error.metadata?.reasons) {
    return 'refused';
  }
  if (status === 429) {
    return 'rate_limited';
  }
  return status >= 500 || status === 408 ? 'unavailable' : 'request_rejected';
}

/** Only the error's type and code are kept: its message may quote the prompt or the key. */
export function convertProviderError(
  response: Response,
  error: ProviderError,
): ModelError {
  const names = [error.type, error.code].filter(Boolean).map(String);
  return new ModelError(
    names.map(name => KINDS_BY_ERROR_NAME.get(name)).find(Boolean) ??
      classifyStatus(response, error),
    [`The model endpoint returned HTTP ${response.status}`, ...names].join(
      ', ',
    ),
    parseRetryAfterMs(response.headers.get('retry-after')),
  );
}
