import { useCallback, useEffect, useMemo } from 'react';

import { listExams } from '../../domain/exams';
import type { PlanInput } from '../../domain/plan/planState';
import { planTasks } from '../../domain/plan/tasks';
import { getTaskStatus } from '../../domain/plan/taskStatus';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import {
  dayPlanSaved,
  type DayPlan,
} from '../../store/children/childLocalStateSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChildSessions } from '../../store/sessions/sessionSelectors';

/** A new day or a parent's change gives a new plan; the child's own answers do not. */
function getPlanKey({ child, today }: PlanInput): string {
  return JSON.stringify([
    today,
    child.classLevel,
    child.dailyMinutes,
    listExams(child),
  ]);
}

/**
 * Today's tasks with their status. The list follows `input` while `isRefreshing`, since stored
 * progress may be days old, and is fixed once that ends or `savePlan` is called.
 */
export function useDayPlan(input: PlanInput, isRefreshing: boolean) {
  const dispatch = useAppDispatch();
  const childId = input.child.id;
  const sessions = useSelectorWhileFocused(state =>
    selectChildSessions(state, childId),
  );
  const storedPlan = useAppSelector(
    state => state.childLocalState[childId]?.dayPlan,
  );
  const dayPlan = useMemo((): DayPlan => {
    const key = getPlanKey(input);
    return storedPlan?.key === key
      ? storedPlan
      : { key, tasks: planTasks(input), isCelebrated: false };
  }, [input, storedPlan]);

  const savePlan = useCallback(
    () => dispatch(dayPlanSaved({ childId, dayPlan })),
    [dispatch, childId, dayPlan],
  );

  useEffect(() => {
    if (!isRefreshing && dayPlan !== storedPlan) {
      savePlan();
    }
  }, [isRefreshing, dayPlan, storedPlan, savePlan]);

  return {
    items: dayPlan.tasks.map(task => ({
      task,
      ...getTaskStatus(task, { ...input, sessions }),
    })),
    isCelebrated: dayPlan.isCelebrated,
    savePlan,
    markCelebrated: useCallback(
      () =>
        dispatch(
          dayPlanSaved({
            childId,
            dayPlan: { ...dayPlan, isCelebrated: true },
          }),
        ),
      [dispatch, childId, dayPlan],
    ),
  };
}

export type PlanItem = ReturnType<typeof useDayPlan>['items'][number];
