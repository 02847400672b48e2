import { TabScreen, SyncBanner } from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { ContinueCard } from './ContinueCard';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { HomeHero } from './HomeHero';
import { OpenSessionList } from './OpenSessionList';
import { RecentBadges } from './RecentBadges';
import { ShortcutTiles } from './ShortcutTiles';
import { SubjectShortcuts } from './SubjectShortcuts';
import { TodayCard } from './TodayCard';

export function HomeScreen() {
  const child = useActiveChild();
  const query = useProgress();
  const progress = query.currentData;
  return (
    <TabScreen
      key={child.id}
      hero={<HomeHero progress={progress} />}
      isOverlapping
    >
      <ContinueCard
        progress={progress}
        isLoading={!progress && query.isFetching}
      />
      <SyncBanner query={query} />
      <ExpiredSessionBanner />
      <ShortcutTiles />
      <OpenSessionList />
      <SubjectShortcuts />
      {progress && <TodayCard progress={progress} />}
      {progress && <RecentBadges badges={progress.badges} />}
    </TabScreen>
  );
}
