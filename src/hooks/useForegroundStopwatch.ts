import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';

/**
 * Measures the time for which the screen is focused and the app is in the foreground.
 * `onElapsed` receives each measured interval: when measuring stops, when `onElapsed` changes,
 * and when the returned function is called.
 */
export function useForegroundStopwatch(
  onElapsed: (elapsedMs: number) => void,
): () => void {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const intervalStart = useRef<number | null>(null);

  const flushInterval = useCallback(() => {
    if (intervalStart.current !== null) {
      const now = clock.now();
      onElapsed(Math.max(0, now - intervalStart.current));
      intervalStart.current = now;
    }
  }, [clock, onElapsed]);

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return;
    }
    intervalStart.current = clock.now();
    return () => {
      flushInterval();
      intervalStart.current = null;
    };
  }, [isFocused, isForeground, clock, flushInterval]);

  return flushInterval;
}
