import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { getTextStyle, type ColorName, type TextVariant } from '../../theme';
import { containsDevanagari } from '../../utils/text';

/** Layouts are designed for up to this multiple of the default font size. */
export const MAX_FONT_SCALE = 1.5;

const SHRINKING_STYLE: TextStyle = { flexShrink: 1 };
const CENTERED_STYLE: TextStyle = { textAlign: 'center' };
const UPPERCASE_STYLE: TextStyle = {
  letterSpacing: 0.8,
  textTransform: 'uppercase',
};

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Detected from direct string children when omitted. */
  isDevanagari?: boolean;
};

function hasDevanagariString(node: ReactNode): boolean {
  return Array.isArray(node)
    ? node.some(hasDevanagariString)
    : typeof node === 'string' && containsDevanagari(node);
}

/** The most frequent component, so it uses style objects: a styled one would build its CSS at every render. */
export function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  children,
  isDevanagari: isDevanagariOverride,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isDevanagari = isDevanagariOverride ?? hasDevanagariString(children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        SHRINKING_STYLE,
        getTextStyle(variant, { isBold, isDevanagari }),
        { color: colors[color] },
        isCentered && CENTERED_STYLE,
        variant === 'overline' && !isDevanagari && UPPERCASE_STYLE,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

/** Secondary small text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
