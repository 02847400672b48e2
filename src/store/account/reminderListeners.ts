import { isAnyOf } from '@reduxjs/toolkit';

import { buildNotificationSchedule } from '../../domain/notificationSchedule';
import { remindersChanged } from './accountSlice';
import { signedOut } from './accountEvents';
import { authRestored } from './authSlice';
import type { StartListening } from '../rootReducer';

/** Keeps the phone's scheduled notifications equal to the reminder settings, which a requested sign-out resets. */
export function listenForReminderChanges(startListening: StartListening) {
  startListening({
    matcher: isAnyOf(authRestored, remindersChanged, signedOut),
    effect: (_action, { getState, extra }) =>
      extra.notifications.replaceSchedule(
        buildNotificationSchedule(
          getState().account.reminders,
          extra.clock.now(),
        ),
      ),
  });
}
