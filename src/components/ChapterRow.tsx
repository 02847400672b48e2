import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { formatChapterNumber, type Chapter } from '../catalog/chapters';
import type { ChapterProgress } from '../store/api';
import { colors, radii, tones } from '../theme';
import { getReadyFraction } from '../utils/progress';
import { formatPercent } from '../utils/text';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Pill, statusDetails } from './Pill';
import { ProgressRing } from './ProgressRing';

const MARK_SIZE = 40;

/** Below this width, in font-scaled points, the status moves from a pill into the subtitle. */
const MIN_WIDTH_FOR_PILL = 350;

type ChapterRowProps = { chapter: Chapter; stats: ChapterProgress | undefined };

function describeProgress(stats: ChapterProgress | undefined): string | null {
  if (!stats || stats.attempted === 0) {
    return stats?.notesRead ? 'Notes read' : null;
  }
  const accuracy = `${formatPercent(stats.recentCorrect, stats.recentAttempted)} correct`;
  return stats.status === 'ready'
    ? accuracy
    : `${accuracy} · ${stats.correctAnswersToReady} more right to be Ready`;
}

function CoverageMark({ stats }: Pick<ChapterRowProps, 'stats'>) {
  if (stats?.status === 'ready') {
    return (
      <ReadyMark>
        <Icon name="check-bold" color={colors.textInverse} />
      </ReadyMark>
    );
  }
  const fraction =
    stats?.status === 'in_progress' ? getReadyFraction(stats) : 0;
  return (
    <ProgressRing
      fraction={fraction}
      size={MARK_SIZE}
      thickness={5}
      color={tones.warning.fill}
    />
  );
}

export function ChapterRow({ chapter, stats }: ChapterRowProps) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForPill = width / fontScale >= MIN_WIDTH_FOR_PILL;
  const status = statusDetails[stats?.status ?? 'not_started'];
  const details = [
    chapter.skillFocus ?? formatChapterNumber(chapter),
    hasRoomForPill ? null : status.label,
    describeProgress(stats),
  ];
  return (
    <ListRow
      leading={<CoverageMark stats={stats} />}
      title={chapter.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={hasRoomForPill ? <Pill {...status} /> : undefined}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    />
  );
}

const ReadyMark = styled.View`
  width: ${MARK_SIZE}px;
  height: ${MARK_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${tones.success.text};
`;
