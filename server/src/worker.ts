import { systemClock } from './clock.js';
import { readConfig, workerConfigSchema } from './config.js';
import { connectPool } from './db/pool.js';
import { startWorker } from './jobs/runner.js';
import { runEntry, waitForShutdownSignal } from './lifecycle.js';
import { createHttpModel } from './llm/http-model.js';
import { createLogger } from './logger.js';

await runEntry(async () => {
  const config = readConfig(workerConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // Each of the two job runners holds a connection for LISTEN.
  const pool = await connectPool(
    { ...config, DATABASE_POOL_SIZE: config.DATABASE_POOL_SIZE + 1 },
    logger,
  );

  const worker = await startWorker(
    {
      pool,
      clock: systemClock,
      logger,
      languageModel: createHttpModel(config),
    },
    {
      concurrency: config.WORKER_CONCURRENCY,
      jobTimeoutSec: config.JOB_TIMEOUT_SEC,
    },
  );
  logger.info('worker started');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'worker stopping');
  await worker.stop();
  await pool.end();
});
