import { badgeDetails } from '../src/catalog/badges';
import { rules } from '../src/catalog/rules';
import { listDates } from '../src/utils/dates';

export const FRACTIONS = 'math-7-1-8';
export const NUMBER_PLAY = 'math-7-1-6';

export const PARENT = { id: 'parent', email: 'parent@example.com' };
export const OTHER_PARENT = { id: 'other-parent', email: 'other@example.com' };

/** Converts an India time such as "2027-01-10 16:00" to epoch milliseconds. */
export function toInstant(localDateTime: string) {
  return Date.parse(`${localDateTime.replace(' ', 'T')}+05:30`);
}

export function buildChild(fields = {}) {
  return {
    id: 'asha',
    name: 'Asha',
    classLevel: 7,
    targetOlympiadId: 'sof-imo',
    examDate: '2027-02-09',
    otherExams: [],
    dailyMinutes: rules.dailyMinutes.default,
    createdAt: '2026-12-01T04:30:00.000Z',
    ...fields,
  };
}

export const ASHA = buildChild();
export const KABIR = buildChild({ id: 'kabir', name: 'Kabir' });

/** Option A is the right one. */
export function buildQuestion(number = 1, fields = {}) {
  return {
    id: `question-${number}`,
    chapterId: FRACTIONS,
    difficulty: 'easy',
    format: 'direct',
    stem: `Stem ${number}`,
    options: ['one', 'two', 'three', 'four'],
    correctIndex: 0,
    solution: `Solution ${number}`,
    commonMistakes: [`Mistake ${number}`],
    source: 'seed',
    topicId: null,
    templateId: null,
    passage: null,
    figure: null,
    optionFigures: null,
    solutionFigure: null,
    mistakeOptionIndexes: [null],
    ...fields,
  };
}

export function buildQuestions(count: number) {
  return Array.from({ length: count }, (_, index) => buildQuestion(index + 1));
}

export function buildAttempt(number = 1, fields = {}) {
  return {
    id: `attempt-${number}`,
    questionId: `question-${number}`,
    chosenIndex: 0,
    timeSec: 10,
    answeredAt: '2027-01-10T10:30:00.000Z',
    localDate: '2027-01-10',
    ...fields,
  };
}

/** A slot for each of `questions`, of which a null one has not arrived. */
export function buildSlots(questions) {
  return questions.map(question => ({
    chapterId: question?.chapterId ?? FRACTIONS,
    difficulty: question?.difficulty ?? 'easy',
    questionId: question?.id ?? null,
  }));
}

/** The server's reply to a `NewSession` request: complete, unless `fields` says otherwise. */
export function buildSession(request, fields = {}) {
  const count = request.count ?? rules.session.practiceQuestionCount;
  const { questions = buildQuestions(count) } = fields;
  return {
    chapterIds: [request.chapterId ?? FRACTIONS],
    timed: false,
    level: request.kind === 'practice' ? 'exam' : null,
    mock: null,
    ...request,
    count,
    status:
      questions.length < rules.session.batchSize ? 'generating' : 'active',
    styleOlympiadId: 'sof-imo',
    submittedAt: null,
    durationSec: 0,
    timeLimitSec: request.timed
      ? count * rules.session.secondsPerTimedQuestion
      : null,
    sections: [],
    slots: buildSlots(
      Array.from({ length: count }, (_, index) => questions[index]),
    ),
    questions,
    pendingBatches: [],
    attempts: [],
    ...fields,
  };
}

export function buildPendingBatch(fields = {}) {
  return { chapterId: FRACTIONS, difficulty: 'easy', count: 5, ...fields };
}

export function buildTestChoices(fields = {}) {
  return {
    chapterIds: [FRACTIONS],
    count: 25,
    mix: rules.session.defaultMix,
    timed: true,
    ...fields,
  };
}

export function buildBadges(earnedCodes: string[] = []) {
  return Object.keys(badgeDetails).map(code => {
    const isEarned = earnedCodes.includes(code);
    return {
      code,
      earnedAt: isEarned ? '2027-01-09T10:30:00.000Z' : null,
      progress: isEarned ? 3 : 0,
      target: 3,
    };
  });
}

export function buildChapterProgress(chapterId: string, fields = {}) {
  return {
    chapterId,
    notesRead: true,
    attempted: 10,
    correct: 7,
    recentAttempted: 10,
    recentCorrect: 7,
    recentResults: Array.from({ length: 10 }, (_, index) => index < 7),
    status: 'in_progress',
    correctAnswersToReady: 10,
    lastAttemptAt: '2027-01-09T10:30:00.000Z',
    topics: [],
    ...fields,
  };
}

export function buildProgress(fields = {}) {
  return {
    xp: 0,
    level: 1,
    streak: { length: 0, best: 0, expiresOn: null },
    recentDays: [],
    chapters: [],
    mocks: [],
    badges: buildBadges(),
    ...fields,
  };
}

export function buildDailyActivity(date: string, fields = {}) {
  return {
    date,
    seconds: 0,
    questionCount: 0,
    countsForStreak: false,
    ...fields,
  };
}

/** One item for each of `dueDates`, holding questions 1, 2, and so on. */
export function buildRevision(dueDates: string[] = []) {
  return {
    items: dueDates.map((dueDate, index) => ({
      dueDate,
      intervalDays: 1,
      question: buildQuestion(index + 1),
    })),
    dueCounts: dueDates.map(dueDate => ({
      dueDate,
      subject: 'math',
      count: 1,
    })),
  };
}

export function buildWeeklyReport(weekStart: string, secondsByDate = {}) {
  const days = listDates(weekStart, 7).map(date =>
    buildDailyActivity(date, { seconds: secondsByDate[date] ?? 0 }),
  );
  const score = { attempted: 10, correct: 6 };
  return {
    weekStart,
    days,
    totalSeconds: days.reduce((total, { seconds }) => total + seconds, 0),
    ...score,
    subjects: [{ subject: 'math', ...score }],
    weakChapters: [{ chapterId: FRACTIONS, ...score }],
    previousWeek: { totalSeconds: 600, attempted: 10, correct: 5 },
    streak: { length: 2, best: 4, expiresOn: '2027-01-11' },
  };
}

export function buildTutorThread(replyText = 'Start with the denominators.') {
  return {
    id: 'thread',
    questionId: 'question-1',
    turns: [
      {
        id: 'turn-1',
        role: 'tutor',
        text: replyText,
        at: '2027-01-10T10:30:00.000Z',
      },
    ],
    remainingMessageCount: rules.tutor.maxMessageCount,
  };
}
