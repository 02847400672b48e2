import type { Pool } from 'pg';
import { execute } from '../db/query.js';

export async function eraseDeletedAccounts(pool: Pool): Promise<void> {
  await execute(
    pool,
    'DELETE FROM accounts WHERE deletion_requested_at IS NOT NULL',
  );
}
