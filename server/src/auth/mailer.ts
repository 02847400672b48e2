import { createTransport } from 'nodemailer';
import { rules } from '../rules.js';

export interface Mailer {
  /** Rejects if the message was not accepted for delivery. The error must not contain `email` or `code`. */
  sendSignInCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

/** Omits the server's response text, which can quote the recipient or the subject. */
function describeSmtpError(error: unknown): string {
  const { command, responseCode } = error as {
    command?: string;
    responseCode?: number;
  };
  return responseCode === undefined
    ? String(error)
    : `${String(command)} was refused with status ${responseCode}`;
}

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
          throw new Error(`SMTP delivery failed: ${describeSmtpError(error)}`);
        });
    },
  };
}
