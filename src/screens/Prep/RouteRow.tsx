import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { listChapters } from '../../catalog/chapters';
import { subjectDetails } from '../../catalog/subjects';
import {
  AppText,
  Caption,
  CHAPTER_MARK_SIZE,
  ChapterRow,
  Column,
  Icon,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  SubjectTile,
} from '../../components';
import { CARD_GAP, radii, type ColorName } from '../../theme';
import { formatCount } from '../../utils/text';
import type { Milestone, RouteEntry } from './route';

const CARD_PADDING = 16;
const TRACK_WIDTH = 4;

function MilestoneRow({ title, readyCount, targetCount, isLast }: Milestone) {
  const isReached = readyCount >= targetCount;
  return (
    <MilestoneContent $gap={12}>
      <Flag $fill={isReached ? 'accent' : 'warningTint'}>
        <Icon
          name={isLast ? 'trophy' : 'flag-variant'}
          color={isReached ? 'medalEmblem' : 'warningText'}
        />
      </Flag>
      <Column $grow>
        <AppText variant="overline" color="warningText">
          {isReached
            ? 'Milestone reached'
            : `Milestone · ${targetCount - readyCount} to go`}
        </AppText>
        <AppText isBold>{title}</AppText>
      </Column>
    </MilestoneContent>
  );
}

type RouteRowProps = { entry: RouteEntry; isNext: boolean };

/** Each row draws its own slice of the subject's card and track, so that the list can be virtualised. */
export function RouteRow({ entry, isNext }: RouteRowProps) {
  const navigation = useNavigation();
  switch (entry.kind) {
    case 'heading':
      return (
        <Heading $gap={4}>
          <SectionHeader title={entry.title} />
          {entry.note !== undefined && <Note>{entry.note}</Note>}
        </Heading>
      );
    case 'chapter': {
      const { chapter, chapterProgress, stepNumber } = entry;
      const isFirst = stepNumber === 1;
      return (
        <Slice $isFirst={isFirst} $isLast={false}>
          {isNext && <Highlight />}
          <Track
            $isFirst={isFirst}
            $isLast={false}
            $color={
              chapterProgress?.status === 'ready'
                ? 'successFill'
                : 'primaryTint'
            }
          />
          <ChapterRow
            chapter={chapter}
            chapterProgress={chapterProgress}
            stepNumber={stepNumber}
            isNext={isNext}
          />
        </Slice>
      );
    }
    case 'milestone': {
      const { title, readyCount, targetCount, isLast } = entry;
      return (
        <Slice $isFirst={false} $isLast={isLast}>
          <Track
            $isFirst={false}
            $isLast={isLast}
            $color={readyCount >= targetCount ? 'successFill' : 'primaryTint'}
          />
          <MilestoneRow {...{ title, readyCount, targetCount, isLast }} />
        </Slice>
      );
    }
    case 'lowerClass': {
      const { subject, classLevel } = entry;
      return (
        <LowerClassLink>
          <ListCard>
            <ListRow
              leading={<SubjectTile subject={subject} />}
              title={`Class ${classLevel} ${subjectDetails[subject].name}`}
              subtitle={formatCount(
                listChapters(classLevel, subject).length,
                'chapter',
              )}
              onPress={() =>
                navigation.navigate('Subject', { subject, classLevel })
              }
            />
          </ListCard>
        </LowerClassLink>
      );
    }
  }
}

type Ends = { $isFirst: boolean; $isLast: boolean };

const Heading = styled(Column)`
  padding: ${CARD_GAP}px 0px;
`;

const Note = styled(Caption)`
  margin: 0px 4px;
`;

const LowerClassLink = styled.View`
  margin-bottom: 8px;
`;

const Slice = styled.View<Ends>`
  padding: ${({ $isFirst }) => ($isFirst ? 4 : 0)}px ${CARD_PADDING}px
    ${({ $isLast }) => ($isLast ? 4 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? radii.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? radii.card : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Highlight = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  bottom: 4px;
  left: 6px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme }) => theme.colors.primarySurface};
`;

const Track = styled.View<Ends & { $color: ColorName }>`
  position: absolute;
  top: ${({ $isFirst }) => ($isFirst ? '50%' : '0px')};
  bottom: ${({ $isLast }) => ($isLast ? '50%' : '0px')};
  left: ${CARD_PADDING + (CHAPTER_MARK_SIZE - TRACK_WIDTH) / 2}px;
  width: ${TRACK_WIDTH}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const MilestoneContent = styled(Row)`
  padding: 12px 0px;
`;

const Flag = styled.View<{ $fill: ColorName }>`
  width: ${CHAPTER_MARK_SIZE}px;
  height: ${CHAPTER_MARK_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
