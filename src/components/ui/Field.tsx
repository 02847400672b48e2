import { useState, type ReactNode } from 'react';
import { type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getTextStyle, radii, type ColorName } from '../../theme';
import { containsDevanagari } from '../../utils/text';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';

type FieldProps = { label: string; error?: string; children: ReactNode };

/** A labelled input with its error beneath it. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <Column $gap={8}>
      <AppText isBold>{label}</AppText>
      {children}
      <InlineError message={error} />
    </Column>
  );
}

export function InlineError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" $gap={8} $align="flex-start">
      <Icon name="alert-circle" size={20} color="dangerText" />
      <AppText isBold color="dangerText">
        {message}
      </AppText>
    </Row>
  );
}

type TextBoxProps = TextInputProps & {
  'aria-label': string;
  value: string;
  icon?: IconName;
  hasError?: boolean;
  fill?: ColorName;
  isRound?: boolean;
};

export function TextBox({
  icon,
  hasError = false,
  fill = 'background',
  isRound = false,
  ...inputProps
}: TextBoxProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('reading', {
    isDevanagari: containsDevanagari(inputProps.value),
  });
  const idleBorder = isFocused ? 'primaryFill' : fill;
  return (
    <Box
      $gap={8}
      $fill={fill}
      $isRound={isRound}
      $border={hasError ? 'dangerFill' : idleBorder}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <Input
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        $fontFamily={fontFamily}
        $fontSize={fontSize}
      />
    </Box>
  );
}

const Box = styled(Row)<{
  $fill: ColorName;
  $border: ColorName;
  $isRound: boolean;
}>`
  padding: 0px 12px;
  border: 2px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${({ $isRound }) => ($isRound ? radii.sheet : radii.tile)}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Input = styled.TextInput<{ $fontFamily: string; $fontSize: number }>`
  flex: 1;
  min-width: 0px;
  min-height: 48px;
  max-height: 120px;
  padding: 12px 0px;
  font-family: ${({ $fontFamily }) => $fontFamily};
  font-size: ${({ $fontSize }) => $fontSize}px;
  color: ${({ theme }) => theme.colors.text};
  outline-width: 0px;
  outline-style: solid;
`;
