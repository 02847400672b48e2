import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { checksumTables } from '../support/database.js';
import { describeFieldError } from '../support/errors.js';
import { addEmptyChapter, addQuestions } from '../support/question-pool.js';
import {
  buildNewPractice,
  buildNewRevision,
  buildNewTest,
  CHAPTER_ID,
  OTHER_CHAPTER_ID,
  startPractice,
  startRevision,
  startTest,
  submitSession,
} from '../support/sessions.js';

const app = await createTestApp();

/** Its 15 questions fill one practice and half of another. */
async function addSmallChapter() {
  const chapterId = await addEmptyChapter(app);
  await addQuestions(app, chapterId, { easy: 6, medium: 6, hard: 3 });
  return chapterId;
}

function listDifficulties(easyCount, mediumCount, hardCount) {
  return [
    ...Array(easyCount).fill('easy'),
    ...Array(mediumCount).fill('medium'),
    ...Array(hardCount).fill('hard'),
  ];
}

test('a practice has 10 whole questions, easier first', async () => {
  const session = await startPractice(await createFamily(app));

  expect(session).toMatchObject({
    status: 'active',
    count: 10,
    timed: false,
    styleOlympiadId: 'sof-imo',
    pendingBatches: [],
    attempts: [],
  });
  expect(session.questions.map(question => question.difficulty)).toEqual(
    listDifficulties(4, 4, 2),
  );
  expect(session.questions[0]).toMatchObject({
    id: expect.any(String),
    chapterId: CHAPTER_ID,
    difficulty: 'easy',
    format: expect.any(String),
    stem: expect.any(String),
    options: Array(4).fill(expect.any(String)),
    correctIndex: expect.any(Number),
    solution: expect.any(String),
    commonMistakes: expect.arrayContaining([expect.any(String)]),
  });
});

test('a test of 25 over two chapters follows its mix', async () => {
  const session = await startTest(await createFamily(app));

  expect(session).toMatchObject({
    timed: true,
    chapterIds: [CHAPTER_ID, OTHER_CHAPTER_ID],
  });
  expect(session.questions.map(question => question.difficulty)).toEqual(
    listDifficulties(10, 10, 5),
  );
  expect(
    session.questions.filter(question => question.chapterId === CHAPTER_ID),
  ).toHaveLength(13);
});

test('a test across subjects has no single style', async () => {
  const session = await startTest(await createFamily(app), {
    chapterIds: [CHAPTER_ID, 'science-7-1-2'],
  });

  expect(session.styleOlympiadId).toBeNull();
});

test.each([
  ['warm_up', [7, 3, 0]],
  ['exam', [4, 4, 2]],
  ['achievers', [0, 4, 6]],
])('a practice at level %s has the mix %j', async (level, counts) => {
  const session = await startPractice(await createFamily(app), { level });

  expect(session.level).toBe(level);
  expect(session.slots.map(slot => slot.difficulty)).toEqual(
    listDifficulties(...counts),
  );
});

test('slots that the pool cannot fill become pending batches', async () => {
  const family = await createFamily(app);
  const chapterId = await addSmallChapter();
  await startPractice(family, { chapterId });

  expect(await startPractice(family, { chapterId })).toMatchObject({
    status: 'active',
    pendingBatches: [
      { chapterId, difficulty: 'easy', count: 2 },
      { chapterId, difficulty: 'medium', count: 2 },
      { chapterId, difficulty: 'hard', count: 1 },
    ],
  });
  expect(await startPractice(family, { chapterId })).toMatchObject({
    status: 'generating',
    questions: [],
  });
});

test('a request sent twice at once creates one session', async () => {
  const family = await createFamily(app);
  const id = randomUUID();

  const [first, second] = await Promise.all([
    startPractice(family, { id }),
    startPractice(family, { id }),
  ]);

  expect(second).toEqual(first);
  expect(
    (
      await app.pool.query('SELECT FROM seen_questions WHERE child_id = $1', [
        family.child.id,
      ])
    ).rowCount,
  ).toBe(10);
});

