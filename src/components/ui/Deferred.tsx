import type { ReactNode } from 'react';

import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';

/** Mounts `children` in a low-priority render after the first one. For content that starts below the screen's edge. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() ? children : null;
}
