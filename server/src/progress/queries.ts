import {
  sumMarks,
  type BlueprintSection,
  type MockPaper,
} from '../catalog/blueprints.js';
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
import type {
  ActivityVisit,
  DailyActivity,
  MockResult,
  TopicProgress,
} from './schemas.js';
import { countsForStreak } from './streak.js';

export const CHAPTER_STATE_COLUMNS = `attempt_count AS "attemptCount", answered_count AS "answeredCount",
  correct_count AS "correctCount", recent_results AS "recentResults", is_ready AS "isReady",
  first_answered_at AS "firstAnsweredAt", first_ready_at AS "firstReadyAt",
  last_attempt_at AS "lastAttemptAt"`;

export interface ChapterProgressRow extends ChapterState {
  chapterId: string;
  subject: string;
  notesRead: boolean;
  topics: TopicProgress[];
}

export function listChapterProgress(
  db: Queryable,
  childId: string,
): Promise<ChapterProgressRow[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", subject, notes_read AS "notesRead", ${CHAPTER_STATE_COLUMNS},
       coalesce(chapter_progress.topics, '[]') AS topics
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

export interface ActivityAmount {
  date: CalendarDate;
  seconds: number;
  questionCount: number;
}

export async function addDailyActivity(
  db: Queryable,
  childId: string,
  amounts: ActivityAmount[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO daily_activity AS day (child_id, date, seconds, question_count)
     SELECT $1, date, sum(seconds), sum("questionCount")
     FROM jsonb_to_recordset($2) AS amount (date date, seconds integer, "questionCount" integer)
     GROUP BY date
     ON CONFLICT (child_id, date) DO UPDATE SET seconds = day.seconds + excluded.seconds,
       question_count = day.question_count + excluded.question_count`,
    [childId, JSON.stringify(amounts)],
  );
}

export async function subtractDailyActivity(
  db: Queryable,
  childId: string,
  { date, seconds, questionCount }: ActivityAmount,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE daily_activity SET seconds = seconds - $3, question_count = question_count - $4
     WHERE child_id = $1 AND date = $2`,
    [childId, date, seconds, questionCount],
  );
}

/** Returns false, and inserts nothing, if `visit.id` is already stored. */
export async function insertVisit(
  db: Queryable,
  visit: ActivityVisit,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    `INSERT INTO activity_visits (child_id, id, kind, seconds, local_date)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [visit.childId, visit.id, visit.kind, visit.seconds, visit.localDate],
  );
  return row !== undefined;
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
         min(submitted_at) FILTER (WHERE kind IN ('practice', 'mistakes')) AS "firstPracticeAt",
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

/** Lists every submitted mock that has an attempt, oldest first. */
export async function listMockResults(
  db: Queryable,
  childId: string,
): Promise<MockResult[]> {
  const rows = await queryRows<{
    id: string;
    mock: MockPaper;
    submittedAt: Date;
    marks: number;
    sections: BlueprintSection[];
  }>(
    db,
    `SELECT id, mock, submitted_at AS "submittedAt", marks, sections FROM sessions
     WHERE child_id = $1 AND kind = 'mock' AND submitted_at IS NOT NULL AND attempt_count > 0
     ORDER BY submitted_at, id`,
    [childId],
  );
  return rows.map(row => ({
    sessionId: row.id,
    ...row.mock,
    submittedAt: row.submittedAt.toISOString(),
    marks: row.marks,
    totalMarks: sumMarks(row.sections),
  }));
}