test('two sessions started at once share no stem', async () => {
  const family = await createFamily(app);
  const chapterId = await addSmallChapter();

  const sessions = await Promise.all([
    startPractice(family, { chapterId }),
    startPractice(family, { chapterId }),
  ]);

  const stems = sessions.flatMap(session =>
    session.questions.map(question => question.stem),
  );
  expect([stems.length, new Set(stems).size]).toEqual([15, 15]);
});

test('a revision repeats the named questions in order, even one disabled since', async () => {
  const family = await createFamily(app);
  const { questions } = await startPractice(family, {
    chapterId: 'math-7-2-7',
  });
  await app.pool.query(
    'UPDATE questions SET disabled_at = now() WHERE id = $1',
    [questions[2].id],
  );
  const revised = [questions[7], questions[2], questions[4]];

  expect(await startRevision(family, revised)).toMatchObject({
    kind: 'revision',
    status: 'active',
    count: 3,
    questions: revised,
  });
});

test('a revision cannot name a question that only another child was served', async () => {
  const { questions } = await startPractice(await createFamily(app));
  const { parent, child } = await createFamily(app);

  expect(
    await parent.post('/sessions', buildNewRevision(child.id, questions)),
  ).toMatchObject(describeFieldError('questionIds'));
});

test.each([
  ['a mix of 99', buildNewTest, { mix: { easy: 40, medium: 40, hard: 19 } }],
  ['a count of 26', buildNewTest, { count: 26 }],
  ['no chapter', buildNewTest, { chapterIds: [] }],
  [
    'a repeated chapter',
    buildNewTest,
    { chapterIds: [CHAPTER_ID, CHAPTER_ID] },
  ],
  [
    'an unknown test chapter',
    buildNewTest,
    { chapterIds: [CHAPTER_ID, 'math-9-1-1'] },
  ],
  [
    'an unknown practice chapter',
    buildNewPractice,
    { chapterId: 'math-9-1-1' },
  ],
  [
    'a start years away',
    buildNewPractice,
    { startedAt: '2031-01-10T10:00:00Z' },
  ],
])(
  '%s is refused by field and changes nothing',
  async (_name, buildRequest, overrides) => {
    const { parent, child } = await createFamily(app);
    const checksums = await checksumTables(app.pool);

    const response = await parent.post(
      '/sessions',
      buildRequest(child.id, overrides),
    );

    expect(response).toMatchObject(
      describeFieldError(Object.keys(overrides)[0]),
    );
    expect(await checksumTables(app.pool)).toEqual(checksums);
  },
);

test('a test cannot have more chapters than questions', async () => {
  const { parent, child } = await createFamily(app);
  const { rows } = await app.pool.query('SELECT id FROM chapters LIMIT 26');

  expect(
    await parent.post(
      '/sessions',
      buildNewTest(child.id, { chapterIds: rows.map(row => row.id) }),
    ),
  ).toMatchObject(describeFieldError('chapterIds'));
});

test('a session describes its slots and its time limit', async () => {
  const session = await startTest(await createFamily(app));
  expect(session).toMatchObject({ timeLimitSec: 1500, sections: [] });
  expect(session.slots).toEqual(
    session.questions.map(({ id, chapterId, difficulty }) => ({
      chapterId,
      difficulty,
      questionId: id,
    })),
  );
});

test('the open sessions are those neither submitted nor abandoned, latest first', async () => {
  const family = await createFamily(app);
  await startPractice(family);
  app.clock.advance(25, 'hour');
  await submitSession(family, await startPractice(family), []);
  const practice = await startPractice(family);
  app.clock.advance(1, 'minute');
  const customTest = await startTest(family, { timed: false });
  const response = await family.parent.get(
    `/children/${family.child.id}/open-sessions`,
  );
  expect(response.body).toEqual([customTest, practice]);
});
