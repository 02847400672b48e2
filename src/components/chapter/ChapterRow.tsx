import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { describeChapter, type Chapter } from '../../catalog/chapters';
import { statusDetails } from '../../catalog/labels';
import type { ChapterProgress } from '../../api';
import { describeReadyGoal, getReadyFraction } from '../../domain/progress';
import { Icon } from '../ui/Icon';
import { Circle } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { ProgressRing } from '../ui/ProgressRing';

const MARK_SIZE = 40;

/** Below this width, in font-scaled points, the status moves from a pill into the subtitle. */
const MIN_WIDTH_FOR_PILL = 350;

type ChapterRowProps = {
  chapter: Chapter;
  chapterProgress: ChapterProgress | undefined;
};

function describeProgress(
  chapterProgress: ChapterProgress | undefined,
): string | null {
  if (!chapterProgress || chapterProgress.attempted === 0) {
    return chapterProgress?.notesRead ? 'Notes read' : null;
  }
  const { recentCorrect, recentAttempted } = chapterProgress;
  const accuracy = `${recentCorrect} of last ${recentAttempted} right`;
  return chapterProgress.status === 'ready'
    ? accuracy
    : `${accuracy}\n${describeReadyGoal(chapterProgress)}`;
}

function CoverageMark({
  chapterProgress,
}: Pick<ChapterRowProps, 'chapterProgress'>) {
  if (chapterProgress?.status === 'ready') {
    return (
      <Circle $size={MARK_SIZE} $fill="successSolid">
        <Icon name="check-bold" color="textInverse" />
      </Circle>
    );
  }
  const fraction =
    chapterProgress?.status === 'in_progress'
      ? getReadyFraction(chapterProgress)
      : 0;
  return (
    <ProgressRing
      fraction={fraction}
      size={MARK_SIZE}
      thickness={5}
      color="warningFill"
    />
  );
}

export function ChapterRow({ chapter, chapterProgress }: ChapterRowProps) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isPillVisible = width / fontScale >= MIN_WIDTH_FOR_PILL;
  const status = statusDetails[chapterProgress?.status ?? 'not_started'];
  const details = [
    describeChapter(chapter),
    isPillVisible ? null : status.label,
    describeProgress(chapterProgress),
  ];
  return (
    <ListRow
      leading={<CoverageMark chapterProgress={chapterProgress} />}
      title={chapter.title}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={isPillVisible ? <Pill {...status} /> : undefined}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    />
  );
}
