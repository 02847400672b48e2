import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import styled from 'styled-components/native';

import { colors, radii } from '../../theme';
import { getNodeText } from './astText';

const MAX_FITTED_COLUMN_COUNT = 4;
const SCROLLING_COLUMN_WIDTH = 88;

/** A cell's padding, expressed in characters. */
const CELL_PADDING_LENGTH = 3;

function listRows(table: ASTNode): ASTNode[] {
  return table.children.flatMap(section => section.children);
}

export function countColumns(table: ASTNode): number {
  return listRows(table)[0]?.children.length ?? 0;
}

/** A column's share of the width: room for its longest word, and more for long cells. */
export function getColumnWeight(table: ASTNode, columnIndex: number): number {
  const texts = listRows(table).flatMap(row =>
    row.children.slice(columnIndex, columnIndex + 1).map(getNodeText),
  );
  const longestWord = Math.max(
    ...texts.flatMap(text => text.split(' ')).map(word => word.length),
  );
  const longestText = Math.max(...texts.map(text => text.length));
  return (
    CELL_PADDING_LENGTH + longestWord + Math.sqrt(longestText - longestWord)
  );
}

export function Table({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}) {
  if (columnCount <= MAX_FITTED_COLUMN_COUNT) {
    return <Frame role="table">{children}</Frame>;
  }
  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller}>
      <Frame
        role="table"
        style={{ width: columnCount * SCROLLING_COLUMN_WIDTH }}
      >
        {children}
      </Frame>
    </ScrollView>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border: 1px solid ${colors.primarySoft};
  border-radius: ${radii.tile}px;
  background-color: ${colors.surface};
`;

export const TableRow = styled.View<{ $isHeader: boolean }>`
  flex-direction: row;
  border-top-width: ${({ $isHeader }) => ($isHeader ? 0 : 1)}px;
  border-top-color: ${colors.border};
  background-color: ${({ $isHeader }) => ($isHeader ? colors.primaryTint : colors.surface)};
`;

export const TableCell = styled.View<{ $weight: number }>`
  flex: ${({ $weight }) => $weight};
  padding: 8px;
`;

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
