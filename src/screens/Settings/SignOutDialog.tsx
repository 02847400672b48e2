import { useState } from 'react';

import { ConfirmDialog } from '../../components';
import { signOut } from '../../store/authThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsyncedAnswerCount } from '../../store/sync/syncSelectors';
import { formatCount } from '../../utils/text';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedAnswerCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  const message =
    unsyncedCount > 0
      ? `${formatCount(unsyncedCount, 'answer has', 'answers have')} not synced yet. Sign in on this phone within 30 days to keep ${unsyncedCount === 1 ? 'it' : 'them'}.`
      : 'Progress is saved in your account. Reminders on this phone will stop.';
  return (
    <ConfirmDialog
      icon="logout"
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      isLoading={isSigningOut}
      onConfirm={confirmSignOut}
      onCancel={onCancel}
    />
  );
}
