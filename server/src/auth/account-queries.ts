import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Queryable,
} from '../db/query.js';

export interface Account {
  id: string;
  email: string;
}

/** Returns the account of `email`, created if needed, and locks it. */
export function upsertAccount(
  client: PoolClient,
  email: string,
  privacyNoticeVersion: number,
  now: Date,
): Promise<Account> {
  return queryRow(
    client,
    `INSERT INTO accounts (email, privacy_notice_version, privacy_notice_accepted_at, created_at)
     VALUES ($1, $2, $3, $3)
     ON CONFLICT (email) DO UPDATE SET
       privacy_notice_version = greatest(accounts.privacy_notice_version, $2),
       privacy_notice_accepted_at = CASE WHEN accounts.privacy_notice_version < $2
         THEN $3 ELSE accounts.privacy_notice_accepted_at END
     RETURNING id, email`,
    [email, privacyNoticeVersion, now],
  );
}

/** Returns undefined if the account is deleted or awaits erasure. */
export function lockAccount(
  client: PoolClient,
  accountId: string,
): Promise<Account | undefined> {
  return queryOptionalRow(
    client,
    'SELECT id, email FROM accounts WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE',
    [accountId],
  );
}

export function lockAccountByGoogleSubject(
  client: PoolClient,
  googleSubject: string,
): Promise<Account | undefined> {
  return queryOptionalRow(
    client,
    'SELECT id, email FROM accounts WHERE google_subject = $1 FOR NO KEY UPDATE',
    [googleSubject],
  );
}

export async function setGoogleSubject(
  db: Queryable,
  accountId: string,
  googleSubject: string,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE accounts SET google_subject = $2 WHERE id = $1',
    [accountId, googleSubject],
  );
}
