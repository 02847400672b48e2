import { expect, test } from 'vitest';
import { IP_ADDRESS_LIMIT } from '../../src/auth/codes.js';
import { createEmail } from '../support/accounts.js';
import { createAppClient, createTestApp } from '../support/app.js';
import { describeError } from '../support/errors.js';

const app = await createTestApp();
const proxiedClient = createAppClient({
  ...app.dependencies,
  trustedProxyCount: 1,
});

function requestCode(client, forwardedFor) {
  return client.post(
    '/auth/code',
    { email: createEmail() },
    { 'X-Forwarded-For': forwardedFor },
  );
}

/** Requests one code, and copies its row until the address has `codeCount` of them. */
async function issueCodes(client, forwardedFor, codeCount) {
  await requestCode(client, forwardedFor);
  await app.pool.query(
    `INSERT INTO sign_in_codes (email_hmac, ip_address_hmac, code_hmac, created_at)
     SELECT email_hmac, ip_address_hmac, code_hmac, created_at
     FROM sign_in_codes, generate_series(2, $1)
     WHERE id = (SELECT max(id) FROM sign_in_codes)`,
    [codeCount],
  );
}

test('400 parents behind one address each get a code, and a second one', async () => {
  await issueCodes(proxiedClient, '192.0.2.1', 799);
  expect((await requestCode(proxiedClient, '192.0.2.1')).status).toBe(200);
});

test('without a proxy, the limit applies whatever X-Forwarded-For says', async () => {
  const client = createAppClient(app.dependencies, '192.0.2.10');
  await issueCodes(client, '198.51.100.1', IP_ADDRESS_LIMIT.maxCount - 1);
  expect((await requestCode(client, '198.51.100.2')).status).toBe(200);
  expect(await requestCode(client, '198.51.100.3')).toMatchObject(
    describeError(429, 'rate_limited'),
  );
});

test('behind a proxy, the limit applies to the address that the proxy saw', async () => {
  await issueCodes(proxiedClient, '192.0.2.20', IP_ADDRESS_LIMIT.maxCount);
  expect(
    (await requestCode(proxiedClient, '198.51.100.1, 192.0.2.20')).status,
  ).toBe(429);
  expect(
    (await requestCode(proxiedClient, '192.0.2.20, 192.0.2.21')).status,
  ).toBe(200);
});

test.each([
  ['192.0.2.30:4711', '192.0.2.30'],
  ['[2001:db8::1]:4711', '2001:db8::1'],
])('the forwarded entry %s counts as %s', async (entry, address) => {
  await issueCodes(proxiedClient, address, IP_ADDRESS_LIMIT.maxCount);
  expect((await requestCode(proxiedClient, entry)).status).toBe(429);
});
