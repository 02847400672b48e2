import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { rules } from '../../catalog/rules';
import { getXpLevelName } from '../../catalog/xpLevels';
import {
  Caption,
  Column,
  HeroText,
  NextOlympiadButton,
  ProgressBar,
  TouchableRow,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { Progress } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { getExamName, getNearestExam } from '../../domain/exams';
import { countDaysBetween } from '../../utils/dates';
import { getXpWithinLevel } from '../../domain/progress';

function getHeadline(dayCount: number, examName: string): string {
  if (dayCount < 0) {
    return `${examName} is over`;
  }
  if (dayCount === 0) {
    return `Exam day: ${examName}`;
  }
  return dayCount === 1
    ? `${examName} is tomorrow`
    : `${dayCount} days to ${examName}`;
}

export function HomeHero({ progress }: { progress: Progress | undefined }) {
  const navigation = useNavigation();
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const exam = getNearestExam(child, today);
  const dayCount = countDaysBetween(today, exam.examDate);
  const levelXp = getXpWithinLevel(progress?.xp ?? 0);
  return (
    <>
      <HeroText title={getHeadline(dayCount, getExamName(exam))} />
      {dayCount < 0 && <NextOlympiadButton />}
      <LevelRow $gap={12} onPress={() => navigation.navigate('Achievements')}>
        <Caption color="textInverseSecondary">
          {progress ? getXpLevelName(progress.level) : '–'}
        </Caption>
        <Column aria-hidden $grow>
          <ProgressBar
            label="Level"
            fraction={levelXp / rules.xp.perLevel}
            color="accent"
            trackColor="overlayLight"
          />
        </Column>
        <Caption color="textInverseSecondary">
          {progress ? levelXp : '–'} / {rules.xp.perLevel} XP
        </Caption>
      </LevelRow>
    </>
  );
}

const LevelRow = styled(TouchableRow)`
  margin: -14px 0px;
`;
