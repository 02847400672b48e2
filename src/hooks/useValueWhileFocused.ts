import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Follows `value` only while the screen is focused, so that a hidden tab does not recompute after each answer. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) {
    setHeldValue(value);
  }
  return isFocused ? value : heldValue;
}
