import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import { api } from '../../api';
import type { Services } from '../../services/types';
import { signedIn } from '../account/accountEvents';
import { authRestored } from '../account/authSlice';
import { foregroundChanged, networkChanged } from '../device/deviceSlice';
import { writeSettled } from '../persistence/persistence';
import type { AppDispatch, RootState, StartListening } from '../rootReducer';
import { selectCanReachServer, selectToday } from '../selectors';
import { playerClosed } from '../sessions/playerSlice';
import { getRetryDelayMs, isSendDue } from './retryPolicy';
import { sendEntry } from './sendEntry';
import {
  entryQueued,
  entryRedated,
  entryRefused,
  entrySynced,
  type SyncEntry,
} from './syncQueueSlice';
import { selectUnsyncedEntries } from './syncSelectors';

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Services>;

const REFRESH_DEBOUNCE_MS = 200;

const isResendTrigger = isAnyOf(
  authRestored,
  signedIn,
  networkChanged,
  foregroundChanged,
);

/** Opening the Player ends a visit to the notes, whose request would compete with the one for the questions. */
function isHeldForPlayer({ request }: SyncEntry, state: RootState): boolean {
  return (
    state.player.isOpen &&
    request.endpoint === 'recordActivity' &&
    request.args.activityVisit.kind === 'notes'
  );
}

/** Sends the queue whenever it can be sent, and refreshes the server's numbers afterwards. */
export function listenForSyncWork(startListening: StartListening) {
  const drainingKeys = new Set<string>();
  let persistedEntryIds = new Set<string>();

  function selectSendableEntries(state: RootState): SyncEntry[] {
    const today = selectToday(state);
    return selectCanReachServer(state)
      ? selectUnsyncedEntries(state).filter(
          entry =>
            persistedEntryIds.has(entry.id) &&
            isSendDue(entry, today) &&
            !isHeldForPlayer(entry, state),
        )
      : [];
  }

  /** Sends one key's entries in order. A refused entry does not block those after it. */
  async function drainEntries(
    orderingKey: string,
    { dispatch, getState, condition, extra }: ListenerApi,
  ) {
    const refusedIds = new Set<string>();
    const listEntries = () =>
      selectSendableEntries(getState()).filter(
        entry => entry.orderingKey === orderingKey,
      );
    let failureCount = 0;

    drainingKeys.add(orderingKey);
    for (
      let entries = listEntries();
      entries.length > 0;
      entries = listEntries()
    ) {
      const entry = entries.find(({ id }) => !refusedIds.has(id));
      if (!entry) {
        await condition(
          action =>
            isResendTrigger(action) ||
            (entryQueued.match(action) &&
              action.payload.orderingKey === orderingKey),
          getRetryDelayMs(failureCount++, true),
        );
        refusedIds.clear();
        continue;
      }
      const result = await dispatch(sendEntry(entry));
      if (result === 'synced') {
        failureCount = 0;
      } else if (result === 'refused') {
        refusedIds.add(entry.id);
      } else if (result !== 'split') {
        await condition(
          isResendTrigger,
          getRetryDelayMs(failureCount++, false),
        );
      }
      if (result === 'wrongDate') {
        dispatch(entryRedated({ entryId: entry.id, now: extra.clock.now() }));
      }
    }
    drainingKeys.delete(orderingKey);
  }

  startListening({
    predicate: action =>
      writeSettled.match(action) ||
      playerClosed.match(action) ||
      isResendTrigger(action),
    effect: async (action, listenerApi) => {
      if (writeSettled.match(action)) {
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

  // The Player shows no totals, so one refresh after it closes serves every answer.
  startListening({
    matcher: isAnyOf(entrySynced, entryRefused),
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
