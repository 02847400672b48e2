import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchSignedInApp,
  pressControls,
  setAppState,
  terminateApp,
} from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';

test('fetched notes are shown again after an offline restart', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /chapters/:id'] = ({ id }) => ({
    chapterId: id,
    markdownBlocks: ['Revised notes'],
  });
  await launchSignedInApp(services);
  await pressControls('Start this chapter');
  terminateApp();
  services.network.setOnline(false);
  await launchApp(services);
  await pressControls('Start this chapter');
  expect(screen.getByText('Revised notes')).toBeOnTheScreen();
});

test("a visit's foreground time is recorded, up to 10 minutes in all", async () => {
  const services = createFakeServices();
  await launchSignedInApp(services);
  services.clock.setTime('2027-01-10 16:00');
  await pressControls('Start this chapter');
  services.clock.setTime('2027-01-10 16:04');
  await setAppState('background');
  services.clock.setTime('2027-01-10 17:00');
  await setAppState('active');
  services.clock.setTime('2027-01-10 17:30');
  await pressControls('Back');
  expect(
    services.server
      .listRequests('POST /activity')
      .map(({ body }) => body.seconds),
  ).toEqual([240, 360]);
});
