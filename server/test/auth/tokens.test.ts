import { expect, test } from 'vitest';
import { enqueueJob } from '../../src/db/job-queue.js';
import { signIn } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { findTablesContaining } from '../support/database.js';
import { describeError } from '../support/errors.js';

const app = await createTestApp();

test('a token has 256 bits and is stored only as a hash', async () => {
  const { token } = await signIn(app);
  const bytes = Buffer.from(token, 'base64url');

  expect(bytes).toHaveLength(32);
  expect(
    await findTablesContaining(app.pool, [
      token,
      bytes.toString('hex'),
      Buffer.from(token).toString('hex'),
    ]),
  ).toEqual([]);
});

test("signing out revokes this device's token only", async () => {
  const phone = await signIn(app);
  app.clock.advance(1, 'minute');
  const tablet = await signIn(app, phone.account.email);

  expect((await phone.post('/auth/sign-out')).status).toBe(204);

  expect(await phone.get('/children')).toMatchObject(
    describeError(401, 'unauthorized'),
  );
  expect((await tablet.get('/children')).status).toBe(200);
});

test('a token expires 90 days after its last use', async () => {
  const parent = await signIn(app);
  const statuses = [];
  for (const idleDayCount of [89, 89, 90]) {
    app.clock.advance(idleDayCount, 'day');
    statuses.push((await parent.get('/children')).status);
  }

  expect(statuses).toEqual([200, 200, 401]);
});

test('the expiry job deletes expired tokens and codes, and keeps live ones', async () => {
  await signIn(app);
  app.clock.advance(400, 'day');
  const parent = await signIn(app);

  await enqueueJob(app.pool, 'delete_expired_credentials');
  await app.runJobs();

  expect(
    (await app.pool.query('SELECT account_id FROM auth_tokens')).rows,
  ).toEqual([{ account_id: parent.account.id }]);
  expect((await app.pool.query('SELECT FROM sign_in_codes')).rowCount).toBe(1);
});
