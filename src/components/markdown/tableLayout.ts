import { PixelRatio } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { getTextStyle, type TextVariant } from '../../theme';
import { joinExpressions } from '../../utils/text';
import { getNodeText } from './astText';

export const CELL_PADDING = 8;

/** The average width of a bold character, as a fraction of the font size. One spare character covers a wide capital. */
const CHARACTER_WIDTH_RATIO = 0.54;

function listRows(table: ASTNode): ASTNode[] {
  return table.children.flatMap(section => section.children);
}

function listHeaderCells(table: ASTNode): ASTNode[] {
  return listRows(table)[0]?.children ?? [];
}

export function getCellVariant(table: ASTNode): TextVariant {
  return listHeaderCells(table).length > 2 ? 'caption' : 'body';
}

/** A column starts at the width of its longest word, and takes more of the free space if its cells are long. */
export function getColumnLayout(table: ASTNode, columnIndex: number) {
  const texts = listRows(table).flatMap(row =>
    row.children
      .slice(columnIndex, columnIndex + 1)
      .map(cell => joinExpressions(getNodeText(cell))),
  );
  const maxWordLength = Math.max(
    ...texts.flatMap(text => text.split(' ')).map(word => word.length),
  );
  const maxTextLength = Math.max(...texts.map(text => text.length));
  const fontSize =
    getTextStyle(getCellVariant(table)).fontSize * PixelRatio.getFontScale();
  return {
    flexBasis:
      Math.ceil((maxWordLength + 1) * fontSize * CHARACTER_WIDTH_RATIO) +
      2 * CELL_PADDING,
    flexGrow: 1 + Math.sqrt(maxTextLength - maxWordLength),
  };
}

/** The width below which some word would have to break. */
export function getMinTableWidth(table: ASTNode): number {
  return listHeaderCells(table).reduce(
    (total, _cell, index) => total + getColumnLayout(table, index).flexBasis,
    0,
  );
}
