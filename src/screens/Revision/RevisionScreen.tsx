import { useNavigation } from '@react-navigation/native';

import {
  ChildBar,
  EmptyState,
  HeroScreen,
  QueryFallback,
  SyncBanner,
} from '../../components';
import { useRevisionAgenda } from '../../hooks/useRevisionAgenda';
import { formatDate } from '../../utils/dates';
import type { RevisionAgenda } from '../../utils/revision';
import { formatCount } from '../../utils/text';
import { DueRevision } from './DueRevision';
import { UpcomingCard } from './UpcomingCard';

function NothingDue({ agenda }: { agenda: RevisionAgenda }) {
  const navigation = useNavigation();
  const nextDay = agenda.upcomingDays.find(({ count }) => count > 0);
  const when =
    nextDay === agenda.upcomingDays[0]
      ? 'tomorrow'
      : `on ${formatDate(nextDay?.date ?? '', 'long')}`;
  const outlook = nextDay
    ? `${formatCount(nextDay.count, 'question comes', 'questions come')} back ${when}.`
    : 'Questions you get wrong come back here.';
  return (
    <>
      <EmptyState
        icon="check-all"
        tone="success"
        title="All caught up"
        message={
          agenda.dueCount > 0
            ? 'More questions arrive once your answers have synced.'
            : `Nothing to revise today. ${outlook}`
        }
        action={{
          label: 'Practise a chapter',
          onPress: () => navigation.navigate('Tabs', { screen: 'Prep' }),
        }}
      />
      {nextDay && <UpcomingCard days={agenda.upcomingDays} />}
    </>
  );
}

export function RevisionScreen() {
  const { agenda, query } = useRevisionAgenda();
  if (agenda && agenda.dueItems.length > 0) {
    return <DueRevision agenda={agenda} query={query} />;
  }
  return (
    <HeroScreen bar={<ChildBar />}>
      {agenda ? (
        <>
          <SyncBanner query={query} />
          <NothingDue agenda={agenda} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </HeroScreen>
  );
}
