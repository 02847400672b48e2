import type { PoolClient } from 'pg';
import { DAYS_PER_WEEK, type CalendarDate } from '../dates.js';
import {
  executeStatement,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import type { ChapterScore, WeekSummary } from './summary.js';

const ACCOUNT_PAGE_SIZE = 200;

export function listChapterScores(
  db: Queryable,
  childId: string,
  weekStart: CalendarDate,
): Promise<ChapterScore[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", (SELECT subject FROM chapters WHERE id = chapter_id),
       count(*) AS "attemptCount", count(*) FILTER (WHERE is_correct) AS "correctCount"
     FROM attempts
     WHERE child_id = $1 AND local_date >= $2 AND local_date < $2::date + ${DAYS_PER_WEEK}
     GROUP BY chapter_id
     ORDER BY chapter_id`,
    [childId, weekStart],
  );
}

export async function insertWeeklyReport(
  db: Queryable,
  childId: string,
  summary: WeekSummary,
  streakLength: number,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO weekly_reports (
       child_id, week_start, total_seconds, attempt_count, correct_count, weak_chapter_ids, streak_length)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [
      childId,
      summary.weekStart,
      summary.totalSeconds,
      summary.attempted,
      summary.correct,
      summary.weakChapters.map(chapter => chapter.chapterId),
      streakLength,
    ],
  );
}

/** Returns the next page of ids after `afterId`, of accounts not yet notified of that week. */
export async function listUnreportedAccountIds(
  db: Queryable,
  weekStart: CalendarDate,
  afterId: string,
): Promise<string[]> {
  const accounts = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM accounts
     WHERE id > $2 AND NOT EXISTS (
       SELECT FROM notifications WHERE account_id = accounts.id AND week_start = $1)
     ORDER BY id LIMIT ${ACCOUNT_PAGE_SIZE}`,
    [weekStart, afterId],
  );
  return accounts.map(account => account.id);
}

/** Returns the account's children created before `createdBefore`, locked against deletion. */
export async function lockChildIds(
  client: PoolClient,
  accountId: string,
  createdBefore: Date,
): Promise<string[]> {
  const children = await queryRows<{ id: string }>(
    client,
    'SELECT id FROM children WHERE account_id = $1 AND created_at < $2 FOR KEY SHARE',
    [accountId, createdBefore],
  );
  return children.map(child => child.id);
}

export async function findLastReportedWeek(
  db: Queryable,
): Promise<CalendarDate | null> {
  const { weekStart } = await queryRow<{ weekStart: CalendarDate | null }>(
    db,
    'SELECT max(week_start) AS "weekStart" FROM weekly_report_runs',
  );
  return weekStart;
}

export async function markWeekReported(
  db: Queryable,
  weekStart: CalendarDate,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO weekly_report_runs (week_start) VALUES ($1) ON CONFLICT DO NOTHING',
    [weekStart],
  );
}
