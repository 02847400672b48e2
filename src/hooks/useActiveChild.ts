import type { Child } from '../api';
import { useAppSelector } from '../store/hooks';
import { selectActiveChild } from '../store/selectors';

/** For screens of the `ready` phase, which the navigator mounts only while the account has a child. */
export function useActiveChild(): Child {
  const child = useAppSelector(selectActiveChild);
  if (!child) {
    throw new Error('useActiveChild requires an account with a child');
  }
  return child;
}
