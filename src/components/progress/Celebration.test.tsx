import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import { buildBadges, buildProgress } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { listBrowserOnlyStyles } from '../../../test/renderedTree';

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

test('a new badge is celebrated, then a new level', async () => {
  await launchAndEarnRewards(createFakeServices());
  expect(screen.getByText('You finished your first test.')).toBeOnTheScreen();
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
  await pressControls('Nice!');
  expect(screen.getByText("You've earned 510 XP so far.")).toBeOnTheScreen();
});

test('a dismissed celebration does not return after a restart', async () => {
  const services = createFakeServices();
  await launchAndEarnRewards(services);
  await pressControls('Nice!', 'Nice!');
  terminateApp();
  await launchApp(services);
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.queryByText('Nice!')).toBeNull();
});

test('rewards from before this device first saw the child are not celebrated', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /progress'] = () => REWARDED_PROGRESS;
  await launchSignedInApp(services);
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.queryByText('Nice!')).toBeNull();
});
