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

/** Reads the tables from the catalogue, so that a future table is covered too. */
async function listTables(pool) {
  const { rows } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  return rows.map(row => row.name);
}

/** Returns the tables that have a row with one of `values` anywhere in it. */
export async function findTablesContaining(pool, values) {
  const matches = [];
  for (const table of await listTables(pool)) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${table} AS entry WHERE entry::text LIKE ANY($1) LIMIT 1`,
      [values.map(value => `%${value}%`)],
    );
    if (rowCount > 0) {
      matches.push(table);
    }
  }
  return matches;
}

/** Returns a checksum of each table's rows, to show that a request changed nothing. */
export async function checksumTables(pool) {
  const checksums = {};
  for (const table of await listTables(pool)) {
    const { rows } = await pool.query(
      `SELECT sum(hashtext(entry::text)) AS checksum FROM ${table} AS entry`,
    );
    checksums[table] = rows[0].checksum;
  }
  return checksums;
}
