import { useActiveChild } from '../../hooks/useActiveChild';
import {
  useListSessionsQuery,
  type Session,
  type SessionSummary,
} from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectChildSessions } from '../../store/sessions/sessionSelectors';
import { listReviewItems, summariseResults } from '../../domain/results';

function toSummaries(session: Session): SessionSummary[] {
  const { submittedAt } = session;
  return submittedAt === null || session.attempts.length === 0
    ? []
    : [
        {
          ...session,
          ...summariseResults(listReviewItems(session)),
          submittedAt,
        },
      ];
}

/** The child's results, newest first: the server's, and those finished on this device that it may not have yet. */
export function useSessionSummaries() {
  const { id: childId } = useActiveChild();
  const query = useListSessionsQuery({ childId });
  const localSummaries = useAppSelector(state =>
    selectChildSessions(state, childId),
  ).flatMap(toSummaries);
  if (!query.currentData && localSummaries.length === 0) {
    return { query, summaries: undefined };
  }
  const remoteSummaries =
    query.currentData?.filter(
      ({ id }) => !localSummaries.some(local => local.id === id),
    ) ?? [];
  const summaries = [...localSummaries, ...remoteSummaries].sort((a, b) =>
    b.submittedAt.localeCompare(a.submittedAt),
  );
  return { query, summaries };
}
