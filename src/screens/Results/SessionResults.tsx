import { StackActions, useNavigation } from '@react-navigation/native';

import { findChapter, getChapterTopic } from '../../catalog/chapters';
import {
  AccuracyBar,
  AppText,
  Banner,
  Button,
  Card,
  Celebration,
  Footer,
  HeroScreen,
  StatsCard,
  SyncBanner,
  TopBar,
} from '../../components';
import type { Session } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReportedIds } from '../../store/selectors';
import { startPractice } from '../../store/sessions/startThunks';
import { formatMinutesAndSeconds } from '../../utils/durations';
import {
  countToRevise,
  countUndelivered,
  listReviewItems,
  summariseResults,
} from '../../domain/results';
import { formatCount, formatPercent } from '../../utils/text';
import { ReviewList } from './ReviewList';
import { ScoreHero } from './ScoreHero';

export function SessionResults({ session }: { session: Session }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const items = listReviewItems(session);
  const { chapterScores, ...score } = summariseResults(items);
  const weakestChapter = chapterScores
    .filter(({ chapterId }) => findChapter(chapterId))
    .at(-1);
  const undeliveredCount = countUndelivered(session);
  const reportedIds = useAppSelector(state =>
    selectReportedIds(state, session.childId),
  );
  const hasRunOutOfTime =
    session.timeLimitSec !== null &&
    session.durationSec >= session.timeLimitSec;

  function practiseChapter(chapterId: string) {
    const sessionId = dispatch(startPractice(session.childId, chapterId));
    navigation.dispatch(StackActions.replace('Player', { sessionId }));
  }

  const footer = weakestChapter && (
    <Footer>
      <Button
        isFlexible
        label={
          chapterScores.length > 1
            ? 'Practise my weakest chapter'
            : 'Practise again'
        }
        onPress={() => practiseChapter(weakestChapter.chapterId)}
      />
    </Footer>
  );

  return (
    <HeroScreen
      bar={<TopBar isInverse leading="close" title="Results" />}
      hero={<ScoreHero {...score} isComplete={undeliveredCount === 0} />}
      isOverlapping
      footer={footer}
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
      {hasRunOutOfTime && (
        <Banner
          icon="timer-alert-outline"
          message="Time ran out, so the test was submitted. Unanswered questions count as wrong."
        />
      )}
      {score.skippedCount > 0 && (
        <Banner
          icon="debug-step-over"
          message={`You skipped ${formatCount(score.skippedCount, 'question')}. The solutions are under Review.`}
        />
      )}
      {undeliveredCount > 0 && (
        <Banner
          icon="cloud-alert-outline"
          message={`${undeliveredCount} of the ${session.count} questions never arrived, so the score leaves them out.`}
        />
      )}
      <SyncBanner />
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
