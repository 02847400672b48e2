import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { REMEMBER_PERSISTED } from 'redux-remember';

import type { Services } from '../../services/types';
import { isDeviceDateError } from '../../api/errors';
import { api } from '../../api';
import { signedIn } from '../account/accountEvents';
import { authRestored } from '../account/authSlice';
import { foregroundChanged, networkChanged } from '../device/deviceSlice';
import type { AppDispatch, RootState, StartListening } from '../rootReducer';
import { getRetryDelayMs, isPermanentFailure } from './retryPolicy';
import { sendRequest } from './sendRequest';
import { entryRedated, entryRemoved, type SyncEntry } from './syncQueueSlice';
import { selectOwnEntries } from './syncSelectors';

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Services>;

const REFRESH_DEBOUNCE_MS = 200;

const isResendTrigger = isAnyOf(
  authRestored,
  signedIn,
  networkChanged,
  foregroundChanged,
);

function isPersistedAction(action: {
  type: string;
}): action is { type: string; payload: Pick<RootState, 'syncQueue'> } {
  return action.type === REMEMBER_PERSISTED;
}

/** Sends the queue whenever it can be sent, and refreshes the server's figures afterwards. */
export function listenForSyncWork(startListening: StartListening) {
  const drainingKeys = new Set<string>();
  let persistedEntryIds = new Set<string>();

  function selectSendableEntries(state: RootState): SyncEntry[] {
    const canSend = state.device.isOnline && state.auth.token !== null;
    return canSend
      ? selectOwnEntries(state).filter(({ id }) => persistedEntryIds.has(id))
      : [];
  }

  async function drainEntries(
    orderingKey: string,
    { dispatch, getState, condition, extra }: ListenerApi,
  ) {
    const findNextEntry = () =>
      selectSendableEntries(getState()).find(
        entry => entry.orderingKey === orderingKey,
      );
    let failureCount = 0;
    drainingKeys.add(orderingKey);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      const { error } = await dispatch(sendRequest(entry.request));
      if (error === undefined || isPermanentFailure(error)) {
        failureCount = 0;
        dispatch(entryRemoved({ entryId: entry.id }));
      } else {
        await condition(isResendTrigger, getRetryDelayMs(failureCount));
        failureCount += 1;
        if (isDeviceDateError(error)) {
          dispatch(entryRedated({ entryId: entry.id, now: extra.clock.now() }));
        }
      }
    }
    drainingKeys.delete(orderingKey);
  }

  startListening({
    predicate: action => isPersistedAction(action) || isResendTrigger(action),
    effect: async (action, listenerApi) => {
      if (isPersistedAction(action)) {
        persistedEntryIds = new Set(
          action.payload.syncQueue.map(({ id }) => id),
        );
      }
      const orderingKeys = new Set(
        selectSendableEntries(listenerApi.getState()).map(
          entry => entry.orderingKey,
        ),
      );
      const idleKeys = [...orderingKeys].filter(key => !drainingKeys.has(key));
      await Promise.all(idleKeys.map(key => drainEntries(key, listenerApi)));
    },
  });

  // No figure is on screen while the Player is open, so one refresh afterwards serves every answer.
  startListening({
    actionCreator: entryRemoved,
    effect: async (
      _action,
      { cancelActiveListeners, condition, delay, dispatch, getState },
    ) => {
      cancelActiveListeners();
      await delay(REFRESH_DEBOUNCE_MS);
      if (getState().player.isOpen) {
        await condition((_nextAction, state) => !state.player.isOpen);
      }
      dispatch(api.util.invalidateTags(['Learning']));
    },
  });
}
