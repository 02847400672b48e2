import styled from 'styled-components/native';

import { AppText, Caption, Column, Row } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { radii } from '../../theme';
import { EXAM_PASSED_MESSAGE, getCountdown } from '../../domain/countdown';
import type { LocalDate } from '../../utils/dates';

function MessageTile({ title, detail }: { title: string; detail: string }) {
  return (
    <Row>
      <WideTile $grow $align="center">
        <AppText
          variant={title === EXAM_PASSED_MESSAGE ? 'heading' : 'title'}
          isCentered
          color="textInverse"
        >
          {title}
        </AppText>
        <Caption isCentered color="textInverseSecondary">
          {detail}
        </Caption>
      </WideTile>
    </Row>
  );
}

export function CountdownTiles({ examDate }: { examDate: LocalDate }) {
  const countdown = getCountdown(
    examDate,
    useAppSelector(state => state.device.now),
  );
  if (countdown.phase === 'passed') {
    return (
      <MessageTile
        title={EXAM_PASSED_MESSAGE}
        detail="The exam date has gone by. Your progress and revision stay."
      />
    );
  }
  if (countdown.phase === 'today') {
    return (
      <MessageTile
        title="Exam day"
        detail="Read each question twice. All the best!"
      />
    );
  }
  const { days, hours, minutes } = countdown;
  if (days === 1) {
    return (
      <MessageTile
        title="Tomorrow"
        detail={`${hours} h ${minutes} min left today. Revise lightly and sleep well.`}
      />
    );
  }
  const units = [
    { value: days, label: 'days' },
    { value: hours, label: hours === 1 ? 'hour' : 'hours' },
    { value: minutes, label: minutes === 1 ? 'minute' : 'minutes' },
  ];
  return (
    <Row
      accessible
      role="timer"
      aria-label={units
        .map(({ value, label }) => `${value} ${label}`)
        .join(', ')}
      $gap={8}
    >
      {units.map(({ value, label }, index) => (
        <Tile key={index} $grow $align="center">
          <AppText
            variant="display"
            color="textInverse"
            maxFontSizeMultiplier={1.1}
          >
            {value}
          </AppText>
          <Caption color="textInverseSecondary">{label}</Caption>
        </Tile>
      ))}
    </Row>
  );
}

const Tile = styled(Column)`
  padding: 8px 4px 10px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme }) => theme.colors.overlayDark};
`;

const WideTile = styled(Tile)`
  padding: 8px 16px 10px;
`;
