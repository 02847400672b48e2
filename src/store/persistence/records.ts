import { weakMapMemoize } from '@reduxjs/toolkit';

import { matchesResponseType } from '../../api/responseTypes';
import type { RootState } from '../rootReducer';
import type { LocalSession } from '../sessions/localSession';
import type { SyncEntry } from '../sync/syncQueueSlice';

/** The number is the storage format. A new format needs an entry in `MIGRATIONS`. */
export const RECORD_KEY_PREFIX = 'state:2:';

export const PERSISTED_SLICES = [
  'account',
  'childLocalState',
  'sessions',
  'snapshots',
  'syncQueue',
] as const;

export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;

/** Values by storage key. */
export type Records = Map<string, unknown>;

type RecordKind =
  'child' | 'session' | 'questions' | 'entry' | 'progress' | 'revision';

type SessionQuestions = Pick<LocalSession, 'questions' | 'slots'>;

const ACCOUNT_KEY = `${RECORD_KEY_PREFIX}account`;

function getRecordKey(kind: RecordKind, id: string): string {
  return `${RECORD_KEY_PREFIX}${kind}:${id}`;
}

/** Memoised, so that the records of an unchanged session compare by reference. */
const splitSession = weakMapMemoize(
  ({ questions, slots, ...fields }: LocalSession) => ({
    fields,
    content: { questions, slots },
  }),
);

/** Splits the state so that an answer changes only small records, and no record grows with the history. */
export function toRecords(state: PersistedState): Records {
  const records: Records = new Map([[ACCOUNT_KEY, state.account]]);
  function addRecords(kind: RecordKind, valueById: Record<string, unknown>) {
    for (const [id, value] of Object.entries(valueById)) {
      records.set(getRecordKey(kind, id), value);
    }
  }
  addRecords('child', state.childLocalState);
  addRecords('progress', state.snapshots.progressByChildId);
  addRecords('revision', state.snapshots.revisionByChildId);
  for (const session of state.sessions) {
    const { fields, content } = splitSession(session);
    records.set(getRecordKey('session', session.id), fields);
    records.set(getRecordKey('questions', session.id), content);
  }
  for (const entry of state.syncQueue) {
    records.set(getRecordKey('entry', entry.id), entry);
  }
  return records;
}

/** The inverse of `toRecords`. A response that no longer fits its type is left out. */
export function fromRecords(
  records: Records,
  defaults: PersistedState,
): PersistedState {
  function getValueById<Value>(
    kind: RecordKind,
    endpointName?: string,
  ): Record<string, Value> {
    const prefix = getRecordKey(kind, '');
    return Object.fromEntries(
      [...records]
        .filter(
          ([key, value]) =>
            key.startsWith(prefix) &&
            (!endpointName || matchesResponseType(endpointName, value)),
        )
        .map(([key, value]) => [key.slice(prefix.length), value as Value]),
    );
  }
  const questionsBySessionId = getValueById<SessionQuestions>('questions');
  return {
    account: {
      ...defaults.account,
      ...(records.get(ACCOUNT_KEY) as object | undefined),
    },
    childLocalState: getValueById('child'),
    snapshots: {
      progressByChildId: getValueById('progress', 'getProgress'),
      revisionByChildId: getValueById('revision', 'getRevision'),
    },
    sessions: Object.values(getValueById<LocalSession>('session'))
      .filter(({ id }) => id in questionsBySessionId)
      .map(session => ({ ...session, ...questionsBySessionId[session.id] }))
      .sort((a, b) => a.startedAt.localeCompare(b.startedAt)),
    syncQueue: Object.values(getValueById<SyncEntry>('entry')).sort(
      (a, b) => a.sequence - b.sequence,
    ),
  };
}
