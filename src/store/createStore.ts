import {
  configureStore,
  createListenerMiddleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer } from 'redux-remember';

import type { Services } from '../services/types';
import { api } from '../api';
import { listenForAuthChanges } from './account/authListeners';
import { listenForChildChanges } from './children/childListeners';
import { storageStatusChanged } from './device/deviceSlice';
import { listenForReminderChanges } from './account/reminderListeners';
import { listenForResponses } from './cache/responseCache';
import { createRetryingDriver } from './persistence/retryingDriver';
import { rootReducer, type AppDispatch, type RootState } from './rootReducer';
import { listenForSyncWork } from './sync/syncListeners';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'childLocalState',
  'sessions',
  'syncQueue',
];

/** The number is the storage format version. A new format needs a migration from the previous key. */
const PERSISTED_STATE_PREFIX = 'state:1:';

/** Replaces redux-remember's default throttle, which suspends writes for as long as the clock was set back. */
const PERSIST_DEBOUNCE_MS = 20;

/**
 * The rehydration payload holds every slice as it was before storage was read. redux-remember's own
 * reducer would take it whole, and so lose a network status that was reported in the meantime.
 */
function reduceWithRehydration(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && action.type === REMEMBER_REHYDRATED) {
    return { ...(action.payload as RootState), device: state.device };
  }
  return rootReducer(state, action);
}

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  listenForAuthChanges(listeners.startListening);
  listenForChildChanges(listeners.startListening);
  listenForReminderChanges(listeners.startListening);
  listenForResponses(listeners.startListening);
  listenForSyncWork(listeners.startListening);

  const driver = createRetryingDriver(services.storage, hasFailed => {
    store.dispatch(storageStatusChanged({ hasFailed }));
  });

  const store = configureStore({
    reducer: reduceWithRehydration,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached question on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(driver, PERSISTED_SLICES, {
          prefix: PERSISTED_STATE_PREFIX,
          // One value, so that an answer and its sync entry are written atomically.
          persistWholeStore: true,
          persistDebounce: PERSIST_DEBOUNCE_MS,
          errorHandler: () => {
            store.dispatch(storageStatusChanged({ hasFailed: true }));
          },
        }),
      ),
  });
  return store;
}
