import { useState } from 'react';
import styled from 'styled-components/native';

import { getLatestExamDate } from '../../domain/examSchemas';
import type { Tone } from '../../theme';
import { formatDate, toMonth, type LocalDate } from '../../utils/dates';
import { Caption } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { MonthGrid } from '../ui/MonthGrid';

const SELECTED_TONE: Tone = { text: 'textInverse', tint: 'primary' };
const IDLE_TONE: Tone = { text: 'text', tint: 'background' };

type ExamDateSheetProps = {
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
};

export function ExamDateSheet({
  today,
  selectedDate,
  onSelect,
  onClose,
}: ExamDateSheetProps) {
  const [month, setMonth] = useState(
    toMonth(
      selectedDate !== null && selectedDate > today ? selectedDate : today,
    ),
  );
  return (
    <BottomSheet title="When is the exam?" onClose={onClose}>
      <SixWeekArea>
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          minDate={today}
          maxDate={getLatestExamDate(today)}
          outlinedDate={today}
          getDayAppearance={date => ({
            tone: date === selectedDate ? SELECTED_TONE : IDLE_TONE,
            label: formatDate(date, 'full'),
          })}
          onDayPress={onSelect}
        />
      </SixWeekArea>
      <Caption isCentered>
        Not sure yet? Pick a likely date and change it later.
      </Caption>
    </BottomSheet>
  );
}

/** The height of a six-week month, so that the pager does not move between months. */
const SixWeekArea = styled.View`
  min-height: 354px;
`;
