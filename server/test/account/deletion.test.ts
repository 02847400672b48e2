import { expect, test } from 'vitest';
import { createEmail, createFamily, signIn } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { findTablesContaining } from '../support/database.js';
import {
  addPopulatedChild,
  createPopulatedAccount,
} from '../support/populated-account.js';
import {
  buildAttempts,
  readChildData,
  startPractice,
} from '../support/sessions.js';

const app = await createTestApp();

function listChildValues({ child, session, thread, privateText }) {
  return [child.id, session.id, thread.id, privateText];
}

function listAccountValues(account) {
  return [
    account.parent.account.id,
    account.parent.account.email,
    ...listChildValues(account),
  ];
}

/** Returns accounts, and every table that refers to it through a chain of foreign keys. */
async function listUserDataTables() {
  const { rows } = await app.pool.query(
    `WITH RECURSIVE user_data (table_id) AS (
       SELECT 'accounts'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN user_data ON confrelid = table_id
     )
     SELECT 'public.' || table_id::regclass AS name FROM user_data`,
  );
  return rows.map(row => row.name);
}

test('after an account is deleted, no row in any table refers to it or its children', async () => {
  const account = await createPopulatedAccount(app);
  const values = listAccountValues(account);
  // Fails when a new table of user data is missing from the fixture.
  expect(await findTablesContaining(app.pool, values)).toEqual(
    expect.arrayContaining(await listUserDataTables()),
  );

  expect((await account.parent.delete('/account/data')).status).toBe(204);
  await app.runJobs();

  expect(await findTablesContaining(app.pool, values)).toEqual([]);
  expect((await app.pool.query('SELECT FROM sign_in_codes')).rowCount).toBe(0);
});

test("deleting an account leaves another account's records", async () => {
  const other = await createPopulatedAccount(app);
  const tables = await findTablesContaining(app.pool, listAccountValues(other));
  const { parent } = await createPopulatedAccount(app);

  await parent.delete('/account/data');
  await app.runJobs();

  expect(
    await findTablesContaining(app.pool, listAccountValues(other)),
  ).toEqual(tables);
});

test('every token is revoked before the erasure job runs', async () => {
  const phone = await signIn(app);
  app.clock.advance(1, 'minute');
  const tablet = await signIn(app, phone.account.email);

  await phone.delete('/account/data');

  expect([
    await phone.get('/children'),
    await tablet.get('/children'),
  ]).toMatchObject([{ status: 401 }, { status: 401 }]);
});

test('signing in again gives an empty account, which the erasure job does not erase', async () => {
  const { parent } = await createFamily(app);
  await parent.delete('/account/data');

  const returning = await signIn(app, parent.account.email);
  await app.runJobs();

  expect(returning.account.id).not.toBe(parent.account.id);
  expect(await returning.get('/children')).toMatchObject({
    status: 200,
    body: [],
  });
});

test('deletion releases the Google id', async () => {
  const request = {
    idToken: await app.google.signIdToken(createEmail('gmail.com')),
    privacyNoticeVersion: 1,
  };
  const first = (await app.client.post('/auth/google', request)).body;

  await app.client.withToken(first.token).delete('/account/data');

  expect(
    (await app.client.post('/auth/google', request)).body.account.id,
  ).not.toBe(first.account.id);
});

test("deleting a child erases that child's records at once, and keeps the sibling's", async () => {
  const deleted = await createPopulatedAccount(app);
  const { parent } = deleted;
  const sibling = { parent, ...(await addPopulatedChild(app, parent)) };
  const siblingProgress = await readChildData(sibling, '/progress');

  expect((await parent.delete(`/children/${deleted.child.id}`)).status).toBe(
    204,
  );

  expect(
    await findTablesContaining(app.pool, listChildValues(deleted)),
  ).toEqual([]);
  expect((await parent.get('/children')).body).toEqual([sibling.child]);
  expect(await readChildData(sibling, '/progress')).toEqual(siblingProgress);
});

test('attempts that race with the deletion of their child get 204 or 404, and leave nothing', async () => {
  const family = await createFamily(app);
  const session = await startPractice(family);
  const sendAttempt = attempt =>
    family.parent.post(`/sessions/${session.id}/attempts`, {
      attempts: [attempt],
    });
  const attempts = buildAttempts(session, { wrong: 10 });

  const responses = await Promise.all([
    ...attempts.slice(0, 5).map(sendAttempt),
    family.parent.delete(`/children/${family.child.id}`),
    ...attempts.slice(5).map(sendAttempt),
  ]);

  expect(
    responses.filter(({ status }) => status !== 204 && status !== 404),
  ).toEqual([]);
  expect((await sendAttempt(attempts[0])).status).toBe(404);
  expect(await findTablesContaining(app.pool, [family.child.id])).toEqual([]);
});

test('a repeated deletion of a child succeeds, at once or later', async () => {
  const { parent, child } = await createFamily(app);
  const deleteChild = () => parent.delete(`/children/${child.id}`);

  const responses = [
    ...(await Promise.all([deleteChild(), deleteChild()])),
    await deleteChild(),
  ];

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
});

test('a repeated deletion of the account succeeds, and does not delete a new account of that email', async () => {
  const { parent } = await createFamily(app);
  await parent.delete('/account/data');
  await app.runJobs();
  const returning = await signIn(app, parent.account.email);

  expect((await parent.delete('/account/data')).status).toBe(204);
  expect((await returning.get('/children')).status).toBe(200);
});

test('a token that was only signed out is not told that the account is deleted', async () => {
  const parent = await signIn(app);
  await parent.post('/auth/sign-out');

  expect((await parent.delete('/account/data')).status).toBe(401);
});
