import { useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';

import { radii } from '../../theme';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { CELL_PADDING } from './tableLayout';

/** Fills the available width, and scrolls sideways when that is less than `minWidth`. */
export function Table({
  minWidth,
  children,
}: {
  minWidth: number;
  children: ReactNode;
}) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const isScrolling = minWidth > availableWidth;
  const frame = (
    <Frame role="table" style={isScrolling && { width: minWidth }}>
      {children}
    </Frame>
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden view has a width of 0.
    if (nativeEvent.layout.width > 0) {
      setAvailableWidth(nativeEvent.layout.width);
    }
  }

  return (
    <View onLayout={handleLayout}>
      {isScrolling ? (
        <Column $gap={4}>
          <Row aria-hidden $gap={4} $justify="flex-end">
            <Caption>Swipe to see the whole table</Caption>
            <Icon name="arrow-right" size={16} color="textSecondary" />
          </Row>
          <ScrollView horizontal persistentScrollbar tabIndex={0}>
            {frame}
          </ScrollView>
        </Column>
      ) : (
        frame
      )}
    </View>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.primarySoft};
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const TableRow = styled.View<{ $isHeader: boolean }>`
  flex-direction: row;
  border-top-width: ${({ $isHeader }) => ($isHeader ? 0 : 1)}px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $isHeader }) => theme.colors[$isHeader ? 'primaryTint' : 'surface']};
`;

export const TableCell = styled.View`
  flex-shrink: 1;
  padding: ${CELL_PADDING}px;
`;
