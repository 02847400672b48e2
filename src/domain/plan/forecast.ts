import { rules } from '../../catalog/rules';
import { formatDate, fromDayNumber, type LocalDate } from '../../utils/dates';
import {
  filterByExam,
  isCovered,
  type PlanExam,
  type PlanState,
} from './planState';
import { FINAL_DAY_COUNT, scheduleDay } from './scheduleDay';

/** The minutes a day that a parent can choose. */
export const DAILY_MINUTES_CHOICES = [10, 15, 20, 25, 30, 45, 60, 90];

export type Forecast =
  | { outlook: 'covered' }
  | { outlook: 'on_track'; coveredBy: LocalDate }
  | {
      outlook: 'short';
      /** How many of the exam's chapters are covered by the day before it. */
      coveredCount: number;
      chapterCount: number;
      /** The smallest choice that covers them all, if one does. */
      neededMinutes: number | null;
    };

/** Applies one day's schedule. Each newly practised chapter is assumed weak, which is the worst case. */
function advanceDay(state: PlanState): PlanState {
  const { mockExam, chapterWork } = scheduleDay(state);
  const { day } = state;
  return {
    ...state,
    day: day + 1,
    exams: state.exams
      .filter(({ examDay }) => examDay > day)
      .map(exam => (exam === mockExam ? { ...exam, lastMockDay: day } : exam)),
    chapters: state.chapters.map(chapter => {
      const work = chapterWork.find(each => each.chapter === chapter);
      return work
        ? {
            ...chapter,
            isNotesRead: true,
            attemptCount:
              chapter.attemptCount +
              work.practiceCount * rules.session.practiceQuestionCount,
            accuracy: isCovered(chapter) ? chapter.accuracy : 0.5,
            lastAttemptDay: day,
          }
        : chapter;
    }),
  };
}

/** Follows the plan from tomorrow, with a full share of revision each day, until `exam` is covered or arrives. */
function simulateCoverage(initialState: PlanState, exam: PlanExam) {
  let state = {
    ...initialState,
    day: initialState.day + 1,
    dueCount: Infinity,
  };
  const countCovered = () =>
    filterByExam(exam, state.chapters).filter(isCovered).length;
  const chapterCount = exam.weightByChapterId.size;
  while (state.day < exam.examDay && countCovered() < chapterCount) {
    state = advanceDay(state);
  }
  const coveredCount = countCovered();
  return {
    coveredCount,
    chapterCount,
    coveredDay: coveredCount === chapterCount ? state.day - 1 : null,
  };
}

/** Undefined for an exam that is today or has passed, and for a shortfall in its final days, when no new chapter starts. */
export function forecastExam(
  state: PlanState,
  olympiadId: string,
): Forecast | undefined {
  const exam = state.exams.find(each => each.olympiadId === olympiadId);
  if (!exam || exam.examDay <= state.day) {
    return undefined;
  }
  if (filterByExam(exam, state.chapters).every(isCovered)) {
    return { outlook: 'covered' };
  }
  const { coveredDay, ...counts } = simulateCoverage(state, exam);
  if (coveredDay !== null) {
    return { outlook: 'on_track', coveredBy: fromDayNumber(coveredDay) };
  }
  if (exam.examDay - state.day <= FINAL_DAY_COUNT) {
    return undefined;
  }
  const neededMinutes = DAILY_MINUTES_CHOICES.find(
    dailyMinutes =>
      dailyMinutes > state.dailyMinutes &&
      simulateCoverage({ ...state, dailyMinutes }, exam).coveredDay !== null,
  );
  return { outlook: 'short', ...counts, neededMinutes: neededMinutes ?? null };
}

export function describeForecast(
  forecast: Forecast,
  dailyMinutes: number,
): string {
  switch (forecast.outlook) {
    case 'covered':
      return 'Every chapter is covered. The plan now works on the weakest.';
    case 'on_track':
      return `At ${dailyMinutes} minutes a day, every chapter is covered by ${formatDate(forecast.coveredBy, 'short')}.`;
    case 'short': {
      const { coveredCount, chapterCount, neededMinutes } = forecast;
      const remedy =
        neededMinutes === null
          ? ''
          : ` With ${neededMinutes} minutes a day, they all fit.`;
      return coveredCount === 0
        ? `At ${dailyMinutes} minutes a day, no whole chapter fits before the exam, so the plan picks those worth the most marks.${remedy}`
        : `At ${dailyMinutes} minutes a day, about ${coveredCount} of the ${chapterCount} chapters fit before the exam. Those worth the most marks come first.${remedy}`;
    }
  }
}

export const OUTLOOK_LABELS: Record<Forecast['outlook'], string> = {
  covered: 'All covered',
  on_track: 'On track',
  short: 'Time is short',
};
