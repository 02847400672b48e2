import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { SECOND_MS } from '../utils/dates';
import { useServices } from './useServices';

/** Whole seconds until `deadlineAt`, never below 0. Renders the caller once a second until then. */
export function useSecondsUntil(deadlineAt: number): number {
  const { clock } = useServices();
  const store = useStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        // Read before `onChange` reads the clock, so that the last tick always reports 0.
        const remainingMs = deadlineAt - clock.now();
        onChange();
        if (remainingMs > 0) {
          timer = setTimeout(tick, remainingMs % SECOND_MS || SECOND_MS);
        }
      }
      tick();
      // Timers stop in the background, and the return to the foreground changes the store.
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [deadlineAt, clock, store],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.ceil(Math.max(0, deadlineAt - clock.now()) / SECOND_MS),
  );
}
