import type { PoolClient } from 'pg';
import { lockSessionChild } from '../children/access.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createFieldError, createNotFoundError } from '../http/errors.js';
import {
  advanceChapterState,
  INITIAL_CHAPTER_STATE,
  type ChapterState,
} from '../progress/chapter-status.js';
import { replaySchedule } from '../revision/scheduler.js';
import { mergeAttempts, sortAttempts, type GradedAttempt } from './history.js';
import {
  deleteAttempt,
  insertAttempts,
  listChapterAttempts,
} from './queries.js';
import type { Attempt } from './schemas.js';
import { findSnapshot, type Snapshot } from './snapshot.js';

interface AttemptRequest {
  accountId: string;
  sessionId: string;
  attempts: Attempt[];
  now: Date;
}

interface ChangeSet {
  snapshot: Snapshot;
  added: GradedAttempt[];
  superseded: GradedAttempt[];
}

/** Validates `attempts` against the session, and grades them by the server's answer keys. */
function gradeAttempts(
  { session, answerKeys }: Snapshot,
  attempts: Attempt[],
  now: Date,
): GradedAttempt[] {
  const dateRange = new DeviceDateRange(now);
  return attempts.map((attempt, index) => {
    const field = `attempts.${index}`;
    const answeredAt = new Date(attempt.answeredAt);
    dateRange.assertIncludes(`${field}.answeredAt`, answeredAt);
    dateRange.assertIncludes(`${field}.localDate`, attempt.localDate);
    const answerKey = answerKeys.find(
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

async function planChangeSet(
  db: Queryable,
  { accountId, sessionId, attempts, now }: AttemptRequest,
): Promise<ChangeSet> {
  const snapshot = await findSnapshot(db, accountId, sessionId, attempts);
  if (!snapshot) {
    throw createNotFoundError('Session', sessionId);
  }
  return {
    snapshot,
    ...mergeAttempts(
      snapshot.relatedAttempts,
      gradeAttempts(snapshot, attempts, now),
    ),
  };
}

/** Advances the stored state if the added attempts follow it in time, and otherwise replays the chapter. */
async function computeChapterState(
  db: Queryable,
  changeSet: ChangeSet,
  chapterId: string,
): Promise<ChapterState> {
  const { session, chapterStates } = changeSet.snapshot;
  const added = changeSet.added.filter(
    attempt => attempt.chapterId === chapterId,
  );
  const state =
    chapterStates.find(stored => stored.chapterId === chapterId) ??
    INITIAL_CHAPTER_STATE;
  const { lastAttemptAt } = state;
  if (
    !lastAttemptAt ||
    added.every(attempt => attempt.answeredAt > lastAttemptAt)
  ) {
    return added.reduce(advanceChapterState, state);
  }
  const stored = await listChapterAttempts(db, session.childId, chapterId);
  return sortAttempts([...stored, ...added]).reduce(
    advanceChapterState,
    INITIAL_CHAPTER_STATE,
  );
}

function computeSchedules({ snapshot, added, superseded }: ChangeSet) {
  const kept = snapshot.relatedAttempts.filter(
    attempt => !superseded.includes(attempt),
  );
  const history = sortAttempts([...kept, ...added]);
  return added.flatMap(({ questionId }) => {
    const schedule = replaySchedule(
      history.filter(attempt => attempt.questionId === questionId),
    );
    return schedule ? { ...schedule, questionId } : [];
  });
}

/** Returns false, and writes nothing, if the child has gained attempts since the snapshot. */
async function saveAddedAttempts(
  db: Queryable,
  changeSet: ChangeSet,
): Promise<boolean> {
  const { snapshot, added } = changeSet;
  if (added.length === 0) {
    return true;
  }
  const chapterStates = [];
  for (const chapterId of new Set(added.map(attempt => attempt.chapterId))) {
    chapterStates.push({
      ...(await computeChapterState(db, changeSet, chapterId)),
      chapterId,
    });
  }
  return insertAttempts(db, snapshot.session, added, {
    chapterStates,
    schedules: computeSchedules(changeSet),
  });
}

/** Stores the attempts and all their effects in the transaction of `client`, under the child's lock. */
export async function applyAttempts(
  client: PoolClient,
  request: AttemptRequest,
): Promise<void> {
  await lockSessionChild(client, request.accountId, request.sessionId);
  const changeSet = await planChangeSet(client, request);
  for (const attempt of changeSet.superseded) {
    await deleteAttempt(client, attempt);
  }
  if (!(await saveAddedAttempts(client, changeSet))) {
    throw new Error('attempts_version changed while the child was locked');
  }
}

/**
 * The most frequent write, so it is optimistic: one read and one atomic statement.
 * Only a concurrent write for the child, or a superseded attempt, needs the lock.
 */
export async function recordAttempts(
  { pool, clock }: AppDependencies,
  accountId: string,
  sessionId: string,
  attempts: Attempt[],
): Promise<void> {
  const request = { accountId, sessionId, attempts, now: clock.now() };
  const changeSet = await planChangeSet(pool, request);
  const isSaved =
    changeSet.superseded.length === 0 &&
    (await saveAddedAttempts(pool, changeSet));
  if (!isSaved) {
    await withTransaction(pool, client => applyAttempts(client, request));
  }
}
