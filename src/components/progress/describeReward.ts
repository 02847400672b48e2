import type { Progress } from '../../api';
import { badgeDetails } from '../../catalog/badges';
import { getChapterTopic } from '../../catalog/chapters';
import { getXpLevelName } from '../../catalog/xpLevels';
import type { Reward } from '../../domain/rewards';
import type { MedalFamily } from '../../theme';
import { formatNumber } from '../../utils/text';
import type { IconName } from '../ui/Icon';

type RewardDescription = {
  overline: string;
  title: string;
  message: string;
  family: MedalFamily;
  icon: IconName;
};

export function describeReward(
  reward: Reward,
  { streak, xp }: Progress,
): RewardDescription {
  switch (reward.kind) {
    case 'streak':
      return {
        overline: 'Today counts',
        title:
          streak.length === 1
            ? 'Streak started!'
            : `${streak.length} days in a row!`,
        message: `Come back tomorrow to make it ${streak.length + 1} days.`,
        family: 'streak',
        icon: 'fire',
      };
    case 'chaptersReady': {
      const topics = reward.chapterIds.map(getChapterTopic).join(' · ');
      const isSingle = reward.chapterIds.length === 1;
      return {
        overline: 'Ready for the exam',
        title: isSingle ? topics : `${reward.chapterIds.length} chapters`,
        message: isSingle ? 'Your answers show that you know it.' : topics,
        family: 'chapter',
        icon: 'check-bold',
      };
    }
    case 'level':
      return {
        overline: 'Level up',
        title: getXpLevelName(reward.level),
        message: `You've earned ${formatNumber(xp)} XP so far. Next up: ${getXpLevelName(reward.level + 1)}.`,
        family: 'level',
        icon: 'chevron-triple-up',
      };
    case 'badge': {
      const { title, praise, family, icon } = badgeDetails[reward.code];
      return { overline: 'New badge', title, message: praise, family, icon };
    }
  }
}
