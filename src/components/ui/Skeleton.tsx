import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import { usePulseStyle } from '../../hooks/usePulseStyle';
import { CARD_GAP, radii } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './layout';

type SkeletonProps = { width?: DimensionValue; height?: number };

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  const pulse = usePulseStyle(0.55);
  return <Bar style={[{ width, height }, pulse]} />;
}

/** A placeholder for a summary card followed by a card of rows. */
export function ListSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" $gap={CARD_GAP}>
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
    </Column>
  );
}

const Bar = styled(Animated.View)`
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
