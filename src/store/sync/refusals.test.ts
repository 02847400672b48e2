import { ASHA } from '../../../test/builders';
import { ATTEMPTS_ROUTE, createErrorResponse } from '../../../test/fakeServer';
import {
  advanceTime,
  answerQuestion,
  listUnsyncedEntries,
  relaunchStore,
  signIn,
  watchSnapshot,
} from '../../../test/storeDriver';
import {
  answerOffline,
  createSyncFixture,
  reconnectNetwork,
} from '../../../test/syncDriver';
import { MINUTE_MS } from '../../utils/dates';
import { signOut } from '../account/authThunks';
import { selectProgress } from '../progress/progressSelectors';
import { selectRefusedAnswerCount } from './syncSelectors';

let services, server, store, sessionId, acceptAttempts;

beforeEach(async () => {
  ({ services, server, store, sessionId, acceptAttempts } =
    await createSyncFixture());
});

async function relaunchAt(localDateTime) {
  services.clock.setTime(localDateTime);
  server.requests.length = 0;
  store = await relaunchStore(store);
}

function listSentDates() {
  return server
    .listRequests(ATTEMPTS_ROUTE)
    .map(({ body }) => body.attempts[0].localDate);
}

describe('an answer that is refused from 10 January', () => {
  beforeEach(async () => {
    await watchSnapshot(store);
    server.handlers[ATTEMPTS_ROUTE] = () =>
      createErrorResponse(404, 'not_found');
    answerQuestion(store, sessionId, 1);
    await advanceTime();
  });

  test('is sent with its own date when the server accepts it months later', async () => {
    await relaunchAt('2027-03-01 16:00');
    server.handlers[ATTEMPTS_ROUTE] = acceptAttempts;
    await relaunchAt('2027-06-01 16:00');
    expect(listSentDates()).toEqual(['2027-01-10']);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test('is dropped 30 days after a sign-out', async () => {
    await store.dispatch(signOut());
    await advanceTime();
    await relaunchAt('2027-02-10 16:00');
    await signIn(store);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test('is sent once a day from 13 January, across launches and reconnections', async () => {
    await relaunchAt('2027-01-13 09:00');
    await advanceTime(10 * MINUTE_MS);
    services.network.setOnline(false);
    await reconnectNetwork(services);
    store = await relaunchStore(store);
    expect(listSentDates()).toHaveLength(1);
  });

  test.each([
    ['2027-01-12 23:00', 10],
    ['2027-01-13 09:00', 0],
  ])('at %s adds %i XP to the progress', async (localDateTime, expectedXp) => {
    await relaunchAt(localDateTime);
    expect(selectProgress(store.getState(), ASHA.id).xp).toBe(expectedXp);
  });
});

describe('on 1 March 2028, when the server accepts only dates of that year', () => {
  beforeEach(() => {
    server.handlers[ATTEMPTS_ROUTE] = ({ body }) =>
      body.attempts[0].localDate >= '2028'
        ? acceptAttempts()
        : createErrorResponse(400, 'invalid_request', 'attempts.0.answeredAt');
  });

  async function syncAnswerFrom(localDateTime) {
    services.clock.setTime(localDateTime);
    await answerOffline(store, sessionId);
    await relaunchAt('2028-03-01 16:00');
    await reconnectNetwork(services);
    await advanceTime(5000);
  }

  test('an old answer keeps its date, and is reported as not saved', async () => {
    await syncAnswerFrom('2027-01-10 16:00');
    expect(new Set(listSentDates())).toEqual(new Set(['2027-01-10']));
    expect(selectRefusedAnswerCount(store.getState())).toBe(1);
  });

  test("an answer dated before the child's creation is redated", async () => {
    await syncAnswerFrom('2020-01-01 00:05');
    expect(listSentDates()).toEqual(['2020-01-01', '2028-03-01']);
  });
});
