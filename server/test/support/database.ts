import { randomBytes } from 'node:crypto';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';

const POOL_SIZE = 10;

/** Clones the template database for the calling test file, and drops the clone after it. */
export async function createTestDatabase() {
  const templateUrl = inject('templateUrl');
  const databaseUrl = `${templateUrl}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseUrl, templateUrl);
  const pool = createPool(databaseUrl, POOL_SIZE, createLogger('silent'));
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, pool };
}
