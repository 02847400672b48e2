import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';

import { colors, type Spacing } from '../theme';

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
  background-color: ${colors.border};
`;
