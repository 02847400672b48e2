import { ASHA, FRACTIONS, KABIR, OTHER_PARENT } from '../../../test/builders';
import {
  ATTEMPTS_ROUTE,
  createErrorResponse,
  failConnection,
} from '../../../test/fakeServer';
import {
  advanceTime,
  answerQuestion,
  listUnsyncedEntries,
  relaunchStore,
  signIn,
} from '../../../test/storeDriver';
import {
  answerOffline,
  createSyncFixture,
  listSentQuestionIds,
  reconnectNetwork,
} from '../../../test/syncDriver';
import { api } from '../../api';
import { signOut } from '../account/authThunks';
import { selectUnsyncedAnswerCount } from './syncSelectors';
import { markNotesRead } from './syncThunks';

let services, server, store, sessionId, acceptAttempts;

beforeEach(async () => {
  ({ services, server, store, sessionId, acceptAttempts } =
    await createSyncFixture());
});

describe('ownership', () => {
  test("a 401 keeps the entry for the account's next sign-in", async () => {
    server.handlers[ATTEMPTS_ROUTE] = () =>
      createErrorResponse(401, 'unauthorized');
    answerQuestion(store, sessionId, 1);
    await advanceTime(5000);
    expect(store.getState().auth.token).toBeNull();

    server.handlers[ATTEMPTS_ROUTE] = acceptAttempts;
    await signIn(store);
    expect(listSentQuestionIds(server)).toEqual(['question-1', 'question-1']);
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test('another account neither sends, counts nor drops the entry', async () => {
    await answerOffline(store, sessionId);
    await store.dispatch(signOut());
    await reconnectNetwork(services);
    server.handlers['GET /children'] = () => [];
    await signIn(store, OTHER_PARENT);
    expect(listSentQuestionIds(server)).toEqual([]);
    expect(selectUnsyncedAnswerCount(store.getState())).toBe(0);
    expect(listUnsyncedEntries(store)).toHaveLength(1);
  });

  test.each([
    ['2027-01-10 16:01', '2027-02-09 15:00', 1],
    ['2027-01-10 16:01', '2027-02-09 17:00', 0],
    ['2027-01-30 16:00', '2027-03-01 15:00', 1],
  ])(
    'a sign-out at %s and a sign-in at %s send %i answers',
    async (signedOutAt, signedInAt, expectedCount) => {
      await answerOffline(store, sessionId);
      services.clock.setTime(signedOutAt);
      await store.dispatch(signOut());
      await reconnectNetwork(services);
      services.clock.setTime(signedInAt);
      await signIn(await relaunchStore(store));
      expect(listSentQuestionIds(server)).toHaveLength(expectedCount);
    },
  );

  test("a signed-in account's entries do not expire", async () => {
    await answerOffline(store, sessionId);
    services.clock.setTime('2027-04-01 09:00');
    store = await relaunchStore(store);
    expect(selectUnsyncedAnswerCount(store.getState())).toBe(1);
  });

  test("deleting the account drops the account's entries", async () => {
    server.handlers[ATTEMPTS_ROUTE] = failConnection;
    answerQuestion(store, sessionId, 1);
    await store.dispatch(api.endpoints.deleteAccountData.initiate());
    await advanceTime();
    expect(listUnsyncedEntries(store)).toEqual([]);
  });

  test("deleting a child drops only that child's entries", async () => {
    server.handlers['POST /chapters/:id/read'] = failConnection;
    store.dispatch(markNotesRead(ASHA.id, FRACTIONS));
    store.dispatch(markNotesRead(KABIR.id, FRACTIONS));
    await store.dispatch(api.endpoints.deleteChild.initiate({ id: ASHA.id }));
    await advanceTime();
    expect(listUnsyncedEntries(store)).toMatchObject([{ childId: KABIR.id }]);
  });
});
