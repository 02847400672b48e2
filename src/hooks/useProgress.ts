import { selectProgress } from '../store/progress/progressSelectors';
import { useActiveChild } from './useActiveChild';
import { useSelectorWhileFocused } from './useSelectorWhileFocused';

/** The active child's progress, unsynced answers included; undefined until this phone has a snapshot. */
export function useProgress() {
  const { id: childId } = useActiveChild();
  return useSelectorWhileFocused(state => selectProgress(state, childId));
}
