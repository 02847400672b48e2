import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { PoolClient } from 'pg';
import { addTime } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { rules } from '../rules.js';
import { sumBy } from '../sum-by.js';
import {
  countFailedAttempt,
  deleteCode,
  deleteCodesUntil,
  deleteCodesByEmailHmac,
  insertCode,
  listEmailCodes,
  listIpAddressCodes,
  lockHmac,
  markCodeUsed,
  type Requester,
} from './code-queries.js';
import { getRetryAfterSec, type RateLimit } from './rate-limit.js';

export const RESEND_INTERVAL_SEC = 30;

const EMAIL_LIMITS: RateLimit[] = [
  { maxCount: 1, windowSec: RESEND_INTERVAL_SEC },
  { maxCount: 5, windowSec: 3600 },
];
/** Hundreds of parents can share the IP address of a school or a mobile carrier. */
export const IP_ADDRESS_LIMIT: RateLimit = { maxCount: 2000, windowSec: 3600 };
const MAX_FAILED_ATTEMPTS_PER_CODE = 5;
/** Counted over the retained codes, so that asking for a new code does not reset it. */
const MAX_FAILED_ATTEMPTS_PER_EMAIL = 100;
const CODE_RETENTION_HOURS = rules.signIn.codeRetentionHours;

function computeHmac(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

function getRetentionStart(now: Date): Date {
  return addTime(now, -CODE_RETENTION_HOURS, 'hour');
}

function generateCode(): string {
  const { codeLength } = rules.signIn;
  return String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
}

async function enforceRateLimits(
  client: PoolClient,
  requester: Requester,
  now: Date,
): Promise<void> {
  await lockHmac(client, requester.ipAddressHmac);
  await lockHmac(client, requester.emailHmac);
  const emailCodes = await listEmailCodes(
    client,
    requester.emailHmac,
    getRetentionStart(now),
  );
  const ipAddressCodes = await listIpAddressCodes(
    client,
    requester.ipAddressHmac,
    addTime(now, -IP_ADDRESS_LIMIT.windowSec, 'second'),
  );
  const retryAfterSec = Math.max(
    ...EMAIL_LIMITS.map(limit => getRetryAfterSec(limit, emailCodes, now)),
    getRetryAfterSec(IP_ADDRESS_LIMIT, ipAddressCodes, now),
  );
  if (retryAfterSec > 0) {
    throw new ApiError(
      'rate_limited',
      `Too many sign-in codes requested; retry in ${retryAfterSec} s`,
      { retryAfterSec },
    );
  }
}

/** Emails a new code, which replaces any earlier one. A failed delivery counts against no limit. */
export async function sendSignInCode(
  { pool, clock, mailer, signInCodeSecret: secret }: AppDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const now = clock.now();
  const code = generateCode();
  const requester = {
    emailHmac: computeHmac(secret, email),
    ipAddressHmac: computeHmac(secret, ipAddress),
  };
  const codeId = await withTransaction(pool, async client => {
    await enforceRateLimits(client, requester, now);
    return insertCode(client, requester, computeHmac(secret, email, code), now);
  });
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    await deleteCode(pool, codeId);
    throw new ApiError(
      'mail_unavailable',
      'The mail server did not accept the message',
      { cause: error },
    );
  }
}

/**
 * Marks `code` as used if it is the valid code of `email`. A refusal is returned
 * instead of thrown, because the caller has to commit the failed attempt.
 */
export async function consumeSignInCode(
  client: PoolClient,
  secret: string,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<ApiError | undefined> {
  const emailHmac = computeHmac(secret, email);
  await lockHmac(client, emailHmac);
  const codes = await listEmailCodes(client, emailHmac, getRetentionStart(now));
  const [latest] = codes;
  if (!latest || latest.usedAt) {
    return new ApiError(
      'invalid_code',
      'No unused code exists for this email',
      { field: 'code' },
    );
  }
  if (
    latest.failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_CODE ||
    sumBy(codes, stored => stored.failedAttemptCount) >=
      MAX_FAILED_ATTEMPTS_PER_EMAIL
  ) {
    return new ApiError(
      'too_many_code_attempts',
      'Too many incorrect codes for this email',
    );
  }
  if (
    addTime(latest.createdAt, rules.signIn.codeLifetimeMinutes, 'minute') <= now
  ) {
    return new ApiError('code_expired', 'The code has expired', {
      field: 'code',
    });
  }
  const codeHmac = computeHmac(secret, email, code);
  const match = codes.find(stored =>
    timingSafeEqual(stored.codeHmac, codeHmac),
  );
  if (match !== latest) {
    await countFailedAttempt(client, latest.id);
    return match
      ? new ApiError('code_replaced', 'A newer code has replaced this one', {
          field: 'code',
        })
      : new ApiError('invalid_code', 'The code is incorrect', {
          field: 'code',
        });
  }
  await markCodeUsed(client, latest.id, now);
  return undefined;
}

export function deleteCodesOfEmail(
  db: Queryable,
  secret: string,
  email: string,
): Promise<void> {
  return deleteCodesByEmailHmac(db, computeHmac(secret, email));
}

export function deleteExpiredCodes(db: Queryable, now: Date): Promise<void> {
  return deleteCodesUntil(db, getRetentionStart(now));
}
