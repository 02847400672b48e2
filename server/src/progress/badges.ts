import { getIndiaMidnight, type CalendarDate } from '../dates.js';
import { sumBy } from '../sum-by.js';
import type { ChapterState } from './chapter-status.js';
import type { Badge, BadgeCode, MockResult } from './schemas.js';
import { getBestStreakLength } from './streak.js';

export const BADGE_TARGETS = {
  first_practice: 1,
  first_test: 1,
  streak_3: 3,
  streak_7: 7,
  streak_30: 30,
  first_chapter_ready: 1,
  chapters_ready_5: 5,
  correct_100: 100,
  correct_500: 500,
  perfect_test: 1,
  revised_50: 50,
  subjects_5: 5,
  first_mock: 1,
  mocks_5: 5,
  mock_personal_best: 1,
  mock_80_percent: 1,
} satisfies Record<BadgeCode, number>;

const HIGH_MOCK_SHARE = 0.8;

/** When the child reached the targets that are read from sessions and attempts; null if not yet. */
export interface Milestones {
  firstPracticeAt: Date | null;
  firstTestAt: Date | null;
  perfectTestAt: Date | null;
  correct100At: Date | null;
  correct500At: Date | null;
  revised50At: Date | null;
  /** Counted only up to its badge's target. */
  revisedCount: number;
}

type SubjectChapterState = ChapterState & { subject: string };

function createBadge(
  code: BadgeCode,
  earnedAt: Date | null | undefined,
  count = 0,
): Badge {
  const target = BADGE_TARGETS[code];
  return {
    code,
    earnedAt: earnedAt?.toISOString() ?? null,
    progress: earnedAt ? target : count,
    target,
  };
}

/** A badge that is earned at the nth of `events`, where n is its target. */
function createEventBadge(code: BadgeCode, events: Date[]): Badge {
  const sorted = events.toSorted((a, b) => a.getTime() - b.getTime());
  return createBadge(code, sorted[BADGE_TARGETS[code] - 1], events.length);
}

/** Daily activity has no time of day, so the badge is dated at the start of the deciding day. */
function createStreakBadge(code: BadgeCode, runs: CalendarDate[][]): Badge {
  const target = BADGE_TARGETS[code];
  const earnedOn = runs.find(run => run.length >= target)?.[target - 1];
  return createBadge(
    code,
    earnedOn ? getIndiaMidnight(earnedOn) : null,
    getBestStreakLength(runs),
  );
}

function getFirstAnswerTimesBySubject(chapters: SubjectChapterState[]): Date[] {
  const times = new Map<string, Date>();
  for (const { subject, firstAnsweredAt } of chapters) {
    const earliest = times.get(subject);
    if (firstAnsweredAt && (!earliest || firstAnsweredAt < earliest)) {
      times.set(subject, firstAnsweredAt);
    }
  }
  return [...times.values()];
}

function getMarkShare(mock: MockResult): number {
  return mock.marks / mock.totalMarks;
}

/** Whether `mock` beats all the `earlier` mocks of its paper, of which there is at least one. */
function isPersonalBest(mock: MockResult, earlier: MockResult[]): boolean {
  const shares = earlier
    .filter(
      other =>
        other.olympiadId === mock.olympiadId && other.stage === mock.stage,
    )
    .map(getMarkShare);
  return shares.length > 0 && getMarkShare(mock) > Math.max(...shares);
}

/** @param mocks Oldest first. */
export function getMockBadges(mocks: MockResult[]): Badge[] {
  const createMockBadge = (code: BadgeCode, qualifying: MockResult[]) =>
    createEventBadge(
      code,
      qualifying.map(mock => new Date(mock.submittedAt)),
    );
  return [
    createMockBadge('first_mock', mocks),
    createMockBadge('mocks_5', mocks),
    createMockBadge(
      'mock_personal_best',
      mocks.filter((mock, index) =>
        isPersonalBest(mock, mocks.slice(0, index)),
      ),
    ),
    createMockBadge(
      'mock_80_percent',
      mocks.filter(mock => getMarkShare(mock) >= HIGH_MOCK_SHARE),
    ),
  ];
}

/** Derives each badge from the child's history, so a late sync also corrects `earnedAt`. */
export function getBadges(
  milestones: Milestones,
  chapters: SubjectChapterState[],
  runs: CalendarDate[][],
): Badge[] {
  const readyTimes = chapters.flatMap(chapter => chapter.firstReadyAt ?? []);
  const correctCount = sumBy(chapters, chapter => chapter.correctCount);
  return [
    createBadge('first_practice', milestones.firstPracticeAt),
    createBadge('first_test', milestones.firstTestAt),
    createStreakBadge('streak_3', runs),
    createStreakBadge('streak_7', runs),
    createStreakBadge('streak_30', runs),
    createEventBadge('first_chapter_ready', readyTimes),
    createEventBadge('chapters_ready_5', readyTimes),
    createBadge('correct_100', milestones.correct100At, correctCount),
    createBadge('correct_500', milestones.correct500At, correctCount),
    createBadge('perfect_test', milestones.perfectTestAt),
    createBadge('revised_50', milestones.revised50At, milestones.revisedCount),
    createEventBadge('subjects_5', getFirstAnswerTimesBySubject(chapters)),
  ];
}
