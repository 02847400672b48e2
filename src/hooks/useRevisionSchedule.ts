import { useMemo } from 'react';

import { useGetRevisionQuery } from '../api';
import { useAppSelector } from '../store/hooks';
import { selectReportedIds, selectToday } from '../store/selectors';
import { selectChildSessions } from '../store/sessions/sessionSelectors';
import { buildRevisionSchedule } from '../domain/revision';
import { useActiveChild } from './useActiveChild';

export function useRevisionSchedule() {
  const { id: childId } = useActiveChild();
  const query = useGetRevisionQuery({ childId });
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(state => selectChildSessions(state, childId));
  const reportedIds = useAppSelector(state =>
    selectReportedIds(state, childId),
  );
  const revision = query.currentData;

  const schedule = useMemo(() => {
    const attempts = sessions.flatMap(session => session.attempts);
    return (
      revision &&
      buildRevisionSchedule(revision, { attempts, reportedIds }, today)
    );
  }, [revision, sessions, reportedIds, today]);

  return { schedule, query };
}
