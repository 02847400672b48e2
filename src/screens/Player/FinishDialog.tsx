import { ConfirmDialog } from '../../components';
import { countUndelivered } from '../../domain/results';
import { formatSessionNoun } from '../../domain/sessionLabels';
import {
  countAnswered,
  countMarked,
  isTest,
  type LocalSession,
} from '../../store/sessions/localSession';
import { formatCount } from '../../utils/text';

function describeRemainder(session: LocalSession): string {
  const unansweredCount = session.questions.length - countAnswered(session);
  const undeliveredCount = countUndelivered(session);
  const markedCount = countMarked(session);
  const consequence = isTest(session) ? 'count as wrong' : 'count as skipped';
  return [
    unansweredCount + undeliveredCount === 0 &&
      "You've answered every question.",
    unansweredCount > 0 &&
      `${formatCount(unansweredCount, 'question is', 'questions are')} unanswered and will ${consequence}.`,
    undeliveredCount > 0 &&
      `${formatCount(undeliveredCount, 'question has', 'questions have')} not arrived and won't be scored.`,
    markedCount > 0 && `You marked ${markedCount} for review.`,
  ]
    .filter(Boolean)
    .join(' ');
}

type FinishDialogProps = {
  session: LocalSession;
  onConfirm: () => void;
  onCancel: () => void;
};

export function FinishDialog({ session, ...handlers }: FinishDialogProps) {
  return (
    <ConfirmDialog
      icon="flag-checkered"
      title={
        isTest(session)
          ? `Submit your ${formatSessionNoun(session)}?`
          : 'Finish now?'
      }
      message={describeRemainder(session)}
      confirmLabel={isTest(session) ? 'Submit' : 'Finish'}
      cancelLabel="Not yet"
      {...handlers}
    />
  );
}
