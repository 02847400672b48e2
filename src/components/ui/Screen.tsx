import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { CARD_GAP, SCREEN_GUTTER } from '../../theme';
import { Row } from './layout';

export const CONTENT_TOP_PADDING = 4;

type ScreenProps = { children: ReactNode; hasDarkTop?: boolean };

/** The root of every screen: the page colour, the status bar's style, and room for the keyboard. */
export function Screen({ children, hasDarkTop = false }: ScreenProps) {
  const isFocused = useIsFocused();
  const { isDark } = useTheme();
  return (
    <Page behavior="padding">
      {isFocused && (
        <StatusBar
          barStyle={hasDarkTop || isDark ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </Page>
  );
}

/** The content container style of a screen's list or scroll view. */
export function useContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: CONTENT_TOP_PADDING,
    paddingBottom: bottom + SCREEN_GUTTER,
  };
}

export function ScrollContent(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}

/** The fixed bottom bar that holds a screen's main action, above the bottom inset. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FooterBar $gap={12} $bottomInset={bottom}>
      {children}
    </FooterBar>
  );
}

const FooterBar = styled(Row)<{ $bottomInset: number }>`
  padding: 12px ${SCREEN_GUTTER}px
    ${({ $bottomInset }) => Math.max($bottomInset, 12) + 4}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Page = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
