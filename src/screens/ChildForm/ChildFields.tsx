import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import {
  findPaperPattern,
  getOlympiad,
  type Olympiad,
} from '../../catalog/olympiads';
import { CLASS_LEVELS } from '../../catalog/rules';
import {
  AppText,
  Avatar,
  Caption,
  Card,
  Column,
  Field,
  Icon,
  Pill,
  SegmentedControl,
  SubjectTile,
  TextBox,
  Touchable,
} from '../../components';
import type { ClassLevel } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { radii } from '../../theme';
import { formatDaysUntil } from '../../domain/countdown';
import { formatDate } from '../../utils/dates';
import { ExamDateSheet } from './ExamDateSheet';
import { OlympiadPicker } from './OlympiadPicker';
import type { ChildForm } from './useChildForm';

const CLASS_CHOICES = CLASS_LEVELS.map(value => ({
  value,
  label: `Class ${value}`,
}));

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
      onPress={onPress}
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

export function ChildFields({
  form,
  childId,
}: {
  form: ChildForm;
  childId: string;
}) {
  const today = useAppSelector(selectToday);
  const [openPicker, setOpenPicker] = useState<
    'targetOlympiadId' | 'examDate' | null
  >(null);
  const { name, classLevel, targetOlympiadId, examDate } = form.values;
  const errors = form.submitCount > 0 ? form.errors : {};
  const olympiad =
    targetOlympiadId === null ? undefined : getOlympiad(targetOlympiadId);
  const closePicker = () => setOpenPicker(null);

  function showPicker(field: NonNullable<typeof openPicker>) {
    Keyboard.dismiss();
    setOpenPicker(field);
  }

  function selectValue(field: NonNullable<typeof openPicker>, value: string) {
    form.setFieldValue(field, value);
    closePicker();
  }

  return (
    <Card gap={16}>
      <Column $align="center">
        <Avatar isLarge name={name} childId={childId} />
      </Column>
      <Field label="Name" error={errors.name}>
        <TextBox
          aria-label="Name"
          placeholder="First name or nickname"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          hasError={errors.name !== undefined}
          value={name}
          onChangeText={form.handleChange('name')}
        />
      </Field>
      <Field label="Class" error={errors.classLevel}>
        <SegmentedControl
          label="Class"
          choices={CLASS_CHOICES}
          value={classLevel}
          onChange={value => form.setFieldValue('classLevel', value)}
        />
      </Field>
      <Field label="Target Olympiad" error={errors.targetOlympiadId}>
        <PickerButton
          label="Target Olympiad"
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
          onPress={() => showPicker('targetOlympiadId')}
        />
      </Field>
      <Field label="Exam date" error={errors.examDate}>
        <PickerButton
          label="Exam date"
          value={examDate && formatDate(examDate, 'full')}
          placeholder="Choose a date"
          leading={<Icon name="calendar-month-outline" color="textSecondary" />}
          trailing={
            examDate && <Pill label={formatDaysUntil(examDate, today)} />
          }
          onPress={() => showPicker('examDate')}
        />
      </Field>
      {openPicker === 'targetOlympiadId' && (
        <OlympiadPicker
          selectedId={targetOlympiadId}
          onSelect={id => selectValue('targetOlympiadId', id)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'examDate' && (
        <ExamDateSheet
          today={today}
          selectedDate={examDate}
          onSelect={date => selectValue('examDate', date)}
          onClose={closePicker}
        />
      )}
    </Card>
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
