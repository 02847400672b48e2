import { Deferred, TabScreen, SyncBanner } from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { HomeHero } from './HomeHero';
import { OpenSessionList } from './OpenSessionList';
import { PlanCard } from './PlanCard';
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
      <PlanCard />
      {/* Without progress, the plan's card reports the failure. */}
      <SyncBanner query={progress && query} />
      <ExpiredSessionBanner />
      <OpenSessionList />
      <SubjectShortcuts />
      <ShortcutTiles />
      <Deferred>
        {progress && <TodayCard progress={progress} />}
        {progress && <RecentBadges badges={progress.badges} />}
      </Deferred>
    </TabScreen>
  );
}
