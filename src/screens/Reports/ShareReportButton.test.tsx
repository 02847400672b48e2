import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import {
  buildChapterProgress,
  buildProgress,
  buildWeeklyReport,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

let sharing;

beforeEach(async () => {
  const services = createFakeServices();
  ({ sharing } = services);
  services.server.handlers['GET /reports'] = ({ query }) =>
    buildWeeklyReport(query.week, { '2027-01-05': 4000 });
  services.server.handlers['GET /progress'] = () =>
    buildProgress({
      chapters: [
        buildChapterProgress(FRACTIONS),
        buildChapterProgress(NUMBER_PLAY, {
          status: 'ready',
          attempted: 20,
          recentCorrect: 10,
        }),
      ],
      mocks: [
        {
          sessionId: 'mock',
          olympiadId: 'sof-imo',
          stage: 1,
          submittedAt: '2027-01-02T10:30:00.000Z',
          marks: 41,
          totalMarks: 60,
        },
      ],
    });
  await launchSignedInApp(services);
  await pressControls('Reports');
});

test('the shared text has the week, readiness and two things to do', async () => {
  await pressControls('Share this report');
  expect(sharing.shareText.mock.calls[0][0].split('\n')).toEqual([
    "Asha's week on Padak, 4 Jan – 10 Jan",
    'Time spent: 1 h 6 min',
    'Accuracy: 60% of 10 questions',
    'Streak: 2 days',
    '',
    'SOF IMO · 30 days: 1 of 28 chapters ready · last mock 41/60. Time is short',
    '',
    'To do this week:',
    '1. Go over Working with Fractions. The weakest chapter, at 70% right lately.',
    '2. Sit a mock paper for SOF IMO. Keep 60 quiet minutes free at the weekend.',
  ]);
});

test('a share sheet that fails to open is reported', async () => {
  sharing.shareText.mockRejectedValue(new Error('No activity'));
  await pressControls('Share this report');
  expect(screen.getByText(/^Sharing didn't open/)).toBeOnTheScreen();
});
