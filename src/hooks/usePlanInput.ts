import { useMemo } from 'react';

import { buildRevisionSchedule } from '../domain/revision';
import type { PlanInput } from '../domain/plan/planState';
import { useAppSelector } from '../store/hooks';
import { selectRevision } from '../store/progress/progressSelectors';
import { selectToday } from '../store/selectors';
import { useActiveChild } from './useActiveChild';
import { useProgress } from './useProgress';
import { useSelectorWhileFocused } from './useSelectorWhileFocused';

/** What the active child's plan is computed from; undefined until this phone has their progress. */
export function usePlanInput() {
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const progress = useProgress();
  const revision = useSelectorWhileFocused(state =>
    selectRevision(state, child.id),
  );
  return useMemo(
    (): PlanInput | undefined =>
      progress && {
        child,
        progress,
        today,
        dueCount: revision
          ? buildRevisionSchedule(revision, today).dueItems.length
          : 0,
      },
    [child, progress, revision, today],
  );
}
