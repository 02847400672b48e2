import { AppState } from 'react-native';

import type { Unsubscribe } from '../services/types';
import { MINUTE_MS } from '../utils/dates';
import { api } from './api';
import { clockTicked, foregroundChanged, networkChanged } from './deviceSlice';
import type { AppThunk } from './rootReducer';
import { settleSessions } from './sessions/answerThunks';

/** Mirrors the clock, the network status and the foreground state into the store. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { clock, network }) => {
    let tickTimer: ReturnType<typeof setTimeout> | undefined;

    function tickClock() {
      const now = clock.now();
      dispatch(clockTicked({ now }));
      dispatch(settleSessions());
      clearTimeout(tickTimer);
      tickTimer = setTimeout(tickClock, MINUTE_MS - (now % MINUTE_MS));
    }
    tickClock();

    const unsubscribeFromNetwork = network.subscribeToStatus(isOnline => {
      if (isOnline !== getState().device.isOnline) {
        dispatch(networkChanged({ isOnline }));
        dispatch(
          isOnline
            ? api.internalActions.onOnline()
            : api.internalActions.onOffline(),
        );
      }
    });

    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        const isForeground = appState === 'active';
        dispatch(foregroundChanged({ isForeground }));
        if (isForeground) {
          tickClock();
          dispatch(api.internalActions.onFocus());
        }
      },
    );

    return () => {
      clearTimeout(tickTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}
