import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rules } from '../../catalog/rules';
import { SECOND_MS } from '../../utils/dates';
import type { Attempt, Session } from '../../api';
import { childRemoved, signedOut } from '../account/accountEvents';
import {
  getDraft,
  getTimeLimitSec,
  isSessionOpen,
  mergeQuestions,
  type Draft,
  type LocalSession,
} from './localSession';

/** Oldest first. */
const initialState: LocalSession[] = [];

/** Builds a reducer that changes one open session, and ignores a closed or missing one. */
function updateOpenSession<Fields>(
  update: (session: LocalSession, fields: Fields) => void,
) {
  return (
    sessions: LocalSession[],
    { payload }: PayloadAction<{ sessionId: string } & Fields>,
  ) => {
    const session = sessions.find(({ id }) => id === payload.sessionId);
    if (session && isSessionOpen(session)) {
      update(session, payload);
    }
  };
}

function updateDraft(
  session: LocalSession,
  questionId: string,
  changes: Partial<Draft>,
) {
  session.draftByQuestionId[questionId] = {
    ...getDraft(session, questionId),
    ...changes,
  };
}

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionAdded: (sessions, { payload }: PayloadAction<LocalSession>) => [
      ...sessions,
      payload,
    ],
    sessionsRemoved: (
      sessions,
      { payload }: PayloadAction<{ sessionIds: string[] }>,
    ) => sessions.filter(({ id }) => !payload.sessionIds.includes(id)),

    questionsDelivered: updateOpenSession<{ delivered: Session }>(
      (session, { delivered }) => {
        // Responses can arrive out of order, and a later one never has fewer questions.
        if (delivered.questions.length < session.questions.length) {
          return;
        }
        session.questions = mergeQuestions(session, delivered.questions);
        session.pendingBatches = delivered.pendingBatches;
        session.styleOlympiadId = delivered.styleOlympiadId;
        session.unsentRequest = null;
        if (session.questions.length >= rules.session.batchSize) {
          session.status = 'active';
        }
      },
    ),
    startedWithFewerQuestions: updateOpenSession<object>(session => {
      session.status = 'active';
    }),

    timerStarted: updateOpenSession<{ now: number }>((session, { now }) => {
      session.deadlineAt ??= now + getTimeLimitSec(session) * SECOND_MS;
    }),
    deadlineExtended: updateOpenSession<{ waitedMs: number }>(
      (session, { waitedMs }) => {
        if (session.deadlineAt !== null) {
          session.deadlineAt += waitedMs;
        }
      },
    ),

    questionOpened: updateOpenSession<{ index: number }>(
      (session, { index }) => {
        session.currentIndex = index;
        session.furthestIndex = Math.max(session.furthestIndex, index);
      },
    ),
    choiceChanged: updateOpenSession<{
      questionId: string;
      chosenIndex: number | null;
      now: number;
    }>((session, { questionId, chosenIndex, now }) => {
      updateDraft(session, questionId, {
        chosenIndex,
        chosenAt: chosenIndex === null ? null : now,
      });
    }),
    markToggled: updateOpenSession<{ questionId: string }>(
      (session, { questionId }) => {
        updateDraft(session, questionId, {
          isMarked: !getDraft(session, questionId).isMarked,
        });
      },
    ),
    timeSpent: updateOpenSession<{ questionId: string; elapsedMs: number }>(
      (session, { questionId, elapsedMs }) => {
        updateDraft(session, questionId, {
          foregroundMs: getDraft(session, questionId).foregroundMs + elapsedMs,
        });
      },
    ),

    attemptRecorded: updateOpenSession<{ attempt: Attempt }>(
      (session, { attempt }) => {
        session.attempts.push(attempt);
      },
    ),
    sessionSubmitted: updateOpenSession<{
      attempts: Attempt[];
      submittedAt: string;
      durationSec: number;
      isTimedOut: boolean;
    }>((session, { attempts, submittedAt, durationSec, isTimedOut }) => {
      session.attempts.push(...attempts);
      session.status = 'submitted';
      session.submittedAt = submittedAt;
      session.durationSec = durationSec;
      session.isExpiryUnseen = isTimedOut;
    }),
    sessionAbandoned: updateOpenSession<object>(session => {
      session.isExpiryUnseen = session.status === 'active';
      session.status = 'abandoned';
    }),
    expiryAcknowledged(
      sessions,
      { payload }: PayloadAction<{ sessionId: string }>,
    ) {
      const session = sessions.find(({ id }) => id === payload.sessionId);
      if (session) {
        session.isExpiryUnseen = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(childRemoved, (sessions, { payload }) =>
        sessions.filter(({ childId }) => childId !== payload.childId),
      ),
});

export const {
  sessionAdded,
  sessionsRemoved,
  questionsDelivered,
  startedWithFewerQuestions,
  timerStarted,
  deadlineExtended,
  questionOpened,
  choiceChanged,
  markToggled,
  timeSpent,
  attemptRecorded,
  sessionSubmitted,
  sessionAbandoned,
  expiryAcknowledged,
} = sessionsSlice.actions;
