import type { XmlAST } from 'react-native-svg';

import { getTextStyle } from '../../theme';
import { containsDevanagari } from '../../utils/text';

export function getViewBoxSize(svg: string) {
  const [, , width = 1, height = 1] =
    /viewBox="([^"]*)"/
      .exec(svg)?.[1]
      ?.split(/[\s,]+/)
      .map(Number) ?? [];
  return { width, height };
}

/**
 * Gives each `<text>` the bundled font of its script and inherited `font-weight`. A font file holds one
 * weight, so the weight is reset: otherwise Android and browsers would embolden the file again.
 */
export function applyFonts(node: XmlAST, inheritedWeight = '800'): XmlAST {
  const weight = String(node.props.fontWeight ?? inheritedWeight);
  if (node.tag === 'text') {
    const { fontFamily } = getTextStyle('body', {
      isBold: weight === '800',
      isDevanagari: containsDevanagari(node.children.join('')),
    });
    return {
      ...node,
      props: { ...node.props, fontFamily, fontWeight: 'normal' },
    };
  }
  return {
    ...node,
    children: node.children.map(child =>
      typeof child === 'string' ? child : applyFonts(child, weight),
    ),
  };
}
