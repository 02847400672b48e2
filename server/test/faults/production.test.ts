import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { computeIdentityHash } from '../../src/questions/identity.js';
import { toStoredItem } from '../../src/questions/queries.js';
import { addChild, createFamily } from '../support/accounts.js';
import { findTablesContaining } from '../support/database.js';
import { describeError } from '../support/errors.js';
import { completeSession } from '../support/question-pool.js';
import {
  buildAttempt,
  CHAPTER_ID,
  readChildData,
  submitSession,
} from '../support/sessions.js';
import { createCluster } from './cluster.js';
import { startPracticeNow } from './device.js';
import { spawnEntry, waitUntil } from './processes.js';

const cluster = await createCluster();

const runCommand = (entryName, options) =>
  spawnEntry(entryName, cluster.settings, options).closed;

test('a new parent signs in, the child finishes three practices with no question twice, and deletion erases it all', async () => {
  const family = await createFamily(cluster);
  const { parent, child } = family;
  expect(
    (await parent.get(`/chapters/${CHAPTER_ID}`)).body.markdownBlocks,
  ).not.toEqual([]);
  expect(
    (await parent.post(`/chapters/${CHAPTER_ID}/read`, { childId: child.id }))
      .status,
  ).toBe(204);

  const questions = [];
  for (const result of ['wrong', 'correct', 'correct']) {
    const session = await completeSession(
      family,
      await startPracticeNow(family, CHAPTER_ID),
    );
    await submitSession(
      family,
      session,
      session.questions.map(question =>
        buildAttempt(question, { result, at: new Date() }),
      ),
    );
    questions.push(...session.questions);
  }
  const thread = await parent.post('/tutor/threads', {
    childId: child.id,
    questionId: questions[0].id,
    chosenIndex: 0,
  });
  const followUp = await parent.post('/tutor', {
    id: randomUUID(),
    threadId: thread.body.id,
    message: 'Why?',
    chosenIndex: 0,
  });

  expect(
    new Set(questions.map(toStoredItem).map(computeIdentityHash)).size,
  ).toBe(30);
  expect(followUp.body.turns.map(turn => turn.role)).toEqual([
    'tutor',
    'student',
    'tutor',
  ]);
  expect(await readChildData(family, '/progress')).toMatchObject({
    xp: 220,
    chapters: [{ notesRead: true, attempted: 30 }],
  });
  expect((await readChildData(family, '/revision')).items).toHaveLength(10);

  await parent.delete('/account/data');
  await cluster.waitForEmptyQueue();
  expect(
    await findTablesContaining(cluster.pool, [parent.account.id, child.id]),
  ).toEqual([]);
});

test('content:resolve withdraws a question that content:reports lists, and clears its reports', async () => {
  const family = await createFamily(cluster);
  const [question] = (await startPracticeNow(family, CHAPTER_ID)).questions;
  await family.parent.post('/content-reports', {
    id: randomUUID(),
    childId: family.child.id,
    questionId: question.id,
    tutorTurnId: null,
    reason: 'wrong_answer',
  });

  expect((await runCommand('content-reports/list-command')).output).toContain(
    `=== Question ${question.id}`,
  );
  expect(
    await runCommand('content-reports/resolve-command', {
      args: ['withdraw', question.id],
    }),
  ).toEqual({
    exitCode: 0,
    output: `Question ${question.id} is withdrawn; its reports are cleared.`,
  });
  expect((await runCommand('content-reports/list-command')).output).toBe(
    'Items reported in the last 30 days: 0',
  );
});

test("deletions:apply reads the API's log, and erases a child that a restore brought back", async () => {
  const { parent, child } = await createFamily(cluster);
  const [api] = cluster.apis;
  await api.client.withToken(parent.token).delete(`/children/${child.id}`);
  const isLogged = line => line.includes(`child:${child.id}`);
  await waitUntil(() => api.listLogLines().some(isLogged));
  await addChild(cluster, parent, { id: child.id });

  const { exitCode, output } = await runCommand('deletions/apply-command', {
    stdin: api.listLogLines().join('\n'),
  });

  expect(exitCode).toBe(0);
  expect(output).toContain('Erased again: 1.');
  expect((await parent.get('/children')).body).toEqual([]);
});

test('the dev routes do not exist', async () => {
  expect(await cluster.client.post('/dev/demo-sign-in')).toMatchObject(
    describeError(404, 'not_found'),
  );
});

test('an oversized body gets 413 over a real connection', async () => {
  expect(
    await cluster.client.post('/auth/code', { email: 'x'.repeat(300_000) }),
  ).toMatchObject(describeError(413, 'payload_too_large'));
});

test.each([
  ['main', 'SMTP_URL'],
  ['worker', 'LLM_API_KEY'],
  ['migrate', 'DATABASE_URL'],
])(
  '%s without %s exits with the name of the setting',
  async (entryName, name) => {
    const result = await spawnEntry(entryName, {
      ...cluster.settings,
      [name]: undefined,
    }).closed;

    expect(result).toEqual({
      exitCode: 1,
      output: `Invalid configuration:\n  ${name}: is required`,
    });
  },
);

test('an unusable database gives one line that names its address and DATABASE_URL', async () => {
  const url = new URL(`${cluster.settings.DATABASE_URL}_missing`);

  const { exitCode, output } = await spawnEntry('main', {
    ...cluster.settings,
    DATABASE_URL: url.href,
  }).closed;

  expect(exitCode).toBe(1);
  expect(output).toMatch(
    new RegExp(
      `^Cannot connect to PostgreSQL at ${url.host}${url.pathname} .*DATABASE_URL\\.$`,
    ),
  );
});

test('on SIGTERM the API finishes the request in flight, and every process exits with status 0', async () => {
  const family = await createFamily(cluster);
  const { questions } = await startPracticeNow(family, CHAPTER_ID);
  await cluster.waitForEmptyQueue();
  const [api] = cluster.apis;
  cluster.model.hang();
  const response = api.client
    .withToken(family.parent.token)
    .post('/tutor/threads', {
      childId: family.child.id,
      questionId: questions[0].id,
      chosenIndex: 0,
    });
  await waitUntil(() => cluster.model.countHeldRequests() === 1);

  const exits = [...cluster.apis, ...cluster.workers].map(serverProcess =>
    serverProcess.kill('SIGTERM'),
  );
  await api.waitForLog('API stopping');
  cluster.model.resume();

  expect((await response).status).toBe(200);
  expect(await Promise.all(exits)).toMatchObject(
    Array(4).fill({ exitCode: 0 }),
  );
});
