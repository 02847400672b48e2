import { executeStatement, queryRows, type Queryable } from '../db/query.js';
import type { ChapterState } from '../progress/chapter-status.js';
import type { Schedule } from '../revision/scheduler.js';
import type { SessionKind } from '../sessions/schemas.js';
import type { GradedAttempt } from './history.js';
import type { Attempt } from './schemas.js';

const ATTEMPT_COLUMNS = `id, question_id AS "questionId", chosen_index AS "chosenIndex",
  time_sec AS "timeSec", answered_at AS "answeredAt", local_date AS "localDate"`;

export const GRADED_ATTEMPT_COLUMNS = `${ATTEMPT_COLUMNS}, session_id AS "sessionId",
  chapter_id AS "chapterId", is_correct AS "isCorrect"`;

export interface VersionedSession {
  id: string;
  childId: string;
  kind: SessionKind;
  attemptsVersion: number;
}

export interface AttemptEffects {
  chapterStates: (ChapterState & { chapterId: string })[];
  schedules: (Schedule & { questionId: string })[];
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

export function listChapterAttempts(
  db: Queryable,
  childId: string,
  chapterId: string,
): Promise<GradedAttempt[]> {
  return queryRows(
    db,
    `SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $1 AND chapter_id = $2`,
    [childId, chapterId],
  );
}

/**
 * Stores `attempts`, adds them to the session's and the days' totals, and saves
 * `effects`, in one atomic statement. Returns false, and writes nothing, if the
 * child's attempts are no longer at `session.attemptsVersion`.
 */
export async function insertAttempts(
  db: Queryable,
  session: VersionedSession,
  attempts: GradedAttempt[],
  effects: AttemptEffects,
): Promise<boolean> {
  const updatedSessions = await queryRows(
    db,
    `WITH child AS (
       UPDATE children SET attempts_version = attempts_version + 1
       WHERE id = $1 AND attempts_version = $7
       RETURNING id
     ), inserted AS (
       INSERT INTO attempts (
         child_id, session_id, is_revision, id, question_id, chapter_id, chosen_index,
         is_correct, time_sec, answered_at, local_date)
       SELECT child.id, $2, $3, attempt.* FROM child, jsonb_to_recordset($4) AS attempt (
         id uuid, "questionId" uuid, "chapterId" text, "chosenIndex" smallint,
         "isCorrect" boolean, "timeSec" smallint, "answeredAt" timestamptz, "localDate" date)
       RETURNING *
     ), days AS (
       INSERT INTO daily_activity (child_id, date, seconds, question_count)
       SELECT $1, local_date, sum(time_sec), count(chosen_index) FROM inserted GROUP BY local_date
       ON CONFLICT (child_id, date) DO UPDATE SET
         seconds = daily_activity.seconds + excluded.seconds,
         question_count = daily_activity.question_count + excluded.question_count
     ), chapter_states AS (
       INSERT INTO chapter_progress (
         child_id, chapter_id, attempt_count, answered_count, correct_count, recent_results,
         is_ready, first_answered_at, first_ready_at, last_attempt_at)
       SELECT * FROM child, jsonb_to_recordset($5) AS state (
         "chapterId" text, "attemptCount" integer, "answeredCount" integer, "correctCount" integer,
         "recentResults" boolean[], "isReady" boolean, "firstAnsweredAt" timestamptz,
         "firstReadyAt" timestamptz, "lastAttemptAt" timestamptz)
       ON CONFLICT (child_id, chapter_id) DO UPDATE SET
         attempt_count = excluded.attempt_count,
         answered_count = excluded.answered_count,
         correct_count = excluded.correct_count,
         recent_results = excluded.recent_results,
         is_ready = excluded.is_ready,
         first_answered_at = excluded.first_answered_at,
         first_ready_at = excluded.first_ready_at,
         last_attempt_at = excluded.last_attempt_at
     ), schedules AS (
       INSERT INTO revision_items (child_id, question_id, ease_factor, interval_days, repetitions, due_date)
       SELECT * FROM child, jsonb_to_recordset($6) AS schedule (
         "questionId" uuid, "easeFactor" double precision, "intervalDays" integer,
         repetitions integer, "dueDate" date)
       ON CONFLICT (child_id, question_id) DO UPDATE SET
         ease_factor = excluded.ease_factor,
         interval_days = excluded.interval_days,
         repetitions = excluded.repetitions,
         due_date = excluded.due_date
     )
     UPDATE sessions SET
       attempt_count = attempt_count + (SELECT count(*) FROM inserted),
       correct_count = correct_count + (SELECT count(*) FROM inserted WHERE is_correct)
     FROM child WHERE sessions.id = $2
     RETURNING sessions.id`,
    [
      session.childId,
      session.id,
      session.kind === 'revision',
      JSON.stringify(attempts),
      JSON.stringify(effects.chapterStates),
      JSON.stringify(effects.schedules),
      session.attemptsVersion,
    ],
  );
  return updatedSessions.length > 0;
}

/**
 * Deletes `attempt` and takes it out of the totals. The caller recomputes the
 * chapter's state and the question's revision item.
 */
export async function deleteAttempt(
  db: Queryable,
  attempt: GradedAttempt,
): Promise<void> {
  await executeStatement(
    db,
    `WITH deleted AS (
       DELETE FROM attempts WHERE session_id = $1 AND question_id = $2 RETURNING *
     ), days AS (
       UPDATE daily_activity SET
         seconds = seconds - time_sec,
         question_count = question_count - (chosen_index IS NOT NULL)::integer
       FROM deleted WHERE daily_activity.child_id = deleted.child_id AND date = local_date
     ), schedules AS (
       DELETE FROM revision_items USING deleted
       WHERE revision_items.child_id = deleted.child_id AND revision_items.question_id = $2
     )
     UPDATE sessions SET
       attempt_count = attempt_count - 1,
       correct_count = correct_count - is_correct::integer
     FROM deleted WHERE sessions.id = $1`,
    [attempt.sessionId, attempt.questionId],
  );
}
