import { useAppSelector } from '../store/hooks';
import { selectProgress } from '../store/progress/progressSelectors';
import { useActiveChild } from './useActiveChild';
import { useSnapshotQuery } from './useSnapshotQuery';

/** The active child's progress as `currentData`, unsynced answers included. */
export function useProgress() {
  const { id: childId } = useActiveChild();
  const currentData = useAppSelector(state => selectProgress(state, childId));
  return { ...useSnapshotQuery(childId), currentData };
}
