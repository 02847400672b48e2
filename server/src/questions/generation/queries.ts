import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../db/query.js';
import { computeHashes, type ItemHashes } from '../hashing.js';
import type { Item } from '../item.js';
import type { Shortfall } from '../queries.js';
import type { BatchContext } from './batch-plan.js';

const RECENT_STEM_COUNT = 25;

export interface BatchProgress {
  id: string;
  status: 'pending' | 'succeeded' | 'failed';
  storedCount: number;
}

export interface GenerationBatch extends BatchContext {
  id: string;
  targetCount: number;
  /** Of this chapter, style and difficulty, disabled ones included. */
  generatedCount: number;
}

const PROGRESS_COLUMNS = 'id, status, stored_count AS "storedCount"';

export function findPendingBatchProgress(
  db: Queryable,
  { chapterId, olympiadId, difficulty }: Shortfall,
): Promise<BatchProgress | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${PROGRESS_COLUMNS} FROM generation_batches
     WHERE chapter_id = $1 AND olympiad_id = $2 AND difficulty = $3 AND status = 'pending'`,
    [chapterId, olympiadId, difficulty],
  );
}

export function getBatchProgress(
  db: Queryable,
  batchId: string,
): Promise<BatchProgress> {
  return queryRow(
    db,
    `SELECT ${PROGRESS_COLUMNS} FROM generation_batches WHERE id = $1`,
    [batchId],
  );
}

export function findPendingBatch(
  db: Queryable,
  batchId: string,
): Promise<GenerationBatch | undefined> {
  return queryOptionalRow(
    db,
    `SELECT batch.id, difficulty, target_count AS "targetCount",
       (SELECT count(*) FROM questions WHERE chapter_id = batch.chapter_id
          AND difficulty = batch.difficulty AND olympiad_id = batch.olympiad_id) AS "generatedCount",
       json_build_object('id', chapters.id, 'subject', chapters.subject, 'classLevel', class_level,
         'title', title, 'skillFocus', skill_focus, 'topics', topics, 'summary', notes_summary) AS chapter,
       json_build_object('id', olympiads.id, 'shortName', name, 'styleProfile', style_profile) AS style
     FROM generation_batches batch
     JOIN chapters ON chapters.id = chapter_id
     JOIN olympiads ON olympiads.id = olympiad_id
     WHERE batch.id = $1 AND status = 'pending'`,
    [batchId],
  );
}

/** Prefers the questions that the batch's children have met: its difficulty, its style and seeds. */
export async function listRecentStems(
  db: Queryable,
  { chapter, style, difficulty }: BatchContext,
): Promise<string[]> {
  const rows = await queryRows<{ stem: string }>(
    db,
    `SELECT stem FROM questions
     WHERE chapter_id = $1 AND (olympiad_id IS NULL OR olympiad_id = $2)
     ORDER BY difficulty = $3 DESC, created_at DESC LIMIT $4`,
    [chapter.id, style.id, difficulty, RECENT_STEM_COUNT],
  );
  return rows.map(row => row.stem);
}

/** Includes disabled questions, so that a reported one cannot come back. */
export function listMatchingHashes(
  db: Queryable,
  chapterId: string,
  candidates: ItemHashes[],
): Promise<ItemHashes[]> {
  return queryRows(
    db,
    `SELECT hash, stem_hash AS "stemHash", rewording_hash AS "rewordingHash" FROM questions
     WHERE chapter_id = $1 AND (stem_hash = ANY ($2) OR rewording_hash = ANY ($3))`,
    [
      chapterId,
      candidates.map(candidate => candidate.stemHash),
      candidates.map(candidate => candidate.rewordingHash),
    ],
  );
}

/** Serialises the additions to a chapter's pool. It does not block serving. */
export async function lockChapterPool(client: PoolClient, chapterId: string) {
  await executeStatement(
    client,
    'SELECT FROM chapters WHERE id = $1 FOR NO KEY UPDATE',
    [chapterId],
  );
}

export async function insertBatchItems(
  client: PoolClient,
  batch: GenerationBatch,
  items: Item[],
): Promise<void> {
  await executeStatement(
    client,
    `WITH inserted AS (
       INSERT INTO questions (chapter_id, olympiad_id, difficulty, format, stem, options,
         correct_index, solution, common_mistakes, hash, stem_hash, rewording_hash)
       SELECT $2, $3, item.*
       FROM jsonb_to_recordset($4) AS item (difficulty text, format text, stem text, options text[],
         "correctIndex" smallint, solution text, "commonMistakes" text[], hash text,
         "stemHash" text, "rewordingHash" text)
       RETURNING id
     )
     UPDATE generation_batches SET stored_count = stored_count + (SELECT count(*) FROM inserted)
     WHERE id = $1`,
    [
      batch.id,
      batch.chapter.id,
      batch.style.id,
      JSON.stringify(items.map(item => ({ ...item, ...computeHashes(item) }))),
    ],
  );
}

/** A job can run twice, and only the first run to end sets the status. */
export async function finishBatch(
  db: Queryable,
  batchId: string,
  status: 'succeeded' | 'failed',
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE generation_batches SET status = $2, finished_at = $3
     WHERE id = $1 AND status = 'pending'`,
    [batchId, status, now],
  );
}

export async function deleteFinishedBatches(
  db: Queryable,
  finishedBefore: Date,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM generation_batches WHERE finished_at < $1',
    [finishedBefore],
  );
}
