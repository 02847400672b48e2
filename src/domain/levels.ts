import type { ChapterProgress, PracticeLevel } from '../api';

const MIN_ANSWER_COUNT = 5;
const MIN_EXAM_ACCURACY = 0.5;
const MIN_ACHIEVERS_ACCURACY = 0.8;

/** The level that suits the chapter's recent answers. With too few to judge, it is Exam. */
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
