import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { getOwnedChild, lockOwnedChild } from '../children/access.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { requireServedQuestion } from '../questions/queries.js';
import { rules } from '../rules.js';
import {
  findOwnedThread,
  findThreadByKey,
  getQuestionContext,
  insertTurn,
  listTurns,
  upsertThread,
  type ThreadRow,
  type ThreadKey,
  type TurnRow,
} from './queries.js';
import { requestReply } from './request-reply.js';

interface Thread {
  id: string;
  questionId: string;
  turns: TurnRow[];
  remainingMessageCount: number;
}

interface AnswerState {
  chosenIndex: number | null;
  isLeftBlank?: boolean | undefined;
}

interface TutorMessage extends AnswerState {
  id: string;
  threadId: string;
  message: string;
}

async function loadThread(db: Queryable, row: ThreadRow): Promise<Thread> {
  const turns = await listTurns(db, row.id);
  const messageCount = turns.filter(turn => turn.role === 'student').length;
  return {
    id: row.id,
    questionId: row.questionId,
    turns,
    remainingMessageCount: rules.tutor.maxMessageCount - messageCount,
  };
}

async function loadQuestionState(
  db: Queryable,
  questionId: string,
  { chosenIndex, isLeftBlank = false }: AnswerState,
) {
  return {
    ...(await getQuestionContext(db, questionId)),
    isAnswered: chosenIndex !== null || isLeftBlank,
    chosenIndex,
  };
}

async function appendTurns(
  client: PoolClient,
  threadKey: ThreadKey,
  isAnswered: boolean,
  turns: TurnRow[],
): Promise<Thread> {
  const row = await upsertThread(client, threadKey, isAnswered);
  for (const turn of turns) {
    await insertTurn(client, row.id, turn);
  }
  return loadThread(client, row);
}

/** False if the thread holds only hints although the child has answered. */
function isUpToDate(row: ThreadRow, isAnswered: boolean): boolean {
  return row.isExplained || !isAnswered;
}

/** Gets or creates the thread of a child and question. Its opening replies use no turn. */
export async function openThread(
  dependencies: WorkerDependencies,
  accountId: string,
  request: ThreadKey & AnswerState,
): Promise<Thread> {
  const { pool, clock } = dependencies;
  await getOwnedChild(pool, accountId, request.childId);
  await requireServedQuestion(pool, request.childId, request.questionId);
  const state = await loadQuestionState(pool, request.questionId, request);
  const row = await findThreadByKey(pool, request);
  if (row && isUpToDate(row, state.isAnswered)) {
    return loadThread(pool, row);
  }

  const thread = row && (await loadThread(pool, row));
  let text: string;
  try {
    text = await requestReply(dependencies, accountId, {
      ...state,
      history: thread?.turns ?? [],
      message: null,
    });
  } catch (error) {
    // The history needs no model; the explanation is added on a later visit.
    if (thread && error instanceof ApiError) {
      return thread;
    }
    throw error;
  }

  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, request.childId);
    const latestRow = await findThreadByKey(client, request);
    return latestRow && isUpToDate(latestRow, state.isAnswered)
      ? loadThread(client, latestRow)
      : appendTurns(client, request, state.isAnswered, [
          { id: randomUUID(), role: 'tutor', text, at: clock.now() },
        ]);
  });
}

/**
 * Returns false for a message that the thread already has.
 * @throws ApiError `tutor_turn_limit_reached` for a new message beyond the limit.
 */
function checkIsNewMessage(thread: Thread, messageId: string): boolean {
  if (thread.turns.some(turn => turn.id === messageId)) {
    return false;
  }
  if (thread.remainingMessageCount <= 0) {
    throw new ApiError(
      'tutor_turn_limit_reached',
      `Thread ${thread.id} already has ${rules.tutor.maxMessageCount} follow-ups`,
    );
  }
  return true;
}

/**
 * No connection or lock is held while the model replies. The limit is checked again
 * under the lock, where the message and its reply are stored together or not at all.
 */
export async function sendMessage(
  dependencies: WorkerDependencies,
  accountId: string,
  { id, threadId, message, ...answerState }: TutorMessage,
): Promise<Thread> {
  const { pool, clock } = dependencies;
  const row = await findOwnedThread(pool, accountId, threadId);
  if (!row) {
    throw createNotFoundError('Thread', threadId);
  }
  const thread = await loadThread(pool, row);
  if (!checkIsNewMessage(thread, id)) {
    return thread;
  }

  const sentAt = clock.now();
  const state = await loadQuestionState(pool, row.questionId, answerState);
  const text = await requestReply(dependencies, accountId, {
    ...state,
    history: thread.turns,
    message,
  });

  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, row.childId);
    const latestThread = await loadThread(client, row);
    return checkIsNewMessage(latestThread, id)
      ? appendTurns(client, row, state.isAnswered, [
          { id, role: 'student', text: message, at: sentAt },
          { id: randomUUID(), role: 'tutor', text, at: clock.now() },
        ])
      : latestThread;
  });
}
