import { useEffect, useState } from 'react';

/** True once `isRunning` has been true for `delayMs` without a break. */
export function useHasElapsed(delayMs: number, isRunning = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [delayMs, isRunning]);

  return hasElapsed && isRunning;
}
