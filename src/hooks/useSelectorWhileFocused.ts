import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../store/rootReducer';

/**
 * Store changes do not render a hidden screen; it catches up when it regains focus.
 * `selector` must return the same reference for the same state.
 */
export function useSelectorWhileFocused<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
