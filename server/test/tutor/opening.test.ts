import { describe, expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { describeError } from '../support/errors.js';
import { createPoolTestApp } from '../support/question-pool.js';
import { buildAttempts, submitSession } from '../support/sessions.js';
import { createServedQuestion, createThread, getLastText } from './fixtures.js';

const { app, model } = await createPoolTestApp();

describe('opening a thread', () => {
  test('before answering gives numbered steps without the answer, and uses no turn', async () => {
    const response = await (await createServedQuestion(app)).openThread();
    expect(response.body).toMatchObject({
      turns: [{ role: 'tutor' }],
      remainingMessageCount: 10,
    });
    expect(getLastText(response)).toMatch(/^1\. .+\n2\. /m);
    expect(getLastText(response)).not.toContain('12');
  });

  test('after answering gives the model the question as displayed and the choice', async () => {
    const { question, openThread } = await createServedQuestion(app);
    expect(getLastText(await openThread(0))).toContain('12');
    expect(model.listInputs('tutor')).toMatchObject([
      {
        question: {
          stem: question.stem,
          options: { A: '8', B: '12', C: '15', D: '20' },
        },
        answerKey: {
          correctOption: 'B',
          solution: question.solution,
          commonMistakes: question.commonMistakes,
        },
        childChoice: 'A',
      },
    ]);
  });

  test('gives the model the stored passage and the descriptions of the figures', async () => {
    const { question, openThread } = await createServedQuestion(app);
    await app.pool.query(
      'UPDATE questions SET passage = $2, figure = $3, solution_figure = $4 WHERE id = $1',
      [
        question.id,
        'Ria has 80 marbles.',
        ...['A bar of 80.', 'A bar with 12 shaded.'].map(description => ({
          svg: '<svg/>',
          description,
        })),
      ],
    );
    await openThread(0);
    expect(model.listInputs('tutor')).toMatchObject([
      {
        question: { passage: 'Ria has 80 marbles.', figure: 'A bar of 80.' },
        answerKey: { solutionFigure: 'A bar with 12 shaded.' },
      },
    ]);
  });

  test('from the review of a question left blank explains in full', async () => {
    const { family, question } = await createServedQuestion(app);
    const response = await family.parent.post('/tutor/threads', {
      childId: family.child.id,
      questionId: question.id,
      chosenIndex: null,
      isLeftBlank: true,
    });
    expect(getLastText(response)).toContain('12');
  });

  test('before answering a question again gives only a hint', async () => {
    const { family, session, openThread } = await createServedQuestion(app);
    await submitSession(
      family,
      session,
      buildAttempts(session, { unanswered: 1 }),
    );
    expect(getLastText(await openThread())).not.toContain('12');
  });

  test('on a Hindi chapter replies in Hindi', async () => {
    expect(
      getLastText(
        await (await createServedQuestion(app, 'hindi')).openThread(),
      ),
    ).toMatch(/\p{Script=Devanagari}/u);
  });

  test('again returns the history, also with the model down', async () => {
    const { openThread, sendMessage } = await createThread(app);
    const { body } = await sendMessage();
    model.fault = 'unavailable';
    expect((await openThread()).body).toEqual(body);
  });

  test('after answering with the model down fails, and explains on the next visit', async () => {
    const { openThread, sendMessage } = await createThread(app);
    model.fault = 'unavailable';
    expect(await openThread(0)).toMatchObject(
      describeError(503, 'model_unavailable'),
    );
    model.fault = 'none';
    await sendMessage({ message: 'thanks', chosenIndex: 0 });
    const response = await openThread(0);
    expect(response.body.turns).toHaveLength(4);
    expect(getLastText(response)).toContain('12');
  });

  test('for revision hides the earlier explanation, from the model too, until the child answers', async () => {
    const { openThread } = await createServedQuestion(app);
    const [explanation] = (await openThread(0)).body.turns;
    const { turns } = (await openThread()).body;
    expect(turns).toEqual([
      expect.objectContaining({ text: expect.not.stringContaining('12') }),
    ]);
    expect(model.listInputs('tutor').at(-1).history).toEqual([]);
    expect((await openThread(1)).body.turns).toContainEqual(explanation);
  });

  test('again after answering adds the explanation once', async () => {
    const { openThread } = await createThread(app);
    await openThread(0);
    const response = await openThread(0);
    expect(response.body.turns).toHaveLength(2);
    expect(response.body.remainingMessageCount).toBe(10);
    expect(getLastText(response)).toContain('12');
  });

  test('twice at once gives one thread with one reply', async () => {
    const { openThread } = await createServedQuestion(app);
    model.latencyMs = 50;
    const [first, second] = await Promise.all([openThread(), openThread()]);
    expect(first.body.turns).toHaveLength(1);
    expect(second.body).toEqual(first.body);
  });

  test('with the model down fails, and works afterwards', async () => {
    const { openThread } = await createServedQuestion(app);
    model.fault = 'unavailable';
    expect(await openThread()).toMatchObject(
      describeError(503, 'model_unavailable'),
    );
    model.fault = 'none';
    expect((await openThread()).body.turns).toHaveLength(1);
  });

  test('is refused for a question that the child has not been served', async () => {
    const { question } = await createServedQuestion(app);
    const { parent, child } = await createFamily(app);
    const body = { childId: child.id, questionId: question.id, chosenIndex: 0 };
    expect((await parent.post('/tutor/threads', body)).status).toBe(404);
  });
});
