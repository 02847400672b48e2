import { useMemo } from 'react';

import { useGetRevisionQuery } from '../store/api';
import { useAppSelector } from '../store/hooks';
import { selectReportedIds, selectToday } from '../store/selectors';
import { selectChildSessions } from '../store/sessions/sessionSelectors';
import { buildRevisionAgenda } from '../utils/revision';
import { useActiveChild } from './useActiveChild';

export function useRevisionAgenda() {
  const { id: childId } = useActiveChild();
  const query = useGetRevisionQuery({ childId });
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(state => selectChildSessions(state, childId));
  const reportedIds = useAppSelector(state =>
    selectReportedIds(state, childId),
  );
  const revision = query.currentData;

  const agenda = useMemo(() => {
    const attempts = sessions.flatMap(session => session.attempts);
    return (
      revision &&
      buildRevisionAgenda(revision, { attempts, reportedIds }, today)
    );
  }, [revision, sessions, reportedIds, today]);

  return { agenda, query };
}
