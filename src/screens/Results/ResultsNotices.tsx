import type { Session } from '../../api';
import { Banner, SyncBanner } from '../../components';
import { countUndelivered } from '../../domain/results';
import { formatSessionNoun } from '../../domain/sessionLabels';
import { formatCount } from '../../utils/text';

type ResultsNoticesProps = { session: Session; skippedCount: number };

export function ResultsNotices({ session, skippedCount }: ResultsNoticesProps) {
  const undeliveredCount = countUndelivered(session);
  const hasRunOutOfTime =
    session.timeLimitSec !== null &&
    session.durationSec >= session.timeLimitSec;
  return (
    <>
      {hasRunOutOfTime && (
        <Banner
          icon="timer-alert-outline"
          message={`Time ran out, so the ${formatSessionNoun(session)} was submitted. Unanswered questions count as wrong.`}
        />
      )}
      {skippedCount > 0 && (
        <Banner
          icon="debug-step-over"
          message={`You skipped ${formatCount(skippedCount, 'question')}. The solutions are under Review.`}
        />
      )}
      {undeliveredCount > 0 && (
        <Banner
          icon="cloud-alert-outline"
          message={`${undeliveredCount} of the ${session.count} questions never arrived, so the score leaves them out.`}
        />
      )}
      <SyncBanner />
    </>
  );
}
