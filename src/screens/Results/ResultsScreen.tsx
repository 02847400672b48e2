import { useEffect } from 'react';

import { QueryFallback, Screen, ScrollContent, TopBar } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { expiryAcknowledged } from '../../store/sessions/sessionsSlice';
import { SessionResults } from './SessionResults';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const { session, query } = useSession(sessionId);

  useEffect(() => {
    dispatch(expiryAcknowledged({ sessionId }));
  }, [dispatch, sessionId]);

  if (session) {
    return <SessionResults session={session} />;
  }
  return (
    <Screen>
      <TopBar leading="close" title="Results" />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
