import { test } from 'vitest';
import { listIntegers } from '../../../src/templates/numbers.js';
import { exponentLaws } from '../../../src/templates/powers/exponent-laws.js';
import { leastMultiplier } from '../../../src/templates/powers/least-multiplier.js';
import { powerAchievers } from '../../../src/templates/powers/power-achievers.js';
import { repeatedGrowth } from '../../../src/templates/powers/repeated-growth.js';
import { squareFormation } from '../../../src/templates/powers/square-formation.js';
import {
  checkNumber,
  evaluateExpression,
  isClose,
} from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

test('the key of exponent-laws makes both sides equal', () => {
  expectOracleToFindKey(exponentLaws, ({ stem }) =>
    checkNumber(n => {
      const [left, right] = stem
        .split('.')[0]
        .replace('ⁿ', `**(${n})`)
        .split('=')
        .map(side => evaluateExpression(side));
      return isClose(left / right, 1);
    }),
  );
});

test('the key of repeated-growth agrees with a simulation of each period', () => {
  expectOracleToFindKey(repeatedGrowth, ({ stem }) => {
    const [start, given] = parseNumbers(stem);
    const counts = [start];
    while (counts.length < 10) {
      counts.push(counts.at(-1) * (stem.includes('doubles') ? 2 : 3));
    }
    return matchNumber(
      stem.includes('After how many') ? counts.indexOf(given) : counts[given],
    );
  });
});

test('the key of square-formation agrees with a search', () => {
  expectOracleToFindKey(squareFormation, ({ stem }) => {
    const [total] = parseNumbers(stem);
    return matchNumber(
      stem.includes('extra')
        ? listIntegers(0, total).find(extra =>
            Number.isInteger(Math.sqrt(total + extra)),
          )
        : Math.floor(Math.sqrt(total)),
    );
  });
});

test('the key of least-multiplier agrees with a search', () => {
  expectOracleToFindKey(leastMultiplier, ({ stem }) => {
    const [number] = parseNumbers(stem);
    const takeRoot = stem.includes('cube') ? Math.cbrt : Math.sqrt;
    return matchNumber(
      listIntegers(1, 100).find(multiplier =>
        Number.isInteger(takeRoot(number * multiplier)),
      ),
    );
  });
});

test.each(powerAchievers)(
  'each value of the key of $id passes its check',
  template => {
    expectPartsToPass(template, {
      exponent: (value, number, mantissa) =>
        isClose(mantissa * 10 ** value, number),
      'square root': (value, square) => value === Math.sqrt(square),
      'cube root': (value, cube) => isClose(value, Math.cbrt(cube)),
      between: (value, low, high) =>
        value === listIntegers(low ** 2 + 1, high ** 2 - 1).length,
    });
  },
);
