import {
  ASHA,
  FRACTIONS,
  NUMBER_PLAY,
  buildQuestions,
  buildRevision,
} from '../../../test/builders';
import {
  ATTEMPTS_ROUTE,
  createErrorResponse,
  failConnection,
  SUBMIT_ROUTE,
  withholdResponse,
} from '../../../test/fakeServer';
import {
  advanceTime,
  answerQuestion,
  launchStore,
  openPractice,
  listUnsyncedEntries,
  relaunchStore,
  watchSnapshot,
} from '../../../test/storeDriver';
import {
  answerOffline,
  createSyncFixture,
  listSentQuestionIds,
  reconnectNetwork,
} from '../../../test/syncDriver';
import { MINUTE_MS } from '../../utils/dates';
import { playerClosed, playerOpened } from '../sessions/playerSlice';
import { selectRevision } from '../progress/progressSelectors';
import { finishSession } from '../sessions/answerThunks';
import { startRevision } from '../sessions/startThunks';
import { markNotesRead } from './syncThunks';

let services, server, store, sessionId, acceptAttempts;

beforeEach(async () => {
  ({ services, server, store, sessionId, acceptAttempts } =
    await createSyncFixture());
});

describe('sending', () => {
  test('an accepted answer leaves the queue', async () => {
    answerQuestion(store, sessionId, 1);
    await advanceTime();
    expect(listSentQuestionIds(server)).toEqual(['question-1']);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test("an answer is stored and sent after the phone's clock is set back", async () => {
    jest.setSystemTime(jest.now() - 60 * MINUTE_MS);
    answerQuestion(store, sessionId, 1);
    await advanceTime();
    expect(listSentQuestionIds(server)).toEqual(['question-1']);
  });

  test('an entry is not sent until it has been persisted', async () => {
    const { setMany } = services.storage;
    let finishWrite;
    const writeFinished = new Promise(resolve => (finishWrite = resolve));
    services.storage.setMany = entries =>
      writeFinished.then(() => setMany(entries));
    answerQuestion(store, sessionId, 1);
    await advanceTime(5000);
    expect(listSentQuestionIds(server)).toEqual([]);

    finishWrite();
    await advanceTime();
    expect(listSentQuestionIds(server)).toEqual(['question-1']);
  });

  test('an answer still reaches the server when storage is full', async () => {
    services.storage.setMany = () => Promise.reject(new Error('Disk full'));
    answerQuestion(store, sessionId, 1);
    await advanceTime();
    answerQuestion(store, sessionId, 2);
    await advanceTime();
    expect(store.getState().device.hasStorageFailed).toBe(true);
    expect(listSentQuestionIds(server)).toEqual(['question-1', 'question-2']);
  });

  test("a session's writes are sent in order after a reconnection", async () => {
    services.network.setOnline(false);
    const revisionId = store.dispatch(
      startRevision(ASHA.id, buildQuestions(2)),
    );
    answerQuestion(store, revisionId, 2);
    answerQuestion(store, revisionId, 1);
    store.dispatch(finishSession(revisionId));
    await advanceTime();
    await reconnectNetwork(services);
    expect(
      server.requests
        .map(({ route }) => route)
        .filter(route => route.startsWith('POST')),
    ).toEqual(['POST /sessions', ATTEMPTS_ROUTE, ATTEMPTS_ROUTE, SUBMIT_ROUTE]);
    expect(listSentQuestionIds(server)).toEqual(['question-2', 'question-1']);
  });

  test("a session's next write waits for the previous response", async () => {
    server.handlers[ATTEMPTS_ROUTE] = withholdResponse;
    answerQuestion(store, sessionId, 1);
    answerQuestion(store, sessionId, 2);
    await advanceTime(5000);
    expect(listSentQuestionIds(server)).toEqual(['question-1']);
  });

  test('a cold start sends what the previous process left in the queue', async () => {
    await answerOffline(store, sessionId);
    store.terminate();
    services.network.setOnline(true);
    await launchStore(services);
    expect(listSentQuestionIds(server)).toEqual(['question-1']);
  });

  test('an answer sent two days late keeps its own date', async () => {
    await answerOffline(store, sessionId);
    services.clock.setTime('2027-01-12 09:00');
    store = await relaunchStore(store);
    await reconnectNetwork(services);
    expect(
      server.listRequests(ATTEMPTS_ROUTE)[0].body.attempts[0].localDate,
    ).toBe('2027-01-10');
  });

  test('progress is refetched once, after the Player closes', async () => {
    await watchSnapshot(store);
    store.dispatch(playerOpened());
    for (const questionNumber of [1, 2, 3]) {
      answerQuestion(store, sessionId, questionNumber);
      await advanceTime();
    }
    expect(server.listRequests('GET /progress')).toHaveLength(1);

    store.dispatch(playerClosed());
    await advanceTime();
    expect(server.listRequests('GET /progress')).toHaveLength(2);
  });
});

describe('failures', () => {
  test.each([
    ['a network error', failConnection],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a 503', () => createErrorResponse(503, 'service_unavailable')],
    [
      "a proxy's 403",
      () => Response.json({ message: 'Blocked' }, { status: 403 }),
    ],
    [
      "a proxy's 403 with an error string",
      () => Response.json({ error: 'Blocked' }, { status: 403 }),
    ],
    ["a captive portal's page", () => new Response('<html>Log in</html>')],
  ])('the same attempt is resent after %s', async (_cause, handler) => {
    server.handlers[ATTEMPTS_ROUTE] = handler;
    answerQuestion(store, sessionId, 1);
    await advanceTime();
    server.handlers[ATTEMPTS_ROUTE] = acceptAttempts;
    await advanceTime(1000);
    const [first, second] = server.listRequests(ATTEMPTS_ROUTE);
    expect(second).toEqual(first);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test('the retry delay doubles, up to a minute', async () => {
    const sentInstants = [];
    server.handlers[ATTEMPTS_ROUTE] = () => {
      sentInstants.push(services.clock.now());
      return failConnection();
    };
    answerQuestion(store, sessionId, 1);
    await advanceTime(200000);
    [1000, 2000, 4000, 8000, 16000, 32000, 60000, 60000].forEach(
      (maxDelayMs, index) => {
        const delayMs = sentInstants[index + 1] - sentInstants[index];
        expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
        expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
      },
    );
  });

  test('a reconnection ends the retry delay', async () => {
    server.handlers[ATTEMPTS_ROUTE] = failConnection;
    answerQuestion(store, sessionId, 1);
    await advanceTime(120000);
    services.network.setOnline(false);
    server.handlers[ATTEMPTS_ROUTE] = acceptAttempts;
    await reconnectNetwork(services);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test('one failing session blocks no other write', async () => {
    const otherSessionId = await openPractice(store, {
      chapterId: NUMBER_PLAY,
    });
    server.handlers[ATTEMPTS_ROUTE] = ({ id }) =>
      id === sessionId ? failConnection() : acceptAttempts();
    answerQuestion(store, sessionId, 1);
    answerQuestion(store, otherSessionId, 1);
    store.dispatch(markNotesRead(ASHA.id, FRACTIONS));
    await advanceTime();
    expect(listUnsyncedEntries(store)).toMatchObject([
      { orderingKey: sessionId },
    ]);
  });
});

test('an answer dated by a wrong clock is kept, and accepted once the clock is corrected', async () => {
  const error = {
    code: 'invalid_request',
    message: 'out of range',
    field: 'attempts.0.answeredAt',
  };
  server.handlers[ATTEMPTS_ROUTE] = ({ body }) =>
    body.attempts[0].localDate === '2027-01-10'
      ? acceptAttempts()
      : Response.json({ error }, { status: 400 });
  services.clock.setTime('2027-01-20 16:00');
  answerQuestion(store, sessionId, 1);
  await advanceTime(5000);
  expect(listUnsyncedEntries(store)).toHaveLength(1);

  services.clock.setTime('2027-01-10 16:05');
  await advanceTime(20_000);
  expect(listUnsyncedEntries(store)).toEqual([]);
});

test('items revised offline with the clock 30 days fast come due after it is corrected', async () => {
  server.handlers['GET /revision'] = () => buildRevision(['2027-01-15']);
  await watchSnapshot(store);
  services.network.setOnline(false);
  services.clock.setTime('2027-02-09 16:00');
  answerQuestion(
    store,
    store.dispatch(startRevision(ASHA.id, buildQuestions(1))),
    1,
  );
  services.clock.setTime('2027-01-10 16:05');
  await advanceTime(1000);
  expect(selectRevision(store.getState(), ASHA.id).items).toMatchObject([
    { dueDate: '2027-01-15' },
  ]);
});
