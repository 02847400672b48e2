import { useListActivityQuery } from '../../api';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { toMonth } from '../../utils/dates';

/** The month's days with activity. The latest come from the child's progress, which includes unsynced answers and works offline. */
export function useMonthActivity(month: string) {
  const query = useListActivityQuery({ childId: useActiveChild().id, month });
  const recentDays =
    useProgress()?.recentDays.filter(({ date }) => toMonth(date) === month) ??
    [];
  if (!query.currentData && recentDays.length === 0) {
    return { query, days: undefined };
  }
  const earlierDays =
    query.currentData?.filter(
      day => !recentDays.some(({ date }) => date === day.date),
    ) ?? [];
  return { query, days: [...earlierDays, ...recentDays] };
}
