import type { Pool } from 'pg';
import { lockAccount } from '../auth/account-queries.js';
import { deleteCodesOfEmail } from '../auth/codes.js';
import { revokeAccountTokens } from '../auth/tokens.js';
import { withTransaction } from '../db/query.js';
import { logDeletion } from '../deletions/log.js';
import { insertDeletionReceipt } from '../deletions/receipts.js';
import type { AppDependencies } from '../dependencies.js';
import { enqueueJob } from '../db/job-queue.js';
import { eraseNextDeletedAccount, markAccountDeleted } from './queries.js';

/** Makes the account unreachable at once, and leaves the erasure of its records to a job. */
export async function requestAccountDeletion(
  { pool, clock, logger, signInCodeSecret }: AppDependencies,
  accountId: string,
  token: string,
): Promise<void> {
  await withTransaction(pool, async client => {
    await insertDeletionReceipt(client, { token }, clock.now());
    const account = await lockAccount(client, accountId);
    if (!account) {
      return;
    }
    await revokeAccountTokens(client, accountId);
    await deleteCodesOfEmail(client, signInCodeSecret, account.email);
    await markAccountDeleted(client, accountId, clock.now());
    await enqueueJob(client, 'erase_deleted_accounts');
  });
  logDeletion(logger, 'account', accountId);
}

export async function eraseDeletedAccounts(
  pool: Pool,
  abortSignal: AbortSignal,
): Promise<void> {
  while (await eraseNextDeletedAccount(pool)) {
    abortSignal.throwIfAborted();
  }
}
