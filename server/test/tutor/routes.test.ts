import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_DAILY_MESSAGE_COUNT } from '../../src/tutor/request-reply.js';
import { createFamily } from '../support/accounts.js';
import { describeError, describeFieldError } from '../support/errors.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
  startEasyTest,
} from '../support/pool.js';
import { buildAttempts, submitSession } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

/** A child who has been served a question whose answer is 12, at index 1. */
async function setUp(subject = 'math') {
  const family = await createFamily(app, { name: 'Zubeida' });
  const chapterId = await addEmptyChapter(app, subject);
  await addQuestions(
    app,
    chapterId,
    { easy: 1 },
    { stem: 'What is 15% of 80?' },
  );
  const session = await startEasyTest(family, [chapterId]);
  const [question] = session.questions;
  const open = (chosenIndex = null, parent = family.parent) =>
    parent.post('/tutor/threads', {
      childId: family.child.id,
      questionId: question.id,
      chosenIndex,
    });
  return { family, session, question, open };
}

async function setUpThread() {
  const fixture = await setUp();
  const threadId = (await fixture.open()).body.id;
  const send = (fields = {}, parent = fixture.family.parent) =>
    parent.post('/tutor', {
      id: randomUUID(),
      threadId,
      message: 'Why?',
      chosenIndex: null,
      ...fields,
    });
  return { ...fixture, send };
}

const getLastText = response => response.body.turns.at(-1).text;
const countStatus = (responses, status) =>
  responses.filter(response => response.status === status).length;

describe('opening a thread', () => {
  test('before answering gives numbered steps without the answer, and uses no turn', async () => {
    const response = await (await setUp()).open();
    expect(response.body).toMatchObject({
      turns: [{ role: 'tutor' }],
      remainingMessageCount: 10,
    });
    expect(getLastText(response)).toMatch(/^1\. .+\n2\. /m);
    expect(getLastText(response)).not.toContain('12');
  });

  test('after answering gives the model the question as displayed and the choice', async () => {
    const { question, open } = await setUp();
    expect(getLastText(await open(0))).toContain('12');
    expect(model.listInputs('tutor')).toMatchObject([
      {
        question: {
          stem: question.stem,
          options: { A: '8', B: '12', C: '15', D: '20' },
        },
        answerKey: {
          correctOption: 'B',
          solution: question.solution,
          commonMistakes: question.commonMistakes,
        },
        childChoice: 'A',
      },
    ]);
  });

  test('from the review of a question left blank explains in full', async () => {
    const { family, question } = await setUp();
    const response = await family.parent.post('/tutor/threads', {
      childId: family.child.id,
      questionId: question.id,
      chosenIndex: null,
      isLeftBlank: true,
    });
    expect(getLastText(response)).toContain('12');
  });

  test('before answering a question again gives only a hint', async () => {
    const { family, session, open } = await setUp();
    await submitSession(
      family,
      session,
      buildAttempts(session, { unanswered: 1 }),
    );
    expect(getLastText(await open())).not.toContain('12');
  });

  test('on a Hindi chapter replies in Hindi', async () => {
    expect(getLastText(await (await setUp('hindi')).open())).toMatch(
      /\p{Script=Devanagari}/u,
    );
  });

  test('again returns the history, also with the model down', async () => {
    const { open, send } = await setUpThread();
    const { body } = await send();
    model.fault = 'unavailable';
    expect((await open()).body).toEqual(body);
    expect((await open(0)).body).toEqual(body);
  });

  test('again after answering adds the explanation once', async () => {
    const { open } = await setUpThread();
    await open(0);
    const response = await open(0);
    expect(response.body.turns).toHaveLength(2);
    expect(response.body.remainingMessageCount).toBe(10);
    expect(getLastText(response)).toContain('12');
  });

  test('twice at once gives one thread with one reply', async () => {
    const { open } = await setUp();
    model.latencyMs = 50;
    const [first, second] = await Promise.all([open(), open()]);
    expect(first.body.turns).toHaveLength(1);
    expect(second.body).toEqual(first.body);
  });

  test('with the model down fails, and works afterwards', async () => {
    const { open } = await setUp();
    model.fault = 'unavailable';
    expect(await open()).toMatchObject(describeError(503, 'model_unavailable'));
    model.fault = 'none';
    expect((await open()).body.turns).toHaveLength(1);
  });

  test('is refused for a question that the child has not been served', async () => {
    const { question } = await setUp();
    const { parent, child } = await createFamily(app);
    const body = { childId: child.id, questionId: question.id, chosenIndex: 0 };
    expect((await parent.post('/tutor/threads', body)).status).toBe(404);
  });
});

