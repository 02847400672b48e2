import { rules } from '../../catalog/rules';
import { findAttempt } from '../../domain/results';
import type { NewSession, Question, Session } from '../../api';

/** A question's state before it becomes an attempt. */
export type Draft = {
  chosenIndex: number | null;
  chosenAt: number | null;
  foregroundMs: number;
  isMarked: boolean;
};

const EMPTY_DRAFT: Draft = {
  chosenIndex: null,
  chosenAt: null,
  foregroundMs: 0,
  isMarked: false,
};

/** A session as the device holds it: the server's fields, and where the child is in it. */
export type LocalSession = Session & {
  /** The request that creates the session on the server, until the server has answered it. */
  unsentRequest: NewSession | null;
  /** Equals `questions.length` while the child waits for an undelivered question. */
  currentIndex: number;
  furthestIndex: number;
  draftByQuestionId: Record<string, Draft>;
  /** Epoch milliseconds; set when a timed test's first question is shown. */
  deadlineAt: number | null;
  /** True after `deadlineAt` or the age limit closed the session, until a screen has shown that. */
  isExpiryUnseen: boolean;
};

function getPlan(
  request: NewSession,
  questions: Question[],
): Pick<Session, 'chapterIds' | 'count' | 'timed'> {
  switch (request.kind) {
    case 'practice':
      return {
        chapterIds: [request.chapterId],
        count: rules.session.practiceQuestionCount,
        timed: false,
      };
    case 'test':
      return {
        chapterIds: request.chapterIds,
        count: request.count,
        timed: request.timed,
      };
    case 'revision':
      return {
        chapterIds: [...new Set(questions.map(({ chapterId }) => chapterId))],
        count: questions.length,
        timed: false,
      };
  }
}

/** A revision passes its cached `questions` and starts at once; other kinds wait for the server's. */
export function createLocalSession(
  request: NewSession,
  questions: Question[] = [],
): LocalSession {
  const isRevision = request.kind === 'revision';
  return {
    ...getPlan(request, questions),
    id: request.id,
    childId: request.childId,
    kind: request.kind,
    status: isRevision ? 'active' : 'generating',
    styleOlympiadId: null,
    timeLimitSec: null,
    slots: [],
    sections: [],
    startedAt: request.startedAt,
    submittedAt: null,
    durationSec: 0,
    questions,
    pendingBatches: [],
    attempts: [],
    unsentRequest: isRevision ? null : request,
    currentIndex: 0,
    furthestIndex: 0,
    draftByQuestionId: {},
    deadlineAt: null,
    isExpiryUnseen: false,
  };
}

export function isSessionOpen({ status }: LocalSession): boolean {
  return status === 'generating' || status === 'active';
}

export function isTimerRunning(session: LocalSession): boolean {
  return isSessionOpen(session) && session.deadlineAt !== null;
}

export function hasUndeliveredQuestions(session: LocalSession): boolean {
  return session.unsentRequest !== null || session.pendingBatches.length > 0;
}

export function getDraft(session: LocalSession, questionId: string): Draft {
  return session.draftByQuestionId[questionId] ?? EMPTY_DRAFT;
}

/** In a timed test a choice counts as an answer; elsewhere only a checked one does. */
export function isAnswered(session: LocalSession, questionId: string): boolean {
  return session.timed
    ? getDraft(session, questionId).chosenIndex !== null
    : findAttempt(session, questionId) !== undefined;
}

export function countAnswered(session: LocalSession): number {
  return session.questions.filter(({ id }) => isAnswered(session, id)).length;
}

export function countMarked(session: LocalSession): number {
  return session.questions.filter(({ id }) => getDraft(session, id).isMarked)
    .length;
}

export function getTimeLimitSec({ count }: Pick<Session, 'count'>): number {
  return count * rules.session.secondsPerTimedQuestion;
}

/** Takes the server's order for new questions, without moving any that the child has reached. */
export function mergeQuestions(
  session: LocalSession,
  delivered: Question[],
): Question[] {
  const reached =
    session.status === 'active'
      ? session.questions.slice(0, session.furthestIndex + 1)
      : [];
  return [
    ...reached,
    ...delivered.filter(
      ({ id }) => !reached.some(question => question.id === id),
    ),
  ];
}
