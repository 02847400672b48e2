import { api, type SignIn } from '../../api';
import { UNTRACKED } from '../../api/baseApi';
import { getHttpStatus } from '../../api/errors';
import { signedIn, signedOut, type SignOutReason } from './accountEvents';
import { removeAllResponses } from '../cache/responseCache';
import type { AppThunk } from '../rootReducer';
import { queueLocalChoices } from '../sessions/expiryThunks';
import {
  accountEntriesDropped,
  retentionRestarted,
} from '../sync/syncQueueSlice';

/** Revokes the token that an offline sign-out or an earlier installation left in the keychain, then removes it. */
export function revokeLeftoverToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const token = await tokenStorage.loadToken();
    // A sign-in can complete while the keychain is being read.
    if (token === null || token === getState().auth.token) {
      return;
    }
    const { error } = await dispatch(
      api.endpoints.revokeToken.initiate({ token }, UNTRACKED),
    );
    const isRevoked = error === undefined || getHttpStatus(error) === 401;
    if (isRevoked && (await tokenStorage.loadToken()) === token) {
      await tokenStorage.clearToken();
    }
  };
}

export function completeSignIn(signIn: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, tokenStorage }) => {
    const leftoverToken = await tokenStorage.loadToken();
    if (leftoverToken !== null && leftoverToken !== signIn.token) {
      dispatch(
        api.endpoints.revokeToken.initiate({ token: leftoverToken }, UNTRACKED),
      );
    }
    await removeAllResponses(storage);
    await tokenStorage.saveToken(signIn.token);
    dispatch(signedIn(signIn));
  };
}

/** Clears the account from the device. Unsent answers stay queued for its next sign-in. */
export function clearAccount(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, storage, tokenStorage }) => {
    dispatch(queueLocalChoices());
    const accountId = getState().account.parent?.id;
    if (accountId) {
      dispatch(retentionRestarted({ accountId, now: clock.now() }));
    }
    dispatch(signedOut({ reason }));
    dispatch(api.util.resetApiState());
    await Promise.all([
      // After a requested sign-out the token is still valid, so it stays until it is revoked.
      reason !== 'requested' && tokenStorage.clearToken(),
      removeAllResponses(storage),
    ]);
  };
}

/** Signs out on the device at once, and revokes the token when the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(clearAccount('requested'));
    await dispatch(revokeLeftoverToken());
  };
}

/** Clears the account and its unsent answers from the device. */
export function clearDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = getState().account.parent?.id;
    const clearing = dispatch(clearAccount('deleted'));
    if (accountId) {
      dispatch(accountEntriesDropped({ accountId }));
    }
    await clearing;
  };
}

/** A deletion revokes the token too, so one that got no response is repeated to find the cause of the 401. */
export function handleRejectedToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {
      account,
      auth: { token },
    } = getState();
    if (!account.isDeletionRequested || token === null) {
      return dispatch(clearAccount('expired'));
    }
    const { error } = await dispatch(
      api.endpoints.repeatAccountDeletion.initiate({ token }, UNTRACKED),
    );
    if (getState().auth.token === token) {
      await dispatch(error ? clearAccount('expired') : clearDeletedAccount());
    }
  };
}
