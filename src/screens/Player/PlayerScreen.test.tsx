import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  advanceAppTime,
  applyChange,
  doubleTapControl,
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import {
  buildPendingBatch,
  buildQuestion,
  buildQuestions,
  buildSession,
  buildSlots,
} from '../../../test/builders';
import {
  ATTEMPTS_ROUTE,
  createErrorResponse,
  SUBMIT_ROUTE,
  withholdResponse,
} from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { openPractice, openTest } from '../../../test/storeDriver';
import { OFFLINE_MESSAGE } from '../../api/errors';

let services, server, clock;

beforeEach(() => {
  services = createFakeServices();
  ({ server, clock } = services);
});

async function launchPractice() {
  await launchSignedInApp(services, openPractice);
  await pressControls('Continue practice');
}

describe('practice', () => {
  test('feedback appears while no request is answered', async () => {
    await launchPractice();
    services.network.fetch = withholdResponse;
    await pressControls('B: two', 'Check');
    expect(screen.getByText("Not quite. It's A, ‘one’.")).toBeOnTheScreen();
    expect(screen.getByText('Solution 1')).toBeOnTheScreen();
    expect(screen.getByText('Mistake 1')).toBeOnTheScreen();
  });

  test('a double tap on Next moves one question', async () => {
    await launchPractice();
    await pressControls('A: one', 'Check');
    await doubleTapControl('Next');
    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });

  test('a double tap on Check does not skip the feedback', async () => {
    await launchPractice();
    await pressControls('A: one');
    await doubleTapControl('Check');
    expect(screen.getByText("That's right!")).toBeOnTheScreen();
  });

  test('a double tap on Practise starts one session', async () => {
    await launchSignedInApp(services);
    await pressControls('Start this chapter');
    await doubleTapControl('Practise this chapter');
    expect(server.listRequests('POST /sessions')).toHaveLength(1);
  });

  test('90 minutes in the background are not counted in timeSec', async () => {
    await launchSignedInApp(services, openPractice);
    clock.setTime('2027-01-10 16:00:00');
    await pressControls('Continue practice');
    clock.setTime('2027-01-10 16:00:10');
    await setAppState('background');
    clock.setTime('2027-01-10 17:30:00');
    await setAppState('active');
    await pressControls('A: one');
    clock.setTime('2027-01-10 17:30:10');
    await pressControls('Check');
    expect(
      server.listRequests(ATTEMPTS_ROUTE)[0].body.attempts[0].timeSec,
    ).toBe(20);
  });

  test('10 s on a question and 50 s on its solution count as a minute, and timeSec stays 10', async () => {
    await launchSignedInApp(services, openPractice);
    clock.setTime('2027-01-10 16:01:00');
    await pressControls('Continue practice', 'A: one');
    clock.setTime('2027-01-10 16:01:10');
    await pressControls('Check');
    clock.setTime('2027-01-10 16:02:00');
    await pressControls('Next');
    expect(
      server.listRequests(ATTEMPTS_ROUTE)[0].body.attempts[0].timeSec,
    ).toBe(10);
    expect(server.listRequests('POST /activity')).toMatchObject([
      { body: { kind: 'solution', seconds: 50 } },
    ]);
  });

  test('a question that has not arrived can be skipped, and the next keeps its number', async () => {
    const questions = buildQuestions(10).slice(1);
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions,
        slots: buildSlots([null, ...questions]),
      });
    await launchPractice();
    await pressControls('Skip for now');
    expect(screen.getByText('2/10')).toBeOnTheScreen();
    expect(screen.getByText('Stem 2')).toBeOnTheScreen();
  });

  test('the next question is rendered ahead, and hidden', async () => {
    await launchPractice();
    expect(screen.queryByText('Stem 2')).toBeNull();
    expect(screen.getByText('Stem 2', { hidden: true })).toBeOnTheScreen();
  });

  test('a practice started offline loads on reconnection', async () => {
    await launchSignedInApp(services);
    await applyChange(() => services.network.setOnline(false));
    await pressControls('Start this chapter', 'Practise this chapter');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await applyChange(() => services.network.setOnline(true));
    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  });

  test('at the daily generation limit, the retry is the secondary action', async () => {
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions: [],
        pendingBatches: [buildPendingBatch()],
      });
    server.handlers['POST /questions/generate'] = () =>
      createErrorResponse(429, 'generation_limit_reached');
    await launchSignedInApp(services);
    await pressControls('Start this chapter', 'Practise this chapter');
    const [primaryButton, secondaryButton] = screen.getAllByRole('button', {
      name: /Read the notes|Try again/,
    });
    expect(primaryButton).toHaveTextContent('Read the notes');
    expect(secondaryButton).toHaveTextContent('Try again');
  });

  test('a style that this version does not know is left unnamed', async () => {
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        styleOlympiadId: 'newer-olympiad',
        questions: [],
        pendingBatches: [buildPendingBatch()],
      });
    server.handlers['POST /questions/generate'] = withholdResponse;
    await launchSignedInApp(services);
    await pressControls('Start this chapter', 'Practise this chapter');
    expect(screen.getByText('AI double-checks each answer.')).toBeOnTheScreen();
  });

  test('options that look like markup are shown as written', async () => {
    const options = ['> 90°', '12.', '2*3*4', '<b> (c) _____'];
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions: [
          buildQuestion(1, { options }),
          ...buildQuestions(10).slice(1),
        ],
      });
    await launchPractice();
    options.forEach(option =>
      expect(screen.getByText(option)).toBeOnTheScreen(),
    );
  });
});

