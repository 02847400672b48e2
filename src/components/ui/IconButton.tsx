import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, radii, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill = 'transparent',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps) {
  return (
    <Frame
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      $size={size}
      $fill={fill}
    >
      <Icon name={icon} size={24} color={color} />
    </Frame>
  );
}

const Frame = styled(Touchable)<{ $size: number; $fill: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`;
