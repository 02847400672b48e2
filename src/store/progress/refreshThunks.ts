import { api } from '../../api';
import type { AppThunk } from '../rootReducer';

/** Refetches what the tabs show, which another phone may have changed. Resolves when the requests have ended. */
export function refreshTabs(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().device.isOnline) {
      dispatch(
        api.util.invalidateTags(['Children', 'Learning', 'Notifications']),
      );
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }
  };
}
