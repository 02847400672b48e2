import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Progress, Revision } from '../../api';
import { childRemoved, signedOut } from '../account/accountEvents';

/** Android cannot read a stored value over 2 MB, and a character takes up to 3 bytes. */
const MAX_REVISION_LENGTH = 600_000;

type SnapshotsState = {
  progressByChildId: Record<string, Progress>;
  revisionByChildId: Record<string, Revision>;
};

type Snapshot = { childId: string; progress: Progress; revision: Revision };

const initialState: SnapshotsState = {
  progressByChildId: {},
  revisionByChildId: {},
};

/** Keeps the earliest due items that fit in one stored value. `dueCounts` still counts all of them. */
function truncateRevision({ items, dueCounts }: Revision): Revision {
  let totalLength = 0;
  return {
    dueCounts,
    items: items.filter(item => {
      totalLength += JSON.stringify(item).length;
      return totalLength <= MAX_REVISION_LENGTH;
    }),
  };
}

/** The server's last progress and revision for each child. Neither includes any entry of the sync queue. */
export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    snapshotReceived(state, { payload }: PayloadAction<Snapshot>) {
      const { childId, progress, revision } = payload;
      const stored = original(state);
      // Unchanged data keeps its reference, so that a refresh neither renders nor stores it again.
      state.progressByChildId[childId] = copyWithStructuralSharing(
        stored?.progressByChildId[childId],
        progress,
      );
      state.revisionByChildId[childId] = copyWithStructuralSharing(
        stored?.revisionByChildId[childId],
        truncateRevision(revision),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(childRemoved, (state, { payload }) => {
        delete state.progressByChildId[payload.childId];
        delete state.revisionByChildId[payload.childId];
      }),
});

export const { snapshotReceived } = snapshotsSlice.actions;
