import { lockAccount } from '../auth/account-queries.js';
import {
  addDays,
  addTime,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaMidnight,
  getWeekStart,
  type CalendarDate,
} from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import { insertReportNotification } from '../notifications/queries.js';
import { listDailyActivity } from '../progress/queries.js';
import {
  findRuns,
  getCurrentStreakLength,
  getStreak,
} from '../progress/streak.js';
import {
  findLastReportedWeek,
  insertWeeklyReport,
  listChapterScores,
  listUnreportedAccountIds,
  lockChildIds,
  markWeekReported,
} from './queries.js';
import { summarizeWeek } from './summary.js';

/** A week's reports are due on the next Monday at this hour, India time. */
const REPORT_HOUR = 8;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export function getLatestDueWeek(now: Date): CalendarDate {
  const runningWeek = getWeekStart(
    getIndiaDate(addTime(now, -REPORT_HOUR, 'hour')),
  );
  return addDays(runningWeek, -DAYS_PER_WEEK);
}

async function storeChildReport(
  db: Queryable,
  childId: string,
  weekStart: CalendarDate,
): Promise<void> {
  const sunday = addDays(weekStart, DAYS_PER_WEEK - 1);
  const activity = await listDailyActivity(db, childId, { to: sunday });
  const summary = summarizeWeek(
    weekStart,
    activity,
    await listChapterScores(db, childId, weekStart),
  );
  await insertWeeklyReport(
    db,
    childId,
    summary,
    getCurrentStreakLength(getStreak(findRuns(activity), sunday), sunday),
  );
}

/** Stores a report for each child that existed in that week, and one notification for them all. */
export function storeAccountReports(
  { pool, clock }: WorkerDependencies,
  accountId: string,
  weekStart: CalendarDate,
): Promise<void> {
  return withTransaction(pool, async client => {
    if (!(await lockAccount(client, accountId))) {
      return;
    }
    const childIds = await lockChildIds(
      client,
      accountId,
      getIndiaMidnight(addDays(weekStart, DAYS_PER_WEEK)),
    );
    for (const childId of childIds) {
      await storeChildReport(client, childId, weekStart);
    }
    if (childIds.length > 0) {
      await insertReportNotification(client, accountId, weekStart, clock.now());
    }
  });
}

async function storeWeekReports(
  dependencies: WorkerDependencies,
  weekStart: CalendarDate,
  abortSignal: AbortSignal,
): Promise<void> {
  let lastAccountId: string | undefined = NIL_UUID;
  while (lastAccountId) {
    const accountIds = await listUnreportedAccountIds(
      dependencies.pool,
      weekStart,
      lastAccountId,
    );
    for (const accountId of accountIds) {
      abortSignal.throwIfAborted();
      await storeAccountReports(dependencies, accountId, weekStart);
    }
    lastAccountId = accountIds.at(-1);
  }
  await markWeekReported(dependencies.pool, weekStart);
}

/**
 * Reports every due week since the last completed one. Unique keys make
 * concurrent runs harmless, and an interrupted run continues where it stopped.
 */
export async function buildWeeklyReports(
  dependencies: WorkerDependencies,
  abortSignal: AbortSignal,
): Promise<void> {
  const latestDueWeek = getLatestDueWeek(dependencies.clock.now());
  const lastReportedWeek = await findLastReportedWeek(dependencies.pool);
  let weekStart = lastReportedWeek
    ? addDays(lastReportedWeek, DAYS_PER_WEEK)
    : latestDueWeek;
  while (weekStart <= latestDueWeek) {
    await storeWeekReports(dependencies, weekStart, abortSignal);
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
}
