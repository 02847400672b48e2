import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Circle } from './layout';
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
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={isDisabled && styles.disabled}
    >
      <Circle $size={size} $fill={fill}>
        <Icon name={icon} size={24} color={color} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.35 } });
