import { ATTEMPTS_ROUTE, SUBMIT_ROUTE } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import {
  advanceTime,
  answerQuestion,
  chooseOption,
  getSession,
  launchSignedInStore,
  openPractice,
  openTest,
  relaunchStore,
  signIn,
} from '../../../test/storeDriver';
import { signOut } from '../account/authThunks';
import { checkAnswer, finishSession } from './answerThunks';
import { timerStarted, timeSpent } from './sessionsSlice';

let clock, server, store;

beforeEach(async () => {
  store = await launchSignedInStore(createFakeServices());
  ({ clock, server } = store.services);
});

async function openRunningTest() {
  const sessionId = await openTest(store);
  store.dispatch(timerStarted({ sessionId, now: clock.now() }));
  return sessionId;
}

describe('checking an answer', () => {
  test('the first answer is final', async () => {
    const sessionId = await openPractice(store);
    answerQuestion(store, sessionId, 1, 2);
    answerQuestion(store, sessionId, 1, 0);
    await advanceTime();
    expect(getSession(store, sessionId).attempts).toMatchObject([
      { chosenIndex: 2 },
    ]);
    expect(server.listRequests(ATTEMPTS_ROUTE)).toHaveLength(1);
  });

  test('nothing is recorded without a choice', async () => {
    const sessionId = await openPractice(store);
    store.dispatch(checkAnswer(sessionId, 'question-1'));
    expect(getSession(store, sessionId).attempts).toEqual([]);
  });

  test("answers at 23:00 and 00:30 carry the phone's two dates", async () => {
    const sessionId = await openPractice(store);
    clock.setTime('2027-01-10 23:00');
    answerQuestion(store, sessionId, 1);
    clock.setTime('2027-01-11 00:30');
    answerQuestion(store, sessionId, 2);
    expect(getSession(store, sessionId).attempts).toMatchObject([
      { localDate: '2027-01-10', answeredAt: '2027-01-10T17:30:00.000Z' },
      { localDate: '2027-01-11', answeredAt: '2027-01-10T19:00:00.000Z' },
    ]);
  });

  test('timeSec is capped at 10 minutes', async () => {
    const sessionId = await openPractice(store);
    store.dispatch(
      timeSpent({ sessionId, questionId: 'question-1', elapsedMs: 3600000 }),
    );
    answerQuestion(store, sessionId, 1);
    expect(getSession(store, sessionId).attempts[0].timeSec).toBe(600);
  });
});

describe('finishing', () => {
  test('a practice records nothing for its remaining questions', async () => {
    const sessionId = await openPractice(store);
    answerQuestion(store, sessionId, 1);
    store.dispatch(finishSession(sessionId));
    expect(getSession(store, sessionId)).toMatchObject({
      status: 'submitted',
      attempts: [{ questionId: 'question-1' }],
    });
  });

  test('an untimed test counts a choice that was never checked', async () => {
    const sessionId = await openTest(store, { timed: false });
    chooseOption(store, sessionId, 1, 2);
    store.dispatch(finishSession(sessionId));
    expect(
      getSession(store, sessionId).attempts.map(
        ({ chosenIndex }) => chosenIndex,
      ),
    ).toEqual([2, ...Array(24).fill(null)]);
  });

  test('a timed test sends its latest choices in one request, once', async () => {
    const sessionId = await openRunningTest();
    chooseOption(store, sessionId, 1, 1);
    chooseOption(store, sessionId, 1, 3);
    store.dispatch(finishSession(sessionId));
    store.dispatch(finishSession(sessionId));
    await advanceTime();
    const submissions = server.listRequests(SUBMIT_ROUTE);
    expect(submissions).toHaveLength(1);
    expect(submissions[0].body.attempts).toHaveLength(25);
    expect(submissions[0].body.attempts[0].chosenIndex).toBe(3);
    expect(server.listRequests(ATTEMPTS_ROUTE)).toEqual([]);
  });

  test("a sign-out keeps a running test's choices for the next sign-in", async () => {
    chooseOption(store, await openRunningTest(), 1, 2);
    await store.dispatch(signOut());
    await signIn(store);
    expect(
      server.listRequests(SUBMIT_ROUTE)[0].body.attempts[0].chosenIndex,
    ).toBe(2);
  });
});

describe("an untimed test's unchecked choice", () => {
  const listSentAttempts = () =>
    server.listRequests(ATTEMPTS_ROUTE).flatMap(({ body }) => body.attempts);

  beforeEach(async () => {
    chooseOption(store, await openTest(store, { timed: false }), 1, 2);
    await advanceTime();
  });

  test('survives a sign-out', async () => {
    await store.dispatch(signOut());
    await signIn(store);
    expect(listSentAttempts()).toMatchObject([
      { questionId: 'question-1', chosenIndex: 2 },
    ]);
  });

  test('counts for its own date when the test is abandoned', async () => {
    clock.setTime('2027-01-12 09:00');
    await relaunchStore(store);
    expect(listSentAttempts()).toMatchObject([
      { chosenIndex: 2, localDate: '2027-01-10' },
    ]);
  });
});

describe('expiry', () => {
  test.each([
    ['2027-01-11 15:59', 'active'],
    ['2027-01-11 16:01', 'abandoned'],
  ])(
    'a practice from 16:00 the day before is, at %s, %s',
    async (now, expectedStatus) => {
      const sessionId = await openPractice(store);
      await advanceTime();
      clock.setTime(now);
      expect(getSession(await relaunchStore(store), sessionId).status).toBe(
        expectedStatus,
      );
    },
  );

  test('a timed test reopened days later is submitted, dated at its deadline', async () => {
    clock.setTime('2027-01-10 16:00');
    const sessionId = await openRunningTest();
    await advanceTime();
    clock.setTime('2027-01-14 09:00');
    expect(getSession(await relaunchStore(store), sessionId)).toMatchObject({
      status: 'submitted',
      submittedAt: '2027-01-10T10:55:00.000Z',
      durationSec: 1500,
    });
  });
});

describe('a clock that is set back an hour after 10 minutes of a 25-minute test', () => {
  let sessionId;
  const getMinutesLeft = () =>
    (getSession(store, sessionId).deadlineAt - clock.now()) / 60000;

  beforeEach(async () => {
    sessionId = await openRunningTest();
    await advanceTime(600000);
    clock.setTime('2027-01-10 15:10');
  });

  test('gains no time while the app is open', async () => {
    await advanceTime(1000);
    expect(getMinutesLeft()).toBeCloseTo(15, 1);
  });

  test('gains no time across a restart', async () => {
    store = await relaunchStore(store);
    expect(getMinutesLeft()).toBeCloseTo(15, 1);
  });
});
