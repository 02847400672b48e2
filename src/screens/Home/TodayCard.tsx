import { useNavigation } from '@react-navigation/native';

import { rules } from '../../catalog/rules';
import { Icon, ListCard, ListRow, ProgressRing } from '../../components';
import type { Progress } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { toMinutes } from '../../utils/durations';
import {
  describeDailyActivity,
  findDailyActivity,
  getStreakDayFraction,
} from '../../domain/progress';
import { formatCount } from '../../utils/text';

const { minQuestionCount, minSeconds } = rules.streakDay;

/** Progress towards making today a streak day. */
export function TodayCard({ progress }: { progress: Progress }) {
  const navigation = useNavigation();
  const activity = findDailyActivity(
    progress.recentDays,
    useAppSelector(selectToday),
  );
  const remainingQuestions = formatCount(
    minQuestionCount - activity.questionCount,
    'question',
  );
  const remainingMinutes = formatCount(
    toMinutes(minSeconds) - toMinutes(activity.seconds),
    'minute',
  );
  return (
    <ListCard>
      <ListRow
        leading={
          <ProgressRing
            fraction={getStreakDayFraction(activity)}
            size={44}
            thickness={5}
            color="streak"
          >
            <Icon
              name="fire"
              color={activity.countsForStreak ? 'streak' : 'iconMuted'}
            />
          </ProgressRing>
        }
        title={
          activity.countsForStreak
            ? 'Today counts for your streak'
            : "Today's streak goal"
        }
        subtitle={
          activity.countsForStreak
            ? describeDailyActivity(activity)
            : `${remainingQuestions} or ${remainingMinutes} to go`
        }
        onPress={() => navigation.navigate('Activity')}
      />
    </ListCard>
  );
}
