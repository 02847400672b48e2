import { useIsFocused } from '@react-navigation/native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { badgeDetails } from '../../catalog/badges';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useProgress } from '../../hooks/useProgress';
import type { Progress } from '../../api';
import {
  celebrationShown,
  type Celebrated,
} from '../../store/children/childLocalStateSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { durations } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Medal } from './Medal';
import { Sparkle } from '../ui/Sparkle';

/** Lets the previous sheet or screen transition finish: iOS presents one modal at a time. */
const REVEAL_DELAY_MS = 400;

type Reward = {
  overline: string;
  title: string;
  message: string;
  icon: IconName;
  celebrated: Celebrated;
};

function findNewReward(
  progress: Progress,
  celebrated: Celebrated,
): Reward | undefined {
  const badge = progress.badges.find(
    ({ code, earnedAt }) =>
      earnedAt !== null && !celebrated.badgeCodes.includes(code),
  );
  if (badge) {
    const { title, praise, icon } = badgeDetails[badge.code];
    return {
      overline: 'New badge',
      title,
      message: praise,
      icon,
      celebrated: {
        ...celebrated,
        badgeCodes: [...celebrated.badgeCodes, badge.code],
      },
    };
  }
  if (progress.level > celebrated.level) {
    return {
      overline: 'Level up',
      title: `Level ${progress.level}`,
      message: `You've earned ${formatNumber(progress.xp)} XP so far.`,
      icon: 'chevron-triple-up',
      celebrated: { ...celebrated, level: progress.level },
    };
  }
  return undefined;
}

function RewardSheet({
  reward,
  onClose,
}: {
  reward: Reward;
  onClose: () => void;
}) {
  const isDue = useHasElapsed(REVEAL_DELAY_MS);
  if (!isDue) {
    return null;
  }
  return (
    <BottomSheet title={reward.overline} isTitleHidden onClose={onClose}>
      <Column $gap={4} $align="center">
        <MedalContainer>
          <Animated.View
            entering={ZoomIn.delay(durations.short).duration(durations.medium)}
          >
            <Medal size={112} icon={reward.icon} />
          </Animated.View>
          <Sparkle color="rose" size={24} left={20} top={10} />
          <Sparkle color="accent" size={28} left={218} top={0} />
          <Sparkle color="violet" size={18} left={0} top={98} />
          <Sparkle color="mint" size={20} left={234} top={92} />
        </MedalContainer>
        <AppText variant="overline" color="textSecondary">
          {reward.overline}
        </AppText>
        <AppText role="heading" variant="title">
          {reward.title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {reward.message}
        </AppText>
      </Column>
      <Button label="Nice!" onPress={onClose} />
    </BottomSheet>
  );
}

/** Shows each new badge and level once, while its screen is focused. */
export function Celebration() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { id: childId } = useActiveChild();
  const progress = useProgress().currentData;
  const celebrated = useAppSelector(
    state => state.childLocalState[childId]?.celebrated,
  );
  const reward =
    isFocused && progress && celebrated && findNewReward(progress, celebrated);
  if (!reward) {
    return null;
  }

  const dismissReward = () =>
    dispatch(celebrationShown({ childId, celebrated: reward.celebrated }));
  return (
    <RewardSheet key={reward.title} reward={reward} onClose={dismissReward} />
  );
}

const MedalContainer = styled.View`
  width: 260px;
  height: 160px;
  align-items: center;
  justify-content: center;
`;
