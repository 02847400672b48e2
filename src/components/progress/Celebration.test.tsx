import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import {
  buildBadges,
  buildChapterProgress,
  buildProgress,
  FRACTIONS,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { listBrowserOnlyStyles } from '../../../test/renderedTree';
import {
  answerQuestion,
  openPractice,
  openTest,
  watchSnapshot,
} from '../../../test/storeDriver';

const REWARDED_PROGRESS = buildProgress({
  xp: 510,
  level: 2,
  badges: buildBadges(['first_test']),
});

async function launchAndEarnRewards(services) {
  await launchSignedInApp(services);
  services.server.handlers['GET /progress'] = () => REWARDED_PROGRESS;
  await setAppState('active');
}

test('a new level is celebrated by name, then a new badge', async () => {
  await launchAndEarnRewards(createFakeServices());
  expect(screen.getByRole('heading', { name: 'Explorer' })).toBeOnTheScreen();
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
  await pressControls('Nice!');
  expect(screen.getByText('You finished your first test.')).toBeOnTheScreen();
});

test('a dismissed celebration does not return after a restart', async () => {
  const services = createFakeServices();
  await launchAndEarnRewards(services);
  await pressControls('Nice!', 'Nice!');
  terminateApp();
  await launchApp(services);
  expect(screen.getByText('Explorer')).toBeOnTheScreen();
  expect(screen.queryByText('Nice!')).toBeNull();
});

test('rewards from before this device first saw the child are not celebrated', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /progress'] = () => REWARDED_PROGRESS;
  await launchSignedInApp(services);
  expect(screen.getByText('Explorer')).toBeOnTheScreen();
  expect(screen.queryByText('Nice!')).toBeNull();
});

test('a streak day and a Ready chapter earned offline are each celebrated once', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /progress'] = () =>
    buildProgress({ chapters: [buildChapterProgress(FRACTIONS)] });
  await launchSignedInApp(services, async store => {
    await watchSnapshot(store);
    const sessionId = await openPractice(store);
    services.network.setOnline(false);
    for (let number = 1; number <= 10; number += 1) {
      answerQuestion(store, sessionId, number);
    }
  });
  await advanceAppTime();
  expect(screen.getByText('Streak started!')).toBeOnTheScreen();
  await pressControls('Nice!');
  expect(screen.getByText('Ready for the exam')).toBeOnTheScreen();
  await pressControls('Nice!');
  terminateApp();
  await launchApp(services);
  await advanceAppTime();
  expect(screen.queryByText('Nice!')).toBeNull();
});

test('nothing is celebrated while the timer of a test runs', async () => {
  const services = createFakeServices();
  await launchSignedInApp(services, openTest);
  await pressControls('Continue test', 'Close', 'Leave');
  services.server.handlers['GET /progress'] = () => REWARDED_PROGRESS;
  await setAppState('active');
  await advanceAppTime();
  expect(screen.getByText('Explorer')).toBeOnTheScreen();
  expect(screen.queryByText('Nice!')).toBeNull();
});
