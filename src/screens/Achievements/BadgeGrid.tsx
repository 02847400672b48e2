import { useState } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { badgeDetails } from '../../catalog/badges';
import {
  AppText,
  BadgeMedal,
  BottomSheet,
  Caption,
  Column,
  ProgressBar,
  Row,
  SectionHeader,
  Touchable,
} from '../../components';
import type { Badge } from '../../api';
import { radii } from '../../theme';
import { formatDate } from '../../utils/dates';

function describeBadge({ code, earnedAt, progress, target }: Badge): string {
  if (earnedAt !== null) {
    return formatDate(earnedAt, 'short');
  }
  return target === 1 ? badgeDetails[code].goal : `${progress} of ${target}`;
}

function BadgeSheet({ badge, onClose }: { badge: Badge; onClose: () => void }) {
  const { title, goal, praise } = badgeDetails[badge.code];
  const { earnedAt, progress, target } = badge;
  return (
    <BottomSheet title={title} isTitleHidden onClose={onClose}>
      <Column $gap={4} $align="center">
        <BadgeMedal size={88} code={badge.code} isLocked={earnedAt === null} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {earnedAt === null ? `${goal} to win this badge.` : praise}
        </AppText>
      </Column>
      {earnedAt === null && (
        <ProgressBar label={title} fraction={progress / target} />
      )}
      <Caption isCentered>
        {earnedAt === null
          ? `${progress} of ${target}`
          : `Won on ${formatDate(earnedAt, 'medium')}`}
      </Caption>
    </BottomSheet>
  );
}

export function BadgeGrid({
  title,
  badges,
}: {
  title: string;
  badges: Badge[];
}) {
  const { cardShadow } = useTheme();
  const [openBadge, setOpenBadge] = useState<Badge>();
  if (badges.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Grid $wrap $align="stretch">
        {badges.map(badge => (
          <Slot key={badge.code}>
            <Tile style={cardShadow} onPress={() => setOpenBadge(badge)}>
              <BadgeMedal
                size={54}
                code={badge.code}
                isLocked={badge.earnedAt === null}
              />
              <AppText variant="caption" isBold isCentered>
                {badgeDetails[badge.code].title}
              </AppText>
              <Caption isCentered>{describeBadge(badge)}</Caption>
            </Tile>
          </Slot>
        ))}
      </Grid>
      {openBadge && (
        <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(undefined)} />
      )}
    </>
  );
}

const Grid = styled(Row)`
  margin: -5px;
`;

const Slot = styled.View`
  width: 33.33%;
  padding: 5px;
`;

const Tile = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: 14px 4px 12px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
