import { useListNotificationsQuery, type Notification } from '../api';

/** The latest weekly report's notification, while the parent has not opened that report. */
export function useUnreadReport(): Notification | undefined {
  const latest = useListNotificationsQuery().data?.[0];
  return latest?.readAt === null ? latest : undefined;
}
