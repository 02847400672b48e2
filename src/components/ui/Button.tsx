import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { colors, MIN_TOUCH_SIZE, radii, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: {
    text: colors.textInverse,
    fill: colors.primary,
    border: colors.primary,
  },
  outline: {
    text: colors.primaryText,
    fill: colors.surface,
    border: colors.primarySoft,
  },
  tonal: {
    text: colors.primaryText,
    fill: colors.primarySurface,
    border: colors.primarySurface,
  },
  plain: {
    text: colors.primaryText,
    fill: colors.transparent,
    border: colors.transparent,
  },
  accent: { text: colors.text, fill: colors.accent, border: colors.accent },
  inverse: {
    text: colors.textInverse,
    fill: colors.overlayDark,
    border: colors.transparent,
  },
  danger: {
    text: colors.textInverse,
    fill: tones.danger.text,
    border: tones.danger.text,
  },
  dangerPlain: {
    text: tones.danger.text,
    fill: colors.transparent,
    border: colors.transparent,
  },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
}: ButtonProps) {
  const { text, fill, border } = APPEARANCES[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      needsOffscreenAlphaCompositing
      disabled={isDisabled || isLoading}
      onPress={onPress}
      $fill={fill}
      $border={border}
      $isCompact={isCompact}
      $isDimmed={isDisabled}
      $isFlexible={isFlexible}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={text} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        isBold
        isCentered
        color={text}
      >
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $fill: string;
  $border: string;
  $isCompact: boolean;
  $isDimmed: boolean;
  $isFlexible: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 4 : 8)}px;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : 52)}px;
  padding: 4px 12px;
  border: 2px solid ${({ $border }) => $border};
  border-radius: ${radii.round}px;
  background-color: ${({ $fill }) => $fill};
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.45 : 1)};
  ${({ $isFlexible }) => ($isFlexible ? 'flex: 1;' : '')}
`;
