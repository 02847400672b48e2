import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { isSessionOpen, type LocalSession } from './localSession';

export function selectSession(
  state: RootState,
  sessionId: string,
): LocalSession | undefined {
  return state.sessions.find(({ id }) => id === sessionId);
}

/** One child's sessions, newest first. */
export const selectChildSessions = createSelector(
  [
    (state: RootState) => state.sessions,
    (_state: RootState, childId: string) => childId,
  ],
  (sessions, childId) =>
    sessions.filter(session => session.childId === childId).reverse(),
);

/** The session that Home offers to continue: a running timed test, else the newest one that has answers or was started last. */
export function selectResumableSession(
  state: RootState,
  childId: string,
): LocalSession | undefined {
  const activeSessions = selectChildSessions(state, childId).filter(
    ({ status, timed, attempts }, index) =>
      status === 'active' && (timed || attempts.length > 0 || index === 0),
  );
  return activeSessions.find(({ timed }) => timed) ?? activeSessions[0];
}

export function selectOpenPractice(
  state: RootState,
  childId: string,
  chapterId: string,
): LocalSession | undefined {
  return selectChildSessions(state, childId).find(
    session =>
      session.kind === 'practice' &&
      isSessionOpen(session) &&
      session.chapterIds.includes(chapterId),
  );
}
