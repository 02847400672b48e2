import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import type { Exam } from '../../api';
import {
  Button,
  Caption,
  ChipRow,
  Column,
  Icon,
  IconButton,
  NextOlympiadButton,
  Row,
  TouchableRow,
} from '../../components';
import { canAddExam, getExamName, listExams } from '../../domain/exams';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { SCREEN_GUTTER } from '../../theme';
import { countDaysBetween, formatDate } from '../../utils/dates';
import { CountdownTiles } from './CountdownTiles';

type PrepHeroProps = { exam: Exam; onSelect: (olympiadId: string) => void };

export function PrepHero({ exam, onSelect }: PrepHeroProps) {
  const navigation = useNavigation();
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const { olympiadId, examDate } = exam;
  const dayCount = countDaysBetween(today, examDate);
  const date = formatDate(examDate, 'shortWithWeekday');
  const dateLine = dayCount > 1 ? `Until the end of exam day, ${date}` : date;
  const editExam = () =>
    navigation.navigate('ExamForm', { childId: child.id, olympiadId });

  function renderEditControl() {
    if (dayCount >= 0) {
      return (
        <DateButton
          $gap={8}
          aria-label={`${dateLine}. Edit exam`}
          onPress={editExam}
        >
          <Caption color="textInverseSecondary">{dateLine}</Caption>
          <Icon name="pencil-outline" size={16} color="textInverseSecondary" />
        </DateButton>
      );
    }
    return child.otherExams.length === 0 ? (
      <NextOlympiadButton />
    ) : (
      <Button
        variant="accent"
        icon="calendar-edit"
        label="Move or remove this exam"
        onPress={editExam}
      />
    );
  }

  return (
    <>
      <Row $gap={8}>
        <ChipArea $grow>
          <ChipRow
            surface="hero"
            label="Exam"
            choices={listExams(child).map(each => ({
              value: each.olympiadId,
              label: getExamName(each),
            }))}
            value={olympiadId}
            onChange={onSelect}
          />
        </ChipArea>
        {canAddExam(child) && (
          <IconButton
            icon="plus"
            label="Add an exam"
            color="textInverse"
            fill="overlayDark"
            onPress={() =>
              navigation.navigate('ExamForm', { childId: child.id })
            }
          />
        )}
      </Row>
      <CountdownTiles examDate={examDate} />
      {renderEditControl()}
    </>
  );
}

/** The chips scroll under the left gutter, but stop short of the button on the right. */
const ChipArea = styled(Column)`
  margin-left: ${-SCREEN_GUTTER}px;
  padding: 0px ${SCREEN_GUTTER}px;
`;

const DateButton = styled(TouchableRow)`
  justify-content: center;
  margin: -12px 0px -16px;
  padding: 12px 0px;
`;
