import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/** While `isGuarded`, holds back any attempt to leave the screen until the user confirms it. */
export function useLeaveGuard(isGuarded: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isGuarded, ({ data }) => setHeldAction(data.action));

  return {
    isConfirming: heldAction !== null,
    confirmLeave: () => heldAction && navigation.dispatch(heldAction),
    cancelLeave: () => setHeldAction(null),
  };
}
