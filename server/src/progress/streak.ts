import { addDays, type CalendarDate } from '../dates.js';
import { rules } from '../rules.js';
import type { DailyActivity, Streak } from './schemas.js';

/** A run is current on its last day and on the day after. */
const DAYS_UNTIL_EXPIRY = 2;

export function countsForStreak(day: {
  seconds: number;
  questionCount: number;
}): boolean {
  return (
    day.seconds >= rules.streakDay.minSeconds ||
    day.questionCount >= rules.streakDay.minQuestionCount
  );
}

/** Splits the streak days among `days`, which are oldest first, into runs of consecutive dates. */
export function findRuns(days: DailyActivity[]): CalendarDate[][] {
  const runs: CalendarDate[][] = [];
  for (const { date } of days.filter(day => day.countsForStreak)) {
    const run = runs.at(-1);
    if (run?.at(-1) === addDays(date, -1)) {
      run.push(date);
    } else {
      runs.push([date]);
    }
  }
  return runs;
}

export function getStreak(runs: CalendarDate[][]): Streak {
  const latestRun = runs.at(-1) ?? [];
  const lastDate = latestRun.at(-1);
  return {
    length: latestRun.length,
    best: Math.max(0, ...runs.map(run => run.length)),
    expiresOn: lastDate ? addDays(lastDate, DAYS_UNTIL_EXPIRY) : null,
  };
}

export function getCurrentStreakLength(
  { length, expiresOn }: Streak,
  today: CalendarDate,
): number {
  return expiresOn !== null && today < expiresOn ? length : 0;
}
