import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BadgeCode, Mix } from '../../api';
import { childRemoved, signedOut } from '../account/accountEvents';
import { snapshotReceived } from '../progress/snapshotsSlice';

export type TestChoices = {
  chapterIds: string[];
  count: number;
  mix: Mix;
  timed: boolean;
};

export type Celebrated = { level: number; badgeCodes: BadgeCode[] };

/** What only this device knows about a child. */
type ChildLocalState = {
  testChoices?: TestChoices;
  celebrated?: Celebrated;
  /** Ids of reported questions and tutor turns. */
  reportedIds?: string[];
};

type LocalStateByChildId = Record<string, ChildLocalState>;

type ChildAction<Fields> = PayloadAction<{ childId: string } & Fields>;

const initialState: LocalStateByChildId = {};

function getLocalState(
  state: LocalStateByChildId,
  childId: string,
): ChildLocalState {
  state[childId] ??= {};
  return state[childId];
}

export const childLocalStateSlice = createSlice({
  name: 'childLocalState',
  initialState,
  reducers: {
    testChoicesSaved(
      state,
      { payload }: ChildAction<{ testChoices: TestChoices }>,
    ) {
      getLocalState(state, payload.childId).testChoices = payload.testChoices;
    },
    celebrationShown(
      state,
      { payload }: ChildAction<{ celebrated: Celebrated }>,
    ) {
      getLocalState(state, payload.childId).celebrated = payload.celebrated;
    },
    contentReported(state, { payload }: ChildAction<{ reportedId: string }>) {
      const localState = getLocalState(state, payload.childId);
      localState.reportedIds = [
        ...(localState.reportedIds ?? []),
        payload.reportedId,
      ];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(childRemoved, (state, { payload }) => {
        delete state[payload.childId];
      })
      // What a child won before this device first saw them is not celebrated again.
      .addCase(
        snapshotReceived,
        (state, { payload: { childId, progress } }) => {
          getLocalState(state, childId).celebrated ??= {
            level: progress.level,
            badgeCodes: progress.badges
              .filter(({ earnedAt }) => earnedAt !== null)
              .map(({ code }) => code),
          };
        },
      ),
});

export const { testChoicesSaved, celebrationShown, contentReported } =
  childLocalStateSlice.actions;
