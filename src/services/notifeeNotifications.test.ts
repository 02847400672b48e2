import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: 'daily-reminder',
  title: 'Time to practise',
  body: 'Ten questions',
  firstAt: 1800000000000,
  repeat: 'daily',
};
const REPORT = { ...REMINDER, id: 'weekly-report', repeat: 'weekly' };

/** Simulates Android, where a cancellation resolves before its delete runs (invertase/notifee#549). */
function simulateTriggerTable() {
  const triggerIds = new Set();
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...triggerIds,
  ]);
  notifee.createTriggerNotification.mockImplementation(async ({ id }) =>
    triggerIds.add(id),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    setTimeout(() => triggerIds.delete(id)),
  );
  notifee.cancelTriggerNotifications.mockImplementation(async () =>
    setTimeout(() => triggerIds.clear()),
  );
  return function listSettledIds() {
    jest.runAllTimers();
    return [...triggerIds];
  };
}

function buildPressEvent(id) {
  return { type: EventType.PRESS, detail: { notification: { id } } };
}

beforeEach(() => jest.clearAllMocks());

test('a rescheduled reminder survives a delayed delete', async () => {
  const listSettledIds = simulateTriggerTable();
  const notifications = createNotifeeNotifications();
  await notifications.replaceSchedule([REMINDER]);
  await notifications.replaceSchedule([REMINDER]);
  expect(listSettledIds()).toEqual(['daily-reminder']);
});

test('a notification that leaves the schedule is cancelled', async () => {
  const listSettledIds = simulateTriggerTable();
  const notifications = createNotifeeNotifications();
  await notifications.replaceSchedule([REMINDER, REPORT]);
  await notifications.replaceSchedule([REPORT]);
  expect(listSettledIds()).toEqual(['weekly-report']);
});

test('a failed call rejects and does not block the next one', async () => {
  const listSettledIds = simulateTriggerTable();
  const notifications = createNotifeeNotifications();
  notifee.createChannel.mockRejectedValueOnce(new Error('No channel'));
  await expect(notifications.replaceSchedule([REPORT])).rejects.toThrow(
    'No channel',
  );
  await notifications.replaceSchedule([REMINDER]);
  expect(listSettledIds()).toEqual(['daily-reminder']);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('permission status %s resolves to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createNotifeeNotifications().requestPermission()).toBe(expected);
});

test('a press before the first subscription is delivered once', async () => {
  const notifications = createNotifeeNotifications();
  const [[handleEvent]] = notifee.onBackgroundEvent.mock.calls;
  await handleEvent(buildPressEvent('weekly-report'));
  const listener = jest.fn();
  notifications.subscribeToPress(listener)();
  notifications.subscribeToPress(listener);
  expect(listener.mock.calls).toEqual([['weekly-report']]);
});

test('a dismissal is not a press', async () => {
  const listener = jest.fn();
  createNotifeeNotifications().subscribeToPress(listener);
  const [[handleEvent]] = notifee.onForegroundEvent.mock.calls;
  await handleEvent({
    ...buildPressEvent('weekly-report'),
    type: EventType.DISMISSED,
  });
  expect(listener).not.toHaveBeenCalled();
});

test('on Android, the notification that launched the app is a press', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { id: 'daily-reminder' },
  });
  const listener = jest.fn();
  createNotifeeNotifications().subscribeToPress(listener);
  await jest.runAllTimersAsync();
  platform.restore();
  expect(listener.mock.calls).toEqual([['daily-reminder']]);
});
