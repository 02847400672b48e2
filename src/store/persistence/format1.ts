// Converts storage format 1 to format 2. It names keys and fields literally, so that a later format cannot change its output.

const SECONDS_PER_TIMED_QUESTION = 60;
const DAILY_MINUTES = 20;

type Entries = [string, unknown][];

type Question = {
  id: string;
  chapterId: string;
  difficulty: string;
  commonMistakes: string[];
};

type Session = {
  id: string;
  kind: string;
  count: number;
  timed: boolean;
  chapterIds: string[];
  questions: Question[];
  unsentRequest: object | null;
  furthestIndex: number;
};

type State = {
  account: object;
  childLocalState?: Record<string, object>;
  sessions?: Session[];
  syncQueue?: { id: string }[];
};

type Progress = {
  chapters: { recentAttempted: number; recentCorrect: number }[];
};

type Revision = { items: { question: Question }[] };

type CachedResponse = {
  endpointName: string;
  arg?: { childId: string };
  value: unknown;
};

function convertQuestion(question: Question) {
  return {
    source: 'model',
    topicId: null,
    templateId: null,
    passage: null,
    figure: null,
    optionFigures: null,
    solutionFigure: null,
    mistakeOptionIndexes: question.commonMistakes.map(() => null),
    ...question,
  };
}

/** Format 1 has no slots: its questions keep their order, and the undelivered ones follow. */
function listSlots({ questions, count, chapterIds, unsentRequest }: Session) {
  return Array.from({ length: unsentRequest ? 0 : count }, (_, index) => ({
    chapterId: questions[index]?.chapterId ?? chapterIds[0],
    difficulty: questions[index]?.difficulty ?? 'medium',
    questionId: questions[index]?.id ?? null,
  }));
}

function addLevelAndMock<Value extends Pick<Session, 'kind'>>(session: Value) {
  return {
    ...session,
    level: session.kind === 'practice' ? 'exam' : null,
    mock: null,
  };
}

function convertSession(session: Session): Entries {
  const { id, count, timed, questions } = session;
  return [
    [
      `state:2:session:${id}`,
      {
        ...addLevelAndMock(session),
        questions: undefined,
        furthestIndex: undefined,
        timeLimitSec: timed ? count * SECONDS_PER_TIMED_QUESTION : null,
        sections: [],
        lastTickAt: null,
      },
    ],
    [
      `state:2:questions:${id}`,
      { questions: questions.map(convertQuestion), slots: listSlots(session) },
    ],
  ];
}

export function convertFormat1State({
  account,
  childLocalState = {},
  sessions = [],
  syncQueue = [],
}: State): Entries {
  return [
    ['state:2:account', account],
    ...Object.entries(childLocalState).map(
      ([childId, state]): Entries[number] => [
        `state:2:child:${childId}`,
        state,
      ],
    ),
    ...sessions.flatMap(convertSession),
    ...syncQueue.map((entry, sequence): Entries[number] => [
      `state:2:entry:${entry.id}`,
      { ...entry, sequence, status: 'pending' },
    ]),
  ];
}

/** Format 1 counts the recent results without their order, so the wrong ones are taken as the latest. */
function convertProgress(progress: Progress) {
  const chapters = progress.chapters.map(chapter => ({
    ...chapter,
    topics: [],
    recentResults: Array.from(
      { length: chapter.recentAttempted },
      (_, index) => index < chapter.recentCorrect,
    ),
  }));
  return { ...progress, chapters, mocks: [] };
}

function convertRevision(revision: Revision) {
  const items = revision.items.map(item => ({
    ...item,
    question: convertQuestion(item.question),
  }));
  return { ...revision, items };
}

function convertCachedValue({ endpointName, value }: CachedResponse): unknown {
  switch (endpointName) {
    case 'listChildren':
      return (value as object[]).map(child => ({
        ...child,
        otherExams: [],
        dailyMinutes: DAILY_MINUTES,
      }));
    case 'listSessions':
      return (value as Session[]).map(addLevelAndMock);
    default:
      return value;
  }
}

export function convertFormat1Response(
  response: CachedResponse,
  key: string,
): Entries {
  const { endpointName, arg, value } = response;
  switch (endpointName) {
    case 'getProgress':
      return [
        [
          `state:2:progress:${arg?.childId}`,
          convertProgress(value as Progress),
        ],
      ];
    case 'getRevision':
      return [
        [
          `state:2:revision:${arg?.childId}`,
          convertRevision(value as Revision),
        ],
      ];
    default:
      return [
        [
          key.replace('response:1:', 'response:2:'),
          { ...response, value: convertCachedValue(response), savedAt: 0 },
        ],
      ];
  }
}
