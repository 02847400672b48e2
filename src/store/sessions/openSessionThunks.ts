import { FORCE_FETCH } from '../../api/baseApi';
import { api, type Session } from '../../api';
import type { AppThunk, RootState } from '../rootReducer';
import { selectHasChild } from '../selectors';
import { isTooOld } from './expiryThunks';
import { isSessionOpen, toLocalSession } from './localSession';
import { selectChildSessions, selectSession } from './sessionSelectors';
import {
  questionsDelivered,
  sessionAdded,
  sessionsRemoved,
} from './sessionsSlice';

/** The sessions with an unsynced write, whose copy on the server may be stale. */
function selectUnsyncedSessionIds(state: RootState): string[] {
  return state.syncQueue
    .filter(({ status }) => status !== 'synced')
    .map(({ orderingKey }) => orderingKey);
}

/** A timed session stays on the phone that started it, which alone has its deadline and choices. */
function mergeOpenSession(session: Session): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectSession(getState(), session.id)) {
      dispatch(
        questionsDelivered({ sessionId: session.id, delivered: session }),
      );
    } else if (!session.timed && !isTooOld(session, clock.now())) {
      dispatch(sessionAdded(toLocalSession(session)));
    }
  };
}

/** Drops this phone's copy of a session that another phone has submitted. */
function removeIfSubmitted(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      api.endpoints.getSession.initiate({ id: sessionId }, FORCE_FETCH),
    );
    const session = selectSession(getState(), sessionId);
    if (data?.status === 'submitted' && session && isSessionOpen(session)) {
      dispatch(sessionsRemoved({ sessionIds: [sessionId] }));
    }
  };
}

/** Reconciles the child's open sessions on this device with the server's list. */
export function syncOpenSessions(childId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const initialState = getState();
    const openSessions = await dispatch(
      api.endpoints.listOpenSessions.initiate({ id: childId }, FORCE_FETCH),
    ).unwrap();
    if (!selectHasChild(getState(), childId)) {
      return;
    }
    const unsyncedIds = [initialState, getState()].flatMap(
      selectUnsyncedSessionIds,
    );
    openSessions
      .filter(({ id }) => !unsyncedIds.includes(id))
      .forEach(session => dispatch(mergeOpenSession(session)));

    const unlistedSessions = selectChildSessions(initialState, childId).filter(
      session =>
        isSessionOpen(session) &&
        !session.timed &&
        session.unsentRequest === null &&
        !unsyncedIds.includes(session.id) &&
        !openSessions.some(({ id }) => id === session.id),
    );
    await Promise.all(
      unlistedSessions.map(({ id }) => dispatch(removeIfSubmitted(id))),
    );
  };
}
