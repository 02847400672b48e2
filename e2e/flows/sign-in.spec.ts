import { MINUTE_MS } from '../support/dates';
import {
  dropAllRequests,
  failRequests,
  restoreRequests,
} from '../support/faults';
import {
  callApi,
  createEmail,
  createFamily,
  getLastCode,
} from '../support/server';
import { signInWithCode } from '../support/steps';
import { allowFailedRequests, expect, test } from '../support/test';

test('a new parent lands on Child Setup, with no data', async ({ phone }) => {
  await phone.launchApp();
  await signInWithCode(phone, createEmail());

  await phone.expectText('Add your child');
  const token = (await phone.readStorage())['preview:token'];
  expect(await callApi('GET', '/children', { token })).toEqual([]);
});

test('an email in any case and a code pasted with a space sign in', async ({
  phone,
}) => {
  const email = createEmail();
  await phone.launchApp();
  await phone.enterText('Email', ` ${email.toUpperCase()} `);
  await phone.tapControl('Email me a code');
  await phone.expectText(email);
  await phone.enterText(
    '6-digit code',
    (await getLastCode(email)).replace(/^.../, '$& '),
  );

  await phone.expectText('Add your child');
});

test('Google sign-in opens an account', async ({ phone }) => {
  await phone.launchApp();
  await phone.tapControl('Continue with Google');

  await phone.expectText('Add your child');
});

test('cancelling Google sign-in shows no error', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.setSwitch('cancelGoogle', true);
  await phone.tapControl('Continue with Google');

  await expect(phone.getButton('Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a new code can be requested after the wait', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.enterText('Email', createEmail());
  await phone.tapControl('Email me a code');
  await phone.expectText(/Send a new code in 0:\d\d/);
  await page.clock.fastForward(MINUTE_MS);

  await expect(phone.getButton('Send a new code')).toBeEnabled();
});

test.describe('when a request fails', () => {
  allowFailedRequests();

  test('an expired code is explained inline', async ({ phone, page }) => {
    await failRequests(page, '/auth/verify', 400, 'code_expired');
    await phone.launchApp();
    await signInWithCode(phone, createEmail());

    await phone.expectText('That code has expired');
  });

  test('an unreachable server can be retried without retyping', async ({
    phone,
    page,
  }) => {
    await phone.launchApp();
    await dropAllRequests(page);
    await phone.enterText('Email', createEmail());
    await phone.tapControl('Email me a code');
    await phone.expectText("We couldn't reach Padak");
    await restoreRequests(page);
    await phone.tapControl('Email me a code');

    await phone.expectText('Check your email');
  });

  test('a revoked token signs the parent out', async ({ phone }) => {
    const family = await createFamily({});
    await phone.launchApp(family);
    await phone.expectText('30 days to SOF IMO');
    await callApi('POST', '/auth/sign-out', { token: family.token });
    await phone.openTab('Reports');

    await phone.expectText('You were signed out');
  });
});
