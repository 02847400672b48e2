import { describe, expect, test } from 'vitest';
import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { ModelError } from '../../src/llm/language-model.js';
import { createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
  listGeneratedQuestions,
  listRequestedCounts,
  startWaitingSession,
} from '../support/question-pool.js';
import { startPractice } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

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
  test('of a batch with one malformed item, 4 are kept and another batch is requested', async () => {
    writeMalformedAt(index => index === 2);
    const { chapterId } = await startWaitingSession(app);
    await app.runJobs();
    expect(listRequestedCounts(model)).toEqual([5, 5]);
    expect(await listGeneratedQuestions(app, chapterId)).toHaveLength(9);
  });

  test('a dropped item is not requested again when the rest meet the demand', async () => {
    writeMalformedAt(index => index === 2);
    const chapterId = await addEmptyChapter(app);
    await addQuestions(app, chapterId, { easy: 6, medium: 8, hard: 4 });
    await startPractice(await createFamily(app), { chapterId });
    await app.runJobs();
    expect(listRequestedCounts(model)).toEqual([5]);
  });

  test('a question gets the topic that was asked for', async () => {
    const { chapterId } = await startWaitingSession(app);
    await app.runJobs();
    const questions = await listGeneratedQuestions(app, chapterId);
    expect(questions.map(question => question.topic_id).sort()).toEqual(
      model
        .listInputs('generation')[0]
        .plan.map(entry => entry.topic)
        .sort(),
    );
  });

  test('it stops after 3 tries', async () => {
    writeMalformedAt(() => true);
    await startWaitingSession(app);
    await app.runJobs();
    expect(listRequestedCounts(model)).toEqual([5, 5, 5]);
  });

  test('it asks for fewer items after a truncated reply', async () => {
    model.script('generation', new ModelError('truncated', 'Too long'));
    await startWaitingSession(app);
    await app.runJobs();
    expect(listRequestedCounts(model)).toEqual([5, 3, 3]);
  });

  test('it asks for other topics after a refusal', async () => {
    model.script('generation', new ModelError('refused', 'Refused'));
    await startWaitingSession(app);
    await app.runJobs();
    const [first, second] = model.listInputs('generation');
    expect(second.plan[0].topic).not.toBe(first.plan[0].topic);
  });

  test('it does not ask again when the quota is exhausted', async () => {
    model.script('generation', new ModelError('quota_exhausted', 'No credit'));
    await startWaitingSession(app);
    await app.runJobs();
    expect(model.requests).toHaveLength(1);
  });

  test('it stores nothing when verification fails to run', async () => {
    model.script('verification', new ModelError('timeout', 'No reply'));
    const { chapterId } = await startWaitingSession(app);
    await app.runJobs();
    expect(await listGeneratedQuestions(app, chapterId)).toEqual([]);
  });

  test('it avoids the stems of the pool, and drops a rewording of one', async () => {
    const { chapterId } = await startWaitingSession(app);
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
    expect(questions).toHaveLength(9);
    expect(questions.map(question => question.stem)).not.toContain(item.stem);
  });

  test('it drops an item that another batch stored during verification', async () => {
    const { chapterId } = await startWaitingSession(app);
    const { item } = buildArithmeticQuestion(0);
    model.script('verification', async () => {
      await addQuestions(app, chapterId, { hard: 1 }, { stem: item.stem });
    });
    await app.runJobs();
    expect(listRequestedCounts(model)).toEqual([5, 5]);
  });

  test('a duplicate run that fails leaves a succeeded batch as it is', async () => {
    await startWaitingSession(app);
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
    const { family, session } = await startWaitingSession(app, {
      name: 'Zubeida',
    });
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
