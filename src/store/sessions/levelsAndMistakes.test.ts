import { ASHA, FRACTIONS } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  answerQuestion,
  getSession,
  launchSignedInStore,
  openPractice,
  relaunchStore,
  watchSnapshot,
} from '../../../test/storeDriver';
import { finishSession } from './answerThunks';
import { fetchSessionQuestions } from './deliveryThunks';
import { selectTodayMistakes } from './sessionSelectors';
import { startMistakes, startPractice } from './startThunks';

let store;
let practiceId;

/** An open Exam practice with five wrong answers. */
beforeEach(async () => {
  store = await launchSignedInStore(createFakeServices());
  await watchSnapshot(store);
  practiceId = await openPractice(store);
  store.services.network.setOnline(false);
  [1, 2, 3, 4, 5].forEach(number =>
    answerQuestion(store, practiceId, number, 1),
  );
});

test('unsynced answers decide the suggested level', () => {
  store.dispatch(finishSession(practiceId));
  const sessionId = store.dispatch(startPractice(ASHA.id, FRACTIONS));
  expect(getSession(store, sessionId).level).toBe('warm_up');
});

test('another level submits the open practice with its answers', () => {
  const sessionId = store.dispatch(
    startPractice(ASHA.id, FRACTIONS, 'achievers'),
  );
  expect(getSession(store, sessionId).level).toBe('achievers');
  expect(getSession(store, practiceId)).toMatchObject({
    status: 'submitted',
    attempts: { length: 5 },
  });
});

test('an open mistakes practice is continued after a restart', async () => {
  const sessionId = store.dispatch(startMistakes(ASHA.id, [practiceId]));
  await advanceTime();
  store = await relaunchStore(store);
  expect(store.dispatch(startMistakes(ASHA.id, [practiceId]))).toBe(sessionId);
});

test("today's mistakes end with the day", async () => {
  expect(selectTodayMistakes(store.getState(), ASHA.id)).toEqual({
    sessionIds: [practiceId],
    wrongCount: 5,
  });
  await advanceTime();
  store.services.clock.setTime('2027-01-11 08:00');
  store = await relaunchStore(store);
  expect(selectTodayMistakes(store.getState(), ASHA.id).wrongCount).toBe(0);
});

test("a finished mistakes practice replaces today's mistakes with its own", async () => {
  store.services.network.setOnline(true);
  await advanceTime();
  const sessionId = store.dispatch(startMistakes(ASHA.id, [practiceId]));
  await store.dispatch(fetchSessionQuestions(sessionId));
  answerQuestion(store, sessionId, 1, 1);
  store.dispatch(finishSession(sessionId));
  expect(selectTodayMistakes(store.getState(), ASHA.id)).toEqual({
    sessionIds: [sessionId],
    wrongCount: 1,
  });
});
