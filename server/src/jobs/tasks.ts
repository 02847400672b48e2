import type { CronItem, Task } from 'graphile-worker';
import { eraseDeletedAccounts } from '../account/service.js';
import { deleteExpiredTokens } from '../auth/tokens.js';
import type { WorkerDependencies } from '../dependencies.js';
import type { TaskName } from './queue.js';

/**
 * A job can run more than once, so every task is idempotent. A long task stops
 * when `helpers.abortSignal` aborts, at the job timeout or at shutdown.
 */
export function createTasks(
  dependencies: WorkerDependencies,
): Partial<Record<TaskName, Task>> {
  const { pool, clock } = dependencies;
  return {
    delete_expired_credentials: () => deleteExpiredTokens(pool, clock.now()),
    erase_deleted_accounts: () => eraseDeletedAccounts(pool),
  };
}

/** Times are UTC. Each tick adds one job, however many workers run. */
export const schedule: (CronItem & { task: TaskName })[] = [
  { task: 'delete_expired_credentials', match: '10 * * * *' },
  { task: 'erase_deleted_accounts', match: '20 * * * *' },
];
