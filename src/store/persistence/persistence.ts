import { createAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { KeyValueStorage } from '../../services/types';
import { sleep } from '../../utils/dates';
import { storageStatusChanged } from '../device/deviceSlice';
import type { AppThunk, StartListening } from '../rootReducer';
import { migrateStorage } from './migrations';
import {
  fromRecords,
  PERSISTED_SLICES,
  RECORD_KEY_PREFIX,
  toRecords,
  type PersistedState,
  type Records,
} from './records';
import { listKeys, readJson, RETRY_DELAY_MS, writeJson } from './storageAccess';

export const stateRestored = createAction<PersistedState>(
  'persistence/stateRestored',
);

/** The payload was written to storage, or storage refused it. */
export const writeSettled = createAction<PersistedState>(
  'persistence/writeSettled',
);

function reportStorageStatus(status: { hasFailed: boolean }): AppThunk {
  return (dispatch, getState) => {
    if (status.hasFailed !== getState().device.hasStorageFailed) {
      dispatch(storageStatusChanged(status));
    }
  };
}

async function readRecords(storage: KeyValueStorage): Promise<Records> {
  await migrateStorage(storage);
  const keys = await listKeys(storage, RECORD_KEY_PREFIX);
  const entries = await Promise.all(
    keys.map(async key => [key, await readJson(storage, key)] as const),
  );
  return new Map(entries.filter(([, value]) => value !== undefined));
}

/** Retries until the read succeeds, because an app that started empty would sign the parent out. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const records = await readRecords(storage).catch(() => undefined);
    dispatch(reportStorageStatus({ hasFailed: records === undefined }));
    if (records) {
      dispatch(stateRestored(fromRecords(records, getState())));
    } else {
      await sleep(RETRY_DELAY_MS);
      await dispatch(restoreState());
    }
  };
}

async function writeChanges(
  storage: KeyValueStorage,
  stored: Records,
  current: Records,
) {
  const changedEntries = [...current].filter(
    ([key, value]) => !shallowEqual(value, stored.get(key)),
  );
  const removedKeys = [...stored.keys()].filter(key => !current.has(key));
  // Null reads as absent, which makes the removals part of the same transaction.
  await writeJson(storage, [
    ...changedEntries,
    ...removedKeys.map((key): [string, null] => [key, null]),
  ]);
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
}

/**
 * Writes each change in the next microtask, so that what one thunk dispatches is one transaction.
 * It uses no timer, since Android stops timers in the background.
 */
export function listenForStateChanges(startListening: StartListening) {
  let storedRecords: Records | undefined;
  let lastWrite = Promise.resolve();
  let isWriteScheduled = false;

  startListening({
    predicate: (_action, state, previousState) =>
      PERSISTED_SLICES.some(slice => state[slice] !== previousState[slice]),
    effect: (action, { dispatch, getState, extra }) => {
      async function writeState() {
        isWriteScheduled = false;
        const state = getState();
        if (storedRecords === undefined) {
          return;
        }
        const records = toRecords(state);
        try {
          await writeChanges(extra.storage, storedRecords, records);
          storedRecords = records;
          dispatch(reportStorageStatus({ hasFailed: false }));
        } catch {
          // `storedRecords` is unchanged, so the next write includes these changes.
          dispatch(reportStorageStatus({ hasFailed: true }));
        }
        dispatch(writeSettled(state));
      }

      if (stateRestored.match(action)) {
        storedRecords = toRecords(action.payload);
      }
      if (!isWriteScheduled) {
        isWriteScheduled = true;
        lastWrite = lastWrite.then(writeState);
      }
    },
  });
}
