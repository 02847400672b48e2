import { getApiError, getHttpStatus } from '../../api/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/dates';

/**
 * True when Padak's server read the request and would not apply it, so that resending soon is unlikely to help.
 * A 4xx without Padak's error body came from a proxy or a captive portal.
 */
export function isRefusal(error: unknown): boolean {
  const status = getHttpStatus(error);
  return (
    getApiError(error) !== undefined &&
    status !== undefined &&
    status <= 500 &&
    status !== 401 &&
    status !== 429
  );
}

/** Exponential backoff with jitter, from 1 second to 1 minute, or to 1 hour for refused requests. */
export function getRetryDelayMs(
  failureCount: number,
  isRefused: boolean,
): number {
  const maxDelayMs = isRefused ? HOUR_MS : MINUTE_MS;
  return (
    Math.min(maxDelayMs, SECOND_MS * 2 ** failureCount) *
    (0.5 + Math.random() / 2)
  );
}
