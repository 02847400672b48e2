import { useEffect, useEffectEvent } from 'react';
import styled from 'styled-components/native';

import { AppText, Icon, Row } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { radii } from '../../theme';
import { formatMinutesAndSeconds } from '../../utils/durations';

const WARNING_SEC = 60;

type TestTimerProps = { deadlineAt: number; onTimeUp: () => void };

/** Holds the only per-second state of the Player, so that a tick renders nothing else. */
export function TestTimer({ deadlineAt, onTimeUp }: TestTimerProps) {
  const remainingSec = useSecondsUntil(deadlineAt);
  const isLastMinute = remainingSec <= WARNING_SEC;
  const isTimeUp = remainingSec === 0;
  const reportTimeUp = useEffectEvent(onTimeUp);

  useAnnouncement(isLastMinute ? 'Less than a minute left' : undefined);
  useEffect(() => {
    if (isTimeUp) {
      reportTimeUp();
    }
  }, [isTimeUp]);

  return (
    <TimerContainer
      accessible
      role="timer"
      aria-label={`Time left ${formatMinutesAndSeconds(remainingSec)}`}
      $gap={4}
      $isWarning={isLastMinute}
    >
      <Icon
        name={isLastMinute ? 'timer-alert-outline' : 'timer-outline'}
        size={18}
        color={isLastMinute ? 'textInverse' : 'accent'}
      />
      <Digits isBold color="textInverse">
        {formatMinutesAndSeconds(remainingSec)}
      </Digits>
    </TimerContainer>
  );
}

const TimerContainer = styled(Row)<{ $isWarning: boolean }>`
  min-height: 40px;
  margin-left: 8px;
  padding: 0px 14px 0px 12px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isWarning }) => theme.colors[$isWarning ? 'dangerSolid' : 'surfaceInverse']};
`;

const Digits = styled(AppText)`
  font-variant: tabular-nums;
`;
