import { screen } from '@testing-library/react-native';
import { launchApp, pressControls } from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';

test('the notice names the configured operator and contact', async () => {
  const services = createFakeServices();
  services.config.operator = { name: 'Acme', email: 'privacy@acme.test' };
  await launchApp(services);
  await pressControls('privacy notice');
  expect(screen.getByText('Padak is run by Acme.')).toBeOnTheScreen();
  expect(screen.getByText(/write to privacy@acme.test/)).toBeOnTheScreen();
});
