import type { ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { AppText } from './AppText';
import { useHeroScrollOffset } from './HeroScreen';

/** The scroll offsets over which the hero's own title passes under the bar. */
const FADE_OFFSETS = [40, 70];

type ScrolledTitleProps = {
  title: string;
  /** Shown at the end of the bar until the title replaces it. */
  badge?: ReactNode;
};

/** Repeats the hero's title in the bar once it has scrolled away. Screen readers have the hero's. */
export function ScrolledTitle({ title, badge }: ScrolledTitleProps) {
  const scrollOffset = useHeroScrollOffset();
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [1, 0], 'clamp'),
  }));
  return (
    <>
      <Animated.View aria-hidden style={titleStyle}>
        <AppText variant="label" color="textInverse" numberOfLines={2}>
          {title}
        </AppText>
      </Animated.View>
      <BadgeArea>
        <Animated.View style={badgeStyle}>{badge}</Animated.View>
      </BadgeArea>
    </>
  );
}

/** Taller than one line of the title, which is shorter than a badge. */
const BadgeArea = styled.View`
  position: absolute;
  top: -8px;
  right: 0px;
  bottom: -8px;
  justify-content: center;
`;
