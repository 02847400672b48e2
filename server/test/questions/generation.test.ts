import { describe, expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { ModelError } from '../../src/llm/language-model.js';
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
  ONE_PRACTICE,
  requestBatch,
  startEasyTest,
} from '../support/pool.js';
import { startPractice, submitSession } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

/** A child whose test waits for easy questions, the only kind that the chapter lacks. */
async function startWaitingSession(childOverrides = {}) {
  const family = await createFamily(app, childOverrides);
  const chapterId = await addEmptyChapter(app);
  await addQuestions(app, chapterId, { medium: 4, hard: 2 });
  return {
    family,
    chapterId,
    session: await startEasyTest(family, [chapterId]),
  };
}

const listRequestedCounts = () =>
  model.listInputs('generation').map(input => input.count);

function writeMalformedAt(isMalformed) {
  let index = 0;
  model.writeQuestion = () => {
    const { item, answer } = buildArithmeticQuestion(index);
    return {
      answer,
      item: isMalformed(index++) ? { ...item, options: [] } : item,
    };
  };
}

describe('the generation job', () => {
  test('of a batch with one malformed item, 4 are kept and 1 is requested again', async () => {
    writeMalformedAt(index => index === 2);
    const { chapterId } = await startWaitingSession();
    await app.runJobs();
    expect(listRequestedCounts()).toEqual([5, 1]);
    expect(await listGeneratedQuestions(app, chapterId)).toHaveLength(5);
  });

  test('a dropped item is not requested again when the rest meet the demand', async () => {
    writeMalformedAt(index => index === 2);
    const chapterId = await addEmptyChapter(app);
    await addQuestions(app, chapterId, { easy: 6, medium: 8, hard: 4 });
    await startPractice(await createFamily(app), { chapterId });
    await app.runJobs();
    expect(listRequestedCounts()).toEqual([5]);
  });

  test('it stops after 3 tries', async () => {
    writeMalformedAt(() => true);
    await startWaitingSession();
    await app.runJobs();
    expect(listRequestedCounts()).toEqual([5, 5, 5]);
  });

  test('it asks for fewer items after a truncated reply', async () => {
    model.script('generation', new ModelError('truncated', 'Too long'));
    await startWaitingSession();
    await app.runJobs();
    expect(listRequestedCounts()).toEqual([5, 3, 2]);
  });

  test('it asks for other topics after a refusal', async () => {
    model.script('generation', new ModelError('refused', 'Refused'));
    await startWaitingSession();
    await app.runJobs();
    const [first, second] = model.listInputs('generation');
    expect(second.plan[0].topic).not.toBe(first.plan[0].topic);
  });

  test('it does not ask again when the quota is exhausted', async () => {
    model.script('generation', new ModelError('quota_exhausted', 'No credit'));
    await startWaitingSession();
    await app.runJobs();
    expect(model.requests).toHaveLength(1);
  });

  test('it stores nothing when verification fails to run', async () => {
    model.script('verification', new ModelError('timeout', 'No reply'));
    const { chapterId } = await startWaitingSession();
    await app.runJobs();
    expect(await listGeneratedQuestions(app, chapterId)).toEqual([]);
  });

  test('it avoids the stems of the pool, and drops a rewording of one', async () => {
    const { chapterId } = await startWaitingSession();
    const { item } = buildArithmeticQuestion(0);
    await addQuestions(
      app,
      chapterId,
      { hard: 1 },
      { ...item, stem: 'Multiply 101 by 7.' },
    );
    await app.runJobs();
    expect(model.listInputs('generation')[0].recentStems).toContain(
      'Multiply 101 by 7.',
    );
    const questions = await listGeneratedQuestions(app, chapterId);
    expect(questions).toHaveLength(5);
    expect(questions.map(question => question.stem)).not.toContain(item.stem);
  });

  test('it drops an item that another batch stored during verification', async () => {
    const { chapterId } = await startWaitingSession();
    const { item } = buildArithmeticQuestion(0);
    model.script('verification', async () => {
      await addQuestions(app, chapterId, { hard: 1 }, { stem: item.stem });
    });
    await app.runJobs();
    expect(listRequestedCounts()).toEqual([5, 1]);
  });

  test('a duplicate run that fails leaves a succeeded batch as it is', async () => {
    await startWaitingSession();
    model.script('generation', async () => {
      await app.pool.query(
        "UPDATE generation_batches SET status = 'succeeded', finished_at = now()",
      );
      return new ModelError('timeout', 'No reply');
    });
    await app.runJobs();
    expect(
      (await app.pool.query('SELECT status FROM generation_batches')).rows,
    ).toEqual([{ status: 'succeeded' }]);
  });

  test('no prompt has anything of the user', async () => {
    const { family, session } = await startWaitingSession({ name: 'Zubeida' });
    await app.runJobs();
    const { account } = family.parent;
    expect(JSON.stringify(model.requests)).not.toMatch(
      new RegExp(
        [
          'Zubeida',
          family.child.id,
          account.id,
          account.email,
          session.id,
        ].join('|'),
      ),
    );
  });
});

async function countAwaitedBatches() {
  const { rowCount } = await app.pool.query(
    'SELECT FROM generation_batches WHERE is_awaited',
  );
  return rowCount;
}

describe('POST /questions/generate', () => {
  test('delivers every pending batch in the style of the child', async () => {
    await app.startWorker();
    const { family, session, chapterId } = await startWaitingSession({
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
    const { family, session } = await startWaitingSession();
    const response = await requestBatch(family, session);
    expect(response).toMatchObject({
      status: 200,
      body: { pendingBatches: session.pendingBatches },
    });
    await app.runJobs();
    expect((await requestBatch(family, session)).body.questions).toHaveLength(
      5,
    );
    expect(listRequestedCounts()).toEqual([5]);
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

  test('a call after a failure tries afresh', async () => {
    model.fault = 'unavailable';
    await app.startWorker();
    const { family, session } = await startWaitingSession();
    expect((await requestBatch(family, session)).status).toBe(503);
    model.fault = 'none';
    expect((await requestBatch(family, session)).body.questions).toHaveLength(
      5,
    );
  });

  test('a submitted session gets no more questions', async () => {
    const { family, session } = await startWaitingSession();
    await submitSession(family, session, []);
    await app.runJobs();
    expect((await requestBatch(family, session)).body.questions).toEqual([]);
  });

  test('a session submitted during the wait gets no questions of another style', async () => {
    const { family, session, chapterId } = await startWaitingSession();
    await addQuestions(
      app,
      chapterId,
      { easy: 5 },
      { olympiadId: 'crest-cmo' },
    );
    await app.pool.query('UPDATE generation_batches SET is_awaited = false');
    model.fault = 'unavailable';
    const response = requestBatch(family, session);
    await expect.poll(countAwaitedBatches).toBe(1);

    await submitSession(family, session, []);
    await app.runJobs();

    expect(await response).toMatchObject({
      status: 200,
      body: { status: 'submitted', questions: [] },
    });
  });

  test("another account's session does not exist", async () => {
    const { session } = await startWaitingSession();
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
    const { family, session } = await startWaitingSession();
    const batch = { ...session.pendingBatches[0], [field]: value };
    expect(await requestBatch(family, session, batch)).toMatchObject(
      describeFieldError(field),
    );
  });
});

describe('past the daily limit', () => {
  async function createLimitedFamily() {
    const { family } = await startWaitingSession();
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
    expect((await requestBatch(family, session)).body.questions).toHaveLength(
      4,
    );
  });
});
