import { randomUUID } from 'node:crypto';
import { getOwnedChild, lockOwnedChild } from '../children/access.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { requireServedQuestion } from '../questions/queries.js';
import { rules } from '../rules.js';
import { getDistressReply } from './compose-reply.js';
import { showsDistress } from './distress.js';
import {
  findOwnedThread,
  findThreadByKey,
  getQuestionContext,
  insertThread,
  insertTurn,
  listTurns,
  type ThreadRow,
  type ThreadKey,
} from './queries.js';
import { requestReply } from './request-reply.js';
import {
  countFollowUps,
  hasOpeningReply,
  listPromptTurns,
  listVisibleTurns,
  type Turn,
} from './turns.js';
import type { TutorContext } from './tutor-prompt.js';

/** Safety turns count against no limit, so past this size they are answered and not stored. */
const MAX_STORED_TURN_COUNT = 200;

interface Thread {
  id: string;
  questionId: string;
  turns: Omit<Turn, 'kind'>[];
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

function describeThread(
  row: ThreadRow,
  turns: Turn[],
  isAnswered: boolean,
): Thread {
  return {
    id: row.id,
    questionId: row.questionId,
    turns: listVisibleTurns(turns, isAnswered).map(
      ({ id, role, text, at }) => ({ id, role, text, at }),
    ),
    remainingMessageCount: rules.tutor.maxMessageCount - countFollowUps(turns),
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
  const { isAnswered } = state;
  const row = await findThreadByKey(pool, request);
  const turns = row ? await listTurns(pool, row.id) : [];
  if (row && hasOpeningReply(turns, isAnswered)) {
    return describeThread(row, turns, isAnswered);
  }

  const { text } = await requestReply(dependencies, accountId, {
    ...state,
    history: listPromptTurns(turns, isAnswered),
    message: null,
  });

  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, request.childId);
    const latestRow =
      (await findThreadByKey(client, request)) ??
      (await insertThread(client, request));
    if (!hasOpeningReply(await listTurns(client, latestRow.id), isAnswered)) {
      await insertTurn(client, latestRow.id, {
        id: randomUUID(),
        role: 'tutor',
        kind: isAnswered ? 'explanation' : 'hint',
        text,
        at: clock.now(),
      });
    }
    return describeThread(
      latestRow,
      await listTurns(client, latestRow.id),
      isAnswered,
    );
  });
}

function requireFollowUpLeft(threadId: string, turns: Turn[]): void {
  if (countFollowUps(turns) >= rules.tutor.maxMessageCount) {
    throw new ApiError(
      'tutor_turn_limit_reached',
      `Thread ${threadId} already has ${rules.tutor.maxMessageCount} follow-ups`,
    );
  }
}

/** Returns the message and its reply. Distress is answered past every limit, and with the model down. */
async function buildExchange(
  dependencies: WorkerDependencies,
  accountId: string,
  { id, threadId, message }: TutorMessage,
  state: Omit<TutorContext, 'history' | 'message'>,
  turns: Turn[],
): Promise<Turn[]> {
  const sentAt = dependencies.clock.now();
  const context = {
    ...state,
    history: listPromptTurns(turns, state.isAnswered),
    message,
  };
  const isDistress = showsDistress(message);
  if (!isDistress) {
    requireFollowUpLeft(threadId, turns);
  }
  const { text, isSafetyReply } = isDistress
    ? getDistressReply(context)
    : await requestReply(dependencies, accountId, context);
  const followUpKind = state.isAnswered ? 'discussion' : 'hint';
  const kind = isSafetyReply ? 'safety' : followUpKind;
  return [
    { id, role: 'student', kind, text: message, at: sentAt },
    {
      id: randomUUID(),
      role: 'tutor',
      kind,
      text,
      at: dependencies.clock.now(),
    },
  ];
}

/**
 * No connection or lock is held while the model replies. The limit is checked again
 * under the lock, where the message and its reply are stored together or not at all.
 */
export async function sendMessage(
  dependencies: WorkerDependencies,
  accountId: string,
  request: TutorMessage,
): Promise<Thread> {
  const { pool } = dependencies;
  const row = await findOwnedThread(pool, accountId, request.threadId);
  if (!row) {
    throw createNotFoundError('Thread', request.threadId);
  }
  const state = await loadQuestionState(pool, row.questionId, request);
  const isStored = (turns: Turn[]) => turns.some(({ id }) => id === request.id);
  const turns = await listTurns(pool, row.id);
  if (isStored(turns)) {
    return describeThread(row, turns, state.isAnswered);
  }

  const exchange = await buildExchange(
    dependencies,
    accountId,
    request,
    state,
    turns,
  );

  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, row.childId);
    const latestTurns = await listTurns(client, row.id);
    if (isStored(latestTurns)) {
      return describeThread(row, latestTurns, state.isAnswered);
    }
    const usesFollowUp = countFollowUps(exchange) > 0;
    if (usesFollowUp) {
      requireFollowUpLeft(row.id, latestTurns);
    }
    if (usesFollowUp || latestTurns.length < MAX_STORED_TURN_COUNT) {
      for (const turn of exchange) {
        await insertTurn(client, row.id, turn);
      }
    }
    return describeThread(row, [...latestTurns, ...exchange], state.isAnswered);
  });
}
