import styled from 'styled-components/native';

import type { ColorName } from '../../theme';
import { Icon } from './Icon';

type SparkleProps = {
  color: ColorName;
  size: number;
  left: number;
  top: number;
};

/** A decorative star, positioned in points from its parent's top left corner. */
export function Sparkle({ color, size, left, top }: SparkleProps) {
  return (
    <Anchor $left={left} $top={top}>
      <Icon name="star-four-points" size={size} color={color} />
    </Anchor>
  );
}

const Anchor = styled.View<{ $left: number; $top: number }>`
  position: absolute;
  left: ${({ $left }) => $left}px;
  top: ${({ $top }) => $top}px;
`;
