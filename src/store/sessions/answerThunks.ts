import { v4 as createUuid } from 'uuid';

import { rules } from '../../catalog/rules';
import { SECOND_MS, toIsoInstant, toLocalDate } from '../../utils/dates';
import { findAttempt } from '../../domain/results';
import type { Attempt } from '../../api';
import type { AppThunk } from '../rootReducer';
import { queueRequest } from '../sync/syncThunks';
import {
  getDraft,
  isTest,
  isSessionOpen,
  listUncheckedQuestions,
  type LocalSession,
} from './localSession';
import { selectSession } from './sessionSelectors';
import {
  attemptRecorded,
  sessionsRemoved,
  sessionSubmitted,
} from './sessionsSlice';

function getForegroundSec(session: LocalSession, questionId: string): number {
  const { foregroundMs } = getDraft(session, questionId);
  return Math.min(
    Math.round(foregroundMs / SECOND_MS),
    rules.session.maxSecondsPerVisit,
  );
}

function createAttempt(
  session: LocalSession,
  questionId: string,
  answeredAt: number,
): Attempt {
  return {
    id: createUuid(),
    questionId,
    chosenIndex: getDraft(session, questionId).chosenIndex,
    timeSec: getForegroundSec(session, questionId),
    answeredAt: toIsoInstant(answeredAt),
    localDate: toLocalDate(answeredAt),
  };
}

/** Dated when the choice was made, or at `closedAt` if that is earlier or there is no choice. */
function createUncheckedAttempt(
  session: LocalSession,
  questionId: string,
  closedAt: number,
): Attempt {
  const { chosenAt } = getDraft(session, questionId);
  return createAttempt(
    session,
    questionId,
    Math.min(chosenAt ?? closedAt, closedAt),
  );
}

/** A test scores every delivered question, including a choice that was never checked. */
function createClosingAttempts(
  session: LocalSession,
  submittedAt: number,
): Attempt[] {
  if (!isTest(session)) {
    return [];
  }
  return session.questions
    .filter(({ id }) => !findAttempt(session, id))
    .map(({ id }) => createUncheckedAttempt(session, id, submittedAt));
}

/** A timed session lasts as long as its timer ran, and any other as long as its questions and solutions were on screen. */
function getDurationSec(session: LocalSession, submittedAt: number): number {
  const { deadlineAt, timeLimitSec, questions } = session;
  if (deadlineAt === null || timeLimitSec === null) {
    return questions.reduce(
      (total, { id }) => total + getForegroundSec(session, id),
      0,
    );
  }
  return Math.max(
    0,
    timeLimitSec - Math.round((deadlineAt - submittedAt) / SECOND_MS),
  );
}

function queueAttempt(
  { id: sessionId, childId }: LocalSession,
  attempt: Attempt,
): AppThunk {
  return dispatch => {
    const args = { id: sessionId, attemptBatch: { attempts: [attempt] } };
    dispatch(
      queueRequest(childId, { endpoint: 'recordAttempts', args }, sessionId),
    );
    dispatch(attemptRecorded({ sessionId, attempt }));
  };
}

/** Makes an untimed test's unchecked choices final, and queues them. The test stays open. */
export function queueUncheckedChoices(session: LocalSession): AppThunk {
  return (dispatch, _getState, { clock }) => {
    for (const { id } of listUncheckedQuestions(session)) {
      dispatch(
        queueAttempt(session, createUncheckedAttempt(session, id, clock.now())),
      );
    }
  };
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
    if (getDraft(session, questionId).chosenIndex === null) {
      return;
    }
    dispatch(
      queueAttempt(session, createAttempt(session, questionId, clock.now())),
    );
  };
}

/** Submits an open session, dated no later than its deadline. One without questions is discarded. */
export function finishSession(sessionId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), sessionId);
    if (!session || !isSessionOpen(session)) {
      return;
    }
    const submittedAt = Math.min(clock.now(), session.deadlineAt ?? Infinity);
    const closingAttempts = createClosingAttempts(session, submittedAt);
    if (session.questions.length === 0) {
      dispatch(sessionsRemoved({ sessionIds: [sessionId] }));
      return;
    }
    const submission = {
      attempts: closingAttempts,
      submittedAt: toIsoInstant(submittedAt),
      durationSec: getDurationSec(session, submittedAt),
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
