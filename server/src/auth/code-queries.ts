import type { PoolClient } from 'pg';
import {
  executeStatement,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';

export interface Requester {
  emailHmac: Buffer;
  ipAddressHmac: Buffer;
}

interface StoredCode {
  id: number;
  codeHmac: Buffer;
  failedAttemptCount: number;
  createdAt: Date;
  usedAt: Date | null;
}

/** Serialises transactions that pass the same `hmac`, in all processes. */
export async function lockHmac(
  client: PoolClient,
  hmac: Buffer,
): Promise<void> {
  await executeStatement(client, 'SELECT pg_advisory_xact_lock($1)', [
    hmac.readBigInt64BE(),
  ]);
}

/** Returns the codes sent to an email address after `since`, latest first. */
export function listEmailCodes(
  db: Queryable,
  emailHmac: Buffer,
  since: Date,
): Promise<StoredCode[]> {
  return queryRows(
    db,
    `SELECT id, code_hmac AS "codeHmac", failed_attempt_count AS "failedAttemptCount",
       created_at AS "createdAt", used_at AS "usedAt"
     FROM sign_in_codes WHERE email_hmac = $1 AND created_at > $2
     ORDER BY id DESC`,
    [emailHmac, since],
  );
}

/** Returns the codes requested from an IP address after `since`, latest first. */
export function listIpAddressCodes(
  db: Queryable,
  ipAddressHmac: Buffer,
  since: Date,
): Promise<{ createdAt: Date }[]> {
  return queryRows(
    db,
    `SELECT created_at AS "createdAt"
     FROM sign_in_codes WHERE ip_address_hmac = $1 AND created_at > $2
     ORDER BY created_at DESC`,
    [ipAddressHmac, since],
  );
}

export async function insertCode(
  db: Queryable,
  requester: Requester,
  codeHmac: Buffer,
  now: Date,
): Promise<number> {
  const { id } = await queryRow<{ id: number }>(
    db,
    `INSERT INTO sign_in_codes (email_hmac, ip_address_hmac, code_hmac, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [requester.emailHmac, requester.ipAddressHmac, codeHmac, now],
  );
  return id;
}

export async function countFailedAttempt(
  db: Queryable,
  codeId: number,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = $1',
    [codeId],
  );
}

export async function markCodeUsed(
  db: Queryable,
  codeId: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE sign_in_codes SET used_at = $2 WHERE id = $1',
    [codeId, now],
  );
}

export async function deleteCode(db: Queryable, codeId: number): Promise<void> {
  await executeStatement(db, 'DELETE FROM sign_in_codes WHERE id = $1', [
    codeId,
  ]);
}

export async function deleteCodesByEmailHmac(
  db: Queryable,
  emailHmac: Buffer,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM sign_in_codes WHERE email_hmac = $1',
    [emailHmac],
  );
}

export async function deleteCodesUntil(
  db: Queryable,
  until: Date,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM sign_in_codes WHERE created_at <= $1',
    [until],
  );
}
