import { getChapterTopic } from '../../catalog/chapters';
import {
  AccuracyBar,
  AppText,
  Card,
  Celebration,
  HeroScreen,
  IconTile,
  ListCard,
  ListRow,
  StatsCard,
  TopBar,
} from '../../components';
import type { Session } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectReportedIds } from '../../store/selectors';
import { formatMinutesAndSeconds } from '../../utils/durations';
import {
  countToRevise,
  countWrongAnswers,
  getScoreBand,
  listReviewItems,
  summariseResults,
} from '../../domain/results';
import { formatPercent } from '../../utils/text';
import { ResultsFooter } from './ResultsFooter';
import { ResultsNotices } from './ResultsNotices';
import { ReviewList } from './ReviewList';
import { ScoreHero } from './ScoreHero';
import { useNextSteps } from './useNextSteps';

export function SessionResults({ session }: { session: Session }) {
  const items = listReviewItems(session);
  const { chapterScores, skippedCount, ...score } = summariseResults(items);
  const band = getScoreBand(session);
  const reportedIds = useAppSelector(state =>
    selectReportedIds(state, session.childId),
  );
  const { advice, practiceStep } = useNextSteps(
    session,
    band,
    chapterScores.map(({ chapterId }) => chapterId),
  );
  // After a wrong answer the footer offers "Fix my mistakes" in place of the practice step.
  const listedSteps =
    practiceStep && countWrongAnswers(items) > 0
      ? [...advice, practiceStep]
      : advice;

  return (
    <HeroScreen
      bar={<TopBar isInverse leading="close" title="Results" />}
      hero={<ScoreHero {...score} band={band} />}
      isOverlapping
      footer={<ResultsFooter session={session} fallbackAction={practiceStep} />}
    >
      <StatsCard
        stats={[
          {
            label: 'Accuracy',
            value: formatPercent(score.correctCount, score.questionCount),
          },
          {
            label: 'Time taken',
            value: formatMinutesAndSeconds(session.durationSec),
          },
          {
            label: 'To revise',
            value: String(countToRevise(items, reportedIds)),
          },
        ]}
      />
      <ResultsNotices session={session} skippedCount={skippedCount} />
      {listedSteps.length > 0 && (
        <ListCard title="What to do next">
          {listedSteps.map(({ icon, label, detail, onPress }) => (
            <ListRow
              key={label}
              leading={<IconTile icon={icon} />}
              title={label}
              subtitle={detail}
              onPress={onPress}
            />
          ))}
        </ListCard>
      )}
      <Card>
        <AppText role="heading" variant="label">
          By chapter
        </AppText>
        {chapterScores.map(({ chapterId, correct, attempted }) => (
          <AccuracyBar
            key={chapterId}
            title={getChapterTopic(chapterId)}
            value={`${correct} of ${attempted}`}
            correct={correct}
            attempted={attempted}
          />
        ))}
      </Card>
      <ReviewList sessionId={session.id} items={items} />
      <Celebration />
    </HeroScreen>
  );
}
