import { v4 as createUuid } from 'uuid';

import { rules } from '../../catalog/rules';
import { hasAttemptOn } from '../../domain/plan/taskStatus';
import { toIsoInstant, toLocalDate, type LocalDate } from '../../utils/dates';
import { suggestLevel } from '../../domain/levels';
import { findChapterProgress } from '../../domain/progress';
import type { MockPaper, NewSession, PracticeLevel, Question } from '../../api';
import {
  testChoicesSaved,
  type TestChoices,
} from '../children/childLocalStateSlice';
import { selectProgress } from '../progress/progressSelectors';
import type { AppThunk, RootState } from '../rootReducer';
import { isStaleEntry } from '../sync/retryPolicy';
import { queueRequest } from '../sync/syncThunks';
import { finishSession } from './answerThunks';
import { createLocalSession, isSessionOpen } from './localSession';
import {
  selectChildSessions,
  selectOpenMock,
  selectOpenPractice,
} from './sessionSelectors';
import { sessionAdded, sessionsRemoved } from './sessionsSlice';

/** How many synced, closed sessions stay on the device so that their Results open offline. */
const KEPT_CLOSED_SESSION_COUNT = 5;

/** A session with an answer from today stays too, since the day's plan counts it. */
function selectDisposableSessionIds(
  state: RootState,
  today: LocalDate,
): string[] {
  return state.sessions
    .filter(
      session =>
        !isSessionOpen(session) &&
        !state.syncQueue.some(
          entry =>
            entry.orderingKey === session.id && !isStaleEntry(entry, today),
        ),
    )
    .slice(0, -KEPT_CLOSED_SESSION_COUNT)
    .filter(session => !hasAttemptOn(session, today))
    .map(({ id }) => id);
}

function createSessionFields(childId: string, now: number) {
  return { id: createUuid(), childId, startedAt: toIsoInstant(now) };
}

function addSession(
  request: NewSession,
  questions?: Question[],
): AppThunk<string> {
  return (dispatch, getState) => {
    const sessionIds = selectDisposableSessionIds(
      getState(),
      toLocalDate(request.startedAt),
    );
    if (sessionIds.length > 0) {
      dispatch(sessionsRemoved({ sessionIds }));
    }
    dispatch(sessionAdded(createLocalSession(request, questions)));
    return request.id;
  };
}

/**
 * Returns the id of the chapter's open practice, or of a new one at `level` (by default the suggested one).
 * An open practice at another `level` is closed first.
 */
export function startPractice(
  childId: string,
  chapterId: string,
  level?: PracticeLevel,
): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const openPractice = selectOpenPractice(getState(), childId, chapterId);
    if (openPractice) {
      if (level === undefined || level === openPractice.level) {
        return openPractice.id;
      }
      dispatch(finishSession(openPractice.id));
    }
    const progress = selectProgress(getState(), childId);
    return dispatch(
      addSession({
        ...createSessionFields(childId, clock.now()),
        kind: 'practice',
        chapterId,
        level: level ?? suggestLevel(findChapterProgress(progress, chapterId)),
      }),
    );
  };
}

/** Returns the id of the open mock of `paper`, starting one if there is none. */
export function startMock(childId: string, paper: MockPaper): AppThunk<string> {
  return (dispatch, getState, { clock }) =>
    selectOpenMock(getState(), childId, paper)?.id ??
    dispatch(
      addSession({
        ...createSessionFields(childId, clock.now()),
        kind: 'mock',
        ...paper,
      }),
    );
}

/** Returns the id of the open mistakes practice that follows `sourceSessionIds`, starting one if there is none. */
export function startMistakes(
  childId: string,
  sourceSessionIds: string[],
): AppThunk<string> {
  return (dispatch, getState, { clock }) =>
    selectChildSessions(getState(), childId).find(
      session =>
        isSessionOpen(session) &&
        sourceSessionIds.every(
          id => id === session.id || session.sourceSessionIds?.includes(id),
        ) &&
        session.kind === 'mistakes',
    )?.id ??
    dispatch(
      addSession({
        ...createSessionFields(childId, clock.now()),
        kind: 'mistakes',
        sourceSessionIds,
      }),
    );
}

/** Returns the new session's id, and remembers `testChoices` for the next test. */
export function startTest(
  childId: string,
  testChoices: TestChoices,
): AppThunk<string> {
  return (dispatch, _getState, { clock }) => {
    dispatch(testChoicesSaved({ childId, testChoices }));
    return dispatch(
      addSession({
        ...createSessionFields(childId, clock.now()),
        kind: 'test',
        ...testChoices,
      }),
    );
  };
}

/**
 * Returns the new session's id. Works offline: the questions are cached and the request is queued.
 * An open revision is closed first, since its unanswered questions are still in `dueQuestions`.
 */
export function startRevision(
  childId: string,
  dueQuestions: Question[],
): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    selectChildSessions(getState(), childId)
      .filter(session => session.kind === 'revision' && isSessionOpen(session))
      .forEach(({ id }) => dispatch(finishSession(id)));

    const questions = dueQuestions.slice(
      0,
      rules.session.maxRevisionQuestionCount,
    );
    const newSession: NewSession = {
      ...createSessionFields(childId, clock.now()),
      kind: 'revision',
      questionIds: questions.map(({ id }) => id),
    };
    dispatch(
      queueRequest(
        childId,
        { endpoint: 'createSession', args: { newSession } },
        newSession.id,
      ),
    );
    return dispatch(addSession(newSession, questions));
  };
}
