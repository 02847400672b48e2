import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import type { ClassLevel } from '../../api';
import {
  findPaperPattern,
  getOlympiad,
  type Olympiad,
} from '../../catalog/olympiads';
import { formatDaysUntil } from '../../domain/countdown';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { radii } from '../../theme';
import { formatDate, type LocalDate } from '../../utils/dates';
import { SubjectTile } from '../chapter/SubjectTile';
import { AppText, Caption } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { ExamDateSheet } from './ExamDateSheet';
import { OlympiadPicker } from './OlympiadPicker';

function describePaper(
  olympiad: Olympiad,
  classLevel: ClassLevel | null,
): string {
  const pattern =
    classLevel === null ? undefined : findPaperPattern(olympiad, classLevel);
  return pattern?.questionCount && pattern.durationMinutes
    ? `${pattern.questionCount} questions · ${pattern.durationMinutes} min`
    : olympiad.name;
}

type PickerButtonProps = {
  label: string;
  value: string | null;
  placeholder: string;
  detail?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
};

function PickerButton({
  label,
  value,
  placeholder,
  detail,
  leading,
  trailing,
  onPress,
}: PickerButtonProps) {
  return (
    <PickerFrame
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      {leading}
      <Column $grow>
        <AppText
          variant="reading"
          isBold={value !== null}
          color={value === null ? 'textSecondary' : 'text'}
        >
          {value ?? placeholder}
        </AppText>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      {trailing ?? <Icon name="chevron-right" color="iconMuted" />}
    </PickerFrame>
  );
}

type FieldProps<Value> = {
  value: Value | null;
  error: string | undefined;
  onChange: (value: Value) => void;
};

export function OlympiadField({
  label,
  classLevel,
  value,
  error,
  onChange,
}: FieldProps<string> & { label: string; classLevel: ClassLevel | null }) {
  const [isOpen, setIsOpen] = useState(false);
  const olympiad = value === null ? undefined : getOlympiad(value);
  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        value={olympiad?.shortName ?? null}
        placeholder="Choose an Olympiad"
        detail={olympiad && describePaper(olympiad, classLevel)}
        leading={
          olympiad ? (
            <SubjectTile subject={olympiad.subject} />
          ) : (
            <Icon name="medal-outline" color="textSecondary" />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OlympiadPicker
          selectedId={value}
          onSelect={olympiadId => {
            onChange(olympiadId);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function ExamDateField({
  value,
  error,
  onChange,
}: FieldProps<LocalDate>) {
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label="Exam date" error={error}>
      <PickerButton
        label="Exam date"
        value={value && formatDate(value, 'full')}
        placeholder="Choose a date"
        leading={<Icon name="calendar-month-outline" color="textSecondary" />}
        trailing={value && <Pill label={formatDaysUntil(value, today)} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExamDateSheet
          today={today}
          selectedDate={value}
          onSelect={date => {
            onChange(date);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const PickerFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 10px 12px;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
