import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  formatChapterNumber,
  getChapter,
  getChapterSubtitle,
} from '../../catalog/chapters';
import { statusDetails } from '../../catalog/labels';
import { subjectDetails } from '../../catalog/subjects';
import {
  AppText,
  Banner,
  Button,
  Caption,
  Column,
  Footer,
  FractionScope,
  HeroScreen,
  HeroText,
  Pill,
  ScrolledTitle,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';
import { useProgress } from '../../hooks/useProgress';
import { useVisitTime } from '../../hooks/useVisitTime';
import type { ScreenProps } from '../../navigation/routes';
import type { ChapterProgress } from '../../api';
import { useAppDispatch } from '../../store/hooks';
import { markNotesRead } from '../../store/sync/syncThunks';
import { describeReadyGoal, findChapterProgress } from '../../domain/progress';
import { formatCount, formatPercent } from '../../utils/text';
import { NotesContent } from './NotesContent';
import { PracticeFooter } from './PracticeFooter';
import { TopicAccuracyCard } from './TopicAccuracyCard';
import { useChapterNotes } from './useChapterNotes';

const WORDS_PER_MINUTE = 130;

function describeReading(
  markdown: string,
  chapterProgress: ChapterProgress | undefined,
): string {
  const readingTime = `${Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE)} min read`;
  return chapterProgress && chapterProgress.attempted > 0
    ? `${readingTime} · ${formatPercent(chapterProgress.correct, chapterProgress.attempted)} right over ${formatCount(chapterProgress.attempted, 'answer')}`
    : readingTime;
}

function describeGoal(chapterProgress: ChapterProgress): string {
  const { recentCorrect, recentAttempted } = chapterProgress;
  return `${recentCorrect} of your last ${recentAttempted} were right. ${describeReadyGoal(chapterProgress)}.`;
}

export function ChapterScreen({ route }: ScreenProps<'Chapter'>) {
  const chapter = getChapter(route.params.chapterId);
  const dispatch = useAppDispatch();
  const child = useActiveChild();
  const navigation = useNavigation();
  const notes = useChapterNotes(chapter);
  const chapterProgress = findChapterProgress(useProgress(), chapter.id);

  useVisitTime('notes');
  // The write changes the progress, which would render the screen again before its first frame.
  const isAfterFirstRender = useIsAfterFirstRender();
  useEffect(() => {
    if (isAfterFirstRender) {
      dispatch(markNotesRead(child.id, chapter.id));
    }
  }, [isAfterFirstRender, dispatch, child.id, chapter.id]);

  const source = `${chapter.ncertNo === null ? '' : 'NCERT '}${formatChapterNumber(chapter)}`;
  const status = statusDetails[chapterProgress?.status ?? 'not_started'];
  const subtitle = getChapterSubtitle(chapter);
  const hero = (
    <Column $gap={2}>
      <AppText variant="overline" color="textInverseSecondary">
        {`${subjectDetails[chapter.subject].shortName} · Class ${chapter.classLevel} · ${source}`}
      </AppText>
      <HeroText title={chapter.title} />
      {subtitle !== null && (
        <AppText variant="label" color="textInverse">
          {subtitle}
        </AppText>
      )}
      <Caption color="textInverseSecondary">
        {describeReading(notes.markdownBlocks.join(' '), chapterProgress)}
      </Caption>
    </Column>
  );

  return (
    <HeroScreen
      bar={
        <TopBar
          isInverse
          center={
            <ScrolledTitle title={chapter.title} badge={<Pill {...status} />} />
          }
        />
      }
      hero={hero}
      footer={
        route.params.isFromQuestion ? (
          <Footer>
            <Button
              isFlexible
              label="Back to the question"
              onPress={navigation.goBack}
            />
          </Footer>
        ) : (
          <PracticeFooter
            chapterId={chapter.id}
            chapterProgress={chapterProgress}
          />
        )
      }
    >
      {chapterProgress?.status === 'in_progress' && (
        <Banner icon="flag-outline" message={describeGoal(chapterProgress)} />
      )}
      {chapterProgress && !route.params.isFromQuestion && (
        <TopicAccuracyCard chapterProgress={chapterProgress} />
      )}
      <FractionScope chapterId={chapter.id}>
        <NotesContent {...notes} />
      </FractionScope>
    </HeroScreen>
  );
}
