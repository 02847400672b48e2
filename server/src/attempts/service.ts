import type { PoolClient } from 'pg';
import { lockSessionChild } from '../children/access.js';
import { withTransaction } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createFieldError } from '../http/errors.js';
import {
  rebuildChapterState,
  updateChapterState,
} from '../progress/chapter-state.js';
import {
  addDailyActivity,
  subtractDailyActivity,
  type ActivityAmount,
} from '../progress/queries.js';
import { deleteRevisionItems } from '../revision/queries.js';
import { updateSchedules } from '../revision/service.js';
import { mergeAttempts, type GradedAttempt } from './merging.js';
import {
  deleteAttempt,
  insertAttempts,
  listAttemptedQuestions,
  listConflictingAttempts,
  recountSession,
  type AttemptedQuestion,
  type AttemptedSession,
} from './queries.js';
import type { Attempt } from './schemas.js';

interface AttemptRequest {
  accountId: string;
  sessionId: string;
  attempts: Attempt[];
  now: Date;
}

/** Validates the attempts against the session, and grades them by the server's answer keys. */
function gradeAttempts(
  session: AttemptedSession,
  questions: AttemptedQuestion[],
  { attempts, now }: AttemptRequest,
): GradedAttempt[] {
  const dateRange = new DeviceDateRange(now);
  return attempts.map((attempt, index) => {
    const field = `attempts.${index}`;
    const answeredAt = new Date(attempt.answeredAt);
    dateRange.assertIncludes(`${field}.answeredAt`, answeredAt);
    dateRange.assertIncludes(`${field}.localDate`, attempt.localDate);
    const question = questions.find(
      ({ questionId }) => questionId === attempt.questionId,
    );
    if (!question) {
      throw createFieldError(
        `${field}.questionId`,
        `question ${attempt.questionId} is not in the session`,
      );
    }
    if (
      attempt.chosenIndex === null &&
      !['test', 'mock'].includes(session.kind)
    ) {
      throw createFieldError(
        `${field}.chosenIndex`,
        'can be null only in a test or a mock',
      );
    }
    return {
      id: attempt.id,
      questionId: attempt.questionId,
      chosenIndex: attempt.chosenIndex,
      timeSec: attempt.timeSec,
      answeredAt,
      localDate: attempt.localDate,
      sessionId: session.id,
      chapterId: question.chapterId,
      isCorrect: attempt.chosenIndex === question.correctIndex,
    };
  });
}

function toActivityAmount(attempt: GradedAttempt): ActivityAmount {
  return {
    date: attempt.localDate,
    seconds: attempt.timeSec,
    questionCount: Number(attempt.chosenIndex !== null),
  };
}

/** A correct answer changes no schedule unless its question has one. */
function listRescheduledIds(
  questions: AttemptedQuestion[],
  added: GradedAttempt[],
): string[] {
  return questions
    .filter(({ questionId, hasRevisionItem }) =>
      added.some(
        attempt =>
          attempt.questionId === questionId &&
          (hasRevisionItem || !attempt.isCorrect),
      ),
    )
    .map(question => question.questionId);
}

/** Recomputes all that depended on the grade of `attempt`, after it was deleted or regraded. */
export async function rebuildDerivedState(
  client: PoolClient,
  childId: string,
  attempt: Pick<GradedAttempt, 'sessionId' | 'chapterId' | 'questionId'>,
): Promise<void> {
  await recountSession(client, attempt.sessionId);
  await rebuildChapterState(client, childId, attempt.chapterId);
  await deleteRevisionItems(client, childId, [attempt.questionId]);
  await updateSchedules(client, childId, [attempt.questionId]);
}

/** Stores the attempts and all their effects in the transaction of `client`, under the child's lock. */
export async function applyAttempts(
  client: PoolClient,
  request: AttemptRequest,
): Promise<void> {
  const { accountId, sessionId, attempts } = request;
  const session = await lockSessionChild(client, accountId, sessionId);
  const { childId } = session;
  const questions = await listAttemptedQuestions(
    client,
    session,
    attempts.map(attempt => attempt.questionId),
  );
  const { added, superseded } = mergeAttempts(
    await listConflictingAttempts(client, session, attempts),
    gradeAttempts(session, questions, request),
  );
  if (added.length === 0) {
    return;
  }

  for (const attempt of superseded) {
    await deleteAttempt(client, attempt);
    await subtractDailyActivity(client, childId, toActivityAmount(attempt));
    await rebuildDerivedState(client, childId, attempt);
  }

  await insertAttempts(client, session, added);
  const { attemptCount } = await recountSession(client, sessionId);
  await addDailyActivity(client, childId, added.map(toActivityAmount));
  await updateSchedules(client, childId, listRescheduledIds(questions, added));
  // A timed session is one step, so more attempts change the effect of its stored ones.
  const extendsStep = session.timed && attemptCount > added.length;
  for (const chapterId of new Set(added.map(attempt => attempt.chapterId))) {
    const chapterAttempts = added
      .filter(attempt => attempt.chapterId === chapterId)
      .map((attempt, index, { length }) => ({
        isMidStep: session.timed && index < length - 1,
        ...attempt,
      }));
    await (extendsStep
      ? rebuildChapterState(client, childId, chapterId)
      : updateChapterState(client, childId, chapterId, chapterAttempts));
  }
}

export function recordAttempts(
  { pool, clock }: AppDependencies,
  accountId: string,
  sessionId: string,
  attempts: Attempt[],
): Promise<void> {
  const request = { accountId, sessionId, attempts, now: clock.now() };
  return withTransaction(pool, client => applyAttempts(client, request), {
    usesGenericPlans: true,
  });
}
