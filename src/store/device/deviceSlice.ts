import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entryRedated, entrySynced } from '../sync/syncQueueSlice';

const initialState = {
  isOnline: true,
  isForeground: true,
  /** Epoch milliseconds, updated each minute and on return to the foreground. */
  now: 0,
  hasStorageFailed: false,
  /** True while the server refuses queued writes because of their dates. */
  isDateRejected: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = payload.isOnline;
    },
    foregroundChanged(
      state,
      { payload }: PayloadAction<{ isForeground: boolean }>,
    ) {
      state.isForeground = payload.isForeground;
    },
    clockTicked(state, { payload }: PayloadAction<{ now: number }>) {
      state.now = payload.now;
    },
    storageStatusChanged(
      state,
      { payload }: PayloadAction<{ hasFailed: boolean }>,
    ) {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entryRedated, state => ({ ...state, isDateRejected: true }))
      .addCase(entrySynced, state => ({ ...state, isDateRejected: false })),
});

export const {
  networkChanged,
  foregroundChanged,
  clockTicked,
  storageStatusChanged,
} = deviceSlice.actions;
