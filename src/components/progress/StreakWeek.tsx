import type { DailyActivity } from '../../api';
import { findDailyActivity } from '../../domain/progress';
import {
  addDays,
  formatDate,
  listDates,
  type LocalDate,
} from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Circle, Column, Row } from '../ui/layout';
import { PopIn } from '../ui/motion';

const DAY_COUNT = 7;
const TODAY_DELAY_MS = 450;

type StreakWeekProps = { days: DailyActivity[]; today: LocalDate };

/** The 7 days up to `today`, with a tick on each that counts for the streak. Decorative: the sheet's title states the length. */
export function StreakWeek({ days, today }: StreakWeekProps) {
  function renderDay(date: LocalDate) {
    const isToday = date === today;
    const { countsForStreak } = findDailyActivity(days, date);
    const mark = (
      <Circle $size={32} $fill={countsForStreak ? 'streak' : 'neutralTint'}>
        {countsForStreak && (
          <Icon name="check-bold" size={18} color="surface" />
        )}
      </Circle>
    );
    return (
      <Column key={date} $grow $gap={4} $align="center">
        <AppText
          variant="caption"
          isBold={isToday}
          color={isToday ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.1}
        >
          {formatDate(date, 'weekday')}
        </AppText>
        {isToday ? <PopIn delayMs={TODAY_DELAY_MS}>{mark}</PopIn> : mark}
      </Column>
    );
  }

  return (
    <Row aria-hidden>
      {listDates(addDays(today, 1 - DAY_COUNT), DAY_COUNT).map(renderDay)}
    </Row>
  );
}
