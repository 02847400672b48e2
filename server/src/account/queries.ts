import {
  executeStatement,
  queryOptionalRow,
  type Queryable,
} from '../db/query.js';

/** Releases the email address and the Google id for a new account. */
export async function markAccountDeleted(
  db: Queryable,
  accountId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE accounts SET email = NULL, google_subject = NULL, deletion_requested_at = $2 WHERE id = $1',
    [accountId, now],
  );
}

/** Erases one account marked as deleted, and by cascade its records. Returns false if none is left. */
export async function eraseNextDeletedAccount(db: Queryable): Promise<boolean> {
  const erased = await queryOptionalRow(
    db,
    `DELETE FROM accounts
     WHERE id = (
       SELECT id FROM accounts WHERE deletion_requested_at IS NOT NULL
       LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id`,
  );
  return erased !== undefined;
}
