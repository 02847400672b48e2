import { createHash, randomBytes } from 'node:crypto';
import { addTime } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  type Queryable,
} from '../db/query.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_DAYS = 90;
/** Limits writes to last_used_at, so that most requests only read the token. */
const USAGE_UPDATE_INTERVAL_HOURS = 1;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function issueToken(
  db: Queryable,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executeStatement(
    db,
    'INSERT INTO auth_tokens (token_hash, account_id, last_used_at) VALUES ($1, $2, $3)',
    [hashToken(token), accountId, now],
  );
  return token;
}

/** Returns the id of the token's account, or undefined if it is unknown, revoked or expired. */
export async function authenticateToken(
  db: Queryable,
  token: string,
  now: Date,
): Promise<string | undefined> {
  const tokenHash = hashToken(token);
  const row = await queryOptionalRow<{ accountId: string; lastUsedAt: Date }>(
    db,
    `SELECT account_id AS "accountId", last_used_at AS "lastUsedAt"
     FROM auth_tokens WHERE token_hash = $1`,
    [tokenHash],
  );
  if (!row || addTime(row.lastUsedAt, IDLE_TIMEOUT_DAYS, 'day') <= now) {
    return undefined;
  }
  if (addTime(row.lastUsedAt, USAGE_UPDATE_INTERVAL_HOURS, 'hour') <= now) {
    await executeStatement(
      db,
      'UPDATE auth_tokens SET last_used_at = $2 WHERE token_hash = $1',
      [tokenHash, now],
    );
  }
  return row.accountId;
}

export async function revokeToken(db: Queryable, token: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM auth_tokens WHERE token_hash = $1', [
    hashToken(token),
  ]);
}

export async function revokeAccountTokens(
  db: Queryable,
  accountId: string,
): Promise<void> {
  await executeStatement(db, 'DELETE FROM auth_tokens WHERE account_id = $1', [
    accountId,
  ]);
}

export async function deleteExpiredTokens(
  db: Queryable,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM auth_tokens WHERE last_used_at <= $1',
    [addTime(now, -IDLE_TIMEOUT_DAYS, 'day')],
  );
}
