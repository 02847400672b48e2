import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { listRequestAttempts, type SyncEntry } from './syncQueueSlice';

/** The signed-in account's entries that the server has not accepted, oldest first. */
export const selectUnsyncedEntries = createSelector(
  [
    (state: RootState) => state.syncQueue,
    (state: RootState) => state.account.parent?.id,
  ],
  (entries, signedInAccountId) =>
    entries.filter(
      ({ accountId, status }) =>
        accountId === signedInAccountId && status !== 'synced',
    ),
);

export function selectChildEntries(
  state: RootState,
  childId: string,
): SyncEntry[] {
  return state.syncQueue.filter(entry => entry.childId === childId);
}

function countAnswers(entries: SyncEntry[]): number {
  return entries
    .flatMap(({ request }) => listRequestAttempts(request))
    .filter(({ chosenIndex }) => chosenIndex !== null).length;
}

export function selectUnsyncedAnswerCount(state: RootState): number {
  return countAnswers(selectUnsyncedEntries(state));
}

export function selectPendingAnswerCount(state: RootState): number {
  return countAnswers(
    selectUnsyncedEntries(state).filter(({ status }) => status === 'pending'),
  );
}

export function selectRefusedEntries(state: RootState): SyncEntry[] {
  return selectUnsyncedEntries(state).filter(
    ({ status }) => status === 'refused',
  );
}

export function selectRefusedAnswerCount(state: RootState): number {
  return countAnswers(selectRefusedEntries(state));
}

export function selectHasUnacknowledgedRefusal(state: RootState): boolean {
  const entries = selectRefusedEntries(state).filter(
    ({ refusal }) => !refusal?.isAcknowledged,
  );
  return countAnswers(entries) > 0;
}
