import { snapshotApi } from '../store/progress/snapshotApi';
import { useActiveChild } from './useActiveChild';

/** Keeps the active child's snapshot fresh, and returns that request's status. Each refresh renders the caller twice. */
export function useSnapshotQuery({ refetchOnMountOrArgChange = true } = {}) {
  const { error, isFetching, refetch } = snapshotApi.useRefreshSnapshotQuery(
    { childId: useActiveChild().id },
    { refetchOnMountOrArgChange },
  );
  return { error, isFetching, refetch };
}
