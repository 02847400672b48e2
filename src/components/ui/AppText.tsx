import { Children } from 'react';
import { type TextProps } from 'react-native';
import styled from 'styled-components/native';

import { getTextStyle, type ColorName, type TextVariant } from '../../theme';
import { containsDevanagari } from '../../utils/text';

/** Layouts are designed for up to this multiple of the default font size. */
export const MAX_FONT_SCALE = 1.5;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Detected from direct string children when omitted. */
  isDevanagari?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  children,
  isDevanagari = Children.toArray(children).some(
    child => typeof child === 'string' && containsDevanagari(child),
  ),
  ...textProps
}: AppTextProps) {
  return (
    <StyledText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      $font={getTextStyle(variant, { isBold, isDevanagari })}
      $color={color}
      $isCentered={isCentered}
      $isUppercase={variant === 'overline' && !isDevanagari}
    >
      {children}
    </StyledText>
  );
}

/** Secondary small text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const StyledText = styled.Text<{
  $font: ReturnType<typeof getTextStyle>;
  $color: ColorName;
  $isCentered?: boolean;
  $isUppercase: boolean;
}>`
  flex-shrink: 1;
  font-family: ${({ $font }) => $font.fontFamily};
  font-size: ${({ $font }) => $font.fontSize}px;
  line-height: ${({ $font }) => $font.lineHeight}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  ${({ $isCentered }) => ($isCentered ? 'text-align: center;' : '')}
  ${({ $isUppercase }) => ($isUppercase ? 'letter-spacing: 0.8px; text-transform: uppercase;' : '')}
`;
