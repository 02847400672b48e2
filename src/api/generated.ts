import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    requestSignInCode: build.mutation<
      RequestSignInCodeApiResponse,
      RequestSignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.signInCodeRequest,
      }),
    }),
    verifySignInCode: build.mutation<
      VerifySignInCodeApiResponse,
      VerifySignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.signInCodeVerification,
      }),
    }),
    signInWithGoogle: build.mutation<
      SignInWithGoogleApiResponse,
      SignInWithGoogleApiArg
    >({
      query: queryArg => ({
        url: `/auth/google`,
        method: 'POST',
        body: queryArg.googleSignInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    deleteAccountData: build.mutation<
      DeleteAccountDataApiResponse,
      DeleteAccountDataApiArg
    >({
      query: () => ({ url: `/account/data`, method: 'DELETE' }),
    }),
    listChildren: build.query<ListChildrenApiResponse, ListChildrenApiArg>({
      query: () => ({ url: `/children` }),
    }),
    createChild: build.mutation<CreateChildApiResponse, CreateChildApiArg>({
      query: queryArg => ({
        url: `/children`,
        method: 'POST',
        body: queryArg.newChild,
      }),
    }),
    updateChild: build.mutation<UpdateChildApiResponse, UpdateChildApiArg>({
      query: queryArg => ({
        url: `/children/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.childUpdate,
      }),
    }),
    deleteChild: build.mutation<DeleteChildApiResponse, DeleteChildApiArg>({
      query: queryArg => ({
        url: `/children/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    saveExam: build.mutation<SaveExamApiResponse, SaveExamApiArg>({
      query: queryArg => ({
        url: `/children/${queryArg.id}/exams/${queryArg.olympiadId}`,
        method: 'PUT',
        body: queryArg.examUpdate,
      }),
    }),
    deleteExam: build.mutation<DeleteExamApiResponse, DeleteExamApiArg>({
      query: queryArg => ({
        url: `/children/${queryArg.id}/exams/${queryArg.olympiadId}`,
        method: 'DELETE',
      }),
    }),
    getChapterNotes: build.query<
      GetChapterNotesApiResponse,
      GetChapterNotesApiArg
    >({
      query: queryArg => ({ url: `/chapters/${queryArg.id}` }),
    }),
    createSession: build.mutation<
      CreateSessionApiResponse,
      CreateSessionApiArg
    >({
      query: queryArg => ({
        url: `/sessions`,
        method: 'POST',
        body: queryArg.newSession,
      }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: queryArg => ({
        url: `/sessions`,
        params: {
          childId: queryArg.childId,
        },
      }),
    }),
    getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
      query: queryArg => ({ url: `/sessions/${queryArg.id}` }),
    }),
    recordAttempts: build.mutation<
      RecordAttemptsApiResponse,
      RecordAttemptsApiArg
    >({
      query: queryArg => ({
        url: `/sessions/${queryArg.id}/attempts`,
        method: 'POST',
        body: queryArg.attemptBatch,
      }),
    }),
    submitSession: build.mutation<
      SubmitSessionApiResponse,
      SubmitSessionApiArg
    >({
      query: queryArg => ({
        url: `/sessions/${queryArg.id}/submit`,
        method: 'POST',
        body: queryArg.submission,
      }),
    }),
    listOpenSessions: build.query<
      ListOpenSessionsApiResponse,
      ListOpenSessionsApiArg
    >({
      query: queryArg => ({ url: `/children/${queryArg.id}/open-sessions` }),
    }),
    generateQuestions: build.mutation<
      GenerateQuestionsApiResponse,
      GenerateQuestionsApiArg
    >({
      query: queryArg => ({
        url: `/questions/generate`,
        method: 'POST',
        body: queryArg.generationRequest,
      }),
    }),
    openTutorThread: build.mutation<
      OpenTutorThreadApiResponse,
      OpenTutorThreadApiArg
    >({
      query: queryArg => ({
        url: `/tutor/threads`,
        method: 'POST',
        body: queryArg.tutorThreadRequest,
      }),
    }),
    sendTutorMessage: build.mutation<
      SendTutorMessageApiResponse,
      SendTutorMessageApiArg
    >({
      query: queryArg => ({
        url: `/tutor`,
        method: 'POST',
        body: queryArg.tutorMessage,
      }),
    }),
    reportContent: build.mutation<
      ReportContentApiResponse,
      ReportContentApiArg
    >({
      query: queryArg => ({
        url: `/content-reports`,
        method: 'POST',
        body: queryArg.contentReport,
      }),
    }),
    getProgress: build.query<GetProgressApiResponse, GetProgressApiArg>({
      query: queryArg => ({
        url: `/progress`,
        params: {
          childId: queryArg.childId,
        },
      }),
    }),
    markNotesRead: build.mutation<
      MarkNotesReadApiResponse,
      MarkNotesReadApiArg
    >({
      query: queryArg => ({
        url: `/chapters/${queryArg.id}/read`,
        method: 'POST',
        body: queryArg.notesRead,
      }),
    }),
    listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
      query: queryArg => ({
        url: `/activity`,
        params: {
          childId: queryArg.childId,
          month: queryArg.month,
        },
      }),
    }),
    recordActivity: build.mutation<
      RecordActivityApiResponse,
      RecordActivityApiArg
    >({
      query: queryArg => ({
        url: `/activity`,
        method: 'POST',
        body: queryArg.activityVisit,
      }),
    }),
    getRevision: build.query<GetRevisionApiResponse, GetRevisionApiArg>({
      query: queryArg => ({
        url: `/revision`,
        params: {
          childId: queryArg.childId,
        },
      }),
    }),
    getWeeklyReport: build.query<
      GetWeeklyReportApiResponse,
      GetWeeklyReportApiArg
    >({
      query: queryArg => ({
        url: `/reports`,
        params: {
          childId: queryArg.childId,
          week: queryArg.week,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: () => ({ url: `/notifications` }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/${queryArg.id}/read`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse =
  /** status 200 The process is running */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 The database answers */ Health;
export type GetReadinessApiArg = void;
export type RequestSignInCodeApiResponse = /** status 200 The code was sent */ {
  resendAfterSec: number;
};
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 The account and a new token */ SignIn;
export type VerifySignInCodeApiArg = {
  signInCodeVerification: SignInCodeVerification;
};
export type SignInWithGoogleApiResponse =
  /** status 200 The account and a new token */ SignIn;
export type SignInWithGoogleApiArg = {
  googleSignInRequest: GoogleSignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type DeleteAccountDataApiResponse = unknown;
export type DeleteAccountDataApiArg = void;
export type ListChildrenApiResponse =
  /** status 200 The account's children, oldest profile first */ Child[];
export type ListChildrenApiArg = void;
export type CreateChildApiResponse =
  /** status 200 The child; a repeated id updates the stored one */ Child;
export type CreateChildApiArg = {
  newChild: NewChild;
};
export type UpdateChildApiResponse = /** status 200 The updated child */ Child;
export type UpdateChildApiArg = {
  id: string;
  childUpdate: ChildUpdate;
};
export type DeleteChildApiResponse = unknown;
export type DeleteChildApiArg = {
  id: string;
};
export type SaveExamApiResponse =
  /** status 200 The child, with the exam added or its date moved */ Child;
export type SaveExamApiArg = {
  id: string;
  olympiadId: string;
  examUpdate: ExamUpdate;
};
export type DeleteExamApiResponse =
  /** status 200 The child without the exam; the nearest other one replaces a removed target */ Child;
export type DeleteExamApiArg = {
  id: string;
  olympiadId: string;
};
export type GetChapterNotesApiResponse =
  /** status 200 The current notes */ ChapterNotes;
export type GetChapterNotesApiArg = {
  id: string;
};
export type CreateSessionApiResponse =
  /** status 200 The session; a repeated id returns the stored one */ Session;
export type CreateSessionApiArg = {
  newSession: NewSession;
};
export type ListSessionsApiResponse =
  /** status 200 The latest submitted sessions that have an attempt */ SessionSummary[];
export type ListSessionsApiArg = {
  childId: string;
};
export type GetSessionApiResponse =
  /** status 200 The session with its questions and attempts */ Session;
export type GetSessionApiArg = {
  id: string;
};
export type RecordAttemptsApiResponse = unknown;
export type RecordAttemptsApiArg = {
  id: string;
  attemptBatch: AttemptBatch;
};
export type SubmitSessionApiResponse = unknown;
export type SubmitSessionApiArg = {
  id: string;
  submission: Submission;
};
export type ListOpenSessionsApiResponse =
  /** status 200 The sessions that are neither submitted nor abandoned, latest first */ Session[];
export type ListOpenSessionsApiArg = {
  id: string;
};
export type GenerateQuestionsApiResponse =
  /** status 200 The session, with every slot filled that can be. Call again while it has pendingBatches */ Session;
export type GenerateQuestionsApiArg = {
  generationRequest: GenerationRequest;
};
export type OpenTutorThreadApiResponse =
  /** status 200 The thread. Until the child answers, turns from after an earlier answer are left out */ TutorThread;
export type OpenTutorThreadApiArg = {
  tutorThreadRequest: TutorThreadRequest;
};
export type SendTutorMessageApiResponse =
  /** status 200 The thread. Until the child answers, turns from after an earlier answer are left out */ TutorThread;
export type SendTutorMessageApiArg = {
  tutorMessage: TutorMessage;
};
export type ReportContentApiResponse = unknown;
export type ReportContentApiArg = {
  contentReport: ContentReport;
};
export type GetProgressApiResponse =
  /** status 200 The child's XP, streak, chapters and badges */ Progress;
export type GetProgressApiArg = {
  childId: string;
};
export type MarkNotesReadApiResponse = unknown;
export type MarkNotesReadApiArg = {
  id: string;
  notesRead: NotesRead;
};
export type ListActivityApiResponse =
  /** status 200 The month's days with activity, oldest first */ DailyActivity[];
export type ListActivityApiArg = {
  childId: string;
  month: string;
};
export type RecordActivityApiResponse = unknown;
export type RecordActivityApiArg = {
  activityVisit: ActivityVisit;
};
export type GetRevisionApiResponse =
  /** status 200 The earliest due items of each subject, and counts over all items */ Revision;
export type GetRevisionApiArg = {
  childId: string;
};
export type GetWeeklyReportApiResponse =
  /** status 200 The child's report for that week */ WeeklyReport;
export type GetWeeklyReportApiArg = {
  childId: string;
  week: string;
};
export type ListNotificationsApiResponse =
  /** status 200 The account's notifications, latest first */ Notification[];
export type ListNotificationsApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type Health = {
  status: 'ok';
};
export type ErrorCode =
  | 'invalid_request'
  | 'payload_too_large'
  | 'unauthorized'
  | 'not_found'
  | 'internal_error'
  | 'service_unavailable'
  | 'invalid_code'
  | 'code_expired'
  | 'code_replaced'
  | 'too_many_code_attempts'
  | 'rate_limited'
  | 'mail_unavailable'
  | 'invalid_google_token'
  | 'email_code_required'
  | 'child_limit_reached'
  | 'exam_limit_reached'
  | 'duplicate_exam'
  | 'only_exam'
  | 'questions_exhausted'
  | 'generation_failed'
  | 'generation_limit_reached'
  | 'model_unavailable'
  | 'tutor_turn_limit_reached'
  | 'tutor_daily_limit_reached';
export type ApiError = {
  error: {
    code: ErrorCode;
    message: string;
    field?: string;
    retryAfterSec?: number;
  };
};
export type SignInCodeRequest = {
  email: string;
};
export type Account = {
  id: string;
  email: string;
};
export type SignIn = {
  token: string;
  account: Account;
};
export type SignInCodeVerification = {
  email: string;
  code: string;
  privacyNoticeVersion: number;
};
export type GoogleSignInRequest = {
  idToken: string;
  privacyNoticeVersion: number;
};
export type ClassLevel = 6 | 7 | 8;
export type Exam = {
  olympiadId: string;
  examDate: string;
};
export type Child = {
  id: string;
  name: string;
  classLevel: ClassLevel;
  targetOlympiadId: string;
  examDate: string;
  /** The exams besides the target, by date */
  otherExams: Exam[];
  dailyMinutes: number;
  createdAt: string;
};
export type NewChild = {
  id: string;
  name: string;
  classLevel: ClassLevel;
  targetOlympiadId: string;
  examDate: string;
  localDate: string;
};
export type ChildUpdate = {
  name?: string;
  classLevel?: ClassLevel;
  targetOlympiadId?: string;
  examDate?: string;
  dailyMinutes?: number;
  localDate: string;
};
export type ExamUpdate = {
  examDate: string;
  localDate: string;
};
export type NotesFigure = {
  /** The figure stands before this entry of markdownBlocks */
  blockIndex: number;
  svg: string;
  description: string;
  caption: string;
};
export type ChapterNotes = {
  chapterId: string;
  markdownBlocks: string[];
  figures: NotesFigure[];
};
export type SessionKind =
  'practice' | 'test' | 'revision' | 'mock' | 'mistakes';
export type PracticeLevel = 'warm_up' | 'exam' | 'achievers';
export type Stage = 1 | 2;
export type MockPaper = {
  olympiadId: string;
  stage: Stage;
};
export type Difficulty = 'easy' | 'medium' | 'hard';
export type Slot = {
  chapterId: string;
  difficulty: Difficulty;
  /** Null until it is delivered */
  questionId: string | null;
};
export type Section = {
  name: string;
  questionCount: number;
  marksPerQuestion: number;
};
export type QuestionSource = 'seed' | 'model' | 'template';
export type QuestionFormat =
  | 'direct'
  | 'word_problem'
  | 'statements'
  | 'assertion_reason'
  | 'matching'
  | 'fill_in_blank'
  | 'odd_one_out'
  | 'passage'
  | 'data_table';
export type Figure = {
  svg: string;
  description: string;
};
export type Question = {
  id: string;
  chapterId: string;
  source: QuestionSource;
  topicId: string | null;
  templateId: string | null;
  difficulty: Difficulty;
  format: QuestionFormat;
  /** Shared by the questions of a set */
  passage: string | null;
  stem: string;
  figure: Figure | null;
  /** With optionFigures, their descriptions */
  options: string[];
  optionFigures: Figure[] | null;
  correctIndex: number;
  solution: string;
  solutionFigure: Figure | null;
  commonMistakes: string[];
  /** For each common mistake, the option that it leads to */
  mistakeOptionIndexes: (number | null)[];
};
export type PendingBatch = {
  chapterId: string;
  difficulty: Difficulty;
  count: number;
};
export type Attempt = {
  id: string;
  questionId: string;
  chosenIndex: number | null;
  timeSec: number;
  answeredAt: string;
  localDate: string;
};
export type Session = {
  id: string;
  childId: string;
  kind: SessionKind;
  /** Null except for a practice */
  level: PracticeLevel | null;
  /** Null except for a mock */
  mock: MockPaper | null;
  chapterIds: string[];
  count: number;
  timed: boolean;
  timeLimitSec: number | null;
  /** In the order of the paper */
  slots: Slot[];
  /** Consecutive runs of slots; empty if the session has none */
  sections: Section[];
  status: 'generating' | 'active' | 'submitted' | 'abandoned';
  styleOlympiadId: string | null;
  startedAt: string;
  submittedAt: string | null;
  durationSec: number;
  questions: Question[];
  pendingBatches: PendingBatch[];
  attempts: Attempt[];
};
export type Mix = {
  easy: number;
  medium: number;
  hard: number;
};
export type NewSession =
  | {
      id: string;
      childId: string;
      startedAt: string;
      kind: 'practice';
      chapterId: string;
      level?: PracticeLevel;
    }
  | {
      id: string;
      childId: string;
      startedAt: string;
      kind: 'test';
      chapterIds: string[];
      count: number;
      mix: Mix;
      timed: boolean;
    }
  | {
      id: string;
      childId: string;
      startedAt: string;
      kind: 'revision';
      questionIds: string[];
    }
  | {
      id: string;
      childId: string;
      startedAt: string;
      kind: 'mock';
      olympiadId: string;
      stage?: Stage;
    }
  | {
      id: string;
      childId: string;
      startedAt: string;
      kind: 'mistakes';
      /** The sessions whose wrong answers are practised */
      sourceSessionIds: string[];
    };
export type SessionSummary = {
  id: string;
  kind: SessionKind;
  /** Null except for a practice */
  level: PracticeLevel | null;
  /** Null except for a mock */
  mock: MockPaper | null;
  chapterIds: string[];
  timed: boolean;
  submittedAt: string;
  durationSec: number;
  /** The delivered questions, skipped ones included */
  questionCount: number;
  correctCount: number;
};
export type AttemptBatch = {
  attempts: Attempt[];
};
export type Submission = {
  attempts: Attempt[];
  submittedAt: string;
  durationSec: number;
};
export type GenerationRequest = {
  sessionId: string;
  chapterId: string;
  difficulty: Difficulty;
  count: number;
};
export type TutorTurn = {
  id: string;
  role: 'student' | 'tutor';
  text: string;
  at: string;
};
export type TutorThread = {
  id: string;
  questionId: string;
  turns: TutorTurn[];
  remainingMessageCount: number;
};
export type TutorThreadRequest = {
  childId: string;
  questionId: string;
  chosenIndex: number | null;
  /** True for a question that was unanswered when its test was submitted */
  isLeftBlank?: boolean;
};
export type TutorMessage = {
  id: string;
  threadId: string;
  message: string;
  chosenIndex: number | null;
  /** True for a question that was unanswered when its test was submitted */
  isLeftBlank?: boolean;
};
export type ReportReason =
  'wrong_answer' | 'unclear' | 'off_syllabus' | 'inappropriate';
export type ContentReport = {
  id: string;
  childId: string;
  questionId: string;
  tutorTurnId: string | null;
  reason: ReportReason;
};
export type Streak = {
  /** Days in the latest run */
  length: number;
  best: number;
  /** The first date on which the latest run is no longer current */
  expiresOn: string | null;
};
export type DailyActivity = {
  date: string;
  seconds: number;
  questionCount: number;
  countsForStreak: boolean;
};
export type ChapterStatus = 'not_started' | 'in_progress' | 'ready';
export type TopicProgress = {
  topicId: string;
  attemptCount: number;
  correctCount: number;
};
export type ChapterProgress = {
  chapterId: string;
  notesRead: boolean;
  attempted: number;
  correct: number;
  recentAttempted: number;
  recentCorrect: number;
  /** Whether each recent attempt was correct, oldest first */
  recentResults: boolean[];
  status: ChapterStatus;
  correctAnswersToReady: number;
  lastAttemptAt: string | null;
  /** Over the chapter's latest 60 attempts */
  topics: TopicProgress[];
};
export type MockResult = {
  sessionId: string;
  olympiadId: string;
  stage: Stage;
  submittedAt: string;
  marks: number;
  totalMarks: number;
};
export type BadgeCode =
  | 'first_practice'
  | 'first_test'
  | 'streak_3'
  | 'streak_7'
  | 'streak_30'
  | 'first_chapter_ready'
  | 'chapters_ready_5'
  | 'correct_100'
  | 'correct_500'
  | 'perfect_test'
  | 'revised_50'
  | 'subjects_5'
  | 'first_mock'
  | 'mocks_5'
  | 'mock_personal_best'
  | 'mock_80_percent';
export type Badge = {
  code: BadgeCode;
  earnedAt: string | null;
  progress: number;
  target: number;
};
export type Progress = {
  xp: number;
  level: number;
  streak: Streak;
  /** The latest 7 days with activity, oldest first */
  recentDays: DailyActivity[];
  chapters: ChapterProgress[];
  /** The latest 100 submitted mocks, oldest first */
  mocks: MockResult[];
  badges: Badge[];
};
export type NotesRead = {
  childId: string;
};
export type ActivityVisit = {
  id: string;
  childId: string;
  kind: 'notes' | 'tutor' | 'solution';
  seconds: number;
  localDate: string;
};
export type RevisionItem = {
  dueDate: string;
  intervalDays: number;
  question: Question;
};
export type Subject =
  'math' | 'science' | 'english' | 'hindi' | 'sst' | 'gk' | 'reasoning';
export type Revision = {
  items: RevisionItem[];
  dueCounts: {
    dueDate: string;
    subject: Subject;
    count: number;
  }[];
};
export type WeeklyReport = {
  weekStart: string;
  /** Monday to Sunday */
  days: DailyActivity[];
  totalSeconds: number;
  attempted: number;
  correct: number;
  subjects: {
    subject: Subject;
    attempted: number;
    correct: number;
  }[];
  weakChapters: {
    chapterId: string;
    attempted: number;
    correct: number;
  }[];
  previousWeek: {
    totalSeconds: number;
    attempted: number;
    correct: number;
  };
  streak: Streak;
};
export type Notification = {
  id: string;
  kind: 'weekly_report';
  weekStart: string;
  createdAt: string;
  readAt: string | null;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignInWithGoogleMutation,
  useSignOutMutation,
  useDeleteAccountDataMutation,
  useListChildrenQuery,
  useCreateChildMutation,
  useUpdateChildMutation,
  useDeleteChildMutation,
  useSaveExamMutation,
  useDeleteExamMutation,
  useGetChapterNotesQuery,
  useCreateSessionMutation,
  useListSessionsQuery,
  useGetSessionQuery,
  useRecordAttemptsMutation,
  useSubmitSessionMutation,
  useListOpenSessionsQuery,
  useGenerateQuestionsMutation,
  useOpenTutorThreadMutation,
  useSendTutorMessageMutation,
  useReportContentMutation,
  useGetProgressQuery,
  useMarkNotesReadMutation,
  useListActivityQuery,
  useRecordActivityMutation,
  useGetRevisionQuery,
  useGetWeeklyReportQuery,
  useListNotificationsQuery,
  useMarkNotificationReadMutation,
} = injectedRtkApi;
