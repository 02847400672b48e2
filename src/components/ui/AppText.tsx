import { Children } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, getTextStyle, type TextVariant } from '../../theme';
import { containsDevanagari } from '../../utils/text';

/** Layouts are designed for up to this multiple of the default font size. */
export const MAX_FONT_SCALE = 1.5;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  isBold?: boolean;
  isCentered?: boolean;
  /** Detected from direct string children when omitted. */
  isDevanagari?: boolean;
};

export function AppText({
  variant = 'body',
  color = colors.text,
  isBold,
  isCentered,
  children,
  isDevanagari = Children.toArray(children).some(
    child => typeof child === 'string' && containsDevanagari(child),
  ),
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, { isBold, isDevanagari }),
        { color },
        isCentered && styles.centered,
        variant === 'overline' && !isDevanagari && styles.overline,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

/** Secondary small text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  overline: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
