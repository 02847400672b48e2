import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

/** A calendar date as YYYY-MM-DD. Such strings sort chronologically. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const INDIA_UTC_OFFSET_MINUTES = 330;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Shifts `instant` by `amount` units; a negative `amount` goes back. */
export function addTime(
  instant: Date,
  amount: number,
  unit: 'second' | 'minute' | 'hour' | 'day',
): Date {
  return dayjs.utc(instant).add(amount, unit).toDate();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).endOf('month').format(DATE_FORMAT);
}

export function getIndiaDate(instant: Date): CalendarDate {
  return dayjs
    .utc(instant)
    .add(INDIA_UTC_OFFSET_MINUTES, 'minute')
    .format(DATE_FORMAT);
}

/** Returns the instant at which `date` begins in India. */
export function getIndiaMidnight(date: CalendarDate): Date {
  return dayjs.utc(date).subtract(INDIA_UTC_OFFSET_MINUTES, 'minute').toDate();
}
