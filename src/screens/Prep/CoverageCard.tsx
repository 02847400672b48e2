import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import type { Chapter } from '../../catalog/chapters';
import {
  AppText,
  Button,
  Caption,
  Card,
  Column,
  ProgressRing,
  Row,
} from '../../components';
import type { Progress } from '../../api';
import { countChaptersByStatus } from '../../domain/progress';

export function CoverageCard({
  chapters,
  progress,
}: {
  chapters: Chapter[];
  progress: Progress;
}) {
  const navigation = useNavigation();
  const readyCount = countChaptersByStatus(chapters, progress, 'ready');
  return (
    <Card>
      <Row $gap={12} $wrap>
        <ProgressRing
          fraction={readyCount / chapters.length}
          size={56}
          thickness={7}
          color="successFill"
        >
          <AppText variant="label" aria-hidden>
            {readyCount}
          </AppText>
        </ProgressRing>
        <Summary>
          <AppText variant="label">
            {readyCount} of {chapters.length} ready
          </AppText>
          <Caption>
            {countChaptersByStatus(chapters, progress, 'in_progress')} in
            progress
          </Caption>
        </Summary>
        <ButtonSlot>
          <Button
            variant="tonal"
            isCompact
            label="Build a test"
            onPress={() => navigation.navigate('TestBuilder')}
          />
        </ButtonSlot>
      </Row>
    </Card>
  );
}

const Summary = styled(Column)`
  flex-grow: 100;
`;

/** Grows only when a narrow screen wraps it onto a line of its own. */
const ButtonSlot = styled(Column)`
  flex-grow: 1;
`;
