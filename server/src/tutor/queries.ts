import type { PoolClient } from 'pg';
import type { CalendarDate } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { QUESTION_COLUMNS, toStoredItem } from '../questions/queries.js';
import type { Question } from '../questions/schemas.js';
import type { TutorContext } from './tutor-prompt.js';
import type { Turn } from './turns.js';

export interface ThreadKey {
  childId: string;
  questionId: string;
}

export interface ThreadRow extends ThreadKey {
  id: string;
}

type QuestionContext = Pick<TutorContext, 'chapter' | 'question'>;

const THREAD_COLUMNS = `tutor_threads.id, child_id AS "childId", question_id AS "questionId"`;

export function findThreadByKey(
  db: Queryable,
  { childId, questionId }: ThreadKey,
): Promise<ThreadRow | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${THREAD_COLUMNS} FROM tutor_threads WHERE child_id = $1 AND question_id = $2`,
    [childId, questionId],
  );
}

export function findOwnedThread(
  db: Queryable,
  accountId: string,
  threadId: string,
): Promise<ThreadRow | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${THREAD_COLUMNS} FROM tutor_threads JOIN children ON children.id = child_id
     WHERE tutor_threads.id = $1 AND account_id = $2`,
    [threadId, accountId],
  );
}

export function insertThread(
  client: PoolClient,
  { childId, questionId }: ThreadKey,
): Promise<ThreadRow> {
  return queryRow(
    client,
    `INSERT INTO tutor_threads (child_id, question_id) VALUES ($1, $2)
     RETURNING ${THREAD_COLUMNS}`,
    [childId, questionId],
  );
}

export function listTurns(db: Queryable, threadId: string): Promise<Turn[]> {
  return queryRows(
    db,
    `SELECT id, role, kind, text, created_at AS at FROM tutor_turns
     WHERE thread_id = $1 ORDER BY sequence_number`,
    [threadId],
  );
}

export async function insertTurn(
  client: PoolClient,
  threadId: string,
  turn: Turn,
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO tutor_turns (thread_id, id, role, kind, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [threadId, turn.id, turn.role, turn.kind, turn.text, turn.at],
  );
}

export async function getQuestionContext(
  db: Queryable,
  questionId: string,
): Promise<QuestionContext> {
  const { chapter, ...question } = await queryRow<
    Question & Pick<TutorContext, 'chapter'>
  >(
    db,
    `SELECT ${QUESTION_COLUMNS},
       (SELECT json_build_object('subject', subject, 'classLevel', class_level, 'title', title)
        FROM chapters WHERE chapters.id = chapter_id) AS chapter
     FROM questions WHERE id = $1`,
    [questionId],
  );
  return { chapter, question: toStoredItem(question) };
}

/** Counts a message unless the account is at `maxCount`. Returns whether it was counted. */
export async function incrementDailyUsage(
  db: Queryable,
  accountId: string,
  date: CalendarDate,
  maxCount: number,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    `INSERT INTO tutor_daily_usage AS usage (account_id, date, message_count) VALUES ($1, $2, 1)
     ON CONFLICT (account_id, date) DO UPDATE SET message_count = usage.message_count + 1
     WHERE usage.message_count < $3
     RETURNING message_count`,
    [accountId, date, maxCount],
  );
  return row !== undefined;
}

export async function decrementDailyUsage(
  db: Queryable,
  accountId: string,
  date: CalendarDate,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE tutor_daily_usage SET message_count = message_count - 1
     WHERE account_id = $1 AND date = $2`,
    [accountId, date],
  );
}

export async function deleteDailyUsage(
  db: Queryable,
  beforeDate: CalendarDate,
): Promise<void> {
  await executeStatement(db, 'DELETE FROM tutor_daily_usage WHERE date < $1', [
    beforeDate,
  ]);
}
