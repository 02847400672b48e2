import { rules } from '../../catalog/rules';
import { HOUR_MS } from '../../utils/dates';
import type { AppThunk } from '../rootReducer';
import { finishSession } from './answerThunks';
import { isSessionOpen, isTimerRunning } from './localSession';
import { sessionAbandoned } from './sessionsSlice';

export function isTooOld(
  { startedAt }: { startedAt: string },
  now: number,
): boolean {
  return (
    now - Date.parse(startedAt) > rules.session.abandonAfterHours * HOUR_MS
  );
}

/** Submits each timed test whose deadline has passed, and abandons other sessions that are too old. */
export function closeExpiredSessions(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.now();
    for (const { id, deadlineAt, startedAt } of getState().sessions.filter(
      isSessionOpen,
    )) {
      if (deadlineAt !== null && now >= deadlineAt) {
        dispatch(finishSession(id));
      } else if (deadlineAt === null && isTooOld({ startedAt }, now)) {
        dispatch(sessionAbandoned({ sessionId: id }));
      }
    }
  };
}

/** A timed test's choices exist only on the device, so they are queued before a sign-out erases them. */
export function submitRunningTests(): AppThunk {
  return (dispatch, getState) => {
    getState()
      .sessions.filter(isTimerRunning)
      .forEach(({ id }) => dispatch(finishSession(id)));
  };
}
