import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderSettings } from '../../domain/notificationSchedule';
import { api, type Account } from '../../api';
import { signedIn, signedOut } from './accountEvents';

type AccountState = {
  parent: Account | null;
  activeChildId: string | null;
  reminders: ReminderSettings;
  /** True once the account's deletion has been sent, whether or not it reached the server. */
  isDeletionRequested?: boolean;
};

const initialState: AccountState = {
  parent: null,
  activeChildId: null,
  reminders: {
    isDailyOn: false,
    dailyTime: { hour: 18, minute: 30 },
    isWeeklyReportOn: false,
  },
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    childActivated(state, { payload }: PayloadAction<{ childId: string }>) {
      state.activeChildId = payload.childId;
    },
    remindersChanged(
      state,
      { payload }: PayloadAction<Partial<ReminderSettings>>,
    ) {
      Object.assign(state.reminders, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, ({ reminders }, { payload }) => ({
        ...initialState,
        reminders,
        parent: payload.account,
      }))
      // The parent did not request an expiry, so the reminders stay on.
      .addCase(signedOut, ({ reminders }, { payload }) =>
        payload.reason === 'expired'
          ? { ...initialState, reminders }
          : initialState,
      )
      .addMatcher(api.endpoints.deleteAccountData.matchPending, state => {
        state.isDeletionRequested = true;
      }),
});

export const { childActivated, remindersChanged } = accountSlice.actions;
