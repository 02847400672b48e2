import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { describeError } from '../../api/errors';
import { EmptyState } from '../ui/EmptyState';
import type { Action } from '../ui/Touchable';
import { ListSkeleton } from '../ui/Skeleton';

export type QueryStatus = {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type QueryFallbackProps = { query: QueryStatus; secondaryAction?: Action };

/** What a screen shows while `query` has no data: a skeleton, the offline state, or the error with Retry. */
export function QueryFallback({ query, secondaryAction }: QueryFallbackProps) {
  const isOnline = useAppSelector(selectIsOnline);
  if (query.isFetching || query.error === undefined) {
    return <ListSkeleton />;
  }
  const actions = {
    action: { label: 'Try again', onPress: query.refetch },
    secondaryAction,
  };
  return isOnline ? (
    <EmptyState
      icon="cloud-alert-outline"
      title="That didn't load"
      message={describeError(query.error)}
      {...actions}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      title="You're offline"
      message="This isn't saved on the phone yet. It will load when you reconnect."
      {...actions}
    />
  );
}
