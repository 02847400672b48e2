import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/** While `isGuarded`, blocks any attempt to leave the screen until the user confirms it. */
export function useLeaveGuard(isGuarded: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isGuarded, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => pendingAction && navigation.dispatch(pendingAction),
    cancelLeave: () => setPendingAction(null),
  };
}
