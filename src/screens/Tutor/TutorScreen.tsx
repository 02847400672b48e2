import { QueryFallback, Screen, ScrollContent, TopBar } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useVisitTime } from '../../hooks/useVisitTime';
import type { ScreenProps } from '../../navigation/routes';
import { findAttempt } from '../../domain/results';
import { TutorChat } from './TutorChat';

export function TutorScreen({ route }: ScreenProps<'Tutor'>) {
  const { sessionId, questionId } = route.params;
  const { session, query } = useSession(sessionId);
  const question = session?.questions.find(({ id }) => id === questionId);
  useVisitTime('tutor');

  return (
    <Screen>
      {session && question ? (
        <TutorChat
          question={question}
          attempt={findAttempt(session, questionId)}
        />
      ) : (
        <>
          <TopBar title="AI Tutor" />
          <ScrollContent>
            <QueryFallback query={query} />
          </ScrollContent>
        </>
      )}
    </Screen>
  );
}
