import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';
import { Skeleton, SlowCallRetry } from '../../components';

test('Retry comes before the skeleton, so that a small screen shows it', async () => {
  const services = createFakeServices();
  services.server.handlers['POST /sessions'] = () => new Promise(() => {});
  await launchSignedInApp(services);
  await pressControls('Start this chapter', 'Practise this chapter');
  const [firstElement] = screen.UNSAFE_root.findAll(({ type }) =>
    [Skeleton, SlowCallRetry].includes(type),
  );
  expect(firstElement.type).toBe(SlowCallRetry);
});
