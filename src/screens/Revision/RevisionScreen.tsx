import { useNavigation } from '@react-navigation/native';

import {
  EmptyState,
  SnapshotBanner,
  SnapshotFallback,
  TabScreen,
} from '../../components';
import { useRevisionSchedule } from '../../hooks/useRevisionSchedule';
import { formatDate } from '../../utils/dates';
import type { RevisionSchedule } from '../../domain/revision';
import { formatCount } from '../../utils/text';
import { DueRevision } from './DueRevision';
import { TodayMistakesCard } from './TodayMistakesCard';
import { UpcomingCard } from './UpcomingCard';

function describeUpcoming({ upcomingDays, nextDay }: RevisionSchedule): string {
  if (!nextDay) {
    return 'Questions you get wrong come back here.';
  }
  const dueLabel =
    nextDay.date === upcomingDays[0]?.date
      ? 'tomorrow'
      : `on ${formatDate(nextDay.date, 'long')}`;
  return `${formatCount(nextDay.count, 'question comes', 'questions come')} back ${dueLabel}.`;
}

function NothingDue({ schedule }: { schedule: RevisionSchedule }) {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="check-all"
        tone="success"
        title="All caught up"
        message={
          schedule.dueCount > 0
            ? 'More questions arrive once your answers have synced.'
            : `Nothing to revise today. ${describeUpcoming(schedule)}`
        }
        action={{
          label: 'Practise a chapter',
          onPress: () => navigation.navigate('Tabs', { screen: 'Prep' }),
        }}
      />
      {schedule.upcomingDays.some(({ count }) => count > 0) && (
        <UpcomingCard days={schedule.upcomingDays} />
      )}
    </>
  );
}

export function RevisionScreen() {
  const schedule = useRevisionSchedule();
  if (schedule && schedule.dueItems.length > 0) {
    return <DueRevision schedule={schedule} />;
  }
  return (
    <TabScreen>
      {schedule ? (
        <>
          <SnapshotBanner />
          <TodayMistakesCard />
          <NothingDue schedule={schedule} />
        </>
      ) : (
        <SnapshotFallback />
      )}
    </TabScreen>
  );
}
