import type { Mailer } from '../src/auth/mailer.js';

interface SentCode {
  email: string;
  code: string;
}

/** Keeps sign-in codes in memory instead of sending them. */
export class FakeMailer implements Mailer {
  private readonly sentCodes: SentCode[] = [];

  constructor(private readonly onSend?: (sentCode: SentCode) => void) {}

  sendSignInCode(email: string, code: string): Promise<void> {
    this.sentCodes.push({ email, code });
    this.onSend?.({ email, code });
    return Promise.resolve();
  }

  /** Returns the last code sent to `email`, or to any address if `email` is omitted. */
  findLastCode(email?: string): SentCode | undefined {
    const address = email?.trim().toLowerCase();
    return this.sentCodes.findLast(
      sentCode => !address || sentCode.email === address,
    );
  }
}
