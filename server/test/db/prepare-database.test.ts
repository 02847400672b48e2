import { expect, onTestFinished, test, vi } from 'vitest';
import { withTransaction } from '../../src/db/query.js';
import { createLogger } from '../../src/logger.js';
import { prepareDatabase } from '../../src/prepare-database.js';
import { createTestDatabase } from '../support/database.js';

const { pool, databaseUrl } = await createTestDatabase();

async function isLockAwaited() {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

test('loading the content waits for another replica for longer than the query timeout', async () => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  onTestFinished(() => vi.useRealTimers());
  let outcome;

  await withTransaction(pool, async client => {
    await client.query('LOCK olympiads');
    outcome = prepareDatabase(databaseUrl, createLogger('silent')).then(
      () => 'loaded',
      error => error,
    );
    await expect.poll(isLockAwaited).toBe(true);
    vi.advanceTimersByTime(600_000);
  });

  expect(await outcome).toBe('loaded');
});
