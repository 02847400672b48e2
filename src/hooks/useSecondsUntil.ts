import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '../utils/dates';
import { useServices } from './useServices';

/** Whole seconds until `deadlineAt`, never below 0. Renders the caller once a second until then. */
export function useSecondsUntil(deadlineAt: number): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const remainingMs = Math.max(0, deadlineAt - clock.now());

  useEffect(() => {
    if (remainingMs === 0) {
      return;
    }
    const timer = setTimeout(forceRender, remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timer);
  });

  return Math.ceil(remainingMs / SECOND_MS);
}
