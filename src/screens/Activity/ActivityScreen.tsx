import { useState } from 'react';

import { rules } from '../../catalog/rules';
import {
  Caption,
  Card,
  Column,
  HeroScreen,
  HeroText,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  MonthGrid,
  QueryFallback,
  Row,
  SyncBanner,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { type DailyActivity } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { activityTones } from '../../theme';
import { formatDate, toLocalDate, toMonth } from '../../utils/dates';
import { toMinutes } from '../../utils/durations';
import {
  describeDailyActivity,
  findDailyActivity,
  getCurrentStreak,
} from '../../domain/progress';
import { formatCount } from '../../utils/text';
import { getActivityTone, SHADE_THRESHOLD_MINUTES } from './activityShades';
import { useMonthActivity } from './useMonthActivity';

function StreakHero() {
  const today = useAppSelector(selectToday);
  const streak = useProgress()?.streak;
  return (
    <Row $gap={12}>
      <Icon name="fire" size={64} color="accent" />
      <Column $grow>
        <HeroText
          title={
            streak
              ? `${getCurrentStreak(streak, today)}-day streak`
              : 'Your streak'
          }
          subtitle={
            streak?.best
              ? `Your best streak is ${formatCount(streak.best, 'day')}`
              : 'Practise today to start one'
          }
        />
      </Column>
    </Row>
  );
}

function ShadeLegend() {
  return (
    <Row aria-hidden $gap={2} $justify="flex-end">
      <Caption>0 min </Caption>
      {activityTones.map(({ tint }) => (
        <Icon key={tint} name="square-rounded" size={20} color={tint} />
      ))}
      <Caption> {SHADE_THRESHOLD_MINUTES.at(-1)}+</Caption>
    </Row>
  );
}

function DayCard({ activity }: { activity: DailyActivity }) {
  return (
    <ListCard>
      <ListRow
        leading={
          <IconTile
            icon={
              activity.countsForStreak
                ? 'calendar-check'
                : 'calendar-blank-outline'
            }
          />
        }
        title={formatDate(activity.date, 'long')}
        subtitle={`${describeDailyActivity(activity)}${activity.countsForStreak ? '\nCounts for the streak' : ''}`}
      />
    </ListCard>
  );
}

export function ActivityScreen() {
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [chosenDate, setChosenDate] = useState<string>();
  const month = chosenMonth ?? toMonth(today);
  const selectedDate = chosenDate ?? today;
  const { days, query } = useMonthActivity(month);

  function getDayAppearance(date: string) {
    const activity = findDailyActivity(days ?? [], date);
    return {
      tone: getActivityTone(activity),
      label: `${formatDate(date, 'long')}: ${describeDailyActivity(activity)}${activity.countsForStreak ? '. Counts for the streak' : ''}`,
      icon: activity.countsForStreak ? ('fire' as const) : undefined,
    };
  }

  return (
    <HeroScreen
      bar={<TopBar isInverse title="Activity" />}
      hero={<StreakHero />}
    >
      {days && <SyncBanner query={query} />}
      <Card gap={8}>
        <MonthGrid
          month={month}
          onMonthChange={setChosenMonth}
          minDate={`${toMonth(toLocalDate(child.createdAt))}-01`}
          maxDate={today}
          outlinedDate={selectedDate}
          getDayAppearance={getDayAppearance}
          onDayPress={setChosenDate}
        />
        <ShadeLegend />
      </Card>
      {!days && <QueryFallback query={query} />}
      {days && toMonth(selectedDate) === month && (
        <DayCard activity={findDailyActivity(days, selectedDate)} />
      )}
      <Caption isCentered>
        A flame marks a streak day, which takes{' '}
        {toMinutes(rules.streakDay.minSeconds)} minutes or{' '}
        {rules.streakDay.minQuestionCount} questions.
      </Caption>
    </HeroScreen>
  );
}
