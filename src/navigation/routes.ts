import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

import type { ClassLevel, Stage, Subject } from '../api';
import type { LocalDate } from '../utils/dates';

export type TabParams = {
  Home: undefined;
  Prep: undefined;
  Revision: undefined;
  Reports: { week?: LocalDate } | undefined;
};

export type RootParams = {
  SignIn: undefined;
  CodeEntry: { email: string; resendAt: number };
  AccountLoading: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ChildForm: { childId?: string } | undefined;
  ExamForm: { childId: string; olympiadId?: string };
  Subject: { subject: Subject; classLevel?: ClassLevel };
  Chapter: { chapterId: string; isFromQuestion?: boolean };
  ChapterSearch: undefined;
  PaperPattern: { olympiadId: string };
  TestBuilder: undefined;
  MockStart: { olympiadId: string; stage?: Stage };
  Player: { sessionId: string };
  Tutor: { sessionId: string; questionId: string };
  Results: { sessionId: string };
  Review: { sessionId: string; questionId: string; questionIds: string[] };
  PastResults: undefined;
  Activity: undefined;
  Achievements: undefined;
  Settings: undefined;
  PrivacyNotice: undefined;
};

export type ScreenProps<Name extends keyof (RootParams & TabParams)> = {
  route: RouteProp<RootParams & TabParams, Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
