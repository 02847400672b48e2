import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { buildWeeklyReport } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

beforeEach(async () => {
  const services = createFakeServices();
  services.server.handlers['GET /reports'] = ({ query }) =>
    buildWeeklyReport(query.week, {
      '2027-01-03': 12 * 60,
      '2027-01-04': 8 * 60,
    });
  await launchSignedInApp(services);
  await pressControls('Reports');
});

test('on a Sunday the current week is the one that began on Monday', () => {
  expect(screen.getByText('4 Jan – 10 Jan')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Minutes per day: Mon 8 minutes/),
  ).toBeOnTheScreen();
});

test("a Sunday's minutes are the last bar of its week", async () => {
  await pressControls('Previous week');
  expect(screen.getByLabelText(/Sun 12 minutes$/)).toBeOnTheScreen();
});
