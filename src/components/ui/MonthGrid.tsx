import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, type ColorName, type Tone } from '../../theme';
import {
  addMonths,
  formatDate,
  listMonthWeeks,
  toMonth,
  type LocalDate,
} from '../../utils/dates';
import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Pager } from './Pager';
import { Touchable } from './Touchable';

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const DISABLED_TONE: Tone = { text: 'iconMuted', tint: 'transparent' };

type MonthGridProps = {
  month: string;
  onMonthChange: (month: string) => void;
  minDate: LocalDate;
  maxDate: LocalDate;
  outlinedDate: LocalDate;
  getDayAppearance: (date: LocalDate) => {
    tone: Tone;
    label: string;
    icon?: IconName;
  };
  onDayPress: (date: LocalDate) => void;
};

/** A Monday-first month whose days from `minDate` to `maxDate` can be pressed. */
export function MonthGrid({
  month,
  onMonthChange,
  minDate,
  maxDate,
  outlinedDate,
  getDayAppearance,
  onDayPress,
}: MonthGridProps) {
  function renderDay(date: LocalDate) {
    const isDisabled = date < minDate || date > maxDate;
    const { tone, label, icon } = getDayAppearance(date);
    const { text, tint } = isDisabled ? DISABLED_TONE : tone;
    return (
      <Day
        key={date}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onDayPress(date)}
        $tint={tint}
        $border={date === outlinedDate ? 'accent' : tint}
      >
        <AppText isBold color={text} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'day')}
        </AppText>
        {icon && (
          <DayMark>
            <Icon name={icon} size={12} color="streak" />
          </DayMark>
        )}
      </Day>
    );
  }

  return (
    <Column $gap={4}>
      <Pager
        title={formatDate(`${month}-01`, 'month')}
        unit="month"
        canGoBack={month > toMonth(minDate)}
        canGoForward={month < toMonth(maxDate)}
        onStep={step => onMonthChange(addMonths(month, step))}
      />
      <Row aria-hidden $gap={4}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Column key={index} $grow>
            <Caption isCentered>{initial}</Caption>
          </Column>
        ))}
      </Row>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} $gap={4}>
          {week.map((date, index) => (
            <Column key={date ?? index} $grow>
              {date && renderDay(date)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const Day = styled(Touchable)<{ $tint: ColorName; $border: ColorName }>`
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border: 3px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: 12px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;

const DayMark = styled.View`
  position: absolute;
  top: -6px;
  right: -6px;
  padding: 2px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
