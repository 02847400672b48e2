import { v4 as createUuid } from 'uuid';

import { toIsoInstant } from '../../utils/dates';
import { getApiError } from '../../api/errors';
import { api, type PendingBatch } from '../../api';
import { deliveryChanged } from './playerSlice';
import type { AppThunk } from '../rootReducer';
import { isSessionOpen } from './localSession';
import { selectSession } from './sessionSelectors';
import { questionsDelivered } from './sessionsSlice';

const UNTRACKED = { track: false };

function getBatchKey({ chapterId, difficulty }: PendingBatch): string {
  return `${chapterId}/${difficulty}`;
}

function createRemoteSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const request = selectSession(getState(), sessionId)?.unsentRequest;
    if (request) {
      // Dated anew, so that a retry succeeds after a wrong clock has been corrected.
      const newSession = { ...request, startedAt: toIsoInstant(clock.now()) };
      const delivered = await dispatch(
        api.endpoints.createSession.initiate({ newSession }, UNTRACKED),
      ).unwrap();
      dispatch(questionsDelivered({ sessionId, delivered }));
    }
  };
}

/** Requests batches until none is pending. One that the server cannot fill does not stop the others. */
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
      const generationRequest = { sessionId, ...batch };
      const { data, error } = await dispatch(
        api.endpoints.generateQuestions.initiate(
          { generationRequest },
          UNTRACKED,
        ),
      );
      if (data) {
        dispatch(questionsDelivered({ sessionId, delivered: data }));
      } else if (getApiError(error)) {
        errorByBatchKey.set(getBatchKey(batch), error);
      } else {
        throw error;
      }
    }

    const [failedBatch] = listPendingBatches();
    if (failedBatch) {
      throw errorByBatchKey.get(getBatchKey(failedBatch));
    }
  };
}

/** Fetches whatever the session still lacks. A repeated call takes over from the previous one. */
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
