import { screen } from '@testing-library/react-native';
import {
  applyChange,
  doubleTapControl,
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../../../test/appDriver';
import { buildQuestion, buildRevision } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.server.handlers['GET /revision'] = () =>
    buildRevision(['2027-01-09', '2027-01-10']);
  await launchSignedInApp(services);
  terminateApp();
  services.network.setOnline(false);
  await launchApp(services);
  await pressControls('Revision');
});

test('after an offline cold start, an answered item leaves the due list at once', async () => {
  await pressControls('Start revision', 'A: one', 'Check', 'Close');
  expect(screen.getByText('1 question to revise')).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. 1 answer waiting to sync."),
  ).toBeOnTheScreen();
});

test("a due question's preview stacks its fraction", async () => {
  const { items, dueCounts } = buildRevision(['2027-01-10']);
  const question = buildQuestion(1, { stem: 'What is 3/8 of 16?' });
  services.server.handlers['GET /revision'] = () => ({
    dueCounts,
    items: [{ ...items[0], question }],
  });
  await applyChange(() => services.network.setOnline(true));
  expect(screen.getByLabelText('What is 3/8 of 16?')).toBeOnTheScreen();
  expect(screen.queryByText(/3\/8/)).toBeNull();
});

test('a double tap on Start creates one revision', async () => {
  await doubleTapControl('Start revision');
  await applyChange(() => services.network.setOnline(true));
  expect(services.server.listRequests('POST /sessions')).toMatchObject([
    { body: { questionIds: ['question-1', 'question-2'] } },
  ]);
});

test('when everything is over 7 days away, the next date is named', async () => {
  services.server.handlers['GET /revision'] = () =>
    buildRevision(['2027-01-25']);
  await applyChange(() => services.network.setOnline(true));
  expect(
    screen.getByText(/1 question comes back on .*25 Jan/),
  ).toBeOnTheScreen();
});
