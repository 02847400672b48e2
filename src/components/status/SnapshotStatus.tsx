import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import { QueryFallback } from './QueryFallback';
import { SyncBanner } from './SyncBanner';

/** Reads the snapshot's status itself, so that a refresh does not render the screen around it. */
export function SnapshotBanner({ isFailureHidden = false }) {
  const query = useSnapshotQuery();
  return <SyncBanner query={isFailureHidden ? undefined : query} />;
}

/** Shown until this phone has the active child's snapshot. */
export function SnapshotFallback() {
  return <QueryFallback query={useSnapshotQuery()} />;
}
