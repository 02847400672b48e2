import { screen } from '@testing-library/react-native';
import {
  applyChange,
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import {
  ASHA,
  buildChapterProgress,
  buildChild,
  buildProgress,
  buildRevision,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../../test/builders';
import { failConnection } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { answerQuestion, openPractice } from '../../../test/storeDriver';
import { finishSession } from '../../store/sessions/answerThunks';

const FIRST_TASK = 'Read Large Numbers Around Us';

let services, server;

beforeEach(() => {
  services = createFakeServices({ children: [ASHA] });
  ({ server } = services);
});

describe('after the notes are read offline', () => {
  beforeEach(async () => {
    await launchSignedInApp(services);
    await applyChange(() => services.network.setOnline(false));
    await pressControls('Start this chapter', 'Back');
  });

  test('the task is ticked and stays in the list, across a restart', async () => {
    terminateApp();
    await launchApp(services);
    expect(screen.getByText(FIRST_TASK)).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 · 14 min left')).toBeOnTheScreen();
  });

  test('the next day has a new plan', async () => {
    services.clock.setTime('2027-01-11 16:00');
    await setAppState('active');
    expect(screen.queryByText(FIRST_TASK)).toBeNull();
    expect(screen.getByText(/^0 of \d/)).toBeOnTheScreen();
  });
});

test('a change of the minutes gives a new plan', async () => {
  await launchSignedInApp(services);
  await pressControls('Settings', 'Asha', 'More minutes', 'More minutes');
  await pressControls('Save changes');
  expect(screen.getByText('0 of 3 · 24 min left')).toBeOnTheScreen();
});

test("revision starts with the task's questions only", async () => {
  server.handlers['GET /revision'] = () =>
    buildRevision(Array(30).fill('2027-01-09'));
  await launchSignedInApp(services);
  await pressControls('Revise now');
  expect(screen.getByText('1/12')).toBeOnTheScreen();
});

describe('with a plan of one practice', () => {
  async function finishPractice(store, chapterId) {
    const sessionId = await openPractice(store, { chapterId });
    for (let number = 1; number <= 10; number += 1) {
      answerQuestion(store, sessionId, number, number > 7 ? 1 : 0);
    }
    store.dispatch(finishSession(sessionId));
    await jest.advanceTimersByTimeAsync(400);
  }

  beforeEach(() => {
    services = createFakeServices({
      children: [buildChild({ dailyMinutes: 10 })],
    });
    services.server.handlers['GET /progress'] = () =>
      buildProgress({ chapters: [buildChapterProgress(FRACTIONS)] });
  });

  test('finishing it finishes the day', async () => {
    await launchSignedInApp(services, store =>
      finishPractice(store, FRACTIONS),
    );
    expect(screen.getByText('Done · 7 right')).toBeOnTheScreen();
    expect(screen.getByText("That's today done!")).toBeOnTheScreen();
  });

  test('it stays done after many more sessions', async () => {
    await launchSignedInApp(services, async store => {
      for (const chapterId of [FRACTIONS, ...Array(7).fill(NUMBER_PLAY)]) {
        await finishPractice(store, chapterId);
      }
    });
    expect(screen.getByText('Done · 7 right')).toBeOnTheScreen();
  });
});

test('a plan that did not load has no second error banner', async () => {
  server.handlers['GET /progress'] = failConnection;
  await launchSignedInApp(services);
  expect(screen.queryByText("We couldn't refresh this.")).toBeNull();
});

test('a plan that did not load can be retried', async () => {
  server.handlers['GET /progress'] = failConnection;
  await launchSignedInApp(services);
  server.handlers['GET /progress'] = () => buildProgress();
  await pressControls("The plan hasn't loaded yet");
  expect(screen.getByText(FIRST_TASK)).toBeOnTheScreen();
});
