import type { PoolClient } from 'pg';
import { withTransaction } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createFieldError, createNotFoundError } from '../http/errors.js';
import {
  advanceChapterState,
  INITIAL_CHAPTER_STATE,
  type ChapterState,
} from '../progress/chapter-status.js';
import { findChapterState } from '../progress/queries.js';
import { replaySchedule } from '../revision/scheduler.js';
import { mergeAttempts, sortAttempts, type GradedAttempt } from './history.js';
import {
  deleteAttempt,
  insertAttempts,
  listChapterAttempts,
  listRelatedAttempts,
  lockOwnedSession,
  type AttemptEffects,
  type LockedSession,
} from './queries.js';
import type { Attempt } from './schemas.js';

/** Validates `attempts` against the session, and grades them by the server's answer keys. */
function gradeAttempts(
  session: LockedSession,
  attempts: Attempt[],
  now: Date,
): GradedAttempt[] {
  const dateRange = new DeviceDateRange(now);
  return attempts.map((attempt, index) => {
    const field = `attempts.${index}`;
    const answeredAt = new Date(attempt.answeredAt);
    dateRange.assertIncludes(`${field}.answeredAt`, answeredAt);
    dateRange.assertIncludes(`${field}.localDate`, attempt.localDate);
    const answerKey = session.answerKeys.find(
      ({ questionId }) => questionId === attempt.questionId,
    );
    if (!answerKey) {
      throw createFieldError(
        `${field}.questionId`,
        `question ${attempt.questionId} is not in the session`,
      );
    }
    if (attempt.chosenIndex === null && session.kind !== 'test') {
      throw createFieldError(
        `${field}.chosenIndex`,
        'can be null only in a test',
      );
    }
    return {
      ...attempt,
      answeredAt,
      sessionId: session.id,
      chapterId: answerKey.chapterId,
      isCorrect: attempt.chosenIndex === answerKey.correctIndex,
    };
  });
}

/** Advances the stored state if `added` follows it in time, and otherwise replays the chapter. */
async function computeChapterState(
  client: PoolClient,
  childId: string,
  chapterId: string,
  added: GradedAttempt[],
): Promise<ChapterState> {
  const state =
    (await findChapterState(client, childId, chapterId)) ??
    INITIAL_CHAPTER_STATE;
  const { lastAttemptAt } = state;
  if (
    !lastAttemptAt ||
    added.every(attempt => attempt.answeredAt > lastAttemptAt)
  ) {
    return added.reduce(advanceChapterState, state);
  }
  const stored = await listChapterAttempts(client, childId, chapterId);
  return sortAttempts([...stored, ...added]).reduce(
    advanceChapterState,
    INITIAL_CHAPTER_STATE,
  );
}

/** `stored` holds every earlier attempt at the questions of `added`. */
async function computeEffects(
  client: PoolClient,
  childId: string,
  stored: GradedAttempt[],
  added: GradedAttempt[],
): Promise<AttemptEffects> {
  const chapterStates = [];
  for (const chapterId of new Set(added.map(attempt => attempt.chapterId))) {
    const chapterAttempts = added.filter(
      attempt => attempt.chapterId === chapterId,
    );
    chapterStates.push({
      ...(await computeChapterState(
        client,
        childId,
        chapterId,
        chapterAttempts,
      )),
      chapterId,
    });
  }
  const history = sortAttempts([...stored, ...added]);
  const schedules = added.flatMap(({ questionId }) => {
    const schedule = replaySchedule(
      history.filter(attempt => attempt.questionId === questionId),
    );
    return schedule ? { ...schedule, questionId } : [];
  });
  return { chapterStates, schedules };
}

/** Stores `attempts` and all their effects in the transaction of `client`. */
export async function applyAttempts(
  client: PoolClient,
  {
    accountId,
    sessionId,
    attempts,
    now,
  }: { accountId: string; sessionId: string; attempts: Attempt[]; now: Date },
): Promise<void> {
  const session = await lockOwnedSession(
    client,
    accountId,
    sessionId,
    attempts.map(attempt => attempt.questionId),
  );
  if (!session) {
    throw createNotFoundError('Session', sessionId);
  }
  const incoming = gradeAttempts(session, attempts, now);
  const related = await listRelatedAttempts(client, session.childId, incoming);
  const { added, superseded } = mergeAttempts(related, incoming);
  if (added.length === 0) {
    return;
  }
  for (const attempt of superseded) {
    await deleteAttempt(client, attempt);
  }
  const stored = related.filter(attempt => !superseded.includes(attempt));
  await insertAttempts(
    client,
    session,
    added,
    await computeEffects(client, session.childId, stored, added),
  );
}

export function recordAttempts(
  { pool, clock }: AppDependencies,
  accountId: string,
  sessionId: string,
  attempts: Attempt[],
): Promise<void> {
  return withTransaction(pool, client =>
    applyAttempts(client, { accountId, sessionId, attempts, now: clock.now() }),
  );
}
