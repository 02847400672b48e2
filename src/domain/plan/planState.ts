import type {
  ChapterProgress,
  Child,
  Exam,
  Progress,
  Subject,
} from '../../api';
import { findBlueprint } from '../../catalog/blueprints';
import { getChapter, listChapters, type Chapter } from '../../catalog/chapters';
import { getOlympiad } from '../../catalog/olympiads';
import { rules } from '../../catalog/rules';
import { toDayNumber, toLocalDate, type LocalDate } from '../../utils/dates';
import { listExamChapters, listExams, listUpcomingExams } from '../exams';
import { findChapterProgress } from '../progress';

/** A subject's last chapter weighs this much less than its first, which keeps book order and mixes subjects. */
const BOOK_ORDER_DISCOUNT = 0.3;

export type PlanExam = {
  olympiadId: string;
  /** The exam's main subject. Others, such as Reasoning, may be shared with other exams. */
  subject: Subject;
  examDay: number;
  /** Null for an Olympiad that this version has no paper for. */
  mockMinutes: number | null;
  lastMockDay: number | null;
  /** Each covered chapter's marks in a paper of 100. */
  weightByChapterId: Map<string, number>;
};

export type PlanChapter = {
  id: string;
  subject: Subject;
  attemptCount: number;
  isNotesRead: boolean;
  /** Of the recent attempts; 1 before the first. */
  accuracy: number;
  lastAttemptDay: number;
};

/** All that the plan reads. Dates are day numbers, since a forecast steps through hundreds of them. */
export type PlanState = {
  day: number;
  dailyMinutes: number;
  dueCount: number;
  /** In date order. */
  exams: PlanExam[];
  chapters: PlanChapter[];
};

export type PlanInput = {
  child: Child;
  progress: Progress;
  /** Questions due for revision. */
  dueCount: number;
  today: LocalDate;
};

function getBookOrderFactor({ id, classLevel, subject }: Chapter): number {
  const subjectChapters = listChapters(classLevel, subject);
  const index = subjectChapters.findIndex(chapter => chapter.id === id);
  return 1 - (BOOK_ORDER_DISCOUNT * index) / subjectChapters.length;
}

/** Spreads each section's marks over its chapters. Without a blueprint, all chapters are worth the same. */
function getChapterWeights(olympiadId: string, { classLevel }: Child) {
  const chapters = listExamChapters(olympiadId, classLevel);
  const sections = findBlueprint(
    { olympiadId, stage: 1 },
    classLevel,
  )?.sections.map(
    ({ subject, chapterIds, questionCount, marksPerQuestion }) => ({
      marks: questionCount * marksPerQuestion,
      chapters: chapters.filter(
        chapter =>
          chapter.subject === subject &&
          (chapterIds?.includes(chapter.id) ?? true),
      ),
    }),
  ) ?? [{ marks: 1, chapters }];
  const totalMarks = sections.reduce((total, { marks }) => total + marks, 0);
  return new Map(
    chapters.map(chapter => {
      const marks = sections
        .filter(section => section.chapters.includes(chapter))
        .reduce(
          (total, section) => total + section.marks / section.chapters.length,
          0,
        );
      return [
        chapter.id,
        ((100 * marks) / totalMarks) * getBookOrderFactor(chapter),
      ];
    }),
  );
}

function toPlanExam(
  { olympiadId, examDate }: Exam,
  { child, progress }: PlanInput,
): PlanExam {
  const lastMock = progress.mocks
    .filter(mock => mock.olympiadId === olympiadId)
    .at(-1);
  return {
    olympiadId,
    subject: getOlympiad(olympiadId).subject,
    examDay: toDayNumber(examDate),
    mockMinutes:
      findBlueprint({ olympiadId, stage: 1 }, child.classLevel)
        ?.durationMinutes ?? null,
    lastMockDay: lastMock
      ? toDayNumber(toLocalDate(lastMock.submittedAt))
      : null,
    weightByChapterId: getChapterWeights(olympiadId, child),
  };
}

export function toPlanChapter(id: string, progress: Progress): PlanChapter {
  const chapter = findChapterProgress(progress, id);
  return {
    id,
    subject: getChapter(id).subject,
    attemptCount: chapter?.attempted ?? 0,
    isNotesRead: chapter?.notesRead ?? false,
    accuracy: chapter?.recentAttempted
      ? chapter.recentCorrect / chapter.recentAttempted
      : 1,
    lastAttemptDay: chapter?.lastAttemptAt
      ? toDayNumber(toLocalDate(chapter.lastAttemptAt))
      : 0,
  };
}

/** Once every exam has passed, the plan uses the chapters of all of them. */
export function buildPlanState(input: PlanInput): PlanState {
  const { child, progress, dueCount, today } = input;
  const upcomingExams = listUpcomingExams(child, today);
  const exams = (
    upcomingExams.length > 0 ? upcomingExams : listExams(child)
  ).map(exam => toPlanExam(exam, input));
  const chapterIds = new Set(
    exams.flatMap(({ weightByChapterId }) => [...weightByChapterId.keys()]),
  );
  return {
    day: toDayNumber(today),
    dailyMinutes: child.dailyMinutes,
    dueCount,
    exams,
    chapters: [...chapterIds].map(id => toPlanChapter(id, progress)),
  };
}

export function filterByExam(
  exam: PlanExam,
  chapters: PlanChapter[],
): PlanChapter[] {
  return chapters.filter(({ id }) => exam.weightByChapterId.has(id));
}

/** The practices that the chapter needs before it has enough answers to be Ready. */
export function countPracticesToCover({ attemptCount }: PlanChapter): number {
  return Math.ceil(
    Math.max(0, rules.chapterReady.minAttemptCount - attemptCount) /
      rules.session.practiceQuestionCount,
  );
}

export function isCovered({ attemptCount }: PlanChapter): boolean {
  return attemptCount >= rules.chapterReady.minAttemptCount;
}

export function isWeak({ accuracy }: PlanChapter): boolean {
  return accuracy < rules.chapterReady.minAccuracy;
}

/** A mock adds a few attempts to every chapter, so fewer than one practice's worth do not count. */
export function isOpened({
  attemptCount,
  isNotesRead,
}: Pick<PlanChapter, 'attemptCount' | 'isNotesRead'>): boolean {
  return isNotesRead || attemptCount >= rules.session.practiceQuestionCount;
}

/** True for a chapter that is in progress but not opened, as a mock leaves most. */
export function isOnlyTried(
  chapterProgress: ChapterProgress | undefined,
): boolean {
  return (
    chapterProgress?.status === 'in_progress' &&
    !isOpened({
      attemptCount: chapterProgress.attempted,
      isNotesRead: chapterProgress.notesRead,
    })
  );
}
