import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import { FORCE_FETCH } from '../../api/baseApi';
import { api } from '../../api';
import type { AppDispatch, AppThunk } from '../rootReducer';
import { selectHasChild } from '../selectors';
import { syncOpenSessions } from '../sessions/openSessionThunks';
import { selectChildEntries } from '../sync/syncSelectors';
import { snapshotReceived } from './snapshotsSlice';

/**
 * A response may or may not include a write that was in flight while it was computed, so it is
 * stored only if the child had none. The end of that write starts another refresh.
 */
function fetchSnapshot(childId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entries = selectChildEntries(getState(), childId);
    const [progress, revision] = await Promise.all([
      dispatch(
        api.endpoints.getProgress.initiate({ childId }, FORCE_FETCH),
      ).unwrap(),
      dispatch(
        api.endpoints.getRevision.initiate({ childId }, FORCE_FETCH),
      ).unwrap(),
    ]);
    const state = getState();
    if (!selectHasChild(state, childId)) {
      return;
    }
    const hadNoWrite =
      entries.every(({ status }) => status !== 'pending') &&
      shallowEqual(entries, selectChildEntries(state, childId));
    if (hadNoWrite || !(childId in state.snapshots.progressByChildId)) {
      dispatch(snapshotReceived({ childId, progress, revision }));
    }
  };
}

/** An endpoint without data, so that RTK Query decides when to refresh and reports the status. */
export const snapshotApi = api.injectEndpoints({
  endpoints: build => ({
    refreshSnapshot: build.query<null, { childId: string }>({
      providesTags: ['Learning'],
      async queryFn({ childId }, context) {
        const dispatch = context.dispatch as AppDispatch;
        try {
          await Promise.all([
            dispatch(fetchSnapshot(childId)),
            dispatch(syncOpenSessions(childId)),
          ]);
          return { data: null };
        } catch (error) {
          return { error: error as FetchBaseQueryError };
        }
      },
    }),
  }),
});
