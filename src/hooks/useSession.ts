import { useGetSessionQuery, type Session } from '../api';
import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessions/sessionSelectors';

/** A session: the device's copy when it has one, else the server's. */
export function useSession(sessionId: string) {
  const localSession = useAppSelector(state => selectSession(state, sessionId));
  const query = useGetSessionQuery(
    { id: sessionId },
    { skip: localSession !== undefined },
  );
  const session: Session | undefined = localSession ?? query.currentData;
  return { session, query };
}
