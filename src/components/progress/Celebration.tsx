import { useIsFocused } from '@react-navigation/native';
import styled from 'styled-components/native';

import type { Progress } from '../../api';
import { findNewReward, type Reward } from '../../domain/rewards';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useProgress } from '../../hooks/useProgress';
import { rewardShown } from '../../store/children/childLocalStateSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { selectHasRunningTimer } from '../../store/sessions/sessionSelectors';
import { durations } from '../../theme';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { Burst, PopIn } from '../ui/motion';
import { Sparkle } from '../ui/Sparkle';
import { describeReward } from './describeReward';
import { Medal } from './Medal';
import { StreakWeek } from './StreakWeek';

/** Lets the previous sheet or screen transition finish: iOS presents one modal at a time. */
const REVEAL_DELAY_MS = 400;

type RewardSheetProps = {
  reward: Reward;
  progress: Progress;
  onClose: () => void;
};

function RewardSheet({ reward, progress, onClose }: RewardSheetProps) {
  const isDue = useHasElapsed(REVEAL_DELAY_MS);
  if (!isDue) {
    return null;
  }
  const { overline, title, message, family, icon } = describeReward(
    reward,
    progress,
  );
  return (
    <BottomSheet title={overline} isTitleHidden onClose={onClose}>
      <Column $gap={4} $align="center">
        <MedalContainer>
          <Burst radius={104} delayMs={durations.medium} />
          <PopIn delayMs={durations.short}>
            <Medal size={112} family={family} icon={icon} />
          </PopIn>
          <Sparkle color="rose" size={24} left={20} top={10} />
          <Sparkle color="accent" size={28} left={218} top={0} />
          <Sparkle color="violet" size={18} left={0} top={98} />
          <Sparkle color="mint" size={20} left={234} top={92} />
        </MedalContainer>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      </Column>
      {reward.kind === 'streak' && (
        <StreakWeek days={progress.recentDays} today={reward.date} />
      )}
      <Button label="Nice!" onPress={onClose} />
    </BottomSheet>
  );
}

/** Shows each new reward once, while its screen is focused and no timer runs. */
export function Celebration() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { id: childId } = useActiveChild();
  const progress = useProgress();
  const today = useAppSelector(selectToday);
  const celebrated = useAppSelector(
    state => state.childLocalState[childId]?.celebrated,
  );
  const hasRunningTimer = useAppSelector(state =>
    selectHasRunningTimer(state, childId),
  );
  if (!isFocused || hasRunningTimer || !progress || !celebrated) {
    return null;
  }

  const reward = findNewReward(progress, celebrated, today);
  return (
    reward && (
      <RewardSheet
        key={JSON.stringify(reward)}
        reward={reward}
        progress={progress}
        onClose={() => dispatch(rewardShown({ childId, reward }))}
      />
    )
  );
}

const MedalContainer = styled.View`
  width: 260px;
  height: 160px;
  align-items: center;
  justify-content: center;
`;
