import { queryOptionalRow, type Queryable } from '../db/query.js';
import type { ChapterState } from '../progress/chapter-status.js';
import { CHAPTER_STATE_COLUMNS } from '../progress/queries.js';
import type { GradedAttempt } from './history.js';
import { GRADED_ATTEMPT_COLUMNS, type VersionedSession } from './queries.js';
import type { Attempt } from './schemas.js';

/** What recording some attempts depends on, as of one instant. */
export interface Snapshot {
  session: VersionedSession;
  /** Of the attempted questions that are in the session. */
  answerKeys: { questionId: string; chapterId: string; correctIndex: number }[];
  /** The child's stored attempts that share a question or an id with a new one. */
  relatedAttempts: GradedAttempt[];
  chapterStates: (ChapterState & { chapterId: string })[];
}

/** JSON has no date type. Every timestamp of a snapshot has a key that ends in "At". */
function reviveTimestamp(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'string'
    ? new Date(value)
    : value;
}

/** Reads the snapshot in one statement. Returns undefined unless the account owns the session. */
export async function findSnapshot(
  db: Queryable,
  accountId: string,
  sessionId: string,
  attempts: Attempt[],
): Promise<Snapshot | undefined> {
  const row = await queryOptionalRow<{ json: string }>(
    db,
    `WITH session AS (
       SELECT sessions.id, child_id AS "childId", kind, attempts_version AS "attemptsVersion"
       FROM sessions JOIN children ON children.id = sessions.child_id
       WHERE sessions.id = $1 AND children.account_id = $2
     ), answer_keys AS (
       SELECT question_id AS "questionId", chapter_id AS "chapterId",
         (SELECT correct_index FROM questions WHERE id = question_id) AS "correctIndex"
       FROM session_questions
       WHERE session_id = $1 AND $3::jsonb ? question_id::text
     ), related AS (
       SELECT DISTINCT stored.*
       FROM session, jsonb_to_recordset($4) AS incoming (id uuid, "questionId" uuid)
       JOIN answer_keys USING ("questionId"),
       LATERAL (
         SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts
         WHERE child_id = "childId" AND chapter_id = answer_keys."chapterId"
           AND question_id = incoming."questionId"
         UNION
         SELECT ${GRADED_ATTEMPT_COLUMNS} FROM attempts
         WHERE child_id = "childId" AND id = incoming.id
       ) AS stored
     ), states AS (
       SELECT chapter_id AS "chapterId", ${CHAPTER_STATE_COLUMNS} FROM chapter_progress
       WHERE child_id = (SELECT "childId" FROM session)
         AND chapter_id = ANY(ARRAY(SELECT "chapterId" FROM answer_keys))
     )
     SELECT json_build_object(
       'session', session,
       'answerKeys', ARRAY(SELECT answer_keys FROM answer_keys),
       'relatedAttempts', ARRAY(SELECT related FROM related),
       'chapterStates', ARRAY(SELECT states FROM states))::text AS json
     FROM session`,
    [
      sessionId,
      accountId,
      // With array parameters, PostgreSQL would plan this statement again on every call.
      JSON.stringify(attempts.map(attempt => attempt.questionId)),
      JSON.stringify(attempts),
    ],
  );
  return row && (JSON.parse(row.json, reviveTimestamp) as Snapshot);
}
