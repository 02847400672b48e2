import { rules } from '../../catalog/rules';
import {
  AppText,
  Caption,
  Column,
  HeroRing,
  HeroScreen,
  HeroText,
  QueryFallback,
  Row,
  SyncBanner,
  TopBar,
} from '../../components';
import { useProgress } from '../../hooks/useProgress';
import type { Progress } from '../../api';
import { getXpWithinLevel, listWonBadges } from '../../domain/progress';
import { formatNumber } from '../../utils/text';
import { BadgeGrid } from './BadgeGrid';

function LevelHero({ progress: { level, xp } }: { progress: Progress }) {
  const levelXp = getXpWithinLevel(xp);
  return (
    <Row $gap={20}>
      <HeroRing fraction={levelXp / rules.xp.perLevel}>
        <Caption color="textInverseSecondary" allowFontScaling={false}>
          Level
        </Caption>
        <AppText variant="display" color="textInverse" allowFontScaling={false}>
          {level}
        </AppText>
      </HeroRing>
      <Column $grow>
        <HeroText
          title={`${formatNumber(xp)} XP`}
          subtitle={`${rules.xp.perLevel - levelXp} XP to level ${level + 1}`}
        />
      </Column>
    </Row>
  );
}

export function AchievementsScreen() {
  const query = useProgress();
  const progress = query.currentData;
  return (
    <HeroScreen
      bar={<TopBar isInverse title="Achievements" />}
      hero={progress && <LevelHero progress={progress} />}
    >
      {progress ? (
        <>
          <SyncBanner query={query} />
          <BadgeGrid title="Won" badges={listWonBadges(progress.badges)} />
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
