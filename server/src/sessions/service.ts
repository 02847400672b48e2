import { listSessionAttempts } from '../attempts/queries.js';
import type { Submission } from '../attempts/schemas.js';
import { applyAttempts } from '../attempts/service.js';
import type { ChapterStyle } from '../catalog/queries.js';
import { lockOwnedChild } from '../children/access.js';
import { listStyleOlympiadIds } from '../children/exam-rules.js';
import { addTime } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createFieldError } from '../http/errors.js';
import { listQuestions } from '../questions/queries.js';
import { rules } from '../rules.js';
import { createServingContext } from '../serving/context.js';
import { enqueueGeneration } from '../serving/service.js';
import type { Slot } from '../serving/slots.js';
import { assignQuestions } from './assignment.js';
import { getPendingBatches, planSlots } from './planning.js';
import {
  findUnknownChapterId,
  getOwnedSession,
  insertSession,
  listServedSlots,
  listSlots,
  listUnsubmittedSessions,
  markSessionSubmitted,
  type SessionRow,
} from './queries.js';
import type { NewSession, Session } from './schemas.js';

async function validateChapterIds(
  db: Queryable,
  field: string,
  chapterIds: string[],
): Promise<void> {
  const unknownId = await findUnknownChapterId(db, chapterIds);
  if (unknownId) {
    throw createFieldError(field, `chapter ${unknownId} does not exist`);
  }
}

async function planSession(
  db: Queryable,
  request: NewSession,
): Promise<Slot[]> {
  switch (request.kind) {
    case 'practice': {
      const { practiceQuestionCount, mixByLevel } = rules.session;
      await validateChapterIds(db, 'chapterId', [request.chapterId]);
      return planSlots(
        [request.chapterId],
        practiceQuestionCount,
        mixByLevel[request.level ?? 'exam'],
      );
    }
    case 'test':
      await validateChapterIds(db, 'chapterIds', request.chapterIds);
      return planSlots(request.chapterIds, request.count, request.mix);
    case 'mock':
    case 'mistakes':
      throw createFieldError('kind', `${request.kind} is not available`);
    case 'revision': {
      const slots = await listServedSlots(
        db,
        request.childId,
        request.questionIds,
      );
      const unservedId = request.questionIds.find(
        id => !slots.some(slot => slot.questionId === id),
      );
      if (unservedId) {
        throw createFieldError(
          'questionIds',
          `question ${unservedId} has not been served to this child`,
        );
      }
      return slots;
    }
  }
}

/** Returns null if the chapters are practised in different styles. */
function findCommonStyleId([first, ...others]: ChapterStyle[]): string | null {
  return first && others.every(style => style.olympiadId === first.olympiadId)
    ? first.olympiadId
    : null;
}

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

async function describeSession(
  db: Queryable,
  session: SessionRow,
  now: Date,
): Promise<Session> {
  const slots = await listSlots(db, session.id);
  const attempts = await listSessionAttempts(db, session.id);
  const questions = await listQuestions(
    db,
    slots.flatMap(slot => slot.questionId ?? []),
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

function getTimeLimitSec(request: NewSession): number | null {
  return request.kind === 'test' && request.timed
    ? request.count * rules.session.secondsPerTimedQuestion
    : null;
}

/** Plans the session and assigns what the pool has. A repeated id returns the stored session. */
export async function createSession(
  dependencies: AppDependencies,
  accountId: string,
  request: NewSession,
): Promise<Session> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const startedAt = new Date(request.startedAt);
  new DeviceDateRange(now).assertIncludes('startedAt', startedAt);

  await withTransaction(pool, async client => {
    const child = await lockOwnedChild(client, accountId, request.childId);
    const slots = await planSession(client, request);
    const chapterIds = [...new Set(slots.map(slot => slot.chapterId))];
    const context = await createServingContext(dependencies, client, {
      childId: child.id,
      accountId,
      olympiadIds: listStyleOlympiadIds(child, now),
      chapterIds,
    });
    const session = {
      id: request.id,
      childId: child.id,
      kind: request.kind,
      level: request.kind === 'practice' ? (request.level ?? 'exam') : null,
      mock: null,
      chapterIds,
      count: slots.length,
      timeLimitSec: getTimeLimitSec(request),
      sections: [],
      styleOlympiadId:
        request.kind === 'revision' ? null : findCommonStyleId(context.styles),
      startedAt,
      createdAt: now,
    };
    if (await insertSession(client, session)) {
      const storedSlots = await assignQuestions(context, session, slots, {
        isNew: true,
      });
      await enqueueGeneration(context, storedSlots, {
        includesNextPractice: session.kind === 'practice',
      });
    }
  });
  return getSession(pool, accountId, request.id, now);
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

  return withTransaction(pool, async client => {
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
  });
}
