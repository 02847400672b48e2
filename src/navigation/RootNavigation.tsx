import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { AccountLoadingScreen } from '../screens/AccountLoading/AccountLoadingScreen';
import { AchievementsScreen } from '../screens/Achievements/AchievementsScreen';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { ChapterScreen } from '../screens/Chapter/ChapterScreen';
import { ChildFormScreen } from '../screens/ChildForm/ChildFormScreen';
import { CodeEntryScreen } from '../screens/CodeEntry/CodeEntryScreen';
import { ExamFormScreen } from '../screens/ExamForm/ExamFormScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { MockStartScreen } from '../screens/MockStart/MockStartScreen';
import { PaperPatternScreen } from '../screens/PaperPattern/PaperPatternScreen';
import { PastResultsScreen } from '../screens/PastResults/PastResultsScreen';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { PrivacyNoticeScreen } from '../screens/PrivacyNotice/PrivacyNoticeScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SubjectScreen } from '../screens/Subject/SubjectScreen';
import { TestBuilderScreen } from '../screens/TestBuilder/TestBuilderScreen';
import { TutorScreen } from '../screens/Tutor/TutorScreen';
import { useListChildrenQuery } from '../api';
import { ChapterSearchScreen } from '../screens/ChapterSearch/ChapterSearchScreen';
import { useAppSelector } from '../store/hooks';
import { selectAppPhase, type AppPhase } from '../store/selectors';
import { MainTabs } from './MainTabs';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

/**
 * Each phase starts on the first screen that is available in it.
 * With `getComponent`, Metro's inline requires evaluate a screen's module when it first opens.
 */
function RootStack({ phase }: { phase: AppPhase }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="CodeEntry" getComponent={() => CodeEntryScreen} />
        </>
      )}
      {phase === 'loadingChildren' && (
        <Stack.Screen
          name="AccountLoading"
          getComponent={() => AccountLoadingScreen}
        />
      )}
      {phase === 'ready' && (
        <>
          <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
          <Stack.Screen name="Subject" getComponent={() => SubjectScreen} />
          <Stack.Screen name="Chapter" getComponent={() => ChapterScreen} />
          <Stack.Screen
            name="ChapterSearch"
            getComponent={() => ChapterSearchScreen}
          />
          <Stack.Screen name="ExamForm" getComponent={() => ExamFormScreen} />
          <Stack.Screen
            name="PaperPattern"
            getComponent={() => PaperPatternScreen}
          />
          <Stack.Screen
            name="TestBuilder"
            getComponent={() => TestBuilderScreen}
          />
          <Stack.Screen name="MockStart" getComponent={() => MockStartScreen} />
          <Stack.Screen
            name="Player"
            getComponent={() => PlayerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Tutor" getComponent={() => TutorScreen} />
          <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen
            name="PastResults"
            getComponent={() => PastResultsScreen}
          />
          <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
          <Stack.Screen
            name="Achievements"
            getComponent={() => AchievementsScreen}
          />
        </>
      )}
      {(phase === 'noChild' || phase === 'ready') && (
        <>
          <Stack.Screen name="ChildForm" getComponent={() => ChildFormScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </>
      )}
      <Stack.Screen
        name="PrivacyNotice"
        getComponent={() => PrivacyNoticeScreen}
      />
    </Stack.Navigator>
  );
}

function useNavigationTheme() {
  const theme = useTheme();
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const { background, primary } = theme.colors;
  return useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, background, primary },
    }),
    [baseTheme, background, primary],
  );
}

/** A change of phase remounts the navigator, so that no screen outlives the account or child it needs. */
export function RootNavigation() {
  const phase = useAppSelector(selectAppPhase);
  const navigationTheme = useNavigationTheme();
  useListChildrenQuery(undefined, {
    skip: phase === 'launching' || phase === 'signedOut',
  });
  return phase === 'launching' ? (
    <LaunchScreen />
  ) : (
    <Backdrop>
      <NavigationContainer
        key={phase}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <RootStack phase={phase} />
      </NavigationContainer>
    </Backdrop>
  );
}

/** Hides the native window's launch colour during transitions. */
const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
