import type { ReactNode } from 'react';

import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';

/** Mounts `children` in a low-priority render after the first one. For the end of a screen's content, where arriving late moves nothing. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() ? children : null;
}
