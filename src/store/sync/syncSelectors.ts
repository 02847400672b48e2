import type { RootState } from '../rootReducer';
import type { SyncEntry, SyncRequest } from './syncQueueSlice';

/** The signed-in account's entries, oldest first. */
export function selectOwnEntries(state: RootState): SyncEntry[] {
  return state.syncQueue.filter(
    ({ accountId }) => accountId === state.account.parent?.id,
  );
}

function countAnswers(request: SyncRequest): number {
  switch (request.endpoint) {
    case 'recordAttempts':
      return request.args.attemptBatch.attempts.length;
    case 'submitSession':
      return request.args.submission.attempts.filter(
        ({ chosenIndex }) => chosenIndex !== null,
      ).length;
    default:
      return 0;
  }
}

export function selectUnsyncedAnswerCount(state: RootState): number {
  return selectOwnEntries(state).reduce(
    (total, { request }) => total + countAnswers(request),
    0,
  );
}
