import type { PoolClient } from 'pg';
import type { CalendarDate } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';

export interface ContentReport {
  id: string;
  childId: string;
  questionId: string;
  tutorTurnId: string | null;
  reason: string;
}

/** The reports about one question, or about one tutor reply. */
export interface ReportGroup {
  questionId: string;
  chapterId: string;
  olympiadId: string | null;
  templateId: string | null;
  passage: string | null;
  figureDescription: string | null;
  stem: string;
  options: string[];
  correctIndex: number;
  solution: string;
  status: 'served' | 'held back' | 'disabled';
  tutorReply: string | null;
  reasons: string[];
  accountCount: number;
  lastReportedAt: Date;
}

export async function findThreadIdOfReply(
  db: Queryable,
  { childId, questionId, tutorTurnId }: ContentReport,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ threadId: string }>(
    db,
    `SELECT thread_id AS "threadId"
     FROM tutor_threads JOIN tutor_turns ON thread_id = tutor_threads.id
     WHERE child_id = $1 AND question_id = $2 AND tutor_turns.id = $3 AND role = 'tutor'`,
    [childId, questionId, tutorTurnId],
  );
  return row?.threadId;
}

/** Serialises the reports of one question. Returns false if it does not exist. */
export async function lockQuestion(client: PoolClient, questionId: string) {
  const row = await queryOptionalRow(
    client,
    'SELECT FROM questions WHERE id = $1 FOR NO KEY UPDATE',
    [questionId],
  );
  return row !== undefined;
}

/** Returns false, and inserts nothing, if `report.id` is already stored. */
export async function insertReport(
  client: PoolClient,
  report: ContentReport,
  tutorThreadId: string | null,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    client,
    `INSERT INTO content_reports (child_id, id, question_id, question_correction_count,
       tutor_thread_id, tutor_turn_id, reason, created_at)
     SELECT $1, $2, id, correction_count, $4, $5, $6, $7 FROM questions WHERE id = $3
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [
      report.childId,
      report.id,
      report.questionId,
      tutorThreadId,
      report.tutorTurnId,
      report.reason,
      now,
    ],
  );
  return row !== undefined;
}

/** Returns the account's new count for `date`. */
export async function incrementReportCount(
  db: Queryable,
  accountId: string,
  date: CalendarDate,
): Promise<number> {
  const { reportCount } = await queryRow<{ reportCount: number }>(
    db,
    `INSERT INTO report_daily_usage AS usage (account_id, date, report_count) VALUES ($1, $2, 1)
     ON CONFLICT (account_id, date) DO UPDATE SET report_count = usage.report_count + 1
     RETURNING report_count AS "reportCount"`,
    [accountId, date],
  );
  return reportCount;
}

export async function deleteReportCounts(db: Queryable, before: CalendarDate) {
  await executeStatement(db, 'DELETE FROM report_daily_usage WHERE date < $1', [
    before,
  ]);
}

export async function markOverDailyLimit(db: Queryable, report: ContentReport) {
  await executeStatement(
    db,
    'UPDATE content_reports SET is_over_daily_limit = true WHERE child_id = $1 AND id = $2',
    [report.childId, report.id],
  );
}

/** Applies to a model-written question only, and counts only children who have answered it. */
export async function holdBackReportedQuestion(
  client: PoolClient,
  questionId: string,
  minAccountCount: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    `UPDATE questions SET disabled_at = $3, disabled_reason = 'reported'
     WHERE id = $1 AND source = 'model' AND disabled_at IS NULL AND $2 <= (
       SELECT count(DISTINCT account_id)
       FROM content_reports
       JOIN attempts USING (child_id, question_id)
       JOIN children ON children.id = child_id
       WHERE question_id = $1 AND tutor_turn_id IS NULL AND NOT is_over_daily_limit
         AND chosen_index IS NOT NULL
     )`,
    [questionId, minAccountCount, now],
  );
}

/** `withdrawnAt` is null to serve the question. A seed deleted from its file stays removed. */
export async function setWithdrawal(
  db: Queryable,
  questionId: string,
  withdrawnAt: Date | null,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE questions SET disabled_at = $2, disabled_reason = $3
     WHERE id = $1 AND disabled_reason IS DISTINCT FROM 'removed'`,
    [questionId, withdrawnAt, withdrawnAt && 'withdrawn'],
  );
}

/** Keeps the reports of tutor replies, which are not about the question. */
export async function deleteQuestionReports(db: Queryable, questionId: string) {
  await executeStatement(
    db,
    'DELETE FROM content_reports WHERE question_id = $1 AND tutor_turn_id IS NULL',
    [questionId],
  );
}

/**
 * Most widely reported first. Leaves out the reports of a question corrected since, and
 * includes a question that is held back whatever `since` is.
 */
export function listReportGroups(
  db: Queryable,
  since: Date,
): Promise<ReportGroup[]> {
  return queryRows(
    db,
    `SELECT questions.id AS "questionId", chapter_id AS "chapterId", olympiad_id AS "olympiadId",
       template_id AS "templateId", passage, figure ->> 'description' AS "figureDescription",
       stem, options, correct_index AS "correctIndex", solution,
       CASE WHEN disabled_reason = 'reported' THEN 'held back'
         WHEN disabled_at IS NULL THEN 'served' ELSE 'disabled' END AS status,
       turn.text AS "tutorReply",
       array_agg(DISTINCT reason) AS reasons, count(DISTINCT account_id) AS "accountCount",
       max(report.created_at) AS "lastReportedAt"
     FROM content_reports report
     JOIN children ON children.id = child_id
     JOIN questions ON questions.id = question_id
     LEFT JOIN tutor_turns turn ON (turn.thread_id, turn.id) = (tutor_thread_id, tutor_turn_id)
     WHERE tutor_turn_id IS NOT NULL OR question_correction_count = correction_count
     GROUP BY questions.id, turn.thread_id, turn.id
     HAVING max(report.created_at) >= $1 OR (disabled_reason = 'reported' AND turn.id IS NULL)
     ORDER BY "accountCount" DESC, "lastReportedAt" DESC`,
    [since],
  );
}
