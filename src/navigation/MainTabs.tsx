import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Celebration, Deferred } from '../components';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PlayerWarmUp } from '../screens/Player/PlayerWarmUp';
import { PrepScreen } from '../screens/Prep/PrepScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { RevisionScreen } from '../screens/Revision/RevisionScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useNotificationRouting } from './useNotificationRouting';
import { useRefreshOnFocus } from './useRefreshOnFocus';

const Tabs = createBottomTabNavigator<TabParams>();

function TabsLayout({
  tabIndex,
  children,
}: {
  tabIndex: number;
  children: ReactNode;
}) {
  useRefreshOnFocus(tabIndex);
  useNotificationRouting();
  return (
    <>
      {children}
      <Deferred>
        <Celebration />
        <PlayerWarmUp />
      </Deferred>
    </>
  );
}

function renderLayout({
  state,
  children,
}: {
  state: { index: number };
  children: ReactNode;
}) {
  return <TabsLayout tabIndex={state.index}>{children}</TabsLayout>;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      layout={renderLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Prep" getComponent={() => PrepScreen} />
      <Tabs.Screen name="Revision" getComponent={() => RevisionScreen} />
      <Tabs.Screen name="Reports" getComponent={() => ReportsScreen} />
    </Tabs.Navigator>
  );
}
