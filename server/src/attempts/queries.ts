import {
  executeStatement,
  queryRows,
  selectUuids,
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

export interface AnswerKey {
  questionId: string;
  chapterId: string;
  correctIndex: number;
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

export function listAnswerKeys(
  db: Queryable,
  sessionId: string,
): Promise<AnswerKey[]> {
  return queryRows(
    db,
    `SELECT question_id AS "questionId", slot.chapter_id AS "chapterId", correct_index AS "correctIndex"
     FROM session_questions slot JOIN questions ON questions.id = question_id
     WHERE session_id = $1`,
    [sessionId],
  );
}

/** Lists the session's attempts, and any other of the child's that has one of `attemptIds`. */
export function listRelatedAttempts(
  db: Queryable,
  session: AttemptedSession,
  attemptIds: string[],
): Promise<GradedAttempt[]> {
  return queryRows(
    db,
    `SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts WHERE session_id = $1
     UNION
     SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $2 AND id = ANY (${selectUuids('$3')})`,
    [session.id, session.childId, attemptIds],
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

export async function recountSession(
  db: Queryable,
  sessionId: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE sessions SET (attempt_count, correct_count) = (
       SELECT count(*), count(*) FILTER (WHERE is_correct) FROM attempts WHERE session_id = $1),
       marks = CASE kind WHEN 'mock' THEN (
         SELECT coalesce(sum(slot.marks), 0) FROM attempts JOIN session_questions slot USING (session_id, question_id)
         WHERE session_id = $1 AND is_correct) ELSE 0 END
     WHERE id = $1`,
    [sessionId],
  );
}
