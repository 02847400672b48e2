import type { MockResult } from '../api';
import { useProgress } from './useProgress';

/** The active child's mocks, oldest first, unsynced ones included. */
export function useMockResults(): MockResult[] {
  return useProgress()?.mocks ?? [];
}
