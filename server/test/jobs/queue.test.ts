import { expect, onTestFinished, test, vi } from 'vitest';
import { withTransaction } from '../../src/db/query.js';
import { enqueueJob, unlockStaleJobs } from '../../src/db/job-queue.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();

async function findJob(jobKey) {
  return (
    await app.pool.query('SELECT * FROM graphile_worker.jobs WHERE key = $1', [
      jobKey,
    ])
  ).rows[0];
}

test('a job enqueued in a transaction that rolls back does not exist', async () => {
  const transaction = withTransaction(app.pool, async client => {
    await enqueueJob(
      client,
      'erase_deleted_accounts',
      {},
      { jobKey: 'rolled-back' },
    );
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(await findJob('rolled-back')).toBeUndefined();
});

test('a job that exceeds the timeout fails and is scheduled again', async () => {
  const lockingClient = await app.pool.connect();
  await app.startWorker({ jobTimeoutSec: 1 });
  await lockingClient.query('BEGIN; LOCK TABLE weekly_report_runs');
  onTestFinished(async () => {
    await lockingClient.query('ROLLBACK');
    lockingClient.release();
  });

  await enqueueJob(app.pool, 'build_weekly_reports', {}, { jobKey: 'blocked' });

  await vi.waitFor(
    async () =>
      expect(await findJob('blocked')).toMatchObject({
        locked_at: null,
        last_error: expect.stringContaining('timeout'),
      }),
    { timeout: 20_000 },
  );
});

test("a stale lock is released, and another worker's fresh lock is kept", async () => {
  for (const [jobKey, lockAgeSec] of [
    ['stale', 120],
    ['fresh', 10],
  ]) {
    await enqueueJob(app.pool, 'erase_deleted_accounts', {}, { jobKey });
    await app.pool.query(
      'UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now() - make_interval(secs => $2) WHERE key = $1',
      [jobKey, lockAgeSec],
    );
  }

  await unlockStaleJobs(app.pool, 100);

  expect([await findJob('stale'), await findJob('fresh')]).toMatchObject([
    { locked_by: null },
    { locked_by: 'fresh' },
  ]);
});
