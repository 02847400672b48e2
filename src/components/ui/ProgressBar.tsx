import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { colors, durations, radii } from '../../theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
  trackColor?: string;
};

export function ProgressBar({
  fraction,
  label,
  color = colors.primary,
  trackColor = colors.border,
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
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillWidth]}
      />
    </Track>
  );
}

const Track = styled.View<{ $color: string }>`
  height: 8px;
  overflow: hidden;
  border-radius: ${radii.round}px;
  background-color: ${({ $color }) => $color};
`;

const styles = StyleSheet.create({
  fill: { height: 8, borderRadius: radii.round },
});
