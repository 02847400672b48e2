import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { buildDailyActivity } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

test('the calendar marks only the days that counted for the streak', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /activity'] = () => [
    buildDailyActivity('2027-01-04', { seconds: 60 }),
    buildDailyActivity('2027-01-05', { seconds: 300, countsForStreak: true }),
  ];
  await launchSignedInApp(services);
  await pressControls(/^Streak/);
  expect(screen.getByLabelText(/Counts for the streak$/)).toHaveTextContent(
    /^5/,
  );
});
