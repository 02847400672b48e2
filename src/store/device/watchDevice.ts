import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../../services/types';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import { clockTicked, foregroundChanged, networkChanged } from './deviceSlice';
import type { AppThunk } from '../rootReducer';
import { closeExpiredSessions } from '../sessions/expiryThunks';

/** Mirrors the clock, the network status and the foreground state into the store and the API cache. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { clock, network }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onOnline, onOffline }) => {
      let lastReadAt = clock.now();

      function tickClock() {
        const now = clock.now();
        if (now < lastReadAt) {
          // The last reading before the clock was set back lets a timed test measure the jump.
          dispatch(clockTicked({ now: lastReadAt }));
        }
        lastReadAt = now;
        dispatch(clockTicked({ now }));
        dispatch(closeExpiredSessions());
      }

      function pollClock() {
        const now = clock.now();
        if (
          now < lastReadAt ||
          Math.floor(now / MINUTE_MS) > Math.floor(lastReadAt / MINUTE_MS)
        ) {
          tickClock();
        }
        lastReadAt = now;
      }

      tickClock();
      const pollTimer = setInterval(pollClock, SECOND_MS);

      const unsubscribeFromNetwork = network.subscribeToStatus(isOnline => {
        if (isOnline !== getState().device.isOnline) {
          dispatch(networkChanged({ isOnline }));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });

      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          const isForeground = appState === 'active';
          dispatch(foregroundChanged({ isForeground }));
          tickClock();
          if (isForeground) {
            dispatch(onFocus());
          }
        },
      );

      return () => {
        clearInterval(pollTimer);
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    });
}
