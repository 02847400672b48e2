import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: {
    text: 'textInverse',
    fill: 'primary',
    border: 'primary',
  },
  outline: {
    text: 'primaryText',
    fill: 'surface',
    border: 'primarySoft',
  },
  tonal: {
    text: 'primaryText',
    fill: 'primarySurface',
    border: 'primarySurface',
  },
  plain: {
    text: 'primaryText',
    fill: 'transparent',
    border: 'transparent',
  },
  accent: { text: 'ink', fill: 'accent', border: 'accent' },
  inverse: {
    text: 'textInverse',
    fill: 'overlayDark',
    border: 'transparent',
  },
  danger: {
    text: 'textInverse',
    fill: 'dangerSolid',
    border: 'dangerSolid',
  },
  dangerPlain: {
    text: 'dangerText',
    fill: 'transparent',
    border: 'transparent',
  },
} as const;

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
      {isLoading && <Spinner color={text} />}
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
  $fill: ColorName;
  $border: ColorName;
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
  border: 2px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.45 : 1)};
  ${({ $isFlexible }) => ($isFlexible ? 'flex: 1;' : '')}
`;
