import {
  buildChapterProgress,
  buildDailyActivity,
  FRACTIONS,
} from '../../test/builders';
import {
  describeDailyActivity,
  describeReadyGoal,
  getAccuracyTone,
  getCurrentStreak,
  getStreakDayFraction,
  listEarnedBadges,
} from './progress';

test.each([
  ['2027-01-11', 3],
  ['2027-01-12', 0],
])(
  'on %s a streak that expires on 12 January is %i',
  (today, expectedLength) => {
    expect(
      getCurrentStreak({ length: 3, best: 5, expiresOn: '2027-01-12' }, today),
    ).toBe(expectedLength);
  },
);

test.each([
  [20, 1, 0.1],
  [150, 1, 0.5],
  [300, 0, 1],
  [0, 25, 1],
])(
  '%i seconds and %i questions complete %d of a streak day',
  (seconds, questionCount, expectedFraction) => {
    expect(
      getStreakDayFraction(
        buildDailyActivity('2027-01-10', { seconds, questionCount }),
      ),
    ).toBe(expectedFraction);
  },
);

test.each([
  [0, 0, 'No practice'],
  [20, 1, 'Under a minute · 1 question'],
  [2460, 35, '41 minutes · 35 questions'],
])(
  '%i seconds and %i questions read "%s"',
  (seconds, questionCount, expectedText) => {
    expect(
      describeDailyActivity(
        buildDailyActivity('2027-01-10', { seconds, questionCount }),
      ),
    ).toBe(expectedText);
  },
);

test.each([
  [15, 'success'],
  [14, 'warning'],
  [9, 'danger'],
])('%i right of 20 has the %s tone', (correctCount, expectedTone) => {
  expect(getAccuracyTone(correctCount, 20)).toBe(expectedTone);
});

test('earned badges are listed newest first', () => {
  const [older, locked, newer] = [
    '2027-01-01T00:00:00Z',
    null,
    '2027-01-09T00:00:00Z',
  ].map(earnedAt => ({ earnedAt }));
  expect(listEarnedBadges([older, locked, newer])).toEqual([newer, older]);
});

test('after 15 wrong and then 20 right, the goal names the all-time accuracy', () => {
  const chapterProgress = buildChapterProgress(FRACTIONS, {
    attempted: 35,
    correct: 20,
    recentAttempted: 20,
    recentCorrect: 20,
    correctAnswersToReady: 25,
  });
  expect(describeReadyGoal(chapterProgress)).toBe(
    '57% right overall. Reach 75% to be Ready',
  );
});

test.each([
  [14, 'Get the next 14 right to be Ready'],
  [1, 'Get the next one right to be Ready'],
])(
  'with correctAnswersToReady %i, the goal is "%s"',
  (correctAnswersToReady, expectedText) => {
    const chapterProgress = buildChapterProgress(FRACTIONS, {
      correctAnswersToReady,
    });
    expect(describeReadyGoal(chapterProgress)).toBe(expectedText);
  },
);
