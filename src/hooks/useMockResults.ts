import type { MockResult } from '../api';
import { useAppSelector } from '../store/hooks';
import { selectProgress } from '../store/progress/progressSelectors';
import { useActiveChild } from './useActiveChild';

const NO_RESULTS: MockResult[] = [];

/** The active child's mocks, oldest first, unsynced ones included. */
export function useMockResults(): MockResult[] {
  const { id: childId } = useActiveChild();
  return useAppSelector(
    state => selectProgress(state, childId)?.mocks ?? NO_RESULTS,
  );
}
