import { createHash } from 'node:crypto';
import { addTime } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  type Queryable,
} from '../db/query.js';

const RETENTION_DAYS = 30;

/** What a retry presents again: the revoked token of an account, or the id of its child. */
type DeletionRequest =
  { token: string } | { accountId: string; childId: string };

function hashRequest(request: DeletionRequest): Buffer {
  const key =
    'token' in request
      ? request.token
      : `${request.accountId}/${request.childId}`;
  return createHash('sha256').update(key).digest();
}

export async function insertDeletionReceipt(
  db: Queryable,
  request: DeletionRequest,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO deletion_receipts (request_hash, created_at) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [hashRequest(request), now],
  );
}

export async function hasDeletionReceipt(
  db: Queryable,
  request: DeletionRequest,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM deletion_receipts WHERE request_hash = $1',
    [hashRequest(request)],
  );
  return row !== undefined;
}

export async function deleteExpiredReceipts(
  db: Queryable,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM deletion_receipts WHERE created_at <= $1',
    [addTime(now, -RETENTION_DAYS, 'day')],
  );
}
