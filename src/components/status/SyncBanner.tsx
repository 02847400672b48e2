import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import {
  selectHasUnacknowledgedRefusal,
  selectPendingAnswerCount,
  selectRefusedAnswerCount,
} from '../../store/sync/syncSelectors';
import { acknowledgeRefusals } from '../../store/sync/syncThunks';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import type { QueryStatus } from './QueryFallback';

/** A healthy sync finishes sooner than this, so the banner does not flash after each answer. */
const SYNC_GRACE_MS = 3000;

/** Says when the screen may be behind: offline, answers waiting, or a failed refresh of `query`. */
export function SyncBanner({ query }: { query?: QueryStatus }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasStorageFailed = useAppSelector(
    state => state.device.hasStorageFailed,
  );
  const isDateRejected = useAppSelector(state => state.device.isDateRejected);
  const answerCount = useAppSelector(selectPendingAnswerCount);
  const refusedCount = useAppSelector(selectRefusedAnswerCount);
  const hasUnacknowledgedRefusal = useAppSelector(
    selectHasUnacknowledgedRefusal,
  );
  const isSyncDelayed = useHasElapsed(SYNC_GRACE_MS, answerCount > 0);
  const waitingMessage = `${formatCount(answerCount, 'answer')} waiting to sync.`;

  if (hasStorageFailed) {
    return (
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        message="Padak can't save to this phone. Free some space, then reopen it."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        message={`You're offline. ${answerCount > 0 ? waitingMessage : 'Notes and revision still work.'}`}
      />
    );
  }
  if (isDateRejected && answerCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="calendar-alert"
        message={`This phone's date looks wrong. ${waitingMessage}`}
      />
    );
  }
  if (hasUnacknowledgedRefusal) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={`We couldn't save ${formatCount(refusedCount, 'answer')} to your account. This phone will keep trying.`}
        action={{ label: 'OK', onPress: () => dispatch(acknowledgeRefusals()) }}
      />
    );
  }
  if (isSyncDelayed) {
    return (
      <Banner
        tone="warning"
        icon="cloud-sync-outline"
        message={waitingMessage}
      />
    );
  }
  if (query?.error !== undefined && !query.isFetching) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message="We couldn't refresh this."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return null;
}
