import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { SCREEN_GUTTER } from '../../theme';

type EdgeToEdgeRowProps = {
  children: ReactNode;
  role?: 'radiogroup';
  'aria-label'?: string;
};

/** A row that scrolls sideways under the screen's gutters. */
export function EdgeToEdgeRow({ children, ...props }: EdgeToEdgeRowProps) {
  return (
    <Scroller
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...props}
    >
      <Content>{children}</Content>
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0px ${-SCREEN_GUTTER}px;
`;

const Content = styled.View`
  flex-direction: row;
  gap: 8px;
  padding: 0px ${SCREEN_GUTTER}px;
`;
