import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import styled from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, getTextStyle, radii, tones } from '../../theme';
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
      <Icon name="alert-circle" size={20} color={tones.danger.text} />
      <AppText isBold color={tones.danger.text}>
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
  fill?: string;
  isRound?: boolean;
};

export function TextBox({
  icon,
  hasError = false,
  fill = colors.background,
  isRound = false,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('reading', {
    isDevanagari: containsDevanagari(inputProps.value),
  });
  const idleBorder = isFocused ? colors.primary : fill;
  return (
    <Box
      $gap={8}
      $fill={fill}
      $isRound={isRound}
      $border={hasError ? tones.danger.fill : idleBorder}
    >
      {icon && <Icon name={icon} color={colors.textSecondary} />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, fontSize }]}
      />
    </Box>
  );
}

const Box = styled(Row)<{ $fill: string; $border: string; $isRound: boolean }>`
  padding: 0px 12px;
  border: 2px solid ${({ $border }) => $border};
  border-radius: ${({ $isRound }) => ($isRound ? radii.sheet : radii.tile)}px;
  background-color: ${({ $fill }) => $fill};
`;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
