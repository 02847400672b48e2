import { useVisitTime } from '../../hooks/useVisitTime';

/** Counts the time for which it is mounted as one visit to a solution. It draws nothing. */
export function SolutionTime() {
  useVisitTime('solution');
  return null;
}
