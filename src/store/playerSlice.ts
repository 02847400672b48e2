import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authEvents';

/** The state of fetching one session's questions. */
export type Delivery =
  { status: 'loading' } | { status: 'failed'; error: unknown };

type PlayerState = {
  isOpen: boolean;
  deliveryBySessionId: Record<string, Delivery>;
  tutorDraftByThreadKey: Record<string, string>;
};

const initialState: PlayerState = {
  isOpen: false,
  deliveryBySessionId: {},
  tutorDraftByThreadKey: {},
};

/** Player and Tutor state that outlives a screen but not the process. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playerVisibilityChanged(
      state,
      { payload }: PayloadAction<{ isOpen: boolean }>,
    ) {
      state.isOpen = payload.isOpen;
    },
    deliveryChanged(
      state,
      {
        payload,
      }: PayloadAction<{ sessionId: string; delivery: Delivery | null }>,
    ) {
      if (payload.delivery) {
        state.deliveryBySessionId[payload.sessionId] = payload.delivery;
      } else {
        delete state.deliveryBySessionId[payload.sessionId];
      }
    },
    tutorDraftSaved(
      state,
      { payload }: PayloadAction<{ threadKey: string; draft: string }>,
    ) {
      state.tutorDraftByThreadKey[payload.threadKey] = payload.draft;
    },
    /** Returns an unsent message to the input, unless the child has typed something else since. */
    tutorDraftRestored(
      state,
      { payload }: PayloadAction<{ threadKey: string; draft: string }>,
    ) {
      state.tutorDraftByThreadKey[payload.threadKey] ||= payload.draft;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {
  playerVisibilityChanged,
  deliveryChanged,
  tutorDraftSaved,
  tutorDraftRestored,
} = playerSlice.actions;
