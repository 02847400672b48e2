import { useDeferredValue } from 'react';

/** False in the first render, and true from a low-priority render that follows it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}
