import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { AppText } from './AppText';
import { useHeroScrollOffset } from './HeroScreen';

/** The scroll offsets over which the hero's own title passes under the bar. */
const FADE_OFFSETS = [40, 70];

/** Repeats the hero's title in the bar once it has scrolled away. Screen readers have the hero's. */
export function ScrolledTitle({ title }: { title: string }) {
  const scrollOffset = useHeroScrollOffset();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <AppText variant="heading" color="textInverse" numberOfLines={1}>
        {title}
      </AppText>
    </Animated.View>
  );
}
