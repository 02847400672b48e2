import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';

/** Keeps the last result of `selector` while the screen is hidden, so that taps in the Player do not render it. */
export function useSelectorWhileFocused<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (a, b) => !isFocused || a === b);
}
