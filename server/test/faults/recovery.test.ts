import { beforeEach, expect, test } from 'vitest';
import { createEmail, createFamily, signIn } from '../support/accounts.js';
import { describeError } from '../support/errors.js';
import {
  addEmptyChapter,
  completeSession,
  requestBatch,
} from '../support/question-pool.js';
import { createCluster } from './cluster.js';
import {
  createDevice,
  expectEachAttemptCountedOnce,
  startPracticeNow,
  syncDevice,
} from './device.js';
import { waitUntil } from './processes.js';

const DEVICE_COUNT = 12;

const cluster = await createCluster();

beforeEach(() => cluster.waitForEmptyQueue());

/** Syncs the devices, and runs each of `faults` at the next 50th acknowledgement. */
async function syncWithFaults(devices, faults) {
  const pendingFaults = [...faults];
  const injections = [];
  let acknowledgedCount = 0;
  const injectNextFault = () => {
    if (++acknowledgedCount % 50 === 0) {
      injections.push(pendingFaults.shift()?.());
    }
  };
  await Promise.all(devices.map(device => syncDevice(device, injectNextFault)));
  await Promise.all(injections);
}

async function createDevices() {
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createDevice(cluster)),
  );
  await cluster.waitForEmptyQueue();
  return devices;
}

/** Starts a practice on a chapter without questions, so that only a worker can fill it. */
async function startEmptyPractice() {
  const family = await createFamily(cluster);
  return {
    family,
    session: await startPracticeNow(family, await addEmptyChapter(cluster)),
  };
}

async function expectGenerationToWork() {
  const { family, session } = await startEmptyPractice();
  expect((await completeSession(family, session)).questions).toHaveLength(10);
}

function expectNoProcessToHaveExited() {
  expect(
    [...cluster.apis, ...cluster.workers].map(({ isRunning }) => isRunning()),
  ).toEqual([true, true, true, true]);
}

async function listBatchStatuses({ chapterIds }) {
  const { rows } = await cluster.pool.query(
    'SELECT status FROM generation_batches WHERE chapter_id = ANY($1)',
    [chapterIds],
  );
  return rows.map(row => row.status);
}

test('an API process killed during a sync loses no attempt and counts none twice', async () => {
  const devices = await createDevices();

  await syncWithFaults(devices, [() => cluster.apis[0].kill()]);

  expect(devices.flatMap(device => device.failures)).toContain('network_error');
  await cluster.startMissingProcesses();
  await Promise.all(devices.map(expectEachAttemptCountedOnce));
});

test('database connections dropped during a sync lose no attempt, and service returns without a restart', async () => {
  const devices = await createDevices();

  await syncWithFaults(devices, Array(3).fill(cluster.dropConnections));

  expect(new Set(devices.flatMap(device => device.failures))).toEqual(
    new Set([503]),
  );
  await Promise.all(devices.map(expectEachAttemptCountedOnce));
  await expectGenerationToWork();
  expectNoProcessToHaveExited();
});

test('while the database refuses connections the API is alive but not ready, and then it recovers', async () => {
  const device = await createDevice(cluster);
  await cluster.waitForEmptyQueue();

  await cluster.allowConnections(false);
  await cluster.dropConnections();
  const sync = syncDevice(device);
  await waitUntil(() => device.failures.length >= 40);
  const responses = await Promise.all(
    ['/health', '/ready'].map(cluster.client.get),
  );
  await cluster.allowConnections(true);
  await sync;

  expect(responses).toMatchObject([
    { status: 200 },
    describeError(503, 'service_unavailable'),
  ]);
  await expectEachAttemptCountedOnce(device);
  await expectGenerationToWork();
  expectNoProcessToHaveExited();
});

test('the jobs of a killed worker run again on the other worker', async () => {
  // With the second worker stopped, the first is certain to hold the jobs.
  await cluster.workers[1].kill('SIGTERM');
  cluster.model.hang();
  const { family, session } = await startEmptyPractice();
  await waitUntil(
    () => cluster.model.countHeldRequests() === session.pendingBatches.length,
  );

  await cluster.workers[0].kill();
  cluster.model.resume();
  await cluster.startMissingProcesses();
  await cluster.waitForEmptyQueue();

  expect(await listBatchStatuses(session)).toEqual([
    'succeeded',
    'succeeded',
    'succeeded',
  ]);
  expect((await completeSession(family, session)).questions).toHaveLength(10);
});

test('while the model hangs the pool serves and attempts sync, and generation fails and then recovers', async () => {
  cluster.model.hang();
  const { family, session } = await startEmptyPractice();
  const failure = waitUntil(async () => {
    const response = await requestBatch(family, session);
    return response.status !== 200 && response;
  });
  const device = await createDevice(cluster);
  await syncDevice(device);

  expect(device.failures).toEqual([]);
  await expectEachAttemptCountedOnce(device);
  expect(await failure).toMatchObject(describeError(503, 'generation_failed'));

  cluster.model.resume();
  // No request waits for a failing model, so this one only enqueues the batches.
  await requestBatch(family, session);
  await cluster.waitForEmptyQueue();
  expect((await completeSession(family, session)).questions).toHaveLength(10);
  expectNoProcessToHaveExited();
});

test('while SMTP refuses mail a code request gets 503, and afterwards sign-in works at once', async () => {
  const email = createEmail();
  cluster.mailer.isRefusing = true;

  for (const api of cluster.apis) {
    expect(await api.client.post('/auth/code', { email })).toMatchObject(
      describeError(503, 'mail_unavailable'),
    );
  }
  cluster.mailer.isRefusing = false;

  expect((await signIn(cluster, email)).account.email).toBe(email);
});
