import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import { QueryFallback } from './QueryFallback';
import { SyncBanner } from './SyncBanner';

/** Reads the snapshot's status itself, so that a refresh does not render the screen around it. */
export function SnapshotBanner({ isFailureHidden = false }) {
  // A tab refreshes when it gains focus, so a request here would be a duplicate.
  const query = useSnapshotQuery({ refetchOnMountOrArgChange: false });
  return <SyncBanner query={isFailureHidden ? undefined : query} />;
}

/** Shown until this phone has the active child's snapshot. */
export function SnapshotFallback() {
  return <QueryFallback query={useSnapshotQuery()} />;
}
