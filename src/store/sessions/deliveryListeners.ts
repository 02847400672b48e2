import { isAnyOf } from '@reduxjs/toolkit';

import { authRestored } from '../account/authSlice';
import {
  clockTicked,
  foregroundChanged,
  networkChanged,
} from '../device/deviceSlice';
import type { StartListening } from '../rootReducer';
import { selectCanReachServer } from '../selectors';
import { fetchSessionQuestions } from './deliveryThunks';
import { isSessionOpen, isTimerRunning } from './localSession';

/** Resumes interrupted deliveries, whatever screen is open. A running timer also retries each minute. */
export function listenForPendingQuestions(startListening: StartListening) {
  startListening({
    matcher: isAnyOf(
      authRestored,
      networkChanged,
      foregroundChanged,
      clockTicked,
    ),
    effect: (action, { dispatch, getState }) => {
      const state = getState();
      if (!selectCanReachServer(state)) {
        return;
      }
      state.sessions
        .filter(clockTicked.match(action) ? isTimerRunning : isSessionOpen)
        .filter(
          ({ id, pendingBatches }) =>
            pendingBatches.length > 0 &&
            state.player.deliveryBySessionId[id]?.status !== 'loading',
        )
        .forEach(({ id }) => dispatch(fetchSessionQuestions(id)));
    },
  });
}
