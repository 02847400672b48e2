import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 350;

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** For steppers and toggles, where each quick tap is meant. */
  isRepeatable?: boolean;
};

/** The base of every control: it shows the press at once, and a double tap acts once. */
export function Touchable({
  style,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps) {
  const isLocked = useRef(false);

  function handlePress() {
    if (isLocked.current) {
      return;
    }
    if (!isRepeatable) {
      isLocked.current = true;
      setTimeout(() => (isLocked.current = false), DOUBLE_TAP_WINDOW_MS);
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
});
