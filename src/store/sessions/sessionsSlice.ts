import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '../../utils/dates';
import { findAttempt } from '../../domain/results';
import { clockTicked } from '../device/deviceSlice';
import type { Attempt, Session } from '../../api';
import { childRemoved, signedOut } from '../account/accountEvents';
import {
  getDraft,
  findDeliveredIndex,
  isSessionOpen,
  isTimerRunning,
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

/** Moves the deadline back with a clock that was set back, so that no time is gained. */
function tickTimer(session: LocalSession, now: number) {
  if (session.deadlineAt !== null && session.lastTickAt !== null) {
    session.deadlineAt -= Math.max(0, session.lastTickAt - now);
  }
  session.lastTickAt = now;
}

/** Copies the server-defined fields of `described`, and keeps `currentIndex` on the same question. */
function applyServerFields(session: LocalSession, described: Session) {
  const currentId = session.slots[session.currentIndex]?.questionId;
  const currentIndex = described.slots.findIndex(
    ({ questionId }) => currentId && questionId === currentId,
  );
  const {
    slots,
    questions,
    pendingBatches,
    count,
    chapterIds,
    styleOlympiadId,
    timed,
    timeLimitSec,
    sections,
  } = described;
  Object.assign(session, {
    slots,
    questions,
    pendingBatches,
    count,
    chapterIds,
    styleOlympiadId,
    timed,
    timeLimitSec,
    sections,
  });
  session.unsentRequest = null;
  if (currentIndex !== -1 && session.status === 'active') {
    session.currentIndex = currentIndex;
  }
  if (described.status === 'active') {
    session.status = 'active';
  }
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
        if (
          session.unsentRequest ||
          delivered.questions.length > session.questions.length
        ) {
          applyServerFields(session, delivered);
        }
        session.attempts.push(
          ...delivered.attempts.filter(
            ({ questionId }) => !findAttempt(session, questionId),
          ),
        );
      },
    ),
    startedWithFewerQuestions: updateOpenSession<object>(session => {
      session.status = 'active';
      session.currentIndex = findDeliveredIndex(session, 0) ?? 0;
    }),

    timerStarted: updateOpenSession<{ now: number }>((session, { now }) => {
      if (session.deadlineAt === null && session.timeLimitSec !== null) {
        session.deadlineAt = now + session.timeLimitSec * SECOND_MS;
        session.lastTickAt = now;
      }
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
      .addCase(clockTicked, (sessions, { payload }) =>
        sessions
          .filter(isTimerRunning)
          .forEach(session => tickTimer(session, payload.now)),
      )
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
