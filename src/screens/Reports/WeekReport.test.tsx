import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import {
  ASHA,
  buildWeeklyReport,
  FRACTIONS,
  KABIR,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

test.each([
  [6, 'Chapters that need work'],
  [10, 'Accuracy by chapter'],
])(
  'a chapter with %i of 10 right is listed under "%s"',
  async (correct, expectedHeading) => {
    const services = createFakeServices();
    services.server.handlers['GET /reports'] = ({ query }) => ({
      ...buildWeeklyReport(query.week),
      weakChapters: [{ chapterId: FRACTIONS, attempted: 10, correct }],
    });
    await launchSignedInApp(services);
    await pressControls('Reports');
    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  },
);

test('a switch of child shows no week from before that child was added', async () => {
  const newChild = { ...KABIR, createdAt: '2027-01-08T04:30:00.000Z' };
  await launchSignedInApp(createFakeServices({ children: [ASHA, newChild] }));
  await pressControls('Reports', 'Previous week', 'Kabir');
  expect(screen.getByText('4 Jan – 10 Jan')).toBeOnTheScreen();
});
