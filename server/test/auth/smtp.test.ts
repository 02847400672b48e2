import { afterAll, beforeEach, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { createEmail, signIn } from '../support/accounts.js';
import { createAppClient, createTestApp } from '../support/app.js';
import { describeError } from '../support/errors.js';
import { captureLogs } from '../support/logs.js';
import { startSmtpServer } from '../support/smtp-server.js';

const FROM_ADDRESS = 'sign-in@example.org';

const smtp = await startSmtpServer();
const logs = captureLogs();
const app = await createTestApp({
  mailer: createSmtpMailer(smtp.url, FROM_ADDRESS),
  logger: logs.logger,
});

beforeEach(() => {
  smtp.isRefusing = false;
});
afterAll(() => smtp.close());

test('the code that arrives by SMTP signs the parent in', async () => {
  const email = "d'souza+padak@example.com";

  const parent = await signIn({ client: app.client, mailer: smtp }, email);

  expect(parent.account.email).toBe(email);
  expect(smtp.messages.at(-1)).toMatchObject({
    recipients: [email],
    from: { value: [{ name: 'Padak', address: FROM_ADDRESS }] },
    text: expect.stringContaining('10 minutes'),
  });
});

test('a refused message gives 503 and counts against no limit', async () => {
  const email = createEmail();
  smtp.isRefusing = true;
  for (let index = 0; index < 6; index++) {
    expect(await app.client.post('/auth/code', { email })).toMatchObject(
      describeError(503, 'mail_unavailable'),
    );
  }
  smtp.isRefusing = false;

  expect((await app.client.post('/auth/code', { email })).status).toBe(200);
});

test('a mail server that is down gives 503', async () => {
  const stoppedSmtp = await startSmtpServer();
  await stoppedSmtp.close();
  const client = createAppClient({
    ...app.dependencies,
    mailer: createSmtpMailer(stoppedSmtp.url, FROM_ADDRESS),
  });

  expect(
    await client.post('/auth/code', { email: createEmail() }),
  ).toMatchObject(describeError(503, 'mail_unavailable'));
});

test('logs hold no email, code or token, even from an SMTP refusal that quotes the email', async () => {
  const email = createEmail();
  smtp.isRefusing = true;
  await app.client.post('/auth/code', { email });
  smtp.isRefusing = false;
  const parent = await signIn({ client: app.client, mailer: smtp }, email);
  await parent.get('/children');

  const output = logs.lines.join('');
  expect(output.toLowerCase()).not.toContain(email);
  expect(output).toContain('RCPT TO was refused with status 550');
  expect(output).not.toContain(parent.token);
  expect(output).not.toMatch(
    new RegExp(`[" ]${smtp.findLastCode(email).code}[" ]`),
  );
});
