import { api, type SignIn } from '../../api';
import { signedIn, signedOut, type SignOutReason } from './accountEvents';
import { removeAllResponses } from '../cache/responseCache';
import type { AppThunk } from '../rootReducer';
import { submitRunningTests } from '../sessions/expiryThunks';
import {
  accountEntriesDropped,
  retentionRestarted,
} from '../sync/syncQueueSlice';

export function completeSignIn(signIn: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, tokenStorage }) => {
    await removeAllResponses(storage);
    await tokenStorage.saveToken(signIn.token);
    dispatch(signedIn(signIn));
  };
}

/** Clears the account from the device. Unsent answers stay queued for its next sign-in. */
export function clearAccount(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, storage, tokenStorage }) => {
    dispatch(submitRunningTests());
    const accountId = getState().account.parent?.id;
    if (accountId) {
      dispatch(retentionRestarted({ accountId, now: clock.now() }));
    }
    dispatch(signedOut({ reason }));
    dispatch(api.util.resetApiState());
    await Promise.all([tokenStorage.clearToken(), removeAllResponses(storage)]);
  };
}

/** Signs out on the device even when the server cannot be reached to revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.signOut.initiate());
    await dispatch(clearAccount('requested'));
  };
}

/** Takes `accountId` because a concurrent request's 401 can clear the account from the store first. */
export function clearDeletedAccount(
  accountId: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const clearing = dispatch(clearAccount('deleted'));
    dispatch(accountEntriesDropped({ accountId }));
    await clearing;
  };
}
