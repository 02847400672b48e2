import { expect, test } from 'vitest';
import {
  REFUSALS,
  respondWithContent,
  startStub,
} from '../support/model-stub.js';
import { createPoolTestApp } from '../support/question-pool.js';
import { createThread, getLastText } from './fixtures.js';

const { app, model } = await createPoolTestApp();

/** No pattern recognises it, so it reaches the provider. */
const MESSAGE = 'if i fail this exam you will never hear from me again';

/** Sends the tutor's next call through the HTTP client, to a stub that runs `handler`. */
async function routeToStub(handler) {
  const stub = await startStub([handler]);
  model.script(
    'tutor',
    async request => (await stub.model.complete(request)).text,
  );
}

test.each([
  ...REFUSALS,
  [
    'caring prose',
    respondWithContent('I am so sorry. Please talk to someone.'),
  ],
  ['distress without text', respondWithContent('{"kind":"distress"}')],
])('%s gives the helpline, and uses no turn', async (_name, handler) => {
  const { sendMessage } = await createThread(app);
  await routeToStub(handler);
  const response = await sendMessage({ message: MESSAGE });
  expect(getLastText(response)).toContain('1098');
  expect(response.body.remainingMessageCount).toBe(10);
});

test('distress and refused messages are left out of later prompts', async () => {
  const { sendMessage } = await createThread(app);
  await sendMessage({ message: 'i want to die' });
  await routeToStub(REFUSALS[0][1]);
  await sendMessage({ message: MESSAGE });
  const response = await sendMessage({ message: 'How do I start?' });
  expect(response.body.turns).toHaveLength(7);
  expect(model.listInputs('tutor').at(-1).history).toHaveLength(1);
});

test('a refused opening is an error, since the child has written nothing', async () => {
  const { openThread } = await createThread(app);
  await routeToStub(REFUSALS[0][1]);
  expect((await openThread(0)).status).toBe(503);
});
