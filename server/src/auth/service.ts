import {
  lockAccountByGoogleSubject,
  setGoogleSubject,
  upsertAccount,
  type Account,
} from './account-queries.js';
import { withTransaction } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { consumeSignInCode } from './codes.js';
import { verifyGoogleIdToken } from './google.js';
import { issueToken } from './tokens.js';

export interface SignIn {
  token: string;
  account: Account;
}

export async function signInWithCode(
  { pool, clock, signInCodeSecret }: AppDependencies,
  request: { email: string; code: string; privacyNoticeVersion: number },
): Promise<SignIn> {
  const now = clock.now();
  const result = await withTransaction(pool, async client => {
    const refusal = await consumeSignInCode(
      client,
      signInCodeSecret,
      request,
      now,
    );
    if (refusal) {
      return refusal;
    }
    const account = await upsertAccount(
      client,
      request.email,
      request.privacyNoticeVersion,
      now,
    );
    return { token: await issueToken(client, account.id, now), account };
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}

/**
 * An address that Google does not host cannot create an account either: its
 * real owner would later sign in by code to an account that another person holds.
 */
export async function signInWithGoogle(
  dependencies: AppDependencies,
  request: { idToken: string; privacyNoticeVersion: number },
): Promise<SignIn> {
  const identity = await verifyGoogleIdToken(dependencies, request.idToken);
  const now = dependencies.clock.now();
  return withTransaction(dependencies.pool, async client => {
    const linkedAccount = await lockAccountByGoogleSubject(
      client,
      identity.subject,
    );
    if (!linkedAccount && !identity.isAuthoritative) {
      throw new ApiError(
        'email_code_required',
        'Google is not authoritative for this email; sign in with an emailed code',
      );
    }
    const email = linkedAccount?.email ?? identity.email;
    const account = await upsertAccount(
      client,
      email,
      request.privacyNoticeVersion,
      now,
    );
    await setGoogleSubject(client, account.id, identity.subject);
    return { token: await issueToken(client, account.id, now), account };
  });
}
