import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';

import { useAppDispatch } from '../store/hooks';
import { refreshTabs } from '../store/progress/refreshThunks';

/** Refreshes the tabs when `tabIndex` changes and when they come back into view. Mounting fetches by itself. */
export function useRefreshOnFocus(tabIndex: number) {
  const dispatch = useAppDispatch();
  // Deferred, so that the tab is drawn before the requests start.
  const isFocused = useDeferredValue(useIsFocused());
  const deferredTabIndex = useDeferredValue(tabIndex);
  const isMounted = useRef(false);

  useEffect(() => {
    if (isFocused && isMounted.current) {
      dispatch(refreshTabs());
    }
    isMounted.current = true;
  }, [dispatch, isFocused, deferredTabIndex]);
}
