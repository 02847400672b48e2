import type { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const UNSAVED_WARNING = {
  title: 'Leave without saving?',
  message: 'The changes you made here will be lost.',
};

const SAVING_WARNING = {
  title: 'Still saving',
  message:
    "If you leave, saving carries on, but you won't see whether it worked.",
};

type LeaveDialogProps = {
  guard: ReturnType<typeof useLeaveGuard>;
  isSaving: boolean;
};

/** Asks before a form with changes is left. */
export function LeaveDialog({ guard, isSaving }: LeaveDialogProps) {
  return (
    guard.isConfirming && (
      <ConfirmDialog
        icon="pencil-outline"
        {...(isSaving ? SAVING_WARNING : UNSAVED_WARNING)}
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    )
  );
}
