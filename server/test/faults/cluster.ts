import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { systemClock } from '../../src/clock.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { createClient } from '../support/client.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { startModelServer } from './model-server.js';
import { spawnEntry, waitUntil } from './processes.js';

const REPLICA_COUNT = 2;
/** Below the 10 s that a generation request waits, so that such a request sees its job time out. */
const JOB_TIMEOUT_SEC = 7;

/**
 * Runs the production build for the calling test file: two API processes and two
 * workers on a new database, with local SMTP and model servers. Before each test
 * it clears faults and replaces the processes that the previous test ended.
 */
export async function createCluster() {
  const databaseName = `padak_faults_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    databaseName,
  );
  const logger = createLogger('silent');
  const pool = createPool(databaseUrl, 2, logger);
  const maintenancePool = createPool(
    replaceDatabaseName(databaseUrl, 'postgres'),
    1,
    logger,
  );
  const smtp = await startSmtpServer();
  const model = await startModelServer();
  const settings = {
    ...model.settings,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXY_COUNT: '0',
    SIGN_IN_CODE_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'sign-in@example.org',
    WORKER_CONCURRENCY: '3',
    JOB_TIMEOUT_SEC: String(JOB_TIMEOUT_SEC),
  };
  const processes = [];
  const apis = [];
  const workers = [];
  let requestCount = 0;

  function spawnProcess(entryName) {
    processes.push(spawnEntry(entryName, settings));
    return processes.at(-1);
  }

  async function startApi() {
    const api = spawnProcess('main');
    const { port } = await api.waitForLog('API started');
    const send = (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init);
    return { ...api, send, client: createClient(send) };
  }

  async function startWorker() {
    const worker = spawnProcess('worker');
    await worker.waitForLog('worker started');
    return worker;
  }

  function startMissingProcesses() {
    return Promise.all(
      Array.from({ length: REPLICA_COUNT }, async (_, index) => {
        apis[index] = apis[index]?.isRunning() ? apis[index] : await startApi();
        workers[index] = workers[index]?.isRunning()
          ? workers[index]
          : await startWorker();
      }),
    );
  }

  async function waitForEmptyQueue() {
    await waitUntil(
      async () =>
        (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
    );
  }

  beforeAll(async () => {
    await createDatabase(databaseUrl);
    // Two at once, as when every replica migrates on deployment.
    const migrations = await Promise.all([
      spawnProcess('migrate').closed,
      spawnProcess('migrate').closed,
    ]);
    migrations.forEach(({ exitCode, output }) =>
      expect(exitCode, output).toBe(0),
    );
  });

  beforeEach(async () => {
    smtp.isRefusing = false;
    model.resume();
    await startMissingProcesses();
  });

  afterAll(async () => {
    await Promise.all(processes.map(serverProcess => serverProcess.kill()));
    model.close();
    await Promise.all([smtp.close(), pool.end(), maintenancePool.end()]);
    await dropDatabase(databaseUrl);
  });

  return {
    settings,
    pool,
    model,
    apis,
    workers,
    mailer: smtp,
    clock: systemClock,
    /** Alternates between the API processes, like a load balancer without health checks. */
    client: createClient((path, init) =>
      apis[requestCount++ % REPLICA_COUNT].send(path, init),
    ),
    startMissingProcesses,
    waitForEmptyQueue,

    dropConnections: () =>
      maintenancePool.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [databaseName],
      ),

    allowConnections: isAllowed =>
      maintenancePool.query(
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
      ),
  };
}
