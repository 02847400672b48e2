import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import type { NotificationId } from '../services/types';
import { addDays, getWeekStart, toLocalDate } from '../utils/dates';

/** Opens last week's report for the weekly notification, and Home for the daily reminder. */
export function useNotificationRouting() {
  const navigation = useNavigation();
  const { notifications, clock } = useServices();

  useEffect(
    () =>
      notifications.subscribeToPress(notificationId => {
        const week = addDays(getWeekStart(toLocalDate(clock.now())), -7);
        const tab =
          notificationId === ('weekly-report' satisfies NotificationId)
            ? ({ screen: 'Reports', params: { week } } as const)
            : ({ screen: 'Home' } as const);
        navigation.navigate('Tabs', tab, { pop: true });
      }),
    [notifications, clock, navigation],
  );
}
