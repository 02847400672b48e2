import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import {
  getApiError,
  getHttpStatus,
  isDeviceDateError,
} from '../../api/errors';

/**
 * True when Padak's server refused a request for a reason that resending cannot change.
 * A 4xx without Padak's error body came from a proxy or a captive portal, so it is retried.
 */
export function isPermanentFailure(error: unknown): boolean {
  const status = getHttpStatus(error);
  if (status === undefined || getApiError(error) === undefined) {
    return false;
  }
  return (
    status < 500 &&
    status !== 401 &&
    status !== 429 &&
    !isDeviceDateError(error)
  );
}

/** Exponential backoff from 1 second to 1 minute, with jitter. */
export function getRetryDelayMs(failureCount: number): number {
  return (
    Math.min(MINUTE_MS, SECOND_MS * 2 ** failureCount) *
    (0.5 + Math.random() / 2)
  );
}
