import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../account/accountEvents';

/** The state of fetching one session's questions. `runId` identifies the one loop that may continue. */
type Delivery =
  { status: 'loading'; runId: string } | { status: 'failed'; error: unknown };

type PlayerState = {
  isOpen: boolean;
  deliveryBySessionId: Record<string, Delivery>;
};

const initialState: PlayerState = { isOpen: false, deliveryBySessionId: {} };

/** Player state that is not persisted. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playerOpened(state) {
      state.isOpen = true;
    },
    playerClosed(state) {
      state.isOpen = false;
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
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { playerOpened, playerClosed, deliveryChanged } =
  playerSlice.actions;
