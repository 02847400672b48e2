import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';

import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { radii } from '../../theme';
import { getCurrentStreak } from '../../domain/progress';
import { formatCount } from '../../utils/text';
import { AppText, Caption } from '../ui/AppText';
import { Avatar } from './Avatar';
import { ChildSwitcher } from './ChildSwitcher';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/layout';
import { TopBar } from '../ui/TopBar';
import { Touchable, TouchableRow } from '../ui/Touchable';

function StreakChip() {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const progress = useProgress();
  const streak = progress && getCurrentStreak(progress.streak, today);
  return (
    <StreakButton
      $gap={4}
      aria-label={
        streak === undefined
          ? 'Streak'
          : `Streak: ${formatCount(streak, 'day')}`
      }
      onPress={() => navigation.navigate('Activity')}
    >
      <Icon name="fire" color={streak ? 'streak' : 'iconMuted'} />
      <AppText variant="label">{streak ?? '–'}</AppText>
    </StreakButton>
  );
}

/** The bar of every tab: the active child, the streak and Settings. */
export function ChildBar() {
  const navigation = useNavigation();
  const child = useActiveChild();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const childButton = (
    <Touchable
      aria-label={`${child.name}, Class ${child.classLevel}. Switch child`}
      onPress={() => setIsSwitcherOpen(true)}
    >
      <Row $gap={12}>
        <Avatar name={child.name} childId={child.id} />
        <Column $grow>
          <Row $gap={2}>
            <AppText variant="label" color="textInverse" numberOfLines={1}>
              {child.name}
            </AppText>
            <Icon name="chevron-down" size={20} color="textInverse" />
          </Row>
          <Caption color="textInverseSecondary">
            Class {child.classLevel}
          </Caption>
        </Column>
      </Row>
    </Touchable>
  );

  return (
    <>
      <TopBar
        leading="none"
        center={childButton}
        trailing={
          <>
            <StreakChip />
            <IconButton
              icon="cog-outline"
              label="Settings"
              color="textInverse"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      {isSwitcherOpen && (
        <ChildSwitcher onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}

const StreakButton = styled(TouchableRow)`
  padding: 0px 14px 0px 12px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
