import { getApiError } from '../../utils/errors';
import { api, type PendingBatch } from '../api';
import { deliveryChanged } from '../playerSlice';
import type { AppThunk } from '../rootReducer';
import { isSessionOpen } from './localSession';
import { selectSession } from './sessionSelectors';
import { questionsDelivered } from './sessionsSlice';

const UNTRACKED = { track: false };

function getBatchKey({ chapterId, difficulty }: PendingBatch): string {
  return `${chapterId}/${difficulty}`;
}

function createRemoteSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const newSession = selectSession(getState(), sessionId)?.unsentRequest;
    if (newSession) {
      const delivered = await dispatch(
        api.endpoints.createSession.initiate({ newSession }, UNTRACKED),
      ).unwrap();
      dispatch(questionsDelivered({ sessionId, delivered }));
    }
  };
}

/** Requests batches until none is pending. One that the server cannot fill does not stop the others. */
function fetchPendingBatches(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const errorByBatchKey = new Map<string, unknown>();

    function listPendingBatches(): PendingBatch[] {
      const session = selectSession(getState(), sessionId);
      return session && isSessionOpen(session) ? session.pendingBatches : [];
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

/** Fetches whatever the session still lacks. Safe to repeat: both requests are idempotent. */
export function fetchSessionQuestions(
  sessionId: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(deliveryChanged({ sessionId, delivery: { status: 'loading' } }));
    try {
      await dispatch(createRemoteSession(sessionId));
      await dispatch(fetchPendingBatches(sessionId));
      dispatch(deliveryChanged({ sessionId, delivery: null }));
    } catch (error) {
      dispatch(
        deliveryChanged({ sessionId, delivery: { status: 'failed', error } }),
      );
    }
  };
}
