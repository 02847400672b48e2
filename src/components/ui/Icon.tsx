import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.text }: IconProps) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
