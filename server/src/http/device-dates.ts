import { addDays, getIndiaDate, type CalendarDate } from '../dates.js';
import { createFieldError } from './errors.js';

/** Leaves room for a device that syncs long after the fact. */
const MAX_DAYS_BEHIND = 400;
/** Leaves room for time zones and clock skew. */
const MAX_DAYS_AHEAD = 2;

/** The dates that a device may report, given the server's time. */
export class DeviceDateRange {
  readonly earliest: CalendarDate;
  readonly latest: CalendarDate;

  constructor(now: Date) {
    const today = getIndiaDate(now);
    this.earliest = addDays(today, -MAX_DAYS_BEHIND);
    this.latest = addDays(today, MAX_DAYS_AHEAD);
  }

  /** @throws ApiError that names `field` if `value` is outside the range. */
  assertIncludes(field: string, value: CalendarDate | Date): void {
    const date = value instanceof Date ? getIndiaDate(value) : value;
    if (date < this.earliest || date > this.latest) {
      throw createFieldError(
        field,
        `must be between ${this.earliest} and ${this.latest}`,
      );
    }
  }
}
