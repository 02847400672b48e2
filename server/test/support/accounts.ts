import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addDays, getIndiaDate } from '../../src/dates.js';
import { rules } from '../../src/rules.js';

export function createEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

/** Signs in with an emailed code. Returns a client that carries the token. */
export async function signIn(app, email = createEmail()) {
  await app.client.post('/auth/code', { email });
  const { status, body } = await app.client.post('/auth/verify', {
    email,
    code: app.mailer.findLastCode(email).code,
    privacyNoticeVersion: rules.privacyNoticeVersion,
  });
  expect(status).toBe(200);
  return { ...app.client.withToken(body.token), ...body };
}

export function buildNewChild(app, overrides = {}) {
  const localDate = getIndiaDate(app.clock.now());
  return {
    id: randomUUID(),
    name: 'Aanya',
    classLevel: 7,
    targetOlympiadId: 'sof-imo',
    examDate: addDays(localDate, 30),
    localDate,
    ...overrides,
  };
}

export async function addChild(app, parent, overrides = {}) {
  const { status, body } = await parent.post(
    '/children',
    buildNewChild(app, overrides),
  );
  expect(status).toBe(200);
  return body;
}

/** Creates an account with one child, by default in Class 7 and preparing for SOF IMO. */
export async function createFamily(app, childOverrides = {}) {
  const parent = await signIn(app);
  return { parent, child: await addChild(app, parent, childOverrides) };
}
