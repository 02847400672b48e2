import { useEffect } from 'react';

import { QueryFallback, Screen, ScrollContent, TopBar } from '../../components';
import { toMockResult } from '../../domain/marks';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { expiryAcknowledged } from '../../store/sessions/sessionsSlice';
import { MockResults } from './MockResults';
import { SessionResults } from './SessionResults';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const { session, query } = useSession(sessionId);

  useEffect(() => {
    dispatch(expiryAcknowledged({ sessionId }));
  }, [dispatch, sessionId]);

  if (session) {
    const mockResult = toMockResult(session);
    return mockResult ? (
      <MockResults session={session} result={mockResult} />
    ) : (
      <SessionResults session={session} />
    );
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
