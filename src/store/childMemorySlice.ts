import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type BadgeCode, type Mix } from './api';
import { childRemoved, signedOut } from './authEvents';

export type TestChoices = {
  chapterIds: string[];
  count: number;
  mix: Mix;
  timed: boolean;
};

export type Celebrated = { level: number; badgeCodes: BadgeCode[] };

/** What only this device knows about a child. */
type ChildMemory = {
  testChoices?: TestChoices;
  celebrated?: Celebrated;
  /** Ids of reported questions and tutor turns. */
  reportedIds?: string[];
};

type ChildMemoryState = Record<string, ChildMemory>;

type ChildAction<Fields> = PayloadAction<{ childId: string } & Fields>;

const initialState: ChildMemoryState = {};

function getMemory(state: ChildMemoryState, childId: string): ChildMemory {
  state[childId] ??= {};
  return state[childId];
}

export const childMemorySlice = createSlice({
  name: 'childMemory',
  initialState,
  reducers: {
    testChoicesSaved(
      state,
      { payload }: ChildAction<{ testChoices: TestChoices }>,
    ) {
      getMemory(state, payload.childId).testChoices = payload.testChoices;
    },
    celebrationShown(
      state,
      { payload }: ChildAction<{ celebrated: Celebrated }>,
    ) {
      getMemory(state, payload.childId).celebrated = payload.celebrated;
    },
    contentReported(state, { payload }: ChildAction<{ reportedId: string }>) {
      const memory = getMemory(state, payload.childId);
      memory.reportedIds = [...(memory.reportedIds ?? []), payload.reportedId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(childRemoved, (state, { payload }) => {
        delete state[payload.childId];
      })
      // What a child won before this device first saw them is not celebrated again.
      .addMatcher(
        api.endpoints.getProgress.matchFulfilled,
        (state, { meta, payload }) => {
          getMemory(state, meta.arg.originalArgs.childId).celebrated ??= {
            level: payload.level,
            badgeCodes: payload.badges
              .filter(({ earnedAt }) => earnedAt !== null)
              .map(({ code }) => code),
          };
        },
      ),
});

export const { testChoicesSaved, celebrationShown, contentReported } =
  childMemorySlice.actions;
