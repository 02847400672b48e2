import { screen } from '@testing-library/react-native';
import {
  doubleTapControl,
  launchSignedInApp,
  pressControls,
  setAppState,
} from '../../../test/appDriver';
import {
  buildChild,
  buildTestChoices,
  NUMBER_PLAY,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';

let server;

beforeEach(async () => {
  const services = createFakeServices();
  server = services.server;
  await launchSignedInApp(services);
  await pressControls(
    'Build a test',
    'Choose chapters',
    'Number Play',
    /^Done/,
  );
});

test('a double tap on Start creates one test', async () => {
  await doubleTapControl('Start test');
  expect(server.listRequests('POST /sessions')).toMatchObject([
    { body: buildTestChoices({ chapterIds: [NUMBER_PLAY] }) },
  ]);
});

test('raising one difficulty lowers another, so the mix still sums to 100', async () => {
  await pressControls('More hard questions', 'Start test');
  expect(server.listRequests('POST /sessions')).toMatchObject([
    { body: { mix: { easy: 35, medium: 40, hard: 25 } } },
  ]);
});

test('a test without a chapter starts nothing and says why', async () => {
  await pressControls('Remove Number Play', 'Start test');
  expect(screen.getByText('Choose at least one chapter.')).toBeOnTheScreen();
  expect(server.listRequests('POST /sessions')).toEqual([]);
});

test("the child's last choices are offered again", async () => {
  await pressControls('Timed', 'Start test', 'Close', 'Build a test');
  expect(screen.getByLabelText('Remove Number Play')).toBeOnTheScreen();
  expect(screen.getByText('No timer · answers as you go')).toBeOnTheScreen();
});

test('a step back undoes the step before it', async () => {
  await pressControls(
    'More easy questions',
    'Fewer easy questions',
    'Start test',
  );
  expect(server.listRequests('POST /sessions')).toMatchObject([
    { body: { mix: { easy: 40, medium: 40, hard: 20 } } },
  ]);
});

test('the footer gives the reason for a refusal', async () => {
  await pressControls('Remove Number Play', 'Start test');
  expect(
    screen.getByText('To fix: Choose at least one chapter.'),
  ).toBeOnTheScreen();
});

test("after a change to Class 6, the last test's Class 7 chapter is not offered", async () => {
  await pressControls('Timed', 'Start test', 'Close');
  server.handlers['GET /children'] = () => [buildChild({ classLevel: 6 })];
  await setAppState('active');
  await pressControls('Build a test');
  expect(screen.getByText('Choose chapters')).toBeOnTheScreen();
});

test('a second timed test starts only after a confirmation', async () => {
  await pressControls(
    'Start test',
    'Close',
    'Leave',
    'Build a test',
    'Start test',
  );
  expect(server.listRequests('POST /sessions')).toHaveLength(1);

  await pressControls('Start another');
  expect(server.listRequests('POST /sessions')).toHaveLength(2);
});
