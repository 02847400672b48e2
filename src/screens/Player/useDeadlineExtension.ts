import { useCallback, useEffect } from 'react';

import { useForegroundStopwatch } from '../../hooks/useForegroundStopwatch';
import { useAppDispatch } from '../../store/hooks';
import type { LocalSession } from '../../store/sessions/localSession';
import { deadlineExtended } from '../../store/sessions/sessionsSlice';

const EXTENSION_INTERVAL_MS = 500;

/** Moves a timed test's deadline by the foreground time for which the caller is mounted. */
export function useDeadlineExtension({
  id: sessionId,
  deadlineAt,
}: LocalSession) {
  const dispatch = useAppDispatch();
  const hasDeadline = deadlineAt !== null;
  const extendDeadline = useForegroundStopwatch(
    useCallback(
      waitedMs => {
        if (hasDeadline) {
          dispatch(deadlineExtended({ sessionId, waitedMs }));
        }
      },
      [dispatch, sessionId, hasDeadline],
    ),
  );

  useEffect(() => {
    const timer = setInterval(extendDeadline, EXTENSION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [extendDeadline]);
}
