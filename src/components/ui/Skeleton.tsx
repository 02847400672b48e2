import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePulseStyle } from '../../hooks/usePulseStyle';
import { CARD_GAP, colors, radii } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './layout';

type SkeletonProps = { width?: DimensionValue; height?: number };

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  const pulse = usePulseStyle(0.55);
  const shape = {
    width,
    height,
    borderRadius: Math.min(height / 2, radii.tile),
    backgroundColor: colors.skeleton,
  };
  return <Animated.View style={[shape, pulse]} />;
}

/** Stands in for a summary card followed by a card of rows. */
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
