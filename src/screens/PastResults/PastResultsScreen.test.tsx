import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { FRACTIONS } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

test('an empty filter names its kind and leads back to all results', async () => {
  const services = createFakeServices();
  services.server.handlers['GET /sessions'] = () => [
    {
      id: 'practice',
      kind: 'practice',
      timed: false,
      chapterIds: [FRACTIONS],
      correctCount: 7,
      questionCount: 10,
      submittedAt: '2027-01-09T10:30:00.000Z',
    },
  ];
  await launchSignedInApp(services);
  await pressControls('Prep', 'Past results', 'Tests');
  expect(screen.getByText('No test results yet')).toBeOnTheScreen();
  await pressControls('Show all results');
  expect(screen.getByText('7/10')).toBeOnTheScreen();
});
