import { useState } from 'react';

import { rules } from '../../catalog/rules';
import { ConfirmDialog } from '../../components';
import { signOut } from '../../store/account/authThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isTimerRunning } from '../../store/sessions/localSession';
import { selectUncheckedChoiceCount } from '../../store/sessions/sessionSelectors';
import { selectUnsyncedAnswerCount } from '../../store/sync/syncSelectors';
import { formatCount } from '../../utils/text';

function describeConsequences(
  unsyncedCount: number,
  hasRunningTest: boolean,
): string {
  const advice = `Sign in on this phone within ${rules.unsyncedRetentionDays} days so that nothing is lost.`;
  if (hasRunningTest) {
    return `A timed test is running and will be submitted as it is. ${advice}`;
  }
  if (unsyncedCount > 0) {
    return `${formatCount(unsyncedCount, 'answer has', 'answers have')} not synced yet. ${advice}`;
  }
  return 'Progress is saved in your account. Reminders on this phone will stop.';
}

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(
    state =>
      selectUnsyncedAnswerCount(state) + selectUncheckedChoiceCount(state),
  );
  const hasRunningTest = useAppSelector(state =>
    state.sessions.some(isTimerRunning),
  );
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <ConfirmDialog
      icon="logout"
      title="Sign out?"
      message={describeConsequences(unsyncedCount, hasRunningTest)}
      confirmLabel="Sign out"
      isLoading={isSigningOut}
      onConfirm={confirmSignOut}
      onCancel={onCancel}
    />
  );
}
