import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn, signedOut, type SignOutReason } from './accountEvents';

type AuthState = {
  /** False until the stored token and cached responses have been read. */
  isRestored: boolean;
  token: string | null;
  signOutReason: SignOutReason | null;
};

const initialState: AuthState = {
  isRestored: false,
  token: null,
  signOutReason: null,
};

/** Never persisted: the token is stored only in the keychain. */
export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    authRestored(state, { payload }: PayloadAction<{ token: string | null }>) {
      state.isRestored = true;
      state.token = payload.token;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) => ({
        ...state,
        token: payload.token,
        signOutReason: null,
      }))
      .addCase(signedOut, (state, { payload }) => ({
        ...state,
        token: null,
        signOutReason: payload.reason,
      })),
});

export const { authRestored } = authSlice.actions;
