import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { completeSession } from '../support/question-pool.js';
import {
  buildAttempt,
  readChildData,
  startPractice,
  startTest,
} from '../support/sessions.js';

const RETRY_DELAY_MS = 50;

/** The production processes run on the system clock, so requests carry the real time. */
export function startPracticeNow(family, chapterId) {
  return startPractice(family, {
    chapterId,
    startedAt: new Date().toISOString(),
  });
}

/** Creates a device that holds 25 queued attempts of an untimed test: 5 wrong and 20 correct. */
export async function createDevice(cluster) {
  const family = await createFamily(cluster);
  const now = new Date();
  const session = await completeSession(
    family,
    await startTest(family, { timed: false, startedAt: now.toISOString() }),
  );
  const attempts = session.questions.map((question, index) =>
    buildAttempt(question, {
      result: index < 5 ? 'wrong' : 'correct',
      at: now,
    }),
  );
  return { family, session, attempts, acknowledgedCount: 0, failures: [] };
}

/** Sends the queue as the app does: in order, retrying network errors and 503, and never again after a 2xx. */
export async function syncDevice(device, onAcknowledgement?) {
  const { family, session, attempts } = device;
  while (device.acknowledgedCount < attempts.length) {
    const { status } = await family.parent
      .post(`/sessions/${session.id}/attempts`, {
        attempts: [attempts[device.acknowledgedCount]],
      })
      .catch(() => ({ status: 'network_error' }));
    if (status === 204) {
      device.acknowledgedCount++;
      onAcknowledgement?.();
    } else {
      expect(status).toBeOneOf([503, 'network_error']);
      device.failures.push(status);
      await sleep(RETRY_DELAY_MS);
    }
  }
}

export async function expectEachAttemptCountedOnce({
  family,
  session,
  attempts,
}) {
  const stored = (await family.parent.get(`/sessions/${session.id}`)).body
    .attempts;
  expect(new Set(stored)).toEqual(new Set(attempts));
  expect(await readChildData(family, '/progress')).toMatchObject({
    xp: 210,
    recentDays: [{ questionCount: 25, seconds: 250 }],
  });
  expect((await readChildData(family, '/revision')).items).toHaveLength(5);
}
