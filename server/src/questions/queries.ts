import type { PoolClient } from 'pg';
import type { ChapterStyle } from '../catalog/queries.js';
import type { Difficulty } from '../catalog/schemas.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { createNotFoundError } from '../http/errors.js';
import type { Slot } from '../sessions/planning.js';

export interface ChildContext {
  childId: string;
  accountId: string;
  targetOlympiadId: string;
}

export interface StoredSlot extends Slot {
  position: number;
}

/** A number of questions that a child needs of one chapter, style and difficulty. */
export interface Demand extends ChapterStyle {
  difficulty: Difficulty;
  count: number;
}

export interface Candidate {
  questionId: string;
  stemHash: string;
  chapterId: string;
  difficulty: Difficulty;
}

export interface Shortfall {
  chapterId: string;
  olympiadId: string;
  difficulty: Difficulty;
  targetCount: number;
}

const CHILD_CONTEXT_COLUMNS = `children.id AS "childId", account_id AS "accountId",
  target_olympiad_id AS "targetOlympiadId"`;

// The LIMIT only corrects the planner's guess of 100 rows, at which a large pool
// would trigger JIT compilation.
const DEMANDS = `(
  SELECT * FROM jsonb_to_recordset($2) AS entry
    ("chapterId" text, "olympiadId" text, formats text[], difficulty text, count integer)
  LIMIT jsonb_array_length($2)
) AS demand`;

// One index probe per question, in index order. With NOT EXISTS the planner may hash
// all that the child has seen; with IS NULL it expects no match and sorts the pool.
const UNSEEN_QUESTIONS = `questions WHERE chapter_id = demand."chapterId"
  AND questions.difficulty = demand.difficulty AND disabled_at IS NULL
  AND (SELECT true FROM seen_questions seen
       WHERE seen.child_id = $1 AND seen.stem_hash = questions.stem_hash) IS NOT TRUE`;

export function getChildContext(
  db: Queryable,
  childId: string,
): Promise<ChildContext> {
  return queryRow(
    db,
    `SELECT ${CHILD_CONTEXT_COLUMNS} FROM children WHERE id = $1`,
    [childId],
  );
}

/** @throws ApiError `not_found` if the session does not exist. */
export async function getSessionChild(
  db: Queryable,
  sessionId: string,
): Promise<ChildContext & { isSubmitted: boolean }> {
  const child = await queryOptionalRow<ChildContext & { isSubmitted: boolean }>(
    db,
    `SELECT ${CHILD_CONTEXT_COLUMNS}, submitted_at IS NOT NULL AS "isSubmitted"
     FROM sessions JOIN children ON children.id = child_id
     WHERE sessions.id = $1`,
    [sessionId],
  );
  if (!child) {
    throw createNotFoundError('Session', sessionId);
  }
  return child;
}

export function listStoredSlots(
  db: Queryable,
  sessionId: string,
): Promise<StoredSlot[]> {
  return queryRows(
    db,
    `SELECT position, chapter_id AS "chapterId", difficulty, question_id AS "questionId"
     FROM session_questions WHERE session_id = $1 ORDER BY position`,
    [sessionId],
  );
}

/**
 * Lists unseen questions, best first: seeds in the style's formats, the oldest
 * generated for the style, then the other seeds. The generated ones are read in
 * index order up to the limit, so the cost does not grow with the pool.
 */
export function listStyleCandidates(
  db: Queryable,
  childId: string,
  demands: Demand[],
): Promise<Candidate[]> {
  return queryRows(
    db,
    `SELECT id AS "questionId", stem_hash AS "stemHash", "chapterId", difficulty
     FROM ${DEMANDS}, LATERAL (
       SELECT id, stem_hash, created_at, CASE WHEN format = ANY (formats) THEN 1 ELSE 3 END AS rank
       FROM ${UNSEEN_QUESTIONS} AND olympiad_id IS NULL
       UNION ALL (
         SELECT id, stem_hash, created_at, 2
         FROM ${UNSEEN_QUESTIONS} AND olympiad_id = demand."olympiadId"
         ORDER BY created_at LIMIT demand.count
       )
     ) candidate
     ORDER BY rank, created_at, stem_hash`,
    [childId, JSON.stringify(demands)],
  );
}

export function listAnyStyleCandidates(
  db: Queryable,
  childId: string,
  demands: Demand[],
): Promise<Candidate[]> {
  return queryRows(
    db,
    `SELECT id AS "questionId", stem_hash AS "stemHash", "chapterId", difficulty
     FROM ${DEMANDS}, LATERAL (
       SELECT id, stem_hash FROM ${UNSEEN_QUESTIONS}
       ORDER BY format = ANY (formats) DESC, created_at LIMIT demand.count
     ) candidate`,
    [childId, JSON.stringify(demands)],
  );
}

/** Puts each question in its slot, and marks it as seen by the child. */
export async function insertAssignments(
  client: PoolClient,
  session: { sessionId: string; childId: string; now: Date },
  assignments: (Candidate & { position: number })[],
): Promise<void> {
  await executeStatement(
    client,
    `WITH assignments AS (
       SELECT * FROM jsonb_to_recordset($4)
         AS assignment (position smallint, "questionId" uuid, "stemHash" text)
     ), seen AS (
       INSERT INTO seen_questions (child_id, stem_hash, question_id, seen_at)
       SELECT $2, "stemHash", "questionId", $3 FROM assignments
     )
     UPDATE session_questions SET question_id = "questionId"
     FROM assignments
     WHERE session_id = $1 AND session_questions.position = assignments.position`,
    [
      session.sessionId,
      session.childId,
      session.now,
      JSON.stringify(assignments),
    ],
  );
}

/**
 * Returns the demands that the child's unseen questions do not cover. The result
 * is a pool size to reach and not a number to add, so children who are short at
 * the same time ask for the same questions.
 */
export function listShortfalls(
  db: Queryable,
  childId: string,
  demands: Demand[],
): Promise<Shortfall[]> {
  return queryRows(
    db,
    `SELECT "chapterId", "olympiadId", difficulty, demand.count - unseen_question_count + (
         SELECT count(*) FROM questions WHERE chapter_id = "chapterId"
           AND questions.difficulty = demand.difficulty AND olympiad_id = "olympiadId"
       ) AS "targetCount"
     FROM ${DEMANDS}, LATERAL (
       SELECT count(*) AS unseen_question_count FROM (
         SELECT FROM ${UNSEEN_QUESTIONS} AND olympiad_id IS NULL
         UNION ALL
         SELECT FROM ${UNSEEN_QUESTIONS} AND olympiad_id = demand."olympiadId"
         LIMIT demand.count
       ) unseen
     ) supply
     WHERE unseen_question_count < demand.count`,
    [childId, JSON.stringify(demands)],
  );
}

/** @throws ApiError `not_found` unless the question has been served to the child. */
export async function requireServedQuestion(
  db: Queryable,
  childId: string,
  questionId: string,
): Promise<void> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM seen_questions WHERE child_id = $1 AND question_id = $2',
    [childId, questionId],
  );
  if (!row) {
    throw createNotFoundError('Question', questionId);
  }
}
