import { useMemo } from 'react';

import { useGetProgressQuery } from '../api';
import { badgeDetails } from '../catalog/badges';
import { useActiveChild } from './useActiveChild';

/** Read `currentData`: during a switch, `data` would still hold the previous child's progress. */
export function useProgress() {
  const query = useGetProgressQuery({ childId: useActiveChild().id });
  const progress = query.currentData;
  // A newer server may award badges that this version cannot draw.
  const currentData = useMemo(
    () =>
      progress && {
        ...progress,
        badges: progress.badges.filter(({ code }) => code in badgeDetails),
      },
    [progress],
  );
  return { ...query, currentData };
}
