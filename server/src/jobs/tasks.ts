import type { CronItem, Task } from 'graphile-worker';
import { eraseDeletedAccounts } from '../account/service.js';
import { deleteExpiredCodes } from '../auth/codes.js';
import { deleteExpiredTokens } from '../auth/tokens.js';
import { deleteExpiredReceipts } from '../deletions/receipts.js';
import type { WorkerDependencies } from '../dependencies.js';
import { runGenerationJob } from '../questions/generation/job.js';
import { buildWeeklyReports } from '../reports/job.js';
import { deleteExpiredUsage } from './delete-expired-usage.js';
import type { TaskName } from '../db/job-queue.js';

/**
 * A job can run more than once, so every task is idempotent. A long task stops
 * when `helpers.abortSignal` aborts, at the job timeout or at shutdown.
 */
export function createTasks(
  dependencies: WorkerDependencies,
): Record<TaskName, Task> {
  const { pool, clock } = dependencies;
  return {
    build_weekly_reports: (_payload, { abortSignal }) =>
      buildWeeklyReports(dependencies, abortSignal),
    delete_expired_credentials: async () => {
      await deleteExpiredCodes(pool, clock.now());
      await deleteExpiredTokens(pool, clock.now());
      await deleteExpiredReceipts(pool, clock.now());
    },
    delete_expired_usage: () => deleteExpiredUsage(pool, clock.now()),
    erase_deleted_accounts: (_payload, { abortSignal }) =>
      eraseDeletedAccounts(pool, abortSignal),
    generate_questions: (payload, { abortSignal }) =>
      runGenerationJob(dependencies, payload, abortSignal),
  };
}

/** Times are UTC. Each tick adds one job, however many workers run. */
export const cronItems: (CronItem & { task: TaskName })[] = [
  // Includes 08:00 on Monday in India. The other ticks catch up after downtime.
  { task: 'build_weekly_reports', match: '*/15 * * * *' },
  { task: 'delete_expired_credentials', match: '10 * * * *' },
  { task: 'erase_deleted_accounts', match: '20 * * * *' },
  // 03:10 in India.
  { task: 'delete_expired_usage', match: '40 21 * * *' },
];
