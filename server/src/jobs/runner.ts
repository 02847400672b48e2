import { once } from 'node:events';
import { parseCronItems, run, type Task, type TaskList } from 'graphile-worker';
import type { WorkerDependencies } from '../dependencies.js';
import { createJobLogger } from '../db/job-logger.js';
import { unlockStaleJobs } from '../db/job-queue.js';
import { createTasks, cronItems } from './tasks.js';

/** How often stale locks are looked for, and the time allowed for recording a timeout. */
const UNLOCK_INTERVAL_SEC = 5;

export interface WorkerOptions {
  concurrency: number;
  jobTimeoutSec: number;
}

export interface Worker {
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
  const taskList: TaskList = Object.fromEntries(
    Object.entries(createTasks(dependencies)).map(([name, task]) => [
      name,
      withTimeout(task, jobTimeoutSec),
    ]),
  );
  const runner = await run({
    pgPool: pool,
    logger: createJobLogger(logger),
    concurrency,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    noHandleSignals: true,
  });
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
      await runner.stop();
    },
  };
}