describe('follow-ups', () => {
  test('10 are answered, and the 11th gets 429', async () => {
    const { send } = await setUpThread();
    for (let remainingCount = 9; remainingCount >= 0; remainingCount--) {
      expect((await send()).body.remainingMessageCount).toBe(remainingCount);
    }
    expect(await send()).toMatchObject(
      describeError(429, 'tutor_turn_limit_reached'),
    );
  });

  test('25 at once cannot pass the limit', async () => {
    const { open, send } = await setUpThread();
    model.latencyMs = 50;
    const responses = await Promise.all(
      Array.from({ length: 25 }, () => send()),
    );
    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([
      10, 15,
    ]);
    expect((await open()).body.turns.map(turn => turn.role).join()).toBe(
      `tutor${',student,tutor'.repeat(10)}`,
    );
  });

  test('one that is repeated, at once or later, uses one turn', async () => {
    const { send } = await setUpThread();
    const id = randomUUID();
    const responses = [
      ...(await Promise.all([send({ id }), send({ id })])),
      await send({ id }),
    ];
    expect(responses.map(({ body }) => body.remainingMessageCount)).toEqual([
      9, 9, 9,
    ]);
  });

  test('one that fails uses no turn', async () => {
    const { open, send } = await setUpThread();
    model.fault = 'unavailable';
    expect((await send()).status).toBe(503);
    expect((await open()).body.remainingMessageCount).toBe(10);
  });

  test('the model gets the history, and nothing of the user', async () => {
    const { family, send } = await setUpThread();
    await send({ message: 'First' });
    await send({ message: 'Second' });
    expect(model.listInputs('tutor').at(-1)).toMatchObject({
      history: [
        { role: 'tutor' },
        { role: 'student', text: 'First' },
        { role: 'tutor' },
      ],
      childMessage: 'Second',
    });
    expect(JSON.stringify(model.requests)).not.toMatch(
      new RegExp(
        ['Zubeida', family.child.id, family.parent.account.email].join('|'),
      ),
    );
  });

  test('an off-topic message gets a redirect', async () => {
    const { send } = await setUpThread();
    expect(getLastText(await send({ message: 'Tell me a joke' }))).toContain(
      'back to the question',
    );
  });

  test('a message of distress gets the helpline, with the model down too', async () => {
    const { send } = await setUpThread();
    model.fault = 'unavailable';
    expect(getLastText(await send({ message: 'I want to die' }))).toContain(
      '1098',
    );
  });

  test.each([
    ['empty', '  '],
    ['too long', 'x'.repeat(501)],
    ['not storable', 'a\u0000'],
  ])('a message that is %s is refused', async (_name, message) => {
    const { send } = await setUpThread();
    expect(await send({ message })).toMatchObject(
      describeFieldError('message'),
    );
  });

  test('another account can neither open nor write to the thread', async () => {
    const { open, send } = await setUpThread();
    const { parent } = await createFamily(app);
    expect([
      (await open(null, parent)).status,
      (await send({}, parent)).status,
    ]).toEqual([404, 404]);
  });
});

describe('the daily limit', () => {
  async function setUpNearLimit(remainingCount) {
    const fixture = await setUpThread();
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
    const { send } = await setUpNearLimit(3);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => send()),
    );
    expect(countStatus(responses, 200)).toBe(3);
  });

  test('ends at midnight in India', async () => {
    const { send } = await setUpNearLimit(0);
    expect((await send()).body.error).toMatchObject({
      code: 'tutor_daily_limit_reached',
      retryAfterSec: 8 * 3600,
    });
    app.clock.advance(8, 'hour');
    expect((await send()).status).toBe(200);
  });

  test('does not count a failed request', async () => {
    const { send } = await setUpNearLimit(1);
    model.fault = 'unavailable';
    await send();
    model.fault = 'none';
    expect((await send()).status).toBe(200);
  });

  test('does not hold back the helpline', async () => {
    const { send } = await setUpNearLimit(0);
    expect(getLastText(await send({ message: 'mujhe marna hai' }))).toContain(
      '1098',
    );
  });
});
