import { screen } from '@testing-library/react-native';
import { launchApp, pressControls } from '../../../test/appDriver';
import { ATTEMPTS_ROUTE } from '../../../test/fakeServer';
import format1Tabs from '../../../test/fixtures/storage-format-1-tabs.json';
import format1TimedTest from '../../../test/fixtures/storage-format-1-timed-test.json';
import format1 from '../../../test/fixtures/storage-format-1.json';
import format2 from '../../../test/fixtures/storage-format-2.json';
import { createServicesWithStorage } from '../../../test/storageDriver';
import {
  advanceTime,
  launchStore,
  relaunchStore,
} from '../../../test/storeDriver';

const STATE_KEY = 'state:1:rootState';
const { account, childLocalState, sessions, syncQueue } = format1[STATE_KEY];

// Phones hold data in these formats, so a failure here calls for a migration and not for a new fixture.
describe.each([
  [1, { ...format1, ...format1Tabs }],
  [2, format2],
])('storage format %i', (_format, storedValues) => {
  let services;

  beforeEach(async () => {
    services = await createServicesWithStorage(storedValues);
  });

  test('the account, reminders, choices and queue are restored, also at the second launch', async () => {
    const store = await relaunchStore(await launchStore(services));
    expect(store.getState()).toMatchObject({
      account,
      childLocalState,
      syncQueue,
    });
  });

  test('the stored queue is sent', async () => {
    services.network.setOnline(true);
    await launchStore(services);
    expect(services.server.listRequests(ATTEMPTS_ROUTE)).toMatchObject([
      { id: 'session-1', body: { attempts: sessions[0].attempts } },
    ]);
  });

  test('the stored session continues offline at its current question', async () => {
    await launchApp(services);
    await pressControls('Continue revision');
    expect(screen.getByLabelText('What is 1/3 of 9?')).toBeOnTheScreen();
  });

  test('the cached tabs open offline, with the queued answer counted', async () => {
    await launchApp(services);
    expect(screen.getByText('130 / 500 XP')).toBeOnTheScreen();
    expect(screen.getByText('1 to revise')).toBeOnTheScreen();
    await pressControls('Reports');
    expect(screen.getByText('1 h 10 min')).toBeOnTheScreen();
  });
});

test('a timed test of format 1 continues with its deadline and choices', async () => {
  await launchApp(
    await createServicesWithStorage({ ...format1, ...format1TimedTest }),
  );
  expect(
    screen.getByText('1 of 25 done · the timer is running'),
  ).toBeOnTheScreen();
  await pressControls('Continue test');
  expect(screen.getByText('2/25')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time left 14:5\d/)).toBeOnTheScreen();
});

test('no key of format 1 remains', async () => {
  const services = await createServicesWithStorage(format1);
  await launchStore(services);
  expect([...services.storage.values.keys()].join()).not.toContain(':1:');
});

test('a migration whose write fails is repeated, and loses nothing', async () => {
  const services = await createServicesWithStorage(format1);
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  const store = await launchStore(services);
  await advanceTime(2000);
  expect(store.getState()).toMatchObject({ account, syncQueue });
});

test('a value too large to read is left as it is, and the launch ends', async () => {
  const services = await createServicesWithStorage({
    [STATE_KEY]: format1[STATE_KEY],
  });
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('Row too big to fit into CursorWindow'));
  const store = await launchStore(services);
  await advanceTime(5000);
  expect(store.getState().auth.isRestored).toBe(true);
  expect(JSON.parse(services.storage.values.get(STATE_KEY))).toEqual(
    format1[STATE_KEY],
  );
});
