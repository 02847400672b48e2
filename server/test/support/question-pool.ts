import { randomUUID } from 'node:crypto';
import { beforeEach, expect } from 'vitest';
import { saveItems } from '../../src/questions/queries.js';
import { createFamily } from './accounts.js';
import { createTestApp } from './app.js';
import { buildItem, ScriptedModel } from './items.js';
import { startTest } from './sessions.js';

/** A test app with a scripted model, and no generation left over from the previous test. */
export async function createPoolTestApp(overrides = {}) {
  const model = new ScriptedModel();
  const app = await createTestApp({ languageModel: model, ...overrides });
  beforeEach(async () => {
    model.reset();
    await app.pool.query('DELETE FROM generation_batches');
  });
  return { app, model };
}

/** Adds a Class 7 chapter that has no questions. Returns its id. */
export async function addEmptyChapter(app, subject = 'math') {
  const id = `${subject}-${randomUUID()}`;
  await app.pool.query(
    `INSERT INTO chapters (id, subject, class_level, title, topics, notes_summary, notes_markdown_blocks)
     VALUES ($1, $2, 7, 'Multiplication', $3, 'Products of whole numbers.', '{}')`,
    [
      id,
      subject,
      JSON.stringify(
        [
          'tables',
          'estimation',
          'patterns',
          'factors',
          'areas',
          'costs',
          'rates',
        ].map(name => ({ id: name, name })),
      ),
    ],
  );
  return id;
}

/** Adds seed questions, or generated ones if `olympiadId` is given. Returns their ids. */
export async function addQuestions(app, chapterId, counts, overrides = {}) {
  const items = Object.entries(counts).flatMap(([difficulty, count]) =>
    Array.from({ length: count }, () => {
      const id = randomUUID();
      return buildItem({
        id,
        chapterId,
        stem: `Question ${id}`,
        ...overrides,
        difficulty,
      });
    }),
  );
  await saveItems(app.pool, items);
  return items.map(item => item.id);
}

export const ONE_PRACTICE = { easy: 4, medium: 4, hard: 2 };

/** Starts a test of 25 easy questions, which needs one kind of batch only. */
export function startEasyTest(family, chapterIds) {
  const mix = { easy: 100, medium: 0, hard: 0 };
  return startTest(family, { chapterIds, mix, timed: false });
}

export function requestBatch(
  { parent },
  session,
  batch = session.pendingBatches[0],
) {
  return parent.post('/questions/generate', {
    sessionId: session.id,
    ...batch,
  });
}

/** Requests pending batches as the app does, until none is left. Needs a running worker. */
export async function completeSession(family, session) {
  let latestSession = session;
  while (latestSession.pendingBatches.length > 0) {
    const { status, body } = await requestBatch(family, latestSession);
    expect(status).toBe(200);
    latestSession = body;
  }
  return latestSession;
}

export async function listGeneratedQuestions(app, chapterId) {
  const { rows } = await app.pool.query(
    'SELECT * FROM questions WHERE chapter_id = $1 AND olympiad_id IS NOT NULL',
    [chapterId],
  );
  return rows;
}

export function listIds(session) {
  return session.questions.map(question => question.id);
}

/** A child whose test waits for easy questions, the only kind that the chapter lacks. */
export async function startWaitingSession(app, childOverrides = {}) {
  const family = await createFamily(app, childOverrides);
  const chapterId = await addEmptyChapter(app);
  await addQuestions(app, chapterId, { medium: 4, hard: 2 });
  return {
    family,
    chapterId,
    session: await startEasyTest(family, [chapterId]),
  };
}

export function listRequestedCounts(model) {
  return model.listInputs('generation').map(input => input.count);
}
