import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { dotPattern } from '../../../src/templates/number-patterns/dot-pattern.js';
import { matchstickPattern } from '../../../src/templates/number-patterns/matchstick-pattern.js';
import { sequenceAchievers } from '../../../src/templates/number-patterns/sequence-achievers.js';
import { listIntegers, sumNumbers } from '../../../src/templates/numbers.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

/** Counts the circles (dots or match heads) above each step's label, and extends the counts by constant second differences. */
function extendDrawnCounts(figure) {
  const { circles, labels } = readPicture(figure);
  const counts = labels.map(
    label =>
      circles.filter(
        ({ center }) =>
          findNearest(labels, center, ({ position }) => [
            position[0],
            center[1],
          ]) === label,
      ).length,
  );
  while (counts.length < 50) {
    counts.push(3 * counts.at(-1) - 3 * counts.at(-2) + counts.at(-3));
  }
  return [0, ...counts];
}

test('the key of matchstick-pattern extends the drawn counts', () => {
  expectOracleToFindKey(matchstickPattern, ({ stem, figure }) => {
    const counts = extendDrawnCounts(figure);
    const [given] = parseNumbers(stem);
    return matchNumber(
      stem.includes('Which step') ? counts.indexOf(given) : counts[given],
    );
  });
});

test('the key of dot-pattern extends the drawn counts', () => {
  expectOracleToFindKey(dotPattern, ({ stem, figure }) => {
    const counts = extendDrawnCounts(figure);
    const [step, earlierStep = 0] = parseNumbers(stem);
    return matchNumber(counts[step] - counts[earlierStep]);
  });
});

test.each(sequenceAchievers)(
  'each value of the key of $id agrees with listing the terms',
  template => {
    expectPartsToPass(template, {
      'odd numbers': (value, first, last) =>
        value === sumNumbers(listIntegers(first, last, 2)),
      triangular: (value, rowCount) =>
        value === sumNumbers(listIntegers(1, rowCount)),
      Virahanka: (value, first, second) => value - second === first,
      powers: (value, base, first, last) =>
        value ===
        sumBy(
          listIntegers(first, last).filter(term =>
            Number.isInteger(Math.log2(term)),
          ),
          Number,
        ),
      position: (value, position) =>
        value === listIntegers(1, 200, 2)[position - 1],
      magic: (value, first, last) =>
        3 * value === sumNumbers(listIntegers(first, last)),
    });
  },
);
