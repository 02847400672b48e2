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

export function getBestStreakLength(runs: CalendarDate[][]): number {
  return Math.max(0, ...runs.map(run => run.length));
}

function getExpiryDate(run: CalendarDate[]): CalendarDate | null {
  const lastDate = run.at(-1);
  return lastDate ? addDays(lastDate, DAYS_UNTIL_EXPIRY) : null;
}

/** Prefers the run that is current on `today` to a later one, which a fast clock can start. */
export function getStreak(runs: CalendarDate[][], today: CalendarDate): Streak {
  const yesterday = addDays(today, -1);
  const currentRun = runs.find(
    run => run.includes(today) || run.includes(yesterday),
  );
  const run = currentRun ?? runs.at(-1) ?? [];
  return {
    length: run.length,
    best: getBestStreakLength(runs),
    expiresOn: getExpiryDate(run),
  };
}

export function getCurrentStreakLength(
  { length, expiresOn }: Streak,
  today: CalendarDate,
): number {
  return expiresOn !== null && today < expiresOn ? length : 0;
}
