import {
  ASHA,
  buildAttempt,
  buildSession,
  FRACTIONS,
} from '../../../test/builders';
import {
  failConnection,
  OPEN_SESSIONS_ROUTE,
  SUBMIT_ROUTE,
} from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  getSession,
  launchSignedInStore,
  openPractice,
  signIn,
  watchSnapshot,
} from '../../../test/storeDriver';
import { signOut } from '../account/authThunks';
import { finishSession } from './answerThunks';
import { getDraft } from './localSession';
import { startPractice } from './startThunks';

let server, store;

beforeEach(async () => {
  store = await launchSignedInStore(createFakeServices());
  server = store.services.server;
});

function listOnServer(fields) {
  const request = {
    id: 'remote',
    childId: ASHA.id,
    kind: 'practice',
    startedAt: '2027-01-10T10:00:00.000Z',
  };
  server.handlers[OPEN_SESSIONS_ROUTE] = ({ id }) =>
    id === ASHA.id ? [buildSession(request, fields)] : [];
}

test('a paused test continues after a sign-out and sign-in, at its first unanswered question', async () => {
  listOnServer({ kind: 'test', attempts: [buildAttempt(1), buildAttempt(2)] });
  await store.dispatch(signOut());
  await signIn(store);
  expect(getSession(store, 'remote')).toMatchObject({
    status: 'active',
    currentIndex: 2,
  });
});

test("practising a chapter continues another phone's open practice", async () => {
  listOnServer({});
  await watchSnapshot(store);
  expect(store.dispatch(startPractice(ASHA.id, FRACTIONS))).toBe('remote');
});

test("another phone's answer appears in this phone's copy", async () => {
  const id = await openPractice(store);
  listOnServer({ id, attempts: [buildAttempt(1, { chosenIndex: 3 })] });
  await watchSnapshot(store);
  expect(getDraft(getSession(store, id), 'question-1').chosenIndex).toBe(3);
});

test("another phone's timed test is left to that phone", async () => {
  listOnServer({ kind: 'test', timed: true });
  await watchSnapshot(store);
  expect(getSession(store, 'remote')).toBeUndefined();
});

test('a session whose submission is still queued does not reopen', async () => {
  server.handlers[SUBMIT_ROUTE] = failConnection;
  const id = await openPractice(store);
  store.dispatch(finishSession(id));
  listOnServer({ id });
  await store.dispatch(signOut());
  await signIn(store);
  expect(getSession(store, id)).toBeUndefined();
});

test('a session that another phone has submitted is no longer open here', async () => {
  const id = await openPractice(store);
  server.handlers['GET /sessions/:id'] = () =>
    buildSession({ id }, { status: 'submitted' });
  await watchSnapshot(store);
  expect(getSession(store, id)).toBeUndefined();
});

test('a session that a restored server has lost stays open', async () => {
  const id = await openPractice(store);
  await watchSnapshot(store);
  await advanceTime();
  expect(getSession(store, id).status).toBe('active');
});
