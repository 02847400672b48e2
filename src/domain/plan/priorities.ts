import { getWeekday, type Weekday } from '../../utils/dates';
import {
  countPracticesToCover,
  filterByExam,
  isCovered,
  isOpened,
  isWeak,
  type PlanChapter,
  type PlanExam,
  type PlanState,
} from './planState';

/** The days in the order in which exams are given them. The first ones have no mock and no weak chapter. */
const LEAD_WEEKDAYS: Weekday[] = [
  'Mon',
  'Thu',
  'Tue',
  'Fri',
  'Wed',
  'Sun',
  'Sat',
];
/** An exam whose subject has had no answer for longer than this takes the day. */
const MAX_IDLE_DAY_COUNT = 7;
/** Keeps an exam's proximity finite on its own day. */
const PROXIMITY_OFFSET_DAYS = 7;
/** After this many days without an answer, a covered chapter weighs double. */
const STALE_DAY_COUNT = 14;

const MOCK_WINDOW_DAYS = 42;
export const MIN_DAYS_FROM_MOCK_TO_EXAM = 2;
const MIN_DAYS_BETWEEN_MOCKS = 5;
/** No mock is scheduled before this many answers in the exam's chapters. */
const MIN_ATTEMPT_COUNT_FOR_MOCK = 30;
const MOCK_WEEKDAYS: Weekday[] = ['Sat', 'Sun'];

function getProximity({ examDay }: PlanExam, day: number): number {
  return 1 / (Math.max(0, examDay - day) + PROXIMITY_OFFSET_DAYS);
}

/** Opened chapters come before new ones, and weak ones before those that only need refreshing. */
function getRank(chapter: PlanChapter): number {
  if (!isCovered(chapter)) {
    return isOpened(chapter) ? 0 : 1;
  }
  return isWeak(chapter) ? 2 : 3;
}

function getPriority(chapter: PlanChapter, { exams, day }: PlanState): number {
  const marks = exams.reduce(
    (total, exam) =>
      total +
      (exam.weightByChapterId.get(chapter.id) ?? 0) * getProximity(exam, day),
    0,
  );
  const weakness = 1.25 - chapter.accuracy;
  const staleness = isCovered(chapter)
    ? 1 + Math.min(1, (day - chapter.lastAttemptDay) / STALE_DAY_COUNT)
    : 1;
  return marks * weakness * staleness;
}

/** The state's chapters, the most useful first. */
export function rankChapters(state: PlanState): PlanChapter[] {
  return state.chapters
    .map(chapter => ({
      chapter,
      rank: getRank(chapter),
      priority: getPriority(chapter, state),
    }))
    .sort((a, b) => a.rank - b.rank || b.priority - a.priority)
    .map(({ chapter }) => chapter);
}

/** Allocates `dayCount` days to the exams by their work per day left, counting one that each already has. */
function allocateSpareDays(
  { exams, chapters, day }: PlanState,
  dayCount: number,
): PlanExam[] {
  return exams
    .flatMap(exam => {
      const urgency =
        filterByExam(exam, chapters).reduce(
          (total, chapter) => total + countPracticesToCover(chapter),
          1,
        ) * getProximity(exam, day);
      return Array.from({ length: dayCount }, (_, index) => ({
        exam,
        claim: urgency / (index + 2),
      }));
    })
    .sort((a, b) => b.claim - a.claim)
    .slice(0, dayCount)
    .map(({ exam }) => exam);
}

function findIdleExam({ exams, chapters, day }: PlanState) {
  return exams.find(({ subject }) =>
    chapters.every(
      chapter =>
        chapter.subject !== subject ||
        day - chapter.lastAttemptDay > MAX_IDLE_DAY_COUNT,
    ),
  );
}

/** Those of `ranked` that lead the day. Each exam has one day a week for its main subject, so none is starved. */
export function listLeadChapters(
  state: PlanState,
  ranked: PlanChapter[],
): PlanChapter[] {
  const { exams, day } = state;
  if (exams.length === 1) {
    return ranked;
  }
  const dayIndex = LEAD_WEEKDAYS.indexOf(getWeekday(day));
  const owner = findIdleExam(state) ?? exams[dayIndex];
  if (owner) {
    return ranked.filter(({ subject }) => subject === owner.subject);
  }
  const exam = allocateSpareDays(state, LEAD_WEEKDAYS.length - exams.length)[
    dayIndex - exams.length
  ];
  return exam ? filterByExam(exam, ranked) : ranked;
}

/** The exam whose mock is next: one in its last week, else the one that has waited longest. */
export function findNextMockExam({
  exams,
  chapters,
  day,
}: PlanState): PlanExam | undefined {
  const candidates = exams.filter(
    exam =>
      exam.mockMinutes !== null &&
      exam.examDay - day >= MIN_DAYS_FROM_MOCK_TO_EXAM &&
      exam.examDay - day <= MOCK_WINDOW_DAYS &&
      filterByExam(exam, chapters).reduce(
        (total, { attemptCount }) => total + attemptCount,
        0,
      ) >= MIN_ATTEMPT_COUNT_FOR_MOCK,
  );
  const hasRecentMock = exams.some(
    ({ lastMockDay }) =>
      lastMockDay !== null && day - lastMockDay < MIN_DAYS_BETWEEN_MOCKS,
  );
  if (hasRecentMock) {
    return undefined;
  }
  return (
    candidates.find(
      ({ examDay }) => examDay - day < MIN_DAYS_FROM_MOCK_TO_EXAM + 7,
    ) ??
    candidates.sort((a, b) => (a.lastMockDay ?? 0) - (b.lastMockDay ?? 0))[0]
  );
}

export function isMockDay(day: number): boolean {
  return MOCK_WEEKDAYS.includes(getWeekday(day));
}

/** The chapter that the plan takes next for the Olympiad. */
export function findNextChapter(
  state: PlanState,
  olympiadId: string,
): PlanChapter | undefined {
  const exam = state.exams.find(each => each.olympiadId === olympiadId);
  return exam && filterByExam(exam, rankChapters(state))[0];
}
