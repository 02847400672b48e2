import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import { colors } from '../theme';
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
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.primary,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt,
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
    },
  );
}

/** Call once, outside React: notifee needs its background handler before the first render. */
export function createNotifeeNotifications(): Notifications {
  let pressListener: ((id: string) => void) | null = null;
  let undeliveredId: string | null = null;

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
  notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification.id));

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    openSystemSettings: () => Linking.openSettings(),
    async replaceSchedule(notifications) {
      await notifee.cancelTriggerNotifications();
      await Promise.all(notifications.map(scheduleNotification));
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