describe('a timed test of 25 that starts at 16:00', () => {
  async function launchTimedTest() {
    await launchSignedInApp(services, openTest);
    clock.setTime('2027-01-10 16:00');
    await pressControls('Continue test');
  }

  async function answerFourAndLeave() {
    await launchTimedTest();
    for (let index = 0; index < 4; index += 1) {
      await pressControls('A: one', 'Next');
    }
    clock.setTime('2027-01-10 16:05');
    await setAppState('background');
    clock.setTime('2027-01-10 16:15');
    await setAppState('active');
  }

  test('withholds feedback', async () => {
    await launchTimedTest();
    await pressControls('B: two');
    expect(screen.queryByText(/^(Check|Solution 1|Ask AI Tutor)$/)).toBeNull();
  });

  test('has 10:00 left at 16:15, after time in the background', async () => {
    await answerFourAndLeave();
    expect(screen.getByLabelText('Time left 10:00')).toBeOnTheScreen();
  });

  test('is submitted once, with 21 wrong in 25:00, when reopened at 16:40', async () => {
    await answerFourAndLeave();
    terminateApp();
    clock.setTime('2027-01-10 16:40');
    await launchApp(services);
    terminateApp();
    await launchApp(services);
    await pressControls('See results');
    expect(screen.getByLabelText('Score: 4 out of 25')).toBeOnTheScreen();
    expect(screen.getByLabelText('To revise: 21')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time taken: 25:00')).toBeOnTheScreen();
    expect(server.listRequests(SUBMIT_ROUTE)).toMatchObject([
      { body: { submittedAt: '2027-01-10T10:55:00.000Z' } },
    ]);
  });

  test('submits itself offline when the timer ends', async () => {
    await launchTimedTest();
    await applyChange(() => services.network.setOnline(false));
    clock.setTime('2027-01-10 16:24:59');
    await advanceAppTime(1000);
    await advanceAppTime(1000);
    expect(screen.getByLabelText('Score: 0 out of 25')).toBeOnTheScreen();
  });

  test('extends the deadline by the time spent waiting for a batch', async () => {
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions: buildQuestions(5),
        pendingBatches: [buildPendingBatch()],
      });
    server.handlers['POST /questions/generate'] = () =>
      new Response(null, { status: 502 });
    await launchSignedInApp(services, openTest);
    server.handlers['POST /questions/generate'] = withholdResponse;
    await pressControls(
      'Continue test',
      'All questions',
      /^Question 5,/,
      'Next',
    );
    await advanceAppTime(10000);
    await pressControls('Previous');
    expect(screen.getByLabelText('Time left 24:59')).toBeOnTheScreen();
  });

  test('renders only the timer on a tick', async () => {
    await launchSignedInApp(services, openTest);
    terminateApp();
    const onRender = jest.fn();
    await launchApp(services, {
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    await pressControls('Continue test');
    const timerElements = new Set(
      screen.getByRole('timer').findAll(() => true),
    );
    // An element receives a new props object whenever its parent renders.
    const propsByElement = new Map(
      screen.root
        .findAll(({ type }) => typeof type === 'string')
        .map(element => [element, element.props]),
    );
    onRender.mockClear();

    await advanceAppTime(1000);

    const renderedElements = [...propsByElement.keys()].filter(
      element => element.props !== propsByElement.get(element),
    );
    expect(onRender).toHaveBeenCalledTimes(1);
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(
      renderedElements.filter(element => !timerElements.has(element)).length,
    ).toBe(0);
  });
});
