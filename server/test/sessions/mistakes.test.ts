import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { describeFieldError } from '../support/errors.js';
import {
  buildAttempt,
  buildNewMistakes,
  completePractice,
  startMistakes,
  startPractice,
  submitSession,
} from '../support/sessions.js';
import { buildTemplate } from '../support/templates.js';

const SEED_CHAPTER_ID = 'sst-7-1-5';
const TEMPLATE_CHAPTER_ID = 'reasoning-7-figure-patterns';

const app = await createTestApp({
  templates: ['first', 'second', 'third'].map(id =>
    buildTemplate(id, TEMPLATE_CHAPTER_ID),
  ),
});

async function answerWrongly(family, session, question) {
  await submitSession(family, session, [
    buildAttempt(question, { result: 'wrong' }),
  ]);
}

test("a template's mistake gets two new questions of that template", async () => {
  const family = await createFamily(app);
  const practice = await completePractice(family, TEMPLATE_CHAPTER_ID, {
    correct: 9,
    wrong: 1,
  });
  const { templateId, difficulty } = practice.questions[9];

  const session = await startMistakes(family, [practice]);

  expect(session).toMatchObject({
    kind: 'mistakes',
    timed: false,
    status: 'active',
    questions: Array(2).fill({ templateId, difficulty }),
  });
  const stems = [...practice.questions, ...session.questions].map(
    ({ stem }) => stem,
  );
  expect(new Set(stems).size).toBe(12);
});

test("a seed's mistake gets questions of its topic, whatever their difficulty", async () => {
  const family = await createFamily(app);
  const practice = await startPractice(family, { chapterId: SEED_CHAPTER_ID });
  const {
    rows: [{ topicId }],
  } = await app.pool.query(
    `SELECT topic_id AS "topicId" FROM questions WHERE chapter_id = $1
     GROUP BY topic_id HAVING bool_or(id = ANY ($2)) ORDER BY count(*) FILTER (WHERE id <> ALL ($2)) DESC`,
    [SEED_CHAPTER_ID, practice.questions.map(({ id }) => id)],
  );
  await answerWrongly(
    family,
    practice,
    practice.questions.find(question => question.topicId === topicId),
  );

  expect((await startMistakes(family, [practice])).questions).toMatchObject(
    Array(2).fill({ topicId }),
  );
});

test('the mistakes of several sessions make one practice of at most ten', async () => {
  const family = await createFamily(app);
  const sessions = [
    await completePractice(family, TEMPLATE_CHAPTER_ID, { wrong: 10 }),
    await completePractice(family, SEED_CHAPTER_ID, { wrong: 1 }),
  ];

  const { questions, chapterIds } = await startMistakes(family, sessions);

  expect(questions).toHaveLength(10);
  expect(chapterIds.toSorted()).toEqual([TEMPLATE_CHAPTER_ID, SEED_CHAPTER_ID]);
});

test('a chapter without unseen questions leaves pending batches', async () => {
  const family = await createFamily(app);
  const practice = await completePractice(family, SEED_CHAPTER_ID, {
    wrong: 1,
  });
  await app.pool.query(
    `INSERT INTO seen_questions (child_id, question_id, identity_hash, seen_at)
     SELECT $1, id, identity_hash, now() FROM questions WHERE chapter_id = $2 ON CONFLICT DO NOTHING`,
    [family.child.id, SEED_CHAPTER_ID],
  );

  expect(await startMistakes(family, [practice])).toMatchObject({
    status: 'generating',
    pendingBatches: [{ chapterId: SEED_CHAPTER_ID, count: 2 }],
  });
});

test('a session without a wrong answer is refused', async () => {
  const family = await createFamily(app);
  const practice = await completePractice(family, SEED_CHAPTER_ID, {
    correct: 10,
  });

  expect(
    await family.parent.post(
      '/sessions',
      buildNewMistakes(family.child.id, [practice]),
    ),
  ).toMatchObject(describeFieldError('sourceSessionIds'));
});

test("another child's mistakes are not read", async () => {
  const practice = await completePractice(
    await createFamily(app),
    SEED_CHAPTER_ID,
    { wrong: 3 },
  );
  const { parent, child } = await createFamily(app);

  expect(
    await parent.post('/sessions', buildNewMistakes(child.id, [practice])),
  ).toMatchObject(describeFieldError('sourceSessionIds'));
});
