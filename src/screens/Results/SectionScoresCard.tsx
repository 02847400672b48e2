import styled from 'styled-components/native';

import type { Session } from '../../api';
import {
  AppText,
  Caption,
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Touchable,
} from '../../components';
import { listSectionScores } from '../../domain/marks';
import { getAccuracyTone } from '../../domain/progress';
import { MIN_TOUCH_SIZE, tones } from '../../theme';
import { formatNumber } from '../../utils/text';
import { useOpenReview } from './useOpenReview';

function formatSectionTime(timeSec: number): string {
  return timeSec < 60 ? `${timeSec} sec` : `${Math.round(timeSec / 60)} min`;
}

export function SectionScoresCard({ session }: { session: Session }) {
  const openReview = useOpenReview(session.id);
  return (
    <Card gap={4}>
      <AppText role="heading" variant="label">
        Marks by section
      </AppText>
      {listSectionScores(session).map(
        ({ name, marks, totalMarks, timeSec, items }) => (
          <SectionButton
            key={name}
            aria-label={`${name}: ${formatNumber(marks)} out of ${formatNumber(totalMarks)} in ${formatSectionTime(timeSec)}`}
            onPress={() => openReview(items)}
          >
            <Row $gap={8}>
              <Column $grow>
                <AppText isBold>{name}</AppText>
              </Column>
              <Row>
                <AppText isBold>
                  {`${formatNumber(marks)}/${formatNumber(totalMarks)}`}
                </AppText>
                <Icon name="chevron-right" size={18} color="iconMuted" />
              </Row>
            </Row>
            <Row $gap={8}>
              <Column $grow>
                <ProgressBar
                  label={`${name} marks`}
                  fraction={marks / totalMarks}
                  color={tones[getAccuracyTone(marks, totalMarks)].fill}
                  trackColor="primaryTint"
                />
              </Column>
              <SectionTime>{formatSectionTime(timeSec)}</SectionTime>
            </Row>
          </SectionButton>
        ),
      )}
    </Card>
  );
}

const SectionButton = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 4px 0px;
`;

const SectionTime = styled(Caption)`
  min-width: 56px;
  text-align: right;
`;
