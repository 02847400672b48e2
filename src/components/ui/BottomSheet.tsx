import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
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

import { CARD_GAP, durations, radii, SCREEN_GUTTER } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type BottomSheetProps = {
  title: string;
  isTitleHidden?: boolean;
  /** Stays below the scrolling content, and clears the bottom inset itself. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** Open while mounted. Dragging its top down, tapping outside it or pressing Back closes it. */
export function BottomSheet({
  title,
  isTitleHidden = false,
  footer,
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
      <Root>
        <Scrim style={scrimMotion}>
          <DismissArea aria-label="Close" onPress={() => closeSheet()} />
        </Scrim>
        <Sheet style={sheetMotion} $maxHeight={windowHeight - insets.top - 32}>
          <GestureDetector gesture={dragGesture}>
            <DragArea collapsable={false}>
              <Handle />
              {!isTitleHidden && (
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
              )}
            </DragArea>
          </GestureDetector>
          <ScrollView tabIndex={0}>
            <Content $bottomInset={footer ? 0 : insets.bottom}>
              {children}
            </Content>
          </ScrollView>
          {footer}
        </Sheet>
      </Root>
    </Modal>
  );
}

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.borderStrong};
`;

const Root = styled(GestureHandlerRootView)`
  flex: 1;
  justify-content: flex-end;
`;

const Scrim = styled(Animated.View)`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const DismissArea = styled(Touchable)`
  flex: 1;
`;

const Sheet = styled(Animated.View)<{ $maxHeight: number }>`
  max-height: ${({ $maxHeight }) => $maxHeight}px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const DragArea = styled.View`
  gap: ${CARD_GAP}px;
  padding: ${CARD_GAP}px ${SCREEN_GUTTER}px;
`;

const Content = styled.View<{ $bottomInset: number }>`
  gap: ${CARD_GAP}px;
  padding: 0px ${SCREEN_GUTTER}px ${({ $bottomInset }) => $bottomInset + 20}px;
`;
