import { describe, expect, test } from 'vitest';
import { MAX_DAILY_QUESTION_COUNT } from '../../src/questions/generation/scheduling.js';
import { createFamily } from '../support/accounts.js';
import { describeError, describeFieldError } from '../support/errors.js';
import {
  addEmptyChapter,
  addQuestions,
  completeSession,
  createPoolTestApp,
  listGeneratedQuestions,
  listIds,
  listRequestedCounts,
  ONE_PRACTICE,
  requestBatch,
  startWaitingSession,
} from '../support/question-pool.js';
import { startPractice, submitSession } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

async function countAwaitedBatches() {
  const { rowCount } = await app.pool.query(
    'SELECT FROM generation_batches WHERE is_awaited',
  );
  return rowCount;
}

describe('POST /questions/generate', () => {
  test('delivers every pending batch in the style of the child', async () => {
    await app.startWorker();
    const { family, session, chapterId } = await startWaitingSession(app, {
      targetOlympiadId: 'crest-cso',
    });
    expect(session.status).toBe('generating');
    const { questions, status } = await completeSession(family, session);
    expect(status).toBe('active');
    expect(new Set(questions.map(question => question.stem)).size).toBe(25);
    const pooled = await listGeneratedQuestions(app, chapterId);
    expect(new Set(pooled.map(question => question.olympiad_id))).toEqual(
      new Set(['crest-cmo']),
    );
  });

  test('a repeat returns the same questions and options, and calls no model', async () => {
    await app.startWorker();
    const family = await createFamily(app);
    const session = await startPractice(family, {
      chapterId: await addEmptyChapter(app),
    });
    const completedSession = await completeSession(family, session);
    const callCount = model.requests.length;
    expect((await requestBatch(family, session)).body).toEqual(
      completedSession,
    );
    expect(model.requests).toHaveLength(callCount);
  });

  test('returns the batch as pending when the wait is over, and cancels nothing', async () => {
    const { family, session } = await startWaitingSession(app);
    const response = await requestBatch(family, session);
    expect(response).toMatchObject({
      status: 200,
      body: { pendingBatches: session.pendingBatches },
    });
    await app.runJobs();
    expect((await requestBatch(family, session)).body.questions).toHaveLength(
      5,
    );
    expect(listRequestedCounts(model)).toEqual([5]);
  });

  test('with the model down it serves other styles, then fails, and never repeats', async () => {
    model.fault = 'unavailable';
    await app.startWorker();
    const family = await createFamily(app);
    const chapterId = await addEmptyChapter(app);
    const ids = await addQuestions(app, chapterId, ONE_PRACTICE, {
      olympiadId: 'crest-cmo',
    });
    const first = await completeSession(
      family,
      await startPractice(family, { chapterId }),
    );
    expect(listIds(first).sort()).toEqual(ids.sort());

    const second = await startPractice(family, { chapterId });
    expect(second.questions).toEqual([]);
    expect(await requestBatch(family, second)).toMatchObject(
      describeError(503, 'generation_failed'),
    );
  });

  test('a call after a failure starts a new batch', async () => {
    model.fault = 'unavailable';
    await app.startWorker();
    const { family, session } = await startWaitingSession(app);
    expect((await requestBatch(family, session)).status).toBe(503);
    model.fault = 'none';
    expect((await requestBatch(family, session)).body.questions).toHaveLength(
      5,
    );
  });

  test('a submitted session gets no more questions', async () => {
    const { family, session } = await startWaitingSession(app);
    await submitSession(family, session, []);
    await app.runJobs();
    expect((await requestBatch(family, session)).body.questions).toEqual([]);
  });

  test('a session submitted during the wait gets no questions of another style', async () => {
    const { family, session, chapterId } = await startWaitingSession(app);
    await app.pool.query('UPDATE generation_batches SET is_awaited = false');
    model.fault = 'unavailable';
    const response = requestBatch(family, session);
    await expect.poll(countAwaitedBatches).toBe(1);

    await submitSession(family, session, []);
    await addQuestions(
      app,
      chapterId,
      { easy: 5 },
      { olympiadId: 'crest-cmo' },
    );
    await app.runJobs();

    expect(await response).toMatchObject({
      status: 200,
      body: { status: 'submitted', questions: [] },
    });
  });

  test("another account's session does not exist", async () => {
    const { session } = await startWaitingSession(app);
    expect((await requestBatch(await createFamily(app), session)).status).toBe(
      404,
    );
  });

  test.each([
    ['count', 6],
    ['count', 0],
    ['difficulty', 'expert'],
    ['chapterId', 'math-7-1-1'],
  ])('refuses %s %j', async (field, value) => {
    const { family, session } = await startWaitingSession(app);
    const batch = { ...session.pendingBatches[0], [field]: value };
    expect(await requestBatch(family, session, batch)).toMatchObject(
      describeFieldError(field),
    );
  });
});

describe('with a model that does not answer', () => {
  test('a request fails once its batch has stalled for 25 seconds', async () => {
    const { family, session } = await startWaitingSession(app);
    await app.pool.query('UPDATE generation_batches SET is_awaited = false');
    const response = requestBatch(family, session);
    await expect.poll(countAwaitedBatches).toBe(1);
    app.clock.advance(25, 'second');
    expect(await response).toMatchObject(
      describeError(503, 'generation_failed'),
    );
  });

  test('after three unanswered batches a request fails without waiting, until one is answered', async () => {
    const family = await createFamily(app);
    const chapterId = await addEmptyChapter(app);
    const session = await startPractice(family, { chapterId });
    model.fault = 'unavailable';
    await app.runJobs();
    expect((await requestBatch(family, session)).status).toBe(503);

    model.fault = 'none';
    app.clock.advance(1, 'second');
    await app.runJobs();
    await app.startWorker();
    const { family: other, session: waiting } = await startWaitingSession(app);
    expect((await requestBatch(other, waiting)).status).toBe(200);
  });

  test('other jobs run while every generation job hangs', async () => {
    const { family } = await startWaitingSession(app);
    let release;
    model.script(
      'generation',
      () => new Promise(resolve => (release = resolve)),
    );
    await app.startWorker({ concurrency: 1 });
    await expect.poll(() => model.requests.length).toBe(1);
    await family.parent.delete('/account/data');
    const countAccounts = async () =>
      (
        await app.pool.query('SELECT FROM accounts WHERE id = $1', [
          family.parent.account.id,
        ])
      ).rowCount;
    await expect.poll(countAccounts).toBe(0);
    release();
  });
});

describe('past the daily limit', () => {
  async function createLimitedFamily() {
    const { family } = await startWaitingSession(app);
    await app.runJobs();
    await app.pool.query('UPDATE generation_batches SET stored_count = $1', [
      MAX_DAILY_QUESTION_COUNT,
    ]);
    return family;
  }

  test('the pool still serves, in any style', async () => {
    const family = await createLimitedFamily();
    const chapterId = await addEmptyChapter(app);
    await addQuestions(app, chapterId, ONE_PRACTICE, {
      olympiadId: 'crest-cmo',
    });
    const session = await completeSession(
      family,
      await startPractice(family, { chapterId }),
    );
    expect(session.questions).toHaveLength(10);
  });

  test('an empty chapter is refused until the next day', async () => {
    const family = await createLimitedFamily();
    await app.startWorker();
    const session = await startPractice(family, {
      chapterId: await addEmptyChapter(app),
    });
    expect(await requestBatch(family, session)).toMatchObject(
      describeError(429, 'generation_limit_reached'),
    );
    app.clock.advance(1, 'day');
    expect((await completeSession(family, session)).questions).toHaveLength(10);
  });
});
