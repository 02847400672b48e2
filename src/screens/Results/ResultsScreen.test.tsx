import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import {
  ASHA,
  buildPendingBatch,
  buildQuestions,
  buildSession,
} from '../../../test/builders';
import { failConnection } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { answerQuestion, openPractice } from '../../../test/storeDriver';
import { questionOpened } from '../../store/sessions/sessionsSlice';
import { reportContent } from '../../store/sync/syncThunks';

let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Opens the Player at the last slot of a practice whose first questions were answered with `chosenIndexes`. */
async function openLastSlot(chosenIndexes, prepareStore?) {
  await launchSignedInApp(services, async store => {
    const sessionId = await openPractice(store);
    chosenIndexes.forEach((chosenIndex, index) =>
      answerQuestion(store, sessionId, index + 1, chosenIndex),
    );
    store.dispatch(questionOpened({ sessionId, index: 9 }));
    prepareStore?.(store);
  });
  await pressControls('Continue practice');
}

test('one right answer and nine skips score 1 out of 10', async () => {
  await openLastSlot([0]);
  await pressControls('Finish', 'Finish');
  expect(screen.getByLabelText('Score: 1 out of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('To revise: 0')).toBeOnTheScreen();
  expect(screen.queryByText(/^Perfect/)).toBeNull();
});

test("a skipped question's solution can be reviewed", async () => {
  await openLastSlot([0]);
  await pressControls('Finish', 'Finish', 'Question 2 · Skipped');
  expect(screen.getByText('Solution 2')).toBeOnTheScreen();
});

test("a reviewed question's preview stacks its fraction", async () => {
  const questions = buildQuestions(10);
  questions[0].stem = '3/8 of 16?';
  services.server.handlers['POST /sessions'] = ({ body }) =>
    buildSession(body, { questions });
  await openLastSlot([0]);
  await pressControls('Finish', 'Finish');
  expect(screen.getByLabelText('3/8 of 16?')).toBeOnTheScreen();
  expect(screen.queryByText(/3\/8/)).toBeNull();
});

test('skipping every question says so', async () => {
  await openLastSlot([]);
  await pressControls('Finish', 'Finish');
  expect(screen.getByText(/^You skipped 10 questions/)).toBeOnTheScreen();
});

test('a reported question is not one to revise', async () => {
  await openLastSlot([1, 1], store =>
    store.dispatch(
      reportContent({
        childId: ASHA.id,
        questionId: 'question-1',
        tutorTurnId: null,
        reason: 'unclear',
      }),
    ),
  );
  await pressControls('Finish', 'Finish');
  expect(screen.getByLabelText('To revise: 1')).toBeOnTheScreen();
});

describe('when only 6 of 10 questions arrive, and all are answered right', () => {
  beforeEach(async () => {
    services.server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions: buildQuestions(6),
        pendingBatches: [buildPendingBatch()],
      });
    services.server.handlers['POST /questions/generate'] = failConnection;
    await openLastSlot(Array(6).fill(0));
    await pressControls('Finish here');
  });

  test('finishing warns of the missing ones', () => {
    expect(
      screen.getByText("4 questions have not arrived and won't be scored."),
    ).toBeOnTheScreen();
  });

  test('Results says how many never came, and not Perfect', async () => {
    await pressControls('Finish');
    expect(
      screen.getByText(/^4 of the 10 questions never arrived/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Perfect/)).toBeNull();
  });
});

function listBursts() {
  return screen.queryAllByTestId('burst', { includeHiddenElements: true });
}

test('10 out of 10 celebrates, and offers the next level', async () => {
  await openLastSlot(Array(10).fill(0));
  await pressControls('Finish');
  expect(listBursts()).not.toHaveLength(0);
  expect(screen.queryByText('Fix my mistakes')).toBeNull();

  await pressControls('Step up to Achievers');
  expect(services.server.listRequests('POST /sessions').at(-1)).toMatchObject({
    body: { level: 'achievers' },
  });
});

test('2 out of 10 does not celebrate, and says what to do next', async () => {
  await openLastSlot([0, 0, ...Array(8).fill(1)]);
  await pressControls('Finish');
  expect(listBursts()).toHaveLength(0);
  for (const step of ['Read the notes', 'Try a Warm-up', 'Fix my mistakes']) {
    expect(screen.getByText(step)).toBeOnTheScreen();
  }
});
