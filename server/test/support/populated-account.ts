import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { storeAccountReports } from '../../src/reports/job.js';
import { markTemplatesServed } from '../../src/serving/queries.js';
import { addChild, signIn } from './accounts.js';
import { TODAY } from './app.js';
import {
  buildAttempts,
  CHAPTER_ID,
  recordAttempts,
  startPractice,
} from './sessions.js';

async function postExpectingSuccess(parent, path, body) {
  const response = await parent.post(path, body);
  expect(response.status, path).toBeLessThan(300);
  return response.body;
}

/** Adds a child that has a record of every kind. `privateText` is the child's name and tutor message. */
export async function addPopulatedChild(app, parent) {
  const privateText = `Private ${randomUUID().slice(0, 8)}`;
  const child = await addChild(app, parent, { name: privateText });
  const childId = child.id;
  const session = await startPractice({ parent, child });
  const [question, reportedQuestion] = session.questions;
  await recordAttempts(
    { parent },
    session,
    buildAttempts(session, { wrong: 2 }),
  );
  await postExpectingSuccess(parent, `/chapters/${CHAPTER_ID}/read`, {
    childId,
  });
  await postExpectingSuccess(parent, '/activity', {
    id: randomUUID(),
    childId,
    kind: 'notes',
    seconds: 60,
    localDate: TODAY,
  });
  const thread = await postExpectingSuccess(parent, '/tutor/threads', {
    childId,
    questionId: question.id,
    chosenIndex: 0,
  });
  await postExpectingSuccess(parent, '/tutor', {
    id: randomUUID(),
    threadId: thread.id,
    message: privateText,
    chosenIndex: 0,
  });
  await postExpectingSuccess(parent, '/content-reports', {
    id: randomUUID(),
    childId,
    questionId: reportedQuestion.id,
    tutorTurnId: null,
    reason: 'unclear',
  });
  await storeAccountReports(app.dependencies, parent.account.id, '2027-01-04');
  await markTemplatesServed(app.pool, childId, ['sample'], app.clock.now());
  return { child, session, thread, privateText };
}

export async function createPopulatedAccount(app) {
  const parent = await signIn(app);
  const records = await addPopulatedChild(app, parent);
  const [notification] = (await parent.get('/notifications')).body;
  return { parent, notification, ...records };
}
