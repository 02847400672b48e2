import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { buildChild } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

test('the countdown says that it runs to the end of exam day', async () => {
  const services = createFakeServices({
    children: [buildChild({ examDate: '2027-02-10' })],
  });
  services.clock.setTime('2027-02-08 09:00');
  await launchSignedInApp(services);
  await pressControls('Prep');
  expect(
    screen.getByLabelText('2 days, 14 hours, 59 minutes'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Until the end of exam day, Wed, 10 Feb'),
  ).toBeOnTheScreen();
});
