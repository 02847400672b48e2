import { api } from '../../api';
import { getApiError, isDeviceDateError } from '../../api/errors';
import type { AppThunk } from '../rootReducer';
import { selectChildren, selectToday } from '../selectors';
import { isTooOldToRedate } from './requestAge';
import { isRefusal } from './retryPolicy';
import { sendRequest } from './sendRequest';
import {
  entryRefused,
  entrySynced,
  requestReplaced,
  type SyncEntry,
} from './syncQueueSlice';
import { queueRequest } from './syncThunks';

/** `split`: the entry was replaced by entries that have not been tried yet. */
type SendResult = 'synced' | 'split' | 'refused' | 'wrongDate' | 'failed';

/** Moves the attempt that `error` names out of a submission, so that the other attempts count. Returns false if it names none. */
function splitInvalidAttempt(
  { id: entryId, childId, orderingKey, request }: SyncEntry,
  error: unknown,
): AppThunk<boolean> {
  return dispatch => {
    if (request.endpoint !== 'submitSession') {
      return false;
    }
    const { id, submission } = request.args;
    const index = getApiError(error)?.field?.match(/^attempts\.(\d+)\./)?.[1];
    const invalidAttempt = submission.attempts[Number(index)];
    if (!invalidAttempt) {
      return false;
    }
    const attempts = submission.attempts.filter(
      attempt => attempt !== invalidAttempt,
    );
    dispatch(
      requestReplaced({
        entryId,
        request: {
          ...request,
          args: { id, submission: { ...submission, attempts } },
        },
      }),
    );
    const args = { id, attemptBatch: { attempts: [invalidAttempt] } };
    dispatch(
      queueRequest(childId, { endpoint: 'recordAttempts', args }, orderingKey),
    );
    return true;
  };
}

/** Sends one entry, and records the outcome in the queue. */
export function sendEntry(entry: SyncEntry): AppThunk<Promise<SendResult>> {
  return async (dispatch, getState) => {
    const { error } = await dispatch(sendRequest(entry.request));
    if (error === undefined) {
      dispatch(entrySynced({ entryId: entry.id }));
      return 'synced';
    }
    const today = selectToday(getState());
    const child = selectChildren(getState())?.find(
      ({ id }) => id === entry.childId,
    );
    if (
      isDeviceDateError(error) &&
      !isTooOldToRedate(entry.request, child, today)
    ) {
      return 'wrongDate';
    }
    if (!isRefusal(error)) {
      return 'failed';
    }
    if (dispatch(splitInvalidAttempt(entry, error))) {
      return 'split';
    }
    if (entry.refusal?.lastDate !== today) {
      dispatch(entryRefused({ entryId: entry.id, date: today }));
    }
    if (entry.status !== 'refused') {
      // The child may have been deleted on another phone, which the list then shows.
      dispatch(api.util.invalidateTags(['Children']));
    }
    return 'refused';
  };
}
