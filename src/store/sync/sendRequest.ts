import { api } from '../../api';
import { UNTRACKED } from '../../api/baseApi';
import type { AppThunk } from '../rootReducer';
import type { SyncRequest } from './syncQueueSlice';

/** Sends one queued request, and resolves to its error if it failed. */
export function sendRequest(
  request: SyncRequest,
): AppThunk<Promise<{ error?: unknown }>> {
  return dispatch => {
    switch (request.endpoint) {
      case 'createSession':
        return dispatch(
          api.endpoints.createSession.initiate(request.args, UNTRACKED),
        );
      case 'recordAttempts':
        return dispatch(
          api.endpoints.recordAttempts.initiate(request.args, UNTRACKED),
        );
      case 'submitSession':
        return dispatch(
          api.endpoints.submitSession.initiate(request.args, UNTRACKED),
        );
      case 'markNotesRead':
        return dispatch(
          api.endpoints.markNotesRead.initiate(request.args, UNTRACKED),
        );
      case 'recordActivity':
        return dispatch(
          api.endpoints.recordActivity.initiate(request.args, UNTRACKED),
        );
      case 'reportContent':
        return dispatch(
          api.endpoints.reportContent.initiate(request.args, UNTRACKED),
        );
    }
  };
}
