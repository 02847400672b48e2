import { useGetProgressQuery } from '../store/api';
import { useActiveChild } from './useActiveChild';

/** Read `currentData`: during a switch, `data` would still hold the previous child's progress. */
export function useProgress() {
  return useGetProgressQuery({ childId: useActiveChild().id });
}
