import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { lockSessionChild } from '../children/access.js';
import { withTransaction } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../http/errors.js';
import {
  findPendingBatchProgress,
  getBatchProgress,
  type BatchProgress,
} from './generation/queries.js';
import {
  enqueueBatches,
  hasReachedGenerationLimit,
  MAX_DAILY_QUESTION_COUNT,
} from './generation/scheduling.js';
import { listShortfalls } from './queries.js';
import {
  fillSlots,
  isInGroup,
  listDemands,
  listPendingSlots,
  loadLockedSession,
  type LockedSession,
  type SlotGroup,
} from './serving.js';

const MAX_WAIT_MS = 10_000;
const POLL_INTERVAL_MS = 200;

export interface GenerationRequest extends SlotGroup {
  sessionId: string;
  count: number;
}

/** What a request waits for: until at most `remainingCount` slots of `group` are pending. */
interface DeliveryTarget {
  group: SlotGroup;
  initialCount: number;
  remainingCount: number;
}

type DeliveryResult =
  | { status: 'delivered' | 'limit_reached' | 'retry' }
  | { status: 'waiting'; batch: BatchProgress };

/** @throws ApiError `not_found` unless the account owns the session. */
async function lockOwnedSession(
  client: PoolClient,
  accountId: string,
  sessionId: string,
  now: Date,
): Promise<LockedSession> {
  await lockSessionChild(client, accountId, sessionId);
  const session = await loadLockedSession(client, { sessionId, now });
  if (session.accountId !== accountId) {
    throw createNotFoundError('Session', sessionId);
  }
  return session;
}

function getDeliveryTarget(
  session: LockedSession,
  request: GenerationRequest,
): DeliveryTarget {
  if (!session.slots.some(slot => slot.chapterId === request.chapterId)) {
    throw createFieldError('chapterId', 'is not a chapter of the session');
  }
  const initialCount = listPendingSlots(session.slots, request).length;
  const remainingCount = Math.max(0, initialCount - request.count);
  return { group: request, initialCount, remainingCount };
}

/** Takes what the pool has, and joins or starts a batch if that is not enough. */
async function attemptDelivery(
  lockedSession: LockedSession,
  { group, remainingCount }: DeliveryTarget,
): Promise<DeliveryResult> {
  if (lockedSession.isSubmitted) {
    return { status: 'delivered' };
  }
  const session = await fillSlots(lockedSession, { source: 'own_style' });
  const pendingCount = listPendingSlots(session.slots, group).length;
  if (pendingCount <= remainingCount) {
    return { status: 'delivered' };
  }

  const { client, childId, styles } = session;
  const [shortfall] = await listShortfalls(
    client,
    childId,
    listDemands(styles, other => (isInGroup(other, group) ? pendingCount : 0)),
  );
  // A batch can store its questions, or end, between two of these statements.
  if (!shortfall) {
    return { status: 'retry' };
  }
  await enqueueBatches(client, session, [{ ...shortfall, isAwaited: true }]);
  const batch = await findPendingBatchProgress(client, shortfall);
  if (batch) {
    return { status: 'waiting', batch };
  }
  const isLimited = await hasReachedGenerationLimit(client, session);
  return { status: isLimited ? 'limit_reached' : 'retry' };
}

/** Returns false if the session still needs questions and the request has gained none. */
async function fillFromAnyStyle(
  lockedSession: LockedSession,
  { group, initialCount }: DeliveryTarget,
): Promise<boolean> {
  if (lockedSession.isSubmitted) {
    return true;
  }
  const session = await fillSlots(
    await fillSlots(lockedSession, { source: 'own_style' }),
    { source: 'any_style', group },
  );
  return listPendingSlots(session.slots, group).length < initialCount;
}

/** Polls, holding no connection, until the batch stores questions or ends, or until `deadline`. */
async function waitForProgress(
  pool: Pool,
  batch: BatchProgress,
  deadline: number,
): Promise<BatchProgress> {
  let progress = batch;
  while (
    progress.status === 'pending' &&
    progress.storedCount === batch.storedCount &&
    performance.now() + POLL_INTERVAL_MS < deadline
  ) {
    await sleep(POLL_INTERVAL_MS);
    progress = await getBatchProgress(pool, batch.id);
  }
  return progress;
}

/**
 * Fills pending slots of a session, waiting a bounded time for generation. It also
 * resolves when that time is up, with the slots still pending and the batch running.
 * @throws ApiError `generation_failed` or `generation_limit_reached` if no unseen
 * question of any style can be had.
 */
export async function deliverPendingBatch(
  { pool, clock }: WorkerDependencies,
  accountId: string,
  request: GenerationRequest,
): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  const withSession = <Result>(
    callback: (session: LockedSession) => Result | Promise<Result>,
  ) =>
    withTransaction(pool, async client =>
      callback(
        await lockOwnedSession(
          client,
          accountId,
          request.sessionId,
          clock.now(),
        ),
      ),
    );
  const target = await withSession(session =>
    getDeliveryTarget(session, request),
  );
  const fallBackOrThrow = async (error: ApiError) => {
    if (!(await withSession(session => fillFromAnyStyle(session, target)))) {
      throw error;
    }
  };

  while (performance.now() + POLL_INTERVAL_MS < deadline) {
    const result = await withSession(session =>
      attemptDelivery(session, target),
    );
    if (result.status === 'delivered') {
      return;
    }
    if (result.status === 'limit_reached') {
      return fallBackOrThrow(
        new ApiError(
          'generation_limit_reached',
          `The account has caused ${MAX_DAILY_QUESTION_COUNT} new questions in 24 hours`,
        ),
      );
    }
    if (result.status === 'waiting') {
      const { status } = await waitForProgress(pool, result.batch, deadline);
      if (status === 'failed') {
        return fallBackOrThrow(
          new ApiError(
            'generation_failed',
            `No new ${request.difficulty} question of ${request.chapterId} could be generated`,
          ),
        );
      }
    }
  }
}
