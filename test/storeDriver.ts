import { api } from '../src/api';
import { completeSignIn } from '../src/store/account/authThunks';
import { createStore } from '../src/store/createStore';
import { snapshotApi } from '../src/store/progress/snapshotApi';
import { checkAnswer } from '../src/store/sessions/answerThunks';
import { fetchSessionQuestions } from '../src/store/sessions/deliveryThunks';
import { selectSession } from '../src/store/sessions/sessionSelectors';
import { choiceChanged } from '../src/store/sessions/sessionsSlice';
import { startPractice, startTest } from '../src/store/sessions/startThunks';
import { watchDevice } from '../src/store/device/watchDevice';
import { ASHA, buildTestChoices, FRACTIONS, PARENT } from './builders';

/** The default covers the refresh debounce, but no retry delay. */
export function advanceTime(durationMs = 400) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a store on whatever `services` has stored, and waits until it is restored. */
export async function launchStore(services) {
  const store = createStore(services);
  const stopWatching = store.dispatch(watchDevice());
  await advanceTime();
  return {
    ...store,
    services,
    /** Stops all of the store's background work, as the end of its process would. */
    terminate() {
      stopWatching();
      jest.clearAllTimers();
    },
  };
}

export function relaunchStore(store) {
  store.terminate();
  return launchStore(store.services);
}

export async function signIn(
  store,
  account = PARENT,
  token = `token-${account.id}`,
) {
  await store.dispatch(completeSignIn({ token, account }));
  await store.dispatch(api.endpoints.listChildren.initiate());
  await advanceTime();
}

export async function launchSignedInStore(services) {
  const store = await launchStore(services);
  await signIn(store);
  return store;
}

/** Fetches the child's snapshot and keeps it fresh, as an open tab does. */
export async function watchSnapshot(store, childId = ASHA.id) {
  await store.dispatch(
    snapshotApi.endpoints.refreshSnapshot.initiate({ childId }),
  );
}

export function listUnsyncedEntries(store) {
  return store.getState().syncQueue.filter(({ status }) => status !== 'synced');
}

export function getSession(store, sessionId: string) {
  return selectSession(store.getState(), sessionId);
}

export async function openPractice(
  store,
  { childId = ASHA.id, chapterId = FRACTIONS } = {},
) {
  const sessionId = store.dispatch(startPractice(childId, chapterId));
  await store.dispatch(fetchSessionQuestions(sessionId));
  return sessionId;
}

export async function openTest(store, choices = {}) {
  const sessionId = store.dispatch(
    startTest(ASHA.id, buildTestChoices(choices)),
  );
  await store.dispatch(fetchSessionQuestions(sessionId));
  return sessionId;
}

export function chooseOption(
  store,
  sessionId,
  questionNumber,
  chosenIndex = 0,
) {
  store.dispatch(
    choiceChanged({
      sessionId,
      questionId: `question-${questionNumber}`,
      chosenIndex,
      now: store.services.clock.now(),
    }),
  );
}

export function answerQuestion(
  store,
  sessionId,
  questionNumber,
  chosenIndex = 0,
) {
  chooseOption(store, sessionId, questionNumber, chosenIndex);
  store.dispatch(checkAnswer(sessionId, `question-${questionNumber}`));
}
