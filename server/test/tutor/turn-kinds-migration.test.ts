import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createPoolTestApp } from '../support/question-pool.js';
import { createThread } from './fixtures.js';

const { app } = await createPoolTestApp();
const [upSql, downSql] = readFileSync(
  new URL('../../migrations/004_tutor-turn-kinds.sql', import.meta.url),
  'utf8',
).split('-- Down Migration');

/** Reduces the threads to what 1.0.0 stored, and migrates them again. */
async function migrateThreads() {
  await app.pool.query(downSql);
  await app.pool.query(upSql);
}

test('a thread of 1.0.0 keeps its turns, and its distress no longer uses a follow-up', async () => {
  const { openThread, sendMessage } = await createThread(app);
  await sendMessage({ message: 'i want to die' });
  const { body } = await sendMessage();

  await migrateThreads();

  expect((await openThread()).body).toEqual({
    ...body,
    remainingMessageCount: 9,
  });
});

test('an explained thread of 1.0.0 is whole after answering, and hidden before', async () => {
  const { openThread } = await createThread(app);
  const { body } = await openThread(0);

  await migrateThreads();

  expect((await openThread(0)).body).toEqual(body);
  expect((await openThread()).body.turns).not.toContainEqual(body.turns.at(-1));
});
