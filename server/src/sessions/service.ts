import { listSessionAttempts } from '../attempts/queries.js';
import type { Submission } from '../attempts/schemas.js';
import { applyAttempts } from '../attempts/service.js';
import { addTime } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { ApiError } from '../http/errors.js';
import { listQuestions } from '../questions/queries.js';
import type { Question } from '../questions/schemas.js';
import { rules } from '../rules.js';
import { storeNewSession } from './creation.js';
import { getPendingBatches } from './planning.js';
import {
  getOwnedSession,
  listSlots,
  listUnsubmittedSessions,
  markSessionSubmitted,
  type SessionRow,
} from './queries.js';
import type { NewSession, Session } from './schemas.js';

/** A session's age counts from the server's `createdAt`, since a device's clock can be wrong. */
function getSessionStatus(
  session: SessionRow,
  deliveredCount: number,
  now: Date,
): Session['status'] {
  const { abandonAfterHours, batchSize } = rules.session;
  if (session.submittedAt) {
    return 'submitted';
  }
  if (addTime(session.createdAt, abandonAfterHours, 'hour') < now) {
    return 'abandoned';
  }
  return deliveredCount < Math.min(batchSize, session.count)
    ? 'generating'
    : 'active';
}

/** Like `listQuestions`, and reads only those that are not among `knownQuestions`. */
async function resolveQuestions(
  db: Queryable,
  ids: string[],
  knownQuestions: Question[],
): Promise<Question[]> {
  const unknownIds = ids.filter(
    id => !knownQuestions.some(question => question.id === id),
  );
  const questions = [
    ...knownQuestions,
    ...(unknownIds.length > 0 ? await listQuestions(db, unknownIds) : []),
  ];
  return ids.flatMap(
    id => questions.find(question => question.id === id) ?? [],
  );
}

async function describeSession(
  db: Queryable,
  session: SessionRow,
  now: Date,
  knownQuestions: Question[] = [],
): Promise<Session> {
  const slots = await listSlots(db, session.id);
  const attempts = await listSessionAttempts(db, session.id);
  const questions = await resolveQuestions(
    db,
    slots.flatMap(slot => slot.questionId ?? []),
    knownQuestions,
  );
  return {
    id: session.id,
    childId: session.childId,
    kind: session.kind,
    level: session.level,
    mock: session.mock,
    chapterIds: session.chapterIds,
    count: session.count,
    timed: session.timeLimitSec !== null,
    timeLimitSec: session.timeLimitSec,
    slots: slots.map(({ chapterId, difficulty, questionId }) => ({
      chapterId,
      difficulty,
      questionId,
    })),
    sections: session.sections,
    status: getSessionStatus(session, questions.length, now),
    styleOlympiadId: session.styleOlympiadId,
    startedAt: session.startedAt.toISOString(),
    submittedAt: session.submittedAt?.toISOString() ?? null,
    durationSec: session.durationSec,
    questions,
    pendingBatches: session.submittedAt ? [] : getPendingBatches(slots),
    attempts: attempts.map(attempt => ({
      ...attempt,
      answeredAt: attempt.answeredAt.toISOString(),
    })),
  };
}

/** @throws ApiError `not_found` unless the session belongs to a child of the account. */
export async function getSession(
  db: Queryable,
  accountId: string,
  sessionId: string,
  now: Date,
): Promise<Session> {
  return describeSession(
    db,
    await getOwnedSession(db, accountId, sessionId),
    now,
  );
}

/** Lists the sessions that are neither submitted nor abandoned, latest first. */
export async function listOpenSessions(
  db: Queryable,
  childId: string,
  now: Date,
): Promise<Session[]> {
  const createdSince = addTime(now, -rules.session.abandonAfterHours, 'hour');
  const sessions = [];
  for (const row of await listUnsubmittedSessions(db, childId, createdSince)) {
    sessions.push(await describeSession(db, row, now));
  }
  return sessions;
}

/**
 * A repeated id returns the stored session.
 * @throws ApiError `questions_exhausted` if a mock cannot be filled without a repeat.
 */
export async function createSession(
  dependencies: AppDependencies,
  accountId: string,
  request: NewSession,
): Promise<Session> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  new DeviceDateRange(now).assertIncludes(
    'startedAt',
    new Date(request.startedAt),
  );

  const outcome = await withTransaction(pool, client =>
    storeNewSession(dependencies, client, accountId, request),
  );
  if (outcome.status === 'exhausted') {
    throw new ApiError(
      'questions_exhausted',
      'The child has seen too many of the questions for this paper; retry once more have been generated',
    );
  }
  const session = await getOwnedSession(pool, accountId, request.id);
  return describeSession(pool, session, now, outcome.builtQuestions);
}

export function submitSession(
  { pool, clock }: AppDependencies,
  accountId: string,
  sessionId: string,
  submission: Submission,
): Promise<void> {
  const now = clock.now();
  const submittedAt = new Date(submission.submittedAt);
  new DeviceDateRange(now).assertIncludes('submittedAt', submittedAt);

  return withTransaction(
    pool,
    async client => {
      await applyAttempts(client, {
        accountId,
        sessionId,
        attempts: submission.attempts,
        now,
      });
      await markSessionSubmitted(
        client,
        sessionId,
        submittedAt,
        submission.durationSec,
      );
    },
    { usesGenericPlans: true },
  );
}
