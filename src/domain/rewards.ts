import type { BadgeCode, Progress } from '../api';
import type { LocalDate } from '../utils/dates';
import { findDailyActivity, listEarnedBadges } from './progress';

/** The rewards that this device has shown for one child. Storage of 1.0.0 lacks the optional fields until the next snapshot. */
export type Celebrated = {
  level: number;
  badgeCodes: BadgeCode[];
  streakDate?: LocalDate | null;
  readyChapterIds?: string[];
};

export type Reward =
  | { kind: 'streak'; date: LocalDate }
  | { kind: 'chaptersReady'; chapterIds: string[] }
  | { kind: 'level'; level: number }
  | { kind: 'badge'; code: BadgeCode };

function listReadyChapterIds({ chapters }: Progress): string[] {
  return chapters
    .filter(({ status }) => status === 'ready')
    .map(({ chapterId }) => chapterId);
}

/** Marks every reward in `progress` as shown. */
export function createCelebrated(progress: Progress): Required<Celebrated> {
  return {
    level: progress.level,
    badgeCodes: listEarnedBadges(progress.badges).map(({ code }) => code),
    streakDate:
      progress.recentDays.filter(day => day.countsForStreak).at(-1)?.date ??
      null,
    readyChapterIds: listReadyChapterIds(progress),
  };
}

/** The next reward to show. Badges are last, because they arrive from the server while the others are on screen. */
export function findNewReward(
  progress: Progress,
  { level, badgeCodes, streakDate, readyChapterIds }: Celebrated,
  today: LocalDate,
): Reward | undefined {
  if (
    streakDate !== undefined &&
    streakDate !== today &&
    findDailyActivity(progress.recentDays, today).countsForStreak
  ) {
    return { kind: 'streak', date: today };
  }
  const chapterIds = listReadyChapterIds(progress).filter(
    chapterId => readyChapterIds && !readyChapterIds.includes(chapterId),
  );
  if (chapterIds.length > 0) {
    return { kind: 'chaptersReady', chapterIds };
  }
  if (progress.level > level) {
    return { kind: 'level', level: progress.level };
  }
  const badge = progress.badges.find(
    ({ code, earnedAt }) => earnedAt !== null && !badgeCodes.includes(code),
  );
  return badge && { kind: 'badge', code: badge.code };
}

export function addReward(celebrated: Celebrated, reward: Reward): Celebrated {
  switch (reward.kind) {
    case 'streak':
      return { ...celebrated, streakDate: reward.date };
    case 'chaptersReady':
      return {
        ...celebrated,
        readyChapterIds: reward.chapterIds.concat(
          celebrated.readyChapterIds ?? [],
        ),
      };
    case 'level':
      return { ...celebrated, level: reward.level };
    case 'badge':
      return {
        ...celebrated,
        badgeCodes: [...celebrated.badgeCodes, reward.code],
      };
  }
}
