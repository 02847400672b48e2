import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  applyChange,
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../test/appDriver';
import {
  ASHA,
  buildChild,
  buildProgress,
  buildRevision,
  KABIR,
} from '../test/builders';
import {
  ATTEMPTS_ROUTE,
  createErrorResponse,
  withholdResponse,
} from '../test/fakeServer';
import { createFakeServices } from '../test/fakeServices';
import { listBrowserOnlyStyles } from '../test/renderedTree';
import { openPractice } from '../test/storeDriver';
import { childActivated } from './store/account/accountSlice';

test('Home draws from stored data before the network answers', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /progress'] = () =>
    buildProgress({ xp: 620, level: 2 });
  services.server.handlers['GET /revision'] = () =>
    buildRevision(['2027-01-09']);
  await launchSignedInApp(services);
  terminateApp();
  services.network.fetch = withholdResponse;
  await launchApp(services);
  expect(screen.getByText('120 / 500 XP')).toBeOnTheScreen();
  expect(screen.getByText('1 to revise')).toBeOnTheScreen();
});

test('an open app follows midnight without a restart', async () => {
  const services = createFakeServices({
    now: '2027-01-10 23:58',
    children: [buildChild({ examDate: '2027-01-11' })],
  });
  services.server.handlers['GET /revision'] = () =>
    buildRevision(Array(3).fill('2027-01-11'));
  await launchSignedInApp(services);
  expect(screen.getByText('0 to revise')).toBeOnTheScreen();

  await advanceAppTime(4 * 60000);
  expect(screen.getByText('3 to revise')).toBeOnTheScreen();
  await pressControls('Prep');
  expect(screen.getByText('Exam day')).toBeOnTheScreen();
});

test("a switch never shows the previous child's progress", async () => {
  const services = createFakeServices();
  services.server.handlers['GET /progress'] = ({ query }) =>
    query.childId === ASHA.id ? buildProgress({ xp: 120 }) : withholdResponse();
  await launchSignedInApp(services);
  await pressControls(/Switch child$/, 'Kabir');
  expect(screen.getByText('– / 500 XP')).toBeOnTheScreen();
});

test("the second child's offline answers survive a switch and a restart", async () => {
  const services = createFakeServices();
  let sessionId;
  await launchSignedInApp(services, async store => {
    store.dispatch(childActivated({ childId: KABIR.id }));
    sessionId = await openPractice(store, { childId: KABIR.id });
  });
  await applyChange(() => services.network.setOnline(false));
  await pressControls('Continue practice');
  for (let index = 0; index < 3; index += 1) {
    await pressControls('A: one', 'Check', 'Next');
  }
  await pressControls('Close', /Switch child$/, 'Asha');
  await applyChange(() => services.network.setOnline(true));
  terminateApp();
  await launchApp(services);
  expect(screen.queryByText('Continue practice')).toBeNull();

  await pressControls(/Switch child$/, 'Kabir', 'Continue practice');
  expect(screen.getByText('Stem 4')).toBeOnTheScreen();
  expect(services.server.listRequests('POST /sessions')).toMatchObject([
    { body: { id: sessionId, childId: KABIR.id } },
  ]);
  expect(
    services.server.listRequests(ATTEMPTS_ROUTE).map(({ id }) => id),
  ).toEqual(Array(3).fill(sessionId));
});

test('a 401 returns to Sign-in and says why', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /activity'] = () =>
    createErrorResponse(401, 'unauthorized');
  await launchSignedInApp(services);
  await pressControls(/^Streak/);
  expect(
    screen.getByText('You were signed out. Please sign in again.'),
  ).toBeOnTheScreen();
});

test('a render error shows the crash fallback, from which the app starts again', async () => {
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const services = createFakeServices();
  services.server.handlers['GET /sessions'] = () => [
    { id: 'past', chapterIds: null },
  ];
  await launchSignedInApp(services);
  await pressControls('Prep', 'Past results');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);

  await pressControls('Start again');
  expect(screen.getByText('30 days to SOF IMO')).toBeOnTheScreen();
});
