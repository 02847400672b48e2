import {
  executeStatement,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import type { GradedAttempt } from './merging.js';
import type { Attempt } from './schemas.js';

const ATTEMPT_COLUMNS = `id, question_id AS "questionId", chosen_index AS "chosenIndex",
  time_sec AS "timeSec", answered_at AS "answeredAt", local_date AS "localDate"`;

const GRADED_ATTEMPT_COLUMNS = `${ATTEMPT_COLUMNS}, session_id AS "sessionId",
  chapter_id AS "chapterId", is_correct AS "isCorrect"`;

export interface AttemptedSession {
  id: string;
  childId: string;
  kind: string;
  timed: boolean;
}

export interface AttemptedQuestion {
  questionId: string;
  chapterId: string;
  correctIndex: number;
  /** The child has answered some version of it wrongly. */
  hasRevisionItem: boolean;
}

export function listSessionAttempts(
  db: Queryable,
  sessionId: string,
): Promise<Pick<GradedAttempt, keyof Attempt>[]> {
  return queryRows(
    db,
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE session_id = $1 ORDER BY answered_at, id`,
    [sessionId],
  );
}

/** Returns those of `questionIds` that are in the session. */
export function listAttemptedQuestions(
  db: Queryable,
  session: AttemptedSession,
  questionIds: string[],
): Promise<AttemptedQuestion[]> {
  return queryRows(
    db,
    `SELECT question_id AS "questionId", slot.chapter_id AS "chapterId", correct_index AS "correctIndex",
       (SELECT true FROM revision_items item
        WHERE child_id = $2 AND item.question_id = coalesce(replaced_by_id, questions.id)
       ) IS TRUE AS "hasRevisionItem"
     FROM session_questions slot JOIN questions ON questions.id = question_id
     WHERE session_id = $1 AND question_id = ANY ($3)`,
    [session.id, session.childId, questionIds],
  );
}

/** Lists the stored attempts that share an id, or a question of the session, with one of `attempts`. */
export function listConflictingAttempts(
  db: Queryable,
  session: AttemptedSession,
  attempts: Attempt[],
): Promise<GradedAttempt[]> {
  return queryRows(
    db,
    `SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts WHERE session_id = $1 AND question_id = ANY ($2)
     UNION
     SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $3 AND id = ANY ($4)`,
    [
      session.id,
      attempts.map(attempt => attempt.questionId),
      session.childId,
      attempts.map(attempt => attempt.id),
    ],
  );
}

export async function insertAttempts(
  db: Queryable,
  session: AttemptedSession,
  attempts: GradedAttempt[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO attempts (child_id, session_id, is_revision, id, question_id, chapter_id,
       chosen_index, is_correct, time_sec, answered_at, local_date)
     SELECT $1, $2, $3, attempt.* FROM jsonb_to_recordset($4) AS attempt (
       id uuid, "questionId" uuid, "chapterId" text, "chosenIndex" smallint,
       "isCorrect" boolean, "timeSec" smallint, "answeredAt" timestamptz, "localDate" date)`,
    [
      session.childId,
      session.id,
      session.kind === 'revision',
      JSON.stringify(attempts),
    ],
  );
}

export async function deleteAttempt(
  db: Queryable,
  attempt: GradedAttempt,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM attempts WHERE session_id = $1 AND question_id = $2',
    [attempt.sessionId, attempt.questionId],
  );
}

export function recountSession(
  db: Queryable,
  sessionId: string,
): Promise<{ attemptCount: number }> {
  return queryRow(
    db,
    `UPDATE sessions SET (attempt_count, correct_count) = (
       SELECT count(*), count(*) FILTER (WHERE is_correct) FROM attempts WHERE session_id = $1),
       marks = CASE kind WHEN 'mock' THEN (
         SELECT coalesce(sum(slot.marks), 0) FROM attempts JOIN session_questions slot USING (session_id, question_id)
         WHERE session_id = $1 AND is_correct) ELSE 0 END
     WHERE id = $1
     RETURNING attempt_count AS "attemptCount"`,
    [sessionId],
  );
}
