import styled from 'styled-components/native';

import { colors, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  fill?: string;
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  fill = colors.transparent,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps) {
  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      $fill={fill}
      $size={size}
    >
      <Icon name={icon} size={24} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ $fill }) => $fill};
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`;
