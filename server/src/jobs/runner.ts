import { once } from 'node:events';
import {
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { WorkerDependencies } from '../dependencies.js';
import { createJobLogger } from '../db/job-logger.js';
import { unlockStaleJobs } from '../db/job-queue.js';
import { createTasks, cronItems } from './tasks.js';

/** The interval between checks for stale locks, and the time allowed for recording a timeout. */
const UNLOCK_INTERVAL_SEC = 5;

const MAINTENANCE_CONCURRENCY = 2;

interface WorkerOptions {
  /** Of generation jobs. The other jobs have workers of their own, so a hanging model cannot delay them. */
  concurrency: number;
  jobTimeoutSec: number;
}

interface Worker {
  /** Stops taking jobs, and resolves when running jobs have finished or been aborted. */
  stop(): Promise<void>;
}

/** Fails `task` after `timeoutSec`, so that an older lock always means a dead worker. */
function withTimeout(task: Task, timeoutSec: number): Task {
  return async (payload, helpers) => {
    // Node 20 can garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to.
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort(
        new Error(`Job exceeded its timeout of ${timeoutSec} s`),
      );
    }, timeoutSec * 1000);
    const abortSignal = AbortSignal.any([
      helpers.abortSignal,
      controller.signal,
    ]);
    const aborted = once(abortSignal, 'abort').then(() => {
      abortSignal.throwIfAborted();
    });
    try {
      await Promise.race([task(payload, { ...helpers, abortSignal }), aborted]);
    } finally {
      clearTimeout(timer);
      // Removes the listener, which would otherwise keep abortSignal in memory.
      controller.abort();
    }
  };
}

export async function startWorker(
  dependencies: WorkerDependencies,
  { concurrency, jobTimeoutSec }: WorkerOptions,
): Promise<Worker> {
  const { pool, logger } = dependencies;
  const startRunner = (
    tasks: Record<string, Task>,
    options: Pick<RunnerOptions, 'concurrency' | 'parsedCronItems'>,
  ) =>
    run({
      ...options,
      pgPool: pool,
      logger: createJobLogger(logger),
      taskList: Object.fromEntries(
        Object.entries(tasks).map(([name, task]) => [
          name,
          withTimeout(task, jobTimeoutSec),
        ]),
      ),
      noHandleSignals: true,
    });
  const { generate_questions, ...maintenanceTasks } = createTasks(dependencies);
  const runners = [
    await startRunner(
      { generate_questions },
      { concurrency, parsedCronItems: [] },
    ),
    await startRunner(maintenanceTasks, {
      concurrency: MAINTENANCE_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
    }),
  ];
  const unlockTimer = setInterval(() => {
    unlockStaleJobs(pool, jobTimeoutSec + UNLOCK_INTERVAL_SEC).catch(
      (error: unknown) => {
        logger.warn({ err: error }, 'unlocking stale jobs failed');
      },
    );
  }, UNLOCK_INTERVAL_SEC * 1000);
  return {
    async stop() {
      clearInterval(unlockTimer);
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
