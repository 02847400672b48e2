import { getApiError, getHttpStatus } from '../../api/errors';
import {
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type LocalDate,
} from '../../utils/dates';
import type { SyncEntry } from './syncQueueSlice';

/** Longer than a server fault over a weekend. */
const DAYS_UNTIL_STALE = 3;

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

/**
 * True when the server has refused the entry for so long that it is unlikely to accept it.
 * `firstDate` is after `today` if it came from a fast clock.
 */
export function isStaleEntry(
  { status, refusal }: SyncEntry,
  today: LocalDate,
): boolean {
  return (
    status === 'refused' &&
    refusal !== undefined &&
    Math.abs(countDaysBetween(refusal.firstDate, today)) >= DAYS_UNTIL_STALE
  );
}

/** A stale entry is sent once a day. */
export function isSendDue(entry: SyncEntry, today: LocalDate): boolean {
  return !isStaleEntry(entry, today) || entry.refusal?.lastDate !== today;
}
