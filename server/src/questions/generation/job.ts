import { z } from 'zod';
import { withTransaction } from '../../db/query.js';
import type { WorkerDependencies } from '../../dependencies.js';
import { ModelError, withAbortSignal } from '../../llm/language-model.js';
import { rules } from '../../rules.js';
import { removeDuplicates } from '../duplicates.js';
import type { Item } from '../item.js';
import { generateItems } from './pipeline.js';
import {
  findPendingBatch,
  finishBatch,
  insertBatchItems,
  listPooledItems,
  listRecentStems,
  lockChapterPool,
  type BatchOutcome,
  type GenerationBatch,
} from './queries.js';

export const MAX_TRY_COUNT = 3;

const payloadSchema = z.object({ batchId: z.string() });

/** Checks for duplicates again: another batch may have stored one during verification. */
function storeItems(
  { pool, clock }: WorkerDependencies,
  batch: GenerationBatch,
  items: Item[],
) {
  return withTransaction(pool, async client => {
    await lockChapterPool(client, batch.chapter.id);
    const pooledItems = await listPooledItems(client, batch.chapter.id);
    const newItems = removeDuplicates(items, pooledItems);
    if (newItems.length > 0) {
      await insertBatchItems(client, batch, newItems, clock.now());
    }
    return newItems.length;
  });
}

/** Returns the number of questions that it stored. */
async function generateAndStoreItems(
  dependencies: WorkerDependencies,
  batch: GenerationBatch,
  count: number,
  topicOffset: number,
): Promise<number> {
  const { pool, languageModel, logger } = dependencies;
  const { items, dropReasons } = await generateItems(languageModel, batch, {
    count,
    topicOffset,
    recentStems: await listRecentStems(pool, batch),
    pooledItems: await listPooledItems(pool, batch.chapter.id),
    random: Math.random,
  });
  const storedCount = await storeItems(dependencies, batch, items);
  logger.info({ count, storedCount, dropReasons }, 'questions generated');
  return storedCount;
}

/**
 * Asks again while dropped items leave the demand unmet. Every try asks for a whole batch,
 * since it costs two calls whatever its size. The demand may be met before the job starts.
 */
async function fillBatch(
  dependencies: WorkerDependencies,
  batch: GenerationBatch,
): Promise<BatchOutcome> {
  const { batchSize } = rules.session;
  const requiredCount = Math.min(
    batchSize,
    batch.targetCount - batch.generatedCount,
  );
  let storedCount = 0;
  let count = batchSize;
  for (let tryIndex = 0; tryIndex < MAX_TRY_COUNT; tryIndex++) {
    if (storedCount >= requiredCount) {
      break;
    }
    const topicOffset = batch.generatedCount + tryIndex * batchSize;
    try {
      storedCount += await generateAndStoreItems(
        dependencies,
        batch,
        count,
        topicOffset,
      );
    } catch (error) {
      if (!(error instanceof ModelError)) {
        throw error;
      }
      dependencies.logger[error.logLevel](
        { err: error, kind: error.kind },
        'question generation failed',
      );
      // The client has already retried whatever a repeat of the request could fix.
      if (!error.isCausedByReply) {
        return 'unanswered';
      }
      if (error.kind === 'truncated') {
        count = Math.ceil(count / 2);
      }
    }
  }
  return storedCount >= requiredCount ? 'succeeded' : 'failed';
}

/** The `generate_questions` task. It always ends the batch, because children poll for that. */
export async function runGenerationJob(
  { pool, clock, logger, languageModel }: WorkerDependencies,
  payload: unknown,
  signal: AbortSignal,
): Promise<void> {
  const batch = await findPendingBatch(
    pool,
    payloadSchema.parse(payload).batchId,
  );
  if (!batch) {
    return;
  }
  const dependencies = {
    pool,
    clock,
    languageModel: withAbortSignal(languageModel, signal),
    logger: logger.child({
      chapterId: batch.chapter.id,
      olympiadId: batch.style.id,
      difficulty: batch.difficulty,
    }),
  };
  let outcome: BatchOutcome = 'failed';
  try {
    outcome = await fillBatch(dependencies, batch);
  } finally {
    await finishBatch(pool, batch.id, outcome, clock.now());
  }
}
