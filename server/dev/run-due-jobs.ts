import { runOnce } from 'graphile-worker';
import type { WorkerDependencies } from '../src/dependencies.js';
import { createJobLogger } from '../src/db/job-logger.js';
import { createTasks } from '../src/jobs/tasks.js';

/** Runs the jobs that are due, one at a time, until none is left. */
export function runDueJobs(dependencies: WorkerDependencies): Promise<void> {
  return runOnce({
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    taskList: createTasks(dependencies),
    noHandleSignals: true,
  });
}
