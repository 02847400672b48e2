import { useEffect, type ReactNode } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';

import { CARD_GAP, colors, durations, radii, SCREEN_GUTTER } from '../../theme';
import { AppText } from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type BottomSheetProps = {
  title: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** Open while mounted. Dragging its top down, tapping outside it or pressing Back closes it. */
export function BottomSheet({
  title,
  isTitleHidden = false,
  onClose,
  children,
}: BottomSheetProps) {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.medium }));
  }, [offset]);

  function closeSheet() {
    'worklet';
    offset.set(
      withTiming(windowHeight, { duration: durations.short }, isFinished => {
        if (isFinished) {
          scheduleOnRN(onClose);
        }
      }),
    );
  }

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        closeSheet();
      } else {
        offset.set(withTiming(0, { duration: durations.short }));
      }
    },
  });

  const sheetMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const scrimMotion = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => closeSheet()}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[styles.scrim, scrimMotion]}>
          <Pressable
            role="button"
            aria-label="Close"
            style={styles.root}
            onPress={() => closeSheet()}
          />
        </Animated.View>
        <Animated.View
          style={[
            styles.sheet,
            { maxHeight: windowHeight - insets.top - 32 },
            sheetMotion,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <Handle />
              {!isTitleHidden && (
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + 20 },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  border-radius: ${radii.round}px;
  background-color: ${colors.borderStrong};
`;

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: CARD_GAP,
  },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER },
});
