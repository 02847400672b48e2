import { useState } from 'react';

import { remindersChanged } from '../store/account/accountSlice';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

/** Turns reminders on or off, asking for the notification permission only when one is turned on. */
export function useReminderSwitch() {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  async function setReminder(
    setting: 'isDailyOn' | 'isWeeklyReportOn',
    isOn: boolean,
  ) {
    const isRefused = isOn && !(await notifications.requestPermission());
    setIsPermissionRefused(isRefused);
    if (!isRefused) {
      dispatch(remindersChanged({ [setting]: isOn }));
    }
  }

  return { setReminder, isPermissionRefused };
}
