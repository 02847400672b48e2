import { setTimeout as sleep } from 'node:timers/promises';
import type { PoolClient } from 'pg';
import { getOwnedChild, lockSessionChild } from '../children/access.js';
import { listStyleOlympiadIds } from '../children/exam-rules.js';
import { addTime } from '../dates.js';
import { withTransaction } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError, createFieldError } from '../http/errors.js';
import {
  findPendingBatchProgress,
  getBatchProgress,
  isModelFailing,
  type BatchProgress,
} from '../questions/generation/queries.js';
import {
  hasReachedGenerationLimit,
  MAX_DAILY_QUESTION_COUNT,
} from '../questions/generation/scheduling.js';
import { createServingContext } from '../serving/context.js';
import { enqueueGeneration } from '../serving/service.js';
import { countPendingSlots } from '../serving/slots.js';
import { assignQuestions } from './assignment.js';
import { getOwnedSession, listSlots } from './queries.js';
import type { GenerationRequest } from './schemas.js';

const MAX_WAIT_MS = 10_000;
const POLL_INTERVAL_MS = 200;
/** A batch that stores nothing for this long is reported as failed. It keeps running. */
const STALL_TIMEOUT_SEC = 25;

type Delivery =
  | { status: 'delivered' | 'failed' | 'limit_reached' }
  /** `batch` is undefined if it ended between two statements. */
  | { status: 'waiting'; batch: BatchProgress | undefined };

function createGenerationError(request: GenerationRequest): ApiError {
  return new ApiError(
    'generation_failed',
    `No new ${request.difficulty} question of ${request.chapterId} could be generated`,
  );
}

/** Fills every slot that it can. Unless `hasFailed`, it joins or starts a batch for the rest. */
async function attemptDelivery(
  dependencies: AppDependencies,
  client: PoolClient,
  accountId: string,
  request: GenerationRequest,
  { initialCount, hasFailed }: { initialCount: number; hasFailed: boolean },
): Promise<Delivery> {
  await lockSessionChild(client, accountId, request.sessionId);
  const session = await getOwnedSession(client, accountId, request.sessionId);
  if (session.submittedAt) {
    return { status: 'delivered' };
  }
  const child = await getOwnedChild(client, accountId, session.childId);
  const context = await createServingContext(dependencies, client, {
    ...session,
    accountId,
    olympiadIds: session.styleOlympiadId
      ? [session.styleOlympiadId]
      : listStyleOlympiadIds(child, session.createdAt),
  });
  const slots = await assignQuestions(
    context,
    session,
    await listSlots(client, session.id),
    { isNew: false },
  );
  if (!hasFailed) {
    await enqueueGeneration(context, slots, { includesNextPractice: false });
  }
  const pendingCount = countPendingSlots(slots, request);
  if (pendingCount === 0 || pendingCount < initialCount) {
    return { status: 'delivered' };
  }

  const style = context.styles.find(
    ({ chapterId }) => chapterId === request.chapterId,
  );
  if (
    hasFailed ||
    !style ||
    style.isNonVerbal ||
    (await isModelFailing(client, context.now))
  ) {
    return { status: 'failed' };
  }
  const batch = await findPendingBatchProgress(client, {
    ...request,
    olympiadId: style.olympiadId,
  });
  return !batch && (await hasReachedGenerationLimit(client, context))
    ? { status: 'limit_reached' }
    : { status: 'waiting', batch };
}

/** Polls, holding no connection, until `batch` stores questions, ends or stalls, or until `deadline`. */
async function waitForProgress(
  { pool, clock }: AppDependencies,
  batch: BatchProgress,
  deadline: number,
): Promise<'progressed' | 'failed' | 'pending'> {
  const stallTime = addTime(batch.waitingSince, STALL_TIMEOUT_SEC, 'second');
  // A retry of a stalled batch waits in full, so that a slow model can still deliver.
  const isRetry = clock.now() >= stallTime;
  while (performance.now() + POLL_INTERVAL_MS < deadline) {
    await sleep(POLL_INTERVAL_MS);
    const { status, storedCount } = await getBatchProgress(pool, batch.id);
    if (storedCount > batch.storedCount || status === 'succeeded') {
      return 'progressed';
    }
    if (status === 'failed' || (!isRetry && clock.now() >= stallTime)) {
      return 'failed';
    }
  }
  return isRetry ? 'failed' : 'pending';
}

/**
 * Fills pending slots of a session, and waits a bounded time until the requested batch gains
 * a question. It also resolves when that time is up, with the slots still pending.
 * @throws ApiError `generation_failed` or `generation_limit_reached` if no unseen
 * question is available and none is expected.
 */
export async function deliverPendingBatch(
  dependencies: AppDependencies,
  accountId: string,
  request: GenerationRequest,
): Promise<void> {
  const { pool } = dependencies;
  const deadline = performance.now() + MAX_WAIT_MS;
  const session = await getOwnedSession(pool, accountId, request.sessionId);
  if (!session.chapterIds.includes(request.chapterId)) {
    throw createFieldError('chapterId', 'is not a chapter of the session');
  }
  const slots = await listSlots(pool, session.id);
  const initialCount = countPendingSlots(slots, request);

  let hasFailed = false;
  do {
    const delivery = await withTransaction(pool, client =>
      attemptDelivery(dependencies, client, accountId, request, {
        initialCount,
        hasFailed,
      }),
    );
    if (delivery.status === 'delivered') {
      return;
    }
    if (delivery.status === 'limit_reached') {
      throw new ApiError(
        'generation_limit_reached',
        `The account has caused ${MAX_DAILY_QUESTION_COUNT} new questions in 24 hours`,
      );
    }
    if (delivery.status !== 'waiting') {
      throw createGenerationError(request);
    }
    if (delivery.batch) {
      const outcome = await waitForProgress(
        dependencies,
        delivery.batch,
        deadline,
      );
      hasFailed = outcome === 'failed';
    }
    // After a failure, one more pass takes what the pool has gained from other batches.
  } while (hasFailed || performance.now() + POLL_INTERVAL_MS < deadline);
}
