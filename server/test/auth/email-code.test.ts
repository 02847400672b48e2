import { describe, expect, test } from 'vitest';
import { createEmail, signIn } from '../support/accounts.js';
import { createAppClient, createTestApp, START_TIME } from '../support/app.js';
import { countStatus } from '../support/client.js';
import { findTablesContaining } from '../support/database.js';
import { describeError, describeFieldError } from '../support/errors.js';

const app = await createTestApp();

async function requestCode(email) {
  expect(await app.client.post('/auth/code', { email })).toMatchObject({
    status: 200,
    body: { resendAfterSec: 30 },
  });
  return app.mailer.findLastCode(email).code;
}

function verifyCode(email, code) {
  return app.client.post('/auth/verify', {
    email,
    code,
    privacyNoticeVersion: 1,
  });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('verification', () => {
  test('a new email gets an account with no data', async () => {
    const parent = await signIn(app);

    expect((await parent.get('/children')).body).toEqual([]);
    expect((await parent.get('/notifications')).body).toEqual([]);
  });

  test('case and surrounding spaces in the email give the same account', async () => {
    const first = await signIn(app, ' Parent@Example.COM ');
    app.clock.advance(30, 'second');
    const second = await signIn(app, 'parent@example.com');

    expect(second.account).toEqual({
      id: first.account.id,
      email: 'parent@example.com',
    });
  });

  test('spaces in a pasted code are ignored', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    expect(
      (await verifyCode(email, ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`))
        .status,
    ).toBe(200);
  });

  test('the account records the first acceptance of the privacy notice', async () => {
    const { account } = await signIn(app);
    app.clock.advance(1, 'day');
    await signIn(app, account.email);

    const { rows } = await app.pool.query(
      'SELECT privacy_notice_version, privacy_notice_accepted_at FROM accounts WHERE id = $1',
      [account.id],
    );
    expect(rows).toEqual([
      {
        privacy_notice_version: 1,
        privacy_notice_accepted_at: new Date(START_TIME),
      },
    ]);
  });

  test('a wrong code is refused, and the right one still works', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toMatchObject(
      describeError(400, 'invalid_code'),
    );
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('a code does not work for another email', async () => {
    const code = await requestCode(createEmail());

    expect(await verifyCode(createEmail(), code)).toMatchObject(
      describeError(400, 'invalid_code'),
    );
  });

  test.each([
    [599, { status: 200 }],
    [600, describeError(400, 'code_expired')],
  ])('a code that is %i seconds old gives %j', async (ageSec, expected) => {
    const email = createEmail();
    const code = await requestCode(email);
    app.clock.advance(ageSec, 'second');

    expect(await verifyCode(email, code)).toMatchObject(expected);
  });

  test('a code works once, under concurrent requests too', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => verifyCode(email, code)),
    );

    expect([countStatus(responses, 200), countStatus(responses, 400)]).toEqual([
      1, 7,
    ]);
  });

  test('a new code replaces the earlier one', async () => {
    const email = createEmail();
    const firstCode = await requestCode(email);
    app.clock.advance(30, 'second');
    const secondCode = await requestCode(email);

    expect(await verifyCode(email, firstCode)).toMatchObject(
      describeError(400, 'code_replaced'),
    );
    expect((await verifyCode(email, secondCode)).status).toBe(200);
  });

  test('concurrent wrong codes get 5 tries, and then the right code is refused too', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyCode(email, getWrongCode(code))),
    );

    expect([countStatus(responses, 400), countStatus(responses, 429)]).toEqual([
      5, 7,
    ]);
    expect(await verifyCode(email, code)).toMatchObject(
      describeError(429, 'too_many_code_attempts'),
    );
  });

  test('100 wrong codes within a day block new codes too, until they are a day old', async () => {
    const email = createEmail();
    for (let codeIndex = 0; codeIndex < 20; codeIndex++) {
      const wrongCode = getWrongCode(await requestCode(email));
      await Promise.all(
        Array.from({ length: 5 }, () => verifyCode(email, wrongCode)),
      );
      app.clock.advance(15, 'minute');
    }

    expect((await verifyCode(email, await requestCode(email))).status).toBe(
      429,
    );
    app.clock.advance(1, 'day');
    expect((await verifyCode(email, await requestCode(email))).status).toBe(
      200,
    );
  });

  test('an unverified email is stored nowhere in plain text', async () => {
    const email = createEmail();
    await requestCode(email);

    expect(
      await findTablesContaining(app.pool, [
        email,
        Buffer.from(email).toString('hex'),
      ]),
    ).toEqual([]);
  });

  test.each([
    'parent',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('%j is not an email', async email => {
    expect(await app.client.post('/auth/code', { email })).toMatchObject(
      describeFieldError('email'),
    );
  });
});

describe('rate limits', () => {
  test('an email gets one code in 30 seconds', async () => {
    const email = createEmail();
    await requestCode(email);
    app.clock.advance(12, 'second');

    const response = await app.client.post('/auth/code', { email });

    expect(response).toMatchObject(
      describeError(429, 'rate_limited', { retryAfterSec: 18 }),
    );
    expect(response.headers.get('Retry-After')).toBe('18');
  });

  test('concurrent requests to two API instances send one code', async () => {
    const email = createEmail();
    const clients = [
      createAppClient(app.dependencies, '192.0.2.1'),
      createAppClient(app.dependencies, '192.0.2.2'),
    ];

    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        clients[index % 2].post('/auth/code', { email }),
      ),
    );

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([
      1, 9,
    ]);
  });

  test('an email gets 5 codes an hour', async () => {
    const email = createEmail();
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      await requestCode(email);
      app.clock.advance(1, 'minute');
    }

    expect(await app.client.post('/auth/code', { email })).toMatchObject(
      describeError(429, 'rate_limited', { retryAfterSec: 55 * 60 }),
    );
    app.clock.advance(55, 'minute');
    await requestCode(email);
  });
});
