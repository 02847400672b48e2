import { v4 as createUuid } from 'uuid';

import { rules } from '../../catalog/rules';
import { SECOND_MS, toIsoInstant, toLocalDate } from '../../utils/dates';
import { findAttempt } from '../../domain/results';
import type { Attempt } from '../../api';
import type { AppThunk } from '../rootReducer';
import { queueRequest } from '../sync/syncThunks';
import {
  getDraft,
  getTimeLimitSec,
  isSessionOpen,
  type LocalSession,
} from './localSession';
import { selectSession } from './sessionSelectors';
import {
  attemptRecorded,
  sessionsRemoved,
  sessionSubmitted,
} from './sessionsSlice';

function createAttempt(
  session: LocalSession,
  questionId: string,
  chosenIndex: number | null,
  answeredAt: number,
): Attempt {
  const foregroundSec = Math.round(
    getDraft(session, questionId).foregroundMs / SECOND_MS,
  );
  return {
    id: createUuid(),
    questionId,
    chosenIndex,
    timeSec: Math.min(foregroundSec, rules.session.maxSecondsPerVisit),
    answeredAt: toIsoInstant(answeredAt),
    localDate: toLocalDate(answeredAt),
  };
}

/** A test scores every delivered question. Only a timed one counts a choice that was never checked. */
function createClosingAttempts(
  session: LocalSession,
  submittedAt: number,
): Attempt[] {
  if (session.kind !== 'test') {
    return [];
  }
  return session.questions
    .filter(({ id }) => !findAttempt(session, id))
    .map(({ id }) => {
      const { chosenIndex, chosenAt } = getDraft(session, id);
      return session.timed
        ? createAttempt(
            session,
            id,
            chosenIndex,
            Math.min(chosenAt ?? submittedAt, submittedAt),
          )
        : createAttempt(session, id, null, submittedAt);
    });
}

function getDurationSec(
  session: LocalSession,
  attempts: Attempt[],
  submittedAt: number,
): number {
  if (session.deadlineAt === null) {
    return attempts.reduce((total, { timeSec }) => total + timeSec, 0);
  }
  return Math.max(
    0,
    getTimeLimitSec(session) -
      Math.round((session.deadlineAt - submittedAt) / SECOND_MS),
  );
}

/** Makes the current choice final, and queues it. Does nothing without a choice or after the first call. */
export function checkAnswer(sessionId: string, questionId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), sessionId);
    if (
      !session ||
      !isSessionOpen(session) ||
      findAttempt(session, questionId)
    ) {
      return;
    }
    const { chosenIndex } = getDraft(session, questionId);
    if (chosenIndex === null) {
      return;
    }
    const attempt = createAttempt(
      session,
      questionId,
      chosenIndex,
      clock.now(),
    );
    const args = { id: sessionId, attemptBatch: { attempts: [attempt] } };
    dispatch(
      queueRequest(
        session.childId,
        { endpoint: 'recordAttempts', args },
        sessionId,
      ),
    );
    dispatch(attemptRecorded({ sessionId, attempt }));
  };
}

/** Submits an open session, dated no later than its deadline. One with nothing to score is discarded. */
export function finishSession(sessionId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), sessionId);
    if (!session || !isSessionOpen(session)) {
      return;
    }
    const submittedAt = Math.min(clock.now(), session.deadlineAt ?? Infinity);
    const closingAttempts = createClosingAttempts(session, submittedAt);
    const allAttempts = [...session.attempts, ...closingAttempts];
    if (allAttempts.length === 0) {
      dispatch(sessionsRemoved({ sessionIds: [sessionId] }));
      return;
    }
    const submission = {
      attempts: closingAttempts,
      submittedAt: toIsoInstant(submittedAt),
      durationSec: getDurationSec(session, allAttempts, submittedAt),
    };
    dispatch(
      queueRequest(
        session.childId,
        { endpoint: 'submitSession', args: { id: sessionId, submission } },
        sessionId,
      ),
    );
    dispatch(
      sessionSubmitted({
        sessionId,
        ...submission,
        isTimedOut: submittedAt === session.deadlineAt,
      }),
    );
  };
}
