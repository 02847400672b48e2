import { useCallback, useRef } from 'react';

import { rules } from '../catalog/rules';
import type { ActivityVisit } from '../api';
import { useAppDispatch } from '../store/hooks';
import { recordVisit } from '../store/sync/syncThunks';
import { SECOND_MS } from '../utils/dates';
import { useActiveChild } from './useActiveChild';
import { useForegroundStopwatch } from './useForegroundStopwatch';
import { useServices } from './useServices';

/** Counts the screen's foreground time towards the day's minutes, up to the cap per visit. */
export function useVisitTime(kind: ActivityVisit['kind']) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: childId } = useActiveChild();
  const remainingSeconds = useRef(rules.session.maxSecondsPerVisit);

  useForegroundStopwatch(
    useCallback(
      elapsedMs => {
        const seconds = Math.min(
          Math.round(elapsedMs / SECOND_MS),
          remainingSeconds.current,
        );
        if (seconds > 0) {
          remainingSeconds.current -= seconds;
          dispatch(
            recordVisit({
              childId,
              kind,
              seconds,
              startedAt: clock.now() - elapsedMs,
            }),
          );
        }
      },
      [dispatch, clock, childId, kind],
    ),
  );
}
