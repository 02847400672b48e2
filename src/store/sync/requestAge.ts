import type { Child } from '../../api';
import {
  countDaysBetween,
  toLocalDate,
  type LocalDate,
} from '../../utils/dates';
import { listRequestAttempts, type SyncRequest } from './syncQueueSlice';

/** Under the server's limit of 400 days, so that a date which is refused for its age is always older. */
const MAX_REDATABLE_AGE_DAYS = 365;

function listRequestDates(request: SyncRequest): LocalDate[] {
  const attemptDates = listRequestAttempts(request).map(
    ({ localDate }) => localDate,
  );
  switch (request.endpoint) {
    case 'createSession':
      return [toLocalDate(request.args.newSession.startedAt)];
    case 'submitSession':
      return [
        ...attemptDates,
        toLocalDate(request.args.submission.submittedAt),
      ];
    case 'recordActivity':
      return [request.args.activityVisit.localDate];
    default:
      return attemptDates;
  }
}

/**
 * True when `request` has an old date that may be correct, so that redating it would credit old work to `today`.
 * A date before `child.createdAt`, which is the server's, can only come from a wrong clock.
 */
export function isTooOldToRedate(
  request: SyncRequest,
  child: Child | undefined,
  today: LocalDate,
): boolean {
  return listRequestDates(request).some(
    date =>
      countDaysBetween(date, today) > MAX_REDATABLE_AGE_DAYS &&
      (!child || date >= toLocalDate(child.createdAt)),
  );
}
