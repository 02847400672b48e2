import type {
  Attempt,
  DailyActivity,
  MockResult,
  Progress,
  Question,
  Streak,
} from '../../api';
import { rules } from '../../catalog/rules';
import { addDays, type LocalDate } from '../../utils/dates';
import { findDailyActivity, getStreakDayFraction } from '../progress';
import { getOutcome, XP_BY_OUTCOME } from '../results';
import { addResult, createChapterProgress } from './chapterProgress';

export type Answer = {
  kind: 'answer';
  question: Question;
  attempt: Attempt;
  /** Answers with the same id change a chapter's status together, as those of a timed test do. */
  stepId: string;
};

/** Something that the child did, and that the server's last response does not include. */
export type LocalEvent =
  | Answer
  | { kind: 'visit'; date: LocalDate; seconds: number }
  | { kind: 'notesRead'; chapterId: string }
  | { kind: 'mock'; result: MockResult };

const RECENT_DAY_COUNT = 7;

/** A streak is current on its last day and on the day after. */
const DAYS_UNTIL_EXPIRY = 2;

/** The answers among `events`, in the order in which the server grades them. */
export function listAnswers(events: LocalEvent[]): Answer[] {
  const getSortKey = ({ attempt }: Answer) => attempt.answeredAt + attempt.id;
  return events
    .filter(event => event.kind === 'answer')
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

function overlayDays(
  days: DailyActivity[],
  events: LocalEvent[],
): DailyActivity[] {
  const dayByDate = new Map(days.map(day => [day.date, day]));
  function addActivity(
    date: LocalDate,
    seconds: number,
    questionCount: number,
  ) {
    const day = { ...(dayByDate.get(date) ?? findDailyActivity([], date)) };
    day.seconds += seconds;
    day.questionCount += questionCount;
    dayByDate.set(date, {
      ...day,
      countsForStreak: getStreakDayFraction(day) === 1,
    });
  }
  for (const event of events) {
    if (event.kind === 'visit') {
      addActivity(event.date, event.seconds, 0);
    } else if (event.kind === 'answer') {
      const { localDate, timeSec, chosenIndex } = event.attempt;
      addActivity(localDate, timeSec, chosenIndex === null ? 0 : 1);
    }
  }
  return [...dayByDate.values()]
    .filter(({ seconds, questionCount }) => seconds > 0 || questionCount > 0)
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** Consecutive dates that count for the streak. */
type DateSpan = { firstDate: LocalDate; length: number };

function getLastDate({ firstDate, length }: DateSpan): LocalDate {
  return addDays(firstDate, length - 1);
}

/** The server's run stays one span, so that the cost does not grow with its length. */
function listStreakSpans(
  { expiresOn, length }: Streak,
  days: DailyActivity[],
): DateSpan[] {
  const daySpans = days
    .filter(day => day.countsForStreak)
    .map(({ date }) => ({ firstDate: date, length: 1 }));
  if (expiresOn === null || length === 0) {
    return daySpans;
  }
  const run = {
    firstDate: addDays(expiresOn, 1 - DAYS_UNTIL_EXPIRY - length),
    length,
  };
  return [
    ...daySpans.filter(({ firstDate }) => firstDate < run.firstDate),
    run,
    ...daySpans.filter(({ firstDate }) => firstDate > getLastDate(run)),
  ];
}

function overlayStreak(streak: Streak, days: DailyActivity[]): Streak {
  return listStreakSpans(streak, days).reduce<Streak>(
    (run, span) => {
      const isContinued =
        run.expiresOn !== null && span.firstDate < run.expiresOn;
      const length = span.length + (isContinued ? run.length : 0);
      return {
        length,
        best: Math.max(run.best, length),
        expiresOn: addDays(getLastDate(span), DAYS_UNTIL_EXPIRY),
      };
    },
    { length: 0, best: streak.best, expiresOn: null },
  );
}

function overlayChapters(
  chapters: Progress['chapters'],
  events: LocalEvent[],
): Progress['chapters'] {
  const chapterById = new Map(
    chapters.map(chapter => [chapter.chapterId, chapter]),
  );
  const getChapter = (chapterId: string) =>
    chapterById.get(chapterId) ?? createChapterProgress(chapterId);
  const answers = listAnswers(events);
  const getStepKey = ({ stepId, question }: Answer) =>
    `${stepId}/${question.chapterId}`;
  const lastAnswerByStep = new Map(
    answers.map(answer => [getStepKey(answer), answer]),
  );
  for (const answer of answers) {
    const { question, attempt } = answer;
    const result = {
      isCorrect: attempt.chosenIndex === question.correctIndex,
      topicId: question.topicId,
      isMidStep: lastAnswerByStep.get(getStepKey(answer)) !== answer,
    };
    chapterById.set(question.chapterId, {
      ...addResult(getChapter(question.chapterId), result),
      lastAttemptAt: attempt.answeredAt,
    });
  }
  for (const { chapterId } of events.filter(
    event => event.kind === 'notesRead',
  )) {
    chapterById.set(chapterId, { ...getChapter(chapterId), notesRead: true });
  }
  return [...chapterById.values()];
}

function overlayMocks(mocks: MockResult[], events: LocalEvent[]): MockResult[] {
  const localResults = events
    .filter(event => event.kind === 'mock')
    .map(({ result }) => result);
  const resultById = new Map(
    [...mocks, ...localResults].map(result => [result.sessionId, result]),
  );
  return [...resultById.values()].sort((a, b) =>
    a.submittedAt.localeCompare(b.submittedAt),
  );
}

/** The server's expected response once it has `events`, except for badges, which only it awards. */
export function overlayProgress(
  progress: Progress,
  events: LocalEvent[],
): Progress {
  if (events.length === 0) {
    return progress;
  }
  const xp = listAnswers(events).reduce(
    (total, { question, attempt }) =>
      total + XP_BY_OUTCOME[getOutcome(question, attempt.chosenIndex)],
    progress.xp,
  );
  const days = overlayDays(progress.recentDays, events);
  return {
    ...progress,
    xp,
    level: Math.floor(xp / rules.xp.perLevel) + 1,
    streak: overlayStreak(progress.streak, days),
    recentDays: days.slice(-RECENT_DAY_COUNT),
    chapters: overlayChapters(progress.chapters, events),
    mocks: overlayMocks(progress.mocks, events),
  };
}
