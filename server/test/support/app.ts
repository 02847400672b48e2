import { beforeEach, onTestFinished } from 'vitest';
import { FakeClock } from '../../dev/fake-clock.js';
import { createFakeGoogle } from '../../dev/fake-google.js';
import { FakeMailer } from '../../dev/fake-mailer.js';
import { FakeModel } from '../../dev/fake-model/fake-model.js';
import { runDueJobs } from '../../dev/run-due-jobs.js';
import { createApp } from '../../src/app.js';
import { startWorker } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { createClient } from './client.js';
import { createTestDatabase } from './database.js';

/** The clock's time at the start of every test: a Sunday. */
export const START_TIME = '2027-01-10T16:00:00+05:30';
export const TODAY = '2027-01-10';

/** Returns a client without a token, for an app built from `dependencies`. */
export function createAppClient(dependencies, remoteAddress = '127.0.0.1') {
  const app = createApp(dependencies);
  const bindings = { incoming: { socket: { remoteAddress } } };
  return createClient((path, init) => app.request(path, init, bindings));
}

/**
 * Builds the real app on its own database, with fakes for the outside world.
 * Call it once, at the top level of a test file. `overrides` replaces dependencies.
 */
export async function createTestApp(overrides = {}) {
  const { pool, databaseUrl } = await createTestDatabase();
  const clock = new FakeClock(new Date(START_TIME));
  const google = await createFakeGoogle(clock);
  const dependencies = {
    pool,
    clock,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    languageModel: new FakeModel(),
    templates: [],
    mailer: new FakeMailer(),
    googleKeySet: google.keySet,
    googleClientIds: [google.clientId],
    signInCodeSecret: 'test-secret',
    trustedProxyCount: 0,
    ...overrides,
  };
  beforeEach(() => clock.set(START_TIME));

  return {
    ...dependencies,
    dependencies,
    databaseUrl,
    google,
    client: createAppClient(dependencies),

    runJobs: () => runDueJobs(dependencies),

    /** Runs a real worker until the current test ends. */
    async startWorker(options = {}) {
      const worker = await startWorker(dependencies, {
        concurrency: 4,
        jobTimeoutSec: 60,
        ...options,
      });
      onTestFinished(() => worker.stop());
    },
  };
}
