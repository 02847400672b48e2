import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { durations, radii, type ColorName } from '../../theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressBar({
  fraction,
  label,
  color = 'primaryFill',
  trackColor = 'border',
}: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(1, fraction));
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.medium }),
  }));
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      $color={trackColor}
    >
      <Fill style={fillWidth} $color={color} />
    </Track>
  );
}

const Track = styled.View<{ $color: ColorName }>`
  height: 8px;
  overflow: hidden;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Fill = styled(Animated.View)<{ $color: ColorName }>`
  height: 8px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
