import { errors, SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { createFakeGoogle } from '../../dev/fake-google.js';
import { createEmail, signIn } from '../support/accounts.js';
import { createAppClient, createTestApp } from '../support/app.js';
import { describeError } from '../support/errors.js';

const app = await createTestApp();

const INVALID_TOKEN = describeError(400, 'invalid_google_token');

function sendIdToken(idToken, client = app.client) {
  return client.post('/auth/google', { idToken, privacyNoticeVersion: 1 });
}

async function signInWithGoogle(email, claims?, client?) {
  return sendIdToken(await app.google.signIdToken(email, claims), client);
}

test.each(['accounts.google.com', 'https://accounts.google.com'])(
  'a token issued by %s gives a working session token',
  async iss => {
    const email = createEmail('gmail.com');

    const { body } = await signInWithGoogle(email, { iss });

    expect(body.account.email).toBe(email);
    expect(
      (await app.client.withToken(body.token).get('/children')).status,
    ).toBe(200);
  },
);

test.each([
  ['a Gmail address', 'gmail.com', {}],
  ['a verified Workspace address', 'school.example', { hd: 'school.example' }],
])('%s joins the account of the same email', async (_name, domain, claims) => {
  const { account } = await signIn(app, createEmail(domain));

  expect(
    (await signInWithGoogle(account.email.toUpperCase(), claims)).body.account,
  ).toEqual(account);
});

test.each([
  ['an address that Google does not host', {}],
  [
    'an unverified Workspace address',
    { hd: 'example.com', email_verified: false },
  ],
])('%s can neither join nor create an account', async (_name, claims) => {
  const { account } = await signIn(app);

  expect(await signInWithGoogle(account.email, claims)).toMatchObject(
    describeError(409, 'email_code_required'),
  );
  expect(await signInWithGoogle(createEmail(), claims)).toMatchObject(
    describeError(409, 'email_code_required'),
  );
});

test('the account follows sub when the Google address changes', async () => {
  const first = await signInWithGoogle(createEmail('gmail.com'), {
    sub: '1001',
  });
  const second = await signInWithGoogle(createEmail(), { sub: '1001' });

  expect(second.body.account).toEqual(first.body.account);
});

test('concurrent first sign-ins create one account', async () => {
  const email = createEmail('gmail.com');

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => signInWithGoogle(email)),
  );

  expect(
    new Set(responses.map(response => response.body.account.id)).size,
  ).toBe(1);
});

test.each([
  ['another audience', { aud: 'other-client' }],
  ['no audience', { aud: undefined }],
  ['another issuer', { iss: 'https://accounts.example.com' }],
  ['a past exp', { exp: 1_700_000_000 }],
  ['no exp', { exp: undefined }],
  ['no sub', { sub: undefined }],
  ['no email', { email: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect(
    await signInWithGoogle(createEmail('gmail.com'), claims),
  ).toMatchObject(INVALID_TOKEN);
});

test('a token signed with another key is refused', async () => {
  const otherIssuer = await createFakeGoogle(app.clock);

  expect(
    await sendIdToken(await otherIssuer.signIdToken(createEmail('gmail.com'))),
  ).toMatchObject(INVALID_TOKEN);
});

test('a token that is unsigned or not RS256 is refused', async () => {
  const claims = decodeJwt(
    await app.google.signIdToken(createEmail('gmail.com')),
  );
  const hmacToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(new Uint8Array(32));

  expect(await sendIdToken(new UnsecuredJWT(claims).encode())).toMatchObject(
    INVALID_TOKEN,
  );
  expect(await sendIdToken(hmacToken)).toMatchObject(INVALID_TOKEN);
});

test('with no client id configured, every token is refused', async () => {
  const client = createAppClient({ ...app.dependencies, googleClientIds: [] });

  expect(
    await signInWithGoogle(createEmail('gmail.com'), {}, client),
  ).toMatchObject(INVALID_TOKEN);
});

test('a key set that cannot be downloaded gives 503', async () => {
  const client = createAppClient({
    ...app.dependencies,
    googleKeySet: () => Promise.reject(new errors.JWKSTimeout()),
  });

  expect(
    await signInWithGoogle(createEmail('gmail.com'), {}, client),
  ).toMatchObject(describeError(503, 'service_unavailable'));
});
