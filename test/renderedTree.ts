import { StyleSheet } from 'react-native';

const LENGTH_PROPERTY_PATTERN =
  /^(margin|padding|inset)|(width|height|radius|gap)$|^(top|right|bottom|left|fontSize|letterSpacing|flex|flexGrow|flexShrink|flexBasis)$/i;
const NATIVE_LENGTH_PATTERN = /^(-?[\d.]+%|auto)$/;
const BROWSER_PROPERTY_PATTERN =
  /^(transition|animation|grid|float|whiteSpace|word|textOverflow|overflow[XYW]|visibility|order|background$|border(Top|Right|Bottom|Left)?$)/;
const BROWSER_VALUE_PATTERN =
  /^(fixed|sticky|block|grid|inline.*|inherit|initial|currentColor)$|(calc|var)\(/;

/** Every host element and text node of a `toJSON()` tree, in document order. */
function listNodes(tree) {
  return [tree ?? []]
    .flat()
    .flatMap(node => [node, ...listNodes(node.children)]);
}

function joinText(node) {
  return listNodes(node)
    .filter(child => typeof child === 'string')
    .join('');
}

/** The text of each outermost Text element of a `toJSON()` tree, without decorative icons. */
export function listTexts(tree): string[] {
  return [tree ?? []].flat().flatMap(node => {
    if (node.props['aria-hidden']) {
      return [];
    }
    return node.type === 'Text' ? [joinText(node)] : listTexts(node.children);
  });
}

function isBrowserOnly(property: string, value: unknown) {
  if (BROWSER_PROPERTY_PATTERN.test(property) || Number.isNaN(value)) {
    return true;
  }
  return (
    typeof value === 'string' &&
    (LENGTH_PROPERTY_PATTERN.test(property)
      ? !NATIVE_LENGTH_PATTERN.test(value)
      : BROWSER_VALUE_PATTERN.test(value))
  );
}

/** The declarations of a `toJSON()` tree that a browser accepts and a phone does not. */
export function listBrowserOnlyStyles(tree): string[] {
  return listNodes(tree)
    .flatMap(node => [node.props?.style, node.props?.contentContainerStyle])
    .flatMap(style => Object.entries(StyleSheet.flatten(style) ?? {}))
    .filter(([property, value]) => isBrowserOnly(property, value))
    .map(([property, value]) => `${property}: ${value}`);
}

/** The strings of a `toJSON()` tree that are outside any Text element, which is an error on a phone. */
export function listStringsOutsideText(tree): string[] {
  return [tree ?? []].flat().flatMap(node => {
    if (typeof node === 'string') {
      return node;
    }
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children);
  });
}
