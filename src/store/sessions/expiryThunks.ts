import { rules } from '../../catalog/rules';
import { HOUR_MS } from '../../utils/dates';
import type { AppThunk } from '../rootReducer';
import { finishSession, queueUncheckedChoices } from './answerThunks';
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
    for (const session of getState().sessions.filter(isSessionOpen)) {
      const { id, deadlineAt } = session;
      if (deadlineAt !== null && now >= deadlineAt) {
        dispatch(finishSession(id));
      } else if (deadlineAt === null && isTooOld(session, now)) {
        dispatch(queueUncheckedChoices(session));
        dispatch(sessionAbandoned({ sessionId: id }));
      }
    }
  };
}

/** Queues the choices that exist only on this device, before a sign-out erases them. A running timed test is submitted. */
export function queueLocalChoices(): AppThunk {
  return (dispatch, getState) => {
    for (const session of getState().sessions.filter(isSessionOpen)) {
      dispatch(
        isTimerRunning(session)
          ? finishSession(session.id)
          : queueUncheckedChoices(session),
      );
    }
  };
}
