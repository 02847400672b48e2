import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  type Queryable,
} from '../db/query.js';
import { createNotFoundError } from '../http/errors.js';
import { CHILD_COLUMNS, type ChildRow } from './queries.js';

const SELECT_OWNED_CHILD = `SELECT ${CHILD_COLUMNS} FROM children WHERE id = $1 AND account_id = $2`;

function requireChild(child: ChildRow | undefined, childId: string): ChildRow {
  if (!child) {
    throw createNotFoundError('Child', childId);
  }
  return child;
}

/** @throws ApiError `not_found` unless the child belongs to the account. */
export async function getOwnedChild(
  db: Queryable,
  accountId: string,
  childId: string,
): Promise<ChildRow> {
  return requireChild(
    await queryOptionalRow(db, SELECT_OWNED_CHILD, [childId, accountId]),
    childId,
  );
}

/**
 * Like `getOwnedChild`, and locks the child until the transaction ends. A write
 * of a child's data takes this lock first, which serialises it with the child's
 * other writes and with the child's deletion.
 */
export async function lockOwnedChild(
  client: PoolClient,
  accountId: string,
  childId: string,
): Promise<ChildRow> {
  return requireChild(
    await queryOptionalRow(client, `${SELECT_OWNED_CHILD} FOR NO KEY UPDATE`, [
      childId,
      accountId,
    ]),
    childId,
  );
}

/**
 * Takes the lock of `lockOwnedChild` on the session's child. Returns the
 * session's immutable columns; read any other after the lock is held.
 * @throws ApiError `not_found` unless the account owns the session.
 */
export async function lockSessionChild(
  client: PoolClient,
  accountId: string,
  sessionId: string,
) {
  const session = await queryOptionalRow<{
    id: string;
    childId: string;
    kind: string;
    timed: boolean;
  }>(
    client,
    `SELECT sessions.id, child_id AS "childId", kind, timed
     FROM sessions JOIN children ON children.id = child_id
     WHERE sessions.id = $1 AND account_id = $2
     FOR NO KEY UPDATE OF children`,
    [sessionId, accountId],
  );
  if (!session) {
    throw createNotFoundError('Session', sessionId);
  }
  return session;
}

/** Takes the lock of `lockOwnedChild` for a write that no account has requested. */
export async function lockChild(
  client: PoolClient,
  childId: string,
): Promise<void> {
  await executeStatement(
    client,
    'SELECT FROM children WHERE id = $1 FOR NO KEY UPDATE',
    [childId],
  );
}
