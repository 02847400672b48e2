import type { ChapterProgress, PracticeLevel } from '../api';
import type { ScoreBand } from './results';

/** Easiest first. */
export const PRACTICE_LEVELS = ['warm_up', 'exam', 'achievers'] as const;

const MIN_ANSWER_COUNT = 5;
const MIN_EXAM_ACCURACY = 0.5;
const MIN_ACHIEVERS_ACCURACY = 0.8;

/** The level that suits the chapter's recent answers. With too few answers, it is Exam. */
export function suggestLevel(
  chapterProgress:
    Pick<ChapterProgress, 'recentAttempted' | 'recentCorrect'> | undefined,
): PracticeLevel {
  if (!chapterProgress || chapterProgress.recentAttempted < MIN_ANSWER_COUNT) {
    return 'exam';
  }
  const accuracy =
    chapterProgress.recentCorrect / chapterProgress.recentAttempted;
  if (accuracy >= MIN_ACHIEVERS_ACCURACY) {
    return 'achievers';
  }
  return accuracy >= MIN_EXAM_ACCURACY ? 'exam' : 'warm_up';
}

/** The level to offer after a session: the next one up after a perfect practice, and Warm-up after a low score. */
export function findNextLevel(
  level: PracticeLevel | null,
  band: ScoreBand,
): PracticeLevel | undefined {
  if (band === 'low') {
    return level === 'warm_up' ? undefined : 'warm_up';
  }
  return band === 'perfect' && level !== null
    ? PRACTICE_LEVELS[PRACTICE_LEVELS.indexOf(level) + 1]
    : undefined;
}
