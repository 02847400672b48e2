import { createSelector } from '@reduxjs/toolkit';

import type { MockPaper } from '../../api';
import { rules } from '../../catalog/rules';
import { isSamePaper } from '../../domain/mocks';
import { countWrongAnswers, listReviewItems } from '../../domain/results';
import type { RootState } from '../rootReducer';
import { selectToday } from '../selectors';
import {
  isSessionOpen,
  isTimerRunning,
  listUncheckedQuestions,
  type LocalSession,
} from './localSession';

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

export function selectHasRunningTimer(
  state: RootState,
  childId: string,
): boolean {
  return selectChildSessions(state, childId).some(isTimerRunning);
}

export function selectUncheckedChoiceCount(state: RootState): number {
  return state.sessions.filter(isSessionOpen).flatMap(listUncheckedQuestions)
    .length;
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

export function selectOpenMock(
  state: RootState,
  childId: string,
  paper: MockPaper,
): LocalSession | undefined {
  return selectChildSessions(state, childId).find(
    session =>
      isSessionOpen(session) &&
      session.mock &&
      isSamePaper(session.mock, paper),
  );
}

/** True while the server cannot create the mistakes practice, since it lacks answers of its source sessions. */
export function selectIsAwaitingSources(
  state: RootState,
  sessionId: string,
): boolean {
  const request = selectSession(state, sessionId)?.unsentRequest;
  return (
    request?.kind === 'mistakes' &&
    state.syncQueue.some(
      ({ orderingKey, status }) =>
        status === 'pending' && request.sourceSessionIds.includes(orderingKey),
    )
  );
}

/** Today's wrong answers on this device, without those that a finished mistakes practice has followed. */
export const selectTodayMistakes = createSelector(
  [selectChildSessions, selectToday],
  (sessions, today) => {
    const fixedSessionIds = sessions
      .filter(({ status }) => status === 'submitted')
      .flatMap(({ sourceSessionIds = [] }) => sourceSessionIds);
    const sources = sessions
      .filter(({ id }) => !fixedSessionIds.includes(id))
      .map(session => ({
        id: session.id,
        wrongCount: countWrongAnswers(
          listReviewItems(session).filter(
            ({ attempt }) => attempt?.localDate === today,
          ),
        ),
      }))
      .filter(({ wrongCount }) => wrongCount > 0)
      .slice(0, rules.session.maxSourceSessionCount);
    return {
      sessionIds: sources.map(({ id }) => id),
      wrongCount: sources.reduce(
        (total, { wrongCount }) => total + wrongCount,
        0,
      ),
    };
  },
);
