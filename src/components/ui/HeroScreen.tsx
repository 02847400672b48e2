import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  RefreshControl,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { radii, SCREEN_GUTTER } from '../../theme';
import { Column } from './layout';
import { CONTENT_TOP_PADDING, Screen, useContentStyle } from './Screen';

const CARD_OVERLAP = 36;
const INITIAL_ROW_COUNT = 2;
const ROWS_PER_BATCH = 6;
const WINDOW_SCREEN_COUNT = 5;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };
const ABOVE_ROWS_STYLE = { paddingBottom: 0 };

const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

/** For the content of a `HeroScreen`'s bar. */
export function useHeroScrollOffset(): SharedValue<number> {
  const scrollOffset = use(ScrollOffsetContext);
  if (!scrollOffset) {
    throw new Error('useHeroScrollOffset requires the bar of a HeroScreen');
  }
  return scrollOffset;
}

export type HeroScreenProps = {
  /** Stays at the top while the rest scrolls. */
  bar: ReactNode;
  hero?: ReactNode;
  /** Offsets the content upwards by `CARD_OVERLAP`, over the header. */
  isOverlapping?: boolean;
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
  /** Keyed elements below `children`, mounted only as they near the viewport. */
  rows?: ReactElement[];
};

/** A screen that opens with the indigo header. */
export function HeroScreen({
  bar,
  hero,
  isOverlapping = false,
  footer,
  refresh,
  children,
  rows,
}: HeroScreenProps) {
  const [barHeight, setBarHeight] = useState(0);
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const circleMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  function handleBarLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden view has a height of 0.
    if (nativeEvent.layout.height > 0) {
      setBarHeight(nativeEvent.layout.height);
    }
  }

  const scrollProps = {
    onScroll: handleScroll,
    refreshControl: refresh && (
      <RefreshControl
        {...refresh}
        tintColor={colors.textInverse}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      SCROLL_CONTENT_STYLE,
      rows && { paddingBottom: contentStyle.paddingBottom },
    ],
  } satisfies ScrollViewProps;
  const content = (
    <>
      <OverscrollFill />
      <Hero
        $gap={12}
        $bottomPadding={
          (hero ? 20 : 16) + (isOverlapping ? CARD_OVERLAP - 4 : 0)
        }
      >
        <LargeCircle $offset={barHeight} />
        {hero && <SmallCircle />}
        {hero}
      </Hero>
      <Body $isOverlapping={isOverlapping}>
        <View style={[contentStyle, rows && ABOVE_ROWS_STYLE]}>{children}</View>
      </Body>
    </>
  );
  return (
    <Screen hasDarkTop>
      <IndigoArea onLayout={handleBarLayout}>
        <Animated.View style={circleMotion}>
          <LargeCircle $offset={0} />
        </Animated.View>
        <ScrollOffsetContext value={scrollOffset}>{bar}</ScrollOffsetContext>
      </IndigoArea>
      {rows ? (
        <Animated.FlatList
          {...scrollProps}
          data={rows}
          keyExtractor={row => String(row.key)}
          renderItem={({ item }) => <Gutters>{item}</Gutters>}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={ROWS_PER_BATCH}
          windowSize={WINDOW_SCREEN_COUNT}
          ListHeaderComponent={content}
          ListHeaderComponentStyle={rows.length === 0 && SCROLL_CONTENT_STYLE}
        />
      ) : (
        <Animated.ScrollView {...scrollProps}>{content}</Animated.ScrollView>
      )}
      {footer}
    </Screen>
  );
}

const IndigoArea = styled(Column)`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.header};
`;

const Hero = styled(IndigoArea)<{ $bottomPadding: number }>`
  padding: 4px ${SCREEN_GUTTER}px ${({ $bottomPadding }) => $bottomPadding}px;
  border-bottom-left-radius: ${radii.header}px;
  border-bottom-right-radius: ${radii.header}px;
`;

/** Shown when iOS lets the content bounce below the bar. */
const OverscrollFill = styled.View`
  position: absolute;
  top: -600px;
  width: 100%;
  height: 601px;
  background-color: ${({ theme }) => theme.colors.header};
`;

const DecorativeCircle = styled.View`
  position: absolute;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.overlayFaint};
`;

/** Drawn in the bar and again in the hero, `$offset` higher, so that the two parts join. */
const LargeCircle = styled(DecorativeCircle)<{ $offset: number }>`
  top: ${({ $offset }) => -70 - $offset}px;
  right: -80px;
  width: 240px;
  height: 240px;
`;

const SmallCircle = styled(DecorativeCircle)`
  bottom: -96px;
  left: -60px;
  width: 160px;
  height: 160px;
`;

const Body = styled.View<{ $isOverlapping: boolean }>`
  flex-grow: 1;
  margin-top: ${({ $isOverlapping }) => ($isOverlapping ? -CARD_OVERLAP : SCREEN_GUTTER) - CONTENT_TOP_PADDING}px;
`;

const Gutters = styled.View`
  padding: 0px ${SCREEN_GUTTER}px;
`;
