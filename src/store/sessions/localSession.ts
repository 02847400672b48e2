import { rules } from '../../catalog/rules';
import { SECOND_MS } from '../../utils/dates';
import { findAttempt, listSlotQuestions } from '../../domain/results';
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
  /** An index into `slots`. The child waits while that slot has no question. */
  currentIndex: number;
  draftByQuestionId: Record<string, Draft>;
  /** Epoch milliseconds; set when a timed test's first question is shown. */
  deadlineAt: number | null;
  /** The clock's last reading while the timer ran. An earlier reading means that the clock was set back. */
  lastTickAt: number | null;
  /** True after `deadlineAt` or the age limit closed the session, until a screen has shown that. */
  isExpiryUnseen: boolean;
  /** In a mistakes practice that this device started, the sessions whose wrong answers it follows. */
  sourceSessionIds?: string[];
};

/** The fields that follow from `request`, shown until the server has described the session. */
function getOutline(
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
    case 'mock':
    case 'mistakes':
      return { chapterIds: [], count: 0, timed: request.kind === 'mock' };
    case 'revision':
      return {
        chapterIds: [...new Set(questions.map(({ chapterId }) => chapterId))],
        count: questions.length,
        timed: false,
      };
  }
}

const INITIAL_LOCAL_FIELDS = {
  unsentRequest: null,
  currentIndex: 0,
  draftByQuestionId: {},
  deadlineAt: null,
  lastTickAt: null,
  isExpiryUnseen: false,
} satisfies Omit<LocalSession, keyof Session>;

/** A revision passes its cached `questions` and starts at once; other kinds wait for the server's. */
export function createLocalSession(
  request: NewSession,
  questions: Question[] = [],
): LocalSession {
  const isRevision = request.kind === 'revision';
  return {
    ...INITIAL_LOCAL_FIELDS,
    ...getOutline(request, questions),
    id: request.id,
    childId: request.childId,
    kind: request.kind,
    level: request.kind === 'practice' ? (request.level ?? 'exam') : null,
    mock:
      request.kind === 'mock'
        ? { olympiadId: request.olympiadId, stage: request.stage ?? 1 }
        : null,
    status: isRevision ? 'active' : 'generating',
    styleOlympiadId: null,
    startedAt: request.startedAt,
    submittedAt: null,
    durationSec: 0,
    timeLimitSec: null,
    sections: [],
    slots: questions.map(({ id, chapterId, difficulty }) => ({
      chapterId,
      difficulty,
      questionId: id,
    })),
    questions,
    pendingBatches: [],
    attempts: [],
    unsentRequest: isRevision ? null : request,
    ...(request.kind === 'mistakes' && {
      sourceSessionIds: request.sourceSessionIds,
    }),
  };
}

/** A session that was started elsewhere, opened at its first slot without an attempt. */
export function toLocalSession(session: Session): LocalSession {
  const openIndex = session.slots.findIndex(
    ({ questionId }) =>
      questionId === null || !findAttempt(session, questionId),
  );
  return {
    ...session,
    ...INITIAL_LOCAL_FIELDS,
    currentIndex: openIndex === -1 ? session.slots.length - 1 : openIndex,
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
  const draft = session.draftByQuestionId[questionId] ?? EMPTY_DRAFT;
  // An attempt from another phone has no draft on this one.
  const attempt = findAttempt(session, questionId);
  return attempt
    ? {
        ...draft,
        chosenIndex: attempt.chosenIndex,
        foregroundMs: Math.max(draft.foregroundMs, attempt.timeSec * SECOND_MS),
      }
    : draft;
}

/** True for a session that scores every question: its choices count without a check, and blanks are wrong. */
export function isTest({ kind }: Pick<Session, 'kind'>): boolean {
  return kind === 'test' || kind === 'mock';
}

/** In a test a choice counts as an answer; elsewhere only a checked one does. */
export function isAnswered(session: LocalSession, questionId: string): boolean {
  return isTest(session)
    ? getDraft(session, questionId).chosenIndex !== null
    : findAttempt(session, questionId) !== undefined;
}

export function countAnswered(session: LocalSession): number {
  return session.questions.filter(({ id }) => isAnswered(session, id)).length;
}

/** The questions whose choice counts as an answer, but is stored only on this device. */
export function listUncheckedQuestions(session: LocalSession): Question[] {
  return session.questions.filter(
    ({ id }) => isAnswered(session, id) && !findAttempt(session, id),
  );
}

export function countMarked(session: LocalSession): number {
  return session.questions.filter(({ id }) => getDraft(session, id).isMarked)
    .length;
}

/** Undefined while the child waits for the current slot's question. */
export function findCurrentQuestion(
  session: LocalSession,
): Question | undefined {
  return session.status === 'active'
    ? listSlotQuestions(session)[session.currentIndex]
    : undefined;
}

/** The first slot from `fromIndex` on whose question has arrived. */
export function findDeliveredIndex(
  { slots }: LocalSession,
  fromIndex: number,
): number | undefined {
  const index = slots.findIndex(
    ({ questionId }, slotIndex) =>
      slotIndex >= fromIndex && questionId !== null,
  );
  return index === -1 ? undefined : index;
}
