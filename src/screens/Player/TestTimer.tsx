import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Icon, Row } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { colors, radii, tones } from '../../theme';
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
        color={isLastMinute ? colors.textInverse : colors.accent}
      />
      <AppText isBold color={colors.textInverse} style={styles.digits}>
        {formatMinutesAndSeconds(remainingSec)}
      </AppText>
    </TimerContainer>
  );
}

const TimerContainer = styled(Row)<{ $isWarning: boolean }>`
  min-height: 40px;
  margin-left: 8px;
  padding: 0px 14px 0px 12px;
  border-radius: ${radii.round}px;
  background-color: ${({ $isWarning }) => ($isWarning ? tones.danger.text : colors.surfaceInverse)};
`;

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
