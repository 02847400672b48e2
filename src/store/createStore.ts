import {
  configureStore,
  createListenerMiddleware,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '../api';
import type { Services } from '../services/types';
import { listenForAuthChanges } from './account/authListeners';
import { listenForReminderChanges } from './account/reminderListeners';
import { listenForResponses } from './cache/responseCache';
import { listenForChildChanges } from './children/childListeners';
import {
  listenForStateChanges,
  restoreState,
  stateRestored,
} from './persistence/persistence';
import { rootReducer, type AppDispatch, type RootState } from './rootReducer';
import { listenForPendingQuestions } from './sessions/deliveryListeners';
import { listenForSyncWork } from './sync/syncListeners';

function reduceWithRestoration(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const nextState = rootReducer(state, action);
  return stateRestored.match(action)
    ? { ...nextState, ...action.payload }
    : nextState;
}

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  listenForStateChanges(listeners.startListening);
  listenForAuthChanges(listeners.startListening);
  listenForChildChanges(listeners.startListening);
  listenForPendingQuestions(listeners.startListening);
  listenForReminderChanges(listeners.startListening);
  listenForResponses(listeners.startListening);
  listenForSyncWork(listeners.startListening);

  const store = configureStore({
    reducer: reduceWithRestoration,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached question on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  store.dispatch(restoreState());
  return store;
}
