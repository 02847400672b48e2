import type { ASTNode } from 'react-native-markdown-display';

export function getNodeText(node: ASTNode): string {
  return node.children.length === 0
    ? (node.content ?? '')
    : node.children.map(getNodeText).join('');
}
