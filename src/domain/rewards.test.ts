import {
  buildBadges,
  buildChapterProgress,
  buildDailyActivity,
  buildProgress,
  FRACTIONS,
} from '../../test/builders';
import { addReward, createCelebrated, findNewReward } from './rewards';

const TODAY = '2027-01-10';

const REWARDED_PROGRESS = buildProgress({
  level: 2,
  badges: buildBadges(['first_test']),
  recentDays: [buildDailyActivity(TODAY, { countsForStreak: true })],
  chapters: [buildChapterProgress(FRACTIONS, { status: 'ready' })],
});

function listRewardKinds(progress, celebrated, today = TODAY) {
  const reward = findNewReward(progress, celebrated, today);
  return reward
    ? [
        reward.kind,
        ...listRewardKinds(progress, addReward(celebrated, reward), today),
      ]
    : [];
}

test('each new reward is returned once, badges last', () => {
  expect(
    listRewardKinds(REWARDED_PROGRESS, createCelebrated(buildProgress())),
  ).toEqual(['streak', 'chaptersReady', 'level', 'badge']);
});

test('the rewards of the first snapshot are not new', () => {
  expect(
    listRewardKinds(REWARDED_PROGRESS, createCelebrated(REWARDED_PROGRESS)),
  ).toEqual([]);
});

test("a past day's streak is not a reward", () => {
  expect(
    listRewardKinds(
      REWARDED_PROGRESS,
      createCelebrated(buildProgress()),
      '2027-01-11',
    ),
  ).not.toContain('streak');
});

test('with the storage of 1.0.0, chapters that were already Ready are not new', () => {
  expect(
    listRewardKinds(REWARDED_PROGRESS, {
      level: 2,
      badgeCodes: ['first_test'],
    }),
  ).toEqual([]);
});
