import styled from 'styled-components/native';

import {
  AppText,
  Caption,
  Card,
  Column,
  Row,
  SectionHeader,
} from '../../components';
import { radii } from '../../theme';
import { formatDate } from '../../utils/dates';
import type { RevisionSchedule } from '../../domain/revision';
import { formatCount } from '../../utils/text';

export function UpcomingCard({
  days,
}: {
  days: RevisionSchedule['upcomingDays'];
}) {
  return (
    <>
      <SectionHeader title="Coming up" />
      <Card>
        <Row $gap={4}>
          {days.map(({ date, count }) => (
            <Column
              key={date}
              accessible
              role="group"
              aria-label={`${formatDate(date, 'long')}: ${formatCount(count, 'question')}`}
              $grow
              $gap={4}
            >
              <Caption isCentered maxFontSizeMultiplier={1.1}>
                {formatDate(date, 'weekday')}
              </Caption>
              <CountTile $isEmpty={count === 0}>
                <AppText
                  isBold
                  color={count === 0 ? 'textSecondary' : 'primaryText'}
                  maxFontSizeMultiplier={1.2}
                >
                  {count === 0 ? '–' : count}
                </AppText>
              </CountTile>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

const CountTile = styled.View<{ $isEmpty: boolean }>`
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $isEmpty }) => theme.colors[$isEmpty ? 'surfaceMuted' : 'primaryTint']};
`;
