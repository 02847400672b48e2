import { Deferred, SnapshotBanner, TabScreen } from '../../components';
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
  const progress = useProgress();
  return (
    <TabScreen
      key={child.id}
      hero={<HomeHero progress={progress} />}
      isOverlapping
    >
      <PlanCard />
      <Deferred>
        {/* Without progress, the plan's card reports the failure. */}
        <SnapshotBanner isFailureHidden={!progress} />
        <ExpiredSessionBanner />
        <OpenSessionList />
        <SubjectShortcuts />
        <ShortcutTiles />
        {progress && <TodayCard progress={progress} />}
        {progress && <RecentBadges badges={progress.badges} />}
      </Deferred>
    </TabScreen>
  );
}
