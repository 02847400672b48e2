import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { addTime } from '../../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../db/query.js';
import type { Item } from '../item.js';
import { QUESTION_COLUMNS, saveItems, toStoredItem } from '../queries.js';
import type { Question } from '../schemas.js';
import type { BatchContext } from './batch-plan.js';
import type { Shortfall } from './scheduling.js';

const RECENT_STEM_COUNT = 25;

/** The model is failing when this many batches in a row, all recent, got no reply. */
const OUTAGE = { batchCount: 3, windowMinutes: 5 };

export interface BatchProgress {
  id: string;
  status: 'pending' | 'succeeded' | 'failed';
  storedCount: number;
  waitingSince: Date;
}

export interface GenerationBatch extends BatchContext {
  id: string;
  targetCount: number;
  /** Of this chapter, style and difficulty, disabled ones included. */
  generatedCount: number;
}

const PROGRESS_COLUMNS =
  'id, status, stored_count AS "storedCount", waiting_since AS "waitingSince"';

export function findPendingBatchProgress(
  db: Queryable,
  { chapterId, olympiadId, difficulty }: Omit<Shortfall, 'targetCount'>,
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
          AND difficulty = batch.difficulty AND source = 'model'
          AND olympiad_id = batch.olympiad_id) AS "generatedCount",
       json_build_object('id', chapters.id, 'subject', chapters.subject, 'classLevel', class_level,
         'title', title, 'skillFocus', skill_focus, 'topics', topics, 'summary', notes_summary,
         'hasPassageSets', EXISTS (SELECT FROM questions
           WHERE chapter_id = chapters.id AND source = 'seed' AND passage IS NOT NULL)) AS chapter,
       json_build_object('id', olympiads.id, 'shortName', name, 'styleProfile', style_profile) AS style
     FROM generation_batches batch
     JOIN chapters ON chapters.id = chapter_id
     JOIN olympiads ON olympiads.id = olympiad_id
     WHERE batch.id = $1 AND status = 'pending'`,
    [batchId],
  );
}

/** Prefers the questions that the batch's children have seen: its difficulty, its style and seeds. */
export async function listRecentStems(
  db: Queryable,
  { chapter, style, difficulty }: BatchContext,
): Promise<string[]> {
  const rows = await queryRows<{ stem: string }>(
    db,
    `SELECT stem FROM questions
     WHERE chapter_id = $1 AND (source = 'seed' OR (source = 'model' AND olympiad_id = $2))
     ORDER BY difficulty = $3 DESC, sequence_number DESC LIMIT $4`,
    [chapter.id, style.id, difficulty, RECENT_STEM_COUNT],
  );
  return rows.map(row => row.stem);
}

/** Includes disabled questions, so that a reported one cannot come back. */
export async function listPooledItems(
  db: Queryable,
  chapterId: string,
): Promise<Item[]> {
  const questions = await queryRows<Question>(
    db,
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE chapter_id = $1 AND (source = 'seed' OR source = 'model')`,
    [chapterId],
  );
  return questions.map(toStoredItem);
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
  now: Date,
): Promise<void> {
  await saveItems(
    client,
    items.map(item => ({
      ...item,
      id: randomUUID(),
      chapterId: batch.chapter.id,
      olympiadId: batch.style.id,
    })),
  );
  await executeStatement(
    client,
    'UPDATE generation_batches SET stored_count = stored_count + $2, waiting_since = $3 WHERE id = $1',
    [batch.id, items.length, now],
  );
}

/** A batch is `unanswered` if it failed because the model did not reply. */
export type BatchOutcome = 'succeeded' | 'failed' | 'unanswered';

/** A job can run twice, and only the first run to end sets the status. */
export async function finishBatch(
  db: Queryable,
  batchId: string,
  outcome: BatchOutcome,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE generation_batches SET status = $2, is_unanswered = $3, finished_at = $4
     WHERE id = $1 AND status = 'pending'`,
    [
      batchId,
      outcome === 'succeeded' ? 'succeeded' : 'failed',
      outcome === 'unanswered',
      now,
    ],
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

export async function isModelFailing(
  db: Queryable,
  now: Date,
): Promise<boolean> {
  const batches = await queryRows<{ isUnanswered: boolean }>(
    db,
    `SELECT is_unanswered AS "isUnanswered" FROM generation_batches
     WHERE finished_at > $1 ORDER BY finished_at DESC LIMIT $2`,
    [addTime(now, -OUTAGE.windowMinutes, 'minute'), OUTAGE.batchCount],
  );
  return (
    batches.filter(batch => batch.isUnanswered).length === OUTAGE.batchCount
  );
}
