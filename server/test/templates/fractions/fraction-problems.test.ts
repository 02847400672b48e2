import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { fractionOfRemainder } from '../../../src/templates/fractions/fraction-of-remainder.js';
import { fractionOfStrips } from '../../../src/templates/fractions/fraction-of-strips.js';
import { rationalOperations } from '../../../src/templates/fractions/rational-operations.js';
import { shadedGrid } from '../../../src/templates/fractions/shaded-grid.js';
import { sumAchievers } from '../../../src/templates/fractions/sum-achievers.js';
import { checkNumber, isClose } from '../../support/arithmetic.js';
import { measureArea } from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

function measureShadedFraction(figure) {
  const { polygons } = readPicture(figure);
  const sumAreas = shapes => sumBy(shapes, ({ points }) => measureArea(points));
  const cells = polygons.filter(({ points }) => points.length === 4);
  return {
    cellCount: cells.length,
    fraction: sumAreas(polygons.filter(({ fill }) => fill)) / sumAreas(cells),
  };
}

test('the key of fraction-of-remainder agrees with removing each fraction in turn', () => {
  expectOracleToFindKey(fractionOfRemainder, ({ stem }) => {
    const numbers = parseNumbers(stem);
    const count = numbers.find(number => number >= 1);
    const removeAll = stock =>
      numbers
        .filter(number => number < 1)
        .reduce((rest, fraction) => rest - rest * fraction, stock);
    return stem.includes('at first')
      ? checkNumber(stock => isClose(removeAll(stock), count))
      : matchNumber(removeAll(count));
  });
});

test('the key of shaded-grid agrees with the measured areas', () => {
  expectOracleToFindKey(shadedGrid, ({ stem, figure }) => {
    const { cellCount, fraction } = measureShadedFraction(figure);
    const [target] = parseNumbers(stem);
    return target
      ? checkNumber(count => isClose(fraction + count / cellCount, target))
      : matchNumber(fraction);
  });
});

test('the key of fraction-of-strips agrees with the measured areas', () => {
  expectOracleToFindKey(fractionOfStrips, ({ stem, figure }) => {
    const [share, area] = parseNumbers(stem);
    const planted = share * measureShadedFraction(figure).fraction;
    return area
      ? checkNumber(plot => Math.abs(plot * planted - area) < 0.5)
      : matchNumber(planted, 1e-3);
  });
});

test('the key of rational-operations passes the inverse operation', () => {
  expectOracleToFindKey(rationalOperations, ({ stem }) => {
    const [first, second] = parseNumbers(stem);
    return checkNumber(value =>
      stem.includes('product')
        ? isClose((value - second) * second, first)
        : isClose(first + value, second),
    );
  });
});

test.each(sumAchievers)(
  'each value of the key of $id passes its check',
  template => {
    expectPartsToPass(template, {
      numerator: (value, fraction, denominator) =>
        isClose(value / denominator, fraction),
      pieces: (value, size, amount) => isClose(value * size, amount),
      reciprocal: (value, number) => isClose(value * number, 1),
      halfway: (value, low, high) => isClose(value - low, high - value),
    });
  },
);
