import { useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { durations, type ColorName } from '../../theme';

const BURST_MS = 1100;
const FALL_DISTANCE = 50;
const COLORS = ['accent', 'rose', 'mint', 'avatarSky', 'paper'] as const;

/** Spreads consecutive pieces evenly round the centre. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = COLORS.flatMap(color => Array<ColorName>(6).fill(color)).map(
  (color, index) => {
    const distance = 70 + 22 * (index % 6);
    return {
      color,
      x: distance * Math.cos(index * GOLDEN_ANGLE),
      y: 0.6 * distance * Math.sin(index * GOLDEN_ANGLE),
      degrees: 180 + 47 * index,
    };
  },
);

type PieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function Piece({ color, x, y, degrees, progress }: PieceProps) {
  const motion = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * fraction },
        { translateY: y * fraction + FALL_DISTANCE * fraction ** 4 },
        { rotate: `${degrees * fraction}deg` },
      ],
    };
  });
  return <Paper style={motion} $color={color} />;
}

/** One burst from the centre of its parent, on mount. Renders nothing with reduced motion. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        durations.medium,
        withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [progress]);

  return useReducedMotion() ? null : (
    <Origin aria-hidden testID="confetti">
      {PIECES.map(piece => (
        <Piece key={piece.degrees} {...piece} progress={progress} />
      ))}
    </Origin>
  );
}

const Origin = styled.View`
  position: absolute;
  top: 50%;
  left: 50%;
  pointer-events: none;
`;

const Paper = styled(Animated.View)<{ $color: ColorName }>`
  position: absolute;
  width: 7px;
  height: 12px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
