import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  isOnline: true,
  isForeground: true,
  /** Epoch milliseconds, updated each minute and on return to the foreground. */
  now: 0,
  hasStorageFailed: false,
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
    storageFailed(state) {
      state.hasStorageFailed = true;
    },
  },
});

export const { networkChanged, foregroundChanged, clockTicked, storageFailed } =
  deviceSlice.actions;
