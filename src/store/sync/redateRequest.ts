import { toIsoInstant, toLocalDate } from '../../utils/dates';
import type { SyncRequest } from './syncQueueSlice';

/** A copy of `request` with every device date in it set to `now`. */
export function redateRequest(request: SyncRequest, now: number): SyncRequest {
  const instant = toIsoInstant(now);
  const dateByField: Record<string, string> = {
    localDate: toLocalDate(now),
    startedAt: instant,
    answeredAt: instant,
    submittedAt: instant,
  };
  return JSON.parse(
    JSON.stringify(request),
    (field, value) => dateByField[field] ?? value,
  );
}
