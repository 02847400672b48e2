import { isAnyOf } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../../services/types';
import { api } from '../../api';
import { matchesResponseType } from '../../api/responseTypes';
import { listKeys, readJson, writeJson } from '../persistence/storageAccess';
import type { AppThunk, RootState, StartListening } from '../rootReducer';

const KEY_PREFIX = 'response:2:';
const NOTES_KEY_PREFIX = 'notes:1:';

export const MAX_RESPONSE_COUNT = 60;

type CacheEntry = Parameters<typeof api.util.upsertQueryEntries>[0][number];

type StoredEntry = CacheEntry & { savedAt: number };

/** The reads behind the tabs, except those in `snapshotsSlice`. Each response has its own storage key, which keeps values small. */
const CACHED_ENDPOINTS = [
  api.endpoints.listChildren,
  api.endpoints.getWeeklyReport,
  api.endpoints.listActivity,
  api.endpoints.listSessions,
];

const isCacheableResponse = isAnyOf(
  ...CACHED_ENDPOINTS.map(endpoint => endpoint.matchFulfilled),
);

/** The cached endpoints' responses that `previousState` holds and `state` does not. */
function listEvictedEntries(
  state: RootState,
  previousState: RootState,
): CacheEntry[] {
  return Object.entries(previousState.api.queries).flatMap(([key, query]) => {
    const isCached = CACHED_ENDPOINTS.some(
      ({ name }) => name === query?.endpointName,
    );
    if (!isCached || query?.data === undefined || key in state.api.queries) {
      return [];
    }
    return [
      {
        endpointName: query.endpointName,
        arg: query.originalArgs,
        value: query.data as unknown,
      } as CacheEntry,
    ];
  });
}

/** Reads the usable responses, and removes the others: unreadable, of another type, or beyond the newest `MAX_RESPONSE_COUNT`. */
async function readAndPruneEntries(
  storage: KeyValueStorage,
): Promise<CacheEntry[]> {
  const keys = await listKeys(storage, KEY_PREFIX);
  const stored = await Promise.all(
    keys.map(async key => ({
      key,
      entry: (await readJson(storage, key, 0)) as StoredEntry | undefined,
    })),
  );
  const kept = stored
    .flatMap(({ key, entry }) =>
      entry && matchesResponseType(entry.endpointName, entry.value)
        ? { key, entry }
        : [],
    )
    .sort((a, b) => getPriority(b.entry) - getPriority(a.entry))
    .slice(0, MAX_RESPONSE_COUNT);
  await storage.removeMany(
    keys.filter(key => !kept.some(item => item.key === key)),
  );
  return kept.map(({ entry }) => entry);
}

/** The app cannot open offline without the children, so they are never evicted. */
function getPriority({ endpointName, savedAt }: StoredEntry): number {
  return endpointName === 'listChildren' ? Infinity : savedAt;
}

export function listenForResponses(startListening: StartListening) {
  startListening({
    predicate: isCacheableResponse,
    effect: async ({ meta, payload }, { extra, getState }) => {
      if (getState().auth.token === null) {
        return;
      }
      const { endpointName, originalArgs, queryCacheKey } = meta.arg;
      const entry = {
        endpointName,
        arg: originalArgs,
        value: payload,
        savedAt: extra.clock.now(),
      };
      await writeJson(extra.storage, [[KEY_PREFIX + queryCacheKey, entry]]);
    },
  });

  // RTK Query evicts a stale response that no screen shows, such as a sibling's. Offline, it is the only copy.
  startListening({
    predicate: (_action, state, previousState) =>
      state.auth.token !== null &&
      state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const evictedEntries = listEvictedEntries(getState(), getOriginalState());
      if (evictedEntries.length > 0) {
        dispatch(api.util.upsertQueryEntries(evictedEntries));
      }
    },
  });
}

/** Fills the API cache from storage, so that screens draw before the network answers. */
export function restoreResponses(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const entries = await readAndPruneEntries(storage).catch(() => []);
    dispatch(api.util.upsertQueryEntries(entries));
  };
}

/** Stored with the responses, so that sign-out removes it, but read only when its chapter opens. */
export function getNotesStorageKey(chapterId: string): string {
  return `${NOTES_KEY_PREFIX}${chapterId}`;
}

export async function removeChildResponses(
  storage: KeyValueStorage,
  childId: string,
) {
  const keys = await listKeys(storage, KEY_PREFIX);
  await storage.removeMany(keys.filter(key => key.includes(childId)));
}

export async function removeAllResponses(storage: KeyValueStorage) {
  await storage.removeMany(
    await listKeys(storage, KEY_PREFIX, NOTES_KEY_PREFIX),
  );
}
