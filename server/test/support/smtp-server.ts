import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CREDENTIALS = { username: 'padak', password: 'smtp-password' };

/** A real SMTP server on loopback. It refuses every recipient while `isRefusing` is set. */
export async function startSmtpServer() {
  const messages = [];
  const inbox = {
    messages,
    isRefusing: false,
    findLastCode(email) {
      const message = messages.findLast(({ recipients }) =>
        recipients.includes(email),
      );
      return { email, code: /\d{6}/.exec(message.text)[0] };
    },
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid =
        username === CREDENTIALS.username && password === CREDENTIALS.password;
      callback(isValid ? null : new Error('Invalid credentials'), {
        user: username,
      });
    },
    onRcptTo({ address }, _session, callback) {
      callback(
        inbox.isRefusing
          ? new Error(`Mailbox ${address.toUpperCase()} is unavailable`)
          : null,
      );
    },
    async onData(stream, session, callback) {
      const message = await simpleParser(stream);
      messages.push({
        ...message,
        recipients: session.envelope.rcptTo.map(({ address }) => address),
      });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(inbox, {
    url: `smtp://${CREDENTIALS.username}:${CREDENTIALS.password}@127.0.0.1:${listener.address().port}`,
    close: () => new Promise(resolve => server.close(resolve)),
  });
}
