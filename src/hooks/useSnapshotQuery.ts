import { snapshotApi } from '../store/progress/snapshotApi';

/** Keeps the child's snapshot fresh while the caller is mounted, and returns the status of that request. */
export function useSnapshotQuery(childId: string) {
  const { error, isFetching, refetch } = snapshotApi.useRefreshSnapshotQuery({
    childId,
  });
  return { error, isFetching, refetch };
}
