import type { Chapter } from '../catalog/chapters';
import { rules } from '../catalog/rules';
import type {
  Badge,
  ChapterProgress,
  ChapterStatus,
  DailyActivity,
  Progress,
  Streak,
} from '../api';
import type { ToneName } from '../theme';
import type { LocalDate } from '../utils/dates';
import { toMinutes } from '../utils/durations';
import { formatCount, formatPercent } from '../utils/text';

export function getCurrentStreak(streak: Streak, today: LocalDate): number {
  return streak.expiresOn !== null && today < streak.expiresOn
    ? streak.length
    : 0;
}

export function findChapterProgress(
  progress: Progress | undefined,
  chapterId: string,
): ChapterProgress | undefined {
  return progress?.chapters.find(chapter => chapter.chapterId === chapterId);
}

/** How much of the way to Ready a chapter is, from 0 to 1. */
export function getReadyFraction({
  correctAnswersToReady,
}: ChapterProgress): number {
  return Math.max(
    0.05,
    1 - correctAnswersToReady / rules.chapterReady.minAttemptCount,
  );
}

/** How much of a streak day `activity` completes, from 0 to 1. */
export function getStreakDayFraction({
  seconds,
  questionCount,
}: DailyActivity): number {
  const { minSeconds, minQuestionCount } = rules.streakDay;
  return Math.min(
    1,
    Math.max(seconds / minSeconds, questionCount / minQuestionCount),
  );
}

export function findDailyActivity(
  days: DailyActivity[],
  date: LocalDate,
): DailyActivity {
  return (
    days.find(day => day.date === date) ?? {
      date,
      seconds: 0,
      questionCount: 0,
      countsForStreak: false,
    }
  );
}

export function getXpWithinLevel(xp: number): number {
  return xp % rules.xp.perLevel;
}

export function getAccuracyTone(correct: number, attempted: number): ToneName {
  const accuracy = correct / attempted;
  if (accuracy >= rules.chapterReady.minAccuracy) {
    return 'success';
  }
  return accuracy >= 0.5 ? 'warning' : 'danger';
}

/** For example "41 minutes · 35 questions". */
export function describeDailyActivity({
  seconds,
  questionCount,
}: DailyActivity): string {
  if (seconds === 0 && questionCount === 0) {
    return 'No practice';
  }
  const time =
    seconds < 60 ? 'Under a minute' : formatCount(toMinutes(seconds), 'minute');
  return `${time} · ${formatCount(questionCount, 'question')}`;
}

/** The earned badges, newest first. */
export function listEarnedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter(({ earnedAt }) => earnedAt !== null)
    .sort((a, b) => (b.earnedAt ?? '').localeCompare(a.earnedAt ?? ''));
}

export function countChaptersByStatus(
  chapters: Chapter[],
  progress: Progress | undefined,
  status: ChapterStatus,
): number {
  return chapters.filter(
    ({ id }) => findChapterProgress(progress, id)?.status === status,
  ).length;
}

/** True when `recentCorrect` meets the Ready threshold, so it does not explain an in-progress `status`. */
export function hasEnoughRecentCorrect({
  recentCorrect,
}: ChapterProgress): boolean {
  const { minAttemptCount, minAccuracy } = rules.chapterReady;
  return recentCorrect >= minAccuracy * minAttemptCount;
}

/**
 * What an in-progress chapter still needs. More than `minAttemptCount` right answers can be missing only
 * from the all-time accuracy, and so large a count would discourage.
 */
export function describeReadyGoal({
  correct,
  attempted,
  correctAnswersToReady,
}: ChapterProgress): string {
  const { minAttemptCount, minAccuracy } = rules.chapterReady;
  if (correctAnswersToReady > minAttemptCount) {
    return `${formatPercent(correct, attempted)} right overall. Reach ${formatPercent(minAccuracy, 1)} to be Ready`;
  }
  return `Get the next ${correctAnswersToReady === 1 ? 'one' : correctAnswersToReady} right to be Ready`;
}
