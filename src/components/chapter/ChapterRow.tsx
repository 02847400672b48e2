import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';

import type { ChapterProgress } from '../../api';
import { describeChapter, type Chapter } from '../../catalog/chapters';
import { statusDetails } from '../../catalog/labels';
import { subjectDetails } from '../../catalog/subjects';
import { isOnlyTried } from '../../domain/plan/planState';
import {
  describeReadyGoal,
  getReadyFraction,
  hasEnoughRecentCorrect,
} from '../../domain/progress';
import { subjectTones } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Circle, Column } from '../ui/layout';
import { ProgressRing } from '../ui/ProgressRing';
import { TouchableRow } from '../ui/Touchable';

export const CHAPTER_MARK_SIZE = 40;

type ChapterRowProps = {
  chapter: Chapter;
  chapterProgress: ChapterProgress | undefined;
  /** The chapter's position on a route, shown in its mark. */
  stepNumber?: number;
  /** Marks the chapter that the plan takes next. */
  isNext?: boolean;
};

function describeProgress(chapterProgress: ChapterProgress): string {
  const { status, attempted, recentCorrect, recentAttempted } = chapterProgress;
  if (isOnlyTried(chapterProgress)) {
    return `only ${formatCount(attempted, 'answer')}`;
  }
  return status === 'in_progress' && hasEnoughRecentCorrect(chapterProgress)
    ? describeReadyGoal(chapterProgress)
    : `${recentCorrect} of last ${recentAttempted} right`;
}

function ChapterMark({
  chapter: { subject },
  chapterProgress,
  stepNumber,
  isNext,
}: ChapterRowProps) {
  if (isNext) {
    return (
      <Circle $size={CHAPTER_MARK_SIZE} $fill="primary">
        <Icon name="play" color="textInverse" />
      </Circle>
    );
  }
  if (chapterProgress?.status === 'ready') {
    return (
      <Circle $size={CHAPTER_MARK_SIZE} $fill="successSolid">
        <Icon name="check-bold" color="textInverse" />
      </Circle>
    );
  }
  const tone = subjectTones[subject];
  const emblem =
    stepNumber === undefined ? (
      <Icon name={subjectDetails[subject].icon} size={20} color={tone.text} />
    ) : (
      <AppText aria-hidden isBold color={tone.text} maxFontSizeMultiplier={1.1}>
        {stepNumber}
      </AppText>
    );
  return chapterProgress?.status === 'in_progress' &&
    !isOnlyTried(chapterProgress) ? (
    <Circle $size={CHAPTER_MARK_SIZE} $fill="surface">
      <ProgressRing
        fraction={getReadyFraction(chapterProgress)}
        size={CHAPTER_MARK_SIZE}
        thickness={5}
        color="warningFill"
      >
        {emblem}
      </ProgressRing>
    </Circle>
  ) : (
    <Circle $size={CHAPTER_MARK_SIZE} $fill={tone.tint}>
      {emblem}
    </Circle>
  );
}

/**
 * The status leads the line under the title, which leaves the title the row's whole width.
 * Memoised, because opening one chapter changes the progress from which the whole list renders.
 */
export const ChapterRow = memo(function ChapterRowView(props: ChapterRowProps) {
  const { chapter, chapterProgress, isNext = false } = props;
  const navigation = useNavigation();
  const status = chapterProgress?.status ?? 'not_started';
  const { label, tone } = statusDetails[status];
  const isStarted = chapterProgress !== undefined && status !== 'not_started';
  const isEmphasised = isStarted && !isOnlyTried(chapterProgress);
  return (
    <Container
      $gap={12}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      <ChapterMark {...props} />
      <Column $grow>
        {isNext && (
          <AppText variant="overline" color="primaryText">
            Up next
          </AppText>
        )}
        <AppText variant="label">{chapter.title}</AppText>
        {isStarted && chapter.plainTopic !== null && (
          <Caption numberOfLines={1}>{chapter.plainTopic}</Caption>
        )}
        <Caption numberOfLines={3}>
          <Caption
            isBold={isEmphasised}
            color={isEmphasised ? tone.text : 'textSecondary'}
          >
            {chapterProgress && !isStarted ? `${label}, notes read` : label}
          </Caption>
          {` · ${isStarted ? describeProgress(chapterProgress) : describeChapter(chapter)}`}
        </Caption>
      </Column>
    </Container>
  );
});

const Container = styled(TouchableRow)`
  padding: 12px 0px;
`;
