import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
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
  stem: string;
  options: string[];
  correctIndex: number;
  solution: string;
  isDisabled: boolean;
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

/** Makes simultaneous reports of one question see each other. */
export async function lockQuestion(client: PoolClient, questionId: string) {
  await executeStatement(
    client,
    'SELECT FROM questions WHERE id = $1 FOR NO KEY UPDATE',
    [questionId],
  );
}

export async function insertReport(
  client: PoolClient,
  report: ContentReport,
  tutorThreadId: string | null,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO content_reports (child_id, id, question_id, question_revision_number,
       tutor_thread_id, tutor_turn_id, reason, created_at)
     SELECT $1, $2, id, revision_number, $4, $5, $6, $7 FROM questions WHERE id = $3
     ON CONFLICT DO NOTHING`,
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
}

/** Reports from before the question's latest correction do not count. */
export async function disableReportedQuestion(
  client: PoolClient,
  questionId: string,
  minAccountCount: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    `UPDATE questions SET disabled_at = $3, disabled_reason = 'reported'
     WHERE id = $1 AND disabled_at IS NULL AND $2 <= (
       SELECT count(DISTINCT account_id)
       FROM content_reports JOIN children ON children.id = child_id
       WHERE question_id = $1 AND tutor_turn_id IS NULL
         AND question_revision_number = questions.revision_number
     )`,
    [questionId, minAccountCount, now],
  );
}

/** Most widely reported first. Leaves out the reports of a question corrected since. */
export function listReportGroups(
  db: Queryable,
  since: Date,
): Promise<ReportGroup[]> {
  return queryRows(
    db,
    `SELECT questions.id AS "questionId", chapter_id AS "chapterId", olympiad_id AS "olympiadId",
       stem, options, correct_index AS "correctIndex", solution,
       disabled_at IS NOT NULL AS "isDisabled", turn.text AS "tutorReply",
       array_agg(DISTINCT reason) AS reasons, count(DISTINCT account_id) AS "accountCount",
       max(report.created_at) AS "lastReportedAt"
     FROM content_reports report
     JOIN children ON children.id = child_id
     JOIN questions ON questions.id = question_id
     LEFT JOIN tutor_turns turn ON (turn.thread_id, turn.id) = (tutor_thread_id, tutor_turn_id)
     WHERE tutor_turn_id IS NOT NULL OR question_revision_number = revision_number
     GROUP BY questions.id, turn.thread_id, turn.id
     HAVING max(report.created_at) >= $1
     ORDER BY "accountCount" DESC, "lastReportedAt" DESC`,
    [since],
  );
}
