import { loadContent } from './content/load-content.js';
import type { Logger } from './logger.js';
import { migrateDatabase } from './db/migrations.js';
import { checkConnection, createPool } from './db/pool.js';

const POOL_SIZE = 2;

/** Brings an existing database up to date: its schema, then its content. Idempotent. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  // An upgrade rewrites rows of every child, and may first wait for another replica's.
  const pool = createPool(databaseUrl, POOL_SIZE, logger, {
    queryTimeoutMs: 0,
  });
  try {
    await checkConnection(pool);
    await migrateDatabase(databaseUrl, logger);
    await loadContent(pool);
  } finally {
    await pool.end();
  }
}
