import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import type { MockResult } from '../../api';
import { listBlueprints, type Blueprint } from '../../catalog/blueprints';
import { listUpcomingExams } from '../../domain/exams';
import {
  compareMock,
  formatMarksChange,
  getMarksFraction,
  listPaperResults,
} from '../../domain/mocks';
import { MIN_DAYS_FROM_MOCK_TO_EXAM } from '../../domain/plan/priorities';
import { countQuestions, getTotalMarks } from '../../domain/sections';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useMockResults } from '../../hooks/useMockResults';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { countAnswered } from '../../store/sessions/localSession';
import { selectOpenSessions } from '../../store/sessions/sessionSelectors';
import { countDaysBetween } from '../../utils/dates';
import { formatNumber } from '../../utils/text';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { RestCard } from './RestCard';
import { TrendLine } from './TrendLine';

const MAX_POINT_COUNT = 5;

function describePaper({ sections, durationMinutes }: Blueprint): string {
  return `${countQuestions(sections)} questions · ${durationMinutes} minutes · ${formatNumber(getTotalMarks(sections))} marks`;
}

function describeLastResult(results: MockResult[]): string {
  const lastResult = results.at(-1);
  if (!lastResult) {
    return 'See where you stand';
  }
  const { change } = compareMock(lastResult, results);
  const marks = `Last time ${formatNumber(lastResult.marks)}`;
  return change === null
    ? `${marks} out of ${formatNumber(lastResult.totalMarks)}`
    : `${marks}, ${formatMarksChange(change)}`;
}

/** An Olympiad's mock, at the stage that the child sat last. Renders nothing where the catalogue has none. */
export function MockCard({ olympiadId }: { olympiadId: string }) {
  const navigation = useNavigation();
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const openMock = useAppSelector(state =>
    selectOpenSessions(state, child.id).find(
      ({ mock }) => mock?.olympiadId === olympiadId,
    ),
  );
  const olympiadResults = useMockResults().filter(
    result => result.olympiadId === olympiadId,
  );
  const lastStage = (openMock?.mock ?? olympiadResults.at(-1))?.stage;
  const blueprints = listBlueprints(olympiadId, child.classLevel);
  const blueprint =
    blueprints.find(({ stage }) => stage === lastStage) ?? blueprints[0];
  if (!blueprint) {
    return null;
  }

  const { stage } = blueprint;
  const openMockStart = () =>
    navigation.navigate('MockStart', { olympiadId, stage });
  const imminentExam = listUpcomingExams(child, today).find(
    exam =>
      exam.olympiadId === olympiadId &&
      countDaysBetween(today, exam.examDate) < MIN_DAYS_FROM_MOCK_TO_EXAM,
  );
  if (imminentExam && !openMock) {
    return (
      <RestCard
        isExamDay={imminentExam.examDate === today}
        onStartMock={openMockStart}
      />
    );
  }

  const results = listPaperResults(olympiadResults, blueprint);
  return (
    <NavyCard>
      <Column $gap={2}>
        <Row $gap={12}>
          <Column $grow $gap={2}>
            <AppText role="heading" variant="heading" color="textInverse">
              {stage === 1 ? 'Mock paper' : `Level ${stage} mock paper`}
            </AppText>
            <AppText variant="caption" isBold color="accent">
              {openMock
                ? `${countAnswered(openMock)} of ${openMock.count} answered`
                : describeLastResult(results)}
            </AppText>
          </Column>
          {results.length > 1 && (
            <TrendArea>
              <TrendLine
                fractions={results
                  .slice(-MAX_POINT_COUNT)
                  .map(getMarksFraction)}
                height={46}
                color="accent"
              />
            </TrendArea>
          )}
        </Row>
        <Caption color="textInverseSecondary">
          {describePaper(blueprint)}
        </Caption>
      </Column>
      {openMock ? (
        <Button
          variant="accent"
          label="Continue paper"
          onPress={() =>
            navigation.navigate('Player', { sessionId: openMock.id })
          }
        />
      ) : (
        <Button
          variant="accent"
          label={`Start mock ${results.length + 1}`}
          onPress={openMockStart}
        />
      )}
    </NavyCard>
  );
}

const NavyCard = styled(Card)`
  background-color: ${({ theme }) => theme.colors.surfaceInverse};
`;

const TrendArea = styled.View`
  width: 96px;
`;
