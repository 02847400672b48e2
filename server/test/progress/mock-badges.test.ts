import { expect, test } from 'vitest';
import { getMockBadges } from '../../src/progress/badges.js';

const getSubmittedAt = index => `2027-01-0${index + 1}T10:00:00.000Z`;

/** Returns when the badge of `code` was earned, for mocks of 60 marks on consecutive days. */
function getEarnedAt(code, results) {
  const mocks = results.map((result, index) => ({
    olympiadId: 'sof-imo',
    stage: 1,
    totalMarks: 60,
    submittedAt: getSubmittedAt(index),
    ...result,
  }));
  return getMockBadges(mocks).find(badge => badge.code === code).earnedAt;
}

test.each([
  ['first_mock', [10, 20], 0],
  ['mocks_5', [10, 10, 10, 10, 10, 10], 4],
  ['mock_personal_best', [30, 20, 25, 30, 31, 40], 4],
  ['mock_80_percent', [47, 48, 60], 1],
])('%s, with marks %j, is earned at index %i', (code, markList, index) => {
  expect(
    getEarnedAt(
      code,
      markList.map(marks => ({ marks })),
    ),
  ).toBe(getSubmittedAt(index));
});

test.each([{ olympiadId: 'sof-iso' }, { stage: 2 }])(
  'the first mock of another paper, %j, is no personal best',
  paper => {
    expect(
      getEarnedAt('mock_personal_best', [
        { marks: 10 },
        { marks: 50, ...paper },
      ]),
    ).toBeNull();
  },
);
