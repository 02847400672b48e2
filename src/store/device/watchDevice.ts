import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../../services/types';
import { MINUTE_MS } from '../../utils/dates';
import { clockTicked, foregroundChanged, networkChanged } from './deviceSlice';
import type { AppThunk } from '../rootReducer';
import { closeExpiredSessions } from '../sessions/expiryThunks';

/** Mirrors the clock, the network status and the foreground state into the store and the API cache. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { clock, network }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onOnline, onOffline }) => {
      let tickTimer: ReturnType<typeof setTimeout> | undefined;

      function tickClock() {
        const now = clock.now();
        dispatch(clockTicked({ now }));
        dispatch(closeExpiredSessions());
        clearTimeout(tickTimer);
        tickTimer = setTimeout(tickClock, MINUTE_MS - (now % MINUTE_MS));
      }
      tickClock();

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
          if (isForeground) {
            tickClock();
            dispatch(onFocus());
          }
        },
      );

      return () => {
        clearTimeout(tickTimer);
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    });
}
