import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { AppText, Icon, Row, Touchable, type IconName } from '../components';
import { useUnreadReport } from '../hooks/useUnreadReport';
import { radii } from '../theme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Prep: 'bullseye-arrow',
  Revision: 'autorenew',
  Reports: 'chart-bar',
};

type TabProps = {
  route: BottomTabBarProps['state']['routes'][number];
  isFocused: boolean;
  hasIndicator: boolean;
  navigation: BottomTabBarProps['navigation'];
};

function Tab({ route, isFocused, hasIndicator, navigation }: TabProps) {
  const name = route.name as keyof TabParams;
  const color = isFocused ? 'primaryText' : 'textSecondary';
  const iconScale = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withSpring(isFocused ? 1.1 : 1, {
          duration: 300,
          dampingRatio: 0.4,
        }),
      },
    ],
  }));
  return (
    <TabButton
      role="tab"
      aria-selected={isFocused}
      aria-label={hasIndicator ? `${name}, new report` : name}
      isRepeatable
      onPress={() => navigation.navigate(name, route.params)}
    >
      <IconPill $isFocused={isFocused}>
        <Animated.View style={iconScale}>
          <Icon name={TAB_ICONS[name]} color={color} />
        </Animated.View>
        {hasIndicator && <UnreadIndicator />}
      </IconPill>
      <AppText
        variant="caption"
        isBold
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </AppText>
    </TabButton>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const hasUnreadReport = useUnreadReport() !== undefined;
  return (
    <Bar role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          route={route}
          isFocused={index === state.index}
          hasIndicator={route.name === 'Reports' && hasUnreadReport}
          navigation={navigation}
        />
      ))}
    </Bar>
  );
}

const Bar = styled(Row)<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => Math.max($bottomInset, 10)}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TabButton = styled(Touchable)`
  flex: 1;
  align-items: center;
  padding-top: 8px;
`;

const IconPill = styled.View<{ $isFocused: boolean }>`
  padding: 4px 17px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'primaryTint' : 'transparent']};
`;

const UnreadIndicator = styled.View`
  position: absolute;
  top: 2px;
  right: 10px;
  width: 9px;
  height: 9px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.streak};
`;
