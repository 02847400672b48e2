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
