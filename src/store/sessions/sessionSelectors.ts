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

/** Every session that the child can continue: timed ones first, then the newest. */
export const selectOpenSessions = createSelector(
  [selectChildSessions],
  sessions =>
    sessions
      .filter(
        session => isSessionOpen(session) && session.unsentRequest === null,
      )
      .sort((a, b) => Number(b.timed) - Number(a.timed)),
);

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
