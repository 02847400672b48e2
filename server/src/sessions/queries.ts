import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import type { Slot } from './planning.js';
import type { Question, SessionKind, SessionSummary } from './schemas.js';

/** Per kind, so that daily practice does not push tests out of the list. */
const MAX_SUMMARY_COUNT = 50;

/** Builds a `Question` from a row of `questions`. */
export const QUESTION_JSON = `json_build_object(
  'id', questions.id, 'chapterId', questions.chapter_id, 'difficulty', questions.difficulty,
  'format', questions.format, 'stem', questions.stem, 'options', questions.options,
  'correctIndex', questions.correct_index, 'solution', questions.solution,
  'commonMistakes', questions.common_mistakes)`;

export interface SessionRow {
  id: string;
  childId: string;
  kind: SessionKind;
  chapterIds: string[];
  count: number;
  timed: boolean;
  styleOlympiadId: string | null;
  startedAt: Date;
  submittedAt: Date | null;
  durationSec: number;
  createdAt: Date;
}

/** Returns false, and inserts nothing, if `session.id` is taken. */
export async function insertSession(
  db: Queryable,
  session: Omit<SessionRow, 'count' | 'submittedAt' | 'durationSec'>,
  slots: Slot[],
): Promise<boolean> {
  const insertedSlots = await queryRows(
    db,
    `WITH session AS (
       INSERT INTO sessions (
         id, child_id, kind, chapter_ids, timed, style_olympiad_id, started_at, created_at, planned_count)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, jsonb_array_length($9))
       ON CONFLICT (id) DO NOTHING
       RETURNING id
     )
     INSERT INTO session_questions (session_id, position, chapter_id, difficulty, question_id)
     SELECT session.id, ordinality - 1, slot ->> 'chapterId', slot ->> 'difficulty',
       (slot ->> 'questionId')::uuid
     FROM session, jsonb_array_elements($9) WITH ORDINALITY AS slots (slot, ordinality)
     RETURNING position`,
    [
      session.id,
      session.childId,
      session.kind,
      session.chapterIds,
      session.timed,
      session.styleOlympiadId,
      session.startedAt,
      session.createdAt,
      JSON.stringify(slots),
    ],
  );
  return insertedSlots.length > 0;
}

export function findOwnedSession(
  db: Queryable,
  accountId: string,
  sessionId: string,
): Promise<SessionRow | undefined> {
  return queryOptionalRow(
    db,
    `SELECT sessions.id, child_id AS "childId", kind, chapter_ids AS "chapterIds",
       planned_count AS count, timed, style_olympiad_id AS "styleOlympiadId",
       started_at AS "startedAt", submitted_at AS "submittedAt", duration_sec AS "durationSec",
       sessions.created_at AS "createdAt"
     FROM sessions JOIN children ON children.id = sessions.child_id
     WHERE sessions.id = $1 AND children.account_id = $2`,
    [sessionId, accountId],
  );
}

export function listSlots(
  db: Queryable,
  sessionId: string,
): Promise<(Slot & { question: Question | null })[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", difficulty, question_id AS "questionId",
       (SELECT ${QUESTION_JSON} FROM questions WHERE id = question_id) AS question
     FROM session_questions WHERE session_id = $1
     ORDER BY position`,
    [sessionId],
  );
}

/** Returns a filled slot for each of `questionIds` that the child has been served, in that order. */
export function listServedSlots(
  db: Queryable,
  childId: string,
  questionIds: string[],
): Promise<Slot[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", difficulty, id AS "questionId"
     FROM questions
     WHERE id = ANY($2::uuid[])
       AND EXISTS (SELECT FROM seen_questions WHERE child_id = $1 AND question_id = questions.id)
     ORDER BY array_position($2, id)`,
    [childId, questionIds],
  );
}

export async function findUnknownChapterId(
  db: Queryable,
  chapterIds: string[],
): Promise<string | undefined> {
  const chapters = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM chapters WHERE id = ANY($1)',
    [chapterIds],
  );
  return chapterIds.find(
    chapterId => !chapters.some(({ id }) => id === chapterId),
  );
}

export function listSessionSummaries(
  db: Queryable,
  childId: string,
): Promise<(Omit<SessionSummary, 'submittedAt'> & { submittedAt: Date })[]> {
  return queryRows(
    db,
    `SELECT id, kind, chapter_ids AS "chapterIds", timed, submitted_at AS "submittedAt",
       duration_sec AS "durationSec", correct_count AS "correctCount",
       (SELECT count(question_id)::int FROM session_questions WHERE session_id = ranked.id) AS "questionCount"
     FROM (
       SELECT *, row_number() OVER (PARTITION BY kind ORDER BY submitted_at DESC) AS recency_rank
       FROM sessions
       WHERE child_id = $1 AND submitted_at IS NOT NULL AND attempt_count > 0
     ) ranked
     WHERE recency_rank <= ${MAX_SUMMARY_COUNT}
     ORDER BY submitted_at DESC`,
    [childId],
  );
}

/** Of several submissions the earliest stands, in whichever order they arrive. */
export async function markSessionSubmitted(
  db: Queryable,
  sessionId: string,
  submittedAt: Date,
  durationSec: number,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE sessions SET submitted_at = $2, duration_sec = $3
     WHERE id = $1 AND (submitted_at IS NULL OR submitted_at > $2)`,
    [sessionId, submittedAt, durationSec],
  );
}
