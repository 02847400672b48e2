import styled from 'styled-components/native';

import { rules } from '../../catalog/rules';
import { getXpLevelName } from '../../catalog/xpLevels';
import {
  Caption,
  HeroRing,
  HeroScreen,
  HeroText,
  Medal,
  QueryFallback,
  Row,
  SyncBanner,
  TopBar,
} from '../../components';
import { useProgress } from '../../hooks/useProgress';
import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import type { Progress } from '../../api';
import { getXpWithinLevel, listEarnedBadges } from '../../domain/progress';
import { formatNumber } from '../../utils/text';
import { BadgeGrid } from './BadgeGrid';

function LevelHero({ progress: { level, xp } }: { progress: Progress }) {
  const levelXp = getXpWithinLevel(xp);
  return (
    <Row $gap={16} $wrap>
      <HeroRing fraction={levelXp / rules.xp.perLevel}>
        <Medal size={54} family="level" icon="chevron-triple-up" />
      </HeroRing>
      <NameColumn>
        <HeroText
          title={getXpLevelName(level)}
          subtitle={`${formatNumber(xp)} XP\n${rules.xp.perLevel - levelXp} XP to ${getXpLevelName(level + 1)}`}
        />
      </NameColumn>
    </Row>
  );
}

export function AchievementsScreen() {
  const progress = useProgress();
  const query = useSnapshotQuery();
  return (
    <HeroScreen
      bar={<TopBar isInverse title="Achievements" />}
      hero={progress && <LevelHero progress={progress} />}
    >
      {progress ? (
        <>
          <SyncBanner query={query} />
          <BadgeGrid title="Won" badges={listEarnedBadges(progress.badges)} />
          <BadgeGrid
            title="Still to win"
            badges={progress.badges.filter(({ earnedAt }) => earnedAt === null)}
          />
          <Caption isCentered>
            A right answer earns {rules.xp.correctAnswer} XP. A wrong one earns{' '}
            {rules.xp.wrongAnswer} for trying.
          </Caption>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </HeroScreen>
  );
}

/** Wraps below the ring when the level's name does not fit beside it. */
const NameColumn = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
