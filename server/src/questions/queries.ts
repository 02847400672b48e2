import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { createNotFoundError } from '../http/errors.js';
import { computeIdentityHash } from './identity.js';
import type { Item } from './item.js';
import type { Question } from './schemas.js';

/** A model's question has `olympiadId`, a template's has `templateId`, and a seed has neither. */
export interface StoredItem extends Item {
  id: string;
  chapterId: string;
  olympiadId?: string;
  templateId?: string;
}

export interface HashedItem extends StoredItem {
  identityHash: string;
}

export const QUESTION_COLUMNS = `id, chapter_id AS "chapterId", source, topic_id AS "topicId",
  template_id AS "templateId", difficulty, format, passage, stem, figure, options,
  option_figures AS "optionFigures", correct_index AS "correctIndex", solution,
  solution_figure AS "solutionFigure", common_mistakes AS "commonMistakes",
  coalesce(mistake_option_indexes, array_fill(NULL::smallint, ARRAY[cardinality(common_mistakes)]))
    AS "mistakeOptionIndexes"`;

export function toStoredItem(question: Question): StoredItem {
  return {
    ...question,
    topicId: question.topicId ?? undefined,
    templateId: question.templateId ?? undefined,
    passage: question.passage ?? undefined,
    figure: question.figure ?? undefined,
    optionFigures: question.optionFigures ?? undefined,
    solutionFigure: question.solutionFigure ?? undefined,
  };
}

/** Returns the questions of `ids` that exist, in that order. */
export function listQuestions(
  db: Queryable,
  ids: string[],
): Promise<Question[]> {
  return queryRows(
    db,
    `SELECT ${QUESTION_COLUMNS} FROM questions WHERE id = ANY ($1) ORDER BY array_position($1, id)`,
    [ids],
  );
}

const ITEM_COLUMNS = `topic_id, difficulty, format, passage, stem, figure, options, option_figures,
  correct_index, solution, solution_figure, common_mistakes, mistake_option_indexes, identity_hash`;

export function addIdentityHash(item: StoredItem): HashedItem {
  return { ...item, identityHash: computeIdentityHash(item) };
}

/** Inserts `items` in order, and overwrites the content of those whose id is stored. */
export function saveItems(db: Queryable, items: StoredItem[]): Promise<void> {
  return saveHashedItems(db, items.map(addIdentityHash));
}

/** Like `saveItems`, for a caller that has already computed the hashes. */
export async function saveHashedItems(
  db: Queryable,
  items: HashedItem[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO questions (id, chapter_id, olympiad_id, template_id, ${ITEM_COLUMNS})
     SELECT * FROM jsonb_to_recordset($1) AS item (id uuid, "chapterId" text, "olympiadId" text,
       "templateId" text, "topicId" text, difficulty text, format text, passage text, stem text,
       figure jsonb, options text[], "optionFigures" jsonb, "correctIndex" smallint, solution text,
       "solutionFigure" jsonb, "commonMistakes" text[], "mistakeOptionIndexes" smallint[],
       "identityHash" text)
     ON CONFLICT (id) DO UPDATE SET (${ITEM_COLUMNS}) = (SELECT ${ITEM_COLUMNS} FROM (SELECT excluded.*) item)`,
    [JSON.stringify(items)],
  );
}

const REHASH_BATCH_SIZE = 500;

/** Recomputes stale identity hashes. The foreign key of `seen_questions` carries them over. */
export async function refreshIdentityHashes(db: Queryable): Promise<void> {
  const stale = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM questions WHERE has_stale_hash',
  );
  while (stale.length > 0) {
    const ids = stale.splice(0, REHASH_BATCH_SIZE).map(({ id }) => id);
    const items = (await listQuestions(db, ids)).map(toStoredItem);
    await executeStatement(
      db,
      `UPDATE questions SET identity_hash = fresh.hash, has_stale_hash = false
       FROM unnest($1::uuid[], $2::text[]) AS fresh (id, hash) WHERE questions.id = fresh.id`,
      [items.map(({ id }) => id), items.map(computeIdentityHash)],
    );
  }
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
