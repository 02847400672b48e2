import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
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

function createPhaseCondition(...phases: AppPhase[]) {
  return function useIsInPhase() {
    return phases.includes(useAppSelector(selectAppPhase));
  };
}

/** Each phase starts on the first screen that is available in it. */
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: createPhaseCondition('signedOut'),
      screens: { SignIn: SignInScreen, CodeEntry: CodeEntryScreen },
    },
    Loading: {
      if: createPhaseCondition('loadingChildren'),
      screens: { AccountLoading: AccountLoadingScreen },
    },
    Child: {
      if: createPhaseCondition('ready'),
      screens: {
        Tabs: MainTabs,
        Subject: SubjectScreen,
        Chapter: ChapterScreen,
        ChapterSearch: ChapterSearchScreen,
        ExamForm: ExamFormScreen,
        PaperPattern: PaperPatternScreen,
        TestBuilder: TestBuilderScreen,
        MockStart: MockStartScreen,
        Player: { screen: PlayerScreen, options: { gestureEnabled: false } },
        Tutor: TutorScreen,
        Results: ResultsScreen,
        Review: ReviewScreen,
        PastResults: PastResultsScreen,
        Activity: ActivityScreen,
        Achievements: AchievementsScreen,
      },
    },
    Parent: {
      if: createPhaseCondition('noChild', 'ready'),
      screens: { ChildForm: ChildFormScreen, Settings: SettingsScreen },
    },
    Always: { screens: { PrivacyNotice: PrivacyNoticeScreen } },
  },
});

const Navigation = createStaticNavigation(RootStack);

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
      <Navigation
        key={phase}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      />
    </Backdrop>
  );
}

/** Hides the native window's launch colour during transitions. */
const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
