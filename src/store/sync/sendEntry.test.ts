import { ASHA, KABIR } from '../../../test/builders';
import {
  ATTEMPTS_ROUTE,
  createErrorResponse,
  SUBMIT_ROUTE,
} from '../../../test/fakeServer';
import {
  advanceTime,
  answerQuestion,
  chooseOption,
  listUnsyncedEntries,
  openTest,
  relaunchStore,
} from '../../../test/storeDriver';
import { createSyncFixture } from '../../../test/syncDriver';
import { finishSession } from '../sessions/answerThunks';
import { selectRefusedAnswerCount } from './syncSelectors';

let server, store, sessionId, acceptAttempts;

beforeEach(async () => {
  ({ server, store, sessionId, acceptAttempts } = await createSyncFixture());
});

async function answerWithNotFound() {
  server.handlers[ATTEMPTS_ROUTE] = () => createErrorResponse(404, 'not_found');
  answerQuestion(store, sessionId, 1);
  await advanceTime();
}

test('an answer that a restored server does not find is kept, and sent once it does', async () => {
  await answerWithNotFound();
  expect(selectRefusedAnswerCount(store.getState())).toBe(1);

  server.handlers[ATTEMPTS_ROUTE] = acceptAttempts;
  expect(listUnsyncedEntries(await relaunchStore(store))).toEqual([]);
});

test('a refused answer does not block the next one', async () => {
  server.handlers[ATTEMPTS_ROUTE] = ({ body }) =>
    body.attempts[0].questionId === 'question-1'
      ? createErrorResponse(400, 'invalid_request')
      : acceptAttempts();
  answerQuestion(store, sessionId, 1);
  answerQuestion(store, sessionId, 2);
  await advanceTime();
  expect(listUnsyncedEntries(store)).toMatchObject([{ status: 'refused' }]);
});

test("a deleted child's refused answer is dropped", async () => {
  server.handlers['GET /children'] = () => [KABIR];
  await answerWithNotFound();
  expect(
    listUnsyncedEntries(store).filter(({ childId }) => childId === ASHA.id),
  ).toEqual([]);
});

test('the valid attempts of a submission count although one is invalid', async () => {
  let acceptedAttempts;
  server.handlers[SUBMIT_ROUTE] = server.handlers[ATTEMPTS_ROUTE] = ({
    body,
  }) => {
    const index = body.attempts.findIndex(
      ({ questionId }) => questionId === 'question-3',
    );
    if (index !== -1) {
      return createErrorResponse(
        400,
        'invalid_request',
        `attempts.${index}.questionId`,
      );
    }
    acceptedAttempts = body.attempts;
    return acceptAttempts();
  };
  const testId = await openTest(store);
  chooseOption(store, testId, 3);
  store.dispatch(finishSession(testId));
  await advanceTime(2000);
  expect(acceptedAttempts).toHaveLength(24);
  expect(selectRefusedAnswerCount(store.getState())).toBe(1);
});
