import { api } from '../../api';
import type { AppThunk } from '../rootReducer';
import type { SyncRequest } from './syncQueueSlice';

/** Sends one queued request, and resolves to its error if it failed. */
export function sendRequest(
  request: SyncRequest,
): AppThunk<Promise<{ error?: unknown }>> {
  const options = { track: false };
  return dispatch => {
    switch (request.endpoint) {
      case 'createSession':
        return dispatch(
          api.endpoints.createSession.initiate(request.args, options),
        );
      case 'recordAttempts':
        return dispatch(
          api.endpoints.recordAttempts.initiate(request.args, options),
        );
      case 'submitSession':
        return dispatch(
          api.endpoints.submitSession.initiate(request.args, options),
        );
      case 'markNotesRead':
        return dispatch(
          api.endpoints.markNotesRead.initiate(request.args, options),
        );
      case 'recordActivity':
        return dispatch(
          api.endpoints.recordActivity.initiate(request.args, options),
        );
      case 'reportContent':
        return dispatch(
          api.endpoints.reportContent.initiate(request.args, options),
        );
    }
  };
}
