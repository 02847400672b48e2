import { expect, test } from 'vitest';
import { withTransaction } from '../../src/db/query.js';
import { createTestDatabase } from '../support/database.js';

const { pool } = await createTestDatabase();

test('a connection sends only the startup parameters that a default PgBouncer accepts', async () => {
  const { rows } = await pool.query(
    "SELECT name FROM pg_settings WHERE source = 'client'",
  );
  expect(rows.map(row => row.name)).toEqual(['client_encoding']);
});

test('a transaction that stays idle is ended by the database', async () => {
  const { rows } = await withTransaction(pool, client =>
    client.query('SHOW idle_in_transaction_session_timeout'),
  );
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});

test('usesGenericPlans applies to its own transaction only', async () => {
  const readPlanCacheMode = async client =>
    (await client.query('SHOW plan_cache_mode')).rows[0].plan_cache_mode;

  expect(
    await withTransaction(pool, readPlanCacheMode, { usesGenericPlans: true }),
  ).toBe('force_generic_plan');
  expect(await withTransaction(pool, readPlanCacheMode)).toBe('auto');
});
