import { useAppSelector } from '../store/hooks';
import { selectTodayMistakes } from '../store/sessions/sessionSelectors';
import { useActiveChild } from './useActiveChild';

export function useTodayMistakes() {
  const { id: childId } = useActiveChild();
  return useAppSelector(state => selectTodayMistakes(state, childId));
}
