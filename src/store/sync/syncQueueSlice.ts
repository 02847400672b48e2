import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rules } from '../../catalog/rules';
import { HOUR_MS } from '../../utils/dates';
import type {
  CreateSessionApiArg,
  MarkNotesReadApiArg,
  RecordActivityApiArg,
  RecordAttemptsApiArg,
  ReportContentApiArg,
  SubmitSessionApiArg,
} from '../../api';
import { childRemoved } from '../account/accountEvents';
import { redateRequest } from './redateRequest';

/** How long the entries of a signed-out account are kept. */
const RETENTION_MS = rules.unsyncedRetentionDays * 24 * HOUR_MS;

/** An idempotent write of learning data. */
export type SyncRequest =
  | { endpoint: 'createSession'; args: CreateSessionApiArg }
  | { endpoint: 'recordAttempts'; args: RecordAttemptsApiArg }
  | { endpoint: 'submitSession'; args: SubmitSessionApiArg }
  | { endpoint: 'markNotesRead'; args: MarkNotesReadApiArg }
  | { endpoint: 'recordActivity'; args: RecordActivityApiArg }
  | { endpoint: 'reportContent'; args: ReportContentApiArg };

export type SyncEntry = {
  id: string;
  accountId: string;
  childId: string;
  /** Entries with the same key are sent in order; other keys do not wait for them. */
  orderingKey: string;
  /** Epoch milliseconds at which the entry was queued or, if later, its account signed out. */
  retainedSince: number;
  request: SyncRequest;
};

const initialState: SyncEntry[] = [];

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    entryQueued: (entries, { payload }: PayloadAction<SyncEntry>) => [
      ...entries,
      payload,
    ],
    entryRemoved: (entries, { payload }: PayloadAction<{ entryId: string }>) =>
      entries.filter(({ id }) => id !== payload.entryId),
    /** Replaces dates from a wrong clock, so that the entry succeeds once the clock is corrected. */
    entryRedated: (
      entries,
      { payload }: PayloadAction<{ entryId: string; now: number }>,
    ) =>
      entries.map(entry =>
        entry.id === payload.entryId
          ? { ...entry, request: redateRequest(entry.request, payload.now) }
          : entry,
      ),
    accountEntriesDropped: (
      entries,
      { payload }: PayloadAction<{ accountId: string }>,
    ) => entries.filter(({ accountId }) => accountId !== payload.accountId),
    retentionRestarted: (
      entries,
      { payload }: PayloadAction<{ accountId: string; now: number }>,
    ) =>
      entries.map(entry =>
        entry.accountId === payload.accountId
          ? { ...entry, retainedSince: payload.now }
          : entry,
      ),
    expiredEntriesDropped: (
      entries,
      {
        payload,
      }: PayloadAction<{ now: number; signedInAccountId: string | undefined }>,
    ) =>
      entries.filter(
        ({ accountId, retainedSince }) =>
          accountId === payload.signedInAccountId ||
          payload.now - retainedSince < RETENTION_MS,
      ),
  },
  extraReducers: builder =>
    builder.addCase(childRemoved, (entries, { payload }) =>
      entries.filter(({ childId }) => childId !== payload.childId),
    ),
});

export const {
  entryQueued,
  entryRemoved,
  entryRedated,
  accountEntriesDropped,
  retentionRestarted,
  expiredEntriesDropped,
} = syncQueueSlice.actions;
