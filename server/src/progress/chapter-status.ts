import { rules } from '../rules.js';
import type { ChapterStatus } from './schemas.js';

const { minAttemptCount, minAccuracy } = rules.chapterReady;

/** A child's attempts at one chapter, folded in time order. */
export interface ChapterState {
  attemptCount: number;
  /** Attempts with a chosen option, which leaves out a test's unanswered questions. */
  answeredCount: number;
  correctCount: number;
  /** Whether each of the last `minAttemptCount` attempts was correct, oldest first. */
  recentResults: boolean[];
  isReady: boolean;
  firstAnsweredAt: Date | null;
  firstReadyAt: Date | null;
  lastAttemptAt: Date | null;
}

export interface ChapterAttempt {
  isCorrect: boolean;
  chosenIndex: number | null;
  answeredAt: Date;
  /** A later attempt of the same timed session follows. The two are graded as one step. */
  isMidStep: boolean;
}

export const INITIAL_CHAPTER_STATE: ChapterState = {
  attemptCount: 0,
  answeredCount: 0,
  correctCount: 0,
  recentResults: [],
  isReady: false,
  firstAnsweredAt: null,
  firstReadyAt: null,
  lastAttemptAt: null,
};

export function countCorrect(results: boolean[]): number {
  return results.filter(Boolean).length;
}

function appendResult(results: boolean[], isCorrect: boolean): boolean[] {
  return [...results, isCorrect].slice(-minAttemptCount);
}

function meetsRecentAccuracy(results: boolean[]): boolean {
  return (
    results.length === minAttemptCount &&
    countCorrect(results) >= minAccuracy * minAttemptCount
  );
}

/** Becoming ready takes overall and recent accuracy; staying ready takes recent accuracy only. */
export function advanceChapterState(
  state: ChapterState,
  attempt: ChapterAttempt,
): ChapterState {
  const isAnswered = attempt.chosenIndex !== null;
  const attemptCount = state.attemptCount + 1;
  const correctCount = state.correctCount + Number(attempt.isCorrect);
  const recentResults = appendResult(state.recentResults, attempt.isCorrect);
  const isReady = attempt.isMidStep
    ? state.isReady
    : meetsRecentAccuracy(recentResults) &&
      (state.isReady || correctCount >= minAccuracy * attemptCount);
  return {
    attemptCount,
    answeredCount: state.answeredCount + Number(isAnswered),
    correctCount,
    recentResults,
    isReady,
    firstAnsweredAt:
      state.firstAnsweredAt ?? (isAnswered ? attempt.answeredAt : null),
    firstReadyAt: state.firstReadyAt ?? (isReady ? attempt.answeredAt : null),
    lastAttemptAt: attempt.answeredAt,
  };
}

/**
 * Takes the latest attempts, `undone`, out of `state`. `preceding` are the last
 * `minAttemptCount` attempts before them. Both are oldest first.
 * Returns null if readiness at that point depends on older attempts.
 */
export function rewindChapterState(
  state: ChapterState,
  preceding: ChapterAttempt[],
  undone: ChapterAttempt[],
): ChapterState | null {
  const [firstUndone] = undone;
  const lastKept = preceding.at(-1);
  if (!firstUndone) {
    return state;
  }
  const keepIfEarlier = (time: Date | null) =>
    time && time < firstUndone.answeredAt ? time : null;
  const attemptCount = state.attemptCount - undone.length;
  const correctCount =
    state.correctCount - countCorrect(undone.map(({ isCorrect }) => isCorrect));
  const recentResults = preceding.map(({ isCorrect }) => isCorrect);
  const firstReadyAt = keepIfEarlier(state.firstReadyAt);
  const isReady = firstReadyAt !== null && meetsRecentAccuracy(recentResults);
  const isUndetermined = lastKept?.isMidStep
    ? firstReadyAt !== null
    : isReady && correctCount < minAccuracy * attemptCount;
  if (isUndetermined) {
    return null;
  }
  return {
    attemptCount,
    answeredCount:
      state.answeredCount -
      undone.filter(({ chosenIndex }) => chosenIndex !== null).length,
    correctCount,
    recentResults,
    isReady,
    firstAnsweredAt: keepIfEarlier(state.firstAnsweredAt),
    firstReadyAt,
    lastAttemptAt: lastKept?.answeredAt ?? null,
  };
}

export function getChapterStatus({
  isReady,
  attemptCount,
}: ChapterState): ChapterStatus {
  if (isReady) {
    return 'ready';
  }
  return attemptCount > 0 ? 'in_progress' : 'not_started';
}

/** Returns the fewest further correct answers that make the chapter ready. */
export function countCorrectAnswersToReady(state: ChapterState): number {
  if (state.isReady) {
    return 0;
  }
  let countForRecentAccuracy = 0;
  for (
    let results = state.recentResults;
    !meetsRecentAccuracy(results);
    results = appendResult(results, true)
  ) {
    countForRecentAccuracy += 1;
  }
  // Solves (correctCount + n) / (attemptCount + n) >= minAccuracy for n.
  const countForOverallAccuracy = Math.ceil(
    (minAccuracy * state.attemptCount - state.correctCount) / (1 - minAccuracy),
  );
  return Math.max(countForRecentAccuracy, countForOverallAccuracy);
}
