import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/dates.js';
import {
  advanceChapterState,
  countCorrectAnswersToReady,
  getChapterStatus,
  INITIAL_CHAPTER_STATE,
  rewindChapterState,
} from '../../src/progress/chapter-status.js';
import {
  countsForStreak,
  findRuns,
  getCurrentStreakLength,
  getStreak,
} from '../../src/progress/streak.js';
import { getLevel } from '../../src/progress/xp.js';

function replayResults(results, state = INITIAL_CHAPTER_STATE) {
  return results
    .map(isCorrect => ({ isCorrect, chosenIndex: 0, answeredAt: new Date(0) }))
    .reduce(advanceChapterState, state);
}

function parseResults(description) {
  return [...description.matchAll(/(\d+) (right|wrong)/g)].flatMap(
    ([, count, result]) => Array(Number(count)).fill(result === 'right'),
  );
}

function computeStreak(dayOffsets) {
  return getStreak(
    findRuns(
      dayOffsets.map(offset => ({
        date: addDays('2026-12-30', offset),
        countsForStreak: true,
      })),
    ),
    '2026-12-01',
  );
}

describe('chapter status', () => {
  test.each([
    ['no attempt', 'not_started'],
    ['1 wrong', 'in_progress'],
    ['19 right', 'in_progress'],
    ['5 wrong, 15 right', 'ready'],
    ['5 wrong, 15 right, 1 wrong', 'ready'],
    ['20 right, 6 wrong', 'in_progress'],
    ['10 wrong, 20 right', 'in_progress'],
    ['10 wrong, 30 right', 'ready'],
  ])('%s is %s', (description, status) => {
    expect(getChapterStatus(replayResults(parseResults(description)))).toBe(
      status,
    );
  });

  test('the count of correct answers to ready is sufficient and minimal', () => {
    fc.assert(
      fc.property(
        fc.array(
          fc.nat(9).map(value => value < 7),
          { maxLength: 80, size: 'max' },
        ),
        results => {
          let state = replayResults(results);
          const predictedCount = countCorrectAnswersToReady(state);
          let actualCount = 0;
          for (; !state.isReady; actualCount++) {
            state = replayResults([true], state);
          }

          expect(predictedCount).toBe(actualCount);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('streak', () => {
  test.each([
    [299, 9, false],
    [300, 0, true],
    [0, 10, true],
  ])(
    'a day of %i seconds and %i answers counts: %s',
    (seconds, questionCount, expected) => {
      expect(countsForStreak({ seconds, questionCount })).toBe(expected);
    },
  );

  test('a run continues across the new year, and is current until the day after its last', () => {
    const streak = computeStreak([0, 1, 2]);

    expect(
      ['2027-01-01', '2027-01-02', '2027-01-03'].map(today =>
        getCurrentStreakLength(streak, today),
      ),
    ).toEqual([3, 3, 0]);
  });

  test('no activity is a streak of 0', () => {
    expect(computeStreak([])).toEqual({ length: 0, best: 0, expiresOn: null });
  });

  test('the best streak is the longest sequence of consecutive days', () => {
    fc.assert(
      fc.property(
        fc.array(fc.boolean(), { maxLength: 70, size: 'max' }),
        isActiveByDay => {
          const runs = isActiveByDay.map(Number).join('').split('0');
          const dayOffsets = isActiveByDay.flatMap((isActive, offset) =>
            isActive ? offset : [],
          );

          expect(computeStreak(dayOffsets).best).toBe(
            Math.max(...runs.map(run => run.length)),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

test.each([
  [0, 1],
  [499, 1],
  [500, 2],
  [1500, 4],
])('%i XP is level %i', (xp, level) => {
  expect(getLevel(xp)).toBe(level);
});

test('a rewound chapter state equals the replay up to that point', () => {
  const attemptArbitrary = fc.record({
    isCorrect: fc.nat(4).map(value => value > 0),
    isMidStep: fc.nat(4).map(value => value === 0),
  });
  fc.assert(
    fc.property(
      fc.array(attemptArbitrary, { minLength: 30, maxLength: 80, size: 'max' }),
      fc.nat(60),
      (results, keptCount) => {
        const attempts = results.map((result, index) => ({
          ...result,
          chosenIndex: 0,
          answeredAt: new Date(index),
        }));
        const replay = list =>
          list.reduce(advanceChapterState, INITIAL_CHAPTER_STATE);
        const kept = attempts.slice(0, keptCount);
        const rewound = rewindChapterState(
          replay(attempts),
          kept.slice(-20),
          attempts.slice(keptCount),
        );
        fc.pre(rewound !== null);
        expect(rewound).toEqual(replay(kept));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
