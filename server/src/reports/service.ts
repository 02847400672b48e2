import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../dates.js';
import type { Queryable } from '../db/query.js';
import { listDailyActivity } from '../progress/queries.js';
import { findRuns, getStreak } from '../progress/streak.js';
import { listChapterScores } from './queries.js';
import type { WeeklyReport } from './schemas.js';
import { summarizeWeek } from './summary.js';

/** Computes the report from attempts and daily activity, so that it includes late syncs. */
export async function getWeeklyReport(
  db: Queryable,
  childId: string,
  weekStart: CalendarDate,
  today: CalendarDate,
): Promise<WeeklyReport> {
  const activity = await listDailyActivity(db, childId);
  const loadSummary = async (monday: CalendarDate) =>
    summarizeWeek(
      monday,
      activity,
      await listChapterScores(db, childId, monday),
    );
  const { totalSeconds, attempted, correct } = await loadSummary(
    addDays(weekStart, -DAYS_PER_WEEK),
  );
  return {
    ...(await loadSummary(weekStart)),
    previousWeek: { totalSeconds, attempted, correct },
    streak: getStreak(findRuns(activity), today),
  };
}
