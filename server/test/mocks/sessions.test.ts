import { describe, expect, test } from 'vitest';
import { TEMPLATES } from '../../src/templates/registry.js';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { describeFieldError } from '../support/errors.js';
import {
  buildAttempt,
  buildAttempts,
  buildNewMock,
  readChildData,
  startMock,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp({ templates: TEMPLATES });

async function countSeenQuestions({ child }) {
  const { rows } = await app.pool.query(
    'SELECT count(*)::int FROM seen_questions WHERE child_id = $1',
    [child.id],
  );
  return rows[0].count;
}

test('an SOF IMO mock is a timed paper of four sections', async () => {
  expect(await startMock(await createFamily(app))).toMatchObject({
    kind: 'mock',
    mock: { olympiadId: 'sof-imo', stage: 1 },
    level: null,
    count: 50,
    timed: true,
    timeLimitSec: 3600,
    styleOlympiadId: 'sof-imo',
    sections: [
      { name: 'Logical Reasoning', questionCount: 15, marksPerQuestion: 1 },
      {
        name: 'Mathematical Reasoning',
        questionCount: 20,
        marksPerQuestion: 1,
      },
      { name: 'Everyday Mathematics', questionCount: 10, marksPerQuestion: 1 },
      { name: 'Achievers Section', questionCount: 5, marksPerQuestion: 3 },
    ],
  });
});

test('a repeated request returns the same paper, and uses no further question', async () => {
  const family = await createFamily(app);
  const mock = await startMock(family);

  expect(await startMock(family, { id: mock.id })).toEqual(mock);
  expect(await countSeenQuestions(family)).toBe(50);
});

test.each([
  ['olympiadId', { olympiadId: 'unknown-olympiad' }],
  ['stage', { olympiadId: 'sof-ieo', stage: 2 }],
])('a paper that does not exist is an error in %s', async (field, paper) => {
  const { parent, child } = await createFamily(app);

  expect(
    await parent.post('/sessions', buildNewMock(child.id, paper)),
  ).toMatchObject(describeFieldError(field));
});

test('progress counts marks by section, and none for a blank', async () => {
  const family = await createFamily(app);
  const paper = { olympiadId: 'silverzone-isso', stage: 1 };
  const mock = await startMock(family, paper);

  await submitSession(family, mock, [
    ...buildAttempts(mock, { correct: 3, wrong: 2, unanswered: 1 }),
    buildAttempt(mock.questions.at(-1)),
  ]);

  expect((await readChildData(family, '/progress')).mocks).toMatchObject([
    { sessionId: mock.id, ...paper, marks: 3 * 2.5 + 5, totalMarks: 100 },
  ]);
  expect(await readChildData(family, '/sessions')).toMatchObject([
    { kind: 'mock', mock: paper, correctCount: 4 },
  ]);
});

test('an open mock is not in progress', async () => {
  const family = await createFamily(app);
  await startMock(family);

  expect((await readChildData(family, '/progress')).mocks).toEqual([]);
});

describe('a child who has seen nearly every question of a subject', () => {
  async function startExhaustedMock() {
    const family = await createFamily(app);
    await app.pool.query(
      `INSERT INTO seen_questions (child_id, question_id, identity_hash, seen_at)
       SELECT $1, id, identity_hash, now() FROM questions WHERE chapter_id LIKE 'sst-7-%' OFFSET 25`,
      [family.child.id],
    );
    const seenCount = await countSeenQuestions(family);
    const request = buildNewMock(family.child.id, {
      olympiadId: 'silverzone-isso',
    });
    return {
      family,
      seenCount,
      request,
      response: await family.parent.post('/sessions', request),
    };
  }

  test('is told so, and loses no question', async () => {
    const { family, seenCount, response } = await startExhaustedMock();

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'questions_exhausted' } },
    });
    expect(await countSeenQuestions(family)).toBe(seenCount);
  });

  test('gets the paper once the enqueued generation has run', async () => {
    const { family, request } = await startExhaustedMock();

    await app.runJobs();

    expect((await startMock(family, request)).questions).toHaveLength(35);
  });
});
