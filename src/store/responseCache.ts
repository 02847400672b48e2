import { isAnyOf } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../services/types';
import { api } from './api';
import type { AppThunk, StartListening } from './rootReducer';

const KEY_PREFIX = 'response:1:';

type CacheEntry = Parameters<typeof api.util.upsertQueryEntries>[0][number];

/** The reads behind the tabs. Each response has its own storage key, which keeps values small. */
const isCacheableResponse = isAnyOf(
  api.endpoints.listChildren.matchFulfilled,
  api.endpoints.getProgress.matchFulfilled,
  api.endpoints.getRevision.matchFulfilled,
  api.endpoints.getWeeklyReport.matchFulfilled,
  api.endpoints.listActivity.matchFulfilled,
  api.endpoints.listSessions.matchFulfilled,
);

async function listCacheKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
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
}

/** Fills the API cache from storage, so that screens draw before the network answers. */
export function restoreResponses(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const keys = await listCacheKeys(storage);
    const entries = await Promise.all(keys.map(key => readEntry(storage, key)));
    dispatch(
      api.util.upsertQueryEntries(entries.filter(entry => entry !== null)),
    );
  };
}

/** Removes the stored responses of one child, or all of them when `childId` is omitted. */
export async function removeResponses(storage: KeyValueStorage, childId = '') {
  const keys = await listCacheKeys(storage);
  await storage.removeMany(keys.filter(key => key.includes(childId)));
}
