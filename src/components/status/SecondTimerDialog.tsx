import { ConfirmDialog } from '../ui/ConfirmDialog';

type SecondTimerDialogProps = { onConfirm: () => void; onCancel: () => void };

export function SecondTimerDialog(handlers: SecondTimerDialogProps) {
  return (
    <ConfirmDialog
      icon="timer-outline"
      title="A timed test is already running"
      message="Its timer keeps running if you start another. You can continue it from Home."
      confirmLabel="Start another"
      cancelLabel="Not now"
      {...handlers}
    />
  );
}
