import { ConfirmDialog } from '../../components';
import {
  countAnswered,
  countMarked,
  type LocalSession,
} from '../../store/sessions/localSession';
import { formatCount } from '../../utils/text';

function describeRemainder(session: LocalSession): string {
  const unansweredCount = session.questions.length - countAnswered(session);
  const markedCount = countMarked(session);
  const consequence =
    session.kind === 'test' ? 'and will count as wrong' : "and won't be scored";
  const unanswered =
    unansweredCount === 0
      ? "You've answered every question."
      : `${formatCount(unansweredCount, 'question is', 'questions are')} unanswered ${consequence}.`;
  return markedCount === 0
    ? unanswered
    : `${unanswered} You marked ${markedCount} for review.`;
}

type FinishDialogProps = {
  session: LocalSession;
  onConfirm: () => void;
  onCancel: () => void;
};

export function FinishDialog({ session, ...handlers }: FinishDialogProps) {
  const isTest = session.kind === 'test';
  return (
    <ConfirmDialog
      icon="flag-checkered"
      title={isTest ? 'Submit your test?' : 'Finish now?'}
      message={describeRemainder(session)}
      confirmLabel={isTest ? 'Submit' : 'Finish'}
      cancelLabel="Not yet"
      {...handlers}
    />
  );
}
