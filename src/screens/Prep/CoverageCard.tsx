import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { getChapter } from '../../catalog/chapters';
import {
  Button,
  Card,
  ChapterRow,
  Divider,
  ReadinessSummary,
} from '../../components';
import type { Readiness } from '../../domain/plan/readiness';
import { findChapterProgress } from '../../domain/progress';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';

type CoverageCardProps = {
  readiness: Readiness;
  nextChapterId: string | undefined;
};

function describeUnfinished({
  inProgressCount,
  onlyTriedCount,
}: Readiness): string | undefined {
  const openedCount = inProgressCount - onlyTriedCount;
  const parts = [
    openedCount > 0 && `${openedCount} in progress`,
    onlyTriedCount > 0 && `${onlyTriedCount} with only a few answers`,
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}

function NextChapter({ chapterId }: { chapterId: string }) {
  const chapterProgress = findChapterProgress(useProgress(), chapterId);
  return (
    <LastRow>
      <Divider />
      <ChapterRow
        isNext
        chapter={getChapter(chapterId)}
        chapterProgress={chapterProgress}
      />
    </LastRow>
  );
}

export function CoverageCard({ readiness, nextChapterId }: CoverageCardProps) {
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const { readyCount, chapterCount, forecast } = readiness;
  return (
    <Card>
      <ReadinessSummary
        title={`${readyCount} of ${chapterCount} chapters ready`}
        detail={describeUnfinished(readiness)}
        readiness={readiness}
      />
      {forecast?.outlook === 'short' && forecast.neededMinutes !== null && (
        <Button
          variant="tonal"
          isCompact
          label="Change the minutes a day"
          onPress={() => navigation.navigate('ChildForm', { childId })}
        />
      )}
      {nextChapterId !== undefined && <NextChapter chapterId={nextChapterId} />}
    </Card>
  );
}

/** The row's own padding replaces part of the card's. */
const LastRow = styled.View`
  margin-bottom: -12px;
`;
