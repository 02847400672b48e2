import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Banner, PermissionRefusedBanner } from '../../components';
import { useReminderSwitch } from '../../hooks/useReminderSwitch';
import { useUnreadReport } from '../../hooks/useUnreadReport';
import { useMarkNotificationReadMutation } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { formatDate, type LocalDate } from '../../utils/dates';

type UnreadReportBannerProps = {
  shownWeek: LocalDate;
  onOpenWeek: (week: LocalDate) => void;
};

/** Points to the newest weekly report, and marks its notification read once that week is on screen. */
export function UnreadReportBanner({
  shownWeek,
  onOpenWeek,
}: UnreadReportBannerProps) {
  const unread = useUnreadReport();
  const isFocused = useIsFocused();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const seenId =
    isFocused && unread?.weekStart === shownWeek ? unread.id : undefined;

  useEffect(() => {
    if (seenId !== undefined) {
      markNotificationRead({ id: seenId });
    }
  }, [seenId, markNotificationRead]);

  if (!unread || unread.weekStart === shownWeek) {
    return null;
  }
  return (
    <Banner
      icon="bell-ring-outline"
      message={`The report for the week of ${formatDate(unread.weekStart, 'short')} is ready.`}
      action={{ label: 'Open', onPress: () => onOpenWeek(unread.weekStart) }}
    />
  );
}

export function WeeklyNoticeOffer() {
  const isOn = useAppSelector(
    state => state.account.reminders.isWeeklyReportOn,
  );
  const { setReminder, isPermissionRefused } = useReminderSwitch();
  if (isOn) {
    return null;
  }
  return (
    <>
      <Banner
        icon="bell-outline"
        message="Get a notification when Monday's report is ready."
        action={{
          label: 'Turn on',
          onPress: () => setReminder('isWeeklyReportOn', true),
        }}
      />
      {isPermissionRefused && <PermissionRefusedBanner />}
    </>
  );
}
