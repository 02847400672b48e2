import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { findChapter, getChapterTopic } from '../../catalog/chapters';
import { rules } from '../../catalog/rules';
import { subjectDetails } from '../../catalog/subjects';
import {
  AccuracyBar,
  AppText,
  Caption,
  Card,
  Column,
  Icon,
  Row,
  StatsCard,
  TouchableRow,
} from '../../components';
import type { WeeklyReport } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { formatHoursAndMinutes, toMinutes } from '../../utils/durations';
import { getCurrentStreak } from '../../domain/progress';
import { formatCount, formatPercent, toPercent } from '../../utils/text';
import { ChangePill } from './ChangePill';
import { MinutesChart } from './MinutesChart';

type ReportProps = { report: WeeklyReport };

function TimeCard({ report }: ReportProps) {
  const minutes = toMinutes(report.totalSeconds);
  return (
    <Card gap={4}>
      <Row $gap={8}>
        <Column $grow>
          <AppText variant="overline" color="textSecondary">
            Time spent
          </AppText>
          <AppText variant="title">
            {minutes === 0 ? 'Under 1 min' : formatHoursAndMinutes(minutes)}
          </AppText>
        </Column>
        {report.previousWeek.totalSeconds > 0 && (
          <ChangePill
            change={minutes - toMinutes(report.previousWeek.totalSeconds)}
            formatAmount={formatHoursAndMinutes}
          />
        )}
      </Row>
      <MinutesChart days={report.days} />
    </Card>
  );
}

function WeakChaptersCard({ report }: ReportProps) {
  const weakChapters = report.weakChapters.filter(({ chapterId }) =>
    findChapter(chapterId),
  );
  const isEveryChapterWeak = weakChapters.every(
    ({ correct, attempted }) =>
      correct / attempted < rules.chapterReady.minAccuracy,
  );
  const navigation = useNavigation();
  return (
    <Card gap={4}>
      <AppText role="heading" variant="label">
        {isEveryChapterWeak ? 'Chapters that need work' : 'Accuracy by chapter'}
      </AppText>
      {weakChapters.length > 0 && (
        <Caption>
          The week's lowest, among chapters with{' '}
          {rules.weakChapter.minAttemptCount} or more answers
        </Caption>
      )}
      {weakChapters.map(({ chapterId, correct, attempted }) => (
        <ChapterButton
          $gap={4}
          key={chapterId}
          aria-label={`${getChapterTopic(chapterId)}, ${formatPercent(correct, attempted)} correct`}
          onPress={() => navigation.navigate('Chapter', { chapterId })}
        >
          <Column aria-hidden $grow>
            <AccuracyBar
              title={getChapterTopic(chapterId)}
              value={`${correct} of ${attempted}`}
              correct={correct}
              attempted={attempted}
            />
          </Column>
          <Icon name="chevron-right" color="iconMuted" />
        </ChapterButton>
      ))}
      {weakChapters.length === 0 && (
        <AppText color="textSecondary">
          Too early to tell. A chapter appears here after{' '}
          {rules.weakChapter.minAttemptCount} answers in a week.
        </AppText>
      )}
    </Card>
  );
}

function SubjectsCard({ report }: ReportProps) {
  const { previousWeek } = report;
  const pointChange =
    toPercent(report.correct, report.attempted) -
    toPercent(previousWeek.correct, previousWeek.attempted);
  return (
    <Card>
      <Row $gap={8}>
        <Column $grow>
          <AppText role="heading" variant="label">
            Accuracy by subject
          </AppText>
          <Caption>
            {report.correct} right out of{' '}
            {formatCount(report.attempted, 'question')}
          </Caption>
        </Column>
        {previousWeek.attempted > 0 && (
          <ChangePill
            change={pointChange}
            formatAmount={points => formatCount(points, 'point')}
          />
        )}
      </Row>
      {report.subjects.map(({ subject, correct, attempted }) => (
        <AccuracyBar
          key={subject}
          title={subjectDetails[subject].name}
          value={`${correct} of ${attempted} · ${formatPercent(correct, attempted)}`}
          correct={correct}
          attempted={attempted}
        />
      ))}
    </Card>
  );
}

export function WeekReport({ report }: ReportProps) {
  const today = useAppSelector(selectToday);
  const hasAnswers = report.attempted > 0;
  return (
    <>
      <TimeCard report={report} />
      <StatsCard
        stats={[
          {
            label: 'Accuracy',
            value: hasAnswers
              ? formatPercent(report.correct, report.attempted)
              : '–',
          },
          {
            label: 'Current streak',
            value: String(getCurrentStreak(report.streak, today)),
            hasFlame: true,
          },
          { label: 'Best streak', value: String(report.streak.best) },
        ]}
      />
      <WeakChaptersCard report={report} />
      {hasAnswers && <SubjectsCard report={report} />}
      {report.previousWeek.totalSeconds > 0 && (
        <Caption isCentered>
          Arrows show the change from the week before.
        </Caption>
      )}
    </>
  );
}

const ChapterButton = styled(TouchableRow)`
  padding: 4px 0px;
`;
