import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import type { ColorName } from '../../theme';

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  color: ColorName;
  trackColor?: ColorName;
  children?: ReactNode;
};

/** Decorative: the text inside or beside it states the value. */
export function ProgressRing({
  fraction,
  size,
  thickness,
  color,
  trackColor = 'border',
  children,
}: ProgressRingProps) {
  const theme = useTheme();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: thickness,
    fill: 'none',
  };
  return (
    <Container $size={size}>
      <Ring aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={theme.colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </Ring>
      {children}
    </Container>
  );
}

/** The large amber ring of an indigo header. */
export function HeroRing(
  props: Pick<ProgressRingProps, 'fraction' | 'children'>,
) {
  return (
    <ProgressRing
      size={120}
      thickness={12}
      color="accent"
      trackColor="overlayLight"
      {...props}
    />
  );
}

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

const Ring = styled.View`
  position: absolute;
  transform: rotate(-90deg);
`;
