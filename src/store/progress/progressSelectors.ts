import { createSelector } from '@reduxjs/toolkit';

import { badgeDetails } from '../../catalog/badges';
import { findChapter } from '../../catalog/chapters';
import { toMockResult } from '../../domain/marks';
import {
  overlayProgress,
  type LocalEvent,
} from '../../domain/overlay/overlayProgress';
import { overlayRevision } from '../../domain/overlay/overlayRevision';
import type { LocalDate } from '../../utils/dates';
import type { RootState } from '../rootReducer';
import { selectReportedIds, selectToday } from '../selectors';
import type { LocalSession } from '../sessions/localSession';
import { isStaleEntry } from '../sync/retryPolicy';
import { listRequestAttempts, type SyncRequest } from '../sync/syncQueueSlice';

/** A date after `today` came from a wrong clock, and is sent as today's once the server refuses it. */
function toLocalEvents(
  request: SyncRequest,
  sessions: LocalSession[],
  today: LocalDate,
): LocalEvent[] {
  const clampDate = (date: LocalDate) => (date > today ? today : date);
  switch (request.endpoint) {
    case 'markNotesRead':
      return [{ kind: 'notesRead', chapterId: request.args.id }];
    case 'recordActivity': {
      const { localDate, seconds } = request.args.activityVisit;
      return [{ kind: 'visit', date: clampDate(localDate), seconds }];
    }
    case 'recordAttempts':
    case 'submitSession': {
      const session = sessions.find(({ id }) => id === request.args.id);
      const result = session && toMockResult(session);
      const answers = listRequestAttempts(request).flatMap<LocalEvent>(
        attempt => {
          const question = session?.questions.find(
            ({ id }) => id === attempt.questionId,
          );
          const stepId = session?.timed ? session.id : attempt.id;
          return question
            ? {
                kind: 'answer',
                question,
                stepId,
                attempt: {
                  ...attempt,
                  localDate: clampDate(attempt.localDate),
                },
              }
            : [];
        },
      );
      return result ? [...answers, { kind: 'mock', result }] : answers;
    }
    default:
      return [];
  }
}

/** What the child did on this device that their snapshot does not include, and that the server is expected to accept. */
const selectLocalEvents = createSelector(
  [
    (state: RootState) => state.syncQueue,
    (state: RootState) => state.sessions,
    selectToday,
    (_state: RootState, childId: string) => childId,
  ],
  (entries, sessions, today, childId) =>
    entries
      .filter(entry => entry.childId === childId && !isStaleEntry(entry, today))
      .flatMap(({ request }) => toLocalEvents(request, sessions, today)),
  // Most changes to a session add no event, and must not render the screens behind the Player.
  {
    memoizeOptions: {
      resultEqualityCheck: (a, b) =>
        JSON.stringify(a, omitQuestion) === JSON.stringify(b, omitQuestion),
    },
  },
);

function omitQuestion(field: string, value: unknown) {
  return field === 'question' ? undefined : value;
}

/** The child's progress, unsynced answers included, without badges that this version cannot draw. */
export const selectProgress = createSelector(
  [
    (state: RootState, childId: string) =>
      state.snapshots.progressByChildId[childId],
    selectLocalEvents,
  ],
  (progress, events) =>
    progress &&
    overlayProgress(
      {
        ...progress,
        badges: progress.badges.filter(({ code }) => code in badgeDetails),
      },
      events,
    ),
);

/** The child's revision, unsynced answers included, without the items of chapters that this version lacks. */
export const selectRevision = createSelector(
  [
    (state: RootState, childId: string) =>
      state.snapshots.revisionByChildId[childId],
    selectLocalEvents,
    selectReportedIds,
  ],
  (snapshot, events, reportedIds) => {
    if (!snapshot) {
      return undefined;
    }
    const revision = overlayRevision(snapshot, events, reportedIds);
    return {
      ...revision,
      items: revision.items.filter(({ question }) =>
        findChapter(question.chapterId),
      ),
    };
  },
);
