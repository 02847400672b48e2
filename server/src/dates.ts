import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

/** A calendar date as YYYY-MM-DD. Such strings sort chronologically. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

const INDIA_UTC_OFFSET_MINUTES = 330;

function toCalendarDate(utcTime: Dayjs): CalendarDate {
  return utcTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs.utc(date).add(dayCount, 'day'));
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
  return toCalendarDate(dayjs.utc(date).startOf('isoWeek'));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(dayjs.utc(date).endOf('month'));
}

export function getIndiaDate(instant: Date): CalendarDate {
  return toCalendarDate(
    dayjs.utc(instant).add(INDIA_UTC_OFFSET_MINUTES, 'minute'),
  );
}

/** Returns the instant at which `date` begins in India. */
export function getIndiaMidnight(date: CalendarDate): Date {
  return dayjs.utc(date).subtract(INDIA_UTC_OFFSET_MINUTES, 'minute').toDate();
}
