import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Celebration } from '../components';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PrepScreen } from '../screens/Prep/PrepScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { RevisionScreen } from '../screens/Revision/RevisionScreen';
import { TabBar } from './TabBar';
import { useNotificationRouting } from './useNotificationRouting';
import { useRefreshOnFocus } from './useRefreshOnFocus';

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
      <Celebration />
    </>
  );
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }) => (
    <TabsLayout tabIndex={state.index}>{children}</TabsLayout>
  ),
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Prep: PrepScreen,
    Revision: RevisionScreen,
    Reports: ReportsScreen,
  },
});
