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

export function selectRefusedAnswerCount(state: RootState): number {
  return countAnswers(
    selectUnsyncedEntries(state).filter(({ status }) => status === 'refused'),
  );
}
