import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../account/accountEvents';

type DraftAction = PayloadAction<{ draftKey: string; draft: string }>;

const initialState: Record<string, string> = {};

/** Unsent tutor messages by child and question. They outlive the Tutor screen, but not the process. */
export const tutorDraftsSlice = createSlice({
  name: 'tutorDrafts',
  initialState,
  reducers: {
    tutorDraftSaved(drafts, { payload }: DraftAction) {
      drafts[payload.draftKey] = payload.draft;
    },
    /** Returns an unsent message to the input, unless the child has typed something else since. */
    tutorDraftRestored(drafts, { payload }: DraftAction) {
      drafts[payload.draftKey] ||= payload.draft;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { tutorDraftSaved, tutorDraftRestored } = tutorDraftsSlice.actions;
