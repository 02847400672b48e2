import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import type { MockPaper, MockResult } from '../../api';
import {
  compareMock,
  formatPaperName,
  getMarksFraction,
  isSamePaper,
  listPaperResults,
} from '../../domain/mocks';
import { useMockResults } from '../../hooks/useMockResults';
import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { MockChangePill } from './MockChangePill';
import { TrendLine } from './TrendLine';

/** As many columns as stay 44 points wide on the narrowest screen. */
const MAX_COLUMN_COUNT = 5;

function ResultColumn({ result }: { result: MockResult }) {
  const navigation = useNavigation();
  const { sessionId, marks, totalMarks, submittedAt } = result;
  const date = formatDate(submittedAt, 'short');
  return (
    <ColumnButton
      aria-label={`${formatNumber(marks)} out of ${formatNumber(totalMarks)} on ${date}`}
      onPress={() => navigation.navigate('Results', { sessionId })}
    >
      <AppText variant="label" color="primaryText">
        {formatNumber(marks)}
      </AppText>
      <Caption isCentered>{date}</Caption>
    </ColumnButton>
  );
}

/** The latest mocks of one paper, each of which opens its Results. Renders nothing without one. */
export function PaperTrend({ paper }: { paper: MockPaper }) {
  const results = listPaperResults(useMockResults(), paper);
  const lastResult = results.at(-1);
  if (!lastResult) {
    return null;
  }
  const shownResults = results.slice(-MAX_COLUMN_COUNT);
  const { change } = compareMock(lastResult, results);
  return (
    <Card>
      <Row $gap={8} $align="flex-start">
        <Column $grow>
          <AppText role="heading" variant="label">
            {`${formatPaperName(paper)} mocks`}
          </AppText>
          <Caption>
            {`${formatCount(results.length, 'paper')} · marks out of ${formatNumber(lastResult.totalMarks)}`}
          </Caption>
        </Column>
        <MockChangePill change={change} isBest={false} />
      </Row>
      {shownResults.length > 1 && (
        <TrendLine
          fractions={shownResults.map(getMarksFraction)}
          height={64}
          color="primaryFill"
        />
      )}
      <Row $gap={4} $align="stretch">
        {shownResults.map(result => (
          <ResultColumn key={result.sessionId} result={result} />
        ))}
      </Row>
    </Card>
  );
}

/** One card for each paper that the child has sat, the latest first. */
export function MockTrend() {
  const newestFirst = [...useMockResults()].reverse();
  return newestFirst
    .filter(
      result =>
        newestFirst.find(other => isSamePaper(other, result)) === result,
    )
    .map(result => <PaperTrend key={result.sessionId} paper={result} />);
}

const ColumnButton = styled(Touchable)`
  flex: 1;
  min-height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  padding: 6px 0px;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.primarySurface};
`;
