import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mix } from '../../api';
import {
  addReward,
  createCelebrated,
  type Celebrated,
  type Reward,
} from '../../domain/rewards';
import type { PlanTask } from '../../domain/plan/tasks';
import { childRemoved, signedOut } from '../account/accountEvents';
import { snapshotReceived } from '../progress/snapshotsSlice';

export type TestChoices = {
  chapterIds: string[];
  count: number;
  mix: Mix;
  timed: boolean;
};

/** A day's tasks, kept so that the list stays the same while it is done. */
export type DayPlan = {
  /** The date and the child's settings that the tasks were planned for. */
  key: string;
  tasks: PlanTask[];
  isCelebrated: boolean;
};

/** What only this device knows about a child. */
type ChildLocalState = {
  testChoices?: TestChoices;
  celebrated?: Celebrated;
  dayPlan?: DayPlan;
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
    rewardShown(state, { payload }: ChildAction<{ reward: Reward }>) {
      const localState = getLocalState(state, payload.childId);
      localState.celebrated &&= addReward(
        localState.celebrated,
        payload.reward,
      );
    },
    dayPlanSaved(state, { payload }: ChildAction<{ dayPlan: DayPlan }>) {
      getLocalState(state, payload.childId).dayPlan = payload.dayPlan;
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
      // Rewards earned before this device's first snapshot of the child are not celebrated.
      .addCase(
        snapshotReceived,
        (state, { payload: { childId, progress } }) => {
          const localState = getLocalState(state, childId);
          if (!localState.celebrated?.readyChapterIds) {
            localState.celebrated = {
              ...createCelebrated(progress),
              ...localState.celebrated,
            };
          }
        },
      ),
});

export const { testChoicesSaved, rewardShown, dayPlanSaved, contentReported } =
  childLocalStateSlice.actions;
