import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, type Spacing } from '../../theme';

const DOUBLE_TAP_WINDOW_MS = 350;

/** A labelled thing to do, which the receiving component draws as a button or a link. */
export type Action = { label: string; onPress: () => void };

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

/** A row of content that is one control. */
export const TouchableRow = styled(Touchable)<{ $gap: Spacing }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap }) => $gap}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
});
