import dayjs from 'dayjs';

/** A calendar date on the device, as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** The seconds of an interval that fall on each calendar date, oldest first. */
export function splitByDate(
  startedAt: number,
  seconds: number,
): { date: LocalDate; seconds: number }[] {
  if (seconds <= 0) {
    return [];
  }
  const nextMidnight = dayjs(startedAt).add(1, 'day').startOf('day').valueOf();
  const secondsToday = Math.min(
    seconds,
    Math.ceil((nextMidnight - startedAt) / SECOND_MS),
  );
  return [
    { date: toLocalDate(startedAt), seconds: secondsToday },
    ...splitByDate(nextMidnight, seconds - secondsToday),
  ];
}

export function toLocalDate(instant: dayjs.ConfigType): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toIsoInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Days since 1 January 1970, for arithmetic on many dates. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / (24 * HOUR_MS);
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return toIsoInstant(dayNumber * 24 * HOUR_MS).slice(0, 10);
}

/** From day number 0, a Thursday. */
const WEEKDAYS = ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(dayNumber: number): Weekday {
  return WEEKDAYS[dayNumber % WEEKDAYS.length] as Weekday;
}

/** The Monday of the week that holds `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((dayjs(date).day() + 6) % 7));
}

/** The YYYY-MM month that holds `date`. */
export function toMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** The Monday-first weeks of a YYYY-MM month, with null for the days of other months. */
export function listMonthWeeks(month: string): (LocalDate | null)[][] {
  const weeks = [];
  for (
    let monday = getWeekStart(`${month}-01`);
    toMonth(monday) <= month;
    monday = addDays(monday, 7)
  ) {
    weeks.push(
      listDates(monday, 7).map(date => (toMonth(date) === month ? date : null)),
    );
  }
  return weeks;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

const DATE_FORMATS = {
  full: 'ddd, D MMM YYYY',
  long: 'dddd, D MMMM',
  medium: 'D MMM YYYY',
  short: 'D MMM',
  shortWithWeekday: 'ddd, D MMM',
  month: 'MMMM YYYY',
  weekday: 'ddd',
  day: 'D',
};

export function formatDate(
  date: string,
  format: keyof typeof DATE_FORMATS,
): string {
  return dayjs(date).format(DATE_FORMATS[format]);
}

export type TimeOfDay = { hour: number; minute: number };

/** For example "6:30 pm". */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}
