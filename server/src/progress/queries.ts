import type { CalendarDate } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { BADGE_TARGETS, type Milestones } from './badges.js';
import type { ChapterState } from './chapter-status.js';
import type { ActivityVisit, DailyActivity } from './schemas.js';
import { countsForStreak } from './streak.js';

export const CHAPTER_STATE_COLUMNS = `attempt_count AS "attemptCount", answered_count AS "answeredCount",
  correct_count AS "correctCount", recent_results AS "recentResults", is_ready AS "isReady",
  first_answered_at AS "firstAnsweredAt", first_ready_at AS "firstReadyAt",
  last_attempt_at AS "lastAttemptAt"`;

export interface ChapterProgressRow extends ChapterState {
  chapterId: string;
  subject: string;
  notesRead: boolean;
}

export function listChapterProgress(
  db: Queryable,
  childId: string,
): Promise<ChapterProgressRow[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", subject, notes_read AS "notesRead", ${CHAPTER_STATE_COLUMNS}
     FROM chapter_progress JOIN chapters ON chapters.id = chapter_id
     WHERE child_id = $1
     ORDER BY chapter_id`,
    [childId],
  );
}

/** Returns false if the chapter does not exist. */
export async function setNotesRead(
  db: Queryable,
  childId: string,
  chapterId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    `INSERT INTO chapter_progress (child_id, chapter_id, notes_read)
     SELECT $1, id, true FROM chapters WHERE id = $2
     ON CONFLICT (child_id, chapter_id) DO UPDATE SET notes_read = true
     RETURNING chapter_id`,
    [childId, chapterId],
  );
  return row !== undefined;
}

/** Returns the days with activity, oldest first. `from` and `to` are inclusive. */
export async function listDailyActivity(
  db: Queryable,
  childId: string,
  { from, to }: { from?: CalendarDate; to?: CalendarDate } = {},
): Promise<DailyActivity[]> {
  const days = await queryRows<Omit<DailyActivity, 'countsForStreak'>>(
    db,
    `SELECT date, seconds, question_count AS "questionCount"
     FROM daily_activity
     WHERE child_id = $1 AND date BETWEEN $2 AND $3 AND (seconds > 0 OR question_count > 0)
     ORDER BY date`,
    [childId, from ?? '-infinity', to ?? 'infinity'],
  );
  return days.map(day => ({ ...day, countsForStreak: countsForStreak(day) }));
}

/** Adds the visit's seconds to its day, unless its id is already stored. */
export async function insertVisit(
  db: Queryable,
  visit: ActivityVisit,
): Promise<void> {
  await executeStatement(
    db,
    `WITH visit AS (
       INSERT INTO activity_visits (child_id, id, kind, seconds, local_date)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING
       RETURNING *
     )
     INSERT INTO daily_activity (child_id, date, seconds, question_count)
     SELECT child_id, local_date, seconds, 0 FROM visit
     ON CONFLICT (child_id, date) DO UPDATE SET seconds = daily_activity.seconds + excluded.seconds`,
    [visit.childId, visit.id, visit.kind, visit.seconds, visit.localDate],
  );
}

export function getMilestones(
  db: Queryable,
  childId: string,
): Promise<Milestones> {
  const { correct_100, correct_500, revised_50 } = BADGE_TARGETS;
  return queryRow(
    db,
    `WITH correct AS MATERIALIZED (
       SELECT ARRAY(
         SELECT answered_at FROM attempts WHERE child_id = $1 AND is_correct
         ORDER BY answered_at LIMIT ${correct_500}) AS times
     ), revised AS MATERIALIZED (
       SELECT ARRAY(
         SELECT answered_at FROM attempts WHERE child_id = $1 AND is_revision
         ORDER BY answered_at LIMIT ${revised_50}) AS times
     ), submitted AS (
       SELECT
         min(submitted_at) FILTER (WHERE kind = 'practice') AS "firstPracticeAt",
         min(submitted_at) FILTER (WHERE kind = 'test') AS "firstTestAt",
         min(submitted_at) FILTER (WHERE kind = 'test' AND correct_count = planned_count) AS "perfectTestAt"
       FROM sessions WHERE child_id = $1 AND attempt_count > 0
     )
     SELECT submitted.*,
       correct.times[${correct_100}] AS "correct100At",
       correct.times[${correct_500}] AS "correct500At",
       revised.times[${revised_50}] AS "revised50At",
       cardinality(revised.times) AS "revisedCount"
     FROM submitted, correct, revised`,
    [childId],
  );
}
