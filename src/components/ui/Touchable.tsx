import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import styled from 'styled-components/native';

import { MIN_TOUCH_SIZE, type Spacing } from '../../theme';
import { useTapFilter } from './DoubleTapGuard';

const PRESSED_STYLE = { opacity: 0.75, transform: [{ scale: 0.985 }] };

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
  const controlId = useId();
  const acceptTap = useTapFilter();

  function handlePress({ timeStamp, nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY } = nativeEvent;
    if (acceptTap({ controlId, isRepeatable, timeStamp, pageX, pageY })) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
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
