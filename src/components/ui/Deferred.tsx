import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a low-priority render after the first one. For content that starts below the screen's edge. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
