import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import {
  ASHA,
  buildWeeklyReport,
  FRACTIONS,
  KABIR,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { listDates } from '../../utils/dates';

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

async function openReport(report) {
  const services = createFakeServices();
  services.server.handlers['GET /reports'] = () => report;
  await launchSignedInApp(services);
  await pressControls('Reports');
}

test('2 min 55 s on each of 7 days is 20 min', async () => {
  const secondsByDate = Object.fromEntries(
    listDates('2027-01-04', 7).map(date => [date, 175]),
  );
  await openReport(buildWeeklyReport('2027-01-04', secondsByDate));
  expect(screen.getByText('20 min')).toBeOnTheScreen();
});

test('a weak chapter that this version lacks is omitted, and the other rows remain', async () => {
  const report = buildWeeklyReport('2027-01-04', { '2027-01-04': 600 });
  report.weakChapters.push({ chapterId: 'newer', attempted: 10, correct: 1 });
  await openReport(report);
  expect(screen.getByLabelText(/60% correct$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/10% correct$/)).toBeNull();
});
