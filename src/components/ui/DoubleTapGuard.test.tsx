import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  launchSignedInApp,
  pressControls,
  tapControl,
} from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';

let server;

async function tapTwice(
  firstName,
  secondName,
  { delayMs = 180, distance = 10 } = {},
) {
  await tapControl(firstName);
  await advanceAppTime(delayMs);
  await tapControl(secondName, distance);
  await advanceAppTime();
}

beforeEach(async () => {
  const services = createFakeServices();
  server = services.server;
  await launchSignedInApp(services);
});

test('a dialog that opens under the finger waits for a decision', async () => {
  await pressControls(/Switch child$/, /^Edit /);
  await tapTwice('Delete child', 'Delete');
  expect(server.listRequests('DELETE /children/:id')).toEqual([]);
  expect(screen.getByText('Cancel')).toBeOnTheScreen();
});

test('a second tap does not act on the next screen', async () => {
  await tapTwice('Build a test', 'Back');
  expect(screen.getByText('Start test')).toBeOnTheScreen();
});

test('a second tap does not close the sheet that the first opened', async () => {
  await tapTwice(/Switch child$/, 'Close');
  expect(screen.getByText("Who's practising?")).toBeOnTheScreen();
});

test.each([{ distance: 100 }, { delayMs: 320 }])(
  'a second tap with %j is not ignored',
  async options => {
    await tapTwice('Build a test', 'Back', options);
    expect(screen.queryByText('Start test')).toBeNull();
  },
);

test('a stepper takes quick taps', async () => {
  await pressControls('Build a test');
  await tapTwice('More hard questions', 'More hard questions');
  expect(screen.getAllByText('30%')).not.toHaveLength(0);
});
