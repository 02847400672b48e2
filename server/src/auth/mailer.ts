import { createTransport } from 'nodemailer';
import { rules } from '../rules.js';

export interface Mailer {
  /** Rejects if the message was not accepted for delivery. The error must not contain `email`. */
  sendSignInCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport
        .sendMail({
          from: { name: 'Padak', address: fromAddress },
          to: { name: '', address: email },
          subject: `${code} is your Padak sign-in code`,
          text: [
            `Your Padak sign-in code is ${code}.`,
            `It works once, for the next ${rules.signIn.codeLifetimeMinutes} minutes. Please do not share it.`,
            'If you did not ask for a code, you can ignore this email.',
          ].join('\n\n'),
        })
        .catch((error: unknown) => {
          // An SMTP refusal usually quotes the recipient, and this error is logged.
          throw new Error(
            `SMTP delivery failed: ${String(error).replaceAll(email, '[recipient]')}`,
          );
        });
    },
  };
}
