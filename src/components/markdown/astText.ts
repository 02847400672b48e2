import type { ASTNode } from 'react-native-markdown-display';

export function getNodeText(node: ASTNode): string {
  return node.children.length === 0
    ? (node.content ?? '')
    : node.children.map(getNodeText).join('');
}

/** Uses no-break spaces inside "3 2/5", "1/4 kg" and "5 × 30", which a line break would make hard to read. */
export function joinExpressions(text: string): string {
  return text
    .replace(/(\d) (?=\d+\/\d)/g, '$1\u00A0')
    .replace(/(\d\/\d+) (?=([ckm]?m|k?g|m?L|h)\b)/g, '$1\u00A0')
    .replace(/ ([×÷]) /g, '\u00A0$1\u00A0');
}
