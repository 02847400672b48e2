import { isAnyOf } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../../services/types';
import { api } from '../../api';
import type { AppThunk, RootState, StartListening } from '../rootReducer';

const KEY_PREFIX = 'response:1:';
const NOTES_KEY_PREFIX = 'notes:1:';

type CacheEntry = Parameters<typeof api.util.upsertQueryEntries>[0][number];

/** The reads behind the tabs. Each response has its own storage key, which keeps values small. */
const CACHED_ENDPOINTS = [
  api.endpoints.listChildren,
  api.endpoints.getProgress,
  api.endpoints.getRevision,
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

async function listKeys(
  storage: KeyValueStorage,
  ...prefixes: string[]
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
}

/** An unreadable entry is a cache miss: the response is fetched again. */
async function readEntry(
  storage: KeyValueStorage,
  key: string,
): Promise<CacheEntry | null> {
  try {
    const value = await storage.getItem(key);
    return value === null ? null : (JSON.parse(value) as CacheEntry);
  } catch {
    return null;
  }
}

export function listenForResponses(startListening: StartListening) {
  startListening({
    predicate: isCacheableResponse,
    effect: async ({ meta, payload }, { extra, getState }) => {
      if (getState().auth.token === null) {
        return;
      }
      const { endpointName, originalArgs, queryCacheKey } = meta.arg;
      const entry = { endpointName, arg: originalArgs, value: payload };
      await extra.storage.setItem(
        KEY_PREFIX + queryCacheKey,
        JSON.stringify(entry),
      );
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
    const keys = await listKeys(storage, KEY_PREFIX).catch(() => []);
    const entries = await Promise.all(keys.map(key => readEntry(storage, key)));
    dispatch(
      api.util.upsertQueryEntries(entries.filter(entry => entry !== null)),
    );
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
