import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 600;

/** An animated style that fades between full opacity and `minOpacity` until unmounted. */
export function usePulseStyle(minOpacity: number, delayMs = 0) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(
        delayMs,
        withRepeat(withTiming(minOpacity, { duration: PULSE_MS }), -1, true),
      ),
    );
  }, [opacity, minOpacity, delayMs]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
