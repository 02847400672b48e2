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
  getSession,
  launchSignedInStore,
  openPractice,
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

test('each pending batch is requested until none is left', async () => {
  const remainder = { ...HARD_BATCH, count: 1 };
  const deliveries = [
    buildDelivery(5, [HARD_BATCH]),
    buildDelivery(9, [remainder]),
    buildDelivery(10),
  ];
  server.handlers['POST /sessions'] = () =>
    buildDelivery(0, [EASY_BATCH, HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = () => deliveries.shift();
  const sessionId = await openPractice(store);
  expect(
    server.listRequests(GENERATE_ROUTE).map(({ body }) => body),
  ).toMatchObject([EASY_BATCH, HARD_BATCH, remainder]);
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

test('a network error stops the remaining batches', async () => {
  server.handlers['POST /sessions'] = () =>
    buildDelivery(0, [EASY_BATCH, HARD_BATCH]);
  server.handlers[GENERATE_ROUTE] = failConnection;
  expect(getDelivery(await openPractice(store)).status).toBe('failed');
  expect(server.listRequests(GENERATE_ROUTE)).toHaveLength(1);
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

test('a later batch moves no question that the child has reached', async () => {
  server.handlers['POST /sessions'] = () => buildDelivery(5);
  const sessionId = await openPractice(store);
  store.dispatch(questionOpened({ sessionId, index: 2 }));
  store.dispatch(questionOpened({ sessionId, index: 0 }));
  const questions = [6, 1, 2, 7, 3, 4, 5].map(number => buildQuestion(number));
  store.dispatch(
    questionsDelivered({
      sessionId,
      delivered: buildSession({}, { questions }),
    }),
  );
  expect(getSession(store, sessionId).questions).toEqual(
    [1, 2, 3, 6, 7, 4, 5].map(number => buildQuestion(number)),
  );
});

test('closing the Player stops the requests for a batch that stays pending', async () => {
  server.handlers['POST /sessions'] = () => buildDelivery(5, [EASY_BATCH]);
  server.handlers[GENERATE_ROUTE] = () => {
    store.dispatch(playerClosed());
    return buildDelivery(5, [EASY_BATCH]);
  };
  await openPractice(store);
  expect(server.listRequests(GENERATE_ROUTE)).toHaveLength(1);
});

test('a session requested with a wrong clock is dated anew on retry', async () => {
  store.services.clock.setTime('2028-01-10 16:00');
  server.handlers['POST /sessions'] = failConnection;
  const sessionId = await openPractice(store);
  store.services.clock.setTime('2027-01-10 16:00');
  await store.dispatch(fetchSessionQuestions(sessionId));
  expect(server.listRequests('POST /sessions').at(-1).body.startedAt).toMatch(
    /^2027-01-10/,
  );
});
