import { randomUUID } from 'node:crypto';
import { createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  startEasyTest,
} from '../support/question-pool.js';

/** A child who has been served a question whose answer is 12, at index 1. */
export async function createServedQuestion(app, subject = 'math') {
  const family = await createFamily(app, { name: 'Zubeida' });
  const chapterId = await addEmptyChapter(app, subject);
  await addQuestions(
    app,
    chapterId,
    { easy: 1 },
    { stem: 'What is 15% of 80?' },
  );
  const session = await startEasyTest(family, [chapterId]);
  const [question] = session.questions;
  const openThread = (chosenIndex = null, parent = family.parent) =>
    parent.post('/tutor/threads', {
      childId: family.child.id,
      questionId: question.id,
      chosenIndex,
    });
  return { family, session, question, openThread };
}

export async function createThread(app) {
  const fixture = await createServedQuestion(app);
  const threadId = (await fixture.openThread()).body.id;
  const sendMessage = (fields = {}, parent = fixture.family.parent) =>
    parent.post('/tutor', {
      id: randomUUID(),
      threadId,
      message: 'Why?',
      chosenIndex: null,
      ...fields,
    });
  return { ...fixture, sendMessage };
}

export function getLastText(response) {
  return response.body.turns.at(-1).text;
}
