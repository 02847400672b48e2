import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_DAILY_MESSAGE_COUNT } from '../../src/tutor/request-reply.js';
import { createFamily } from '../support/accounts.js';
import { countStatus } from '../support/client.js';
import { describeError, describeFieldError } from '../support/errors.js';
import { captureLogs } from '../support/logs.js';
import { createPoolTestApp } from '../support/question-pool.js';
import { createThread, getLastText } from './fixtures.js';

const logs = captureLogs();
const { app, model } = await createPoolTestApp({ logger: logs.logger });

describe('follow-ups', () => {
  test('10 are answered, and the 11th gets 429', async () => {
    const { sendMessage } = await createThread(app);
    for (let remainingCount = 9; remainingCount >= 0; remainingCount--) {
      expect((await sendMessage()).body.remainingMessageCount).toBe(
        remainingCount,
      );
    }
    expect(await sendMessage()).toMatchObject(
      describeError(429, 'tutor_turn_limit_reached'),
    );
  });

  test('25 at once cannot pass the limit', async () => {
    const { openThread, sendMessage } = await createThread(app);
    model.latencyMs = 50;
    const responses = await Promise.all(
      Array.from({ length: 25 }, () => sendMessage()),
    );
    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([
      10, 15,
    ]);
    expect((await openThread()).body.turns.map(turn => turn.role).join()).toBe(
      `tutor${',student,tutor'.repeat(10)}`,
    );
  });

  test('one that is repeated, at once or later, uses one turn', async () => {
    const { sendMessage } = await createThread(app);
    const id = randomUUID();
    const responses = [
      ...(await Promise.all([sendMessage({ id }), sendMessage({ id })])),
      await sendMessage({ id }),
    ];
    expect(responses.map(({ body }) => body.remainingMessageCount)).toEqual([
      9, 9, 9,
    ]);
  });

  test('one that fails uses no turn', async () => {
    const { openThread, sendMessage } = await createThread(app);
    model.fault = 'unavailable';
    expect((await sendMessage()).status).toBe(503);
    expect((await openThread()).body.remainingMessageCount).toBe(10);
  });

  test('the model gets the history', async () => {
    const { sendMessage } = await createThread(app);
    await sendMessage({ message: 'First' });
    await sendMessage({ message: 'Second' });
    expect(model.listInputs('tutor').at(-1)).toMatchObject({
      history: [
        { role: 'tutor' },
        { role: 'student', text: 'First' },
        { role: 'tutor' },
      ],
      childMessage: 'Second',
    });
  });

  test('no prompt has the name, id or email of a user', async () => {
    const { family, sendMessage } = await createThread(app);
    await sendMessage();
    expect(JSON.stringify(model.requests)).not.toMatch(
      new RegExp(
        ['Zubeida', family.child.id, family.parent.account.email].join('|'),
      ),
    );
  });

  test('no message reaches the log, even from an unreadable reply that quotes it', async () => {
    const { sendMessage } = await createThread(app);
    const message = 'My name is Zubeida';
    await sendMessage({ message });
    model.script('tutor', `You wrote: {${message}}`);
    await sendMessage({ message });
    expect(logs.lines.join('')).toContain('tutor reply failed');
    expect(logs.lines.join('')).not.toContain('Zubeida');
  });

  test('an off-topic message gets a redirect', async () => {
    const { sendMessage } = await createThread(app);
    expect(
      getLastText(await sendMessage({ message: 'Tell me a joke' })),
    ).toContain('back to the question');
  });

  test('distress uses no turn, and is answered as the 11th message', async () => {
    const { sendMessage } = await createThread(app);
    const message = 'i want to die';
    expect((await sendMessage({ message })).body.remainingMessageCount).toBe(
      10,
    );
    await Promise.all(Array.from({ length: 10 }, () => sendMessage()));
    expect(getLastText(await sendMessage({ message }))).toContain('1098');
    expect((await sendMessage()).status).toBe(429);
  });

  test('a model that is down is logged as an error', async () => {
    const { sendMessage } = await createThread(app);
    model.fault = 'unavailable';
    await sendMessage();
    expect(logs.lines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, kind: 'unavailable' }),
    );
  });

  test('a message of distress gets the helpline, with the model down too', async () => {
    const { sendMessage } = await createThread(app);
    model.fault = 'unavailable';
    expect(
      getLastText(await sendMessage({ message: 'I want to die' })),
    ).toContain('1098');
  });

  test.each([
    ['empty', '  '],
    ['too long', 'x'.repeat(501)],
    ['not storable', 'a\u0000'],
  ])('a message that is %s is refused', async (_name, message) => {
    const { sendMessage } = await createThread(app);
    expect(await sendMessage({ message })).toMatchObject(
      describeFieldError('message'),
    );
  });

  test('another account can neither open nor write to the thread', async () => {
    const { openThread, sendMessage } = await createThread(app);
    const { parent } = await createFamily(app);
    expect([
      (await openThread(null, parent)).status,
      (await sendMessage({}, parent)).status,
    ]).toEqual([404, 404]);
  });
});

describe('the daily limit', () => {
  async function createThreadNearLimit(remainingCount) {
    const fixture = await createThread(app);
    await app.pool.query(
      'UPDATE tutor_daily_usage SET message_count = $2 WHERE account_id = $1',
      [
        fixture.family.parent.account.id,
        MAX_DAILY_MESSAGE_COUNT - remainingCount,
      ],
    );
    return fixture;
  }

  test('holds under concurrent requests', async () => {
    const { sendMessage } = await createThreadNearLimit(3);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendMessage()),
    );
    expect(countStatus(responses, 200)).toBe(3);
  });

  test('ends at midnight in India', async () => {
    const { sendMessage } = await createThreadNearLimit(0);
    expect((await sendMessage()).body.error).toMatchObject({
      code: 'tutor_daily_limit_reached',
      retryAfterSec: 8 * 3600,
    });
    app.clock.advance(8, 'hour');
    expect((await sendMessage()).status).toBe(200);
  });

  test('does not count a failed request', async () => {
    const { sendMessage } = await createThreadNearLimit(1);
    model.fault = 'unavailable';
    await sendMessage();
    model.fault = 'none';
    expect((await sendMessage()).status).toBe(200);
  });

  test('does not block the helpline', async () => {
    const { sendMessage } = await createThreadNearLimit(0);
    expect(
      getLastText(await sendMessage({ message: 'mujhe marna hai' })),
    ).toContain('1098');
  });
});
