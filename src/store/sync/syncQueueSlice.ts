import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rules } from '../../catalog/rules';
import { HOUR_MS, type LocalDate } from '../../utils/dates';
import type {
  Attempt,
  CreateSessionApiArg,
  MarkNotesReadApiArg,
  RecordActivityApiArg,
  RecordAttemptsApiArg,
  ReportContentApiArg,
  SubmitSessionApiArg,
} from '../../api';
import { childRemoved } from '../account/accountEvents';
import { snapshotReceived } from '../progress/snapshotsSlice';
import { redateRequest } from './redateRequest';

/** How long a signed-out account's entries are kept. */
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
  /** The entry's position in the queue. */
  sequence: number;
  /** A refused entry is still retried. A synced one stays until a snapshot includes its effect. */
  status: 'pending' | 'refused' | 'synced';
  request: SyncRequest;
  /** Set at the first refusal. The dates are those of the first and the latest refusal. */
  refusal?: {
    firstDate: LocalDate;
    lastDate: LocalDate;
    isAcknowledged: boolean;
  };
};

function updateEntry(
  entries: SyncEntry[],
  entryId: string,
  update: (entry: SyncEntry) => void,
) {
  const entry = entries.find(({ id }) => id === entryId);
  if (entry) {
    update(entry);
  }
}

type EntryAction<Fields = object> = PayloadAction<{ entryId: string } & Fields>;

const initialState: SyncEntry[] = [];

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    entryQueued(
      entries,
      { payload }: PayloadAction<Omit<SyncEntry, 'sequence' | 'status'>>,
    ) {
      const sequence = (entries.at(-1)?.sequence ?? 0) + 1;
      entries.push({ ...payload, sequence, status: 'pending' });
    },
    entrySynced: (entries, { payload }: EntryAction) =>
      updateEntry(entries, payload.entryId, entry => {
        entry.status = 'synced';
      }),
    entryRefused: (entries, { payload }: EntryAction<{ date: LocalDate }>) =>
      updateEntry(entries, payload.entryId, entry => {
        entry.status = 'refused';
        entry.refusal = {
          firstDate: entry.refusal?.firstDate ?? payload.date,
          lastDate: payload.date,
          isAcknowledged: entry.refusal?.isAcknowledged ?? false,
        };
      }),
    refusalsAcknowledged(
      entries,
      { payload }: PayloadAction<{ entryIds: string[] }>,
    ) {
      for (const { id, refusal } of entries) {
        if (refusal && payload.entryIds.includes(id)) {
          refusal.isAcknowledged = true;
        }
      }
    },
    requestReplaced: (
      entries,
      { payload }: EntryAction<{ request: SyncRequest }>,
    ) =>
      updateEntry(entries, payload.entryId, entry => {
        entry.request = payload.request;
      }),
    /** Replaces dates from a wrong clock, so that the entry succeeds once the clock is corrected. */
    entryRedated: (entries, { payload }: EntryAction<{ now: number }>) =>
      updateEntry(entries, payload.entryId, entry => {
        entry.request = redateRequest(entry.request, payload.now);
      }),
    accountEntriesDropped: (
      entries,
      { payload }: PayloadAction<{ accountId: string }>,
    ) => entries.filter(({ accountId }) => accountId !== payload.accountId),
    /** Runs at sign-out, which erases the snapshots that synced entries were waiting for. */
    retentionRestarted: (
      entries,
      { payload }: PayloadAction<{ accountId: string; now: number }>,
    ) =>
      entries
        .filter(({ status }) => status !== 'synced')
        .map(entry =>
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
    builder
      .addCase(childRemoved, (entries, { payload }) =>
        entries.filter(({ childId }) => childId !== payload.childId),
      )
      .addCase(snapshotReceived, (entries, { payload }) =>
        entries.filter(
          ({ childId, status }) =>
            childId !== payload.childId || status !== 'synced',
        ),
      ),
});

export const {
  entryQueued,
  entrySynced,
  entryRefused,
  refusalsAcknowledged,
  requestReplaced,
  entryRedated,
  accountEntriesDropped,
  retentionRestarted,
  expiredEntriesDropped,
} = syncQueueSlice.actions;

export function listRequestAttempts(request: SyncRequest): Attempt[] {
  switch (request.endpoint) {
    case 'recordAttempts':
      return request.args.attemptBatch.attempts;
    case 'submitSession':
      return request.args.submission.attempts;
    default:
      return [];
  }
}
