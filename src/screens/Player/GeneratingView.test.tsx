import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  launchSignedInApp,
  pressControls,
  tapControl,
} from '../../../test/appDriver';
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

test('a wait that is shorter than the transition shows no message', async () => {
  const services = createFakeServices();
  services.server.handlers['POST /sessions'] = () => new Promise(() => {});
  await launchSignedInApp(services);
  await pressControls('Start this chapter');
  await tapControl('Practise this chapter');
  await advanceAppTime(300);
  expect(screen.queryByText('Picking your questions')).toBeNull();
  await advanceAppTime(100);
  expect(screen.getByText('Picking your questions')).toBeOnTheScreen();
});
