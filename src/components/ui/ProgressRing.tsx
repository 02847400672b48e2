import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled from 'styled-components/native';

import { colors } from '../../theme';

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  color: string;
  trackColor?: string;
  children?: ReactNode;
};

/** Decorative: the text inside or beside it states the value. */
export function ProgressRing({
  fraction,
  size,
  thickness,
  color,
  trackColor = colors.border,
  children,
}: ProgressRingProps) {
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
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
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
      color={colors.accent}
      trackColor={colors.overlayLight}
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

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
