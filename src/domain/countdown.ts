import dayjs from 'dayjs';

import {
  countDaysBetween,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '../utils/dates';

export const EXAM_PASSED_MESSAGE = 'Exam passed – set new date';

type Countdown =
  | { phase: 'passed' }
  | { phase: 'today' }
  | { phase: 'upcoming'; days: number; hours: number; minutes: number };

/** `days` counts calendar days to `examDate`; `hours` and `minutes` are what is left of today. */
export function getCountdown(examDate: LocalDate, now: number): Countdown {
  const days = countDaysBetween(toLocalDate(now), examDate);
  if (days <= 0) {
    return { phase: days === 0 ? 'today' : 'passed' };
  }
  const minutesLeft = Math.floor(
    (dayjs(now).endOf('day').valueOf() - now) / MINUTE_MS,
  );
  return {
    phase: 'upcoming',
    days,
    hours: Math.floor(minutesLeft / 60),
    minutes: minutesLeft % 60,
  };
}

/** For example "30 days", "Tomorrow" or "Today". */
export function formatDaysUntil(date: LocalDate, today: LocalDate): string {
  const days = countDaysBetween(today, date);
  if (days < 0) {
    return 'Date passed';
  }
  if (days === 0) {
    return 'Today';
  }
  return days === 1 ? 'Tomorrow' : `${days} days`;
}
