import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';

import { radii, type ColorName, type Spacing } from '../../theme';

type FlexProps = {
  $gap?: Spacing;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent, and shrinks so that text wraps. */
  $grow?: boolean;
};

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $grow }) => ($grow ? 'flex: 1;' : '')}
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** A filled circle that centres its content. */
export const Circle = styled.View<{ $size: number; $fill: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
