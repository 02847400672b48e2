import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api';
import { tokenRejected } from '../../api/baseApi';
import { authRestored } from './authSlice';
import {
  clearAccount,
  clearDeletedAccount,
  handleRejectedToken,
  revokeLeftoverToken,
} from './authThunks';
import {
  clockTicked,
  foregroundChanged,
  networkChanged,
} from '../device/deviceSlice';
import { restoreResponses } from '../cache/responseCache';
import { stateRestored } from '../persistence/persistence';
import type { StartListening } from '../rootReducer';
import { closeExpiredSessions } from '../sessions/expiryThunks';
import { expiredEntriesDropped } from '../sync/syncQueueSlice';

export function listenForAuthChanges(startListening: StartListening) {
  startListening({
    actionCreator: stateRestored,
    effect: async (_action, { dispatch, getState, extra }) => {
      // The iOS keychain outlives an uninstall, so a token without a stored account is ignored.
      const hasAccount = getState().account.parent !== null;
      const token = hasAccount ? await extra.tokenStorage.loadToken() : null;
      if (token !== null) {
        await dispatch(restoreResponses());
      }
      const now = extra.clock.now();
      dispatch(clockTicked({ now }));
      dispatch(closeExpiredSessions());
      dispatch(
        expiredEntriesDropped({
          now,
          signedInAccountId: getState().account.parent?.id,
        }),
      );
      dispatch(authRestored({ token }));
      if (hasAccount && token === null) {
        await dispatch(clearAccount('expired'));
      }
    },
  });

  startListening({
    matcher: isAnyOf(authRestored, networkChanged, foregroundChanged),
    effect: async (_action, { dispatch, getState }) => {
      if (getState().auth.isRestored && getState().auth.token === null) {
        await dispatch(revokeLeftoverToken());
      }
    },
  });

  startListening({
    actionCreator: tokenRejected,
    effect: (_action, { dispatch }) => dispatch(handleRejectedToken()),
  });

  startListening({
    matcher: api.endpoints.deleteAccountData.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(clearDeletedAccount()),
  });
}
