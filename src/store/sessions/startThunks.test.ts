import { ASHA, buildQuestions, FRACTIONS, KABIR } from '../../../test/builders';
import { createErrorResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  answerQuestion,
  getSession,
  launchSignedInStore,
  openPractice,
  watchSnapshot,
} from '../../../test/storeDriver';
import { finishSession } from './answerThunks';
import { startPractice, startRevision } from './startThunks';

let store;

beforeEach(async () => {
  store = await launchSignedInStore(createFakeServices());
  await watchSnapshot(store);
});

async function completePractices(count) {
  for (let index = 0; index < count; index += 1) {
    const sessionId = await openPractice(store);
    answerQuestion(store, sessionId, 1);
    store.dispatch(finishSession(sessionId));
    await advanceTime();
  }
}

test("a chapter's open practice is reused", () => {
  const sessionId = store.dispatch(startPractice(ASHA.id, FRACTIONS));
  expect(store.dispatch(startPractice(ASHA.id, FRACTIONS))).toBe(sessionId);
});

test("a sibling's open practice is not reused", () => {
  const sessionId = store.dispatch(startPractice(ASHA.id, FRACTIONS));
  expect(store.dispatch(startPractice(KABIR.id, FRACTIONS))).not.toBe(
    sessionId,
  );
});

test('a revision starts offline with the first 20 due questions', () => {
  store.services.network.setOnline(false);
  const sessionId = store.dispatch(startRevision(ASHA.id, buildQuestions(23)));
  expect(getSession(store, sessionId)).toMatchObject({
    status: 'active',
    questions: buildQuestions(20),
  });
});

test('a new revision closes the open one', () => {
  const sessionId = store.dispatch(startRevision(ASHA.id, buildQuestions(3)));
  answerQuestion(store, sessionId, 1);
  store.dispatch(startRevision(ASHA.id, buildQuestions(3).slice(1)));
  expect(store.getState().sessions.map(({ status }) => status)).toEqual([
    'submitted',
    'active',
  ]);
});

test('only five synced sessions of earlier days stay beside a new one', async () => {
  await completePractices(8);
  store.services.clock.setTime('2027-01-11 16:00');
  await openPractice(store);
  expect(store.getState().sessions).toHaveLength(6);
});

test('a session does not stay for a write that has been refused for 3 days', async () => {
  store.services.server.handlers['POST /sessions/:id/submit'] = () =>
    createErrorResponse(404, 'not_found');
  await completePractices(8);
  store.services.clock.setTime('2027-01-13 16:00');
  await openPractice(store);
  expect(store.getState().sessions).toHaveLength(6);
});

test('sessions with unsent writes all stay', async () => {
  store.services.server.handlers['POST /sessions/:id/submit'] = () =>
    new Response(null, { status: 502 });
  await completePractices(8);
  expect(store.getState().sessions).toHaveLength(8);
});
