import type { MockPaper } from '../catalog/blueprints.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { createNotFoundError } from '../http/errors.js';
import type { Slot } from '../serving/slots.js';
import type {
  PracticeLevel,
  Section,
  SessionKind,
  SessionSummary,
} from './schemas.js';

/** Per kind, so that daily practice does not push tests out of the list. */
const MAX_SUMMARY_COUNT = 50;
const MAX_OPEN_SESSION_COUNT = 50;

export interface NewSessionRow {
  id: string;
  childId: string;
  kind: SessionKind;
  level: PracticeLevel | null;
  mock: MockPaper | null;
  chapterIds: string[];
  count: number;
  timeLimitSec: number | null;
  sections: Section[];
  styleOlympiadId: string | null;
  startedAt: Date;
  createdAt: Date;
}

export interface SessionRow extends NewSessionRow {
  submittedAt: Date | null;
  durationSec: number;
}

const SELECT_SESSIONS = `SELECT sessions.id, child_id AS "childId", kind, level, mock,
    chapter_ids AS "chapterIds", planned_count AS count, time_limit_sec AS "timeLimitSec", sections,
    style_olympiad_id AS "styleOlympiadId", started_at AS "startedAt", submitted_at AS "submittedAt",
    duration_sec AS "durationSec", sessions.created_at AS "createdAt"
  FROM sessions JOIN children ON children.id = sessions.child_id`;

export async function hasSession(
  db: Queryable,
  sessionId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(db, 'SELECT FROM sessions WHERE id = $1', [
    sessionId,
  ]);
  return row !== undefined;
}

/** Returns false, and inserts nothing, if `session.id` is taken. */
export async function insertSession(
  db: Queryable,
  session: NewSessionRow,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    `INSERT INTO sessions (id, child_id, kind, chapter_ids, planned_count, timed, time_limit_sec,
       sections, style_olympiad_id, started_at, created_at, level, mock)
     VALUES ($1, $2, $3, $4, $5, $6::integer IS NOT NULL, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [
      session.id,
      session.childId,
      session.kind,
      session.chapterIds,
      session.count,
      session.timeLimitSec,
      JSON.stringify(session.sections),
      session.styleOlympiadId,
      session.startedAt,
      session.createdAt,
      session.level,
      session.mock,
    ],
  );
  return row !== undefined;
}

/** @throws ApiError `not_found` unless the session belongs to a child of the account. */
export async function getOwnedSession(
  db: Queryable,
  accountId: string,
  sessionId: string,
): Promise<SessionRow> {
  const session = await queryOptionalRow<SessionRow>(
    db,
    `${SELECT_SESSIONS} WHERE sessions.id = $1 AND account_id = $2`,
    [sessionId, accountId],
  );
  if (!session) {
    throw createNotFoundError('Session', sessionId);
  }
  return session;
}

/** Latest first. */
export function listUnsubmittedSessions(
  db: Queryable,
  childId: string,
  createdSince: Date,
): Promise<SessionRow[]> {
  return queryRows(
    db,
    `${SELECT_SESSIONS}
     WHERE child_id = $1 AND submitted_at IS NULL AND sessions.created_at >= $2
     ORDER BY sessions.created_at DESC, started_at DESC LIMIT ${MAX_OPEN_SESSION_COUNT}`,
    [childId, createdSince],
  );
}

/** Stores all the session's `slots`, in order. A stored slot that has a question stays as it is. */
export async function saveSlots(
  db: Queryable,
  sessionId: string,
  slots: Slot[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO session_questions AS stored
       (session_id, position, chapter_id, difficulty, question_id, preferences, marks)
     SELECT $1, slot.* FROM jsonb_to_recordset($2) AS slot
       (position smallint, "chapterId" text, difficulty text, "questionId" uuid, preferences jsonb,
        marks real)
     ON CONFLICT (session_id, position) DO UPDATE
       SET difficulty = excluded.difficulty, question_id = excluded.question_id
       WHERE stored.question_id IS NULL AND excluded.question_id IS NOT NULL`,
    [
      sessionId,
      JSON.stringify(slots.map((slot, position) => ({ position, ...slot }))),
    ],
  );
}

export function listSlots(db: Queryable, sessionId: string): Promise<Slot[]> {
  return queryRows(
    db,
    `SELECT chapter_id AS "chapterId", difficulty, question_id AS "questionId", preferences
     FROM session_questions WHERE session_id = $1 ORDER BY position`,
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
    `SELECT id, kind, level, mock, chapter_ids AS "chapterIds", timed, submitted_at AS "submittedAt",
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

/** Stores the submission with the earliest `submittedAt`, in whichever order they arrive. */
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
