import type { Exam, MockResult } from '../../api';
import { getChapterTopic } from '../../catalog/chapters';
import { formatPercent } from '../../utils/text';
import { getExamName, listExamChapters, listUpcomingExams } from '../exams';
import { countChaptersByStatus, findChapterProgress } from '../progress';
import { forecastExam, type Forecast } from './forecast';
import {
  buildPlanState,
  isOnlyTried,
  isOpened,
  isWeak,
  type PlanInput,
  type PlanState,
} from './planState';
import { findNextMockExam, rankChapters } from './priorities';

const ADVICE_COUNT = 2;
const MIN_DUE_COUNT_FOR_ADVICE = 10;
/** Fewer answers say too little about a chapter. */
const MIN_ATTEMPT_COUNT_FOR_ADVICE = 10;

type Coverage = {
  exam: Exam;
  readyCount: number;
  inProgressCount: number;
  /** The part of `inProgressCount` that is not opened. */
  onlyTriedCount: number;
  chapterCount: number;
  /** Oldest first. */
  mocks: MockResult[];
};

export type Readiness = Coverage & { forecast: Forecast | undefined };

export type Advice = { title: string; reason: string } & (
  | { kind: 'chapter'; chapterId: string }
  | { kind: 'mock'; olympiadId: string }
  | { kind: 'revision' | 'minutes' }
);

export function assessCoverage(
  exam: Exam,
  { child, progress }: PlanInput,
): Coverage {
  const chapters = listExamChapters(exam.olympiadId, child.classLevel);
  return {
    exam,
    readyCount: countChaptersByStatus(chapters, progress, 'ready'),
    inProgressCount: countChaptersByStatus(chapters, progress, 'in_progress'),
    onlyTriedCount: chapters.filter(({ id }) =>
      isOnlyTried(findChapterProgress(progress, id)),
    ).length,
    chapterCount: chapters.length,
    mocks: progress.mocks.filter(mock => mock.olympiadId === exam.olympiadId),
  };
}

function adviseOnWeakness(state: PlanState): Advice | undefined {
  const [weakest] = state.chapters
    .filter(({ attemptCount }) => attemptCount >= MIN_ATTEMPT_COUNT_FOR_ADVICE)
    .filter(isWeak)
    .sort((a, b) => a.accuracy - b.accuracy);
  return (
    weakest && {
      kind: 'chapter',
      chapterId: weakest.id,
      title: `Go over ${getChapterTopic(weakest.id)}`,
      reason: `The weakest chapter, at ${formatPercent(weakest.accuracy, 1)} right lately`,
    }
  );
}

function adviseOnMock(state: PlanState): Advice | undefined {
  const exam = findNextMockExam(state);
  return (
    exam && {
      kind: 'mock',
      olympiadId: exam.olympiadId,
      title: `Sit a mock paper for ${getExamName(exam)}`,
      reason: `Keep ${exam.mockMinutes} quiet minutes free at the weekend`,
    }
  );
}

function adviseOnMinutes({ exam, forecast }: Readiness): Advice[] {
  return forecast?.outlook === 'short' && forecast.neededMinutes !== null
    ? [
        {
          kind: 'minutes',
          title: `Make time for ${forecast.neededMinutes} minutes a day`,
          reason: `That covers every chapter before ${getExamName(exam)}`,
        },
      ]
    : [];
}

function adviseOnRevision({ dueCount }: PlanState): Advice | undefined {
  return dueCount >= MIN_DUE_COUNT_FOR_ADVICE
    ? {
        kind: 'revision',
        title: 'Catch up on revision',
        reason: 'Past mistakes are waiting for another go',
      }
    : undefined;
}

function listAdvice(state: PlanState, readiness: Readiness[]): Advice[] {
  const weakness = adviseOnWeakness(state);
  const nextChapters = rankChapters(state)
    .filter(
      ({ id }) => weakness?.kind !== 'chapter' || weakness.chapterId !== id,
    )
    .slice(0, ADVICE_COUNT)
    .map((chapter): Advice => ({
      kind: 'chapter',
      chapterId: chapter.id,
      title: `${isOpened(chapter) ? 'Practise' : 'Start'} ${getChapterTopic(chapter.id)}`,
      reason: 'It can add the most marks now',
    }));
  return [
    weakness,
    adviseOnMock(state),
    readiness.flatMap(adviseOnMinutes)[0],
    adviseOnRevision(state),
    ...nextChapters,
  ]
    .filter(advice => advice !== undefined)
    .slice(0, ADVICE_COUNT);
}

/** Readiness for each upcoming exam, and the two things to do this week. */
export function buildOutlook(input: PlanInput) {
  const state = buildPlanState(input);
  const readiness = listUpcomingExams(input.child, input.today).map(exam => ({
    ...assessCoverage(exam, input),
    forecast: forecastExam(state, exam.olympiadId),
  }));
  return { readiness, advice: listAdvice(state, readiness) };
}

export type Outlook = ReturnType<typeof buildOutlook>;
