import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import { usePulseStyle } from '../../hooks/usePulseStyle';
import { CARD_GAP, radii } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './layout';

type SkeletonProps = { width?: DimensionValue; height?: number };

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  return <Bar style={{ width, height }} />;
}

/** Pulses the skeletons inside it, with one animation for all. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  return (
    <Animated.View needsOffscreenAlphaCompositing style={usePulseStyle(0.55)}>
      <Column $gap={CARD_GAP}>{children}</Column>
    </Animated.View>
  );
}

/** A placeholder for a summary card followed by a card of rows. */
export function ListSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <SkeletonGroup>
        <Card>
          <Skeleton width="45%" height={20} />
          <Skeleton height={44} />
        </Card>
        <Card gap={20}>
          {(['80%', '60%', '70%', '50%'] as const).map(width => (
            <Row key={width} $gap={12}>
              <Skeleton width={44} height={44} />
              <Column $grow $gap={8}>
                <Skeleton width={width} />
                <Skeleton width="35%" height={12} />
              </Column>
            </Row>
          ))}
        </Card>
      </SkeletonGroup>
    </Column>
  );
}

const Bar = styled.View`
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
