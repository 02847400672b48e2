import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateDifficulties } from '../../src/serving/difficulties.js';
import { getPendingBatches, planSlots } from '../../src/sessions/planning.js';

const DIFFICULTIES = ['easy', 'medium', 'hard'];

const mixes = fc.tuple(fc.nat(100), fc.nat(100)).map(([a, b]) => ({
  easy: Math.min(a, b),
  medium: Math.abs(a - b),
  hard: 100 - Math.max(a, b),
}));
const counts = fc.constantFrom(10, 25, 30);

function countEach(values, keys) {
  return keys.map(key => values.filter(value => value === key).length);
}

test.each([
  [25, [40, 40, 20], [10, 10, 5]],
  [30, [40, 40, 20], [12, 12, 6]],
  [25, [35, 35, 30], [9, 9, 7]],
  [25, [50, 50, 0], [13, 12, 0]],
  [10, [40, 40, 20], [4, 4, 2]],
])(
  '%i questions at %j are split into %j',
  (count, [easy, medium, hard], expected) => {
    expect(
      countEach(
        allocateDifficulties(count, { easy, medium, hard }),
        DIFFICULTIES,
      ),
    ).toEqual(expected);
  },
);

test('any mix fills the count, with each level less than one question from its share', () => {
  fc.assert(
    fc.property(counts, mixes, (count, mix) => {
      const difficulties = allocateDifficulties(count, mix);

      expect(difficulties).toHaveLength(count);
      countEach(difficulties, DIFFICULTIES).forEach((levelCount, index) => {
        expect(
          Math.abs(levelCount - (count * mix[DIFFICULTIES[index]]) / 100),
        ).toBeLessThan(1);
      });
    }),
    { seed: 1 },
  );
});

test("chapters' question counts differ by at most one", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.string(), { minLength: 1, maxLength: 25 }),
      mixes,
      (chapterIds, mix) => {
        const chapterCounts = countEach(
          planSlots(chapterIds, 25, mix).map(slot => slot.chapterId),
          chapterIds,
        );

        expect(
          Math.max(...chapterCounts) - Math.min(...chapterCounts),
        ).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1 },
  );
});

test('unfilled slots give one batch of at most 5 per chapter and difficulty', () => {
  const slots = planSlots(['a'], 10, { easy: 80, medium: 0, hard: 20 });
  slots[9].questionId = 'assigned';

  expect(getPendingBatches(slots)).toEqual([
    { chapterId: 'a', difficulty: 'easy', count: 5 },
    { chapterId: 'a', difficulty: 'hard', count: 1 },
  ]);
});
