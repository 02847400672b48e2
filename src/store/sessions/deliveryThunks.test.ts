import {
  buildPendingBatch,
  buildQuestion,
  buildQuestions,
  buildSession,
  NUMBER_PLAY,
} from '../../../test/builders';
import { createErrorResponse, failConnection } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  getSession,
  launchSignedInStore,
  openPractice,
  relaunchStore,
} from '../../../test/storeDriver';
import { playerClosed } from './playerSlice';
import { fetchSessionQuestions } from './deliveryThunks';
import { questionOpened, questionsDelivered } from './sessionsSlice';

const GENERATE_ROUTE = 'POST /questions/generate';
const EASY_BATCH = buildPendingBatch();
const HARD_BATCH = buildPendingBatch({
  chapterId: NUMBER_PLAY,
  difficulty: 'hard',
});

let server, store;

beforeEach(async () => {
  store = await launchSignedInStore(createFakeServices());
  server = store.services.server;
});

function buildDelivery(questionCount, pendingBatches = []) {
  return buildSession(
    {},
    { questions: buildQuestions(questionCount), pendingBatches },
  );
}

const getDelivery = sessionId =>
  store.getState().player.deliveryBySessionId[sessionId];

test('a session that the pool fills needs no generation', async () => {
  const sessionId = await openPractice(store);
  expect(getSession(store, sessionId).status).toBe('active');
  expect(server.listRequests(GENERATE_ROUTE)).toEqual([]);
});

test('one request takes whichever batches the server has filled', async () => {
  server.handlers['POST /sessions'] = () =>
    buildDelivery(0, [EASY_BATCH, HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = () => buildDelivery(10);
  await openPractice(store);
  expect(server.listRequests(GENERATE_ROUTE)).toMatchObject([
    { body: EASY_BATCH },
  ]);
});

test('a network error stops the remaining batches', async () => {
  server.handlers['POST /sessions'] = () =>
    buildDelivery(0, [EASY_BATCH, HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = failConnection;
  expect(getDelivery(await openPractice(store)).status).toBe('failed');
  expect(server.listRequests(GENERATE_ROUTE)).toHaveLength(1);
});

test('a batch is requested again until it is complete', async () => {
  const deliveries = [
    buildDelivery(9, [{ ...HARD_BATCH, count: 1 }]),
    buildDelivery(10),
  ];
  server.handlers['POST /sessions'] = () => buildDelivery(5, [HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = () => deliveries.shift();
  const sessionId = await openPractice(store);
  expect(getSession(store, sessionId).questions).toHaveLength(10);
  expect(getDelivery(sessionId)).toBeUndefined();
});

test.each([
  [4, 'generating'],
  [5, 'active'],
])(
  'with %i questions delivered the session is %s',
  async (questionCount, expectedStatus) => {
    server.handlers['POST /sessions'] = () =>
      buildDelivery(questionCount, [EASY_BATCH]);
    server.handlers[GENERATE_ROUTE] = failConnection;
    expect(getSession(store, await openPractice(store)).status).toBe(
      expectedStatus,
    );
  },
);

test('a batch that the server cannot fill does not stop the next one', async () => {
  server.handlers['POST /sessions'] = () =>
    buildDelivery(0, [EASY_BATCH, HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = ({ body }) =>
    body.difficulty === 'easy'
      ? createErrorResponse(503, 'generation_failed')
      : buildDelivery(5, [EASY_BATCH]);
  const sessionId = await openPractice(store);
  expect(getSession(store, sessionId).questions).toHaveLength(5);
  expect(getDelivery(sessionId)).toMatchObject({
    status: 'failed',
    error: { status: 503 },
  });
});

test('a retry repeats the same creation request', async () => {
  server.handlers['POST /sessions'] = failConnection;
  const sessionId = await openPractice(store);
  server.handlers['POST /sessions'] = () => buildDelivery(10);
  await store.dispatch(fetchSessionQuestions(sessionId));
  const [first, second] = server.listRequests('POST /sessions');
  expect(second).toEqual(first);
  expect(getDelivery(sessionId)).toBeUndefined();
});

test('a stale response removes no question', async () => {
  const sessionId = await openPractice(store);
  store.dispatch(
    questionsDelivered({
      sessionId,
      delivered: buildDelivery(5, [EASY_BATCH]),
    }),
  );
  expect(getSession(store, sessionId)).toMatchObject({
    questions: buildQuestions(10),
    pendingBatches: [],
  });
});

test("questions take the server's slots, and the child stays at the current one", async () => {
  server.handlers['POST /sessions'] = () => buildDelivery(5);
  const sessionId = await openPractice(store);
  store.dispatch(questionOpened({ sessionId, index: 2 }));
  const questions = [6, 1, 2, 7, 3, 4, 5].map(number => buildQuestion(number));
  store.dispatch(
    questionsDelivered({
      sessionId,
      delivered: buildSession({}, { questions }),
    }),
  );
  expect(getSession(store, sessionId)).toMatchObject({
    questions,
    currentIndex: 4,
  });
});

test('questions keep arriving after the Player has closed', async () => {
  const deliveries = [buildDelivery(5, [EASY_BATCH]), buildDelivery(10)];
  server.handlers['POST /sessions'] = () => buildDelivery(5, [EASY_BATCH]);
  server.handlers[GENERATE_ROUTE] = () => deliveries.shift();
  const opening = openPractice(store);
  store.dispatch(playerClosed());
  await advanceTime(2000);
  expect(getSession(store, await opening).questions).toHaveLength(10);
});

test('a launch resumes the delivery without the Player', async () => {
  server.handlers['POST /sessions'] = () => buildDelivery(5, [EASY_BATCH]);
  server.handlers[GENERATE_ROUTE] = failConnection;
  const sessionId = await openPractice(store);
  await advanceTime();
  server.handlers[GENERATE_ROUTE] = () => buildDelivery(10);
  expect(
    getSession(await relaunchStore(store), sessionId).questions,
  ).toHaveLength(10);
});

test('a session requested with a wrong clock gets the current time on retry', async () => {
  store.services.clock.setTime('2028-01-10 16:00');
  server.handlers['POST /sessions'] = failConnection;
  const sessionId = await openPractice(store);
  store.services.clock.setTime('2027-01-10 16:00');
  await store.dispatch(fetchSessionQuestions(sessionId));
  expect(server.listRequests('POST /sessions').at(-1).body.startedAt).toMatch(
    /^2027-01-10/,
  );
});
