import {
  executeStatement,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import type { Answer, Schedule } from './scheduler.js';
import type { Revision } from './schemas.js';

/** Two full revision sessions, which the device can start offline. */
const MAX_ITEMS_PER_SUBJECT = 40;

interface RevisionRows extends Pick<Revision, 'dueCounts'> {
  items: { questionId: string; dueDate: string; intervalDays: number }[];
}

/** A question that reports hold back stays, because one child's report must not change another's revision. */
export function getRevisionRows(
  db: Queryable,
  childId: string,
): Promise<RevisionRows> {
  return queryRow(
    db,
    `WITH items AS (
       SELECT question_id, due_date, interval_days, subject,
         row_number() OVER (PARTITION BY subject ORDER BY due_date, question_id) AS subject_rank
       FROM revision_items AS item
       JOIN questions ON questions.id = item.question_id
         AND (disabled_at IS NULL OR disabled_reason = 'reported')
       JOIN chapters ON chapters.id = questions.chapter_id
       WHERE child_id = $1 AND NOT EXISTS (
         SELECT FROM revision_exclusions WHERE child_id = $1 AND question_id = item.question_id)
     ), due_counts AS (
       SELECT due_date AS "dueDate", subject, count(*) FROM items GROUP BY due_date, subject
     )
     SELECT
       (SELECT coalesce(json_agg(json_build_object(
            'dueDate', due_date,
            'intervalDays', interval_days,
            'questionId', question_id
          ) ORDER BY due_date, question_id), '[]')
        FROM items WHERE subject_rank <= ${MAX_ITEMS_PER_SUBJECT}) AS items,
       (SELECT coalesce(json_agg(due_counts ORDER BY "dueDate", subject), '[]')
        FROM due_counts) AS "dueCounts"`,
    [childId],
  );
}

/** Revision is kept under the latest version of a question. */
const LATEST_VERSION_IDS =
  'SELECT coalesce(replaced_by_id, id) FROM questions WHERE id = ANY ($2)';

/** Permanently excludes the question from the child's revision. */
export async function excludeFromRevision(
  db: Queryable,
  childId: string,
  questionId: string,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO revision_exclusions (child_id, question_id) VALUES ($1, (${LATEST_VERSION_IDS}))
     ON CONFLICT DO NOTHING`,
    [childId, [questionId]],
  );
}

/** Lists the child's attempts at any version of `questionIds`, oldest first, by latest version. */
export function listAnswers(
  db: Queryable,
  childId: string,
  questionIds: string[],
): Promise<(Answer & { questionId: string })[]> {
  return queryRows(
    db,
    `SELECT latest.id AS "questionId", is_correct AS "isCorrect", time_sec AS "timeSec",
       local_date AS "localDate"
     FROM (SELECT DISTINCT * FROM (${LATEST_VERSION_IDS}) ids) AS latest (id)
     JOIN attempts ON child_id = $1 AND question_id = ANY (
       latest.id || ARRAY(SELECT id FROM questions WHERE replaced_by_id = latest.id))
     ORDER BY answered_at, attempts.id`,
    [childId, questionIds],
  );
}

export async function upsertRevisionItems(
  db: Queryable,
  childId: string,
  items: (Schedule & { questionId: string })[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO revision_items (child_id, question_id, ease_factor, interval_days, repetitions, due_date)
     SELECT $1, item.* FROM jsonb_to_recordset($2) AS item ("questionId" uuid,
       "easeFactor" double precision, "intervalDays" integer, repetitions integer, "dueDate" date)
     ON CONFLICT (child_id, question_id) DO UPDATE SET ease_factor = excluded.ease_factor,
       interval_days = excluded.interval_days, repetitions = excluded.repetitions,
       due_date = excluded.due_date`,
    [childId, JSON.stringify(items)],
  );
}

export async function deleteRevisionItems(
  db: Queryable,
  childId: string,
  questionIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM revision_items WHERE child_id = $1 AND question_id IN (${LATEST_VERSION_IDS})`,
    [childId, questionIds],
  );
}
