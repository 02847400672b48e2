import { v4 as createUuid } from 'uuid';

import { splitByDate } from '../../utils/dates';
import type { ActivityVisit, ContentReport } from '../../api';
import { contentReported } from '../children/childLocalStateSlice';
import type { AppThunk } from '../rootReducer';
import {
  entryQueued,
  refusalsAcknowledged,
  type SyncRequest,
} from './syncQueueSlice';
import { selectRefusedEntries } from './syncSelectors';

/** Queues `request`. Pass a session's id as `orderingKey` to keep that session's writes in order. */
export function queueRequest(
  childId: string,
  request: SyncRequest,
  orderingKey?: string,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const accountId = getState().account.parent?.id;
    // A screen that unmounts because of a sign-out still reports its time.
    if (accountId === undefined) {
      return;
    }
    const id = createUuid();
    dispatch(
      entryQueued({
        id,
        accountId,
        childId,
        orderingKey: orderingKey ?? id,
        retainedSince: clock.now(),
        request,
      }),
    );
  };
}

/** Marks the signed-in account's refused entries as seen by the user. They are still retried. */
export function acknowledgeRefusals(): AppThunk {
  return (dispatch, getState) => {
    const entryIds = selectRefusedEntries(getState()).map(({ id }) => id);
    dispatch(refusalsAcknowledged({ entryIds }));
  };
}

export function markNotesRead(childId: string, chapterId: string): AppThunk {
  return queueRequest(childId, {
    endpoint: 'markNotesRead',
    args: { id: chapterId, notesRead: { childId } },
  });
}

type Visit = Pick<ActivityVisit, 'childId' | 'kind' | 'seconds'> & {
  startedAt: number;
};

/** Queues the visit's time, for each date that it touches. */
export function recordVisit({
  childId,
  kind,
  seconds,
  startedAt,
}: Visit): AppThunk {
  return dispatch => {
    for (const part of splitByDate(startedAt, seconds)) {
      const activityVisit = {
        id: createUuid(),
        childId,
        kind,
        seconds: part.seconds,
        localDate: part.date,
      };
      // One ordering key a child, so that a long offline history is not sent all at once.
      dispatch(
        queueRequest(
          childId,
          { endpoint: 'recordActivity', args: { activityVisit } },
          childId,
        ),
      );
    }
  };
}

export function reportContent(report: Omit<ContentReport, 'id'>): AppThunk {
  return dispatch => {
    const { childId, questionId, tutorTurnId } = report;
    const contentReport = { ...report, id: createUuid() };
    dispatch(
      queueRequest(childId, {
        endpoint: 'reportContent',
        args: { contentReport },
      }),
    );
    dispatch(
      contentReported({ childId, reportedId: tutorTurnId ?? questionId }),
    );
  };
}
