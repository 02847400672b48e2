import { rules } from '../../catalog/rules';
import { getWeekday, type Weekday } from '../../utils/dates';
import {
  countPracticesToCover,
  isCovered,
  isOpened,
  isWeak,
  type PlanChapter,
  type PlanExam,
  type PlanState,
} from './planState';
import {
  findNextMockExam,
  isMockDay,
  listLeadChapters,
  rankChapters,
} from './priorities';

export const NOTES_MINUTES = 5;
export const PRACTICE_MINUTES = 7;
export const REVISION_QUESTIONS_PER_MINUTE = 2;
export const MAX_TASK_COUNT = 4;

const MAX_REVISION_SHARE = 0.3;
const MAX_PRACTICES_PER_CHAPTER = 4;
/** No new chapter starts this close to an exam. */
export const FINAL_DAY_COUNT = 3;
/** On these days the weakest covered chapter comes before new work. */
const WEAK_CHAPTER_WEEKDAYS: Weekday[] = ['Wed', 'Sun'];

export type ChapterWork = {
  chapter: PlanChapter;
  hasNotes: boolean;
  practiceCount: number;
};

type DaySchedule = {
  revisionCount: number;
  mockExam: PlanExam | undefined;
  chapterWork: ChapterWork[];
};

function countRevisionQuestions({ dueCount, dailyMinutes }: PlanState) {
  return Math.min(
    dueCount,
    rules.session.maxRevisionQuestionCount,
    Math.floor(dailyMinutes * MAX_REVISION_SHARE) *
      REVISION_QUESTIONS_PER_MINUTE,
  );
}

/** The opened chapters of the exams that are in their final days. */
function listFinalChapters(
  { exams, day }: PlanState,
  chapters: PlanChapter[],
): PlanChapter[] {
  const finalExams = exams.filter(
    ({ examDay }) => examDay >= day && examDay - day <= FINAL_DAY_COUNT,
  );
  return chapters.filter(
    chapter =>
      isOpened(chapter) &&
      finalExams.some(exam => exam.weightByChapterId.has(chapter.id)),
  );
}

/** Fills `minutes` with at most `maxChapterCount` chapters. */
function scheduleChapters(
  state: PlanState,
  minutes: number,
  maxChapterCount: number,
): ChapterWork[] {
  const chapterWork: ChapterWork[] = [];
  let minutesLeft = minutes;

  /** Adds as much of the chapter as fits, if that includes `minPracticeCount` practices. */
  function addChapter(chapter: PlanChapter | undefined, minPracticeCount = 1) {
    if (
      !chapter ||
      minutesLeft < Math.min(NOTES_MINUTES, PRACTICE_MINUTES) ||
      chapterWork.length === maxChapterCount ||
      chapterWork.some(work => work.chapter === chapter)
    ) {
      return;
    }
    const hasNotes = !isOpened(chapter);
    const notesMinutes = hasNotes ? NOTES_MINUTES : 0;
    const practiceCount = Math.min(
      Math.max(1, countPracticesToCover(chapter)),
      Math.floor((minutesLeft - notesMinutes) / PRACTICE_MINUTES),
    );
    if (practiceCount >= (hasNotes ? minPracticeCount : 1)) {
      chapterWork.push({ chapter, hasNotes, practiceCount });
      minutesLeft -= notesMinutes + practiceCount * PRACTICE_MINUTES;
    }
  }

  const ranked = rankChapters(state);
  const finalChapters = listFinalChapters(state, ranked);
  if (finalChapters.length > 0) {
    finalChapters.forEach(chapter => addChapter(chapter));
  } else {
    const leadChapters = listLeadChapters(state, ranked);
    const candidates = [...leadChapters, ...ranked];
    const uncovered = candidates.filter(chapter => !isCovered(chapter));
    if (WEAK_CHAPTER_WEEKDAYS.includes(getWeekday(state.day))) {
      addChapter(ranked.filter(isCovered).find(isWeak));
    }
    // The lead exam gets its turn even if only the notes fit.
    addChapter(leadChapters[0], 0);
    uncovered.forEach(chapter => addChapter(chapter));
    if (chapterWork.every(({ practiceCount }) => practiceCount > 0)) {
      addChapter(
        uncovered.find(
          chapter =>
            !isOpened(chapter) &&
            chapterWork.every(work => work.chapter !== chapter),
        ),
        0,
      );
    }
    candidates.filter(isCovered).forEach(chapter => addChapter(chapter));
  }

  // A long day has more minutes than its few chapters need.
  for (let count = 1; count < MAX_PRACTICES_PER_CHAPTER; count += 1) {
    for (const work of chapterWork) {
      if (work.practiceCount === count && minutesLeft >= PRACTICE_MINUTES) {
        work.practiceCount += 1;
        minutesLeft -= PRACTICE_MINUTES;
      }
    }
  }
  return chapterWork;
}

/** The work of `state.day`. It depends on no earlier plan, so a missed day leaves no backlog. */
export function scheduleDay(state: PlanState): DaySchedule {
  const mockExam = isMockDay(state.day) ? findNextMockExam(state) : undefined;
  const revisionCount = countRevisionQuestions(state);
  const minutes =
    state.dailyMinutes -
    Math.ceil(revisionCount / REVISION_QUESTIONS_PER_MINUTE) -
    (mockExam?.mockMinutes ?? 0);
  const maxChapterCount =
    MAX_TASK_COUNT - Number(revisionCount > 0) - Number(mockExam !== undefined);
  return {
    revisionCount,
    mockExam,
    chapterWork: scheduleChapters(state, minutes, maxChapterCount),
  };
}
