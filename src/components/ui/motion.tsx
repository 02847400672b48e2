import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { durations, type ColorName } from '../../theme';
import { Icon } from './Icon';

const PARTICLE_COLORS: ColorName[] = ['accent', 'mint', 'rose', 'violet'];
const PARTICLE_COUNT = 10;
const OVERSHOOT_EASING = Easing.bezier(0.34, 1.8, 0.64, 1);
const DECELERATE_EASING = Easing.bezier(0.2, 0.8, 0.4, 1);

/** Runs from 0 to 1 after mounting. With reduced motion it starts at 1. */
function useMountProgress(
  durationMs: number,
  delayMs = 0,
  easing = DECELERATE_EASING,
): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: durationMs, easing })),
    );
  }, [progress, durationMs, delayMs, easing]);
  return progress;
}

type PopInProps = { delayMs?: number; children: ReactNode };

/** Scales `children` up from 0 with an overshoot. A new `key` repeats it. */
export function PopIn({ delayMs, children }: PopInProps) {
  const scale = useMountProgress(durations.long, delayMs, OVERSHOOT_EASING);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

type ParticleProps = {
  index: number;
  radius: number;
  progress: SharedValue<number>;
};

function Particle({ index, radius, progress }: ParticleProps) {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const isStar = index % 2 === 0;
  const distance = isStar ? radius : 0.75 * radius;
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * progress.get(), 5 * (1 - progress.get())),
    transform: [
      { translateX: distance * progress.get() * Math.sin(angle) },
      { translateY: distance * progress.get() * Math.cos(angle) },
    ],
  }));
  return (
    <ParticleAnchor style={style}>
      <Icon
        name={isStar ? 'star-four-points' : 'circle'}
        size={Math.sqrt(radius) * (isStar ? 2.2 : 1)}
        color={PARTICLE_COLORS[index % PARTICLE_COLORS.length]}
      />
    </ParticleAnchor>
  );
}

type BurstProps = { radius: number; delayMs?: number };

/** Particles that move `radius` points out from the parent's centre and fade. Draws nothing with reduced motion. */
export function Burst({ radius, delayMs }: BurstProps) {
  const progress = useMountProgress(durations.reward, delayMs);
  return useReducedMotion() ? null : (
    <BurstLayer aria-hidden testID="burst">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle
          key={index}
          index={index}
          radius={radius}
          progress={progress}
        />
      ))}
    </BurstLayer>
  );
}

const BurstLayer = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  align-items: center;
  justify-content: center;
  pointer-events: none;
`;

const ParticleAnchor = styled(Animated.View)`
  position: absolute;
`;
