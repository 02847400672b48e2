import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { toLocalDate } from '../utils/dates';
import { api, type Child } from '../api';
import type { RootState } from './rootReducer';

const NO_IDS: string[] = [];

const selectChildrenQuery = api.endpoints.listChildren.select();

export const selectIsOnline = (state: RootState) => state.device.isOnline;

export const selectCanReachServer = (state: RootState) =>
  state.device.isOnline && state.auth.token !== null;

export const selectToday = createSelector(
  [(state: RootState) => state.device.now],
  toLocalDate,
  // The default cache keeps one entry for each primitive argument, here each minute.
  { memoize: lruMemoize },
);

/** Undefined until the account's children are known. */
export const selectChildren = (state: RootState) =>
  selectChildrenQuery(state).data;

export function selectHasChild(state: RootState, childId: string): boolean {
  return selectChildren(state)?.some(({ id }) => id === childId) ?? false;
}

export function selectActiveChild(state: RootState): Child | undefined {
  const children = selectChildren(state);
  return (
    children?.find(({ id }) => id === state.account.activeChildId) ??
    children?.[0]
  );
}

export function selectReportedIds(state: RootState, childId: string): string[] {
  return state.childLocalState[childId]?.reportedIds ?? NO_IDS;
}

export type AppPhase =
  'launching' | 'signedOut' | 'loadingChildren' | 'noChild' | 'ready';

export function selectAppPhase(state: RootState): AppPhase {
  if (!state.auth.isRestored) {
    return 'launching';
  }
  if (state.auth.token === null) {
    return 'signedOut';
  }
  const children = selectChildren(state);
  if (!children) {
    return 'loadingChildren';
  }
  return children.length === 0 ? 'noChild' : 'ready';
}
