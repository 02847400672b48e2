import type { Difficulty, QuestionFormat } from '../catalog/schemas.js';
import { executeStatement, queryRows, type Queryable } from '../db/query.js';
import type { Shortfall } from '../questions/generation/scheduling.js';
import type { SlotGroup } from './slots.js';

/** A number of questions that a child needs of one chapter, style and difficulty. */
export interface Demand {
  chapterId: string;
  olympiadId: string;
  difficulty: Difficulty;
  count: number;
}

/** A question that the child has not seen. */
export interface Candidate extends SlotGroup {
  questionId: string;
  identityHash: string;
  format: QuestionFormat;
  topicId: string | null;
  templateId: string | null;
  hasFigure: boolean;
  /** Equal within a passage set. */
  passageHash: string | null;
  isOtherStyle: boolean;
}

/** Model-written questions read beyond a demand, so that there are formats to choose from. */
const SPARE_CANDIDATE_COUNT = 15;

// The LIMIT only corrects the planner's guess of 100 rows, at which a large pool
// would trigger JIT compilation.
const DEMANDS = `(
  SELECT * FROM jsonb_to_recordset($2) AS entry
    ("chapterId" text, "olympiadId" text, difficulty text, count integer)
  LIMIT jsonb_array_length($2)
) AS demand`;

// One index probe per question, in index order. With NOT EXISTS the planner may hash
// all that the child has seen; with IS NULL it expects no match and sorts the pool.
const UNSEEN_QUESTIONS = `questions WHERE chapter_id = demand."chapterId"
  AND questions.difficulty = demand.difficulty AND disabled_at IS NULL
  AND (SELECT true FROM seen_questions seen
       WHERE seen.child_id = $1 AND seen.identity_hash = questions.identity_hash LIMIT 1) IS NOT TRUE`;

const OWN_STYLE = `source = 'model' AND olympiad_id = demand."olympiadId"`;

/**
 * Lists the unseen seeds and a bounded number of model-written questions, oldest first.
 * A demand of 0 gets only the seeds of passage sets, which span the difficulties.
 */
export function listCandidates(
  db: Queryable,
  childId: string,
  demands: Demand[],
  spareCount = SPARE_CANDIDATE_COUNT,
): Promise<Candidate[]> {
  const limit =
    'LIMIT CASE demand.count WHEN 0 THEN 0 ELSE demand.count + $3 END';
  return queryRows(
    db,
    `SELECT id AS "questionId", identity_hash AS "identityHash", "chapterId", demand.difficulty,
       format, topic_id AS "topicId", template_id AS "templateId", md5(passage) AS "passageHash",
       figure IS NOT NULL OR option_figures IS NOT NULL AS "hasFigure",
       (olympiad_id <> "olympiadId") IS TRUE AS "isOtherStyle"
     FROM ${DEMANDS}, LATERAL (
       SELECT * FROM ${UNSEEN_QUESTIONS} AND source = 'seed' AND (demand.count > 0 OR passage IS NOT NULL)
       UNION ALL
       (SELECT * FROM ${UNSEEN_QUESTIONS} AND ${OWN_STYLE} ORDER BY sequence_number DESC ${limit})
       UNION ALL
       (SELECT * FROM ${UNSEEN_QUESTIONS} AND source = 'model' AND olympiad_id <> demand."olympiadId" ${limit})
     ) candidate
     ORDER BY sequence_number`,
    [childId, JSON.stringify(demands), spareCount],
  );
}

/**
 * Returns the demands that the child's unseen seeds and own-style questions do not cover.
 * The result is a pool size to reach and not a number to add, so children who are short at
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
           AND questions.difficulty = demand.difficulty AND ${OWN_STYLE}
       ) AS "targetCount"
     FROM ${DEMANDS}, LATERAL (
       SELECT count(*) AS unseen_question_count FROM (
         SELECT FROM ${UNSEEN_QUESTIONS} AND source = 'seed'
         UNION ALL
         (SELECT FROM ${UNSEEN_QUESTIONS} AND ${OWN_STYLE} ORDER BY sequence_number DESC)
         LIMIT demand.count
       ) unseen
     ) supply
     WHERE unseen_question_count < demand.count`,
    [childId, JSON.stringify(demands)],
  );
}

export async function markQuestionsSeen(
  db: Queryable,
  childId: string,
  questionIds: string[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO seen_questions (child_id, question_id, identity_hash, seen_at)
     SELECT $1, id, identity_hash, $3 FROM questions WHERE id = ANY ($2)`,
    [childId, questionIds, now],
  );
}

/** Returns those of `identityHashes` that the child has seen. */
export async function listSeenHashes(
  db: Queryable,
  childId: string,
  identityHashes: string[],
): Promise<string[]> {
  const rows = await queryRows<{ identityHash: string }>(
    db,
    'SELECT identity_hash AS "identityHash" FROM seen_questions WHERE child_id = $1 AND identity_hash = ANY ($2)',
    [childId, identityHashes],
  );
  return rows.map(row => row.identityHash);
}

/** Least recently served first. */
export async function listServedTemplateIds(
  db: Queryable,
  childId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT template_id AS id FROM template_usage WHERE child_id = $1 ORDER BY last_served_at',
    [childId],
  );
  return rows.map(row => row.id);
}

export async function markTemplatesServed(
  db: Queryable,
  childId: string,
  templateIds: string[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO template_usage (child_id, template_id, last_served_at)
     SELECT $1, unnest($2::text[]), $3
     ON CONFLICT (child_id, template_id) DO UPDATE SET last_served_at = $3`,
    [childId, [...new Set(templateIds)], now],
  );
}
