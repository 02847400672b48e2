import { useMemo } from 'react';

import { buildRevisionSchedule } from '../domain/revision';
import { useAppSelector } from '../store/hooks';
import { selectRevision } from '../store/progress/progressSelectors';
import { selectToday } from '../store/selectors';
import { useActiveChild } from './useActiveChild';
import { useSelectorWhileFocused } from './useSelectorWhileFocused';

/** The active child's revision, unsynced answers included. */
export function useRevisionSchedule() {
  const { id: childId } = useActiveChild();
  const today = useAppSelector(selectToday);
  const revision = useSelectorWhileFocused(state =>
    selectRevision(state, childId),
  );
  return useMemo(
    () => revision && buildRevisionSchedule(revision, today),
    [revision, today],
  );
}
