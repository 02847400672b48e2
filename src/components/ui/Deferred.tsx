import type { ReactNode } from 'react';

import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';

/** Mounts `children` in a low-priority render after the first one. For secondary content, whose arrival does not move the rest. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() ? children : null;
}
