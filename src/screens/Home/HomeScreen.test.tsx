import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceAppTime,
  applyChange,
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../../../test/appDriver';
import {
  ASHA,
  buildChild,
  buildProgress,
  buildQuestion,
  buildQuestions,
  buildRevision,
  buildSession,
  KABIR,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import {
  answerQuestion,
  openPractice,
  openTest,
} from '../../../test/storeDriver';

let services, server;

beforeEach(() => {
  services = createFakeServices();
  ({ server } = services);
});

test('a paused test can be reached after a practice has started', async () => {
  await launchSignedInApp(services, async store => {
    await openTest(store, { timed: false });
    services.clock.setTime('2027-01-10 16:30');
    await openPractice(store);
  });
  await pressControls(/^Test: /);
  expect(screen.getByText('1/25')).toBeOnTheScreen();
});

test("a sibling's revision is there offline, without a visit", async () => {
  server.handlers['GET /revision'] = ({ query }) =>
    buildRevision(query.childId === KABIR.id ? ['2027-01-10'] : []);
  await launchSignedInApp(services);
  await applyChange(() => services.network.setOnline(false));
  await pressControls(/Switch child$/, 'Kabir');
  expect(screen.getByText('1 to revise')).toBeOnTheScreen();
});

describe('after practice on another phone', () => {
  beforeEach(async () => {
    await launchSignedInApp(services);
    server.handlers['GET /progress'] = () => buildProgress({ xp: 70 });
  });

  test('a pull refreshes the tab', async () => {
    await act(async () => {
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    });
    await advanceAppTime();
    expect(screen.getByText('70 / 500 XP')).toBeOnTheScreen();
  });

  test('returning to the tab refreshes it', async () => {
    await pressControls('Settings', 'Back');
    expect(screen.getByText('70 / 500 XP')).toBeOnTheScreen();
  });
});

describe('with three days of offline practice, each with one wrong answer', () => {
  beforeEach(async () => {
    let questionCount = 0;
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, {
        questions: buildQuestions((questionCount += 10)).slice(-10),
      });
    await launchSignedInApp(services, async store => {
      const sessionIds = [];
      for (const chapterId of ['math-7-1-1', 'math-7-1-2', 'math-7-1-3']) {
        sessionIds.push(await openPractice(store, { chapterId }));
      }
      services.network.setOnline(false);
      sessionIds.forEach((sessionId, dayIndex) => {
        services.clock.setTime(`2027-01-1${dayIndex} 16:00`);
        for (let number = 1; number <= 10; number += 1) {
          answerQuestion(
            store,
            sessionId,
            10 * dayIndex + number,
            number === 1 ? 1 : 0,
          );
        }
      });
    });
  });

  test('the streak, XP and due revision include them', () => {
    expect(screen.getByLabelText(/^Streak: 3 days/)).toBeOnTheScreen();
    expect(screen.getByText('276 / 500 XP')).toBeOnTheScreen();
    expect(screen.getByText('2 to revise')).toBeOnTheScreen();
  });

  test('the calendar shows them, although it was never opened', async () => {
    await pressControls(/^Streak: /);
    expect(
      screen.getByLabelText(/^Monday, 11 January: .*10 questions/),
    ).toBeOnTheScreen();
  });
});

describe('content that this version lacks', () => {
  test('an Olympiad leaves every tab working', async () => {
    await launchSignedInApp(
      createFakeServices({
        children: [buildChild({ targetOlympiadId: 'newer' })],
      }),
    );
    await pressControls('Revision', 'Reports', 'Prep');
    expect(screen.getAllByText('Your Olympiad')).not.toEqual([]);
  });

  test('a chapter is omitted from Revision, and the other rows remain', async () => {
    const revision = buildRevision(['2027-01-10', '2027-01-10']);
    revision.items[0].question = buildQuestion(1, { chapterId: 'newer' });
    server.handlers['GET /revision'] = () => revision;
    await launchSignedInApp(services);
    await pressControls('Revision');
    expect(screen.getByText('Stem 2')).toBeOnTheScreen();
    expect(screen.queryByText('Stem 1')).toBeNull();
  });

  test("a chapter's open practice can still be played", async () => {
    const questions = buildQuestions(10).map(question => ({
      ...question,
      chapterId: 'newer',
    }));
    server.handlers['POST /sessions'] = ({ body }) =>
      buildSession(body, { questions });
    await launchSignedInApp(services, store =>
      openPractice(store, { chapterId: 'newer' }),
    );
    await pressControls('Continue practice');
    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  });
});

test('a launch requests the progress once', async () => {
  services = createFakeServices({ children: [ASHA] });
  await launchSignedInApp(services);
  terminateApp();
  services.server.requests.length = 0;
  await launchApp(services);
  expect(services.server.listRequests('GET /progress')).toHaveLength(1);
});
