import { v4 as createUuid } from 'uuid';

import { SECOND_MS, sleep, toIsoInstant } from '../../utils/dates';
import { getApiError } from '../../api/errors';
import { api, type PendingBatch } from '../../api';
import { UNTRACKED } from '../../api/baseApi';
import { deliveryChanged } from './playerSlice';
import type { AppThunk } from '../rootReducer';
import { isSessionOpen } from './localSession';
import { selectIsAwaitingSources, selectSession } from './sessionSelectors';
import { questionsDelivered } from './sessionsSlice';

/** The delay before the next request, after a response without a new question. */
const BATCH_POLL_INTERVAL_MS = SECOND_MS;

function getBatchKey({ chapterId, difficulty }: PendingBatch): string {
  return `${chapterId}/${difficulty}`;
}

function createRemoteSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const request = selectSession(getState(), sessionId)?.unsentRequest;
    if (request && !selectIsAwaitingSources(getState(), sessionId)) {
      // `startedAt` is read from the clock again, so that a retry succeeds after a wrong clock has been corrected.
      const newSession = { ...request, startedAt: toIsoInstant(clock.now()) };
      const delivered = await dispatch(
        api.endpoints.createSession.initiate({ newSession }, UNTRACKED),
      ).unwrap();
      dispatch(questionsDelivered({ sessionId, delivered }));
    }
  };
}

/** Resolves to the request's error, if it failed. */
function fetchBatch(
  sessionId: string,
  batch: PendingBatch,
): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const countQuestions = () =>
      selectSession(getState(), sessionId)?.questions.length;
    const initialCount = countQuestions();
    const { data, error } = await dispatch(
      api.endpoints.generateQuestions.initiate(
        { generationRequest: { sessionId, ...batch } },
        UNTRACKED,
      ),
    );
    if (data) {
      dispatch(questionsDelivered({ sessionId, delivered: data }));
      if (countQuestions() === initialCount) {
        await sleep(BATCH_POLL_INTERVAL_MS);
      }
    }
    return error;
  };
}

/**
 * Requests batches until none is pending. Each request makes the server load all of them, and
 * returns when the one that it names has gained a question. A batch that fails does not stop the others.
 */
function fetchPendingBatches(
  sessionId: string,
  isCurrentRun: () => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const errorByBatchKey = new Map<string, unknown>();

    function listPendingBatches(): PendingBatch[] {
      const session = selectSession(getState(), sessionId);
      return session && isSessionOpen(session) && isCurrentRun()
        ? session.pendingBatches
        : [];
    }

    const findNextBatch = () =>
      listPendingBatches().find(
        batch => !errorByBatchKey.has(getBatchKey(batch)),
      );

    for (let batch = findNextBatch(); batch; batch = findNextBatch()) {
      const error = await dispatch(fetchBatch(sessionId, batch));
      if (getApiError(error)) {
        errorByBatchKey.set(getBatchKey(batch), error);
      } else if (error !== undefined) {
        throw error;
      }
    }

    const [failedBatch] = listPendingBatches();
    if (failedBatch) {
      throw errorByBatchKey.get(getBatchKey(failedBatch));
    }
  };
}

/** Fetches the session's undelivered questions. A repeated call supersedes the previous one. */
export function fetchSessionQuestions(
  sessionId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const runId = createUuid();
    function isCurrentRun() {
      const delivery = getState().player.deliveryBySessionId[sessionId];
      return delivery?.status === 'loading' && delivery.runId === runId;
    }

    dispatch(
      deliveryChanged({ sessionId, delivery: { status: 'loading', runId } }),
    );
    const delivery = await dispatch(createRemoteSession(sessionId))
      .then(() => dispatch(fetchPendingBatches(sessionId, isCurrentRun)))
      .then(
        () => null,
        (error: unknown) => ({ status: 'failed' as const, error }),
      );
    if (isCurrentRun()) {
      dispatch(deliveryChanged({ sessionId, delivery }));
    }
  };
}
