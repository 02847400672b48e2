import dayjs from 'dayjs';

import type { RepeatingNotification } from '../services/types';
import { HOUR_MS, type TimeOfDay } from '../utils/dates';

export type ReminderSettings = {
  isDailyOn: boolean;
  dailyTime: TimeOfDay;
  isWeeklyReportOn: boolean;
};

const WEEK_MS = 7 * 24 * HOUR_MS;

/** Any Monday at 08:00 India time, when the server builds the weekly reports. */
const REPORT_ANCHOR_MS = Date.parse('2024-01-01T08:00:00+05:30');

function getNextDailyInstant({ hour, minute }: TimeOfDay, now: number): number {
  const todayInstant = dayjs(now).hour(hour).minute(minute).startOf('minute');
  return (
    todayInstant.isAfter(now) ? todayInstant : todayInstant.add(1, 'day')
  ).valueOf();
}

function getNextReportInstant(now: number): number {
  return now - ((now - REPORT_ANCHOR_MS) % WEEK_MS) + WEEK_MS;
}

export function buildNotificationSchedule(
  settings: ReminderSettings,
  now: number,
): RepeatingNotification[] {
  const schedule: RepeatingNotification[] = [];
  if (settings.isDailyOn) {
    schedule.push({
      id: 'daily-reminder',
      title: 'Time to practise',
      body: 'Ten questions keep the streak going.',
      firstAt: getNextDailyInstant(settings.dailyTime, now),
      repeat: 'daily',
    });
  }
  if (settings.isWeeklyReportOn) {
    schedule.push({
      id: 'weekly-report',
      title: "Last week's report is ready",
      body: 'See time spent, accuracy and the chapters that need work.',
      firstAt: getNextReportInstant(now),
      repeat: 'weekly',
    });
  }
  return schedule;
}
