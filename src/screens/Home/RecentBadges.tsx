import { useNavigation } from '@react-navigation/native';

import { badgeDetails } from '../../catalog/badges';
import {
  AppText,
  BadgeMedal,
  Card,
  Column,
  Row,
  SectionHeader,
} from '../../components';
import type { Badge } from '../../api';
import { listEarnedBadges } from '../../domain/progress';

const SHOWN_BADGE_COUNT = 3;

/** The newest earned badges, padded with the next unearned ones. */
export function RecentBadges({ badges }: { badges: Badge[] }) {
  const navigation = useNavigation();
  const earnedBadges = listEarnedBadges(badges);
  const shownBadges = [
    ...earnedBadges,
    ...badges.filter(({ earnedAt }) => earnedAt === null),
  ].slice(0, SHOWN_BADGE_COUNT);
  return (
    <>
      <SectionHeader
        title={
          earnedBadges.length >= SHOWN_BADGE_COUNT ? 'Recent badges' : 'Badges'
        }
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('Achievements'),
        }}
      />
      <Card>
        <Row $gap={4} $align="flex-start">
          {shownBadges.map(({ code, earnedAt }) => {
            const { title } = badgeDetails[code];
            const isLocked = earnedAt === null;
            return (
              <Column
                key={code}
                accessible
                role="group"
                aria-label={`${title}, ${isLocked ? 'not won yet' : 'won'}`}
                $grow
                $gap={4}
                $align="center"
              >
                <BadgeMedal size={38} code={code} isLocked={isLocked} />
                <AppText
                  variant="caption"
                  isBold
                  isCentered
                  color={isLocked ? 'textSecondary' : 'text'}
                >
                  {title}
                </AppText>
              </Column>
            );
          })}
        </Row>
      </Card>
    </>
  );
}
