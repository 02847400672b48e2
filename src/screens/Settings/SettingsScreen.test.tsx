import { screen } from '@testing-library/react-native';
import {
  applyChange,
  enterText,
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../../../test/appDriver';
import { toInstant } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { chooseOption, openTest } from '../../../test/storeDriver';

let services, notifications;

beforeEach(async () => {
  services = createFakeServices();
  notifications = services.notifications;
  await launchSignedInApp(services);
  await pressControls('Settings');
});

describe('reminders', () => {
  test('permission is not requested until one is turned on', () => {
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('a new time replaces the scheduled reminder', async () => {
    await pressControls('Daily reminder', 'Time', 'Later hour', 'Save');
    expect(notifications.schedule).toMatchObject([
      { id: 'daily-reminder', firstAt: toInstant('2027-01-10 19:30') },
    ]);
  });

  test('a refused permission is explained and schedules nothing', async () => {
    notifications.requestPermission.mockResolvedValue(false);
    await pressControls('Daily reminder');
    expect(
      screen.getByText(/^Notifications are off for Padak/),
    ).toBeOnTheScreen();
    expect(notifications.schedule).toEqual([]);
  });

  test('a launch schedules the stored reminders again', async () => {
    await pressControls('Weekly report');
    terminateApp();
    notifications.schedule = [];
    await launchApp(services);
    expect(notifications.schedule).toMatchObject([{ id: 'weekly-report' }]);
  });

  test('a sign-out cancels them', async () => {
    await pressControls('Daily reminder', 'Sign out', 'Sign out');
    expect(notifications.schedule).toEqual([]);
  });

  test("the weekly notification opens last week's report", async () => {
    await applyChange(() => notifications.pressNotification('weekly-report'));
    expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  });
});

test("the sign-out dialog counts a test's unchecked choice as unsynced", async () => {
  terminateApp();
  await launchSignedInApp(createFakeServices(), async store =>
    chooseOption(store, await openTest(store, { timed: false }), 1),
  );
  await pressControls('Settings', 'Sign out');
  expect(screen.getByText(/^1 answer has not synced yet/)).toBeOnTheScreen();
});

describe('deleting the account', () => {
  test.each([
    ['DELET', 0],
    [' delete ', 1],
  ])('the confirmation "%s" sends %i requests', async (text, expectedCount) => {
    await pressControls('Delete my data');
    await enterText('Type DELETE to confirm', text);
    await pressControls('Delete');
    expect(services.server.listRequests('DELETE /account/data')).toHaveLength(
      expectedCount,
    );
  });
});
