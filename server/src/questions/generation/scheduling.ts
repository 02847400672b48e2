import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { Difficulty } from '../../catalog/schemas.js';
import { addTime } from '../../dates.js';
import {
  executeStatement,
  queryRow,
  queryRows,
  type Queryable,
} from '../../db/query.js';
import { enqueueJob } from '../../db/job-queue.js';
import { rules } from '../../rules.js';

export const MAX_DAILY_QUESTION_COUNT = 2000;

/** After a failed batch, only a waiting child starts another within this time. */
const REPLENISHMENT_COOLDOWN_MINUTES = 5;

/** Lower runs first. Other jobs have priority 0. */
const PRIORITIES = { awaited: -10, replenishment: 10 };

export interface Shortfall {
  chapterId: string;
  olympiadId: string;
  difficulty: Difficulty;
  /** How many generated questions of this chapter, style and difficulty would meet the demand. */
  targetCount: number;
}

interface Requester {
  accountId: string;
  now: Date;
}

/** Counts the last 24 hours; a batch that is still pending counts in full. */
export async function hasReachedGenerationLimit(
  db: Queryable,
  { accountId, now }: Requester,
): Promise<boolean> {
  const { questionCount } = await queryRow<{ questionCount: number }>(
    db,
    `SELECT coalesce(sum(CASE status WHEN 'pending' THEN $3::integer ELSE stored_count END), 0)
       AS "questionCount"
     FROM generation_batches WHERE account_id = $1 AND created_at > $2`,
    [accountId, addTime(now, -1, 'day'), rules.session.batchSize],
  );
  return questionCount >= MAX_DAILY_QUESTION_COUNT;
}

/**
 * Returns the batches that were created or changed. The unique index on pending
 * batches merges a request into the one in flight, and the fixed order keeps
 * concurrent sessions from deadlocking on it.
 */
function upsertBatches(
  client: PoolClient,
  { accountId, now }: Requester,
  batches: (Shortfall & { id: string; isAwaited: boolean })[],
) {
  return queryRows<{ id: string; isAwaited: boolean }>(
    client,
    `INSERT INTO generation_batches AS pending
       (id, chapter_id, olympiad_id, difficulty, target_count, is_awaited, account_id,
        created_at, waiting_since)
     SELECT batch.*, $2, $3, $3
     FROM jsonb_to_recordset($1) AS batch (id uuid, "chapterId" text, "olympiadId" text,
       difficulty text, "targetCount" integer, "isAwaited" boolean)
     WHERE "isAwaited" OR NOT EXISTS (
       SELECT FROM generation_batches failed
       WHERE status = 'failed' AND finished_at > $4 AND chapter_id = "chapterId"
         AND olympiad_id = "olympiadId" AND failed.difficulty = batch.difficulty
     )
     ORDER BY "chapterId", "olympiadId", batch.difficulty
     ON CONFLICT (chapter_id, olympiad_id, difficulty) WHERE status = 'pending'
     DO UPDATE SET target_count = greatest(pending.target_count, excluded.target_count),
       is_awaited = pending.is_awaited OR excluded.is_awaited,
       waiting_since = CASE WHEN pending.is_awaited THEN pending.waiting_since ELSE $3 END
     WHERE excluded.target_count > pending.target_count OR excluded.is_awaited > pending.is_awaited
     RETURNING id, is_awaited AS "isAwaited"`,
    [
      JSON.stringify(batches),
      accountId,
      now,
      addTime(now, -REPLENISHMENT_COOLDOWN_MINUTES, 'minute'),
    ],
  );
}

/** Has no effect on a job that is already running. */
async function prioritizeJob(client: PoolClient, batchId: string) {
  await executeStatement(
    client,
    `SELECT 1 FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE key = $1), priority => $2)`,
    [batchId, PRIORITIES.awaited],
  );
}

/** Ensures that a batch is pending for each shortfall, unless the account is past its limit. */
export async function enqueueBatches(
  client: PoolClient,
  requester: Requester,
  shortfalls: (Shortfall & { isAwaited: boolean })[],
): Promise<void> {
  if (
    shortfalls.length === 0 ||
    (await hasReachedGenerationLimit(client, requester))
  ) {
    return;
  }
  const proposals = shortfalls.map(batch => ({ ...batch, id: randomUUID() }));
  const batches = await upsertBatches(client, requester, proposals);
  for (const { id, isAwaited } of batches) {
    if (proposals.some(proposal => proposal.id === id)) {
      await enqueueJob(
        client,
        'generate_questions',
        { batchId: id },
        {
          jobKey: id,
          priority: isAwaited ? PRIORITIES.awaited : PRIORITIES.replenishment,
        },
      );
    } else if (isAwaited) {
      await prioritizeJob(client, id);
    }
  }
}
