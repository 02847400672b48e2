import { parseArgs } from 'node:util';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { mount } from 'hono/mount';
import pretty from 'pino-pretty';
import { z } from 'zod';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import {
  apiConfigSchema,
  readConfig,
  workerConfigSchema,
} from '../src/config.js';
import { connectPool } from '../src/db/pool.js';
import { prepareDatabase } from '../src/prepare-database.js';
import { startHttpServer } from '../src/http/server.js';
import { startWorker } from '../src/jobs/runner.js';
import { runEntry, waitForShutdownSignal } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { TEMPLATES } from '../src/templates/registry.js';
import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
} from './databases.js';
import { DemoAccount } from './demo/account.js';
import { createDevModel } from './dev-model.js';
import { createFakeGoogle } from './fake-google.js';
import { FakeMailer } from './fake-mailer.js';
import { FakeModel } from './fake-model/fake-model.js';
import { createDevRoutes } from './routes.js';

const { DATABASE_URL, DATABASE_POOL_SIZE, LOG_LEVEL, HOST, PORT } =
  apiConfigSchema.shape;
const { WORKER_CONCURRENCY, JOB_TIMEOUT_SEC } = workerConfigSchema.shape;

const devConfigSchema = z.object({
  DATABASE_URL: DATABASE_URL.default(DEFAULT_DATABASE_URL),
  DATABASE_POOL_SIZE,
  LOG_LEVEL,
  // The dev routes can sign anyone in, so other hosts have no access by default.
  HOST: HOST.unwrap().default('127.0.0.1'),
  PORT,
  WORKER_CONCURRENCY,
  JOB_TIMEOUT_SEC,
});

await runEntry(async () => {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' } },
  });
  const config = readConfig(devConfigSchema, process.env);
  const logger = createLogger(
    config.LOG_LEVEL,
    pretty({ ignore: 'pid,hostname,requestId', singleLine: true, sync: true }),
  );

  if (flags.reset) {
    await dropDatabase(config.DATABASE_URL);
  }
  await createDatabase(config.DATABASE_URL);
  await prepareDatabase(config.DATABASE_URL, logger);

  const pool = await connectPool(config, logger);
  const { languageModel, fakeModel } = await createDevModel(
    process.env,
    logger,
  );
  const google = await createFakeGoogle(systemClock);
  const mailer = new FakeMailer(({ email, code }) => {
    logger.info(`Sign-in code for ${email}: ${code}`);
  });
  const dependencies = {
    pool,
    clock: systemClock,
    logger,
    languageModel,
    mailer,
    templates: TEMPLATES,
    googleKeySet: google.keySet,
    googleClientIds: [google.clientId],
    signInCodeSecret: 'padak-dev-secret',
    trustedProxyCount: 0,
  };
  const demoAccount = new DemoAccount({
    ...dependencies,
    // Without latency or faults, and never the configured model.
    languageModel: new FakeModel({ writeQuestion: fakeModel.writeQuestion }),
    logger: logger.child({}, { level: 'error' }),
  });
  await demoAccount.ensureAccount();

  const api = createApp(dependencies).route(
    '/',
    createDevRoutes({ mailer, google, fakeModel, demoAccount }),
  );
  const app = new Hono().use(cors()).all('*', mount(api.fetch));
  const server = await startHttpServer(app, config.HOST, config.PORT);
  const worker = await startWorker(dependencies, {
    concurrency: config.WORKER_CONCURRENCY,
    jobTimeoutSec: config.JOB_TIMEOUT_SEC,
  });
  logger.info(
    `API and worker are running at http://${config.HOST}:${server.port}`,
  );

  await waitForShutdownSignal();
  await Promise.all([server.close(), worker.stop()]);
  await pool.end();
});
