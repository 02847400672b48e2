import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { lightTheme } from '../theme';
import type { Notifications, RepeatingNotification } from './types';

const REPEAT_FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

async function scheduleNotification({
  id,
  title,
  body,
  firstAt,
  repeat,
}: RepeatingNotification) {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: 'Reminders and reports',
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt,
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      // The default, WorkManager, drifts by hours. An inexact alarm does not, and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Creating a trigger replaces the one with the same id, so only the other ids are cancelled. On Android a
 * cancellation resolves before its delete has run, and could remove a trigger that is created after it.
 */
async function rescheduleNotifications(notifications: RepeatingNotification[]) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  await Promise.all(
    pendingIds
      .filter(pendingId => !notifications.some(({ id }) => id === pendingId))
      .map(pendingId => notifee.cancelTriggerNotification(pendingId)),
  );
  await Promise.all(notifications.map(scheduleNotification));
}

/** Call once, outside React: notifee needs its background handler before the first render. */
export function createNotifeeNotifications(): Notifications {
  let pressListener: ((id: string) => void) | null = null;
  let undeliveredId: string | null = null;
  let latestReschedule = Promise.resolve();

  function reportPress(id: string | undefined) {
    if (id === undefined) {
      return;
    }
    undeliveredId = pressListener ? null : id;
    pressListener?.(id);
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification.id));
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    openSystemSettings: () => Linking.openSettings(),
    replaceSchedule(notifications) {
      // Serialised, or an earlier call could schedule a notification after a later call cancelled it.
      const reschedule = () => rescheduleNotifications(notifications);
      latestReschedule = latestReschedule.then(reschedule, reschedule);
      return latestReschedule;
    },
    subscribeToPress(listener) {
      pressListener = listener;
      reportPress(undeliveredId ?? undefined);
      return () => {
        pressListener = null;
      };
    },
  };
}
